import { type Entitlement, isPremium, NO_ENTITLEMENT } from '@notebook/domain';
import { type Expression, sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { precompile } from '../../db/prepared.ts';

const readHeld = precompile((db, userId: Expression<string>) =>
  db
    .selectFrom('subscriptions')
    .select(['plan', 'status', 'expiresAt', 'willRenew'])
    .where('userId', '=', userId)
    .where('replaced', '=', sql.lit(false))
    .orderBy('expiresAt', 'desc'),
);

/** The user's subscription that gives access longest or, if none gives any, the one that ended last. */
export async function entitlementOf(db: Database, userId: string, nowMs: number): Promise<Entitlement> {
  const held = await readHeld(db, userId);
  const current = held.find((subscription) => isPremium(subscription, nowMs));
  return current ?? { ...(held[0] ?? NO_ENTITLEMENT), status: 'expired', willRenew: false };
}
