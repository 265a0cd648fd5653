import { rootsIn, valueIn } from '../answers/read-answer.ts';
import { evaluate, holds } from '../maths/evaluate.ts';
import { BLANK, type Statement, unitsOf, unknownsOf } from '../maths/expression.ts';
import { commonFactor, factorise } from '../maths/factorise.ts';
import { asOperand, type Notation, print, printStatement, printValue, typeset } from '../maths/print.ts';
import { giveUp } from '../maths/undecidable.ts';
import {
  add,
  asRational,
  coefficientsOf,
  constant,
  divide,
  equal,
  multiply,
  negate,
  rationalOf,
  squareRoot,
  subtract,
  type Value,
} from '../maths/value.ts';
import { onlyStatement, type Solver, type Task } from '../problem.ts';
import { linearSlip } from '../slips/equation-slips.ts';
import { crossMultiplied, linearSteps } from '../steps/equation-steps.ts';
import { printFactors } from './algebra.ts';

export interface Equation {
  statement: Statement;
  /** The statement with no unknown in a divisor. */
  cleared: Statement;
  unknown: string;
  /** What equals zero. */
  polynomial: Value;
  coefficients: Value[];
}

export function equationOf(statement: Statement | null): Equation {
  const [unknown, ...others] = unknownsOf(...(statement?.sides ?? []));
  if (statement?.relations.join() !== '=' || !unknown || unknown === BLANK || others.length > 0) giveUp('no equation');
  if (unitsOf(...statement.sides).length > 0) giveUp('an equation of measures');
  const cleared = crossMultiplied(statement);
  const polynomial = subtract(evaluate(cleared.sides[0]!), evaluate(cleared.sides[1]!));
  return { statement, cleared, unknown, polynomial, coefficients: coefficientsOf(polynomial, unknown) };
}

/** The root of a linear equation, put back in to rule out one that makes a divisor zero. */
export function linearRoot({ statement, unknown, coefficients }: Equation): Value {
  const root = coefficients.length === 2 ? divide(negate(coefficients[0]!), coefficients[1]!) : giveUp('not linear');
  return holds(statement, { [unknown]: root }) ? root : giveUp('not a root');
}

function openingSteps({ statement, cleared }: Equation, { say }: Task): string[] {
  const crossing =
    cleared === statement ? [] : [say('交叉相乘：', 'Cross-multiply: ') + typeset(printStatement(cleared))];
  return [typeset(printStatement(statement)), ...crossing];
}

export const linear: Solver = (task) => {
  const equation = equationOf(onlyStatement(task));
  const { statement, cleared, unknown } = equation;
  const root = linearRoot(equation);
  if (statement.sides.every((side) => /^([a-z]|-?[\d./ ]+)$/.test(print(side)))) return null;
  // 3x+2x=6x is a simplification that went wrong.
  const hasOnlyLikeTerms = statement.sides.every((side) => evaluate(side).every((term) => unknown in term.powers));
  if (hasOnlyLikeTerms && !task.demands.solve && task.asked.length === 0) return null;
  const isLongDecimal = !task.parts[0]!.includes('.') && /\.\d{3}/.test(printValue(root, 'decimal'));
  const notation = isLongDecimal ? 'fraction' : task.notation;
  return {
    kind: 'linear',
    answer: `${unknown}=${printValue(root, notation)}`,
    steps: () => [...openingSteps(equation, task), ...linearSteps(cleared, unknown, { ...task, notation })],
    slipIn(given) {
      const stated = valueIn(given);
      return stated && linearSlip(cleared, unknown, stated);
    },
    follows: (line) => holds(line, { [unknown]: root }),
    vary: (variation) => [
      printStatement(variation.balanced(statement, { [unknown]: variation.answer(root, notation) })),
    ],
  };
};

