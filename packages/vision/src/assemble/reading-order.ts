import { clamp } from '@notebook/domain';
import { labelAt } from '@notebook/marking';
import { byLeft, centredIn, centreX, grow, overlapX, overlapY, type Rect, unite, widthOf } from '../image/rects.ts';
import { cheapest, percentile } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import { spineAt } from '../segment/maps.ts';
import { indexByHeight } from './nearby.ts';
import type { Row } from './types.ts';
import { asksSomething, isOption, isProse, lettersIn, rowOf, spell } from './words.ts';

/** The width of the narrowest column, in characters. A grid of sums or options has no prose and is read across. */
const NARROWEST = 12;
/** It takes this many lines of a kind to show what a part of the page is. */
const SEVERAL = 3;

/** What layout needs to know of a line. */
type Slug = Rect & Record<'isProse' | 'isNumbered' | 'isSum' | 'hasWords', boolean>;

function slugOf(line: TextLine): Slug {
  const label = labelAt(spell(line));
  return {
    ...unite([line]),
    isProse: isProse(line) && !isOption(line) && widthOf(line) > NARROWEST * line.emPx,
    isNumbered: Boolean(label?.isSure && (label.level === 'question' || label.level === 'section')),
    isSum: asksSomething(line) && lettersIn(line) < 2 && /\d/.test(spell(line)),
    hasWords: lettersIn(line) > 0 || Boolean(label?.isSure),
  };
}

const isText = (side: readonly Slug[]): boolean =>
  side.filter((line) => line.isProse).length >= SEVERAL || side.some((line) => line.isProse && line.isNumbered);

/** What is left of a facing page: words that mostly run off the photo. */
function isCutOff(side: readonly Slug[], page: Rect, emPx: number): boolean {
  const { left, right } = grow(page, -1.5 * emPx);
  const cut = side.filter((line) => (line.left < left && !line.isNumbered) || line.right > right);
  return cut.length >= Math.max(SEVERAL, side.length / 4) && cut.filter((line) => line.hasWords).length > 1;
}

const isApart = (line: Rect, others: readonly Rect[], emPx: number): boolean =>
  others.every((other) => overlapY(line, other) < 0.6 * emPx);

/** Sums in the margin, which keep to rows of their own. */
const standsApart = (side: readonly Slug[], others: readonly Slug[], emPx: number): boolean =>
  side.filter((line) => line.isSum && isApart(line, others, emPx)).length >= Math.max(SEVERAL, side.length / 2);

/** The areas that a gutter at `x` would make, in reading order. Print may run across above it or below it. */
function partAt(x: number, lines: readonly Slug[], area: Rect, emPx: number): { areas: Rect[]; cost: number }[] {
  const across = lines.filter(({ left, right }) => left < x && right > x);
  const margin = lines.filter(({ left }) => left >= x && left < x + 3 * emPx);
  const opening = margin.filter((line) => line.isProse || line.isNumbered);
  const numbered = opening.filter((line) => line.isNumbered);
  const stretch = numbered.length > 0 ? unite(opening) : area;
  const above = across.filter(({ top }) => top < stretch.top);
  const below = across.filter(({ top }) => top > stretch.bottom);
  const top = above.length >= SEVERAL ? unite(above).bottom : area.top;
  const bottom = below.length >= SEVERAL ? unite(below).top : area.bottom;
  const within = centredIn({ ...area, top, bottom }, lines);
  const [before, after] = [within.filter((line) => line.right <= x), within.filter((line) => line.left >= x)];
  const crossings = within.length - before.length - after.length;
  // A title or a footer may run across the gutter.
  if (crossings > Math.min(before.length, after.length) / 4 || !(overlapY(unite(before), unite(after)) > 0)) return [];

  // Speakers' names and words to match may reach the edge too, but on the rows of the rest.
  const sharesRows = (side: readonly Slug[], others: readonly Slug[]): boolean =>
    !numbered[0] && side.every((line) => !isApart(line, others, emPx));
  const isOwn = (side: readonly Slug[], others: readonly Slug[]): boolean =>
    isText(others) &&
    (isText(side) || standsApart(side, others, emPx) || (isCutOff(side, area, emPx) && !sharesRows(side, others)));
  // Nothing of a question stands far to the left of its number.
  const isMargin = numbered.length > 1 && (isText(before) || isText(after)) && x - unite(before).right > emPx;
  const isWhole = top === area.top && bottom === area.bottom;
  const isSide = isMargin || isOwn(before, after) || isOwn(after, before);
  if (!(isWhole ? isSide : isText(before) && isText(after))) return [];
  const sides = [{ right: x }, { left: x }].map((edge) => ({ ...area, top, bottom, ...edge }));
  const areas = [{ ...area, bottom: top }, ...sides, { ...area, top: bottom }];
  // Brackets set flush right leave a gap too, but it is the gutter that has words right after it.
  return [{ areas: areas.filter((each) => each.top < each.bottom), cost: crossings - opening.length / lines.length }];
}

