import { type GreyGrid, quantileOf } from './grid.ts';

/** A point on a step in brightness, in cells. The unit vector (`nx`, `ny`) points to the brighter side. */
export interface EdgePoint {
  x: number;
  y: number;
  nx: number;
  ny: number;
  /** Up to 1. It levels off early, so white paper on a pale desk counts nearly as much as on a black one. */
  weight: number;
}

/** In Sobel units: a sharp step of one grey level is 4. */
const LEAST_GRADIENT = 9;
const HALF_WEIGHT_GRADIENT = 10;
/** On a grainy desk or in a noisy frame, an edge must be this many times steeper than the grain. */
const OVER_GRAIN = 3;

/** The usual difference between neighbouring cells, in Sobel units. */
function grainOf({ data, width }: GreyGrid): number {
  return 3 * quantileOf(data.length - width - 1, 0.5, (at) => Math.abs(data[at]! - data[at + width + 1]!));
}

export function findEdgePoints({ data, width, height }: GreyGrid): EdgePoint[] {
  const least = Math.max(LEAST_GRADIENT, OVER_GRAIN * grainOf({ data, width, height }));
  const across = new Int16Array(data.length);
  const down = new Int16Array(data.length);
  const strength = new Float32Array(data.length);
  const steep: number[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      const falling = data[at + width + 1]! - data[at - width - 1]!;
      const rising = data[at - width + 1]! - data[at + width - 1]!;
      const gx = falling + rising + 2 * (data[at + 1]! - data[at - 1]!);
      const gy = falling - rising + 2 * (data[at + width]! - data[at - width]!);
      if (gx * gx + gy * gy < least * least) continue;
      across[at] = gx;
      down[at] = gy;
      strength[at] = Math.sqrt(gx * gx + gy * gy);
      steep.push(at);
    }
  }

  const points: EdgePoint[] = [];
  for (const at of steep) {
    const here = strength[at]!;
    const nx = across[at]! / here;
    const ny = down[at]! / here;
    const stride = nx * nx > 0.5 ? 1 : width;
    const before = strength[at - stride]!;
    const after = strength[at + stride]!;
    if (here <= before || here < after) continue;
    const peak = (after - before) / (2 * (2 * here - before - after));
    points.push({
      x: (at % width) + 0.5 + (stride === 1 ? peak : 0),
      y: Math.floor(at / width) + 0.5 + (stride === 1 ? 0 : peak),
      nx,
      ny,
      weight: here / (here + HALF_WEIGHT_GRADIENT),
    });
  }
  return points;
}
