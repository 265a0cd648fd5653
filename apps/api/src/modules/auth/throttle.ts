import { ApiError, toInstant } from '@notebook/domain';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

export interface Rate {
  max: number;
  windowMs: number;
}

export interface Throttle extends Rate {
  key: string;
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

    const waitsMs = counted
      .filter(({ key, count }) => throttles.some((throttle) => throttle.key === key && count > throttle.max))
      .map(({ expiresAt }) => Date.parse(expiresAt) - nowMs);
    if (waitsMs.length > 0) {
      throw new ApiError('too-many-requests', 'Too many tries', Math.ceil(Math.max(...waitsMs) / 1000));
    }
  });
}

export async function refund(db: Database, throttles: Throttle[]): Promise<void> {
  // One row at a time, so that it cannot deadlock with `spend`.
  for (const { key } of throttles) {
    await db.updateTable('throttles').set({ count: sql`greatest(count - 1, 0)` }).where('key', '=', key).execute();
  }
}
