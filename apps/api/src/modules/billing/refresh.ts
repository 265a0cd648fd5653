import { ApiError, type Receipt, toInstant } from '@notebook/domain';
import type { Core } from '../../core.ts';
import type { SubscriptionStore } from '../../ports/subscription-store.ts';
import { MAY_COME_BACK_MS, type Purchase, recordSubscription } from './subscriptions.ts';

export interface BillingDeps extends Pick<Core, 'db' | 'now' | 'log'> {
  /** A store that is left out is not offered. */
  stores?: Partial<Record<Receipt['store'], SubscriptionStore>>;
}

const RETRY_CHECK_MS = 60 * 60_000;

export function storeNamed({ stores }: BillingDeps, name: Receipt['store']): SubscriptionStore {
  const store = stores?.[name];
  if (!store) throw new ApiError('not-offered', 'This server sells nothing through that store');
  return store;
}

/** Asks the store for a purchase's present state and keeps it. */
export async function refreshPurchase(
  deps: BillingDeps,
  purchase: Purchase,
  claimantId?: string,
): Promise<{ ownerId: string | undefined } | 'pending' | 'unknown'> {
  const subscription = await storeNamed(deps, purchase.store).lookUp(purchase.purchaseId);
  if (typeof subscription === 'string') return subscription;
  const ownerId = await recordSubscription(deps, purchase, subscription, claimantId);
  if (ownerId) await subscription.acknowledge?.();
  return { ownerId };
}

/** Catches what notifications missed: each subscription is looked up daily, and when its period ends. */
export async function refreshDueSubscriptions(deps: BillingDeps, signal?: AbortSignal): Promise<void> {
  const { db, now, log } = deps;
  while (!signal?.aborted) {
    const purchase = await db
      .selectFrom('subscriptions')
      .select(['store', 'purchaseId'])
      .where('checkAfter', '<=', toInstant(now()))
      .orderBy('checkAfter')
      .limit(1)
      .executeTakeFirst();
    if (!purchase) return;

    const row = db.updateTable('subscriptions').where(({ and }) => and(purchase));
    await row.set({ checkAfter: toInstant(now() + RETRY_CHECK_MS) }).execute();
    const outcome = await refreshPurchase(deps, purchase).catch((err: unknown) => {
      log.warn({ err, store: purchase.store }, 'A subscription could not be checked with its store');
    });
    const givenUpBeforeMs = now() - (outcome === 'unknown' ? 0 : MAY_COME_BACK_MS);
    await row.where('expiresAt', '<=', toInstant(givenUpBeforeMs)).set({ checkAfter: null }).execute();
  }
}
