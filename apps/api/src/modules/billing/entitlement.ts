import { type Entitlement, isPremium, NO_ENTITLEMENT } from '@notebook/domain';
import type { Database } from '../../db/database.ts';

/** The user's subscription that gives access longest or, if none gives any, the one that ended last. */
export async function entitlementOf(db: Database, userId: string, nowMs: number): Promise<Entitlement> {
  const held = await db
    .selectFrom('subscriptions')
    .select(['plan', 'status', 'expiresAt', 'willRenew'])
    .where('userId', '=', userId)
    .where('replaced', '=', false)
    .orderBy('expiresAt', 'desc')
    .execute();
  const current = held.find((subscription) => isPremium(subscription, nowMs));
  return current ?? { ...(held[0] ?? NO_ENTITLEMENT), status: 'expired', willRenew: false };
}
