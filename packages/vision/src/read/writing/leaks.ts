import { type Blob, piecesOf } from '../../image/blobs.ts';
import { centredIn, centreX, centreY, distanceBetween, grow, heightOf, overlapX, widthOf } from '../../image/rects.ts';
import { cheapest, without } from '../../lists.ts';
import type { TextLine, Token } from '../types.ts';
import type { SiftedPrint } from './phrases.ts';
import { equalsBefore } from './places.ts';

/** A number after a sum's equals sign is a printed example only if its digits are set just as the sum's are. */
function handwritingIn(line: TextLine, print: readonly Token[], ink: readonly Blob[]): Token[] {
  const { tokens, emPx } = line;
  const at = tokens.findLastIndex(({ text }) => text === '=');
  const tail = tokens.slice(at + 1);
  // Further on, a space may be only the dots before a remainder.
  if (tail.length === 0 || tokens.some(({ shape }, place) => shape && (shape !== 'rule' || place <= at + 1))) return [];
  if (tokens.some(({ text }, place) => place < at && /^\p{L}/u.test(text))) return [];
  if (tail.some(({ text }) => (at < 0 ? /^[^\d. ]/ : /^[+×÷，。,\p{Script=Han}]/u).test(text))) return [];
  const sign = tokens[at] ?? equalsBefore(line, print, 1.5 * emPx);
  if (!sign) return [];
  // A frame round the sum may have its centre in a digit.
  const tallness = (blob: Blob): number => (widthOf(blob) > 4 * emPx ? Infinity : -heightOf(blob));
  const blobOf = (token: Token): Blob[] =>
    /^\w$/.test(token.text) ? [cheapest(centredIn(token, ink), tallness) ?? []].flat() : [];
  const digits = without(print, tail).filter(({ text }) => /^\d$/.test(text));
  const nearest = cheapest(digits, (digit) => distanceBetween(digit, sign));
  const [[printed], written] = [nearest ? blobOf(nearest) : [], tail.flatMap(blobOf)];
  const slackPx = 1 + 0.05 * emPx;
  const isInStep = (blob: Blob): boolean =>
    !printed ||
    (Math.abs(heightOf(blob) - heightOf(printed)) <= slackPx && Math.abs(blob.bottom - printed.bottom) <= 2 * slackPx);
  return written.length > 0 && written.every(isInStep) && tail[0]!.probability > 0.8 ? [] : tail;
}

const isFrame = ({ shape }: Token): boolean => shape === 'ring' || shape === 'box';

function covers(token: Token, blob: Blob): boolean {
  const isWithin = isFrame(token) && widthOf(blob) < 0.8 * widthOf(token) && centredIn(token, [blob]).length > 0;
  return !isWithin && overlapX(token, blob) > 0.4 * Math.min(widthOf(token), widthOf(blob));
}

/** What is written in a ring or a box often touches it, and goes to the print with it. */
function writtenWithin(space: Token, ink: readonly Blob[], emPx: number): Blob[] {
  const frame = centredIn(space, ink).find((blob) => Math.min(widthOf(blob), heightOf(blob)) > 0.8 * emPx);
  if (!frame) return [];
  const inside = grow(frame, -0.17 * heightOf(frame));
  const distance = space.shape === 'ring' ? Math.hypot : Math.max;
  const isInside = (x: number, y: number): boolean =>
    distance(Math.abs(x - centreX(inside)) / widthOf(inside), Math.abs(y - centreY(inside)) / heightOf(inside)) < 0.5;
  return piecesOf(frame, isInside);
}

/** Neat handwriting can land in the print layer. Whatever no printed character accounts for may be the pupil's. */
export function siftPrint(lines: readonly TextLine[], ink: readonly Blob[], emPx: number): SiftedPrint {
  const all = lines.flatMap(({ tokens }) => tokens.filter(({ text }) => text !== ' '));
  const sifted = lines.map((line) => {
    const own = centredIn(line, ink);
    const tokens = without(line.tokens, handwritingIn(line, all, ink)).filter(({ text }) => text !== ' ');
    return { tokens, ink: own.filter((blob) => tokens.some((token) => covers(token, blob))) };
  });
  // A digit or two on their own may be the end of an answer, so the look at the page must not stop at them.
  const isLone = (line: Token[]): boolean => line.length <= 2 && line.every(({ text }) => /^[\do]$/i.test(text));
  const tokens = sifted.flatMap((line) => (isLone(line.tokens) ? [] : line.tokens));
  const printed = sifted.flatMap((line) => line.ink);
  const framed = tokens.filter(isFrame).flatMap((space) => writtenWithin(space, printed, emPx));
  return { tokens, leaks: [...without(ink, printed), ...framed] };
}
