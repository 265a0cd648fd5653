import { labelAt } from '@notebook/marking';
import { unite } from '../image/rects.ts';
import { sum } from '../lists.ts';
import type { TextLine, Token } from '../read/types.ts';

type Words = { tokens: readonly Token[] };

/** The bare characters, for matching. What is shown comes from `textOf`. */
export const spell = ({ tokens }: Words): string => tokens.map(({ text }) => text).join('');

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
