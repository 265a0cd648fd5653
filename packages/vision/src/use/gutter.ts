import type { Size } from '@notebook/domain';
import { centreX, heightOf, type Rect, unite, widthOf } from '../image/rects.ts';
import { cheapest, percentile, sum } from '../lists.ts';
import type { Regions } from '../segment/types.ts';

const LEAST_ASPECT = 1.2;
/** A whole sheet is many characters high; a close-up is not. */
const LEAST_HEIGHT_CHARACTERS = 36;
const MOST_OFF_CENTRE = 0.09;
/** A title and a footer may run across both pages. */
const MOST_CROSSING_LINES = 2;

/** A page has lines that run across most of it. A row of short sums has none, so a gap between two is no gutter. */
function isPage(lines: readonly Rect[]): boolean {
  return percentile(lines.map(widthOf), 0.9) > 0.5 * widthOf(unite(lines));
}

/** Where a spread of two pages folds, as a share of its width, or null if it is one page. */
export function findGutter(
  { printLines, pupilLines, figures, tables }: Regions,
  { width, height }: Size,
  textHeightPx: number,
): number | null {
  if (width < LEAST_ASPECT * height || height < LEAST_HEIGHT_CHARACTERS * textHeightPx) return null;
  const cut = (rects: readonly Rect[], x: number): number => sum(rects, ({ left, right }) => +(left < x && x < right));
  const clearance = (x: number): number =>
    Math.min(2 * textHeightPx, ...printLines.map(({ left, right }) => Math.abs(Math.max(left - x, x - right))));
  const places = Array.from({ length: 101 }, (_, i) => width * (0.5 + MOST_OFF_CENTRE * (i / 50 - 1)));
  const x = cheapest(places, (place) => {
    const crossing = cut(printLines, place);
    if (crossing > MOST_CROSSING_LINES || cut([...figures, ...tables], place)) return Infinity;
    return (crossing + cut(pupilLines, place)) * width - clearance(place) + 0.1 * Math.abs(place - width / 2);
  });
  if (x === undefined) return null;
  const sides = [-1, 1].map((side) => printLines.filter((line) => !cut([line], x) && (centreX(line) - x) * side > 0));
  const isFull = sides.some((lines) => heightOf(unite(lines)) > height / 2);
  return isFull && sides.every((lines) => lines.length > 0 && isPage(lines)) ? x / width : null;
}
