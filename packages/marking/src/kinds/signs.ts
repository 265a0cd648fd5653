import Fraction from 'fraction.js';
import { signIn } from '../answers/compare-text.ts';
import { blanksIn, rightIf } from '../answers/setting.ts';
import { evaluate, holds, signBetween } from '../maths/evaluate.ts';
import { type Statement, unitsOf, unknownsOf, withoutUnits } from '../maths/expression.ts';
import { parseStatement } from '../maths/parse.ts';
import { print, printNumber, printStatement, printValue, typeset } from '../maths/print.ts';
import { attempt } from '../maths/undecidable.ts';
import { asRational, constant, divide, roundTo } from '../maths/value.ts';
import { filled, type Solver, type Task } from '../problem.ts';
import type { Variation } from '../similar/vary.ts';
import { ratesBetween, smallestOf } from './conversion.ts';

/** Works out each side in one unit, or over one denominator, so that they can be compared at a glance. */
function sidesWorkedOut({ sides }: Statement, { notation }: Task): string[] {
  const units = unitsOf(...sides);
  const unit = smallestOf(units);
  const values = sides.map((side) => divide(evaluate(side), constant(unit?.size ?? 1, unit?.dimension)));
  const amounts = values.flatMap((value) => asRational(value) ?? []);
  const common = amounts.reduce((multiple, { d }) => multiple.lcm(d), new Fraction(1));
  const lines = sides.flatMap((side, index) => {
    const amount = asRational(values[index]!);
    if (!amount) return `${print(side)}≈${printNumber(roundTo(values[index]!, 4))}`;
    const overCommon = notation === 'fraction' && !unit && common.n > 1n;
    const worked = overCommon
      ? `${amount.mul(common).toFraction()}/${common.n}`
      : printValue(values[index]!, notation) + (unit?.name ?? '');
    return worked === print(side) ? [] : `${print(side)}=${worked}`;
  });
  return [...new Set([...ratesBetween(units), ...lines.map(typeset)])];
}

const varied = (statement: Statement, isEqual: boolean, variation: Variation): Statement =>
  isEqual ? variation.balanced(statement) : variation.statement(statement);

export const comparison: Solver = (task) => {
  const { parts, demands, say } = task;
  const pair = parts.length === 1 && /^([^□=<>≤≥]+)□([^□=<>≤≥]+)$/.exec(parts[0]!);
  if (!pair || demands.greatest || demands.least) return null;
  const statement = parseStatement(`${pair[1]}=${pair[2]}`);
  const [left, right] = statement.sides;
  if (statement.sides.length > 2) return null;
  const answer = signBetween(evaluate(left!), evaluate(right!));
  return {
    kind: 'comparison',
    answer,
    steps() {
      const working = unknownsOf(left!, right!).length > 0 ? [] : sidesWorkedOut(statement, task);
      const rule = /^[\d. □]+$/.test(parts[0]!)
        ? [say('先比整数部分的位数，再从最高位起一位一位地比。', 'Compare place by place, from the highest.')]
        : [];
      return [...new Set([...rule, ...working, typeset(print(left!) + answer + print(right!))])];
    },
    slipIn: (given) =>
      signBetween(evaluate(withoutUnits(left!)), evaluate(withoutUnits(right!))) === signIn(given)
        ? 'units-ignored'
        : null,
    vary: (variation) => [
      varied(statement, answer === '=' && variation.random(0, 1) === 0, variation)
        .sides.map(print)
        .join('□'),
    ],
  };
};

const MOST_OPERATORS = 3;

function everyChoice(count: number): string[][] {
  return count === 0 ? [[]] : everyChoice(count - 1).flatMap((signs) => [...'+-×÷'].map((sign) => [...signs, sign]));
}

/** Operators in circles. Any that make the equation true are right. */
export const operators: Solver = ({ parts: [text = '', ...others], say }) => {
  const count = blanksIn(text);
  const slots = text.match(/(?<=[\d)]) ?□ ?(?=[\d(])/g) ?? [];
  if (
    others.length > 0 ||
    !/^[^=<>≤≥≈≠]+=[^=<>≤≥≈≠]+$/.test(text) ||
    count === 0 ||
    slots.length !== count ||
    count > MOST_OPERATORS
  )
    return null;
  const works = (signs: string[]): boolean => attempt(() => holds(parseStatement(filled(text, signs)))) === true;
  const signs = everyChoice(count).find(works);
  if (!signs) return null;
  return {
    kind: 'operators',
    answer: signs.join(', '),
    steps: () => [
      say('把运算符号逐个试一试，使两边相等：', 'Try each sign until both sides are equal:'),
      typeset(filled(text, signs)),
    ],
    judge(given) {
      const stated = [...given.replace(/[ ,;、]/g, '')].map((sign) => signIn(sign) ?? '');
      return stated.length === count && stated.every((sign) => /[-+×÷]/.test(sign)) ? rightIf(works(stated)) : 'unsure';
    },
    vary(variation) {
      const marks = text.match(/[-+×÷·:□]/g)!;
      let next = 0;
      const whole = printStatement(variation.balanced(parseStatement(filled(text, signs))));
      return [whole.replace(/[-+×÷:]/g, (sign) => (marks[next++] === '□' ? '□' : sign))];
    },
  };
};

/** A finished sum to be called true or false. A blank that touches a digit may stand for a digit, so it does not count. */
export const trueOrFalse: Solver = (task) => {
  const text = task.parts.join(';').replace(/^□[ ;]*(?=[\d(])/, (opening) => (task.demands.trueOrFalse ? '' : opening));
  const [, claim = '', blank] = /^([^□;]*[^□; .])([ ;.]*□)?$/.exec(text) ?? [];
  if (!/[=<>≤≥]/.test(claim) || !(task.demands.trueOrFalse || (blank && blank !== '□'))) return null;
  const statement = parseStatement(claim);
  // 0.5米=50%米 is false by convention, not by calculation.
  if (statement.sides.length > 2 || unknownsOf(...statement.sides).length > 0 || /%[^-+×÷=<> )]/.test(claim))
    return null;
  const isTrue = holds(statement);
  return {
    kind: 'true-false',
    answer: isTrue ? task.say('对', 'True') : task.say('错', 'False'),
    steps: () => [
      ...sidesWorkedOut(statement, task),
      typeset(claim) + (isTrue ? task.say(' 成立。', ' is true.') : task.say(' 不成立。', ' is false.')),
    ],
    vary(variation) {
      const {
        sides: [left, right],
        relations,
      } = varied(statement, statement.relations[0] === '=', variation);
      const nearMiss = print(right!).replace(/[1-9](?=\D*$|0+\D*$)/, (digit) =>
        variation.random(0, 1) ? digit : `${variation.random(1, 9)}`,
      );
      return [`${print(left!)}${relations[0]}${nearMiss} □`];
    },
  };
};
