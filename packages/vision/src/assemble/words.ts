import { labelAt } from '@notebook/marking';
import { unite, widthOf } from '../image/rects.ts';
import { cheapest, splitWhere, sum } from '../lists.ts';
import { textOf } from '../read/print/text.ts';
import { spelt } from '../read/print/tokens.ts';
import type { TextLine, Token } from '../read/types.ts';
import type { Row } from './types.ts';

type Words = { tokens: readonly Token[] };

/** The bare characters, for matching. What is shown comes from `textOf`. */
export const spell = ({ tokens }: Words): string => spelt(tokens);

export const lettersIn = ({ tokens }: Words): number => tokens.filter(({ text }) => /^\p{L}$/u.test(text)).length;

export const isProse = (words: Words): boolean => lettersIn(words) >= Math.max(5, 0.4 * words.tokens.length);

/** It has a place for an answer, or is a sum. */
export const asksSomething = (words: Words): boolean =>
  words.tokens.some(({ shape }) => shape) || /[=≈]|[\d)}] ?[+×÷]|[+×÷] ?\d/.test(spell(words)) || isBareSum(words);

const isBareSum = (words: Words): boolean => lettersIn(words) === 0 && /-.*\d/.test(spell(words));

export const isDoubtful = ({ tokens }: Words): boolean => sum(tokens, (it) => it.probability) < 0.8 * tokens.length;

export const isOption = (words: Words): boolean => labelAt(spell(words))?.level === 'option';

/** The same line with only some of its tokens. */
export function withTokens(line: TextLine, tokens: Token[]): TextLine {
  const { left, right } = tokens.length > 0 ? unite(tokens) : { left: line.right, right: line.right };
  return { ...line, left, right, tokens };
}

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
