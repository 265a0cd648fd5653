import { type Blob, blobOf } from '../image/blobs.ts';
import { forEachInkedRun } from '../image/packed.ts';
import { forEachBlob, quantile } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import { heightOf, widthOf } from '../image/rects.ts';

const INK_BELOW = 170;
const SMALLEST_CHARACTER_PX = 6;
const LARGEST_CHARACTER_PX = 200;
const FEWEST_CHARACTERS = 4;

/** Blue is left out, where a highlighter is darkest. */
export const isInk = (rgb: Uint8Array, at: number): boolean => rgb[at * 3]! < INK_BELOW || rgb[at * 3 + 1]! < INK_BELOW;

/** The marks on an evenly lit RGB page, without its specks. */
export function findBlots(even: Raster): Blob[] {
  const { data } = even;
  const mask = new Uint8Array(even.width * even.height);
  forEachInkedRun(even, (y, left, right) => {
    for (let at = y * even.width + left, end = at + right - left; at < end; at++) if (isInk(data, at)) mask[at] = 1;
  });
  const blobs: Blob[] = [];
  forEachBlob(mask, even.width, (pixels) => {
    if (pixels.length >= SMALLEST_CHARACTER_PX) blobs.push(blobOf(pixels.slice(), even));
  });
  return blobs;
}

/** Rules, frames and ticks are too thin or too empty to be characters, and specks are too solid. */
export function isLikeCharacter(blob: Blob): boolean {
  const [width, height] = [widthOf(blob), heightOf(blob)];
  const density = blob.pixels.length / (width * height);
  if (height < SMALLEST_CHARACTER_PX || height >= LARGEST_CHARACTER_PX) return false;
  return width >= height * 0.3 && width <= height * 6 && density >= 0.17 && density <= 0.8;
}

/**
 * The usual height of the characters among some blobs, or undefined if there are too few.
 * Chinese characters fall apart into smaller pieces, so an upper quantile is nearer the truth than the median.
 */
export function characterHeightPx(blobs: readonly Blob[]): number | undefined {
  const characters = blobs.filter(isLikeCharacter);
  const heights = new Float64Array(LARGEST_CHARACTER_PX);
  for (const blob of characters) heights[heightOf(blob)]! += Math.min(widthOf(blob), heightOf(blob) * 1.5);
  return characters.length < FEWEST_CHARACTERS ? undefined : quantile(heights, 0.68);
}
