import sharp, { type Sharp } from 'sharp';
import { heightOf, type Rect, wholeRect, widthOf } from './rects.ts';

/** Interleaved 8-bit pixels, row by row. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 1 | 3;
}

export function whitePaper(width: number, height: number): Raster {
  return { data: new Uint8Array(width * height).fill(255), width, height, channels: 1 };
}

export const toSharp = ({ data, width, height, channels }: Raster): Sharp =>
  sharp(data, { raw: { width, height, channels } });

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

/** `rect` is in whole pixels. Past the image's edge is white. */
export function cut(image: Raster, rect: Rect): Raster {
  const [width, height, { channels }] = [Math.max(0, widthOf(rect)), Math.max(0, heightOf(rect)), image];
  const data = new Uint8Array(width * height * channels).fill(255);
  const [left, right] = [Math.max(0, rect.left), Math.min(image.width, rect.right)];
  for (let y = Math.max(0, rect.top); y < Math.min(image.height, rect.bottom) && left < right; y++) {
    const row = image.data.subarray((y * image.width + left) * channels, (y * image.width + right) * channels);
    data.set(row, ((y - rect.top) * width + left - rect.left) * channels);
  }
  return { data, width, height, channels };
}

/** Where each pixel of `rect`, which is in whole pixels, comes in the image. */
export function pixelsOf({ left, top, right, bottom }: Rect, { width }: Raster): number[] {
  const pixels: number[] = [];
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) pixels.push(y * width + x);
  return pixels;
}

export function fill(image: Raster, rect: Rect, value: number): void {
  const { data, width, channels } = image;
  const { left, top, right, bottom } = wholeRect(rect, image);
  for (let y = top; y < bottom; y++) data.fill(value, (y * width + left) * channels, (y * width + right) * channels);
}

export function resize(raster: Raster, width: number, height: number, kernel: 'linear' | 'cubic'): Promise<Raster> {
  const whole = (side: number): number => Math.max(1, Math.round(side));
  return toRaster(toSharp(raster).resize(whole(width), whole(height), { fit: 'fill', kernel }), raster.channels);
}

/** One channel at any place, counted from the middle of the first pixel. Past the edge, the edge goes on. */
export function valueAt({ data, width, height, channels }: Raster, x: number, y: number, channel: number): number {
  const fineX = Math.max(0, Math.min((x * 256) | 0, (width - 1) << 8));
  const fineY = Math.max(0, Math.min((y * 256) | 0, (height - 1) << 8));
  const across = fineX & 255;
  const down = fineY & 255;
  const upper = ((fineY >> 8) * width + (fineX >> 8)) * channels + channel;
  const lower = down ? upper + width * channels : upper;
  const next = across ? channels : 0;
  const above = data[upper]! * (256 - across) + data[upper + next]! * across;
  const below = data[lower]! * (256 - across) + data[lower + next]! * across;
  return (above * (256 - down) + below * down + 0x8000) >> 16;
}

/** Visits the stretches of each row that are not pure white, looking at twelve bytes at a time. */
export function forEachInkedRun(raster: Raster, visit: (y: number, left: number, right: number) => void): void {
  const { data, width, height, channels } = raster;
  const words = new DataView(data.buffer, data.byteOffset, data.length);
  const step = channels === 3 ? 4 : 12;
  for (let y = 0; y < height; y++) {
    let left = 0;
    for (let x = 0, at = y * width * channels; x + step <= width; x += step, at += 12) {
      if (~(words.getInt32(at, true) & words.getInt32(at + 4, true) & words.getInt32(at + 8, true))) continue;
      if (left < x) visit(y, left, x);
      left = x + step;
    }
    if (left < width) visit(y, left, width);
  }
}
