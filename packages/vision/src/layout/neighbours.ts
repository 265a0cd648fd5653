import type { Rect } from '../ocr/index.ts';
import { overlapX, overlapY } from './rects.ts';

const COLUMNS = 4096;

/** Finds the things that touch an area. */
export type Neighbours<T> = (area: Rect) => T[];

/** Files things in a grid, so that a page of many thousand blobs is not searched once for each of them. */
export function indexByPlace<T extends Rect>(things: readonly T[], cellPx: number): Neighbours<T> {
  const cells = new Map<number, T[]>();
  const keysOf = ({ left, top, right, bottom }: Rect): number[] => {
    const keys: number[] = [];
    for (let row = Math.floor(top / cellPx); row <= bottom / cellPx; row++) {
      for (let column = Math.floor(left / cellPx); column <= right / cellPx; column++)
        keys.push(row * COLUMNS + column);
    }
    return keys;
  };
  for (const thing of things) {
    for (const key of keysOf(thing)) {
      if (!cells.get(key)?.push(thing)) cells.set(key, [thing]);
    }
  }
  return (area) => {
    const found = new Set<T>();
    for (const key of keysOf(area)) {
      for (const thing of cells.get(key) ?? [])
        if (overlapX(thing, area) > 0 && overlapY(thing, area) > 0) found.add(thing);
    }
    return [...found];
  };
}
