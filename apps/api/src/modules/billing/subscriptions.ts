import { DAY_MS, type Instant, idSchema, type Receipt, toInstant } from '@notebook/domain';
import type { Core } from '../../core.ts';
import type { Database } from '../../db/database.ts';
import { withLock } from '../../db/lock.ts';
import type { Subscription } from '../../ports/subscription-store.ts';

export interface Purchase {
  store: Receipt['store'];
  purchaseId: string;
}

const MIN_CHECK_INTERVAL_MS = 10 * 60_000;
/** The stores retry a failed payment for up to 60 days, and a pause lasts up to three months. */
export const MAY_COME_BACK_MS = 100 * DAY_MS;

function nextCheck({ status, expiresAtMs, willRenew }: Subscription, nowMs: number): Instant | null {
  if (status !== 'expired') {
    return toInstant(Math.min(Math.max(expiresAtMs, nowMs + MIN_CHECK_INTERVAL_MS), nowMs + DAY_MS));
  }
  return willRenew && nowMs < expiresAtMs + MAY_COME_BACK_MS ? toInstant(nowMs + DAY_MS) : null;
}

function heldAs(db: Database, { store, purchaseId }: Purchase): Promise<{ userId: string; asOf: Instant } | undefined> {
  return db
    .selectFrom('subscriptions')
    .select(['userId', 'asOf'])
    .where('store', '=', store)
    .where('purchaseId', '=', purchaseId)
    .executeTakeFirst();
}

async function firstLiveUser(db: Database, candidates: (string | null | undefined)[]): Promise<string | undefined> {
  const ids = candidates.flatMap((candidate) => idSchema.safeParse(candidate).data ?? []);
  if (ids.length === 0) return undefined;
  const live = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', ids)
    .where('deletedAt', 'is', null)
    .execute();
  return ids.find((id) => live.some((user) => user.id === id));
}

/**
 * Stores a view of a subscription unless a later one is held, and resolves to the one account that it serves: its
 * buyer's, else the one that already holds it or the purchase that it replaces, else the claimant's. So a deleted
 * account's purchase can be restored to a new one. With no such account, nothing is stored.
 */
export function recordSubscription(
  core: Pick<Core, 'db' | 'now'>,
  purchase: Purchase,
  subscription: Subscription,
  claimantId?: string,
): Promise<string | undefined> {
  const { buyerId, replaces, plan, status, willRenew } = subscription;
  const state = {
    plan,
    status,
    willRenew,
    expiresAt: toInstant(subscription.expiresAtMs),
    asOf: toInstant(subscription.asOfMs),
    checkAfter: nextCheck(subscription, core.now()),
  };
  const earlier = replaces ? { ...purchase, purchaseId: replaces } : undefined;

  return withLock(core.db, `purchase:${purchase.store}:${purchase.purchaseId}`, async (db) => {
    const held = await heldAs(db, purchase);
    const heldEarlier = earlier && (await heldAs(db, earlier));
    const isLatest = !held || state.asOf >= held.asOf;
    const userId = await firstLiveUser(db, [isLatest ? buyerId : null, held?.userId, heldEarlier?.userId, claimantId]);
    if (!userId) return undefined;

    await db
      .insertInto('subscriptions')
      .values({ ...purchase, ...state, userId })
      .onConflict((row) => row.columns(['store', 'purchaseId']).doUpdateSet({ ...(isLatest && state), userId }))
      .execute();
    if (earlier) {
      // Written even if the earlier purchase is not known yet, since its receipt may still be on the way.
      await db
        .insertInto('subscriptions')
        .values({ ...earlier, ...state, userId, replaced: true, checkAfter: null })
        .onConflict((row) => row.columns(['store', 'purchaseId']).doUpdateSet({ replaced: true, checkAfter: null }))
        .execute();
    }
    return userId;
  });
}
