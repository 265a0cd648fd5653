import Fraction from 'fraction.js';
import { valueIn } from '../answers/read-answer.ts';
import type { Verdict } from '../answers/setting.ts';
import { evaluate } from '../maths/evaluate.ts';
import { addendsOf, unknownsOf } from '../maths/expression.ts';
import { factorise } from '../maths/factorise.ts';
import { print, printValue, typeset } from '../maths/print.ts';
import { collect, constant, degreeOf, divide, equal, multiply, raise, type Term, type Value } from '../maths/value.ts';
import type { Say, Solver } from '../problem.ts';
import { asksForAlgebra } from '../text/demands.ts';
import { askedExpression, rewriting } from './arithmetic.ts';

/** Multiplying out and collecting like terms. */
export const expansion: Solver = (task) => {
  const { demands } = task;
  const expression = askedExpression(task);
  if (!expression || demands.factor || demands.solve || unknownsOf(expression).length === 0) return null;
  const text = print(expression);
  const hasWork =
    /[×÷]|\(.*\)./.test(text) || /.\(/.test(text) || addendsOf(expression).length > evaluate(expression).length;
  const problem = rewriting(expression, task);
  // f(x) is no product, and a few stray letters are no question.
  if (!hasWork || problem.answer === text || /[fg]\(|^[a-z]+\([a-z\d]+\)$/.test(text)) return null;
  // Unless algebra was asked for, a bare number answers a sum of which a digit was read as a letter.
  const judge = (given: string): Verdict | null =>
    !asksForAlgebra(demands) && /[a-z]/.test(problem.answer) && !/[a-z]/i.test(given) ? 'unsure' : null;
  return { ...problem, kind: 'expansion', judge, vary: (variation) => [print(variation.expression(expression))] };
};

export function printFactors({ common, factors }: ReturnType<typeof factorise>): string {
  const brackets = factors.map((factor) => `(${printValue(factor)})`);
  const powers = [...new Set(brackets)].map((bracket) => {
    const times = brackets.filter((other) => other === bracket).length;
    return times > 1 ? `${bracket}^${times}` : bracket;
  });
  const letters = printValue(constant(1, common.powers)).replace(/^1$/, '');
  return (
    common.coefficient
      .toFraction()
      .replace(/^(-?)1$/, '$1')
      .replace(/\d+\/\d+/, '($&)') +
    letters +
    powers.join('')
  );
}

function methodFor(rest: Value, [first, second, ...others]: Value[], say: Say): string {
  if (rest.length === 2 && degreeOf(rest[0]!) % 2 === 0) return say('平方差公式：', 'Difference of two squares: ');
  if (rest.length !== 3 || others.length > 0) return say('分解：', 'Factorise: ');
  return equal(first!, second!)
    ? say('完全平方公式：', 'Perfect square: ')
    : say('十字相乘：', 'Find the pair that gives the middle term: ');
}

export const factoring: Solver = (task) => {
  const { say } = task;
  const expression = task.demands.factor && askedExpression(task);
  if (!expression || unknownsOf(expression).length === 0) return null;
  const value = evaluate(expression);
  const { common, factors } = factorise(value);
  const hasCommon = degreeOf(common) > 0 || !common.coefficient.equals(1);
  if (factors.length === 1 && !hasCommon) return null;
  const answer = printFactors({ common, factors });
  const rest = divide(value, [common]);
  return {
    ...rewriting(expression, task),
    kind: 'factoring',
    answer,
    steps: () => [
      typeset([...new Set([print(expression), printValue(value)])].join('=')),
      ...(hasCommon
        ? [say('提公因式：', 'Take out the common factor: ') + typeset(printFactors({ common, factors: [rest] }))]
        : []),
      ...(factors.length > 1 ? [methodFor(rest, factors, say) + typeset(answer)] : []),
      say('把结果乘开，可以检验。', 'Multiply it out to check.'),
    ],
    slipIn: (given) => (equal(valueIn(given) ?? [], value) ? 'incomplete-factoring' : null),
    vary(variation) {
      const redrawn = (factor: Value): Term[] =>
        factor.map((term, index) => {
          const size = term.coefficient.abs().toFraction();
          const fresh = size === '1' && index === 0 ? size : variation.number(size);
          return { ...term, coefficient: term.coefficient.div(size).mul(fresh) };
        });
      // Scaling one letter keeps every identity, so x⁴-1 becomes x⁴-16.
      const [letter, scale] = [unknownsOf(expression)[0]!, variation.random(2, 5)];
      const scaled = (factor: Value): Term[] =>
        factor.map((term) => {
          const lacking = (factor[0]!.powers[letter] ?? 0) - (term.powers[letter] ?? 0);
          return multiply([term], raise(constant(scale), new Fraction(lacking)))[0]!;
        });
      const fresh = [redrawn([common]), ...factors.map(variation.random(0, 3) ? redrawn : scaled)];
      return [printValue(fresh.map(collect).reduce(multiply))];
    },
  };
};
