import { heightOf, widthOf } from '../ocr/index.ts';
import { type Blob, maskOf, piecesOf } from './blobs.ts';
import { sum } from './lists.ts';

/** Lengths are in character heights. No stroke of a character runs as far as a rule. */
const RULE_LENGTH = 1.7;
const LARGEST_CHARACTER = 3.4;

export interface RuledPrint {
  marks: Blob[];
  /** Level lines that stand alone or under text. A table's are dropped. */
  rules: Blob[];
  figures: Blob[];
}

/** Marks with 2 the ink in straight runs. A run may drift by a pixel to either side, as on a tilted page. */
function markRuns(mask: Uint8Array, lines: number, length: number, steps: [number, number], leastPx: number): void {
  const [along, across] = steps;
  for (let line = 0; line < lines; line++) {
    const [before, after] = [line > 0 ? across : 0, line + 1 < lines ? across : 0];
    for (let end = 0, start = 0; end <= length; end++) {
      const at = line * across + end * along;
      if (end < length && (mask[at] || mask[at - before] || mask[at + after])) continue;
      if (end - start >= leastPx) {
        for (let on = line * across + start * along; on < at; on += along) if (mask[on]) mask[on] = 2;
      }
      start = end + 1;
    }
  }
}

export function isRule(blob: Blob, textHeightPx: number): boolean {
  const width = widthOf(blob);
  const isThin = blob.pixels.length / width < 0.25 * textHeightPx;
  return width > RULE_LENGTH * textHeightPx && isThin && heightOf(blob) < 0.2 * textHeightPx + 0.09 * width;
}

/** What is left of a blob without the level line that runs through it, or the box round it. */
export function withoutRule(blob: Blob, leastPx: number): Blob[] {
  const width = widthOf(blob);
  if (width < leastPx) return [blob];
  const mask = maskOf(blob);
  markRuns(mask, heightOf(blob), width, [1, width], leastPx);
  if (!mask.includes(2)) return [blob];
  const isSideOfBox = (piece: Blob): boolean =>
    Math.min(piece.right - blob.left, blob.right - piece.left) < 0.2 * leastPx &&
    piece.top > blob.top &&
    piece.bottom < blob.bottom;
  const isClear = (at: number): boolean => mask[at] === 1 && mask[at - width] !== 2 && mask[at + width] !== 2;
  return piecesOf(blob, (x, y) => isClear((y - blob.top) * width + x - blob.left)).filter(
    (piece) => heightOf(piece) > 0.07 * leastPx && !isSideOfBox(piece),
  );
}

/** Frees text from the underlines and table borders that it touches, and sets drawings aside. */
export function separateRules(blobs: readonly Blob[], textHeightPx: number): RuledPrint {
  const found: RuledPrint = { marks: [], rules: [], figures: [] };
  const isFigure = (blob: Blob): boolean => heightOf(blob) > LARGEST_CHARACTER * textHeightPx;
  for (const blob of blobs) {
    const [width, height] = [widthOf(blob), heightOf(blob)];
    const isFlat = height < 0.5 * textHeightPx;
    if (isFlat && isRule(blob, textHeightPx)) found.rules.push(blob);
    else if (Math.max(width, height) < 2.6 * textHeightPx || blob.pixels.length > 0.33 * width * height) {
      (isFigure(blob) ? found.figures : found.marks).push(blob);
    } else {
      const mask = maskOf(blob);
      markRuns(mask, height, width, [1, width], RULE_LENGTH * textHeightPx);
      markRuns(mask, width, height, [width, 1], RULE_LENGTH * textHeightPx);
      const isRuled = (x: number, y: number): boolean => mask[(y - blob.top) * width + x - blob.left] === 2;
      const rest = piecesOf(blob, (x, y) => !isRuled(x, y));
      if (sum(rest, (piece) => piece.pixels.length) > (isFigure(blob) ? 0.5 : 0.9) * blob.pixels.length) {
        (isFigure(blob) ? found.figures : found.marks).push(blob);
        continue;
      }
      found.rules.push(...piecesOf(blob, isRuled).filter((piece) => isRule(piece, textHeightPx)));
      for (const piece of rest) {
        const isShaving = Math.min(widthOf(piece), heightOf(piece)) < 0.17 * textHeightPx;
        if (!isShaving) (isFigure(piece) ? found.figures : found.marks).push(piece);
      }
    }
  }
  return found;
}
