import { overlapX, type Rect, unite } from '../../image/rects.ts';
import { cheapest, splitWhere, without } from '../../lists.ts';
import { textOf } from '../../read/print/text.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import { rowOf, textOfRows } from '../rows.ts';
import type { Prompt } from '../types.ts';
import { withTokens } from '../words.ts';
import { type Cell, cellsOf, shapeOf } from './cells.ts';

/** The print of one part, before its answer is looked for. */
export interface Exercise extends Rect, Pick<Cell, 'tokens' | 'emPx' | 'tail'> {
  /** `columns` is a sum printed in columns (竖式). */
  kind: 'sum' | 'columns' | 'words';
  text: string;
  instruction: string;
  room: Rect[];
}

export const HAS_OPTIONS = /A[.、．].*B[.、．]/s;
export const HAS_RINGED_OPTIONS = /①.*[②③]/s;

const shapeOfCell = ({ tokens }: Cell): string => shapeOf(tokens).replaceAll(' ', '');

/** Numbers that stand on one another with a sign before the lower ones, and the box under them if there is one. */
function findStacks(cells: readonly Cell[]): Cell[][] {
  const under = (upper: Cell, pattern: RegExp): Cell | undefined =>
    cheapest(cells, (cell) => {
      const isUnder = cell.row > upper.row && overlapX(cell, upper) > 0 && cell.top - upper.bottom < 1.8 * cell.emPx;
      return isUnder && pattern.test(shapeOfCell(cell)) ? cell.top : Infinity;
    });
  return cells.flatMap((first) => {
    if (!/^[\d.]+$/.test(shapeOfCell(first))) return [];
    const stack = [first];
    for (const cell of stack) stack.push(...[under(cell, /^[-+×x][\d.]+$/i) ?? []].flat());
    return stack.length > 1 ? [[stack, under(stack.at(-1)!, /^□$/) ?? []].flat()] : [];
  });
}

/** Cuts a drill into its sums and its sentences to fill. Any other prompt is one exercise. */
export function exercisesOf({ rows, room, instruction }: Prompt, written: readonly WrittenLine[]): Exercise[] {
  const cells = cellsOf(rows, written);
  const exerciseOf = (kind: Exercise['kind'], own: readonly Cell[]): Exercise => {
    const tokens = own.flatMap((cell) => cell.tokens);
    const lines = rows.map((row) =>
      row.map((line) =>
        withTokens(
          line,
          line.tokens.filter((token) => tokens.includes(token) || (token.text === ' ' && own.length > 1)),
        ),
      ),
    );
    const text = {
      sum: () => textOf(tokens),
      columns: () => `${own.map(shapeOfCell).join('').replace(/x/i, '×').replace('□', '')}=`,
      words: () => textOfRows(lines.map((row) => rowOf(row, 0))).trim(),
    }[kind]();
    return { ...unite(own), kind, text, tokens, instruction, room, emPx: own[0]!.emPx, tail: own.at(-1)!.tail };
  };
  if (cells.length === 0) return [];
  const whole = exerciseOf(
    'words',
    cells.map((cell) => ({ ...cell, tokens: [...cell.tokens, ...cell.tail], tail: [] })),
  );
  if (HAS_OPTIONS.test(whole.text) || HAS_RINGED_OPTIONS.test(whole.text)) return [whole];

  const stacks = findStacks(cells);
  const hasSpace = ({ tokens }: Cell): boolean => tokens.some(({ shape }) => shape);
  const isInDrill = (cell: Cell): boolean => {
    const row = cells.filter((other) => other.row === cell.row);
    return row.length > 1 && row.every((other) => other.isSum || (hasSpace(other) && other.tokens.length > 2));
  };
  const standsAlone = (cell: Cell): boolean =>
    cell.isSum || isInDrill(cell) || stacks.some(([first]) => first === cell);
  const runs = splitWhere(
    without(
      cells,
      stacks.flatMap((stack) => stack.slice(1)),
    ),
    (run, next) => standsAlone(run[0]!) || standsAlone(next),
  );

  const exercises: Exercise[] = [];
  let lead = instruction;
  for (const run of runs) {
    const stack = stacks.find(([first]) => first === run[0]);
    const exercise = exerciseOf(stack ? 'columns' : run[0]!.isSum ? 'sum' : 'words', stack ?? run);
    const isFilled = written.some(({ space }) => space && exercise.tokens.includes(space));
    if (standsAlone(run[0]!) || isFilled || /[?？]/.test(exercise.text))
      exercises.push({ ...exercise, instruction: lead });
    else if (/\p{Script=Han}{2}|[a-z]{4}/iu.test(exercise.text)) lead = `${instruction} ${exercise.text}`.trim();
  }
  return exercises.length > 0 ? exercises : [whole];
}
