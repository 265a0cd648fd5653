import { heightOf, widthOf } from '../../image/rects.ts';
import { splitWhere } from '../../lists.ts';
import type { Token } from '../types.ts';

const SCRIPT_CHARACTERS = '0123456789+-';
const SCRIPT_FORMS: Readonly<Record<string, string>> = { '^': '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', _: '₀₁₂₃₄₅₆₇₈₉₊₋' };
const FULL_WIDTH: Readonly<Record<string, string>> = { ',': '，', '?': '？', '!': '！', ':': '：', ';': '；' };
const CHINESE = /\p{Script=Han}/u;
const SIGN = /^[-+×÷·±=≈≠<>≤≥∠△⊥∥≌∽]$/;
const CHINESE_PUNCTUATION = /[，。、？！：；“”《》]/;

const isLatex = (text: string): boolean => /^(\\[a-z]|[\^_]\{)/.test(text);
const isDigit = (text = ''): boolean => /^\d$/.test(text);

/** Tokens in the form that questions are stored in: plain text where Unicode serves, and `$…$` round the rest. */
export function textOf(tokens: readonly Token[]): string {
  const texts = withoutIdleGaps(tokens).map((token, at, all) => plainFormOf(token.text, all[at + 1]?.text));
  const isMaths = texts.map(
    (text, at) =>
      isLatex(text) ||
      /^[a-zA-Zα-ω\d+\-×÷·±=≈≠<>≤≥()|]$/.test(text) ||
      /^(√\d|[⁰¹²³⁴-₋])/.test(text) ||
      (text === '.' && isDigit(texts[at - 1]) && isDigit(texts[at + 1])),
  );
  const sources = withoutIdleGaps(tokens).map(({ text }) => text);
  return splitWhere([...texts.keys()], (run, at) => isMaths[at] !== isMaths[run[0]!])
    .map((run) =>
      run.some((at) => isLatex(texts[at]!))
        ? `$${run.map((at) => sources[at]).join('')}$`
        : run.map((at) => texts[at]).join(''),
    )
    .join('')
    .replace(/--(?=\p{Script=Han})/gu, '——')
    .replace(/(?<=\p{Script=Han})[,?!:;]|[,?!;](?=\p{Script=Han})/gu, (mark) => FULL_WIDTH[mark]!);
}

/** In Chinese and in maths, only a gap as wide as a character means something. */
function withoutIdleGaps(tokens: readonly Token[]): Token[] {
  const single = tokens.filter(({ text }, at) => text !== ' ' || tokens[at + 1]?.text !== ' ');
  return single.filter((token, at) => {
    if (token.text !== ' ') return true;
    const [before, after] = [single[at - 1], single[at + 1]];
    if (!before || !after || CHINESE_PUNCTUATION.test(before.text + after.text)) return false;
    return (
      widthOf(token) > heightOf(token) ||
      !(CHINESE.test(before.text + after.text) || SIGN.test(before.text) || SIGN.test(after.text))
    );
  });
}

function plainFormOf(text: string, next = ''): string {
  const [, side, script] = /^([\^_])\{([\d+-]+)\}$/.exec(text) ?? [];
  if (side && script) return [...script].map((sign) => SCRIPT_FORMS[side]![SCRIPT_CHARACTERS.indexOf(sign)]).join('');
  // Nothing would show where the root ends in √2x.
  return /^[\p{Ll}\p{Lu}\d(^]/u.test(next) && next !== '( )' ? text : text.replace(/^\\sqrt\{(\d+)\}$/, '√$1');
}
