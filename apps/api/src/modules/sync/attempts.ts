import { isDeepStrictEqual } from 'node:util';
import { type Attempt, attemptSchema, inAnswerOrder, toInstant } from '@notebook/domain';
import type { Expression, Insertable } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import { clampTime } from '../../db/clamp-time.ts';
import { anyOf } from '../../db/database.ts';
import { listOf, precompile, precompileInsert } from '../../db/prepared.ts';
import type { Tables } from '../../db/tables.ts';
import type { Batch, PushResult } from './batch.ts';
import { refoldProgress } from './questions.ts';

/** Clamping leaves times a little ahead. One further ahead was stored while the server's own clock was wrong. */
const CLAMPED_WITHIN_MS = 60_000;

/** Those with these ids, and all at these questions. */
const readHeld = precompile(
  (db, userId: Expression<string>, ids: Expression<string[]>, questionIds: Expression<string[]>) => {
    const own = db.selectFrom('attempts').select(attemptSchema.keyof().options).where('userId', '=', userId);
    return own
      .where('id', '=', anyOf(listOf('uuid', ids)))
      .unionAll(own.where('questionId', '=', anyOf(listOf('uuid', questionIds))));
  },
);

const readQuestions = precompile((db, userId: Expression<string>, ids: Expression<string[]>) =>
  db
    .selectFrom('questions')
    .select(['id', 'createdOn', 'deleted'])
    .where('userId', '=', userId)
    .where('id', '=', anyOf(listOf('uuid', ids))),
);

const insert = precompileInsert((db, rows: Insertable<Tables['attempts']>[]) => db.insertInto('attempts').values(rows));

/**
 * Attempts from the future are brought back a millisecond apart, so that they keep their order. Stored attempts never
 * change, so where one of those is still in the future, the new ones at its question are placed after it.
 */
function clampAttempts(attempts: Attempt[], stored: Attempt[], { now, nowMs, today }: AccountWrite): Attempt[] {
  const ahead = inAnswerOrder(stored.filter(({ answeredAt }) => answeredAt > now));
  const latestMs = new Map(ahead.map(({ questionId, answeredAt }) => [questionId, Date.parse(answeredAt)]));
  let clamped = 0;
  return inAnswerOrder(attempts).map((attempt) => {
    const afterMs = latestMs.get(attempt.questionId) ?? nowMs;
    const isMoved = attempt.answeredAt > now || afterMs > nowMs + CLAMPED_WITHIN_MS;
    return {
      ...attempt,
      answeredAt: isMoved ? toInstant(afterMs + ++clamped) : clampTime(attempt.answeredAt, now),
      answeredOn: clampTime(attempt.answeredOn, today),
    };
  });
}

/** Append-only. An attempt may come before its question; one at a deleted question is dropped. */
export async function pushAttempts(
  account: AccountWrite,
  { documents, refused }: Batch<Attempt>,
): Promise<PushResult<Attempt>> {
  const { db, userId } = account;
  const ids = documents.map(({ id }) => id);
  const questionIds = documents.map(({ questionId }) => questionId);
  const rows = await readHeld(db, userId, ids, questionIds);
  const questions = await readQuestions(db, userId, questionIds);

  const held = new Map(rows.map((attempt) => [attempt.id, attempt]));
  const deletedIds = new Set(questions.filter(({ deleted }) => deleted).map(({ id }) => id));
  const fresh: Attempt[] = [];
  for (const attempt of clampAttempts(documents, rows, account)) {
    if (held.has(attempt.id) || deletedIds.has(attempt.questionId)) continue;
    held.set(attempt.id, attempt);
    fresh.push(attempt);
  }
  if (fresh.length > 0) {
    const added = fresh.map((attempt) => ({ ...attempt, userId, revision: account.nextRevision() }));
    await insert(db, added);
    await refoldProgress(
      account,
      questions.filter(({ deleted }) => !deleted),
      held.values(),
    );
  }

  const conflicts = documents.flatMap((pushed) => {
    const attempt = held.get(pushed.id);
    return attempt && !isDeepStrictEqual(attempt, pushed) ? [attempt] : [];
  });
  return { conflicts, refused, missingKeys: [] };
}
