import { boxAround, type Quad } from '@notebook/domain';
import { grow, type Rect, wholeRect } from '../image/rects.ts';
import type { Layers } from '../segment/types.ts';

/** The green of a pixel that counts as ink on evenly lit paper. */
const INK_BELOW = 170;

/** Ink in each row or column, split by whether it lies within the drawn outline. */
interface Profile {
  inside: Uint32Array;
  outside: Uint32Array;
}

/**
 * The rectangle that a finger-drawn outline (in pixels, clockwise) was meant to be. Each side moves by up to a
 * character, and by the outline's tilt, to where it cuts through the least ink.
 */
export function snapToPaper(outline: Quad, { even, textHeightPx }: Layers): Rect {
  const bounds = boxAround(outline);
  const drawn = { left: bounds.x, top: bounds.y, right: bounds.x + bounds.width, bottom: bounds.y + bounds.height };
  const [reach, margin] = [Math.round(0.8 * textHeightPx), Math.round(0.25 * textHeightPx)];
  const search = wholeRect(grow(drawn, reach), even);
  const profile = (length: number): Profile => ({ inside: new Uint32Array(length), outside: new Uint32Array(length) });
  const [rows, columns] = [profile(even.height), profile(even.width)];
  for (let y = search.top; y < search.bottom; y++) {
    for (let x = search.left; x < search.right; x++) {
      if (even.data[(y * even.width + x) * 3 + 1]! >= INK_BELOW) continue;
      const side = isWithin(outline, x + 0.5, y + 0.5) ? 'inside' : 'outside';
      if (x >= drawn.left && x < drawn.right) rows[side][y]!++;
      if (y >= drawn.top && y < drawn.bottom) columns[side][x]!++;
    }
  }

  const [xs, ys] = [outline.map(({ x }) => x), outline.map(({ y }) => y)].map((values) => values.sort((a, b) => a - b));
  const snap = ({ inside, outside }: Profile, outermost: number, places: number[], inward: 1 | -1): number => {
    const [outer, inner, opposite] = (inward > 0 ? places : places.toReversed()) as [number, number, number];
    const innermost = inner + inward * Math.min(reach, Math.abs(opposite - inner) / 3);
    let [best, least, misplaced] = [outermost, Infinity, 0];
    for (let at = outermost; inward * (innermost - at) >= 0 && at in inside; at += inward) {
      let crossed = inside[at]! + outside[at]!;
      // Ink that is only near the edge counts a little, which leaves a margin round the text.
      for (let near = at - margin; near <= at + margin; near++)
        crossed += ((inside[near] ?? 0) + (outside[near] ?? 0)) / 200;
      // The page's own edge cuts nothing, whatever touches it.
      const isEdge = !(at - inward in inside);
      const cost = misplaced + (isEdge ? 0 : crossed * textHeightPx) + Math.abs(at - outer) / 2;
      if (cost < least) [best, least] = [at, cost];
      misplaced += 2 * inside[at]! - outside[at]!;
    }
    return best;
  };
  return wholeRect(
    {
      left: snap(columns, search.left, xs!, 1),
      top: snap(rows, search.top, ys!, 1),
      right: snap(columns, search.right - 1, xs!, -1) + 1,
      bottom: snap(rows, search.bottom - 1, ys!, -1) + 1,
    },
    even,
  );
}

function isWithin(outline: Quad, x: number, y: number): boolean {
  return outline.every((from, index) => {
    const to = outline[(index + 1) % 4]!;
    return (to.x - from.x) * (y - from.y) >= (to.y - from.y) * (x - from.x);
  });
}
