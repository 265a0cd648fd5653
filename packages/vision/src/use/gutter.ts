import { lettersIn } from '../assemble/words.ts';
import { grow, heightOf, type Rect, unite } from '../image/rects.ts';
import { cheapest, sum } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import type { Layers, Regions } from '../segment/types.ts';

const LEAST_ASPECT = 1.2;
/** A whole sheet is many characters high; a close-up is not. */
const LEAST_HEIGHT_CHARACTERS = 36;
const MOST_OFF_CENTRE = 0.09;
/** A title and a footer may run across both pages. */
const MOST_CROSSING_LINES = 2;
/** A second page has words of its own. The right half of a wide sheet of sums has at most a name and a date. */
const FEWEST_WORDED_LINES = 3;

/** Where a spread of two pages folds, as a share of its width, or null if it is one page. */
export function findGutter(lines: TextLine[], { pupilLines, figures, tables }: Regions, layers: Layers): number | null {
  const [{ width, height }, { textHeightPx }] = [layers.even, layers];
  if (width < LEAST_ASPECT * height || height < LEAST_HEIGHT_CHARACTERS * textHeightPx) return null;
  const cut = (rects: readonly Rect[], x: number): number => sum(rects, ({ left, right }) => +(left < x && x < right));
  const clearance = (x: number): number =>
    Math.min(2 * textHeightPx, ...lines.map(({ left, right }) => Math.abs(Math.max(left - x, x - right))));
  // The fold itself may pass for a narrow figure.
  const drawings = [...figures, ...tables].map((rect) => grow(rect, -2 * textHeightPx));
  const places = Array.from({ length: 101 }, (_, i) => width * (0.5 + MOST_OFF_CENTRE * (i / 50 - 1)));
  const x = cheapest(places, (place) => {
    const crossing = cut(lines, place);
    if (crossing > MOST_CROSSING_LINES || cut(drawings, place)) return Infinity;
    const cuts = crossing + cut([...pupilLines, ...figures, ...tables], place);
    return cuts * width - clearance(place) + 0.1 * Math.abs(place - width / 2);
  });
  if (x === undefined) return null;
  const [before, after] = [lines.filter(({ right }) => right <= x), lines.filter(({ left }) => left >= x)];
  const worded = after.filter((line) => lettersIn(line) >= 4);
  return heightOf(unite(before)) > height / 2 && worded.length >= FEWEST_WORDED_LINES ? x / width : null;
}
