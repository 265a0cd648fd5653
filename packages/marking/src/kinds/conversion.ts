import Fraction from 'fraction.js';
import { valueIn } from '../answers/read-answer.ts';
import { rightIf } from '../answers/setting.ts';
import { evaluate } from '../maths/evaluate.ts';
import { type Expression, isBlank, isOperation, unitsOf, unknownsOf, withoutUnits } from '../maths/expression.ts';
import { type Notation, print, printNumber, printStatement, printValue, typeset } from '../maths/print.ts';
import type { Unit } from '../maths/units.ts';
import { asRational, constant, dimensionOf, divide, equal, rationalOf, type Value } from '../maths/value.ts';
import { filled, onlyStatement, type Solver } from '../problem.ts';
import type { Slip } from '../slips/slips.ts';

export function smallestOf(units: readonly Unit[]): Unit | undefined {
  return [...units].sort((a, b) => a.size.compare(b.size))[0];
}

/** A line such as 1米=100厘米 for each unit that is larger than the smallest of its dimension. */
export function ratesBetween(units: readonly Unit[]): string[] {
  const lines = units.flatMap((unit) => {
    if (!dimensionOf(unit.dimension)) return `1${unit.name}=${printNumber(unit.size)}`;
    const base = smallestOf(units.filter((other) => dimensionOf(other.dimension) === dimensionOf(unit.dimension)))!;
    return unit.size.equals(base.size)
      ? []
      : typeset(`1${unit.name}=${printNumber(unit.size.div(base.size))}${base.name}`);
  });
  return [...new Set(lines)];
}

const sizeOf = (unit: Unit): Value => constant(unit.size, unit.dimension);

/** Gives up on a value of another dimension than the unit's. */
export function printInUnit(value: Value, unit: Unit | undefined, notation: Notation = 'decimal'): string {
  return unit
    ? printNumber(rationalOf(divide(value, sizeOf(unit))), notation) + unit.name
    : printValue(value, notation);
}

/** The unit of a blank that takes a plain number, as in 3万=□. */
const ONES: Unit = { name: '', size: new Fraction(1), dimension: {} };

function isBlankMeasure(node: Expression): boolean {
  return isOperation(node, 'and')
    ? isBlankMeasure(node.left) && isBlankMeasure(node.right)
    : node.type === 'measure' && isBlank(node.inner);
}

/** The expression with every measure of the unit's dimension written in that unit. */
function inUnit(node: Expression, unit: Unit): string {
  if (
    node.type === 'operation' &&
    isOperation(node, '+', '-', 'and') &&
    !(node.operator === '-' && isOperation(node.right, 'and'))
  ) {
    return inUnit(node.left, unit) + (node.operator === '-' ? '-' : '+') + inUnit(node.right, unit);
  }
  const amountOf = (part: Expression): string => printInUnit(evaluate(part), unit);
  return isOperation(node, '-') ? `${amountOf(node.left)}-${amountOf(node.right)}` : amountOf(node);
}

function conversionSlip(known: Expression, expected: Value, given: Value): Slip | null {
  const bare = evaluate(withoutUnits(known));
  if (equal(bare, given)) return 'units-ignored';
  const rates = [expected, bare].map((value) => asRational(divide(given, value))?.toFraction() ?? '');
  return rates.some((rate) => /^(1\/)?(10+|60)$/.test(rate)) ? 'unit-rate' : null;
}

/** A measure, or a sum of measures, to be written in other units: 87角=□元□角. */
export const conversion: Solver = (task) => {
  const statement = onlyStatement(task);
  if (statement?.relations.join() !== '=') return null;
  const known = statement.sides.find((side) => unknownsOf(side).length === 0);
  const asked = statement.sides.find((side) => isBlank(side) || isBlankMeasure(side));
  if (!known || !asked || print(asked).includes('%')) return null;
  const total = evaluate(known);
  const given = unitsOf(known);
  const isPlainNumber = isBlank(asked) && asRational(total) !== null;
  // With no unit printed after the blank, the pupil writes one.
  const open = isBlank(asked) && !isPlainNumber && known.type === 'operation' && !isOperation(known, 'and');
  const units = open ? [smallestOf(given)] : isPlainNumber && given.length > 0 ? [ONES] : unitsOf(asked);
  const last = units.at(-1);
  if (!last) return null;

  let rest = rationalOf(divide(total, sizeOf(last))).mul(last.size);
  if (rest.lt(0)) return null;
  const amounts = units.map((unit) => {
    const amount = unit === last ? rest.div(unit.size) : rest.div(unit!.size).floor();
    rest = rest.sub(amount.mul(unit!.size));
    return amount;
  });
  const entries = amounts.map((amount) => printNumber(amount, task.notation));
  const result = open ? entries[0] + last.name : filled(print(asked), entries);
  return {
    kind: 'conversion',
    answer: open ? result : entries.join(', '),
    steps() {
      const rate = known.type === 'measure' && known.unit.size.div(last.size);
      const scaling = rate && !rate.equals(1) && units.length === 1;
      const factor = rate && (rate.gt(1) ? `×${printNumber(rate)}` : `÷${printNumber(rate.inverse())}`);
      const inSmallest = printInUnit(total, last, task.notation);
      const chain = new Set([
        print(known),
        ...(known.type === 'operation' ? [inUnit(known, last)] : []),
        inSmallest,
        result,
      ]);
      return [
        ...ratesBetween([...given, ...unitsOf(asked)]),
        ...(scaling ? [typeset(`${print(withoutUnits(known))}${factor}=${entries[0]}`)] : []),
        typeset([...chain].join('=')),
      ];
    },
    judge(answer) {
      if (units.length === 1) return null;
      const pattern = new RegExp(
        `^${units.map((unit) => `([\\d.]+) ?${unit!.name.replace('^', '\\^')}`).join(',? ?')}$`,
      );
      const stated = pattern.exec(answer)?.slice(1);
      return stated ? rightIf(stated.join() === entries.join()) : null;
    },
    slipIn(answer) {
      const stated = units.length === 1 && valueIn(answer);
      return stated ? conversionSlip(known, constant(amounts[0]!), stated) : null;
    },
    vary(variation) {
      const isAimed = units.length === 1 && !open && variation.random(0, 1) === 0;
      const blank = variation.answer(constant(amounts[0]!), task.notation);
      return [printStatement(isAimed ? variation.balanced(statement, { '□': blank }) : variation.statement(statement))];
    },
  };
};
