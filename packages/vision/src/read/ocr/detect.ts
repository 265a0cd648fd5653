import type { InferenceSession } from 'onnxruntime-node';
import { type Raster, toRaster, toSharp } from '../../image/raster.ts';
import { type Normalisation, runOnGrey } from './run.ts';
import type { Region } from './types.ts';

/** The least character height at which the detector still parts close lines and finds lone digits. */
const TEXT_HEIGHT_PX = 13;
const MAX_PIXELS = 2_500_000;
const STRIDE_PX = 32;
const TEXT_PROBABILITY = 0.25;
const LINE_PROBABILITY = 0.5;
/** The detector marks a line's core. This grows it back, as a multiple of the core's area over its perimeter. */
const UNCLIP = 1.6;
/** From PaddleOCR's configuration of the detector. */
const NORMALISATION: Normalisation = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

export async function detectLines(session: InferenceSession, image: Raster, textHeightPx: number): Promise<Region[]> {
  const scale = Math.min(TEXT_HEIGHT_PX / textHeightPx, 2, Math.sqrt(MAX_PIXELS / (image.width * image.height)));
  const side = (px: number): number => Math.max(1, Math.ceil((px * scale) / STRIDE_PX - 0.25)) * STRIDE_PX;
  const small = await toRaster(toSharp(image).resize(side(image.width), side(image.height), { fit: 'fill' }), 1);
  const { data } = await runOnGrey(session, small, NORMALISATION);
  const [scaleX, scaleY] = [image.width / small.width, image.height / small.height];
  return findCores(data, small.width)
    .map((core) => fitLine(core, small.width))
    .map(({ left, top, right, bottom, slope }) => ({
      left: Math.max(0, left * scaleX),
      right: Math.min(image.width, right * scaleX),
      top: top * scaleY,
      bottom: bottom * scaleY,
      slope: (slope * scaleY) / scaleX,
    }))
    .sort((a, b) => a.top + a.bottom - b.top - b.bottom);
}

/** The offsets of each connected patch of text. Clears them from the map. */
function findCores(map: Float32Array, width: number): number[][] {
  const cores: number[][] = [];
  for (let start = 0; start < map.length; start++) {
    if (map[start]! < TEXT_PROBABILITY) continue;
    const core: number[] = [];
    let total = 0;
    const visit = (at: number): void => {
      if (at < 0 || at >= map.length || map[at]! < TEXT_PROBABILITY) return;
      total += map[at]!;
      map[at] = 0;
      core.push(at);
    };
    visit(start);
    for (const at of core) {
      if (at % width > 0) visit(at - 1);
      if (at % width < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    if (core.length >= 6 && total / core.length >= LINE_PROBABILITY) cores.push(core);
  }
  return cores;
}

function fitLine(core: readonly number[], mapWidth: number): Required<Region> {
  let [left, right, sumX, sumY, sumXX, sumXY] = [mapWidth, 0, 0, 0, 0, 0];
  for (const at of core) {
    const [x, y] = [at % mapWidth, Math.floor(at / mapWidth)];
    left = Math.min(left, x);
    right = Math.max(right, x + 1);
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
  }
  const width = right - left;
  const isLong = width > (5 * core.length) / width;
  const slope = isLong ? (core.length * sumXY - sumX * sumY) / (core.length * sumXX - sumX * sumX) : 0;
  const levels = Float32Array.from(
    core,
    (at) => Math.floor(at / mapWidth) - slope * ((at % mapWidth) + 0.5 - (left + right) / 2),
  ).sort();
  const outliers = Math.floor(core.length * 0.03);
  const [top, bottom] = [levels[outliers]!, levels[core.length - 1 - outliers]! + 1];
  const margin = (UNCLIP * width * (bottom - top)) / (2 * (width + bottom - top));
  return { left: left - margin, right: right + margin, top: top - margin, bottom: bottom + margin, slope };
}
