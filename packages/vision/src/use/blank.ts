import type { Page } from '../assemble/types.ts';
import { type FlatPage, runsOut } from '../flatten/index.ts';
import { fill, type Raster } from '../image/raster.ts';
import { centredIn, grow, type Rect, unite, wholeRect, widthOf } from '../image/rects.ts';
import { without } from '../lists.ts';
import type { Layers } from '../segment/types.ts';

/** A facing page that is wider, as a share of the photo, may be a column that the user meant to have. */
const WIDEST = 0.3;
/** A line that the photo cuts ends within this many characters of its edge. Hanging numbers keep further off. */
const CUT_WITHIN = 0.25;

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

/** Whitens what the photo shows of a facing page, stopping short of the page's own print. */
export function clearFacing(flat: FlatPage, { blank, textHeightPx }: Layers, lines: readonly Rect[], page: Page): void {
  const cutLines = lines.filter((line) => runsOut(flat, grow(line, CUT_WITHIN * textHeightPx)));
  for (const rect of page.facing) {
    if (widthOf(rect) > WIDEST * blank.width || centredIn(rect, cutLines).length < 2) continue;
    const own = grow(unite([...page.rows, ...without(page.figures, centredIn(rect, page.figures))]), textHeightPx);
    const edge = rect.left > 0 ? { left: Math.max(rect.left, own.right) } : { right: Math.min(rect.right, own.left) };
    const strip = { ...rect, ...edge };
    if (widthOf(strip) > 0) fill(blank, strip, 255);
  }
}
