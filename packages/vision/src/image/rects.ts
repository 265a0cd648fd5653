import { type Box, clamp, type Size } from '@notebook/domain';

/** Pixels, from the image's top left. `right` and `bottom` lie just outside. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (rect: Rect): number => rect.right - rect.left;
export const heightOf = (rect: Rect): number => rect.bottom - rect.top;
export const centreX = (rect: Rect): number => (rect.left + rect.right) / 2;
export const centreY = (rect: Rect): number => (rect.top + rect.bottom) / 2;

/** Negative where there is a gap, by the size of the gap. */
export const overlapX = (a: Rect, b: Rect): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapY = (a: Rect, b: Rect): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const byLeft = (a: Rect, b: Rect): number => a.left - b.left;

export function unite(rects: readonly Rect[]): Rect {
  const united = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of rects) {
    united.left = Math.min(united.left, left);
    united.top = Math.min(united.top, top);
    united.right = Math.max(united.right, right);
    united.bottom = Math.max(united.bottom, bottom);
  }
  return united;
}

export function grow({ left, top, right, bottom }: Rect, acrossPx: number, downPx = acrossPx): Rect {
  return { left: left - acrossPx, top: top - downPx, right: right + acrossPx, bottom: bottom + downPx };
}

export const contains = (rect: Rect, x: number, y: number): boolean =>
  x >= rect.left && x < rect.right && y >= rect.top && y < rect.bottom;

export function centredIn<T extends Rect>(area: Rect, things: readonly T[]): T[] {
  return things.filter((thing) => contains(area, centreX(thing), centreY(thing)));
}

/** Whether either has the other's centre in it. */
export const coincide = (a: Rect, b: Rect): boolean =>
  contains(a, centreX(b), centreY(b)) || contains(b, centreX(a), centreY(a));

export const distanceBetween = (a: Rect, b: Rect): number =>
  Math.sqrt(Math.min(0, overlapX(a, b)) ** 2 + Math.min(0, overlapY(a, b)) ** 2);

/** Whole pixels, at least one each way, inside the image. */
export function wholeRect(rect: Rect, { width, height }: Size): Rect {
  const [left, top] = [clamp(Math.round(rect.left), 0, width - 1), clamp(Math.round(rect.top), 0, height - 1)];
  const right = clamp(Math.round(rect.right), left + 1, width);
  return { left, top, right, bottom: clamp(Math.round(rect.bottom), top + 1, height) };
}

export function toBox(rect: Rect, { width, height }: Size): Box {
  const { left, top, right, bottom } = wholeRect(rect, { width, height });
  return { x: left / width, y: top / height, width: (right - left) / width, height: (bottom - top) / height };
}

export function toRect(box: Box, { width, height }: Size): Rect {
  const [left, top] = [box.x * width, box.y * height];
  return { left, top, right: left + box.width * width, bottom: top + box.height * height };
}
