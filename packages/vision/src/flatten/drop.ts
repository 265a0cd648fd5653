import { clamp, type Point, type Size } from '@notebook/domain';
import { sum } from '../lists.ts';
import { sharpest } from './rows.ts';

const WINDOW_CHARACTERS = 4;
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
