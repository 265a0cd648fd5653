import { compareText, MAX_SESSION_QUESTIONS, type Question } from '@notebook/domain';

/** One question's turn. It is `revealed` while the user judges it, and then `right` or `wrong`. */
export interface Turn {
  questionId: string;
  /** Made with the session, so however often a verdict is sent it is one attempt. */
  attemptId: string;
  typed: string;
  stage: 'asking' | 'revealed' | 'right' | 'wrong';
}

/** Plain JSON, kept on the phone until its last turn is over. */
export interface RedoSession {
  turns: Turn[];
  /** The current turn; past the last one, the summary. */
  at: number;
}

export const SESSION_KEY = 'redo-session.1';

/** The session that was interrupted last, with those before it. */
export interface KeptSessions extends RedoSession {
  earlier?: RedoSession[];
}

export function sessionId({ turns }: RedoSession): string | undefined {
  return turns[0]?.attemptId;
}

/** Latest first. */
export function sessionsIn(kept: KeptSessions | undefined): RedoSession[] {
  return kept ? [{ turns: kept.turns, at: kept.at }, ...(kept.earlier ?? [])] : [];
}

/** A session is kept until each question that it has left has been judged, there or in another. */
export function withSession(kept: KeptSessions | undefined, session: RedoSession): KeptSessions | undefined {
  const judged = new Set(session.turns.filter(isJudged).map(({ questionId }) => questionId));
  const others = sessionsIn(kept)
    .filter((other) => sessionId(other) !== sessionId(session))
    .map(({ turns, at }) => ({
      at,
      turns: turns.filter((turn, index) => index < at || isJudged(turn) || !judged.has(turn.questionId)),
    }));
  const [latest, ...earlier] = [session, ...others].filter((each) => turnsLeft(each).length > 0);
  return latest && { ...latest, earlier };
}

type Schedulable = Pick<Question, 'id' | 'nextDue' | 'createdAt'>;

export function mostOverdueFirst<Item extends Schedulable>(questions: readonly Item[]): Item[] {
  return [...questions].sort((a, b) => compareText(a.nextDue, b.nextDue) || compareText(a.createdAt, b.createdAt));
}

export function startSession(questions: readonly Schedulable[], newId: () => string): RedoSession {
  const turns = mostOverdueFirst(questions)
    .slice(0, MAX_SESSION_QUESTIONS)
    .map(({ id }): Turn => ({ questionId: id, attemptId: newId(), typed: '', stage: 'asking' }));
  return { turns, at: 0 };
}

export function isJudged({ stage }: Pick<Turn, 'stage'>): boolean {
  return stage === 'right' || stage === 'wrong';
}

/** The turns from the current one on that still lack a verdict. */
export function turnsLeft({ turns, at }: RedoSession): Turn[] {
  return turns.slice(at).filter((turn) => !isJudged(turn));
}

/** A change that names an earlier turn, or comes after the verdict, is stale and does nothing. */
export function changeTurn(
  session: RedoSession,
  attemptId: string,
  change: Partial<Pick<Turn, 'typed' | 'stage'>>,
): RedoSession {
  const current = session.turns[session.at];
  if (current?.attemptId !== attemptId || isJudged(current)) return session;
  return { ...session, turns: session.turns.map((turn) => (turn === current ? { ...turn, ...change } : turn)) };
}

export function overruleTurn(session: RedoSession, attemptId: string, correct: boolean): RedoSession {
  const stage = correct ? 'right' : 'wrong';
  return { ...session, turns: session.turns.map((turn) => (turn.attemptId === attemptId ? { ...turn, stage } : turn)) };
}

/** Leaving a turn without a verdict skips it. */
export function leaveTurn(session: RedoSession, attemptId: string): RedoSession {
  return session.turns[session.at]?.attemptId === attemptId ? { ...session, at: session.at + 1 } : session;
}
