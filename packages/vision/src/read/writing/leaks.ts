import type { Blob } from '../../image/blobs.ts';
import {
  centredIn,
  centreX,
  centreY,
  contains,
  grow,
  heightOf,
  overlapX,
  type Rect,
  widthOf,
} from '../../image/rects.ts';
import { cheapest, without } from '../../lists.ts';
import type { TextLine, Token } from '../types.ts';

/** The print of a page, and what only passed for print. */
export interface SiftedPrint {
  tokens: Token[];
  leaks: Blob[];
}

/** A number after a sum's equals sign is a printed example only if it has just the height and level of the sum's digits. */
function handwrittenTail({ tokens, emPx }: TextLine, ink: readonly Blob[]): Token[] {
  const at = tokens.findLastIndex(({ text }) => text === '=');
  const [sum, tail] = [tokens.slice(0, at), tokens.slice(at + 1)];
  if (at < 0 || tokens.some(({ shape }) => shape) || sum.some(({ text }) => /^\p{L}/u.test(text))) return [];
  if (tail.some(({ text }) => /^[+×÷，。,\p{Script=Han}]/u.test(text))) return [];
  const digitsOf = (part: readonly Token[]): Blob[] =>
    part.flatMap((token) =>
      /^\w$/.test(token.text) ? (cheapest(centredIn(token, ink), (blob) => -heightOf(blob)) ?? []) : [],
    );
  const [printed, written] = [digitsOf(sum).at(-1), digitsOf(tail)];
  const slackPx = 1 + 0.05 * emPx;
  const isInStep = (blob: Blob): boolean =>
    !printed ||
    (Math.abs(heightOf(blob) - heightOf(printed)) <= slackPx && Math.abs(blob.bottom - printed.bottom) <= 2 * slackPx);
  return written.length > 0 && written.every(isInStep) ? [] : tail;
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

/** Neat handwriting can land in the print layer. Whatever no printed character accounts for may be the pupil's. */
export function siftPrint(lines: readonly TextLine[], ink: readonly Blob[], emPx: number): SiftedPrint {
  const isScrap = ({ tokens }: TextLine): boolean => tokens.every(({ probability }) => probability < 0.6);
  const sifted = lines
    .filter((line) => !isScrap(line))
    .map((line) => {
      const own = centredIn(line, ink);
      const tokens = without(line.tokens, handwrittenTail(line, own)).filter(({ text }) => text !== ' ');
      return { tokens, ink: own.filter((blob) => tokens.some((token) => covers(token, blob, emPx))) };
    });
  return {
    tokens: sifted.flatMap(({ tokens }) => tokens),
    leaks: without(
      ink,
      sifted.flatMap((line) => line.ink),
    ),
  };
}