function quadraticSteps(
  { unknown, polynomial, coefficients }: Equation,
  discriminant: Value,
  roots: Value[],
  { say }: Task,
): string[] {
  const [c, b, a] = coefficients.map((value) => asOperand(printValue(value)));
  const standard = say('化成一般形式：', 'Bring everything to one side: ') + typeset(`${printValue(polynomial)}=0`);
  if (roots.length > 0 && roots.every(asRational) && polynomial.length > 1) {
    const { factors, common } = factorise(polynomial);
    const zeros = [...(unknown in common.powers ? [unknown] : []), ...factors.map((factor) => printValue(factor))];
    const cases = [...new Set(zeros)].map((factor) => typeset(`${factor}=0`));
    return [
      standard,
      say('因式分解：', 'Factorise: ') + typeset(`${printFactors({ factors, common })}=0`),
      cases.join(say(' 或 ', ' or ')),
    ];
  }
  const delta = `${say('判别式：', 'Discriminant: ')}${typeset(`b^2-4ac=${b}^2-4×${a}×${c}=${printValue(discriminant)}`.replace(/=(\d+\/\d+)\^/, '=($1)^'))}`;
  if (roots.length === 0) return [standard, delta, say('判别式小于 0。', 'It is negative.')];
  return [
    standard,
    delta,
    `${say('代入求根公式：', 'Use the formula: ')}$${unknown}=\\frac{-b\\pm\\sqrt{b^{2}-4ac}}{2a}$`,
  ];
}

/** A root with a surd stands over one denominator, as the formula leaves it. */
function printRoot(root: Value, notation: Notation): string {
  const denominator = root.length > 1 ? commonFactor(root).coefficient.d : 1n;
  if (denominator === 1n) return printValue(root, notation);
  return `(${printValue(root.map((term) => ({ ...term, coefficient: term.coefficient.mul(denominator) })))})/${denominator}`;
}

export const quadratic: Solver = (task) => {
  const equation = equationOf(onlyStatement(task));
  const { statement, cleared, unknown, polynomial, coefficients } = equation;
  if (coefficients.length !== 3) return null;
  const [c, b, a] = coefficients as [Value, Value, Value];
  const discriminant = subtract(multiply(b, b), multiply(constant(4), multiply(a, c)));
  const middle = divide(b, multiply(constant(-2), a));
  const spread = rationalOf(discriminant).lt(0)
    ? null
    : divide(squareRoot(discriminant), constant(rationalOf(a).abs().mul(2)));
  const roots = spread ? [subtract(middle, spread), add(middle, spread)].slice(0, spread.length + 1) : [];
  if (!roots.every((root) => holds(statement, { [unknown]: root }))) return null;
  const answerWith = (show: (plain: string) => string): string => {
    const [first, second] = roots.map((root) =>
      show(printRoot(root, task.parts[0]!.includes('.') ? 'decimal' : 'fraction')),
    );
    if (!first) return task.say('无实数根', 'no real roots');
    return second ? `${unknown}₁=${first}, ${unknown}₂=${second}` : `${unknown}₁=${unknown}₂=${first}`;
  };
  return {
    kind: 'quadratic',
    answer: answerWith(String),
    steps() {
      const isStandard = printStatement(cleared) === `${printValue(polynomial)}=0`;
      return [
        ...openingSteps(equation, task),
        ...quadraticSteps(equation, discriminant, roots, task).slice(Number(isStandard)),
        answerWith(typeset),
      ];
    },
    slipIn(given) {
      const stated = rootsIn(given)?.map(({ amount }) => valueIn(amount) ?? giveUp('no root')) ?? giveUp('no roots');
      const areRoots = (values: Value[]): boolean => values.every((value) => roots.some((root) => equal(root, value)));
      if (areRoots(stated))
        return stated.every((value) => equal(value, stated[0]!)) && roots.length > 1 ? 'missing-root' : 'wrong-form';
      return areRoots(stated.map(negate)) ? 'wrong-sign' : null;
    },
    follows: (line) => roots.length === 0 || roots.some((root) => holds(line, { [unknown]: root })),
    vary(variation) {
      const root = roots.findLast((each) => each.length > 0 && asRational(each));
      if (!root) return [printStatement(variation.statement(statement))];
      const fresh = variation.answer(root, 'fraction');
      if (roots.length > 1) return [printStatement(variation.balanced(statement, { [unknown]: fresh }))];
      const factor = multiply(subtract(constant(1, { [unknown]: 1 }), fresh), constant(Number(rationalOf(fresh).d)));
      return [`${printValue(multiply(factor, factor))}=0`];
    },
  };
};
