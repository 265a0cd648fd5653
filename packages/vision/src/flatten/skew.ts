import { clamp, type Quad, WHOLE_FRAME } from '@notebook/domain';
import { dilate, quantile } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import { flatSize, perspectiveOf } from './perspective.ts';

/** Enough to show the shape of a page's lines. */
const SURVEY_PIXELS = 200_000;
const MAX_SLOPE = 0.22;
const SLOPE_STEP = 0.004;
/** A slighter slope goes unnoticed, and is not worth the blur of resampling. */
const LEAST_SLOPE = 0.01;
const MAX_DOTS = 8_000;
/** Levelling must sharpen the rows by this much: a drawing or a curled page has no one slope. */
const LEAST_GAIN = 1.1;

/** How far the page's lines drop for each pixel to the right: the slope along which ink falls into the sharpest rows. */
export function findSlope(photo: Raster, quad: Quad = WHOLE_FRAME): number {
  const survey = surveyOf(photo, quad);
  const dots = inkDots(survey);
  const [xs, ys] = [dots.map((at) => at % survey.width), dots.map((at) => Math.floor(at / survey.width))];
  const reach = Math.ceil(MAX_SLOPE * survey.width) + 4;
  const rows = new Int32Array(survey.height + 2 * reach);
  const sharpness = (slope: number): number => {
    rows.fill(0);
    for (let at = 0; at < xs.length; at++) rows[(ys[at]! - slope * xs[at]! + reach) | 0]!++;
    let total = 0;
    for (let y = 3; y < rows.length; y++) total += (rows[y]! + rows[y - 1]! - rows[y - 2]! - rows[y - 3]!) ** 2;
    return total;
  };
  let [best, sharpest] = [0, LEAST_GAIN * sharpness(0)];
  for (let slope = -MAX_SLOPE; slope <= MAX_SLOPE; slope += SLOPE_STEP) {
    const found = sharpness(slope);
    if (found > sharpest) [best, sharpest] = [slope, found];
  }
  return Math.abs(best) < LEAST_SLOPE ? 0 : best;
}

/** The green of evenly spaced pixels of the flat page, which spares flattening all of it twice. */
function surveyOf(photo: Raster, quad: Quad): Raster {
  const flat = flatSize(quad, photo);
  const scale = Math.min(1, Math.sqrt(SURVEY_PIXELS / (flat.width * flat.height)));
  const [width, height] = [Math.ceil(flat.width * scale), Math.ceil(flat.height * scale)];
  const [a, b, c, d, e, f, g, h] = perspectiveOf(quad);
  const data = new Uint8Array(width * height);
  for (let at = 0; at < data.length; at++) {
    const u = ((at % width) + 0.5) / width;
    const v = (Math.floor(at / width) + 0.5) / height;
    const x = clamp(((a * u + b * v + c) / (g * u + h * v + 1)) * photo.width, 0, photo.width - 2);
    const y = clamp(((d * u + e * v + f) / (g * u + h * v + 1)) * photo.height, 0, photo.height - 2);
    const upper = ((y | 0) * photo.width + (x | 0)) * 3 + 1;
    const lower = upper + photo.width * 3;
    data[at] = (photo.data[upper]! + photo.data[upper + 3]! + photo.data[lower]! + photo.data[lower + 3]!) >> 2;
  }
  return { data, width, height, channels: 1 };
}

/** An even sample of the dark marks on paper. The grain of a darker desk is left out. */
function inkDots(survey: Raster): number[] {
  const around = dilate(survey, 2).data;
  const levels = new Uint32Array(256);
  for (let at = 0; at < around.length; at++) levels[around[at]!]!++;
  const dimmestPaper = 0.65 * quantile(levels, 0.9);
  const dots: number[] = [];
  for (let at = 0; at < around.length; at++) {
    if (around[at]! > dimmestPaper && survey.data[at]! < 0.78 * around[at]!) dots.push(at);
  }
  const stride = Math.ceil(dots.length / MAX_DOTS);
  return dots.filter((_, index) => index % stride === 0);
}
