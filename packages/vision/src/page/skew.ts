import { dilate, quantile } from '../ink/plane.ts';
import { type Raster, toRaster, toSharp } from '../raster.ts';

/** Enough to show the shape of a page's lines. */
const SURVEY_PIXELS = 200_000;
const MAX_SLOPE = 0.22;
const SLOPE_STEP = 0.004;
/** A slighter slope goes unnoticed, and is not worth the blur of resampling. */
const LEAST_SLOPE = 0.01;
const MAX_DOTS = 8_000;
/** Levelling must sharpen the rows by this much: a drawing or a curled page has no one slope. */
const LEAST_GAIN = 1.15;

/** How far the page's lines drop for each pixel to the right: the slope along which ink falls into the sharpest rows. */
export async function findSlope(page: Raster): Promise<number> {
  const scale = Math.min(1, Math.sqrt(SURVEY_PIXELS / (page.width * page.height)));
  const survey = await toRaster(toSharp(page).resize(Math.ceil(page.width * scale), null, { kernel: 'linear' }), 1);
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

/** An even sample of the dark marks on paper. The grain of a darker desk is left out. */
function inkDots(survey: Raster): number[] {
  const around = dilate(survey, 3).data;
  const levels = new Uint32Array(256);
  for (let at = 0; at < around.length; at++) levels[around[at]!]!++;
  const dimmestPaper = 0.65 * quantile(levels, 0.9);
  const dots: number[] = [];
  for (let at = 0; at < around.length; at++) {
    if (around[at]! > dimmestPaper && survey.data[at]! < 0.85 * around[at]!) dots.push(at);
  }
  const stride = Math.ceil(dots.length / MAX_DOTS);
  return dots.filter((_, index) => index % stride === 0);
}
