import { labelAt } from '@notebook/marking';
import { byLeft, centreX, overlapX, overlapY, unite } from '../image/rects.ts';
import { cheapest, percentile, splitWhere } from '../lists.ts';
import { textOf } from '../read/print/text.ts';
import type { TextLine, Token } from '../read/types.ts';
import { spineAt } from '../segment/spines.ts';
import type { Row } from './types.ts';
import { lettersIn, spell } from './words.ts';

export function rowOf(lines: TextLine[], column: number): Row {
  const tokens = lines
    .filter((line) => line.tokens.length > 0)
    .flatMap((line, at, all) => (at > 0 ? [gapBefore(line, all[at - 1]!.right), ...line.tokens] : line.tokens));
  const emPx = cheapest(lines, (line) => -line.tokens.length)!.emPx;
  return { ...unite(lines), lines, tokens, emPx, column };
}

function gapBefore({ left, top, emPx }: TextLine | Row, from = left): Token {
  return { left: from, right: left, top, bottom: top + emPx, text: ' ', probability: 1 };
}

/** How far one line lies below another, where they come nearest. The page may still lean by `slope`. */
function dropBetween(upper: TextLine, lower: TextLine, slope: number): number {
  const x = (Math.max(upper.left, lower.left) + Math.min(upper.right, lower.right)) / 2;
  const levelOf = ({ spine, left, right }: TextLine): number =>
    spineAt(spine, x) + slope * (Math.max(0, x - right) - Math.max(0, left - x));
  return levelOf(lower) - levelOf(upper);
}

/** The lean of the long lines nearest to this one. */
function slopeNear(line: TextLine, long: readonly TextLine[]): number {
  const at = long.findLastIndex(({ top }) => top < line.top);
  const slopes = long
    .slice(Math.max(0, at - 2), at + 4)
    .sort((a, b) => Math.abs(a.top - line.top) - Math.abs(b.top - line.top))
    .slice(0, 3)
    .map(({ spine }) => (spine.at(-1)!.y - spine[0]!.y) / (spine.at(-1)!.x - spine[0]!.x));
  return percentile(slopes, 0.5);
}

/** One column's lines, from the top down. */
export function findRows(lines: readonly TextLine[], column: number): Row[] {
  const long = lines.filter((line) => line.right - line.left > 8 * line.emPx).sort((a, b) => a.top - b.top);
  const groups: TextLine[][] = [];
  for (const line of lines.toSorted(byLeft)) {
    const slope = slopeNear(line, long);
    const group = cheapest(groups, (each) => {
      const last = each.at(-1)!;
      if (overlapY(last, line) < -3 * line.emPx) return Infinity;
      const dropPx = Math.abs(dropBetween(last, line, slope));
      return overlapX(last, line) < 1.5 * line.emPx && dropPx < 0.7 * Math.max(line.emPx, last.emPx)
        ? dropPx
        : Infinity;
    });
    if (group) group.push(line);
    else groups.push([line]);
  }
  const middle = centreX(unite(lines));
  return groups
    .map((group) => {
      const [{ spine, left }] = group as [TextLine];
      return { group, level: spine[0]!.y + slopeNear(group[0]!, long) * (middle - left) };
    })
    .sort((a, b) => a.level - b.level)
    .map(({ group }) => rowOf(group, column));
}

/** Whether a row goes on with the sentence of the row before it. */
export function wraps(before: Row, row: Row): boolean {
  const [ending, opening] = [spell(before).trimEnd(), spell(row)];
  if (labelAt(opening) && !/^\d+\.\d/.test(opening)) return false;
  if (lettersIn(before) < 4 || before.right - before.left < 8 * before.emPx) return false;
  if (before.lines.length > 1 && row.lines.length > 1) return false;
  const isFull = before.column !== row.column || before.right > row.right - 3 * before.emPx;
  return isFull && !/[:：]$/.test(ending);
}

/** Rows as stored text: wrapped lines are joined, and options and parts begin lines of their own. */
export function textOfRows(rows: readonly Row[]): string {
  const filled = rows.filter(({ tokens }) => tokens.length > 0);
  return splitWhere(filled, (paragraph, row) => !wraps(paragraph.at(-1)!, row))
    .map((paragraph) => textOf(paragraph.flatMap((row, at) => (at > 0 ? [gapBefore(row), ...row.tokens] : row.tokens))))
    .join('\n');
}
