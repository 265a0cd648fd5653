import { overlapX, type Rect } from '../../image/rects.ts';
import { cheapest } from '../../lists.ts';
import { operator } from '../../read/writing/forms.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import { isLevel } from '../../read/writing/phrases.ts';
import type { Nearby } from '../nearby.ts';
import { bestOf, LEGIBLE } from './answer.ts';
import { type Cell, shapeOf } from './cells.ts';

/** A sum printed in columns (竖式). */
export interface ColumnSum {
  /** Its numbers from the top down, then any sign that stands apart and any box for the answer. */
  cells: Cell[];
  text: string;
  /** A number printed under it, as in an example. It starts no sum of its own. */
  result: Cell | undefined;
}

const SIGN = /^[-+×]$/;
const ROW = /^[-+×]?[\d.]+$/;

const termOf = ({ tokens }: Cell): string =>
  shapeOf(tokens.filter(({ shape }) => shape !== 'rule'))
    .replaceAll(' ', '')
    .replace(/x/i, '×')
    .replace(/^[.·]|[.·]$/g, '');

function columnSumFrom(first: Cell, cells: readonly Cell[], writtenAt: Nearby<WrittenLine>): ColumnSum | undefined {
  const under = (upper: Cell, pattern: RegExp): Cell | undefined =>
    cheapest(cells, (cell) => {
      const isUnder = cell.row > upper.row && overlapX(cell, upper) > 0 && cell.top - upper.bottom < 1.8 * cell.emPx;
      return isUnder && pattern.test(termOf(cell)) ? cell.top : Infinity;
    });
  const before = <T extends Rect>(row: Cell, things: readonly T[]): T[] =>
    things.filter((rect) => isLevel(rect, row) && rect.right < row.left && first.left - rect.right < 3.5 * row.emPx);
  const signOf = (row: Cell): string | undefined => {
    // Alone and thin, a sign is easily taken for handwriting.
    const misfiled = before(row, writtenAt(row))
      .map((line) => bestOf(line, operator))
      .find(({ probability }) => probability >= LEGIBLE);
    return [termOf(row)[0]!, ...before(row, cells).map(termOf)].find((text) => SIGN.test(text)) ?? misfiled?.text;
  };
  const rows: Cell[] = [];
  for (
    let row = under(first, ROW);
    row && (signOf(row) || !rows.some(signOf)) && rows.length < 9;
    row = under(row, ROW)
  )
    rows.push(row);
  // One plus sign before the last row adds all the rows over it.
  const sign = rows.length > 0 && signOf(rows.at(-1)!);
  if (!sign || (sign !== '+' && !rows.every(signOf))) return undefined;
  const signs = rows.flatMap((row) => before(row, cells)).filter((cell) => SIGN.test(termOf(cell)));
  const terms = rows.map((row) => (signOf(row) ?? sign) + termOf(row).replace(/^[-+×]/, ''));
  return {
    cells: [first, rows, signs, under(rows.at(-1)!, /^□$/) ?? []].flat(),
    text: `${termOf(first)}${terms.join('')}=`,
    result: under(rows.at(-1)!, ROW),
  };
}

export function findColumnSums(cells: readonly Cell[], writtenAt: Nearby<WrittenLine>): ColumnSum[] {
  const sums: ColumnSum[] = [];
  for (const cell of cells.filter((each) => /^[\d.]+$/.test(termOf(each)))) {
    const isTaken = sums.some((other) => other.result === cell || other.cells.includes(cell));
    const sum = !isTaken && columnSumFrom(cell, cells, writtenAt);
    if (sum) sums.push(sum);
  }
  return sums;
}
