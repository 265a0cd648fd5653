import { type Blob, piecesOf } from '../../image/blobs.ts';
import {
  centredIn,
  centreX,
  centreY,
  contains,
  distanceBetween,
  grow,
  heightOf,
  overlapX,
  type Rect,
  widthOf,
} from '../../image/rects.ts';
import { cheapest, without } from '../../lists.ts';
import type { TextLine, Token } from '../types.ts';
import { equalsBefore, isUnderColumnSum, type SiftedPrint } from './phrases.ts';

/**
 * A number after a sum's equals sign, or under a column sum, is a printed example only if its digits are set just as
 * the sum's are. It may have been found as a line of its own.
 */
function handwritingIn(line: TextLine, print: readonly Token[], ink: readonly Blob[]): Token[] {
  const { tokens, emPx } = line;
  const at = tokens.findLastIndex(({ text }) => text === '=');
  const tail = tokens.slice(at + 1);
  // Further on, a space may be only the dots before a remainder.
  if (tail.length === 0 || tokens.some(({ shape }, place) => shape && (shape !== 'rule' || place <= at + 1))) return [];
  if (tokens.some(({ text }, place) => place < at && /^\p{L}/u.test(text))) return [];
  if (tail.some(({ text }) => (at < 0 ? /^[^\d. ]/ : /^[+×÷，。,\p{Script=Han}]/u).test(text))) return [];
  const sign = tokens[at] ?? equalsBefore(line, print, 1.5 * emPx);
  if (!sign && !isUnderColumnSum(line, print, emPx)) return [];
  const blobOf = (token: Token): Blob[] =>
    /^\w$/.test(token.text) ? [cheapest(centredIn(token, ink), (blob) => -heightOf(blob)) ?? []].flat() : [];
  const nearest = cheapest(without(print, tail), (token) =>
    /^\d$/.test(token.text) ? distanceBetween(token, sign ?? line) : Infinity,
  );
  const [[printed], written] = [nearest ? blobOf(nearest) : [], tail.flatMap(blobOf)];
  const slackPx = 1 + 0.05 * emPx;
  const isInStep = (blob: Blob): boolean =>
    !printed ||
    (Math.abs(heightOf(blob) - heightOf(printed)) <= slackPx &&
      (!sign || Math.abs(blob.bottom - printed.bottom) <= 2 * slackPx));
  return written.length > 0 && written.every(isInStep) && tail[0]!.probability > 0.8 ? [] : tail;
}

function covers(token: Token, blob: Rect, emPx: number): boolean {
  if (!token.shape || /\d/.test(token.text))
    return overlapX(token, blob) > 0.4 * Math.min(widthOf(token), widthOf(blob));
  const isEdge = !contains(
    grow(token, token.shape === 'bracket' ? -0.4 * emPx : 0, emPx),
    centreX(blob),
    centreY(blob),
  );
  return overlapX(token, blob) > -emPx / 2 && (isEdge || widthOf(blob) > 0.9 * widthOf(token));
}

/** What is written in a ring or a box often touches it, and goes to the print with it. */
function writtenWithin(space: Token, ink: readonly Blob[], emPx: number): Blob[] {
  const frame = centredIn(space, ink).find((blob) => Math.min(widthOf(blob), heightOf(blob)) > 0.8 * emPx);
  if (!frame) return [];
  const inside = grow(frame, -0.17 * heightOf(frame));
  const isInRing = (x: number, y: number): boolean =>
    Math.hypot((x - centreX(inside)) / widthOf(inside), (y - centreY(inside)) / heightOf(inside)) < 0.5;
  return piecesOf(frame, space.shape === 'ring' ? isInRing : (x, y) => contains(inside, x, y));
}

/** Neat handwriting can land in the print layer. Whatever no printed character accounts for may be the pupil's. */
export function siftPrint(lines: readonly TextLine[], ink: readonly Blob[], emPx: number): SiftedPrint {
  const isScrap = ({ tokens }: TextLine): boolean => tokens.every(({ probability }) => probability < 0.6);
  const all = lines.flatMap(({ tokens }) => tokens.filter(({ text }) => text !== ' '));
  const sifted = lines
    .filter((line) => !isScrap(line))
    .map((line) => {
      const own = centredIn(line, ink);
      const tokens = without(line.tokens, handwritingIn(line, all, ink)).filter(({ text }) => text !== ' ');
      return { tokens, ink: own.filter((blob) => tokens.some((token) => covers(token, blob, emPx))) };
    });
  const tokens = sifted.flatMap((line) => line.tokens);
  const printed = sifted.flatMap((line) => line.ink);
  const frames = tokens.filter(({ shape }) => shape === 'ring' || shape === 'box');
  return {
    tokens,
    leaks: [...without(ink, printed), ...frames.flatMap((space) => writtenWithin(space, printed, emPx))],
  };
}
