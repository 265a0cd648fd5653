import { MAX } from '@notebook/domain';
import { evaluate } from '../maths/evaluate.ts';
import { parseExpression } from '../maths/parse.ts';
import { withSuperscripts } from '../maths/print.ts';
import { attempt } from '../maths/undecidable.ts';
import { equal, type Value } from '../maths/value.ts';
import { plainText } from '../text/plain-text.ts';
import { REMAINDER_SIGN } from '../text/read-question.ts';

const LEAD_IN =
  /^(?:(?:答案?|解|ans(?:wer)?|solution) ?:|解得?(?= ?[-\da-z(原])|原式|∴|(?:所以|so )(?=.*[=<>≤≥])|原?(?:方程|不等式)组?的(?:解集?|根)[是为]|故?选(?=[A-F])|[=≈](?= ?[-\da-z(√.π|])|[ :,])+/i;

/** An answer in plain text, without 解：, a leading equals sign or a closing full stop. */
export function cleanAnswer(raw: string): string {
  return plainText(raw.slice(0, MAX.answerLength))
    .replace(LEAD_IN, '')
    .replace(/(?<=^|= ?)\+\/?-/g, '±')
    .replace(/(?<=\d) ?[xX] ?(?=10\^)/g, '×')
    .replace(/(?<=\d\.\d{1,9})[eE]\+?(?=-?\d)|(?<=\d)[eE](?=\d)/g, '×10^')
    .replace(/^(-?\d+) and (?=\d+\/\d+$)/, '$1 ')
    .replace(/(?:[。!,; ]{1,4}|(?<!\.)\.)$/, '')
    .replace(/^"([^"]*)"$/, '$1');
}

export function linesOf(text: string): string[] {
  const lines = plainText(text).split('\n');
  const check = lines.findIndex((line, index) => index > 0 && /^(验算?|经?检验|check)/i.test(line));
  return lines.slice(0, check < 0 ? undefined : check).filter((line) => cleanAnswer(line));
}

/** Working that was typed on one line, as in `2x=8, x=4`. */
const splitSteps = (line: string): string[] =>
  /^\{? ?[a-z]_?\d? ?=/i.test(line) ? [line] : line.split(/(?<=\d)[,; ]+(?=[a-z]_?\d? ?=)/i);

const ASSIGNMENT = /^\{? ?([a-z])_?\d? ?= ?([-\d.,/ √()+]+)$/i;

/** The answer that some lines of working end on: the last line, or the last few where each gives one unknown or root. */
export function finalAnswerOf(text: string): string {
  const lines = linesOf(text).map(cleanAnswer).flatMap(splitSteps);
  const answers = lines.splice(-1);
  for (const line of lines.reverse().slice(0, 2)) {
    const [, name, amount] = ASSIGNMENT.exec(line) ?? [];
    const addsNothing = (answer: string): boolean => {
      const later = ASSIGNMENT.exec(answer);
      if (!later || later[1] !== name) return !later;
      const [own, other] = [valueIn(line), valueIn(answer)];
      return !/^\w_?\d/.test(line) && (!/^-?[\d./]+$/.test(amount!) || !own || !other || equal(own, other));
    };
    if (!name || answers.some(addsNothing)) break;
    answers.unshift(line);
  }
  return withSuperscripts(answers.join(', ')).replace(/_(\d)/g, (_, digit: string) => '₀₁₂₃₄₅₆₇₈₉'[+digit]!);
}

/** The value that an answer such as `x=4` or `63` ends on. */
export function valueIn(answer: string): Value | null {
  return attempt(() => evaluate(parseExpression(answer.split('=').at(-1)!.toLowerCase())));
}

/** The entries for `count` blanks. A bare comma or a space separates them only where that gives the right count. */
export function entriesOf(answer: string, count: number): string[] | null {
  const splits = [/, |[;、\n]/, /[,;、\n]/, /[,;、\s]/].map((separator) =>
    answer.split(separator).flatMap((entry) => entry.trim() || []),
  );
  return splits.find((entries) => entries.length === count) ?? null;
}

const COUNTER = '(?: ?\\(?[^\\d\\s().…·余,a-z]{1,2}\\)?)?';
const WITH_REMAINDER = new RegExp(`^(?:.*=)? ?(\\d{1,20})${COUNTER}${REMAINDER_SIGN}(\\d{1,20})${COUNTER}$`, 'i');

export function remainderIn(answer: string): { quotient: bigint; remainder: bigint } | null {
  const match = WITH_REMAINDER.exec(answer);
  return match && { quotient: BigInt(match[1]!), remainder: BigInt(match[2]!) };
}

export interface Root {
  /** Null where the pupil gave the number alone. */
  unknown: string | null;
  amount: string;
}

/** Reads `4=x`, `x₁=3, x₂=2`, `x=±2` and `(1, 2)`. Null when a piece is still an equation to solve. */
export function rootsIn(answer: string): Root[] | null {
  const pieces = answer
    .toLowerCase()
    .replace(/^\([a-z], ?[a-z]\) ?= ?|[{}]/g, '')
    .replace(/^\(([^(),]*,[^()]*)\)$/, '$1')
    .split(/[,;、\n和]|或者?|\b(?:or|and)\b|(?<=[\d)]) (?=[a-z]_?\d? ?=)/)
    .filter((piece) => piece.trim());
  const roots: Root[] = [];
  for (const piece of pieces) {
    const sides = piece.split('=').map((side) => side.trim());
    const names = sides.length > 1 ? sides.filter((side) => /^[a-z]_?\d?$/.test(side)) : [];
    const amount = sides.findLast((side) => !names.includes(side));
    if (!amount || (sides.length > 1 && names.length === 0 && /[a-z]/.test(piece))) return null;
    const signs = amount.includes('±') ? ['+', '-'] : [''];
    roots.push(...signs.map((sign) => ({ unknown: names[0]?.[0] ?? null, amount: amount.replace('±', sign) })));
  }
  return roots.length > 0 && roots.length <= 8 ? roots : null;
}