function columnsIn(area: Rect, slugs: readonly Slug[], emPx: number): Rect[] {
  const lines = centredIn(area, slugs);
  const margins = new Set(lines.map(({ left }) => (Math.round((2 * left) / emPx - 1) * emPx) / 2));
  const cuts = [...margins].flatMap((x) => partAt(x, lines, area, emPx));
  return cheapest(cuts, ({ cost }) => cost)?.areas.flatMap((each) => columnsIn(each, lines, emPx)) ?? [area];
}

/** The columns of a page in reading order, and what lies beside them: a piece of the facing page, or a sealing line. */
export function findColumns(lines: readonly TextLine[], page: Rect, emPx: number): { columns: Rect[]; facing: Rect[] } {
  const slugs = lines.map(slugOf);
  const all = columnsIn(page, slugs, emPx).map((rect) => ({ rect, own: centredIn(rect, slugs) }));
  const widestPx = Math.max(...all.map(({ own }) => widthOf(unite(own))));
  const [columns, facing]: [Rect[], Rect[]] = [[], []];
  for (const { rect, own } of all) {
    const widthPx = widthOf(unite(own));
    const isBeside = widthPx < 0.7 * widestPx && rect.top === page.top && rect.bottom === page.bottom;
    const isNumbered = own.some((line) => line.isNumbered && widthOf(line) > 4 * emPx);
    if (isBeside && isCutOff(own, page, emPx) && !(isNumbered && rect.left === page.left)) facing.push(rect);
    else if (!isBeside || isNumbered || widthPx > NARROWEST * emPx || own.some(({ isSum }) => isSum))
      columns.push(rect);
  }
  return { columns, facing };
}

/** One column's lines, from the top down. */
export function findRows(lines: readonly TextLine[], column: number): Row[] {
  const long = lines.filter((line) => widthOf(line) > 8 * line.emPx);
  const leans = long.map((line) => (line.spine.at(-1)!.y - line.spine[0]!.y) / widthOf(line));
  const lean = percentile(leans, 0.5);
  // Beyond its ends, a line goes on as the page leans.
  const levelAt = ({ spine, left, right }: TextLine, x: number): number =>
    spineAt(spine, x) + lean * (x - clamp(x, left, right));
  const [all, linesAt] = [unite(lines), indexByHeight(lines, (it) => it)];
  const byLast = new Map<TextLine | undefined, TextLine[]>();
  for (const line of lines.toSorted(byLeft)) {
    const last = cheapest(linesAt(grow(line, 2 * line.emPx + Math.abs(lean) * widthOf(all))), (it) => {
      const drop = Math.abs(levelAt(line, line.left) - levelAt(it, line.left)) / Math.max(line.emPx, it.emPx);
      return byLast.has(it) && overlapX(it, line) < 1.5 * line.emPx && drop < 0.7 ? drop : Infinity;
    });
    byLast.set(line, [...(byLast.get(last) ?? []), line]).delete(last);
  }
  const levelOf = ([first]: TextLine[]): number => levelAt(first!, centreX(all));
  return [...byLast.values()].sort((a, b) => levelOf(a) - levelOf(b)).map((group) => rowOf(group, column));
}
