import {
  type Expression,
  isOperation,
  literal,
  nodesOf,
  operation,
  type Statement,
  unknownsOf,
  unwrap,
} from '../maths/expression.ts';
import { REVERSED } from '../maths/interval.ts';
import { print, printStatement, printValue, typeset } from '../maths/print.ts';
import {
  coefficientsOf,
  collect,
  constant,
  divide,
  multiply,
  negate,
  signOf,
  subtract,
  type Term,
} from '../maths/value.ts';
import type { Task } from '../problem.ts';
import { expandedTerms } from './working-out.ts';

const isQuotient = (node: Expression) => isOperation(node, '÷', ':', '/');

export function dividesByUnknown({ sides }: Statement): boolean {
  return sides.flatMap(nodesOf).some((node) => isQuotient(node) && unknownsOf(node.right).length > 0);
}

/** A proportion, or an equation with its unknown in a divisor, cross-multiplied. Any other comes back as it is. */
export function crossMultiplied(statement: Statement): Statement {
  if (!dividesByUnknown(statement) && !statement.sides.some((side) => isOperation(side, ':'))) return statement;
  const [[a, b], [c, d]] = statement.sides.map((side): Expression[] => {
    if (/^\d+\/\d+$/.test(print(side))) return print(side).split('/').map(literal);
    return isQuotient(side) ? [side.left, side.right] : [side];
  }) as [Expression[], Expression[]];
  const factor = (node: Expression): Expression =>
    /[-+]/.test(print(node)) ? { type: 'brackets', inner: unwrap(node) } : node;
  const times = (x: Expression, y: Expression | undefined): Expression =>
    y ? operation('×', factor(x), factor(y)) : x;
  return { sides: [times(a!, d), times(c!, b)], relations: statement.relations };
}

/** Clear fractions, remove brackets, move terms, collect, divide: for a linear equation or inequality of two sides. */
export function linearSteps(
  statement: Statement,
  unknown: string,
  { notation, say }: Pick<Task, 'notation' | 'say'>,
): string[] {
  let relation = statement.relations[0]!;
  const lines: string[] = [];
  let previous = printStatement(statement);
  const step = (action: string, left: readonly Term[], right: readonly Term[], sign = relation): void => {
    const line = printValue(left, notation) + sign + printValue(right, notation);
    if (line !== previous) lines.push(action + typeset(line));
    previous = line;
  };

  let [left, right] = statement.sides.map(expandedTerms) as [readonly Term[], readonly Term[]];
  const hasUnknown = (term: Term): boolean => unknown in term.powers;
  if (statement.sides.flatMap(nodesOf).some((node) => isQuotient(node) && unknownsOf(node.left).length > 0)) {
    const scaled = [...left, ...right].filter((term) => notation === 'fraction' || hasUnknown(term));
    const multiple = scaled.reduce((common, { coefficient }) => common.lcm(coefficient.d), literal('1').value);
    const scale = (terms: readonly Term[]): Term[] => terms.flatMap((term) => multiply([term], constant(multiple)));
    [left, right] = [scale(left), scale(right)];
    if (multiple.n > 1n) step(say(`两边同乘 ${multiple.n}：`, `Multiply both sides by ${multiple.n}: `), left, right);
  }
  step(previous.includes('(') ? say('去括号：', 'Remove the brackets: ') : say('整理：', 'Tidy up: '), left, right);

  // An equation is turned round to keep negative numbers out of it; an inequality, only to bring its unknown left.
  const netSlope = coefficientsOf(subtract(left, right), unknown)[1]!;
  if (relation === '=' ? signOf(netSlope) < 0 : !left.some(hasUnknown)) {
    [left, right, relation] = [right, left, REVERSED[relation] ?? relation];
    step(say('左右交换：', 'Swap the sides: '), left, right);
  }

  const constants = (terms: readonly Term[]): Term[] => terms.filter((term) => !hasUnknown(term));
  [left, right] = [
    [...left.filter(hasUnknown), ...negate(right.filter(hasUnknown))],
    [...constants(right), ...negate(constants(left))],
  ];
  step(say('移项（要变号）：', 'Move terms across, changing their signs: '), left, right);
  [left, right] = [collect(left), collect(right)];
  step(say('合并：', 'Collect terms: '), left, right);

  const slope = coefficientsOf(left, unknown)[1]!;
  const turned = signOf(slope) < 0 ? REVERSED[relation] : undefined;
  const divisor = typeset(printValue(slope, notation));
  const action = turned
    ? say(`两边同除以 ${divisor}，不等号改变方向：`, `Divide both sides by ${divisor}, which turns the sign round: `)
    : say(`两边同除以 ${divisor}：`, `Divide both sides by ${divisor}: `);
  step(action, divide(left, slope), divide(right, slope), turned);
  return lines;
}
