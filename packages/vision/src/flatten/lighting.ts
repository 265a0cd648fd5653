import { clamp } from '@notebook/domain';
import { close, erode } from '../image/morphology.ts';
import type { Raster } from '../image/raster.ts';
import { quantile } from '../lists.ts';

const CELLS_PER_CHARACTER = 2.5;
/** Anything dark and narrower than this is ink; it can be wider only where paper surrounds it. */
const INK_RADIUS_CELLS = 3;
const FIGURE_RADIUS_CELLS = 13;
/** A shadow is brightened at most this many times more than the usual paper. */
const MOST_BRIGHTENING = 10;
/** A desk is taken to have less than this share of the paper's light. */
export const DIMMEST_PAPER = 0.65;
const INK_DARKNESS = 0.88;
const LARGEST_GAIN = 3;
const CONTRAST_SAMPLES = 50_000;

/** How a photo was lit. Each raster is RGB, coarser than the photo, and covers it exactly. */
export interface Lighting {
  /** Averages of a few pixels each, so that sensor noise passes for neither paper nor ink. */
  samples: Raster;
  /** What the ink lies on: paper and desk, with the shadows and folds that run out of the photo. */
  ground: Raster;
  /** The colour that bare paper would have. */
  paper: Raster;
  /** A pixel's share of the paper's light, times `gain`, less `black`, gives white paper and nearly black ink. */
  gain: number;
  black: number;
}

function brightestCells(samples: Raster, width: number, height: number): Raster {
  const data = new Uint8Array(width * height * 3);
  for (let y = 0, at = 0; y < samples.height; y++) {
    const row = Math.floor((y * height) / samples.height) * width;
    for (let x = 0; x < samples.width; x++) {
      const cell = (row + (((x * width) / samples.width) | 0)) * 3;
      for (let to = cell; to < cell + 3; to++) data[to] = Math.max(data[to]!, samples.data[at++]!);
    }
  }
  return { data, width, height, channels: 3 };
}

/**
 * Lowers `flooded` towards `cells` wherever it could drain off the edge of the photo.
 * Shadows fall in from the edge and so drain; a shaded figure is a closed basin and stays filled.
 */
function drain(flooded: Raster, cells: Raster): Raster {
  const { data, height } = flooded;
  const row = flooded.width * 3;
  for (const direction of [1, -1, 1, -1]) {
    for (let y = 0, at = direction > 0 ? 0 : data.length - 1; y < height; y++) {
      for (let i = 0; i < row; i++, at += direction) {
        const outlet =
          y === 0 || i < 3 ? 0 : Math.min(data[at]!, data[at - direction * 3]!, data[at - direction * row]!);
        data[at] = Math.max(cells.data[at]!, outlet);
      }
    }
  }
  return flooded;
}

/** Closing would also fill in a shadow that deepens towards the photo's edge, so the rim is left as it is. */
function withoutInk(cells: Raster): Raster {
  const { width, height } = cells;
  const [data, closed] = [cells.data.slice(), close(cells, INK_RADIUS_CELLS).data];
  for (let y = INK_RADIUS_CELLS; y < height - INK_RADIUS_CELLS; y++) {
    const first = (y * width + INK_RADIUS_CELLS) * 3;
    data.set(closed.subarray(first, ((y + 1) * width - INK_RADIUS_CELLS) * 3), first);
  }
  return { ...cells, data };
}

/** Judged on strokes, which have bare paper beside them, and not on shaded figures or the things on a desk. */
function contrastOf(photo: Raster, cells: Raster, paper: Raster, dimmest: number): Pick<Lighting, 'gain' | 'black'> {
  const { data, width, height } = photo;
  const darkness = new Float64Array(256);
  const step = Math.ceil(Math.sqrt((width * height) / CONTRAST_SAMPLES));
  for (let y = 0; y < height; y += step) {
    const row = Math.floor((y * paper.height) / height) * paper.width;
    for (let x = (y / step) % step; x < width; x += step) {
      const at = (y * width + x) * 3;
      const cell = (row + Math.floor((x * paper.width) / width)) * 3;
      if (cells.data[cell + 1]! < Math.max(dimmest, 0.85 * paper.data[cell + 1]!)) continue;
      let light = 1;
      for (let c = 0; c < 3; c++) light = Math.min(light, data[at + c]! / paper.data[cell + c]!);
      darkness[(255.5 - 255 * light) | 0]!++;
    }
  }
  const bare = quantile(darkness.subarray(0, 80), 0.55);
  const ink = quantile(darkness.fill(0, 0, bare * 2 + 30), 0.9);
  const stretch = ink ? clamp((255 * INK_DARKNESS) / (ink - bare), 1, LARGEST_GAIN) : 1;
  return { gain: 255 * stretch, black: Math.round((255 - bare) * stretch - 255) };
}

/** Finds the shadows, the colour of lamp and paper, and how faint the ink is. */
export function findLighting(photo: Raster, samples: Raster, textHeightPx: number): Lighting {
  const cell = Math.max(2, (textHeightPx / CELLS_PER_CHARACTER) * (samples.width / photo.width));
  const cells = brightestCells(samples, Math.ceil(samples.width / cell), Math.ceil(samples.height / cell));
  const paper = drain(close(cells, FIGURE_RADIUS_CELLS), withoutInk(cells));
  const ground = drain({ ...paper, data: paper.data.slice() }, cells);
  const { data } = paper;
  const levels = new Float64Array(256);
  for (let i = 1; i < data.length; i += 3) levels[data[i]!]!++;
  const usual = quantile(levels, 0.8);
  // On the slope of a shadow, a cell's brightest sample is brighter than its middle.
  const dimmer = erode(paper, 1).data;
  for (let i = 0; i < data.length; i++) {
    data[i] = Math.max(1 + usual / MOST_BRIGHTENING, data[i]! - Math.min(12, (data[i]! - dimmer[i]!) >> 1));
  }
  return { samples, ground, paper, ...contrastOf(photo, cells, paper, DIMMEST_PAPER * usual) };
}
