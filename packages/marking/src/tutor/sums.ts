import { solve } from '../solve.ts';

export interface Working {
  explanation: string;
  answer: string;
}

const FRACTION = String.raw`\\[dt]?frac\{\d+\}\{\d+\}`;
const NUMBER = String.raw`${FRACTION}|\d+(?:[/.]\d+)?`;
const SIGN = String.raw`[-+×÷*]|\\(?:times|div|cdot)(?![a-z])`;
/** A stretch of text that holds nothing but arithmetic. */
const ARITHMETIC = new RegExp(String.raw`(?:${FRACTION}|(?<=\d)[/.](?=\d)|${SIGN}|[\d()= ])+`, 'g');
const STATED_RESULT = new RegExp(String.raw`^ ?(?=[\d(\\])([^=]+)=(?:[^=]+=)* ?(${NUMBER})( ?\(? ?)$`);
/** Algebra, a power, a remainder, a ratio or a longer number makes the arithmetic only part of a statement. */
const RUNS_INTO = /(?:(?<![a-z])[a-z]|\\[a-z]+|\bof|[的又^_{}√%°|π]|\d[,:.])$/i;
const RUNS_ON = /^(?:[a-z](?![a-z])|[\\^_%…余又万亿π√|]|\.\.|[,:]\d|remainder)/i;

function numberOf(text: string): number {
  const [, above, below = '1'] = /^(?:\\[dt]?frac\{)?(-?[\d.]+)(?:(?:\/|\}\{)(\d+)\}?)?$/.exec(text) ?? [];
  return Number(above) / Number(below);
}

/** The first sum whose stated result is false, and not just rounded. */
function firstFalseSum(text: string): { at: number; stated: string; exact: string } | null {
  for (const { 0: stretch, index } of text.matchAll(ARITHMETIC)) {
    const end = index + stretch.length;
    const [, sum, stated, tail] = STATED_RESULT.exec(stretch) ?? [];
    if (!stated || RUNS_INTO.test(text.slice(Math.max(0, index - 12), index)) || RUNS_ON.test(text.slice(end)))
      continue;
    const exact = solve(`${sum}=`, 'en')?.answer ?? '';
    const lastPlace = /^[\d.]+$/.test(stated) ? 10 ** -(stated.split('.')[1]?.length ?? 0) : 1e-9;
    if (Math.abs(numberOf(exact) - numberOf(stated)) > 0.999 * lastPlace) {
      return { at: end - tail!.length - stated.length, stated, exact };
    }
  }
  return null;
}

/**
 * Does a model's sums again, and carries each corrected result through the later steps into the answer.
 * Null when a sum is false and it is not plain how the answer depends on it.
 */
export function withSumsChecked(working: Working, question: string, correctionsLeft = 8): Working | null {
  const slip = firstFalseSum(working.explanation);
  if (!slip) return working;
  const numbers = new RegExp(NUMBER, 'g');
  const isStated = (number: string): boolean => numberOf(number) === numberOf(slip.stated);
  const mentions = (text: string): boolean => (text.match(numbers) ?? []).some(isStated);
  const mend = (text: string): string => text.replace(numbers, (number) => (isStated(number) ? slip.exact : number));
  const [before, after] = [working.explanation.slice(0, slip.at), working.explanation.slice(slip.at)];
  if (correctionsLeft === 0 || mentions(question) || mentions(before)) return null;
  const mended = { explanation: before + mend(after), answer: mend(working.answer) };
  const checked = withSumsChecked(mended, question, correctionsLeft - 1);
  return checked?.answer === working.answer ? null : checked;
}
