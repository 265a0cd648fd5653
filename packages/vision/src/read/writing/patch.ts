import { type Blob, paint, whitePaper } from '../layout/blobs.ts';
import { unite } from '../layout/rects.ts';
import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Raster } from '../raster.ts';

/** Some writing, and where it lies in an image. */
export interface Patch {
  image: Raster;
  rect: Rect;
}

const MARGIN_PX = 2;

/** The blobs alone on white paper. */
export function patchOf(blobs: readonly Blob[]): Patch {
  const rect = unite(blobs);
  const image = whitePaper(widthOf(rect) + 2 * MARGIN_PX, heightOf(rect) + 2 * MARGIN_PX);
  for (const blob of blobs) paint(image, blob, MARGIN_PX - rect.left, MARGIN_PX - rect.top);
  return {
    image,
    rect: { left: MARGIN_PX, top: MARGIN_PX, right: image.width - MARGIN_PX, bottom: image.height - MARGIN_PX },
  };
}
