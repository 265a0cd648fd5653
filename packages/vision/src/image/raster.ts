import sharp, { type Sharp } from 'sharp';
import { heightOf, type Rect, wholeRect, widthOf } from './rects.ts';

/** Interleaved 8-bit pixels, row by row. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 1 | 3;
}

export function toSharp({ data, width, height, channels }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

export async function toRaster(image: Sharp, channels: 1 | 3): Promise<Raster> {
  const { data, info } = await image
    .toColourspace(channels === 1 ? 'b-w' : 'srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels };
}

export async function channelOf(rgb: Raster, channel: 'red' | 'green'): Promise<Raster> {
  return { ...rgb, data: await toSharp(rgb).extractChannel(channel).raw().toBuffer(), channels: 1 };
}

/** `rect` is in whole pixels, inside the image. */
export function cut(image: Raster, rect: Rect): Raster {
  const [width, height, { channels }] = [widthOf(rect), heightOf(rect), image];
  if (width === image.width && height === image.height) return image;
  const data = new Uint8Array(width * height * channels);
  for (let row = 0; row < height; row++) {
    const from = ((rect.top + row) * image.width + rect.left) * channels;
    data.set(image.data.subarray(from, from + width * channels), row * width * channels);
  }
  return { data, width, height, channels };
}

export function fill(image: Raster, rect: Rect, value: number): void {
  const { data, width, channels } = image;
  const { left, top, right, bottom } = wholeRect(rect, image);
  for (let y = top; y < bottom; y++) data.fill(value, (y * width + left) * channels, (y * width + right) * channels);
}
