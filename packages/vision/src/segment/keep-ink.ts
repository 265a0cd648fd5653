import type { Rect } from '../image/rects.ts';
import type { Layers } from './types.ts';

/** Puts the pupil's ink back on the blank inside `rects`: a question that was copied by hand. The marker's stays off. */
export function keepInk({ even, blank, pupil }: Layers, rects: readonly Rect[]): void {
  const { width, height } = even;
  for (const { left, top, right, bottom } of rects) {
    for (let y = Math.max(0, Math.floor(top)); y < Math.min(height, bottom); y++) {
      for (let at = y * width + Math.max(0, Math.floor(left)); at < y * width + Math.min(width, right); at++) {
        if (pupil.data[at] === 255) continue;
        for (let i = at * 3; i < at * 3 + 3; i++) blank.data[i] = even.data[i]!;
      }
    }
  }
}
