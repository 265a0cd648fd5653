import { clamp } from '@notebook/domain';
import { type Raster, valueAt } from '../image/raster.ts';
import { centreX, heightOf, widthOf } from '../image/rects.ts';
import type { Region } from './types.ts';

/** The recogniser gives one guess for each step of this width. */
const OCR_STEP_PX = 8;
const MAX_STEPS = 600;
/** For our own line readers. */
export const STRIP_HEIGHT_PX = 40;
/** They give one guess on each track for each step of this width. */
export const STEP_PX = 4;
/** Stretching fainter marks than this to full black would turn paper grain into ink. */
const LEAST_PEAK = 48;

/** Cuts a line out as a reader takes it: level, a whole number of steps wide, unpadded, and in green light. */
export function cutStrip(image: Raster, region: Region, stretch: number, heightPx: number): Raster {
  const steps = Math.round((stretch * heightPx * widthOf(region)) / heightOf(region) / OCR_STEP_PX);
  const width = clamp(steps, 2, MAX_STEPS) * OCR_STEP_PX;
  const [pitchX, pitchY] = [widthOf(region) / width, heightOf(region) / heightPx];
  // Where the line shrinks, several samples make a pixel, so that a thin stroke cannot fall between two.
  const [tapsX, tapsY] = [Math.ceil(pitchX / 1.5), Math.ceil(pitchY / 1.5)];
  const light = new Float32Array(width * heightPx).fill(255.5);
  // Callers' images have many shapes of object, and the loop is quick only if it sees one.
  const plain = { data: image.data, width: image.width, height: image.height, channels: image.channels };
  for (let column = 0.5 / tapsX; column < width; column += 1 / tapsX) {
    const x = region.left + column * pitchX;
    const top = region.top + (region.slope ?? 0) * (x - centreX(region));
    for (let row = 0.5 / tapsY; row < heightPx; row += 1 / tapsY) {
      const y = top + row * pitchY;
      if (x < 0 || y < 0 || x > plain.width || y > plain.height) continue;
      const darkness = 255 - valueAt(plain, x - 0.5, y - 0.5, plain.channels >> 1);
      light[(row | 0) * width + (column | 0)]! -= darkness / (tapsX * tapsY);
    }
  }
  return { data: new Uint8Array(light), width, height: heightPx, channels: 1 };
}

/** Cuts a region out as our own readers take it: 0 is paper, and 255 the darkest ink in the region. */
export function cutSymbolStrip(image: Raster, region: Region, stretch = 1): Raster {
  const strip = cutStrip(image, region, stretch, STRIP_HEIGHT_PX);
  const { data } = strip;
  let peak = LEAST_PEAK;
  for (let at = 0; at < data.length; at++) peak = Math.max(peak, 255 - data[at]!);
  for (let at = 0; at < data.length; at++) data[at] = ((255 - data[at]!) * 255) / peak;
  return strip;
}
