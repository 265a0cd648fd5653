import type { Point } from '@notebook/domain';
import { sum } from '../lists.ts';

const ROWS_PER_CHARACTER = 10;

/** Some dots of ink: how many rows' heights they span across, and how sharply they fall into rows along a slope. */
export function rowsOf(dots: readonly Point[], emPx: number, mostSlope = 0) {
  const [xs, ys] = [new Float32Array(dots.length), new Float32Array(dots.length)];
  let [left, right, reach] = [0, 0, 0];
  for (let i = 0; i < dots.length; i++) {
    xs[i] = ((dots[i]!.x - dots[0]!.x) * ROWS_PER_CHARACTER) / emPx;
    ys[i] = ((dots[i]!.y - dots[0]!.y) * ROWS_PER_CHARACTER) / emPx;
    left = Math.min(left, xs[i]!);
    right = Math.max(right, xs[i]!);
    reach = Math.max(reach, Math.abs(ys[i]!) + mostSlope * Math.abs(xs[i]!));
  }
  const counts = new Float32Array(2 * Math.ceil(reach) + 12);
  function sharpness(slope: number): number {
    counts.fill(0);
    for (let i = 0, middle = counts.length / 2; i < xs.length; i++) {
      const y = ys[i]! - slope * xs[i]! + middle;
      const row = y | 0;
      counts[row]! += row + 1 - y;
      counts[row + 1]! += y - row;
    }
    let total = 0;
    for (let y = 3; y < counts.length; y++) {
      const step = counts[y]! + counts[y - 1]! - counts[y - 2]! - counts[y - 3]!;
      total += step * step;
    }
    return total;
  }
  return { length: right - left, sharpness };
}

/** The slope along which the rows are sharpest, and how many times sharper they are there than on average. */
export function sharpest(dots: readonly Point[], emPx: number, mostSlope: number) {
  const { length, sharpness } = rowsOf(dots, emPx, mostSlope);
  const steps = Math.max(4, Math.ceil((mostSlope * length) / 3));
  const slopes = Array.from({ length: 2 * steps + 1 }, (_, i) => mostSlope * (i / steps - 1));
  const found = slopes.map(sharpness);
  const peak = Math.max(...found);
  const best = found.indexOf(peak);
  const [before, after] = [found[best - 1], found[best + 1]];
  if (before === undefined || after === undefined) return { slope: 0, prominence: 1 };
  const between = (after - before) / (2 * (2 * peak - before - after));
  return {
    slope: slopes[best]! + (mostSlope * between) / steps,
    prominence: (peak * found.length) / sum(found, Number),
  };
}
