import type { Say } from '../kinds/problem.ts';
import { fromChineseNumeral } from '../text/chinese-numerals.ts';

/** What the earlier clauses of a sentence have named, for "its" and "also" to refer to. */
export interface Topic {
  /** The number being talked about. */
  number?: string;
  digit?: { value: string; power: number };
  pair?: [number, number];
  /** Money, in fen. */
  fen?: number;
  /** The digits that may stand in a box. */
  fitting?: number[];
  shape?: { length: number; width?: number; unit: string };
}

/** What a clause's blanks hold, and why. */
export interface Filling {
  entries: (string | number)[];
  step?: string;
}

/** Null, or giving up, means that the clause only looks like this fact. */
export type Fact = [pattern: string, fill: (found: string[], topic: Topic, say: Say) => Filling | null];

export const countOf = (word: string): number => Number(fromChineseNumeral(word) ?? word);
