import { boxAround, type Point } from '@notebook/domain';
import { sum } from '../lists.ts';

const ROWS_PER_CHARACTER = 10;

/** How sharply some dots of ink fall into rows, along each of some slopes. */
export function sharpnessOf(dots: readonly Point[], emPx: number, slopes: readonly number[]): number[] {
  const [box, scale] = [boxAround(dots), ROWS_PER_CHARACTER / emPx];
  const swing = box.width * Math.max(...slopes.map(Math.abs)) + emPx / 2;
  const counts = new Float32Array(Math.ceil((box.height + 2 * swing) * scale));
  return slopes.map((slope) => {
    counts.fill(0);
    for (const { x, y } of dots) {
      const row = (y - box.y + swing - slope * (x - box.x)) * scale;
      counts[row | 0]! += (row | 0) + 1 - row;
      counts[(row | 0) + 1]! += row - (row | 0);
    }
    let total = 0;
    for (let y = 3; y < counts.length; y++) {
      const step = counts[y]! + counts[y - 1]! - counts[y - 2]! - counts[y - 3]!;
      total += step * step;
    }
    return total;
  });
}

/** The slope along which the rows are sharpest, and how many times sharper they are there than on average. */
export function sharpest(dots: readonly Point[], emPx: number, mostSlope: number) {
  const steps = Math.max(4, Math.ceil((mostSlope * boxAround(dots).width * ROWS_PER_CHARACTER) / emPx / 3));
  const slopes = Array.from({ length: 2 * steps + 1 }, (_, i) => mostSlope * (i / steps - 1));
  const found = sharpnessOf(dots, emPx, slopes);
  const best = found.indexOf(Math.max(...found));
  const [before, peak, after] = [found[best - 1], found[best]!, found[best + 1]];
  if (before === undefined || after === undefined) return { slope: 0, prominence: 1 };
  const between = ((mostSlope / steps) * (after - before)) / (2 * (2 * peak - before - after));
  return { slope: slopes[best]! + between, prominence: (peak * found.length) / sum(found, Number) };
}
