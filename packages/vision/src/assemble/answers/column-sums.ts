import { grow, overlapX, type Rect } from '../../image/rects.ts';
import { cheapest } from '../../lists.ts';
import { operator } from '../../read/writing/forms.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import { isLevel } from '../../read/writing/places.ts';
import { indexByHeight, type Nearby } from '../nearby.ts';
import { bestOf, isLegible } from './answer.ts';
import { type Cell, joinCells, shapeOf } from './cells.ts';

const SIGN = /^[-+×]$/;
const ROW = /^[-+×]?[\d.]+$/;

const termOf = ({ tokens }: Cell): string =>
  shapeOf(tokens.filter(({ shape }) => shape !== 'rule'))
    .replaceAll(' ', '')
    .replace(/x/i, '×')
    .replace(/^[.·]|[.·]$/g, '');

/** The sum that starts from a number, and its other cells. A result that is printed under it is one of them. */
function columnSumFrom(first: Cell, cellsAt: Nearby<Cell>, writtenAt: Nearby<WrittenLine>): [Cell, ...Cell[]] {
  const under = (upper: Cell, pattern: RegExp): Cell | undefined =>
    cheapest(cellsAt(grow(upper, 2 * upper.emPx)), (cell) => {
      const isUnder = cell.row > upper.row && overlapX(cell, upper) > 0 && cell.top - upper.bottom < 1.8 * cell.emPx;
      return isUnder && pattern.test(termOf(cell)) ? cell.top : Infinity;
    });
  const before = <T extends Rect>(row: Cell, at: Nearby<T>): T[] =>
    at(row).filter((rect) => isLevel(rect, row) && rect.right < row.left && first.left - rect.right < 3.5 * row.emPx);
  const signsBefore = (row: Cell): Cell[] => before(row, cellsAt).filter((cell) => SIGN.test(termOf(cell)));
  const signOf = (row: Cell): string | undefined => {
    // Alone and thin, a sign is easily taken for handwriting.
    const misfiled = before(row, writtenAt).map((line) => bestOf(line, operator));
    const printed = [termOf(row)[0]!, ...signsBefore(row).map(termOf)].find((text) => SIGN.test(text));
    return printed ?? misfiled.find(isLegible)?.text;
  };
  const rows: Cell[] = [];
  for (let row = under(first, ROW); row && rows.length < 9; row = under(row, ROW)) {
    if (!signOf(row) && rows.some(signOf)) break;
    rows.push(row);
  }
  // One plus sign before the last row adds all the rows over it.
  const sign = rows.length > 0 && signOf(rows.at(-1)!);
  if (!sign || (sign !== '+' && !rows.every(signOf))) return [first];
  const terms = rows.map((row) => (signOf(row) ?? sign) + termOf(row).replace(/^[-+×]/, ''));
  const own = [first, ...rows, ...rows.flatMap(signsBefore)].concat(under(rows.at(-1)!, /^.?□.?$/) ?? []);
  const whole = joinCells(own, 'columns', `${termOf(first)}${terms.join('')}=`);
  return [whole, ...own.concat(under(rows.at(-1)!, ROW) ?? [])];
}

/** Makes one cell of each sum that is printed in columns (竖式). */
export function withColumnSums(cells: readonly Cell[], writtenAt: Nearby<WrittenLine>): Cell[] {
  const [cellsAt, taken] = [indexByHeight(cells, (cell) => cell), new Set<Cell>()];
  return cells.flatMap((cell) => {
    if (taken.has(cell)) return [];
    const [whole, ...pieces] = /^[\d.]+$/.test(termOf(cell)) ? columnSumFrom(cell, cellsAt, writtenAt) : [cell];
    for (const piece of pieces) taken.add(piece);
    return whole;
  });
}
