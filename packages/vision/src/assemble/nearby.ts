import type { Rect } from '../image/rects.ts';

/** The things at a rectangle's height, in the order given. A few just above or below it may come with them. */
export type Nearby<T> = (rect: Rect) => T[];

const BAND_PX = 32;

function bandsOf({ top, bottom }: Rect): number[] {
  const first = Math.floor(top / BAND_PX);
  return Array.from({ length: Math.floor(bottom / BAND_PX) - first + 1 }, (_, at) => first + at);
}

/** Files things under the bands of the page that they touch, so that a search need not go through the whole page. */
export function indexByHeight<T>(things: readonly T[], rectOf: (thing: T) => Rect): Nearby<T> {
  const bands: Record<number, number[]> = {};
  for (const [at, thing] of things.entries())
    for (const band of bandsOf(rectOf(thing))) {
      bands[band] ??= [];
      bands[band].push(at);
    }
  return (rect) =>
    [...new Set(bandsOf(rect).flatMap((band) => bands[band] ?? []))].sort((a, b) => a - b).map((at) => things[at]!);
}
