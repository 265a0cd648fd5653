import { evaluate } from '../maths/evaluate.ts';
import { parseStatement } from '../maths/parse.ts';
import { attempt, giveUp } from '../maths/undecidable.ts';
import { divide, equal, subtract, symbolsOf, type Value } from '../maths/value.ts';
import type { Comparer } from './setting.ts';

const ASKS_FOR_A_FORM =
  /(?:顶点|一般|斜截|点斜|截距|交点|形)式|标准|[化写][成为]|表示|配方|\bform\b|in terms of|subject/i;

/** What the equation sets to zero, with no letter in a denominator and a first coefficient of 1. */
function curveOf(equation: string): Value {
  const { sides, relations } = parseStatement(equation.toLowerCase());
  if (relations.join() !== '=') giveUp('not one equation');
  const value = subtract(evaluate(sides[0]!), evaluate(sides[1]!));
  const first = value[0] ?? giveUp('an identity');
  const lowest = symbolsOf(value).map((name) => [name, Math.min(0, ...value.map(({ powers }) => powers[name] ?? 0))]);
  return divide(value, [{ ...first, powers: Object.fromEntries(lowest) }]);
}

const lettersOf = (curve: Value): string => symbolsOf(curve).join('').replace('π', '');

/** Equations in several letters, as of a line or a parabola, are one answer when one is a multiple of the other. */
export const compareEquations: Comparer = (expected, given, { question: { heading, text }, subject, calculated }) => {
  const wanted = !calculated && subject !== 'chemistry' && attempt(() => curveOf(expected));
  if (!wanted || !/^[a-z]{2,}$/.test(lettersOf(wanted))) return null;
  const stated = attempt(() => curveOf(given));
  if (!stated) return null;
  const mayRoundPi = (expected + given).includes('3.14');
  if (!equal(wanted, stated)) return lettersOf(wanted) === lettersOf(stated) && !mayRoundPi ? 'wrong' : 'unsure';
  const signsOf = (equation: string): string => [...equation.toLowerCase().replace(/[ +]/g, '')].sort().join('');
  return ASKS_FOR_A_FORM.test(heading + text) && signsOf(expected) !== signsOf(given) ? 'unsure' : 'right';
};
