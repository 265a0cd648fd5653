import { clamp } from '@notebook/domain';
import type { Raster } from '../../image/raster.ts';
import { heightOf, widthOf } from '../../image/rects.ts';
import { middleAt } from './region.ts';
import type { Region } from './types.ts';

const RECOGNISER_HEIGHT_PX = 48;
/** The recogniser gives one guess for each step of this width. */
const STEP_PX = 8;
const MAX_STEPS = 600;

/** Cuts a line out as the recogniser takes it: grey, level, a whole number of steps wide, and never padded. */
export function cutStrip(image: Raster, region: Region, stretch: number, heightPx = RECOGNISER_HEIGHT_PX): Raster {
  const steps = Math.round((stretch * heightPx * widthOf(region)) / heightOf(region) / STEP_PX);
  const width = clamp(steps, 2, MAX_STEPS) * STEP_PX;
  const [pitchX, pitchY] = [widthOf(region) / width, heightOf(region) / heightPx];
  // Where the line shrinks, several samples make a pixel, so that a thin stroke cannot fall between two.
  const [tapsX, tapsY] = [Math.ceil(pitchX / 1.5), Math.ceil(pitchY / 1.5)];
  const sums = new Float32Array(width * heightPx);
  for (let column = 0; column < width * tapsX; column++) {
    const x = region.left + ((column + 0.5) * pitchX) / tapsX;
    const top = middleAt(region, x) - heightOf(region) / 2;
    const target = Math.floor(column / tapsX);
    for (let row = 0; row < heightPx * tapsY; row++) {
      const y = top + ((row + 0.5) * pitchY) / tapsY;
      sums[Math.floor(row / tapsY) * width + target]! += interpolate(image, x - 0.5, y - 0.5);
    }
  }
  const data = new Uint8Array(sums.length);
  for (let at = 0; at < data.length; at++) data[at] = sums[at]! / (tapsX * tapsY) + 0.5;
  return { data, width, height: heightPx, channels: 1 };
}

function interpolate(image: Raster, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const across = x - left;
  const { data, width } = image;
  if (image.channels === 1 && left >= 0 && top >= 0 && left + 1 < width && top + 1 < image.height) {
    const at = top * width + left;
    const above = data[at]! + (data[at + 1]! - data[at]!) * across;
    const below = data[at + width]! + (data[at + width + 1]! - data[at + width]!) * across;
    return above + (below - above) * (y - top);
  }
  const upper = greyAt(image, left, top) * (1 - across) + greyAt(image, left + 1, top) * across;
  const lower = greyAt(image, left, top + 1) * (1 - across) + greyAt(image, left + 1, top + 1) * across;
  return upper + (lower - upper) * (y - top);
}

function greyAt({ data, width, height, channels }: Raster, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width || y >= height) return 255;
  const at = (y * width + x) * channels;
  return channels === 1 ? data[at]! : (data[at]! + 2 * data[at + 1]! + data[at + 2]!) >> 2;
}
