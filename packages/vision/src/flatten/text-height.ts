import type { Blob } from '../image/blobs.ts';
import { centredIn, centreY, grow, heightOf, widthOf } from '../image/rects.ts';
import { quantile, sampleOf, splitWhere, sum } from '../lists.ts';

/** The grey below which a pixel of an evenly lit page is ink. */
export const INK_BELOW = 170;
const SMALLEST_CHARACTER_PX = 6;
const LARGEST_CHARACTER_PX = 200;
const FEWEST_CHARACTERS = 4;
/** In heights of the page's usual character. A title takes fewer rows. */
const LARGE_PRINT = { least: 2.5, most: 5, fewestRows: 3 };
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

/** Type is set with a neighbour of just its height on just its line, as a hand seldom writes. */
function areSetAlike(a: Blob, b: Blob): boolean {
  const offPx = Math.max(Math.abs(heightOf(a) - heightOf(b)), Math.abs(a.bottom - b.bottom) / 2);
  return a !== b && offPx < 0.06 * heightOf(a) && Math.abs(a.left - b.left) < 3 * heightOf(a);
}

/** The height of print that is far larger than the page's usual `emPx`, as a young pupil's sums are, or 0 if none is. */
export function largePrintPx(characters: readonly Blob[], emPx: number): number {
  const { least, most, fewestRows } = LARGE_PRINT;
  const large = characters.filter((blob) => heightOf(blob) > least * emPx && heightOf(blob) < most * emPx);
  const type = large.filter((blob) => large.some((other) => areSetAlike(blob, other))).sort((a, b) => a.top - b.top);
  const rows = splitWhere(type, (row, next) => next.top > centreY(row.at(-1)!));
  return rows.length >= fewestRows && type.length > large.length / 2 ? (characterHeightPx(type) ?? 0) : 0;
}

/** Whether characters have their neighbours above and below them, rather than beside them. */
export function isSideways(characters: readonly Blob[], emPx: number): boolean {
  const sample = sampleOf(characters, SIDEWAYS.sample);
  const neighbours = (acrossPx: number, downPx: number): number =>
    sum(sample, (character) => centredIn(grow(character, acrossPx, downPx), characters).length - 1);
  return neighbours(0, SIDEWAYS.reachEms * emPx) > SIDEWAYS.leastRatio * neighbours(SIDEWAYS.reachEms * emPx, 0);
}
