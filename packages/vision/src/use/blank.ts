import type { Page } from '../assemble/types.ts';
import type { Raster } from '../image/raster.ts';
import { centredIn, type Rect, wholeRect } from '../image/rects.ts';
import { without } from '../lists.ts';
import type { Layers } from '../segment/types.ts';

/**
 * Where a blank has to keep what the network took for the pupil's: what reads as print and, on a page that was copied
 * by hand, the questions. There, writing that could be question or answer stays too, for the user to cover.
 */
export function inkToKeep({ rows, sections }: Page, written: readonly Rect[]): Rect[] {
  const reclaimed = rows.flatMap(({ tokens }) => tokens.filter(({ isReclaimed }) => isReclaimed));
  const questions = sections.flatMap((section) => section.questions);
  if (sections.length === 0 || questions.some(({ isCopied }) => !isCopied)) return reclaimed;
  const parts = questions.flatMap((question) => question.parts);
  const [asked, answered] = [parts.map(({ rect }) => rect), parts.flatMap(({ answer }) => answer?.rect ?? [])];
  const understood = [...asked, ...answered].flatMap((rect) => centredIn(rect, written));
  return [...reclaimed, ...asked, ...without(written, understood)];
}

export function pixelsOf({ left, top, right, bottom }: Rect, { width }: Raster): number[] {
  const pixels: number[] = [];
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) pixels.push(y * width + x);
  return pixels;
}

/** Puts the pupil's ink back on the blank inside `rects`. The marker's stays off. */
export function keepInk({ even, blank, pupil }: Layers, rects: readonly Rect[]): void {
  for (const rect of rects)
    for (const at of pixelsOf(wholeRect(rect, even), even))
      if (pupil.data[at]! < 255) blank.data.set(even.data.subarray(at * 3, at * 3 + 3), at * 3);
}
