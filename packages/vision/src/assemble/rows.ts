import { clamp } from '@notebook/domain';
import { labelAt } from '@notebook/marking';
import { byLeft, centreX, grow, overlapX, unite, widthOf } from '../image/rects.ts';
import { cheapest, percentile, splitWhere } from '../lists.ts';
import { textOf } from '../read/print/text.ts';
import type { TextLine, Token } from '../read/types.ts';
import { spineAt } from '../segment/spines.ts';
import { indexByHeight } from './nearby.ts';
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

/** Whether a row goes on with the sentence of the row before it. */
export function wraps(before: Row, row: Row): boolean {
  const [ending, opening] = [spell(before).trimEnd(), spell(row)];
  if (labelAt(opening) && !/^\d+\.\d/.test(opening)) return false;
  if (lettersIn(before) < 4 || widthOf(before) < 8 * before.emPx) return false;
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
