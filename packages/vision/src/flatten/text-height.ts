import { type Raster, toRaster, toSharp } from '../image/raster.ts';
import { blobSize, close, forEachBlob, quantile, resize } from '../image/plane.ts';

const MEASURED_SHORT_SIDE_PX = 1000;
const PAPER_CELL_PX = 6;
const SMALLEST_CHARACTER_PX = 6;
const LARGEST_CHARACTER_PX = 200;
const FEWEST_CHARACTERS = 4;

/**
 * The usual height of the characters in a plane of darkness, or undefined if it holds too few.
 * Chinese characters fall apart into smaller pieces, so an upper quantile is nearer the truth than the median.
 */
export function characterHeightPx(darkness: Uint8Array, width: number): number | undefined {
  const levels = new Uint32Array(256);
  for (let i = 0; i < darkness.length; i++) levels[darkness[i]!]!++;
  const threshold = Math.max(20, quantile(levels.fill(0, 0, 24), 0.85) * 0.42);
  const mask = new Uint8Array(darkness.length);
  for (let i = 0; i < darkness.length; i++) mask[i] = darkness[i]! > threshold ? 1 : 0;

  const heights = new Float64Array(LARGEST_CHARACTER_PX);
  let characters = 0;
  forEachBlob(mask, width, (pixels) => {
    const blob = blobSize(pixels, width);
    if (blob.height < SMALLEST_CHARACTER_PX || blob.height >= LARGEST_CHARACTER_PX) return;
    const density = pixels.length / (blob.width * blob.height);
    // Rules, frames and ticks are too thin or too empty to be characters, and specks are too solid.
    if (blob.width < blob.height * 0.3 || blob.width > blob.height * 6 || density < 0.17 || density > 0.8) return;
    heights[blob.height]! += Math.min(blob.width, blob.height * 1.5);
    characters++;
  });
  return characters < FEWEST_CHARACTERS ? undefined : quantile(heights, 0.68);
}

/** The usual height of the characters on a photo, whether printed or written. */
export async function estimateTextHeightPx(page: Raster): Promise<number | undefined> {
  const scale = Math.min(1, MEASURED_SHORT_SIDE_PX / Math.min(page.width, page.height));
  const grey = await toRaster(toSharp(page).resize(Math.round(page.width * scale)), 1);
  const { data, width, height } = grey;
  const cells = await resize(grey, width / PAPER_CELL_PX, height / PAPER_CELL_PX, 'linear');
  const paper = (await resize(close(cells, 3), width, height, 'linear')).data;
  for (let i = 0; i < data.length; i++) data[i] = (255 * Math.max(0, paper[i]! - data[i]!)) / Math.max(paper[i]!, 70);
  const heightPx = characterHeightPx(data, width);
  return heightPx && heightPx / scale;
}
