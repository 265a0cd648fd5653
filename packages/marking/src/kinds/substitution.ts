import { evaluate } from '../maths/evaluate.ts';
import { type Expression, isOperation, rewrite, unknownsOf } from '../maths/expression.ts';
import { parseExpression } from '../maths/parse.ts';
import { print, printValue, typeset } from '../maths/print.ts';
import { attempt } from '../maths/undecidable.ts';
import type { Solver } from '../problem.ts';
import { workingOut } from '../steps/working-out.ts';
import { askedExpression, rewriting } from './arithmetic.ts';
import { equationOf, linearRoot } from './equations.ts';

/** The value of an expression for given values of its letters, with 先化简，再求值. */
export const substitution: Solver = (task) => {
  const { statements, notation, say } = task;
  const asked = statements.map((statement) => askedExpression({ ...task, statements: [statement] }));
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
