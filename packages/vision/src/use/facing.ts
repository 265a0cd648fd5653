import type { Page } from '../assemble/types.ts';
import { fill } from '../image/raster.ts';
import { centredIn, grow, unite, widthOf } from '../image/rects.ts';
import { without } from '../lists.ts';
import type { Layers } from '../segment/types.ts';

/** Anything wider, as a share of the photo, may be a column that the user meant to have. */
const WIDEST = 0.3;

/** Whitens what the photo shows of a facing page, stopping short of the page's own print. */
export function clearFacing({ blank, textHeightPx }: Layers, { facing, rows, figures }: Page): void {
  for (const rect of facing.filter((each) => widthOf(each) < WIDEST * blank.width)) {
    const own = grow(unite([...rows, ...without(figures, centredIn(rect, figures))]), textHeightPx);
    const strip =
      rect.left > 0
        ? { ...rect, left: Math.max(rect.left, own.right) }
        : { ...rect, right: Math.min(rect.right, own.left) };
    if (widthOf(strip) > 0) fill(blank, strip, 255);
  }
}
