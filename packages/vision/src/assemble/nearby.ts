import type { Rect } from '../image/rects.ts';
import { range } from '../lists.ts';

/** The things at a rectangle's height, in the order given. A few just above or below it may come with them. */
export type Nearby<T> = (rect: Rect) => T[];

const BAND_PX = 32;

const bandsOf = ({ top, bottom }: Rect): number[] => range(Math.floor(top / BAND_PX), Math.floor(bottom / BAND_PX) + 1);

/** Files things under the bands of the page that they touch, so that a search need not go through the whole page. */
export function indexByHeight<T>(things: readonly T[], rectOf: (thing: T) => Rect): Nearby<T> {
  const bands: Record<number, number[]> = {};
  for (const [at, thing] of things.entries())
    for (const band of bandsOf(rectOf(thing))) bands[band] = [...(bands[band] ?? []), at];
  return (rect) =>
    [...new Set(bandsOf(rect).flatMap((band) => bands[band] ?? []))].sort((a, b) => a - b).map((at) => things[at]!);
}
