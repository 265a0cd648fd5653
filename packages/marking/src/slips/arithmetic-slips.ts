import Fraction from 'fraction.js';
import { evaluate } from '../maths/evaluate.ts';
import {
  addendsOf,
  type Expression,
  isOperation,
  isWhole,
  nodesOf,
  type Operator,
  operation,
  replaceNode,
  unwrap,
} from '../maths/expression.ts';
import { parseExpression } from '../maths/parse.ts';
import { numberNode, print, printValue } from '../maths/print.ts';
import { attempt } from '../maths/undecidable.ts';
import { asRational, equal, negate, powerOfTen, type Value } from '../maths/value.ts';
import { aligned, columnsOf, digitsOf } from '../steps/columns.ts';
import { asSum, type Sum } from '../steps/written-methods.ts';
import type { Slip } from './slips.ts';

/** A slip, and what an expression turns into when it is made. */
type Outcome<Result = Expression> = [Slip, Result];

const fromDigits = (digits: number[]): number => digits.reduce((sum, digit, place) => sum + digit * 10 ** place, 0);

function columnSlips({ a, b }: Sum, operator: '+' | '-'): Outcome<Fraction>[] {
  const columns = columnsOf(a.text, operator, b.text);
  const unit = powerOfTen(-aligned(a.text, b.text).places);
  const direction = operator === '+' ? 1 : -1;
  const result = a.value.add(b.value.mul(direction));
  const worth = (place: number): Fraction => unit.mul(powerOfTen(place + 1)).mul(direction);
  const spills = columns.flatMap(({ outgoing }, place) => (outgoing ? [worth(place)] : []));
  const lost = [...spills, spills.reduce((sum, each) => sum.add(each), new Fraction(0))];
  const [top, bottom] = [a, b].map(({ text }) => Number(text.replace('.', '')));
  const outcomes = lost.map(
    (amount): Outcome<Fraction> => [operator === '+' ? 'missed-carry' : 'missed-borrow', result.sub(amount)],
  );
  outcomes.push(['misaligned-digits', unit.mul(top! + bottom! * direction)]);
  if (operator === '-') {
    outcomes.push([
      'smaller-from-larger',
      unit.mul(fromDigits(columns.map((each) => Math.abs(each.top - each.bottom)))),
    ]);
  } else {
    columns.slice(0, -1).forEach(({ outgoing }, place) => {
      if (!outgoing) outcomes.push(['extra-carry', result.add(worth(place))]);
    });
  }
  return outcomes;
}

function productSlips({ a, b }: Sum): Outcome<Fraction>[] {
  if (!isWhole(a) || !isWhole(b)) return [];
  const [long, short] = b.text.length > a.text.length ? [b, a] : [a, b];
  const product = a.value.mul(b.value);
  if (long.text.length === 1) {
    const neighbours = [
      [0, 1],
      [0, -1],
      [1, 0],
      [-1, 0],
      [1, -1],
      [-1, 1],
    ] as const;
    return neighbours.map(([down, across]) => ['times-table', a.value.add(down).mul(b.value.add(across))]);
  }
  if (short.text.endsWith('0')) return [];
  if (short.text.length > 1)
    return [['misaligned-digits', long.value.mul(digitsOf(short.text).reduce((x, y) => x + y))]];
  const partials = digitsOf(long.text).map((digit) => digit * Number(short.text));
  const neverCarried = fromDigits(partials.map((each, place) => (place < partials.length - 1 ? each % 10 : each)));
  const carries = partials.slice(1).map((_, place) => {
    const lower = fromDigits(partials.slice(0, place + 1));
    return lower - (lower % 10 ** (place + 1));
  });
  return [new Fraction(neverCarried), ...carries.map((carry) => product.sub(carry))].map((each) => [
    'missed-carry',
    each,
  ]);
}

function sumSlips(node: Expression): Outcome[] {
  if (node.type !== 'operation') return [];
  const [a, b] = [node.left, node.right].map((side) => asRational(evaluate(side)));
  const sum =
    asSum(node) ??
    (a && b && !print(node).includes('/') ? asSum(operation(node.operator, numberNode(a), numberNode(b))) : null);
  if (!sum) return [];
  if (sum.operator === '÷') {
    const quotient = sum.a.value.div(sum.b.value);
    const isInTable = /^\d\d$/.test(sum.b.text + quotient.toFraction());
    return isInTable ? [1, -1].map((step) => ['times-table', numberNode(quotient.add(step))]) : [];
  }
  const outcomes = sum.operator === '×' ? productSlips(sum) : columnSlips(sum, sum.operator);
  return outcomes.map(([slip, amount]) => [slip, numberNode(amount)]);
}

function fractionSlips(node: Expression): Outcome[] {
  if (isOperation(node, '÷', ':') && print(node.right).includes('/'))
    return [['divisor-not-inverted', { ...node, operator: '×' }]];
  const [, a, b, sign, c, d] = /^(\d+)\/(\d+)([-+])(\d+)\/(\d+)$/.exec(print(node)) ?? [];
  return sign ? [['denominators-added', parseExpression(`(${a}${sign}${c})/(${b}${sign}${d})`)]] : [];
}

