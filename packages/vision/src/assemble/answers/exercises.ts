import { mayBeInstruction } from '@notebook/marking';
import type { Rect } from '../../image/rects.ts';
import { splitWhere } from '../../lists.ts';
import { textOf } from '../../read/print/text.ts';
import type { Reading, TextLine, Token } from '../../read/types.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import type { Nearby } from '../nearby.ts';
import type { Part, Prompt } from '../types.ts';
import { rowOf, textOfRows, withTokens } from '../words.ts';
import { type Cell, cellsOf, joinCells, shapeOf } from './cells.ts';
import { withColumnSums } from './column-sums.ts';

/** The print of one part, before its answer is looked for. */
export type Exercise = Cell & Omit<Prompt, 'rows'>;

export const HAS_OPTIONS = /A[.、．](?! ?B).*B[.、．]/s;
export const HAS_RINGED_OPTIONS = /①.*[②③]/s;
const DIGITS = [...'0123456789'];
/** What a sign may be before blur, or the pupil's pen, takes a piece of it. */
const SIGNS: Readonly<Record<string, string>> = { '+': '÷', '-': '÷+=', '÷': '+-', '×': '+', '=': '≈-', '}': ']' };
/** Readers cannot doubt ink that they were never shown, such as a digit or the dots of a ÷. It is lost this often. */
const UNSEEN = 0.005;

/** A few words, with no sum among them. */
const isInstruction = (text: string): boolean =>
  text.length <= 200 && /\p{L}{2}/u.test(text) && !/\$|\d[-+×÷]\d/.test(text) && mayBeInstruction(text);

const hasSpace = ({ tokens, tail }: Cell): boolean => [...tokens, ...tail].some(({ shape }) => shape);

/** The words of some neighbouring cells, wrapped as they are on the page. */
function wordsOf(cells: readonly Cell[], printed: readonly TextLine[][]): Cell {
  // The last may be a sum that wraps onto the next row.
  const rows = printed.slice(cells[0]!.row, cells.at(-1)!.row + 2);
  const all = rows.flat().flatMap(({ tokens }) => tokens);
  const [first, last] = [cells[0]!.tokens[0]!, cells.at(-1)!.tail.at(-1) ?? cells.at(-1)!.tokens.at(-1)!];
  const own = new Set(all.slice(all.indexOf(first), all.indexOf(last) + 1));
  const isOwn = (token: Token): boolean => own.has(token);
  const ownPart = (line: TextLine): TextLine => withTokens(line, line.tokens.filter(isOwn));
  return joinCells(cells, 'words', textOfRows(rows.map((row) => rowOf(row.map(ownPart), 0))));
}

/** A choice, or words that ask something themselves. Any formula among them is a given, with no place for an answer. */
function isOneQuestion(text: string, cells: readonly Cell[]): boolean {
  const sums = cells.filter(({ kind }) => kind !== 'words');
  const open = sums.filter(({ tokens, tail }) => /[=≈]$/.test(shapeOf([...tokens, ...tail])));
  // A drill whose heading went unread lands in the question before it.
  if (HAS_OPTIONS.test(text) || HAS_RINGED_OPTIONS.test(text)) return open.length <= 2;
  return /[?？]|已知|其中|证明|则|若/.test(text) && open.length === 0 && !sums.some(hasSpace);
}

/** Cuts a drill into its sums and its sentences to fill. Any other prompt is one exercise. */
export function exercisesOf({ rows, ...prompt }: Prompt, writtenAt: Nearby<WrittenLine>): Exercise[] {
  const cells = cellsOf(rows, writtenAt);
  if (cells.length === 0) return [];
  const whole = { ...prompt, ...wordsOf(cells, rows) };
  if (isOneQuestion(whole.text, cells)) return [whole];
  const asks = (cell: Cell): boolean => cell.kind !== 'words' || (hasSpace(cell) && cell.tokens.length > 2);
  const sideBySide = splitWhere(cells, ([first], next) => first!.row !== next.row).filter((row) => row.length > 1);
  const drill = new Set(sideBySide.filter((row) => row.every(asks)).flat());
  const standsAlone = (cell: Cell): boolean => cell.kind !== 'words' || drill.has(cell);
  const runs = splitWhere(withColumnSums(cells, writtenAt), ([first], next) => [first!, next].some(standsAlone));

  const exercises: Exercise[] = [];
  let { instruction } = prompt;
  for (const run of runs.filter(([first]) => first!.kind !== 'example')) {
    const cell = run[0]!.kind === 'words' ? wordsOf(run, rows) : run[0]!;
    const isAsked = /[?？]/.test(cell.text) || writtenAt(cell).some(({ space }) => cell.tokens.includes(space!));
    if (standsAlone(run[0]!) || isAsked) exercises.push({ ...prompt, ...cell, instruction });
    else if (isInstruction(cell.text) && (exercises.length === 0 || !cell.text.includes('\n')))
      instruction = `${prompt.instruction} ${cell.text}`.trim();
  }
  return exercises.length > 0 ? exercises : [whole];
}

/** What else print may say: another sign or, in a sum, another digit, a speck less, a zero more, or a digit lost. */
function misprintsOf(tokens: readonly Token[], isSum: boolean): Reading[] {
  return tokens.flatMap((token, at) => {
    const { text, probability } = token;
    const digits = [
      probability < 0.95 && text.length === 1 ? ['', ...DIGITS] : [],
      text === '0' ? ['00'] : [],
      at === 0 && DIGITS.includes(text) ? DIGITS.slice(1).map((digit) => digit + text) : [],
      at === tokens.length - 1 && DIGITS.includes(text) ? DIGITS.map((digit) => text + digit) : [],
    ].flat();
    const others = [...(SIGNS[text] ?? ''), ...(isSum ? digits : [])];
    return others.map((other) => {
      const chance = (1 - probability) ** 2 + (other === '÷' || other.length > 1 ? UNSEEN : 0);
      const changed = tokens.toSpliced(at, 1, ...(other ? [{ ...token, text: other }] : []));
      return { text: textOf(changed), probability: chance / (/\d/.test(other) ? others.length : 1) };
    });
  });
}

/** An exercise as read, and what else it may say. It is as sure as the least sure of the signs that decide it. */
export function readingOf(exercise: Exercise, beside?: Rect): Reading & Pick<Part, 'alternatives'> {
  const { kind, text, tail } = exercise;
  // Under the pupil's own equals sign, the last digit may pass for anything.
  const limitOf = (token: Token): number =>
    beside && token.right > beside.left && /[^=≈]/.test(token.text) ? 0.85 : 1;
  const tokens = exercise.tokens.map((it) => ({ ...it, probability: Math.min(it.probability, limitOf(it)) }));
  const decisive = tokens.filter((token) => (kind === 'sum' ? /[^=]/ : /[\d×÷+]/).test(token.text));
  const isCutShort = /^\$?[+×÷=]|^-[\d.]+=?$/.test(text) || (!beside && /^[-(]$/.test(tail[0]?.text ?? ''));
  const alternatives = kind !== 'columns' && tokens.length < 100 ? misprintsOf(tokens, kind === 'sum') : [];
  return { text, probability: Math.min(isCutShort ? 0 : 1, ...decisive.map((it) => it.probability)), alternatives };
}
