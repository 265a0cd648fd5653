import type { Verdict } from './answers/setting.ts';
import type { Statement } from './maths/expression.ts';
import type { Notation } from './maths/print.ts';
import type { Variation } from './similar/vary.ts';
import type { Slip } from './slips/slips.ts';
import type { Demands } from './text/demands.ts';

export const KINDS = [
  'arithmetic',
  'remainder',
  'rounding',
  'estimate',
  'number-form',
  'ratio',
  'comparison',
  'operators',
  'blank',
  'extreme',
  'conversion',
  'linear',
  'quadratic',
  'system',
  'inequality',
  'expansion',
  'factoring',
  'substitution',
  'true-false',
  'choice',
  'several',
  'facts',
] as const;
export type Kind = (typeof KINDS)[number];

/** Picks the wording in the user's language. */
export type Say = (zh: string, en: string) => string;

export interface Task {
  parts: string[];
  /** The parts, parsed; none when any part does not parse, as with a blank for a sign. */
  statements: Statement[];
  /** The unknowns that have a blank of their own, as x has in `x=□`. */
  asked: string[];
  demands: Demands;
  notation: Notation;
  say: Say;
}

/** A question that calculation has decided. Its methods may give up, so they are called inside `attempt`. */
export interface Problem {
  kind: Kind;
  /** In plain text. */
  answer: string;
  steps(): string[];
  /** For a kind with more than one right answer. Null leaves it to the comparison with `answer`. */
  judge?(given: string): Verdict | null;
  /** The slip that leads to this wrong answer. */
  slipIn?(given: string): Slip | null;
  /** Whether a line of a pupil's working follows from the question. */
  follows?(line: Statement): boolean;
  /** The parts of a question of the same shape. */
  vary(variation: Variation): string[];
  /** Of a choice question: the same question without its options. */
  stem?: Problem;
}

/** Whether a claim or an option holds, and the working that shows it. */
export interface Check {
  isTrue: boolean;
  steps: string[];
}

/** Null, or giving up, means that the task is of another kind. */
export type Solver = (task: Task) => Problem | null;

export function onlyStatement({ statements }: Task): Statement | null {
  return statements.length === 1 ? statements[0]! : null;
}

/** The text with its blanks filled in reading order. */
export function filled(text: string, entries: readonly string[]): string {
  let next = 0;
  return text.replace(/□/g, () => entries[next++]!);
}
