import { useMemo, useRef, useState } from 'react';
import { newId, type QuestionSummary, useData, useQuestions, useToday } from '../../data/index.ts';
import { useDescribeError } from '../../i18n/index.ts';
import { useToast } from '../../ui/index.ts';
import { type RedoSession, SESSION_KEY, startSession, turnsLeft } from './session.ts';
import { useInterruptedRedo } from './use-interrupted-redo.ts';

export interface Redoing {
  session: RedoSession;
  /** False for a single question, which must not take the place of an interrupted session. */
  resumable: boolean;
  /** What was asked for, or is due, and has had no turn since the screen opened. */
  unasked: readonly QuestionSummary[];
  update(change: (session: RedoSession) => RedoSession): void;
  startRound(questions: readonly QuestionSummary[]): void;
}

/** With no ids it takes up the interrupted session, or else what is due. */
export function useRedoSession(questionIds: readonly string[] | undefined): Redoing {
  const { localState } = useData();
  const toast = useToast();
  const describe = useDescribeError();
  const today = useToday();
  const all = useQuestions();
  const interrupted = useInterruptedRedo(all) !== null;
  const pool = useMemo(() => {
    const wanted = questionIds && new Set(questionIds);
    return all.filter(({ id, nextDue }) => (wanted ? wanted.has(id) : nextDue <= today));
  }, [all, questionIds, today]);

  const resumable = questionIds?.length !== 1;
  const [session, setSession] = useState(() =>
    interrupted && !questionIds ? localState.get<RedoSession>(SESSION_KEY)! : startSession(pool, newId),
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
        .set(SESSION_KEY, turnsLeft(next).length > 0 ? next : undefined)
        .catch((error: unknown) => toast({ message: describe(error) }));
    },
    startRound(questions) {
      setEarlier([...earlier, session]);
      show(startSession(questions, newId));
    },
  };
}
