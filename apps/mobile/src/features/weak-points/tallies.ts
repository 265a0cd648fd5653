import { addDays, clamp, type Day, daysBetween, type Mastery, masteryAt } from '@notebook/domain';
import type { QuestionSummary } from '../../data/services/index.ts';
import { outcomesOf } from '../../data/store/history.ts';

export type Tallied = Pick<QuestionSummary, 'id' | 'mastery' | 'nextDue' | 'createdOn' | 'history' | 'slip'>;

/** One bar of a chart. */
export interface Tally<Key> {
  key: Key;
  total: number;
  counts: Record<Mastery, number>;
  /** What tapping it redoes: those not yet mastered, or all of them once they are. */
  redoIds: string[];
}

/** As many as fit across a small phone at a thumb's width each. */
const COLUMNS = 6;
const MAX_STEP_DAYS = 30;

export function tally<Key>(
  key: Key,
  questions: readonly Tallied[],
  masteries = questions.map(({ mastery }) => mastery),
): Tally<Key> {
  const counts = { new: 0, learning: 0, mastered: 0 };
  for (const mastery of masteries) counts[mastery] += 1;
  const weak = questions.filter(({ mastery }) => mastery !== 'mastered');
  return { key, total: questions.length, counts, redoIds: (weak.length > 0 ? weak : questions).map(({ id }) => id) };
}

export function unmastered({ total, counts }: Tally<unknown>): number {
  return total - counts.mastered;
}

/** The group with the most left to master comes first. A question counts under each of its keys. */
export function tallyBy<Item extends Tallied, Key>(
  questions: readonly Item[],
  keysOf: (question: Item) => readonly Key[],
): Tally<Key>[] {
  const groups = new Map<Key, Item[]>();
  for (const question of questions) {
    for (const key of keysOf(question)) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key)!.push(question);
    }
  }
  return [...groups]
    .map(([key, group]) => tally(key, group))
    .sort((a, b) => unmastered(b) - unmastered(a) || b.total - a.total);
}

export function repeatedSlips(questions: readonly Tallied[]): Tally<string>[] {
  return tallyBy(questions, ({ slip }) => (slip ? [slip] : [])).filter(({ total }) => total > 1);
}

/** Today, with all that is overdue, and the days after it. A mastered question that falls due is redone too. */
export function comingUp(questions: readonly Tallied[], today: Day): Tally<Day>[] {
  return Array.from({ length: COLUMNS }, (_, ahead) => {
    const day = addDays(today, ahead);
    const due = questions.filter(({ nextDue }) => (ahead === 0 ? nextDue <= day : nextDue === day));
    return { ...tally(day, due), redoIds: due.map(({ id }) => id) };
  });
}

/** Days that end on today and reach back to the notebook's first, or about five months. */
function pastDays(questions: readonly Tallied[], today: Day): Day[] {
  const ageDays = questions.reduce((days, { createdOn }) => Math.max(days, daysBetween(createdOn, today)), 0);
  const stepDays = clamp(Math.floor(ageDays / (COLUMNS - 1)), 1, MAX_STEP_DAYS);
  return Array.from({ length: COLUMNS }, (_, column) => addDays(today, (column + 1 - COLUMNS) * stepDays));
}

/** The notebook as it stood at the end of each of some past days, replayed from its attempts. */
export function masteryOverTime(questions: readonly Tallied[], today: Day): Tally<Day>[] {
  const columns = pastDays(questions, today).map((day) => ({ day, held: [] as Tallied[], masteries: [] as Mastery[] }));
  for (const question of questions) {
    const outcomes = outcomesOf(question);
    let replayed = 0;
    let streak = 0;
    for (const { day, held, masteries } of columns) {
      if (day < question.createdOn) continue;
      for (; replayed < outcomes.length && outcomes[replayed]!.answeredOn <= day; replayed++) {
        streak = outcomes[replayed]!.correct ? streak + 1 : 0;
      }
      held.push(question);
      masteries.push(replayed === 0 ? 'new' : masteryAt(streak));
    }
  }
  return columns.map(({ day, held, masteries }) => tally(day, held, masteries));
}
