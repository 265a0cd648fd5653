import { isFinished } from '../answers/form.ts';
import { valueIn } from '../answers/read-answer.ts';
import type { Verdict } from '../answers/setting.ts';
import { evaluate } from '../maths/evaluate.ts';
import { BLANK, type Expression, isBlank, type Relation, unitsOf, unknownsOf } from '../maths/expression.ts';
import { print, printNumber, printValue, terminates, typeset } from '../maths/print.ts';
import { equal, rationalOf } from '../maths/value.ts';
import { onlyStatement, type Problem, type Solver, type Task } from '../problem.ts';
import { expressionSlip } from '../slips/arithmetic-slips.ts';
import { workingOut } from '../steps/working-out.ts';
import { isRoundedQuotient, judgeAsRemainder } from './remainder.ts';

/** The expression of a task that is `E` or `E=□`, with no unit or blank of its own. */
export function askedExpression(task: Task, accepted: readonly Relation[] = ['=']): Expression | null {
  const { sides: [expression, result, ...others] = [], relations = [] } = onlyStatement(task) ?? {};
  if (!expression || others.length > 0 || (result && !(isBlank(result) && accepted.includes(relations[0]!))))
    return null;
  return unitsOf(expression).length === 0 && !unknownsOf(expression).includes(BLANK) ? expression : null;
}

export function askedNumber(task: Task, accepted?: readonly Relation[]): Expression | null {
  const expression = askedExpression(task, accepted);
  return expression && unknownsOf(expression).length === 0 ? expression : null;
}

/** What every question shares that asks for an expression in another form. */
export function rewriting(expression: Expression, { notation, say }: Task): Omit<Problem, 'kind'> {
  const value = evaluate(expression);
  return {
    answer: printValue(value, notation),
    steps: () => workingOut(expression, notation, say),
    slipIn(given) {
      const stated = valueIn(given);
      return stated && expressionSlip(expression, stated);
    },
    follows: ({ sides }) => equal(evaluate(sides[0]!), value),
    vary: (variation) => [`${print(variation.expression(expression))}=□`],
  };
}

const isLoneNumber = (expression: Expression): boolean =>
  /^-?[\d./ ]+%?$/.test(print(expression)) && isFinished(expression);

const TIME_OR_DATE = /\d:[0-5]\d ?- ?\d+:[0-5]\d|^\d+:[0-5]\d$|^(19|20)\d\d-(\d\d?-\d\d?|20\d\d)$/;

export const arithmetic: Solver = (task) => {
  const expression = askedNumber(task);
  if (!expression || isLoneNumber(expression)) return null;
  if (TIME_OR_DATE.test(task.parts[0]!)) return null;
  const problem = rewriting(expression, task);
  const goesBelowZero = /^[\d.]+ ?- ?[\d.]+$/.test(print(expression)) && problem.answer.startsWith('-');
  function judge(given: string): Verdict | null {
    // 12:18 may be a ratio to simplify under a heading that was not read, and 23-131 may have lost its first digit.
    const mayBeMisread = goesBelowZero && /^[\d.]+$/.test(given) && `-${given}` !== problem.answer;
    return mayBeMisread || isRoundedQuotient(task.parts[0]!, evaluate(expression!), given) || /:[^=]*$/.test(given)
      ? 'unsure'
      : judgeAsRemainder(task.parts[0]!, given);
  }
  return problem.answer === print(expression) ? null : { kind: 'arithmetic', ...problem, judge };
};

/** Cancelling a fraction, or writing a number as a decimal, fraction, mixed number or percentage. */
export const numberForm: Solver = (task) => {
  const { demands, say } = task;
  const expression = askedNumber(task);
  if (!expression || !(demands.form || isLoneNumber(expression))) return null;
  const amount = rationalOf(evaluate(expression));
  const text = print(expression);
  const isCancelling = text.includes('/') && (demands.simplest || task.parts[0]!.endsWith(BLANK));
  // With nothing to cancel, the stroke in 7/2= is a division sign.
  const implied = text.includes(' ')
    ? 'mixed'
    : amount.toFraction() === text && !demands.simplest
      ? 'decimal'
      : 'fraction';
  const form = demands.form ?? (isCancelling ? implied : null);
  if (!form || ((form === 'decimal' || form === 'percent') && !terminates(amount))) return null;
  const answer = {
    decimal: printNumber(amount),
    percent: `${printNumber(amount.mul(100))}%`,
    fraction: amount.toFraction(),
    mixed: amount.toFraction(true),
  }[form];
  if (answer === text) return null;
  const rules = {
    decimal: text.endsWith('%')
      ? say('去掉百分号，小数点向左移两位。', 'Divide by 100.')
      : say('用分子除以分母。', 'Divide the numerator by the denominator.'),
    percent: say('化成小数后，小数点向右移两位，添上百分号。', 'Multiply by 100 and write the per cent sign.'),
    fraction: text.includes(' ')
      ? say('整数乘分母再加分子，作为新的分子。', 'Multiply the whole part by the denominator and add the numerator.')
      : say(
          '写成分数，分子和分母同时除以它们的最大公因数。',
          'As a fraction, divide top and bottom by their highest common factor.',
        ),
    mixed: say(
      '分子除以分母，商是整数部分，余数是分子。',
      'Divide: the quotient is the whole part and the remainder the numerator.',
    ),
  };
  return {
    ...rewriting(expression, task),
    kind: 'number-form',
    answer,
    steps: () => [rules[form], typeset(`${text}=${answer}`)],
  };
};
