import type { Outcome, QuestionSummary } from '../services/index.ts';

/** Such as `2027-01-03W2027-01-04R`. Years of attempts then load as one short text a question. */
export function packHistory(outcomes: readonly Outcome[]): string {
  return outcomes.map(({ answeredOn, correct }) => answeredOn + (correct ? 'R' : 'W')).join('');
}

/** A question's attempts, oldest first. */
export function outcomesOf({ history }: Pick<QuestionSummary, 'history'>): Outcome[] {
  return (history.match(/[^RW]+[RW]/g) ?? []).map((packed) => ({
    answeredOn: packed.slice(0, -1),
    correct: packed.endsWith('R'),
  }));
}
