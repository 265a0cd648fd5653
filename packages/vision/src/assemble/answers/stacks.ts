import { overlapX, type Rect } from '../../image/rects.ts';
import { cheapest } from '../../lists.ts';
import { operator } from '../../read/writing/forms.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import { isLevel } from '../../read/writing/phrases.ts';
import { bestOf, LEGIBLE } from './answer.ts';
import { type Cell, shapeOf } from './cells.ts';

/** A sum printed in columns (竖式). */
export interface Stack {
  /** Its numbers from the top down, then any sign that stands apart and any box for the answer. */
  cells: Cell[];
  text: string;
}

const textOf = ({ tokens }: Cell): string =>
  shapeOf(tokens.filter(({ shape }) => shape !== 'rule'))
    .replaceAll(' ', '')
    .replace(/x/i, '×')
    .replace(/^[.·]|[.·]$/g, '');

function stackFrom(first: Cell, cells: readonly Cell[], written: readonly WrittenLine[]): Stack | undefined {
  const under = (upper: Cell, pattern: RegExp): Cell | undefined =>
    cheapest(cells, (cell) => {
      const isUnder = cell.row > upper.row && overlapX(cell, upper) > 0 && cell.top - upper.bottom < 1.8 * cell.emPx;
      return isUnder && pattern.test(textOf(cell)) ? cell.top : Infinity;
    });
  const second = under(first, /^[-+×]?[\d.]+$/);
  if (!second) return undefined;
  const numbers = [first, second];
  for (let next = under(second, /^[-+][\d.]+$/); next; next = under(next, /^[-+][\d.]+$/)) numbers.push(next);
  const isBefore = (rect: Rect): boolean =>
    /^\d/.test(textOf(second)) &&
    isLevel(rect, second) &&
    rect.right < second.left &&
    first.left - rect.right < 3.5 * second.emPx;
  const printed = cells.find((cell) => isBefore(cell) && /^[-+×]$/.test(textOf(cell)));
  // Alone and thin, a sign is easily taken for handwriting.
  const misfiled = written
    .filter(isBefore)
    .map((line) => bestOf(line, operator))
    .find(({ probability }) => probability >= LEGIBLE);
  const rest = (printed ? textOf(printed) : (misfiled?.text ?? '')) + numbers.slice(1).map(textOf).join('');
  if (/^\d/.test(rest)) return undefined;
  const box = under(numbers.at(-1)!, /^□$/);
  return { cells: [numbers, printed ?? [], box ?? []].flat(), text: `${textOf(first)}${rest}=` };
}

export function findStacks(cells: readonly Cell[], written: readonly WrittenLine[]): Stack[] {
  return cells.flatMap((cell) => (/^[\d.]+$/.test(textOf(cell)) && stackFrom(cell, cells, written)) || []);
}
