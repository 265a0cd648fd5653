import type { Raster } from '../image/raster.ts';
import { close, erode, quantile, resize } from '../image/plane.ts';

const CELLS_PER_CHARACTER = 2.5;
const SAMPLES_PER_CELL = 3;
/** Anything dark and narrower than this is ink; it can be wider only where paper surrounds it. */
const INK_RADIUS_CELLS = 3;
const FIGURE_RADIUS_CELLS = 13;
const DARKEST_PAPER = 40;
const INK_DARKNESS = 0.88;
const LARGEST_GAIN = 3;

/** The brightest sample of each cell. Samples are averages, so that sensor noise does not pass for paper. */
async function brightestCells(page: Raster, cellPx: number): Promise<Raster> {
  const [width, height] = [Math.ceil(page.width / cellPx), Math.ceil(page.height / cellPx)];
  const samples = await resize(page, width * SAMPLES_PER_CELL, height * SAMPLES_PER_CELL, 'linear');
  const data = new Uint8Array(width * height * 3);
  for (let y = 0, at = 0; y < samples.height; y++) {
    const row = Math.floor(y / SAMPLES_PER_CELL) * width;
    for (let x = 0; x < samples.width; x++) {
      const cell = (row + Math.floor(x / SAMPLES_PER_CELL)) * 3;
      for (let i = cell; i < cell + 3; i++) data[i] = Math.max(data[i]!, samples.data[at++]!);
    }
  }
  return { data, width, height, channels: 3 };
}

/**
 * Lowers `flooded` towards `ground` wherever it could drain off the edge of the photo.
 * Shadows fall in from the edge and so drain; a shaded figure is a closed basin and stays filled.
 */
function drain(flooded: Raster, ground: Raster): Raster {
  const { data, height } = flooded;
  const row = flooded.width * 3;
  for (const direction of [1, -1, 1, -1]) {
    for (let y = 0, at = direction > 0 ? 0 : data.length - 1; y < height; y++) {
      for (let i = 0; i < row; i++, at += direction) {
        const outlet =
          y === 0 || i < 3 ? 0 : Math.min(data[at]!, data[at - direction * 3]!, data[at - direction * row]!);
        data[at] = Math.max(ground.data[at]!, outlet);
      }
    }
  }
  return flooded;
}

/** The colour that bare paper would have at each pixel. */
async function paperColour(page: Raster, textHeightPx: number): Promise<Raster> {
  const cells = await brightestCells(page, Math.max(6, textHeightPx / CELLS_PER_CHARACTER));
  const paper = drain(close(cells, FIGURE_RADIUS_CELLS), close(cells, INK_RADIUS_CELLS));
  // On the slope of a shadow, a cell's brightest sample is brighter than its middle.
  const dimmer = erode(paper, 1).data;
  for (let i = 0; i < dimmer.length; i++) paper.data[i]! -= Math.min(12, (paper.data[i]! - dimmer[i]!) >> 1);
  return resize(paper, page.width, page.height, 'linear');
}

const GAINS = Float32Array.from({ length: 256 }, (_, paper) => 255.5 / Math.max(paper, DARKEST_PAPER));
const BRIGHTEST_RATIO = Math.ceil(255 * GAINS[0]!);

/** For light divided by the paper's: maps the usual paper to white and the page's darker ink to nearly black. */
function contrastCurve(photo: Uint8Array, bare: Uint8Array): Uint8ClampedArray {
  const darkness = new Uint32Array(256);
  const ratio = (at: number): number => (photo[at]! * GAINS[bare[at]!]!) | 0;
  for (let i = 0; i < photo.length; i += 21) darkness[255 - Math.min(255, ratio(i), ratio(i + 1), ratio(i + 2))]!++;
  const paper = quantile(darkness.subarray(0, 32), 0.5);
  const ink = quantile(darkness.fill(0, 0, paper * 2 + 30), 0.9);
  const gain = ink ? Math.min(LARGEST_GAIN, Math.max(1, (255 * INK_DARKNESS) / (ink - paper))) : 1;
  return Uint8ClampedArray.from({ length: BRIGHTEST_RATIO + 1 }, (_, light) => 255 - (255 - light - paper) * gain);
}

/** Takes out shadows and the colour of the lamp and paper, and restores the contrast of a dim photo. */
export async function evenLighting(page: Raster, textHeightPx: number): Promise<Raster> {
  const even = await paperColour(page, textHeightPx);
  const [photo, data] = [page.data, even.data];
  const curve = contrastCurve(photo, data);
  for (let i = 0; i < data.length; i++) data[i] = curve[(photo[i]! * GAINS[data[i]!]!) | 0]!;
  return even;
}
