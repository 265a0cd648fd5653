import { PHOTO, type Pictures } from '@notebook/domain';
import { cut, type Raster, toSharp } from '../image/raster.ts';
import type { Rect } from '../image/rects.ts';
import type { Layers } from '../segment/types.ts';

/** A blank is printed, where the ringing round its letters would show. */
const BLANK_QUALITY = 88;

export const encodeBlank = (blank: Raster): Promise<Buffer> =>
  toSharp(blank).jpeg({ quality: BLANK_QUALITY }).toBuffer();

/** The original has its lighting evened out, so that what the restore brush brings back lies on white paper too. */
export async function encodePictures({ even, blank: whole, textHeightPx }: Layers, rect?: Rect): Promise<Pictures> {
  const [marked, restored] = rect ? [cut(even, rect), cut(whole, rect)] : [even, whole];
  const side = PHOTO.thumbnailSidePx;
  const small = toSharp(restored).resize(side, side, { fit: 'inside', withoutEnlargement: true });
  const [original, blank, thumbnail] = await Promise.all([
    toSharp(marked).jpeg({ quality: PHOTO.jpegQuality }).toBuffer(),
    encodeBlank(restored),
    small.jpeg({ quality: PHOTO.jpegQuality }).toBuffer(),
  ]);
  return { original, blank, thumbnail, size: { width: marked.width, height: marked.height }, textHeightPx };
}
