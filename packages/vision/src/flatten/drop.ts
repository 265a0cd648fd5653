import { clamp, type Point, type Size } from '@notebook/domain';
import { sum } from '../lists.ts';
import { Rows } from './rows.ts';

const WINDOW_CHARACTERS = 4;
/** A window whose slope is further than this from the fitted one shows a drawing or handwriting. */
const STRAY_SLOPE = 0.025;
/** How much a strip follows its neighbours, beside the weight of a usual strip's own windows. */
const STIFFNESS = 0.04;

interface Window extends Point {
  slope: number;
  trust: number;
}

/** The slope of a strip's lines at the middle of the page's height, and how much more it is at the foot. */
interface Strip {
  slope: number;
  fan: number;
}

/** How far the line through a place has dropped since the middle of the page. */
export type Drop = (x: number, y: number) => number;

function measureWindows(
  dots: readonly Point[],
  count: number,
  { width }: Size,
  characterPx: number,
  mostSlope: number,
): Window[] {
  const groups: Point[][] = [];
  for (let i = 0; i < dots.length; i++) {
    const { x, y } = dots[i]!;
    // A window's edge is ragged, or it would look like a level line.
    const row = Math.floor(Math.max(0, y / characterPx + ((i * Math.LN2) % 1)) / WINDOW_CHARACTERS);
    const index = row * count + Math.floor((x * count) / width);
    groups[index] ??= [];
    groups[index].push(dots[i]!);
  }
  return Object.values(groups).map((group) => {
    const rows = new Rows(group, characterPx, mostSlope);
    const { slope, prominence } = rows.sharpest();
    return { ...rows.centre, slope, trust: Math.min(1, prominence - 1) ** 2 * group.length };
  });
}

/** Least squares, one strip at a time, with less and less say for the windows that stray. */
function fitStrips(windows: readonly Window[], count: number, { width, height }: Size, mostSlope: number): Strip[] {
  const strips = Array.from({ length: count }, (_, index) => ({
    slope: 0,
    fan: 0,
    windows: windows.filter(({ x }) => Math.floor((x * count) / width) === index),
  }));
  const stiffness = (STIFFNESS * (1 + sum(windows, ({ trust }) => trust))) / count;
  for (let tolerance = 10 * STRAY_SLOPE; tolerance > STRAY_SLOPE; tolerance *= 0.95) {
    for (const [index, strip] of strips.entries()) {
      for (const term of ['slope', 'fan'] as const) {
        const beside = (strips[index - 1] ?? strip)[term] + (strips[index + 1] ?? strip)[term];
        let pull = stiffness * (beside - 2.05 * strip[term]);
        let mass = 2.05 * stiffness;
        for (const { y, slope, trust } of strip.windows) {
          const down = (2 * y - height) / Math.max(width, height);
          const miss = slope - strip.slope - strip.fan * down;
          const lever = term === 'fan' ? down : 1;
          const weight = trust / (1 + (miss / tolerance) ** 2);
          pull += weight * lever * miss;
          mass += weight * lever * lever;
        }
        strip[term] = clamp(strip[term] + pull / mass, -mostSlope, mostSlope);
      }
    }
  }
  return strips;
}

/** Paper bends round straight uprights, so down each of `count` strips of a photo the lines' slope changes steadily. */
export function fitDrop(
  dots: readonly Point[],
  size: Size,
  characterPx: number,
  count: number,
  mostSlope: number,
): Drop {
  const { width, height } = size;
  const strips = fitStrips(measureWindows(dots, count, size, characterPx, mostSlope), count, size, mostSlope);
  // Summed along the page, and as far again past each side.
  const [drops, fans] = (['slope', 'fan'] as const).map((term) => {
    const totals = new Float64Array(3 * width);
    for (let i = 1; i < totals.length; i++) {
      const place = clamp((i / width - 1) * count - 0.5, 0, count - 1);
      const [before, after] = [strips[Math.floor(place)]![term], strips[Math.ceil(place)]![term]];
      totals[i] = totals[i - 1]! + before + (after - before) * (place % 1);
    }
    return totals.map((total) => total - totals[totals.length >> 1]!);
  }) as [Float64Array, Float64Array];
  return (x, y) => {
    const i = clamp(Math.round(x + width), 0, drops.length - 1);
    return drops[i]! + (fans[i]! * (2 * y - height)) / Math.max(width, height);
  };
}
