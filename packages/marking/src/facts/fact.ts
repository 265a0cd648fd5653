import type { Time } from '../answers/compare-times.ts';
import type { Verdict } from '../answers/setting.ts';
import type { Say } from '../problem.ts';
import { fromChineseNumeral } from '../text/chinese-numerals.ts';

/** What the earlier clauses of a sentence have named, for "its" and "also" to refer to. */
export interface Topic {
  /** The number being talked about. */
  number?: string;
  digit?: { value: string; power: number };
  list?: number[];
  /** The sum whose result is talked about. */
  formula?: string;
  /** A formula with a box for one digit, and the digits that meet the last condition. */
  hidden?: { formula: string; fits: number[] };
  law?: [name: string, zh: string, en: string] | null;
  shape?: { kind: string; measures: Record<string, string> };
  sides?: [string, string];
  /** The angles known so far. An isosceles triangle's second is at its base. */
  triangle?: { kind: string | undefined; angles: number[] };
  /** The seconds that the last hand named takes for one mark, those of the last move, and whether a blank followed. */
  clock?: { pace: number; seconds: number; isAsked: boolean };
  times?: [start: Time, end: Time];
  /** The piles named so far, and whether a blank has asked for their worth. */
  money?: { piles: string[]; isCounted: boolean };
}

/** What a clause's blanks hold, and why. */
export interface Filling {
  entries: (string | number)[];
  step?: string;
  /** For an entry that is more than a count or the name of a place. */
  judge?(given: string): Verdict;
}

/** Null, or giving up, means that the clause only looks like this fact. */
export type Fact = [pattern: string, fill: (found: string[], topic: Topic, say: Say) => Filling | null];

export const countOf = (word: string): number => Number(fromChineseNumeral(word) ?? word);
