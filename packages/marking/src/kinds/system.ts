import type Fraction from 'fraction.js';
import { rootsIn, valueIn } from '../answers/read-answer.ts';
import { evaluate, holds } from '../maths/evaluate.ts';
import { BLANK, type Statement, unknownsOf } from '../maths/expression.ts';
import { asOperand, printNumber, printStatement, printValue, typeset } from '../maths/print.ts';
import { giveUp } from '../maths/undecidable.ts';
import { coefficientsOf, constant, equal, rationalOf, subtract } from '../maths/value.ts';
import type { Solver } from '../problem.ts';

/** ax+by=c */
interface Row {
  a: Fraction;
  b: Fraction;
  c: Fraction;
}

function rowOf({ sides, relations }: Statement, x: string, y: string): Row {
  if (relations.join() !== '=') giveUp('not an equation');
  const [rest, a = [], ...higherInX] = coefficientsOf(subtract(evaluate(sides[0]!), evaluate(sides[1]!)), x);
  const [offset, b = [], ...higherInY] = coefficientsOf(rest!, y);
  if (higherInX.length + higherInY.length > 0) giveUp('not linear');
  return { a: rationalOf(a), b: rationalOf(b), c: rationalOf(offset!).neg() };
}

/** Two linear equations in two unknowns with one solution, by elimination. */
export const system: Solver = ({ statements, parts, asked, say }) => {
  const [x, y, ...others] = unknownsOf(...statements.flatMap(({ sides }) => sides));
  if (statements.length !== 2 || !x || !y || y === BLANK || others.length > 0) return null;
  const rows = statements.map((statement) => rowOf(statement, x, y));
  const [first, second] = rows as [Row, Row];
  const determinant = first.a.mul(second.b).sub(second.a.mul(first.b));
  if (determinant.equals(0) || rows.every(({ a, b }) => a.mul(b).equals(0))) return null;
  const xValue = first.c.mul(second.b).sub(second.c.mul(first.b)).div(determinant);
  const yValue = first.a.mul(second.c).sub(second.a.mul(first.c)).div(determinant);
  const solution = { [x]: constant(xValue), [y]: constant(yValue) };
  if (!statements.every((statement) => holds(statement, solution))) return null;
  const notation = parts.join().includes('.') ? 'decimal' : 'fraction';
  const show = (amount: Fraction): string => printNumber(amount, notation);
  const [xAnswer, yAnswer] = [`${x}=${show(xValue)}`, `${y}=${show(yValue)}`];
  const printRow = ({ a, b, c }: Row): string =>
    `${printValue([...constant(a, { [x]: 1 }), ...constant(b, { [y]: 1 })], notation)}=${show(c)}`;

  function elimination(): string[] {
    if (first.b.mul(second.b).equals(0)) return [];
    const multiple = first.b.abs().lcm(second.b.abs());
    const [p, q] = [multiple.div(first.b.abs()), multiple.div(second.b).mul(-first.b.s)];
    const times = (factor: Fraction): string => (factor.abs().equals(1) ? '' : `×${show(factor.abs())}`);
    const combined = (key: keyof Row): Fraction => first[key].mul(p).add(second[key].mul(q));
    const recipe = `①${times(p)}${q.s < 0n ? '-' : '+'}②${times(q)}`;
    return [
      say(`${recipe}，消去 ${y}：`, `${recipe} removes ${y}: `) +
        typeset(printRow({ a: combined('a'), b: combined('b'), c: combined('c') })),
    ];
  }

  return {
    kind: 'system',
    answer: (asked.length > 0 ? asked : [x, y]).map((unknown) => (unknown === x ? xAnswer : yAnswer)).join(', '),
    steps() {
      const used = first.b.equals(0) ? 1 : 0;
      const substituted = printRow(rows[used]!).replace(
        new RegExp(`(\\d?)${x}`),
        (_, digit) => (digit ? `${digit}×` : '') + asOperand(show(xValue)),
      );
      return [
        ...rows.map((row, index) => `${'①②'[index]} ${typeset(printRow(row))}`),
        ...elimination(),
        say('解得：', 'So ') + typeset(xAnswer),
        say(`代入${'①②'[used]}：`, `Put it into ${'①②'[used]}: `) + typeset(substituted),
        say('解得：', 'So ') + typeset(yAnswer),
      ];
    },
    slipIn(given) {
      const stated = rootsIn(given)?.sort((a, b) => Number(a.unknown === y) - Number(b.unknown === y)) ?? [];
      const [forX, forY] = stated.map(({ amount }) => valueIn(amount));
      return forX && forY && equal(forX, solution[y]!) && equal(forY, solution[x]!) ? 'unknowns-swapped' : null;
    },
    follows: (line) => holds(line, solution),
    vary(variation) {
      const fresh = { [x]: variation.answer(solution[x]!, notation), [y]: variation.answer(solution[y]!, notation) };
      const equations = statements.map((statement) => printStatement(variation.balanced(statement, fresh)));
      return [...equations, ...asked.map((unknown) => `${unknown}=□`)];
    },
  };
};
