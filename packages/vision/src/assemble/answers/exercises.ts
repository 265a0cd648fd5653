import { mayBeInstruction } from '@notebook/marking';
import { type Rect, unite } from '../../image/rects.ts';
import { splitWhere, without } from '../../lists.ts';
import { textOf } from '../../read/print/text.ts';
import type { TextLine } from '../../read/types.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import type { Nearby } from '../nearby.ts';
import { rowOf, textOfRows } from '../rows.ts';
import type { Prompt } from '../types.ts';
import { withTokens } from '../words.ts';
import { type Cell, cellsOf, shapeOf } from './cells.ts';
import { findColumnSums } from './column-sums.ts';

/** The print of one part, before its answer is looked for. */
export interface Exercise extends Rect, Pick<Cell, 'tokens' | 'tail' | 'emPx'> {
  /** `columns` is a sum printed in columns (竖式). */
  kind: 'sum' | 'columns' | 'words';
  text: string;
  instruction: string;
  room: Rect[];
}

export const HAS_OPTIONS = /A[.、．](?! ?B).*B[.、．]/s;
export const HAS_RINGED_OPTIONS = /①.*[②③]/s;

const LONGEST_INSTRUCTION = 200;

const isInstruction = (text: string): boolean =>
  text.length <= LONGEST_INSTRUCTION && /\p{Script=Han}{2}|[a-z]{3}/iu.test(text) && mayBeInstruction(text);

const hasSpace = ({ tokens }: Cell): boolean => tokens.some(({ shape }) => shape);

/** The words of some neighbouring cells, wrapped as they are on the page. */
function wordsOf(cells: readonly Cell[], printed: readonly TextLine[][]): string {
  // The last may be a sum that wraps onto the next row.
  const rows = printed.slice(cells[0]!.row, cells.at(-1)!.row + 2);
  const all = rows.flat().flatMap(({ tokens }) => tokens);
  const [first, last] = [cells[0]!.tokens[0]!, cells.at(-1)!.tail.at(-1) ?? cells.at(-1)!.tokens.at(-1)!];
  const own = new Set(all.slice(all.indexOf(first), all.indexOf(last) + 1));
  const ownPart = (line: TextLine): TextLine =>
    withTokens(
      line,
      line.tokens.filter((token) => own.has(token)),
    );
  return textOfRows(rows.map((row) => rowOf(row.map(ownPart), 0)));
}

/** Words that ask something themselves, among which any formula is a given and has no place for an answer. */
function isProblem(cells: readonly Cell[]): boolean {
  const asks = cells.some(({ isSum, tokens }) => !isSum && /[?]|已知|其中|证明|则|若/.test(shapeOf(tokens)));
  return asks && !cells.some((cell) => cell.isSum && (hasSpace(cell) || /[=≈]$/.test(shapeOf(cell.tokens))));
}

/** Cuts a drill into its sums and its sentences to fill. Any other prompt is one exercise. */
export function exercisesOf({ rows, room, instruction }: Prompt, writtenAt: Nearby<WrittenLine>): Exercise[] {
  const cells = cellsOf(rows, writtenAt);
  if (cells.length === 0) return [];
  const exerciseOf = (kind: Exercise['kind'], own: readonly Cell[], text: string): Exercise => {
    const tokens = own.flatMap((cell) => cell.tokens);
    return { ...unite(own), kind, text, tokens, instruction, room, tail: own.at(-1)!.tail, emPx: own[0]!.emPx };
  };
  const whole = exerciseOf('words', cells, wordsOf(cells, rows));
  // A drill whose heading went unread lands in the question before it.
  const hasDrill =
    cells.filter(({ isSum, tokens, tail }) => isSum && /[=≈]$/.test(shapeOf([...tokens, ...tail]))).length > 2;
  const isChoice = HAS_OPTIONS.test(whole.text) || HAS_RINGED_OPTIONS.test(whole.text);
  if ((isChoice && !hasDrill) || isProblem(cells)) return [whole];

  const columnSums = findColumnSums(cells, writtenAt);
  const columnSumAt = new Map(columnSums.map((columnSum) => [columnSum.cells[0], columnSum]));
  const drill = new Set(
    splitWhere(cells, ([first], next) => first!.row !== next.row)
      .filter((row) => row.length > 1 && row.every((cell) => cell.isSum || (hasSpace(cell) && cell.tokens.length > 2)))
      .flat(),
  );
  const standsAlone = (cell: Cell): boolean => cell.isSum || drill.has(cell) || columnSumAt.has(cell);
  const loose = without(
    // Among column sums, a lone number is a piece of one that was not found.
    cells.filter((cell) => columnSums.length === 0 || standsAlone(cell) || /\p{L}{2}|分/u.test(shapeOf(cell.tokens))),
    columnSums.flatMap((columnSum) => columnSum.cells.slice(1)),
  );

  const exercises: Exercise[] = [];
  let lead = instruction;
  for (const run of splitWhere(loose, (before, next) => standsAlone(before[0]!) || standsAlone(next))) {
    const [first] = run as [Cell];
    if (first.isExample) continue;
    const columnSum = columnSumAt.get(first);
    const exercise = columnSum
      ? exerciseOf('columns', columnSum.cells, columnSum.text)
      : first.isSum
        ? exerciseOf('sum', run, textOf(first.tokens))
        : exerciseOf('words', run, wordsOf(run, rows));
    const isFilled = writtenAt(exercise).some(({ space }) => space && exercise.tokens.includes(space));
    if (standsAlone(first) || isFilled || /[?？]/.test(exercise.text))
      exercises.push({ ...exercise, instruction: lead });
    else if (
      isInstruction(exercise.text) &&
      !/\$|\d[-+×÷]\d/.test(exercise.text) &&
      (exercises.length === 0 || !exercise.text.includes('\n'))
    )
      lead = `${instruction} ${exercise.text}`.trim();
  }
  return exercises.length > 0 ? exercises : [whole];
}
