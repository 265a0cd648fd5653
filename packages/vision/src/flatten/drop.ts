import { boxAround, clamp, type Point, type Size } from '@notebook/domain';
import { sum } from '../lists.ts';

const WINDOW_CHARACTERS = 4;
const ROWS_PER_CHARACTER = 10;
/** A window whose slope is further than this from the fitted one shows a drawing or handwriting. */
const STRAY_SLOPE = 0.025;
/** How much a strip follows its neighbours, beside the weight of a usual strip's own windows. */
const STIFFNESS = { slope: 0.04, fan: 0.15 };
const TERMS = ['slope', 'fan'] as const;

/** A few lines of a strip. `down` runs from -1 at the head of an upright page to 1 at its foot. */
interface Window {
  slope: number;
  trust: number;
  down: number;
}

/** How far the line through a place has dropped since the middle of the page. */
export type Drop = (x: number, y: number) => number;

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
function sharpest(dots: readonly Point[], emPx: number, mostSlope: number) {
  const steps = Math.max(4, Math.ceil((mostSlope * boxAround(dots).width * ROWS_PER_CHARACTER) / emPx / 3));
  const slopes = Array.from({ length: 2 * steps + 1 }, (_, i) => mostSlope * (i / steps - 1));
  const found = sharpnessOf(dots, emPx, slopes);
  const best = found.indexOf(Math.max(...found));
  const [before, peak, after] = [found[best - 1], found[best]!, found[best + 1]];
  if (before === undefined || after === undefined) return { slope: 0, prominence: 1 };
  const between = ((mostSlope / steps) * (after - before)) / (2 * (2 * peak - before - after));
  return { slope: slopes[best]! + between, prominence: (peak * found.length) / sum(found, Number) };
}

/**
 * The slope of each strip's lines at the middle of the page, and how much more it is at the foot.
 * Least squares, one term at a time, with less and less say for the windows that stray.
 */
function fitStrips(strips: readonly Window[][], mostSlope: number): { slope: number; fan: number }[] {
  const fits = strips.map(() => ({ slope: 0, fan: 0 }));
  const usualTrust = (1 + sum(strips.flat(), ({ trust }) => trust)) / strips.length;
  for (let tolerance = 10 * STRAY_SLOPE; tolerance > STRAY_SLOPE; tolerance *= 0.93) {
    for (const [index, fit] of fits.entries()) {
      for (const term of TERMS) {
        const stiffness = STIFFNESS[term] * usualTrust;
        let pull = stiffness * ((fits[index - 1] ?? fit)[term] + (fits[index + 1] ?? fit)[term] - 2.05 * fit[term]);
        let mass = 2.05 * stiffness;
        for (const { slope, trust, down } of strips[index]!) {
          const miss = slope - fit.slope - fit.fan * down;
          const lever = term === 'fan' ? down : 1;
          const weight = trust / (1 + (miss * miss) / (tolerance * tolerance));
          pull += weight * lever * miss;
          mass += weight * lever * lever;
        }
        fit[term] = clamp(fit[term] + pull / mass, -mostSlope, mostSlope);
      }
    }
  }
  return fits;
}

/** Paper bends round straight uprights, so down each of `count` strips of a photo the lines' slope changes steadily. */
export function fitDrop(dots: readonly Point[], size: Size, emPx: number, count: number, mostSlope: number): Drop {
  const { width, height } = size;
  const downAt = (y: number): number => (2 * y - height) / Math.max(width, height);
  const groups = Array.from({ length: count }, (): Point[][] => []);
  for (let i = 0; i < dots.length; i++) {
    const strip = groups[Math.floor((dots[i]!.x * count) / width)]!;
    // A window's edge is ragged, or it would look like a level line.
    const row = Math.floor(Math.max(0, dots[i]!.y / emPx + ((i * Math.LN2) % 1)) / WINDOW_CHARACTERS);
    strip[row] ??= [];
    strip[row].push(dots[i]!);
  }
  const windowOf = (group: Point[]): Window => {
    const { slope, prominence } = sharpest(group, emPx, mostSlope);
    const down = downAt(sum(group, ({ y }) => y) / group.length);
    return { slope, trust: Math.min(1, prominence - 1) ** 2 * group.length, down };
  };
  const strips = groups.map((strip) => Object.values(strip).map(windowOf));
  const fits = fitStrips(strips, mostSlope);
  // Summed along the page, and as far again past each side.
  const [drops, fans] = TERMS.map((term) => {
    const totals = new Float64Array(3 * width);
    for (let i = 1; i < totals.length; i++) {
      const place = clamp((i / width - 1) * count - 0.5, 0, count - 1);
      const before = fits[Math.floor(place)]![term];
      totals[i] = totals[i - 1]! + before + (fits[Math.ceil(place)]![term] - before) * (place - Math.floor(place));
    }
    for (let i = 0, middle = totals[totals.length >> 1]!; i < totals.length; i++) totals[i]! -= middle;
    return totals;
  });
  return (x, y) => {
    const i = clamp(Math.round(x + width), 0, 3 * width - 1);
    return drops![i]! + fans![i]! * downAt(y);
  };
}
