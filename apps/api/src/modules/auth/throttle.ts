import { ApiError, compareText, toInstant } from '@notebook/domain';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

export interface Rate {
  max: number;
  windowMs: number;
}

export interface Throttle extends Rate {
  name: string;
  key: string;
}

export class ThrottledError extends ApiError {
  readonly throttle: string;

  constructor(throttle: string, waitMs: number) {
    super('too-many-requests', 'Too many tries', Math.ceil(waitMs / 1000));
    this.throttle = throttle;
  }
}

/** Counts one use against every throttle, or refuses and counts none. The counts are shared by all processes. */
export function spend(db: Database, throttles: Throttle[], nowMs: number): Promise<void> {
  const over = sql`throttles.expires_at <= ${toInstant(nowMs)}`;
  return db.transaction().execute(async (transaction) => {
    const counted = await transaction
      .insertInto('throttles')
      .values(throttles.map(({ key, windowMs }) => ({ key, count: 1, expiresAt: toInstant(nowMs + windowMs) })))
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${over} then 1 else throttles.count + 1 end`,
          expiresAt: sql`case when ${over} then excluded.expires_at else throttles.expires_at end`,
        }),
      )
      .returningAll()
      .execute();

    for (const { key, count, expiresAt } of counted.sort((a, b) => compareText(b.expiresAt, a.expiresAt))) {
      const { name, max } = throttles.find((throttle) => throttle.key === key)!;
      if (count > max) throw new ThrottledError(name, Date.parse(expiresAt) - nowMs);
    }
  });
}

export async function refund(db: Database, throttles: Throttle[]): Promise<void> {
  // One row at a time, so that it cannot deadlock with `spend`.
  for (const { key } of throttles) {
    await db.updateTable('throttles').set({ count: sql`greatest(count - 1, 0)` }).where('key', '=', key).execute();
  }
}
