import type Fraction from 'fraction.js';
import { valueIn } from '../answers/read-answer.ts';
import { evaluate } from '../maths/evaluate.ts';
import { type Expression, isBlank, isOperation, rewrite, unknownsOf } from '../maths/expression.ts';
import {
  decimalPlaces,
  numberNode,
  print,
  printFixed,
  printNumber,
  printStatement,
  terminates,
  typeset,
} from '../maths/print.ts';
import { giveUp } from '../maths/undecidable.ts';
import { unwind } from '../maths/unwind.ts';
import {
  approximate,
  asRational,
  constant,
  dimensionOf,
  divide,
  equal,
  powerOfTen,
  rationalOf,
  roundTo,
  type Value,
} from '../maths/value.ts';
import { onlyStatement, type Problem, type Solver, type Task } from '../problem.ts';
import { divisionTo } from '../steps/long-division.ts';
import { asSum } from '../steps/written-methods.ts';
import { arithmetic, askedNumber } from './arithmetic.ts';
import { remainder } from './remainder.ts';

/** How far, as a share of the exact value, an estimate is surely fair, and how far it may still be. */
const FAIR = 0.12;
const ARGUABLE = 0.5;

/** The exact calculation, under a heading that also speaks of approximating: those approximations go unmarked. */
function exactly(task: Task, exact: Value, approximations: readonly Fraction[]): Problem {
  const problem = remainder(task) ?? arithmetic(task) ?? giveUp('nothing to calculate');
  return {
    ...problem,
    judge(given) {
      const stated = valueIn(given);
      const isApproximation =
        stated && !equal(stated, exact) && approximations.some((each) => equal(constant(each), stated));
      return isApproximation ? 'unsure' : (problem.judge?.(given) ?? null);
    },
  };
}

/** To stated places, or to whole 万 or 亿. */
export const rounding: Solver = (task) => {
  const { sides: [expression, result, ...others] = [], relations = [] } = onlyStatement(task) ?? {};
  if (!expression || others.length > 0 || unknownsOf(expression).length > 0) return null;
  const blank = result?.type === 'measure' ? result.inner : result;
  const unit = result?.type === 'measure' ? result.unit.name : '';
  const places = task.demands.places ?? (relations[0] === '≈' && /^[万亿]/.test(unit) ? 0 : null);
  if (
    places === null ||
    task.demands.form === 'percent' ||
    (blank && !(isBlank(blank) && '=≈'.includes(relations[0]!)))
  )
    return null;
  const exact = result && blank ? unwind(result, blank, evaluate(expression)).value : evaluate(expression);
  if (exact.some((term) => dimensionOf(term.powers))) return null;
  const kept = unit ? Math.max(0, places) : places;
  const rounded = roundTo(exact, kept);
  const amount = asRational(exact);
  if (task.demands.onlySome && relations[0] !== '≈' && amount && terminates(amount))
    return exactly(task, exact, [rounded]);
  const answer = printFixed(rounded, kept);
  const sum = asSum(expression);
  return {
    kind: 'rounding',
    answer,
    steps() {
      const longer = roundTo(exact, Math.max(0, kept) + 4);
      const sign = equal(constant(longer), exact) ? '=' : '≈';
      const next = longer
        .abs()
        .mul(powerOfTen(kept + 1))
        .floor()
        .mod(10)
        .valueOf();
      return [
        ...(sum?.operator === '÷' && !unit ? divisionTo(sum, Math.max(0, kept + 1), task.say) : []),
        ...(print(expression) === printNumber(longer)
          ? []
          : [typeset(print(expression) + sign + printNumber(longer) + unit)]),
        next < 5
          ? task.say(`要保留的下一位是 ${next}，小于 5，舍去。`, `The next digit is ${next}, so round down.`)
          : task.say(`要保留的下一位是 ${next}，满 5，向前一位进 1。`, `The next digit is ${next}, so round up.`),
        typeset(`${print(expression)}≈${answer}${unit}`),
      ];
    },
    judge(given) {
      const isFiner = /^\d+\.\d{1,6}$/.test(given) && roundTo(exact, decimalPlaces(given)).equals(given);
      return task.demands.places === null && isFiner ? 'unsure' : null;
    },
    slipIn: (given) => (Math.abs(Number(given) - approximate(exact)) < 10 ** -kept ? 'rounding' : null),
    vary: (variation) => [
      printStatement({
        sides: [variation.expression(expression), result ?? { type: 'symbol', name: '□' }],
        relations: ['≈'],
      }),
    ],
  };
};

function toFigures(amount: Fraction, figures: number): Fraction {
  return amount.n === 0n
    ? amount
    : roundTo(constant(amount), figures - 1 - Math.floor(Math.log10(amount.abs().valueOf())));
}

/** Rounds each number, and moves a dividend to a multiple of its divisor. */
function eased(root: Expression, round: (amount: Fraction) => Fraction): Expression {
  if (isOperation(root, '÷', ':') && root.left.type === 'number') {
    const right = eased(root.right, round);
    const quotient = toFigures(rationalOf(divide(evaluate(root.left), evaluate(right))), 1);
    return { ...root, left: numberNode(quotient.mul(rationalOf(evaluate(right)))), right };
  }
  return rewrite(root, (node) => (node.type === 'number' ? numberNode(round(node.value)) : node));
}

/** An estimate has no single answer: the one shown is usual, and any other fair one is right. */
export const estimate: Solver = (task) => {
  const expression = task.demands.estimate && askedNumber(task, ['=', '≈']);
  if (!expression || /[/√∛^π%]/.test(print(expression))) return null;
  const exact = evaluate(expression);
  const toTens = (amount: Fraction): Fraction => roundTo(constant(amount), amount.gte(10) ? -1 : 0);
  const easy = eased(expression, (amount) => toFigures(amount, 1));
  const methods = /[×÷:]/.test(print(expression))
    ? [easy]
    : [easy, eased(expression, (amount) => toFigures(amount, 2))];
  const gapOf = (amount: Fraction): number => Math.abs(amount.valueOf() / approximate(exact) - 1);
  const resultOf = (method: Expression): Fraction => rationalOf(evaluate(method));
  if (task.demands.exactToo && !task.parts[0]!.includes('≈')) return exactly(task, exact, methods.map(resultOf));
  const shown = methods.find((method) => gapOf(resultOf(method)) <= FAIR) ?? methods.at(-1)!;
  if (!terminates(resultOf(shown))) return null;
  const answer = printNumber(resultOf(shown));
  return {
    kind: 'estimate',
    answer,
    steps: () => [
      task.say('把数看成接近的、好算的数。', 'Use nearby numbers that are easy to work with.'),
      typeset(`${print(expression)}≈${[...new Set([print(shown), answer])].join('=')}`),
      task.say('估算的方法不止一种，合理即可。', 'Other fair estimates are right too.'),
    ],
    judge(given) {
      const value = valueIn(given);
      const stated = value && asRational(value);
      if (!stated) return 'unsure';
      // Teachers differ over an exact result where an estimate was asked for.
      if (equal(value, exact) && !stated.equals(answer)) return 'unsure';
      if (methods.some((method) => resultOf(method).equals(stated))) return 'right';
      const isRounded = roundTo(exact, Math.min(8, decimalPlaces(given))).equals(stated);
      if (isRounded || (stated.divisible(10) && gapOf(stated) <= FAIR)) return 'right';
      if (gapOf(stated) > ARGUABLE) return 'wrong';
      return resultOf(eased(expression, toTens)).equals(stated) ? 'right' : 'unsure';
    },
    vary: (variation) => [`${print(variation.expression(expression))}≈□`],
  };
};
