import { evaluate } from '../maths/evaluate.ts';
import { parseExpression } from '../maths/parse.ts';
import { physicalUnit } from '../maths/physical-units.ts';
import { approximate, dimensionOf, equal, multiply, type Value } from '../maths/value.ts';
import type { Comparer } from './setting.ts';

const QUANTITY =
  /^(?:[^=]{1,6}= ?)?(-?(?:10\^\(?-?\d\d?\)?|\d+(?:\.\d+)?(?: ?× ?10\^\(?-?\d\d?\)?)?))(?![\d.])(.{0,20})$/;

interface Quantity {
  amount: Value;
  /** How many significant figures were written. */
  figures: number;
  unitName: string;
}

function quantityIn(answer: string): Quantity | null {
  const [, number, unitName = ''] = QUANTITY.exec(answer) ?? [];
  if (!number) return null;
  const figures = number.split(/[×^]/)[0]!.replace(/\D/g, '').replace(/^0+/, '').length;
  return { amount: evaluate(parseExpression(number)), figures, unitName: unitName.trim() };
}

/** For physics and chemistry: 8.4×10⁴ J is 84 kJ, 20 m/s is 72 km/h, and 6 N is 6牛. */
export const compareQuantities: Comparer = (expected, given, { question, subject, calculated }) => {
  const isScience = subject === 'physics' || subject === 'chemistry';
  // Elsewhere a lone letter after a number is algebra.
  if (calculated || !(isScience || /[米m]\/[秒分小时smh]/.test(expected) || /\d (?:[NJWV]|Pa)$/.test(expected)))
    return null;
  const [wanted, stated] = [quantityIn(expected), quantityIn(given)];
  if (!wanted || !stated || !(wanted.unitName || stated.unitName)) return null;
  const [asked, ...others] = question.text.matchAll(/(?:□|多少) ?([^\s,.。?;□]{1,12})/g);
  const printed = asked && others.length === 0 ? asked[1]! : '';
  const [unit, statedUnit] = [wanted, stated].map(({ unitName }) => physicalUnit(unitName || printed));
  if (!unit || !statedUnit) return null;
  if (dimensionOf(unit[0]!.powers) !== dimensionOf(statedUnit[0]!.powers)) return 'wrong';
  const [exact, other] = [multiply(wanted.amount, unit), multiply(stated.amount, statedUnit)];
  if (equal(exact, other)) return 'right';
  // One may be a rounding of the other, or take g as 9.8 where the other takes 10.
  const figures = Math.min(Math.max(2, Math.min(wanted.figures, stated.figures)), 15);
  const [size, otherSize] = [approximate(exact), approximate(other)];
  const agrees = (scale: number): boolean => (size * scale).toPrecision(figures) === otherSize.toPrecision(figures);
  return [1, 0.98, 1 / 0.98].some(agrees) ? 'unsure' : 'wrong';
};
