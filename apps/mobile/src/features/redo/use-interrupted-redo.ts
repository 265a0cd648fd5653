import { useMemo } from 'react';
import { type QuestionSummary, useLocalState } from '../../data/index.ts';
import { type RedoSession, SESSION_KEY, turnsLeft } from './session.ts';

/** Where the kept session stopped, if it has yet to ask any of these questions. */
export function useInterruptedRedo(questions: readonly QuestionSummary[]): { number: number; total: number } | null {
  const [session] = useLocalState<RedoSession>(SESSION_KEY);
  return useMemo(() => {
    if (!session) return null;
    const waiting = new Set(turnsLeft(session).map(({ questionId }) => questionId));
    return questions.some(({ id }) => waiting.has(id)) ? { number: session.at + 1, total: session.turns.length } : null;
  }, [session, questions]);
}
