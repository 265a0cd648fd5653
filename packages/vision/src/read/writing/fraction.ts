import { heightOf } from '../../image/rects.ts';
import { cheapest } from '../../lists.ts';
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
export function halvesOf(picture: Picture, x: number): Picture[] {
  const bar = barOf(picture, Math.round(x));
  if (!bar) return [];
  const { image } = picture;
  const clearancePx = 1 + heightOf(picture) / 30;
  const halves = [-1, 1].map((side) => {
    const data = new Uint8Array(image.data.length).fill(255);
    const half = { image: { ...image, data }, slope: 0, left: Infinity, top: Infinity, right: 0, bottom: 0 };
    for (let row = 0; row < image.height; row++) {
      for (let column = bar.left; column < image.width; column++) {
        if (side * (row - bar.y - bar.slope * (column - x)) < clearancePx) continue;
        const at = row * image.width + column;
        data[at] = image.data[at]!;
        if (data[at]! >= INK_BELOW) continue;
        half.left = Math.min(half.left, column);
        half.right = Math.max(half.right, column + 1);
        half.top = Math.min(half.top, row);
        half.bottom = row + 1;
      }
    }
    return half;
  });
  return halves.every((half) => heightOf(half) > 2 * clearancePx) ? halves : [];
}
