import { BLANKS, type Token } from './types.ts';

const BLANK_TEXTS = new Set<string>(Object.values(BLANKS));

export const isBlank = (token: Token | undefined): boolean => BLANK_TEXTS.has(token?.text ?? '');
export const isFraction = (token: Token): boolean => token.text.startsWith('$\\frac');
export const fractionText = (numerator: string, denominator: string): string =>
  `$\\frac{${numerator}}{${denominator}}$`;

export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map((token, index) => (token.spaced && index > 0 ? ` ${token.text}` : token.text))
    .join('')
    .replace(/(?<![\d.])(\d+) ?\$(?=\\frac)/g, '$$$1')
    .replaceAll('$$', '$ $');
}

/** Puts spaces where the page has them: between Latin words, and at wide gaps in Chinese and in sums. */
export function withSpaces(tokens: readonly Token[], heightPx: number): Token[] {
  return tokens.map((token, index) => {
    const before = tokens[index - 1];
    if (!before) return token;
    const gap = (token.left - before.right) / heightPx;
    const pair = (before.text.slice(-1) + token.text[0]).normalize('NFD').replace(/\p{Mark}/gu, '');
    const isLatin = /^[a-z.,?!:;_\d][a-z]$|^[a-z,][_\d(]$/i.test(pair);
    return { ...token, spaced: gap > 1.1 || (isLatin && gap > (token.spaced ? 0.2 : 0.42)) };
  });
}
