import { findBlobs, piecesOf } from '../../image/blobs.ts';
import { centreX, heightOf, unite } from '../../image/rects.ts';
import { cheapest } from '../../lists.ts';
import type { Phrase } from './phrases.ts';
import type { Picture } from './pictures.ts';

const INK_BELOW = 210;
/** How steeply a bar may climb or fall. */
const SLOPES = [0, -0.08, 0.08, -0.16, -0.26];

/** The longest straight stroke through column `x`, in the middle half of a picture. */
function barOf(picture: Picture, x: number): { left: number; right: number; y: number; slope: number } | undefined {
  const { data, width } = picture.image;
  const quarter = Math.round(heightOf(picture) / 4);
  const bars = Array.from({ length: 2 * quarter }, (_, row) => picture.top + quarter + row).flatMap((y) =>
    SLOPES.map((slope) => {
      const reach = (step: number): number => {
        let end = x;
        while (data[Math.round(y + slope * (end - x)) * width + end]! < INK_BELOW) end += step;
        return end;
      };
      return { left: reach(-1), right: reach(1), y, slope };
    }),
  );
  return cheapest(bars, ({ left, right }) => (right - left > quarter ? left - right : Infinity));
}

/** The numerator and the denominator of the fraction at column `x`. Each can then be read at twice the size. */
export function halvesOf(picture: Picture, x: number): Phrase[] {
  const bar = barOf(picture, Math.round(x));
  if (!bar) return [];
  const [ink, clearancePx] = [findBlobs(picture.image, INK_BELOW, 1), 1 + heightOf(picture) / 30];
  const halves = [-1, 1].map((side) => {
    const isClear = (column: number, row: number): boolean =>
      side * (row - bar.y - bar.slope * (column - x)) >= clearancePx;
    // Slivers of the bar are left out, and so is whatever stands before it.
    const pieces = ink.flatMap((blob) => piecesOf(blob, isClear));
    return pieces.filter((piece) => heightOf(piece) > 2 * clearancePx && centreX(piece) > bar.left);
  });
  return halves.every(({ length }) => length) ? halves.map((blobs) => ({ ...unite(blobs), blobs, slope: 0 })) : [];
}
