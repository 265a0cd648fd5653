import type { Subject } from '@notebook/domain';
import type { Question } from '../text/read-question.ts';

export type Verdict = 'right' | 'wrong' | 'unsure';

/** What an answer is compared in the light of. */
export interface Setting {
  question: Question;
  subject?: Subject | undefined;
  /** The expected answer was calculated from the question, so everything that the question asks is known. */
  calculated: boolean;
}

/** Compares one form of answer. Null when the expected answer is of another form. */
export type Comparer = (expected: string, given: string, setting: Setting) => Verdict | null;

export const rightIf = (isRight: boolean): Verdict => (isRight ? 'right' : 'wrong');

export function allOf(verdicts: readonly Verdict[]): Verdict {
  return (['wrong', 'unsure'] as const).find((verdict) => verdicts.includes(verdict)) ?? 'right';
}

export function anyOf(verdicts: readonly Verdict[]): Verdict {
  return (['right', 'unsure'] as const).find((verdict) => verdicts.includes(verdict)) ?? 'wrong';
}

export const blanksIn = (text: string): number => text.split('□').length - 1;

export const asksForOrder = ({ heading, text }: Question): boolean =>
  /顺序|排序|排列|排一排|依次|分别|[从由][大小]到[大小]|order|respectively/i.test(heading + text);
