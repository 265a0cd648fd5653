import { centreX, overlapY, type Rect, widthOf } from '../image/rects.ts';
import { cheapest, without } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import { asksSomething, isProse, lettersIn, spell } from './words.ts';

/** The width of the narrowest column, in characters. A grid of sums or options has no prose and is read across. */
export const NARROWEST = 12;

const proseIn = (lines: readonly TextLine[]): TextLine[] =>
  lines.filter((line) => isProse(line) && widthOf(line) > NARROWEST * line.emPx);

/** What is left of a facing page: words that mostly run off the photo. */
function isCutOff(lines: readonly TextLine[], area: Rect, emPx: number): boolean {
  const cut = lines.filter((line) => line.left < area.left + 1.5 * emPx || line.right > area.right - 1.5 * emPx);
  return cut.length >= Math.max(3, lines.length / 2) && cut.filter((line) => lettersIn(line) > 0).length >= 2;
}

/** Sums beside prose, which keep to rows of their own. */
function standsApart(side: readonly TextLine[], lines: readonly TextLine[]): boolean {
  const others = without(lines, side);
  const sums = side.filter((line) => asksSomething(line) && /\d/.test(spell(line)));
  const unaligned = sums.filter((line) => others.every((other) => overlapY(line, other) < 0.6 * line.emPx));
  return unaligned.length >= Math.max(3, side.length / 2);
}

/** The columns of a page, left to right. */
export function findColumns(lines: readonly TextLine[], area: Rect, emPx: number): Rect[] {
  const cuts = lines.map(({ left }) => {
    const x = left - emPx / 2;
    const [before, after] = [lines.filter((line) => line.right <= x), lines.filter((line) => line.left >= x)];
    return { x, before, after, crossings: lines.length - before.length - after.length };
  });
  // All the lines of one margin part the page in the same way, which is weighed once.
  const distinct = cuts.filter(
    (own) =>
      own === cuts.find(({ after, crossings }) => after.length === own.after.length && crossings === own.crossings),
  );
  const cut = cheapest(distinct, ({ before, after, crossings }) => {
    // A title or a footer may run across the gutter.
    if (crossings > Math.min(before.length, after.length) / 4) return Infinity;
    const sides = [before, after].map((side) => proseIn(side).length >= 3);
    const areColumns =
      sides.includes(true) &&
      [before, after].every((side, at) => sides[at] || isCutOff(side, area, emPx) || standsApart(side, lines));
    if (!areColumns || !before.some((line) => after.some((other) => overlapY(line, other) > 0))) return Infinity;
    // Brackets set flush right leave a gap too, but it is the gutter that has words right after it.
    const margin = Math.min(...after.map(({ left }) => left)) + 2 * emPx;
    return crossings - after.filter((line) => line.left < margin && lettersIn(line) > 0).length / lines.length;
  });
  if (!cut) return [area];
  const { x } = cut;
  const [before, after] = [lines.filter((line) => centreX(line) < x), lines.filter((line) => centreX(line) >= x)];
  return [...findColumns(before, { ...area, right: x }, emPx), ...findColumns(after, { ...area, left: x }, emPx)];
}
