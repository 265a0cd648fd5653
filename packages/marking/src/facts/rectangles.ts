import { evaluate } from '../maths/evaluate.ts';
import { parseExpression } from '../maths/parse.ts';
import { printNumber, terminates } from '../maths/print.ts';
import { rationalOf } from '../maths/value.ts';
import type { Fact } from './fact.ts';

const UNIT = '(?:平方)?[毫厘分千]?米';
/** Each measure from the others. A square's side is its length and its width. */
const FORMULAS: Readonly<Record<string, readonly string[]>> = {
  周长: ['边长×4', '(长+宽)×2'],
  面积: ['边长×边长', '长×宽'],
  长: ['周长÷2-宽', '面积÷宽'],
  宽: ['周长÷2-长', '面积÷长'],
  边长: ['周长÷4'],
};
const MEASURE = /周长|面积|边长|长|宽/g;

/** Clauses give some measures of one rectangle or square, in any units, and ask for others. */
export const RECTANGLES: Fact[] = [
  [
    `(?:它的|(这[个块张]|一[个块张])?([长正])方形的?)?(?:(${MEASURE.source})(?:[是为]|比([长宽])([多长少短]))?([\\d.]+|□)(${UNIT}))?`,
    ([article, kind, measure, other, way, amount, unit], topic) => {
      if (kind && !article?.startsWith('这')) topic.shape = { kind, measures: {} };
      const { shape } = topic;
      if (!shape || shape.kind !== (measure === '边长' ? '正' : (kind ?? shape.kind))) return null;
      if (amount !== '□') {
        // A measure that is given again, or once the shape is fixed, belongs to another shape.
        const isFixed = Object.keys(shape.measures).length >= (shape.kind === '正' ? 1 : 2);
        if (measure && (isFixed || shape.measures[measure])) return null;
        const start = other && `${shape.measures[other] ?? '?'}${'多长'.includes(way!) ? '+' : '-'}`;
        if (measure) shape.measures[measure] = start ? `(${start}${amount}${unit})` : amount! + unit;
        return { entries: [] };
      }
      const sum = FORMULAS[measure!]!.map((formula) =>
        formula.replace(MEASURE, (name) => shape.measures[name] ?? '?'),
      ).find((filled) => !filled.includes('?'));
      const result = sum && rationalOf(evaluate(parseExpression(`(${sum})÷(1${unit})`)));
      if (other || !result || result.lte(0) || !terminates(result)) return null;
      shape.measures[measure!] = printNumber(result) + unit;
      return { entries: [printNumber(result)], step: `${sum}=${shape.measures[measure!]}` };
    },
  ],
];
