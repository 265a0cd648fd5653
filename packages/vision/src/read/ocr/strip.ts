import { clamp } from '@notebook/domain';
import type { Raster } from '../../image/raster.ts';
import { centreX, heightOf, widthOf } from '../../image/rects.ts';
import type { Region } from './types.ts';

/** The recogniser gives one guess for each step of this width. */
const STEP_PX = 8;
const MAX_STEPS = 600;

/** Cuts a line out as a reader takes it: grey, level, a whole number of steps wide, and never padded. */
export function cutStrip(image: Raster, region: Region, stretch: number, heightPx: number): Raster {
  const steps = Math.round((stretch * heightPx * widthOf(region)) / heightOf(region) / STEP_PX);
  const width = clamp(steps, 2, MAX_STEPS) * STEP_PX;
  const [pitchX, pitchY] = [widthOf(region) / width, heightOf(region) / heightPx];
  // Where the line shrinks, several samples make a pixel, so that a thin stroke cannot fall between two.
  const [tapsX, tapsY] = [Math.ceil(pitchX / 1.5), Math.ceil(pitchY / 1.5)];
  const data = new Uint8Array(width * heightPx);
  const darkness = new Float64Array(Math.ceil(heightOf(region)) + 3);
  for (let column = 0; column < width; column++) {
    const x = region.left + column * pitchX;
    const top = region.top + (region.slope ?? 0) * (x + pitchX / 2 - centreX(region)) - 0.5;
    const first = Math.floor(top);
    darkness.fill(0);
    for (let tap = 0.5; tap < tapsX; tap++) addColumn(darkness, image, x + (tap * pitchX) / tapsX - 0.5, first);
    for (let row = 0, y = top - first + pitchY / tapsY / 2; row < heightPx; row++) {
      let total = 0;
      for (let tap = 0; tap < tapsY; tap++, y += pitchY / tapsY) {
        const above = y | 0;
        total += darkness[above]! + (darkness[above + 1]! - darkness[above]!) * (y - above);
      }
      data[row * width + column] = 255.5 - total / (tapsX * tapsY);
    }
  }
  return { data, width, height: heightPx, channels: 1 };
}

/** Adds an image's darkness from `top` down, between two of its columns. Colour becomes its green. */
function addColumn(darkness: Float64Array, { data, width, height, channels }: Raster, x: number, top: number): void {
  const [left, first, stride] = [Math.floor(x), Math.max(0, top), width * channels];
  if (left < 0 || left + 1 >= width) return;
  const [share, rows] = [x - left, Math.min(height - top, darkness.length)];
  for (let row = first - top, at = first * stride + left * channels + (channels >> 1); row < rows; row++, at += stride)
    darkness[row]! += 255 - data[at]! - share * (data[at + channels]! - data[at]!);
}
