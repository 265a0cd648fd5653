import { useMemo, useRef, useState } from 'react';
import { newId, type QuestionSummary, useData, useQuestions, useToday } from '../../data/index.ts';
import { useDescribeError } from '../../i18n/index.ts';
import type { ScreenParams } from '../../navigation/routes.ts';
import { useToast } from '../../ui/index.ts';
import { type RedoSession, SESSION_KEY, sessionId, sessionsIn, startSession, withSession } from './session.ts';

export interface Redoing {
  session: RedoSession;
  /** False for a single question, which leaves nothing to come back to. */
  resumable: boolean;
  /** What was asked for, or is due, and has had no turn since the screen opened. */
  unasked: readonly QuestionSummary[];
  update(change: (session: RedoSession) => RedoSession): void;
  startRound(questions: readonly QuestionSummary[]): void;
}

/** Takes up an interrupted session, or starts one on the questions named, or else on those that are due. */
export function useRedoSession({ questionIds, resumeId }: ScreenParams['Redo'] = {}): Redoing {
  const { localState } = useData();
  const toast = useToast();
  const describe = useDescribeError();
  const today = useToday();
  const all = useQuestions();
  const pool = useMemo(() => {
    const wanted = questionIds && new Set(questionIds);
    return all.filter(({ id, nextDue }) => (wanted ? wanted.has(id) : nextDue <= today));
  }, [all, questionIds, today]);

  const resumable = questionIds?.length !== 1;
  const [session, setSession] = useState(
    () =>
      sessionsIn(localState.get(SESSION_KEY)).find((kept) => sessionId(kept) === resumeId) ?? startSession(pool, newId),
  );
  const [earlier, setEarlier] = useState<RedoSession[]>([]);
  const latest = useRef(session);

  function show(next: RedoSession): void {
    latest.current = next;
    setSession(next);
  }

  const asked = new Set([...earlier, session].flatMap(({ turns }) => turns.map(({ questionId }) => questionId)));
  return {
    session,
    resumable,
    unasked: pool.filter(({ id }) => !asked.has(id)),
    update(change) {
      const next = change(latest.current);
      show(next);
      if (!resumable) return;
      localState
        .set(SESSION_KEY, withSession(localState.get(SESSION_KEY), next))
        .catch((error: unknown) => toast({ message: describe(error) }));
    },
    startRound(questions) {
      setEarlier([...earlier, session]);
      show(startSession(questions, newId));
    },
  };
}
