import { useMemo } from 'react';
import { type QuestionSummary, useLocalState } from '../../data/index.ts';
import { type KeptSessions, type RedoSession, SESSION_KEY, sessionsIn, turnsLeft } from './session.ts';

/** The latest kept session that has yet to ask any of these questions. */
export function useInterruptedRedo(questions: readonly QuestionSummary[]): RedoSession | undefined {
  const [kept] = useLocalState<KeptSessions>(SESSION_KEY);
  return useMemo(
    () =>
      sessionsIn(kept).find((session) => {
        const waiting = new Set(turnsLeft(session).map(({ questionId }) => questionId));
        return questions.some(({ id }) => waiting.has(id));
      }),
    [kept, questions],
  );
}
