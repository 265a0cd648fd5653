import { isDeepStrictEqual } from 'node:util';
import { type Attempt, attemptSchema, inAnswerOrder, toInstant } from '@notebook/domain';
import type { Expression } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import { clampTime } from '../../db/clamp-time.ts';
import { anyOf } from '../../db/database.ts';
import { precompile } from '../../db/prepared.ts';
import type { Batch, PushResult } from './batch.ts';
import { refoldProgress } from './questions.ts';

/** Clamping leaves times a little ahead. One further ahead was stored while the server's own clock was wrong. */
const CLAMPED_WITHIN_MS = 60_000;

const readHeld = precompile((db, userId: Expression<string>, ids: Expression<string[]>) =>
  db
    .selectFrom('attempts')
    .select(attemptSchema.keyof().options)
    .where('userId', '=', userId)
    .where('id', '=', anyOf(ids)),
);

const readQuestions = precompile((db, userId: Expression<string>, ids: Expression<string[]>) =>
  db
    .selectFrom('questions')
    .select(['id', 'createdOn', 'deleted'])
    .where('userId', '=', userId)
    .where('id', '=', anyOf(ids)),
);

const readAhead = precompile(
  (db, userId: Expression<string>, questionIds: Expression<string[]>, now: Expression<string>) =>
    db
      .selectFrom('attempts')
      .select(({ fn }) => ['questionId', fn.max('answeredAt').as('latest')])
      .where('userId', '=', userId)
      .where('questionId', '=', anyOf(questionIds))
      .where('answeredAt', '>', now)
      .groupBy('questionId'),
);

/**
 * Attempts from the future are brought back a millisecond apart, so that they keep their order. Stored attempts never
 * change, so where one of those is still in the future, the new ones at its question are placed after it.
 */
async function clampAttempts(attempts: Attempt[], { db, userId, now, nowMs, today }: AccountWrite): Promise<Attempt[]> {
  const ahead = await readAhead(
    db,
    userId,
    attempts.map(({ questionId }) => questionId),
    now,
  );
  const latestMs = new Map(ahead.map(({ questionId, latest }) => [questionId, Date.parse(latest)]));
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
  const rows = await readHeld(
    db,
    userId,
    documents.map(({ id }) => id),
  );
  const questions = await readQuestions(
    db,
    userId,
    documents.map(({ questionId }) => questionId),
  );

  const held = new Map(rows.map((attempt) => [attempt.id, attempt]));
  const deletedIds = new Set(questions.filter(({ deleted }) => deleted).map(({ id }) => id));
  const fresh: Attempt[] = [];
  for (const attempt of await clampAttempts(documents, account)) {
    if (held.has(attempt.id) || deletedIds.has(attempt.questionId)) continue;
    held.set(attempt.id, attempt);
    fresh.push(attempt);
  }
  if (fresh.length > 0) {
    const added = fresh.map((attempt) => ({ ...attempt, userId, revision: account.nextRevision() }));
    await db.insertInto('attempts').values(added).execute();
    await refoldProgress(
      account,
      questions.filter(({ deleted }) => !deleted),
    );
  }

  const conflicts = documents.flatMap((pushed) => {
    const attempt = held.get(pushed.id);
    return attempt && !isDeepStrictEqual(attempt, pushed) ? [attempt] : [];
  });
  return { conflicts, refused, missingKeys: [] };
}
