import { PHOTO } from '@notebook/domain';
import { HEADER_BYTES, undecodable } from '../../../src/adapters/pixels/photo-format.ts';
import type { Images } from '../../../src/ports/index.ts';
import { blobAt } from './blobs.ts';
import { greyGridOf, jpegOf } from './canvas.ts';

async function withBitmap<T>(uri: string, work: (upright: ImageBitmap) => T | Promise<T>): Promise<T> {
  const blob = await blobAt(uri);
  const bitmap = await createImageBitmap(blob, { imageOrientation: 'from-image' }).catch(async () => {
    throw undecodable(new Uint8Array(await blob.slice(0, HEADER_BYTES).arrayBuffer()));
  });
  try {
    return await work(bitmap);
  } finally {
    bitmap.close();
  }
}

export const browserImages: Images = {
  measure: (uri) => withBitmap(uri, ({ width, height }) => ({ width, height })),
  compress: (uri) => browserImages.cut(uri, { longestSidePx: PHOTO.longestSidePx }),
  cut: (uri, cut) => withBitmap(uri, (bitmap) => jpegOf(bitmap, bitmap, cut, PHOTO.jpegQuality)),
  greyGrid: (uri) => withBitmap(uri, (bitmap) => greyGridOf(bitmap, bitmap)),
};