/** 2(x+3) as 2x+3, -(x-3) as -x-3, (x+3)² as x²+9 and 2³ as 6. */
export function bracketSlips(node: Expression): Outcome[] {
  const [outside, inside] = node.type === 'operation' ? [unwrap(node.left), unwrap(node.right)] : [];
  if (node.type === 'negative') {
    const sum = unwrap(node.inner);
    return isOperation(sum, '+', '-')
      ? [['bracket-not-distributed', { ...sum, left: { ...node, inner: sum.left } }]]
      : [];
  }
  if (isOperation(node, '^')) {
    if (!isOperation(outside!, '+', '-')) return [['power-as-product', { ...node, operator: '×' }]];
    const [first, last] = [outside.left, outside.right].map((term) => operation('^', term, node.right));
    return (['+', '-'] as const).map((sign) => ['missing-middle-term', operation(sign, first!, last!)]);
  }
  if (!isOperation(node, '-', '×', 'beside') || !isOperation(inside!, '+', '-')) return [];
  if (node.operator !== '-' && isOperation(outside!, '+', '-')) {
    const [first, last] = [0, -1].map((at) => operation('×', addendsOf(outside).at(at)!, addendsOf(inside).at(at)!));
    return [['missing-middle-term', operation('+', first!, last!)]];
  }
  const first = { ...node, right: inside.left };
  const signLost = operation(inside.operator === '+' ? '-' : '+', first, { ...node, right: inside.right });
  return [{ ...inside, left: first }, ...(node.operator === '-' ? [] : [signLost])].map((each) => [
    'bracket-not-distributed',
    each,
  ]);
}

const MISTAKEN_FOR: Partial<Record<Operator, Operator[]>> = {
  '+': ['-', '×'],
  '-': ['+'],
  '×': ['+', '÷'],
  '÷': ['×', '-'],
};

function operatorSlips(node: Expression): Outcome[] {
  if (node.type !== 'operation') return [];
  return (MISTAKEN_FOR[node.operator] ?? []).map((operator) => ['wrong-operation', { ...node, operator }]);
}

/** Turning the tree at one joint does two neighbouring operations in the other order. */
function orderSlips(node: Expression): Outcome[] {
  const isStep = (each: Expression) => isOperation(each, '+', '-', '×', '÷', ':');
  if (!isStep(node)) return [];
  const [left, right] = [unwrap(node.left), unwrap(node.right)];
  const turned = [
    ...(isStep(left) ? [{ ...left, right: { ...node, left: left.right } }] : []),
    ...(isStep(right) ? [{ ...right, left: { ...node, right: right.left } }] : []),
  ];
  return turned.map((each) => ['order-of-operations', each]);
}

/** The first slip that, made at one place in the expression, gives something that `explains` accepts. */
export function replaySlips(
  root: Expression,
  kinds: readonly ((node: Expression) => Outcome[])[],
  explains: (changed: Expression) => boolean,
): Slip | null {
  for (const slipsAt of kinds) {
    for (const node of nodesOf(root).slice(0, 40)) {
      const outcomes = attempt(() => slipsAt(node)) ?? [];
      const found = outcomes.find(([, changed]) => attempt(() => explains(replaceNode(root, node, changed))));
      if (found) return found[0];
    }
  }
  return null;
}

/** Slips that show in the written number alone. */
export function numberSlip(expected: Value, given: Value): Slip | null {
  if (equal(expected, given)) return 'wrong-form';
  if (equal(negate(expected), given)) return 'wrong-sign';
  const [wanted, stated] = [printValue(expected, 'decimal'), printValue(given, 'decimal')];
  if (!/^[\d.]+$/.test(wanted + stated)) return null;
  const significant = (number: string): string => number.replace('.', '').replace(/^0+|0+$/g, '');
  const hasPoint = (wanted + stated).includes('.');
  if (hasPoint && significant(wanted) === significant(stated)) return 'decimal-point';
  if (wanted.replaceAll('0', '') === stated.replaceAll('0', '')) return 'zero-count';
  const swapped = (at: number): string =>
    wanted.slice(0, at) + wanted.charAt(at + 1) + wanted[at] + wanted.slice(at + 2);
  if ([...wanted].some((_, at) => swapped(at) === stated)) return 'swapped-digits';
  return !hasPoint && Math.abs(Number(wanted) - Number(stated)) === 1 ? 'off-by-one' : null;
}

export function expressionSlip(root: Expression, given: Value): Slip | null {
  const expected = evaluate(root);
  if (equal(expected, given)) return 'wrong-form';
  const kinds = /[a-z]/.test(print(root))
    ? [bracketSlips]
    : [fractionSlips, orderSlips, operatorSlips, bracketSlips, sumSlips];
  return replaySlips(root, kinds, (changed) => equal(evaluate(changed), given)) ?? numberSlip(expected, given);
}
