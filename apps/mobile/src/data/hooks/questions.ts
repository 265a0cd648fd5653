import { type Attempt, dueQuestions, type Question, type Subject } from '@notebook/domain';
import { useMemo } from 'react';
import { countBySubject, filterQuestions } from '../questions/filter.ts';
import type { QuestionFilter, QuestionSummary, QuestionWithAttempts } from '../services/index.ts';
import { useData } from './provider.tsx';
import { useToday } from './session.ts';
import { useLive, useObserved } from './use-observed.ts';

/** Newest first, with no loading state. The filter need not be memoised. */
export function useQuestions(filter: QuestionFilter = {}): readonly QuestionSummary[] {
  const all = useLive(useData().questions.all);
  const filterJson = JSON.stringify(filter);
  return useMemo(() => (filterJson === '{}' ? all : filterQuestions(all, JSON.parse(filterJson))), [all, filterJson]);
}

export function useSubjectCounts(filter: Omit<QuestionFilter, 'subject'> = {}): Record<Subject, number> {
  const questions = useQuestions(filter);
  return useMemo(() => countBySubject(questions), [questions]);
}

/** All that are due today, most overdue first. */
export function useDueQuestions(): readonly QuestionSummary[] {
  const all = useQuestions();
  const today = useToday();
  return useMemo(() => dueQuestions([...all].reverse(), today), [all, today]);
}

function useQuestionWithAttempts(id: string): QuestionWithAttempts | null | undefined {
  const { questions } = useData();
  return useObserved(useMemo(() => questions.observe(id), [questions, id]));
}

/** Undefined while it loads; null if it is gone. */
export function useQuestion(id: string): Question | null | undefined {
  const found = useQuestionWithAttempts(id);
  return found ? found.question : found;
}

/** Oldest first; undefined while they load or if the question is gone. */
export function useAttempts(questionId: string): Attempt[] | undefined {
  return useQuestionWithAttempts(questionId)?.attempts;
}

/** For those drafts or grade items that are in the notebook, their question's id. */
export function useSavedIds(sourceIds: readonly string[]): ReadonlyMap<string, string> {
  const { questions } = useData();
  useLive(questions.all);
  const saved = new Map<string, string>();
  for (const sourceId of sourceIds) {
    const id = questions.savedId(sourceId);
    if (id) saved.set(sourceId, id);
  }
  return saved;
}
