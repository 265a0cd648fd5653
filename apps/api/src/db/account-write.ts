import { ApiError, type Day, dayIn, type Instant, toInstant } from '@notebook/domain';
import { type Expression, sql } from 'kysely';
import { Turns } from '../turns.ts';
import type { Database } from './database.ts';
import { precompile } from './prepared.ts';

/** Carries `userId:revision` when a write commits. */
export const REVISION_CHANNEL = 'account_revision';

/** A transaction that holds its account's lock. */
export interface AccountWrite {
  db: Database;
  userId: string;
  grade: number | null;
  nowMs: number;
  now: Instant;
  /** In the account's time zone. */
  today: Day;
  /** The latest that has been given out. */
  revision(): number;
  /** For a row that phones should pull. */
  nextRevision(): number;
}

export class AccountGoneError extends ApiError {
  constructor() {
    super('signed-out', 'This account has been deleted');
  }
}

const lockUser = precompile((db, userId: Expression<string>) =>
  db
    .selectFrom('users')
    .select(['revision', 'timeZone', 'grade'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate(),
);

const announceRevision = precompile((db, userId: Expression<string>, revision: Expression<number>) =>
  db
    .updateTable('users')
    .set({ revision })
    .where('id', '=', userId)
    .returning(sql`pg_notify(${sql.lit(REVISION_CHANNEL)}, id || ':' || revision)`.as('notified')),
);

/** Within a process an account's writes wait here, where waiting holds no connection that another account could use. */
const writers = new Turns(1);

/**
 * An account's writes take turns. So revisions commit in order and a pull never skips one,
 * and a limit that was checked still holds when its row is written.
 */
export async function writeAccount<Result>(
  { db, now }: { db: Database; now: () => number },
  userId: string,
  write: (account: AccountWrite) => Promise<Result>,
): Promise<Result> {
  const endTurn = await writers.take(userId);
  const written = db.transaction().execute(async (transaction) => {
    const [user] = await lockUser(transaction, userId);
    if (!user) throw new AccountGoneError();

    let { revision } = user;
    const nowMs = now();
    const result = await write({
      db: transaction,
      userId,
      grade: user.grade,
      nowMs,
      now: toInstant(nowMs),
      today: dayIn(user.timeZone, nowMs),
      revision: () => revision,
      nextRevision: () => ++revision,
    });
    if (revision !== user.revision) await announceRevision(transaction, userId, revision);
    return result;
  });
  return written.finally(endTurn);
}
