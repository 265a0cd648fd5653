import { evaluate } from './evaluate.ts';
import type { Relation, Statement } from './expression.ts';
import { type Notation, printValue } from './print.ts';
import { giveUp } from './undecidable.ts';
import { coefficientsOf, divide, negate, signOf, subtract, type Value } from './value.ts';

interface End {
  at: Value;
  closed: boolean;
}

/** A missing end is unbounded. */
export interface Interval {
  low?: End;
  high?: End;
}

export const REVERSED: Partial<Record<Relation, Relation>> = { '<': '>', '>': '<', '≤': '≥', '≥': '≤' };

/** Splits a chain such as 1<2x<5 into statements of two sides. */
export function linksOf({ sides, relations }: Statement): Statement[] {
  return relations.map((relation, index) => ({ sides: sides.slice(index, index + 2), relations: [relation] }));
}

/** The values that meet every one of some linear inequalities; null when none does. */
export function solveInequalities(statements: readonly Statement[], unknown: string): Interval | null {
  const interval: Interval = {};
  for (const { sides, relations } of statements.flatMap(linksOf)) {
    const relation = relations[0]!;
    const [rest, slope, ...higher] = coefficientsOf(subtract(evaluate(sides[0]!), evaluate(sides[1]!)), unknown);
    if (!REVERSED[relation] || !slope || higher.length > 0) giveUp('not a linear inequality');
    const side = '>≥'.includes(relation) === signOf(slope) > 0 ? 'low' : 'high';
    const end = { at: divide(negate(rest!), slope), closed: '≤≥'.includes(relation) };
    const known = interval[side];
    const tightening = known ? signOf(subtract(end.at, known.at)) * (side === 'low' ? 1 : -1) : 1;
    if (tightening > 0 || (tightening === 0 && !end.closed)) interval[side] = end;
  }
  const { low, high } = interval;
  if (!low || !high) return interval;
  const width = signOf(subtract(high.at, low.at));
  return width > 0 || (width === 0 && low.closed && high.closed) ? interval : null;
}

export function printInterval({ low, high }: Interval, unknown: string, notation: Notation = 'fraction'): string {
  const [from, to] = [low, high].map((end) => end && printValue(end.at, notation));
  const below = (end: End): string => (end.closed ? '≤' : '<');
  if (!high) return `${unknown}${low?.closed ? '≥' : '>'}${from}`;
  if (from === to) return `${unknown}=${to}`;
  return `${low ? from + below(low) : ''}${unknown}${below(high)}${to}`;
}
