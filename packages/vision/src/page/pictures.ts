import { PHOTO, type Pictures } from '@notebook/domain';
import { type Raster, toSharp } from '../raster.ts';

/** A blank is printed, where the ringing round its letters would show. */
const BLANK_QUALITY = 88;

export function encodeBlank(blank: Raster): Promise<Buffer> {
  return toSharp(blank).jpeg({ quality: BLANK_QUALITY }).toBuffer();
}

export async function encodePictures(marked: Raster, restored: Raster, textHeightPx: number): Promise<Pictures> {
  const [original, blank, thumbnail] = await Promise.all([
    toSharp(marked).jpeg({ quality: PHOTO.jpegQuality }).toBuffer(),
    encodeBlank(restored),
    toSharp(restored)
      .resize(PHOTO.thumbnailSidePx, PHOTO.thumbnailSidePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: PHOTO.jpegQuality })
      .toBuffer(),
  ]);
  return { original, blank, thumbnail, size: { width: marked.width, height: marked.height }, textHeightPx };
}
