import { heightOf, widthOf } from '../../image/rects.ts';
import { splitWhere } from '../../lists.ts';
import type { Token } from '../types.ts';

const SCRIPT_CHARACTERS = '0123456789+-';
const SCRIPT_FORMS: Readonly<Record<string, string>> = { '^': '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', _: '₀₁₂₃₄₅₆₇₈₉₊₋' };
const FULL_WIDTH: Readonly<Record<string, string>> = { ',': '，', '?': '？', '!': '！', ':': '：', ';': '；' };
const SET_CLOSE = /\p{Script=Han}|^[-+×÷·±=≈≠<>≤≥∠△⊥∥≌∽]$/u;
const CHINESE_PUNCTUATION = /[，。、？！：；“”《》]/;

const LATEX = /\\[a-z]|[\^_]\{/;
const MATHS = /^([a-zA-Zα-ω\d+\-×÷·±=≈≠<>≤≥()|]$|\\[a-z]|[\^_]\{)/;

/** Tokens in the form that questions are stored in: plain text where Unicode serves, and `$…$` round the rest. */
export function textOf(tokens: readonly Token[]): string {
  const texts = withoutIdleGaps(tokens).map(({ text }) => text);
  const isPoint = (at: number): boolean => texts[at] === '.' && /^\d\d$/.test(`${texts[at - 1]}${texts[at + 1]}`);
  const isMaths = texts.map((text, at) => MATHS.test(text) || isPoint(at));
  return splitWhere(texts, (_run, _next, at) => isMaths[at] !== isMaths[at - 1])
    .map((run) => (LATEX.test(run.map(plainFormOf).join('')) ? `$${run.join('')}$` : run.map(plainFormOf).join('')))
    .join('')
    .replace(/--(?=\p{Script=Han})/gu, '——')
    .replace(/(?<=^|[.?!] ?)--?(?= ?(?:[A-Z][a-z]|I(?![A-Z])|_))/g, '—')
    .replace(/(?<=\p{Script=Han})[,?!:;]|[,?!;](?=\p{Script=Han})/gu, (mark) => FULL_WIDTH[mark]!);
}

/** In Chinese and in maths, only a gap as wide as a character means something. */
function withoutIdleGaps(tokens: readonly Token[]): Token[] {
  const single = tokens.filter(({ text }, at) => text !== ' ' || tokens[at + 1]?.text !== ' ');
  return single.filter((token, at) => {
    if (token.text !== ' ') return true;
    const [before, after] = [single[at - 1], single[at + 1]];
    if (!before || !after || CHINESE_PUNCTUATION.test(before.text + after.text)) return false;
    return widthOf(token) > heightOf(token) || !(SET_CLOSE.test(before.text) || SET_CLOSE.test(after.text));
  });
}

function plainFormOf(text: string, at: number, run: readonly string[]): string {
  if (text.length === 1) return text;
  const [, side, script] = /^([\^_])\{([\d+-]+)\}$/.exec(text) ?? [];
  if (side && script) return [...script].map((sign) => SCRIPT_FORMS[side]![SCRIPT_CHARACTERS.indexOf(sign)]).join('');
  // Nothing would show where the root ends in √2x.
  return /^[\p{Ll}\p{Lu}\d(^]/u.test(run[at + 1] ?? '') ? text : text.replace(/^\\sqrt\{(\d+)\}$/, '√$1');
}
