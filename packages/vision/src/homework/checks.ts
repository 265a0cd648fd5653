import { type Blob, toneOf } from '../layout/blobs.ts';
import { byLeft, overlapY, unite } from '../layout/rects.ts';
import { tintOf } from '../layout/red-ink.ts';
import type { PageLayout, Token } from '../layout/types.ts';
import { heightOf, type Rect } from '../ocr/index.ts';

/** An answer that is all in the print layer, and starts with just the height, level and colour of the question. */
export function isPrinted(answer: readonly Blob[], question: readonly Token[], { ink }: PageLayout): boolean {
  const digit = question.findLast(({ text }) => /^\d$/.test(text));
  if (!digit || answer.some((blob) => !ink.print.includes(blob) || ink.reclaimed.has(blob))) return false;
  const first = answer.toSorted(byLeft).find((blob) => heightOf(blob) > 0.5 * heightOf(digit));
  const slackPx = 1 + 0.05 * heightOf(digit);
  return (
    first !== undefined &&
    Math.abs(heightOf(first) - heightOf(digit)) <= slackPx &&
    Math.abs(first.bottom - digit.bottom) <= 1.5 * slackPx &&
    Math.abs(tintOf(first, ink.colours).blue - tintOf(digit.blobs[0]!, ink.colours).blue) < 0.08 &&
    Math.abs(toneOf(first) / toneOf(digit.blobs[0]!) - 1) < 0.12
  );
}

/** What touches the edge of the photo may go on beyond it. */
export function isCutOff({ left, right, bottom }: Rect, { size, textHeightPx }: PageLayout): boolean {
  return Math.min(left, size.width - right) < 0.25 * textHeightPx || size.height - bottom < 2;
}

/** The sum goes on in print after this writing, which therefore fills a blank that was not seen. */
export function isMidSum(
  answer: readonly Blob[],
  question: readonly Token[],
  { lines, textHeightPx }: PageLayout,
): boolean {
  const rect = unite(answer);
  const last = question.at(-1)!;
  const [sign, next] =
    lines.find((line) => line.tokens.includes(last))?.tokens.filter((token) => token.left >= rect.right) ?? [];
  if (last.text !== '=' || !sign || !next || overlapY(sign, rect) <= 0) return false;
  return /^[+×÷]$/.test(sign.text) && sign.left - rect.right < 1.5 * textHeightPx;
}
