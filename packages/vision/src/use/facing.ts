import type { Page } from '../assemble/types.ts';
import { type FlatPage, runsOut } from '../flatten/index.ts';
import { fill } from '../image/raster.ts';
import { centredIn, grow, type Rect, unite, widthOf } from '../image/rects.ts';
import { without } from '../lists.ts';
import type { Layers } from '../segment/types.ts';

/** A facing page that is wider, as a share of the photo, may be a column that the user meant to have. */
const WIDEST = 0.3;
/** A line that the photo cuts ends within this many characters of its edge. Hanging numbers keep further off. */
const CUT_WITHIN = 0.25;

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
