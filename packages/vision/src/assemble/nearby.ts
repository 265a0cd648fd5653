import type { Rect } from '../image/rects.ts';

/** The things at a rectangle's height or just above or below it, in the order given. */
export type Nearby<T> = (rect: Rect) => T[];

const MARGIN_PX = 16;

/** Notes each thing's height once, so that a search can pass over most of the page at little cost. */
export function indexByHeight<T>(things: readonly T[], rectOf: (thing: T) => Rect): Nearby<T> {
  const spans = things.map(rectOf).map(({ top, bottom }) => ({ top: top - MARGIN_PX, bottom: bottom + MARGIN_PX }));
  return ({ top, bottom }) => things.filter((_, at) => spans[at]!.top < bottom && top < spans[at]!.bottom);
}
