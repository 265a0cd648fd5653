import { addDays, type Day, type Difficulty, type ErrorType, type Mastery } from '@notebook/domain';
import type { QuestionFilter } from '../../data/index.ts';

export const PERIODS = ['any', 'today', 'week', 'month', 'term', 'earlier'] as const;
export type Period = (typeof PERIODS)[number];

/** What the chips hold. An empty list filters nothing. */
export interface Chips {
  difficulties: readonly Difficulty[];
  errorTypes: readonly ErrorType[];
  masteries: readonly Mastery[];
  sources: readonly string[];
  tags: readonly string[];
  period: Period;
}

export const NO_CHIPS: Chips = {
  difficulties: [],
  errorTypes: [],
  masteries: [],
  sources: [],
  tags: [],
  period: 'any',
};

const PERIOD_DAYS = { today: 1, week: 7, month: 30, term: 183 } as const;

function savedWithin(period: Period, today: Day): QuestionFilter {
  if (period === 'any') return {};
  if (period === 'earlier') return { savedTo: addDays(today, -PERIOD_DAYS.term) };
  return { savedFrom: addDays(today, 1 - PERIOD_DAYS[period]) };
}

/** Holds only the parts that narrow the list, so it has no keys when nothing does. */
export function filterOf({ period, ...lists }: Chips, search: string, today: Day): QuestionFilter {
  const given = Object.entries({ ...lists, search: search.trim() }).filter(([, value]) => value.length > 0);
  return { ...Object.fromEntries(given), ...savedWithin(period, today) };
}
