import { evaluate } from '../maths/evaluate.ts';
import { operation, type Statement } from '../maths/expression.ts';
import { attempt } from '../maths/undecidable.ts';
import {
  add,
  coefficientsOf,
  constant,
  divide,
  equal,
  multiply,
  negate,
  subtract,
  type Value,
} from '../maths/value.ts';
import { expandedTerms } from '../steps/working-out.ts';
import { bracketSlips, numberSlip, replaySlips } from './arithmetic-slips.ts';
import type { Slip } from './slips.ts';

/** The slip that leads from a linear equation, or the boundary of an inequality, to this wrong root. */
export function linearSlip({ sides }: Statement, unknown: string, given: Value): Slip | null {
  const difference = operation('-', sides[0]!, sides[1]!);
  const [rest, slope] = coefficientsOf(evaluate(difference), unknown) as [Value, Value];
  const total = negate(rest);
  const root = divide(total, slope);
  if (equal(root, given)) return 'wrong-form';
  const isSolvedByGiven = (value: Value): boolean => {
    const [offset = [], factor = []] = coefficientsOf(value, unknown);
    return factor.length > 0 && add(offset, multiply(factor, given)).length === 0;
  };

  const withSignKept = expandedTerms(difference).map((term) =>
    subtract(evaluate(difference), multiply([term], constant(2))),
  );
  if (!equal(negate(root), given) && withSignKept.some(isSolvedByGiven)) return 'moved-term-sign';
  const inBrackets: typeof bracketSlips = (node) => (node === difference ? [] : bracketSlips(node));
  const bracket = replaySlips(difference, [inBrackets], (changed) => isSolvedByGiven(evaluate(changed)));
  if (bracket) return bracket;
  const undivided = [total, multiply(total, slope), subtract(total, slope), attempt(() => divide(slope, total))];
  const hasCoefficient = !equal(multiply(slope, slope), constant(1));
  return hasCoefficient && undivided.some((value) => value && equal(value, given))
    ? 'coefficient-not-divided'
    : numberSlip(root, given);
}
