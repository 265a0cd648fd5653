import type { Blob } from '../image/blobs.ts';
import { centredIn, centreY, grow, heightOf, widthOf } from '../image/rects.ts';
import { quantile, sampleOf, sum } from '../lists.ts';

/** The grey below which a pixel of an evenly lit page is ink. */
export const INK_BELOW = 170;
const SMALLEST_CHARACTER_PX = 6;
const LARGEST_CHARACTER_PX = 200;
const FEWEST_CHARACTERS = 4;
const SIDEWAYS = { sample: 150, reachEms: 1.5, leastRatio: 1.5 };

/** Rules, frames and ticks are too thin or too empty to be characters, and specks are too solid. */
export function isLikeCharacter(blob: Blob): boolean {
  const [width, height] = [widthOf(blob), heightOf(blob)];
  const density = blob.pixels.length / (width * height);
  if (height < SMALLEST_CHARACTER_PX || height >= LARGEST_CHARACTER_PX) return false;
  if (width < height * 0.3 || width > height * 6 || density < 0.17 || density > 0.8) return false;
  // Characters that run together have ink along their middle, where a box has next to none.
  const isInMiddle = (at: number): boolean => Math.abs(at / blob.source.width - centreY(blob)) < height / 4;
  return width < 1.5 * height || blob.pixels.filter(isInMiddle).length > blob.pixels.length / 3;
}

/**
 * The usual height of some characters, or undefined if there are too few.
 * Chinese characters fall apart into smaller pieces, so an upper quantile is nearer the truth than the median.
 */
export function characterHeightPx(characters: readonly Blob[]): number | undefined {
  const heights = new Float64Array(LARGEST_CHARACTER_PX);
  for (const blob of characters) heights[heightOf(blob)]! += Math.min(widthOf(blob), heightOf(blob) * 1.5);
  return characters.length < FEWEST_CHARACTERS ? undefined : quantile(heights, 0.68);
}

/** Whether characters have their neighbours above and below them, rather than beside them. */
export function isSideways(characters: readonly Blob[], emPx: number): boolean {
  const sample = sampleOf(characters, SIDEWAYS.sample);
  const neighbours = (acrossPx: number, downPx: number): number =>
    sum(sample, (character) => centredIn(grow(character, acrossPx, downPx), characters).length - 1);
  return neighbours(0, SIDEWAYS.reachEms * emPx) > SIDEWAYS.leastRatio * neighbours(SIDEWAYS.reachEms * emPx, 0);
}
