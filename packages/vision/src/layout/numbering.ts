import type { Line, Token } from './types.ts';

export interface Numbering {
  /** `一、` opens a section, `3.` a question, and `(1)` or `①` a part of one. */
  level: 'section' | 'question' | 'part';
  number: string;
  /** The tokens that spell it. */
  tokens: Token[];
}

const PATTERNS: readonly [Numbering['level'], RegExp][] = [
  ['section', /^([一二三四五六七八九十]{1,2}|[IVⅠ-Ⅹ]{1,4})[、.,，]/],
  ['part', /^\(([1-9]\d?)\)(?![-+×÷=])[.、]?|^([①-⑳])/],
  ['question', /^([1-9]\d?)[.、,，)]/],
];

const WORDY = /(?:\p{Script=Han}\P{Script=Han}*){4}[。，,？?]/u;

function numberingAt(tokens: readonly Token[]): Numbering | undefined {
  const text = tokens
    .slice(0, 6)
    .map((token) => (token.text.length === 1 ? token.text : '□'))
    .join('');
  for (const [level, pattern] of PATTERNS) {
    const match = pattern.exec(text);
    if (match)
      return { level, number: (match[1] ?? match[2]!).normalize('NFKC'), tokens: tokens.slice(0, match[0].length) };
  }
  return undefined;
}

/** `1.3000米` opens question 1 and `1.44÷9` does not: the space after the point and the numbers around it decide. */
function isDecimalPoint(
  { number, tokens: spelt }: Numbering,
  tokens: readonly Token[],
  line: Line,
  lines: readonly Line[],
): boolean {
  const [digit, point, next] = [spelt.at(-2)!, spelt.at(-1)!, tokens[spelt.length]];
  if (!/[.,]/.test(point.text) || !next || !/^\d$/.test(next.text)) return false;
  const rest = tokens
    .slice(spelt.length)
    .map((token) => token.text)
    .join('');
  const space = (next.left - point.right - (point.left - digit.right)) / line.heightPx;
  // Some fonts leave a space after every point, which the line's other decimals then show.
  if (/^\d+\.\d/.test(rest) || (space > 0.3 && !/\d\.\d/.test(rest)) || space > 0.9) return false;
  const isInSequence = lines.some((other) => {
    const numbering =
      other !== line && Math.abs(other.rect.left - tokens[0]!.left) < line.heightPx && numberingAt(other.tokens);
    return (
      numbering &&
      numbering.level === 'question' &&
      Number(numbering.number) - Number(number) === Math.sign(other.rect.top - line.rect.top) &&
      WORDY.test(other.text)
    );
  });
  return !(isInSequence && (space > 0.08 || WORDY.test(rest)));
}

/** The number that some tokens of a line start with. The blank of a choice, or a speck, may stand before it. */
export function numberingOf(tokens: readonly Token[], line: Line, lines: readonly Line[]): Numbering | undefined {
  const text = /^(?:\( \)|[/|·.'`*!])$/.test(tokens[0]?.text ?? '') ? tokens.slice(1) : tokens;
  const numbering = numberingAt(text);
  return numbering?.level === 'question' && isDecimalPoint(numbering, text, line, lines) ? undefined : numbering;
}
