import { type Label, labelAt } from '@notebook/marking';
import { type Rect, unite } from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import type { TextLine, Token } from '../read/types.ts';
import { OPENS_SUM } from './answers/cells.ts';
import { wraps } from './rows.ts';
import type { Row } from './types.ts';
import { isOption, isProse, lettersIn, spell } from './words.ts';

type Level = 'section' | 'subsection' | 'question' | 'part';

/** Where a numbered thing begins. */
export interface Opening {
  row: Row;
  line: TextLine;
  /** The index of its first token, which may be an answer space before the number. */
  from: number;
  value: number;
  /** As printed, without punctuation. */
  number: string;
  /** The tokens that spell the number. None if it was lost under ink. */
  spelt: Token[];
}

/** What looks like a number, first in its row or not, and may prove to be an opening. */
type Numeral = Opening & Pick<Label, 'isSure'> & { isFirst: boolean };

export function unnumbered(row: Row): Opening {
  return { row, line: row.lines[0]!, from: 0, value: 0, number: '', spelt: [] };
}

/** A heading says how its questions are scored, or what kind they are. */
const HEADING =
  /^(?:基础|能力|综合|拓展|思维|素养|巩固|随堂|课后)\p{Script=Han}{2,3}$|每小?[题空].{0,4}分|^(?:[一二三四五六七八九十]|\D{0,2}、)\D{2,20}\d{1,2} ?分\)$|[(（，,]共 ?\d{1,2} ?分|共\d{1,2}[个道]?小题|^.{0,6}(?:选择|填空|判断|解答|计算|应用|简答|实验|作图)题(?:$|[(（。.:：])/u;

/** How many numerals either way may vouch for a number. */
const NEARBY = 30;

/** A line that held only an outer number has no tokens left. */
export const leftOf = ({ line, from }: Opening): number => (line.tokens[from] ?? line).left;
export const rectOfNumber = (opening?: Opening): Rect | null => (opening?.spelt[0] ? unite(opening.spelt) : null);

/** A number that could not be read stands just before the words. */
export function placeOfNumber(opening?: Opening): Rect | null {
  if (!opening?.number) return null;
  const { left, top, bottom, emPx } = opening.row;
  return rectOfNumber(opening) ?? { left: left - emPx, top, right: left, bottom };
}

/** `4.5+2=` has no number, but a sentence may well begin with a sum after its own. */
const opensDrill = (line: TextLine): boolean =>
  OPENS_SUM.test(spell(line)) && (lettersIn(line) < 7 || spell(line).includes('='));

/** Workbooks set a question's number with no stop after it, and a stop is easily lost. */
function bareNumberAt(text: string): Label | null {
  const [spelt, digits] = /^(\d{1,2})[,，:：·]? ?(?=\p{Script=Han})/u.exec(text) ?? [];
  const value = Number(digits);
  return spelt ? { level: 'question', value, text: String(value), length: spelt.length, isSure: false } : null;
}

function numeralAt(row: Row, line: TextLine, from: number, level: Level): Numeral | undefined {
  const { tokens } = line;
  // A choice's brackets, a star, or what is left of a letter written in the margin may stand before the number.
  for (let at = from; at < Math.min(tokens.length, from + 4); at++) {
    const passed = tokens.slice(from, at).filter(({ shape }) => !shape);
    const strays = passed.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
    if (strays.length > Number(from === 0) || /[\d图表+×÷=]|\(-/.test(spell({ tokens: passed }))) break;
    const text = spell({ tokens: tokens.slice(at, at + 12) });
    const label = labelAt(text) ?? (from + strays.length === 0 ? bareNumberAt(text) : null);
    if (!label || tokens[at]!.shape) continue;
    if (label.level !== level) break;
    return {
      ...{ row, line, from, value: label.value, number: label.text },
      spelt: [...passed, ...tokens.slice(at, at + label.length)],
      isSure: label.isSure && strays.length === 0,
      isFirst: from === 0 && row.lines.every((other) => other.left >= line.left || other.tokens.length <= 2),
    };
  }
  return undefined;
}

/** A number may open a line, or follow a full stop or a gap within one. */
function numeralsIn(row: Row, level: Level): Numeral[] {
  const isBreak = (before?: Token): boolean => !before || /^[;；:：。?？ ]$/.test(before.text);
  const all = row.lines.flatMap((line) =>
    line.tokens.flatMap((_, from) => (isBreak(line.tokens[from - 1]) && numeralAt(row, line, from, level)) || []),
  );
  return all.filter(({ spelt }, at) => spelt.at(-1) !== all[at - 1]?.spelt.at(-1));
}

/** The other numerals that count on from this one or up to it, across the page or down it. */
function neighboursOf(numeral: Numeral, all: readonly Numeral[]): Numeral[] {
  const isAligned = (other: Numeral): boolean => Math.abs(leftOf(other) - leftOf(numeral)) < 1.2 * other.row.emPx;
  return [all, all.filter(isAligned)].flatMap((run) => {
    const at = run.indexOf(numeral);
    return [-1, 1].flatMap((step) => (run[at + step]?.value === numeral.value + step ? run[at + step]! : []));
  });
}

function isNumber(numeral: Numeral, all: readonly Numeral[], rows: readonly Row[], level: Level): boolean {
  const { row, line, isFirst, isSure, spelt } = numeral;
  const neighbours = neighboursOf(numeral, all);
  const before = rows[rows.indexOf(row) - 1];
  const isIndented = before !== undefined && wraps(before, row) && row.left > before.left + 0.6 * row.emPx;
  if (level === 'section' || level === 'subsection') return isFirst && !isIndented && (isSure || neighbours.length > 0);
  if (!isSure && opensDrill(line)) return isFirst && new Set(neighbours.filter((other) => other.isSure)).size > 1;
  if (!isSure) return isFirst && !isIndented && neighbours.length > 0;
  if (!isFirst) return neighbours.length > 0 && (level === 'part' ? !row.lines.some(isOption) : numeral.from === 0);
  const [earlier, later] = [-1, 1].map((step) => all[all.indexOf(numeral) + step]?.value ?? NaN);
  const isOutOfTurn = earlier! + 1 === later || (numeral.value > (level === 'part' ? 20 : 50) && !isProse(row));
  return neighbours.length > 0 || (!isIndented && !isOutOfTurn && row.tokens.length > spelt.length + 1);
}

/** What is left of a number at the start of a row: its stop after stray ink, its digits, or its digits in a ring. */
function remainsOf(value: number, row: Row): Token[] {
  const ringed = String.fromCharCode('①'.charCodeAt(0) + value - 1);
  const remains = new RegExp(`^(?:[^\\p{Script=Han}(_]{0,2}[.、)](?!\\d+[-+×÷=])|0?${value}|${ringed})`, 'u');
  return opensDrill(row.lines[0]!) ? [] : row.lines[0]!.tokens.slice(0, remains.exec(spell(row))?.[0].length ?? 0);
}

/** A sentence that fills its row may be followed by another of the same question. */
const endsQuestion = (row: Row, marginPx: number): boolean =>
  /[。.?？]”? ?\((?: |\d+分)\)$/.test(spell(row)) || (/[。.?？]”?$/.test(spell(row)) && row.right < marginPx);
const asks = (rows: readonly Row[]): boolean =>
  rows.some((row) => isOption(row) || /[?？_]|\( \)(?!里)|分\)/.test(spell(row)));

/** Rows that open the questions that the sequence lacks: their numbers were ringed, cut off or misread. */
function skipped(before: Opening | undefined, next: Opening | undefined, rows: readonly Row[]): Opening[] {
  const value = before ? before.value + 1 : next!.value - 1;
  if (value < 1 || value === next?.value) return [];
  const between = rows.slice(before ? rows.indexOf(before.row) + 1 : 0, next && rows.indexOf(next.row));
  const isMissing = next !== undefined && (before ? next.value > value && next.value <= value + 2 : value === 1);
  const parts = between.filter((row) => labelAt(spell(row))?.level === 'part' || spell(row).startsWith('【'));
  const { right } = unite(rows);
  const found = between.flatMap((row, at) => {
    const margin = [before, next].find((other) => other?.row.column === row.column);
    const indent = margin ? (row.left - leftOf(margin)) / row.emPx : Infinity;
    if (indent > 2.5 || (parts.length > 1 && parts.includes(row)) || isOption(row) || row.tokens.length < 4) return [];
    const above = between[at - 1] ?? before?.row;
    if (above && !isOption(above) && wraps(above, row) && /[\p{L}\d,，、]$/u.test(spell(above))) return [];
    const spelt = indent > -1.5 && indent < 0.6 && (isMissing || lettersIn(row) > 3) ? remainsOf(value, row) : [];
    const isFresh = !above || isOption(above) || endsQuestion(above, right - 2 * row.emPx);
    const isFirstToAsk = before ? asks([before.row, ...between.slice(0, at)]) : !asks(between.slice(0, at));
    const isWhole = isFirstToAsk && isProse(row) && asks(between.slice(at, at + 3)) && !parts[0];
    const clues = [isFresh, isWhole, indent > 0.4 || row.tokens[0]!.shape].filter(Boolean).length + (spelt[0] ? 3 : 0);
    return clues > 2 || isMissing ? { ...unnumbered(row), value, number: String(value), spelt, clues } : [];
  });
  const best = cheapest(found, ({ clues }) => -clues);
  return best ? [best, ...(before ? skipped(best, next, rows) : [])] : [];
}

/** The openings of a run of questions, as their sequence mends them. */
export function mended(openings: readonly Opening[], rows: readonly Row[]): Opening[] {
  // Ink beside a number can read as a further digit, which the numbers around it show up.
  const read = openings.map((opening, at) => {
    const fits = (value: number): boolean => [-2, -1, 1, 2].some((step) => openings[at + step]?.value === value + step);
    const value = Number(opening.number.slice(1));
    return value && fits(value) && !fits(opening.value) ? { ...opening, value, number: String(value) } : opening;
  });
  return [undefined, ...read].flatMap((opening, at) => [opening ?? [], skipped(opening, read[at], rows)].flat());
}

/** The openings of one level, in reading order. A number counts if its place or the sequence around it says so. */
export function findOpenings(rows: readonly Row[], level: Level): Opening[] {
  const numerals = rows.flatMap((row) => numeralsIn(row, level));
  const near = (at: number): Numeral[] => numerals.slice(Math.max(0, at - NEARBY), at + NEARBY);
  const sure: Opening[] = numerals.filter((numeral, at) => isNumber(numeral, near(at), rows, level));
  if (level !== 'section') return sure;
  const numbered = new Map(sure.map((opening) => [opening.row, opening]));
  const isHeading = (row: Row, at: number): boolean =>
    lettersIn(row) > 2 && HEADING.test(spell(row)) && !labelAt(spell(row)) && !numbered.has(rows[at - 1]!);
  return rows.flatMap((row, at) => numbered.get(row) ?? (isHeading(row, at) ? unnumbered(row) : []));
}
