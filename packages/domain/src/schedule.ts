import { addDays } from './calendar.ts';
import type { Attempt, Progress } from './entities/question.ts';
import type { Day } from './primitives.ts';

const INTERVAL_DAYS = [1, 3, 7, 14] as const;
export const MASTERY_STREAK = 3;
export const MAX_SESSION_QUESTIONS = 20;

/** A new question is due on the day it was saved. */
export function firstProgress(createdOn: Day): Progress {
  return { mastery: 'new', streak: 0, nextDue: createdOn };
}

/** Of a question that has been redone at least once. */
export function masteryAt(streak: number): Progress['mastery'] {
  return streak >= MASTERY_STREAK ? 'mastered' : 'learning';
}

export function afterAttempt(
  before: Progress,
  { correct, answeredOn }: Pick<Attempt, 'correct' | 'answeredOn'>,
): Progress {
  if (!correct) return { mastery: 'learning', streak: 0, nextDue: addDays(answeredOn, 1) };
  const streak = before.streak + 1;
  const intervalDays = INTERVAL_DAYS[Math.min(streak, INTERVAL_DAYS.length) - 1]!;
  return {
    mastery: masteryAt(streak),
    streak,
    nextDue: addDays(answeredOn, intervalDays),
  };
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Oldest first. The id breaks ties, so the order is the same wherever the attempts meet. */
export function inAnswerOrder(attempts: readonly Attempt[]): Attempt[] {
  return [...attempts].sort((a, b) => compareText(a.answeredAt, b.answeredAt) || compareText(a.id, b.id));
}

/** The redos themselves, oldest first, each with the last verdict that it was given. */
export function redosIn(attempts: readonly Attempt[]): Attempt[] {
  const ordered = inAnswerOrder(attempts);
  const overruled = new Map(ordered.map(({ overrules, correct }) => [overrules, correct]));
  return ordered
    .filter(({ overrules }) => !overrules)
    .map((redo) => (overruled.has(redo.id) ? { ...redo, correct: overruled.get(redo.id)! } : redo));
}

export function foldProgress(createdOn: Day, attempts: readonly Attempt[]): Progress {
  return redosIn(attempts).reduce(afterAttempt, firstProgress(createdOn));
}

/** Those due today or earlier, most overdue first. */
export function dueQuestions<Item extends Pick<Progress, 'nextDue'>>(questions: readonly Item[], today: Day): Item[] {
  return questions.filter(({ nextDue }) => nextDue <= today).sort((a, b) => compareText(a.nextDue, b.nextDue));
}
