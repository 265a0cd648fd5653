import { evaluate } from '../maths/evaluate.ts';
import { BLANK, type Expression, isOperation, rewrite, unknownsOf } from '../maths/expression.ts';
import { parseExpression } from '../maths/parse.ts';
import { asOperand, print, printValue, typeset } from '../maths/print.ts';
import { attempt, giveUp } from '../maths/undecidable.ts';
import { asRational, degreeOf, divide, multiply, subtract, symbolsOf, type Value } from '../maths/value.ts';
import type { Solver, Task } from '../problem.ts';
import { workingOut } from '../steps/working-out.ts';
import { askedExpression, rewriting } from './arithmetic.ts';
import { equationOf, linearRoot } from './equations.ts';

const askedIn = (task: Task): (Expression | null)[] =>
  task.statements.map((statement) => askedExpression({ ...task, statements: [statement] }));

/** The value of an expression for given values of its letters, with 先化简，再求值. */
export const substitution: Solver = (task) => {
  const { statements, notation, say } = task;
  const asked = askedIn(task);
  const [expression, ...others] = asked.filter((each) => each !== null);
  if (!expression || others.length > 0 || statements.length < 2) return null;
  const conditions = statements.filter((_, index) => !asked[index]).map(equationOf);
  if (
    conditions
      .map(({ unknown }) => unknown)
      .sort()
      .join() !== unknownsOf(expression).join()
  )
    return null;
  const values = Object.fromEntries(conditions.map((equation) => [equation.unknown, linearRoot(equation)]));
  const withValues = (root: Expression): Expression =>
    rewrite(root, (node) => {
      if (isOperation(node, 'beside')) return { ...node, operator: '×' };
      if (isOperation(node, '÷', ':') && isOperation(node.right, '×'))
        return { ...node, right: { type: 'brackets', inner: node.right } };
      const value = node.type === 'symbol' && values[node.name];
      return value ? parseExpression(printValue(value, notation).replace(/^[\d.]*[^\d.].*$/, '($&)')) : node;
    });
  const assignments = (each: typeof values): string[] =>
    Object.entries(each).map(([name, value]) => `${name}=${printValue(value, notation)}`);
  const { answer, slipIn } = rewriting(withValues(expression), task);
  return {
    kind: 'substitution',
    answer,
    slipIn,
    steps() {
      const collected = attempt(() => parseExpression(printValue(evaluate(expression), notation)));
      const simpler = collected && print(collected).length < print(expression).length ? collected : null;
      return [
        ...(simpler ? [say('先化简：', 'Simplify first: ') + typeset(`${print(expression)}=${print(simpler)}`)] : []),
        say('代入 ', 'Put in ') + assignments(values).map(typeset).join(say('，', ', ')),
        ...workingOut(withValues(simpler ?? expression), notation, say),
      ];
    },
    vary: (variation) => [
      ...assignments(
        Object.fromEntries(Object.entries(values).map(([name, value]) => [name, variation.answer(value, notation)])),
      ),
      `${print(variation.expression(expression))}=□`,
    ],
  };
};

const withLetters = (value: Value): Value => value.filter((term) => degreeOf(term) !== 0);

/** 整体代入: one equation does not give its letters, but gives any multiple of their part, as a+b=3 gives 2a+2b-1. */
export const wholeSubstitution: Solver = (task) => {
  const { statements, demands, notation, say } = task;
  if (demands.places !== null || demands.form) return null;
  const [[condition, ...others], [given, expression]] = [statements, askedIn(task)];
  if (given || !expression || others.length > 1 || condition!.relations.join() !== '=') return null;
  const [left, right] = condition!.sides.map((side) => evaluate(side));
  const [zero, asked] = [subtract(left!, right!), evaluate(expression)];
  const part = withLetters(zero);
  if (symbolsOf(zero).includes(BLANK) || part.length === 0 || withLetters(asked).length === 0) return null;
  const times = divide(withLetters(asked), part);
  if (!asRational(times)) return null;
  const show = (value: Value): string => printValue(value, notation);
  const [worth, rest] = [show(subtract(part, zero)), subtract(asked, multiply(times, part))];
  const built = (inner: string): string =>
    `${show(times)}×${inner}${rest.length > 0 ? `+${asOperand(show(rest))}` : ''}`;
  const answer = show(evaluate(parseExpression(built(`(${worth})`))));
  return {
    kind: 'substitution',
    answer,
    steps: () => [
      say('整体代入 ', 'Put in as a whole ') + typeset(`${show(part)}=${worth}`),
      typeset(`${print(expression)}=${built(`(${show(part)})`)}=${built(asOperand(worth))}=${answer}`),
    ],
    vary: () => giveUp('its equation and its expression must stay in step'),
  };
};
