import type { Size } from '@notebook/domain';
import { grow, type Rect } from '../image/rects.ts';

const CELLS_PER_CHARACTER = 8;
/** Grown by this many characters, a character meets the next in its line but not the line below. */
const REACH = 0.2;
/** Most pages are upright, so the evidence has to be plain. */
const LEAST_RATIO = 1.15;

/** Whether characters join up into columns rather than rows. */
export function isSideways(characters: readonly Rect[], size: Size, characterPx: number): boolean {
  const scale = Math.min(1, CELLS_PER_CHARACTER / characterPx);
  const width = Math.ceil(size.width * scale) + CELLS_PER_CHARACTER;
  const covered = new Uint8Array(width * Math.ceil(size.height * scale + CELLS_PER_CHARACTER));
  const cell = (px: number): number => Math.round(px * scale + CELLS_PER_CHARACTER / 2);
  for (const character of characters) {
    const { left, top, right, bottom } = grow(character, REACH * characterPx);
    for (let y = cell(top); y < cell(bottom); y++) covered.fill(1, y * width + cell(left), y * width + cell(right));
  }
  let [sides, tops] = [0, 0];
  for (let at = width; at < covered.length; at++) {
    sides += covered[at]! ^ covered[at - 1]!;
    tops += covered[at]! ^ covered[at - width]!;
  }
  return sides > LEAST_RATIO * tops;
}
