import { ApiError, ERROR_STATUS, isPremium, type Plan, type Receipt } from '@notebook/domain';
import { BehaviorSubject, type Subscription } from 'rxjs';
import { type Live, type Services, UnreachableError } from '../../data/services/index.ts';
import { Chore } from '../../data/support/chore.ts';
import type { PurchaseOutcome, PurchaseService } from '../../ports/index.ts';

const ASK_TIMEOUT_MS = 8000;

/** Carries purchases from the store to the API. The store keeps each until it has arrived, so a restart loses none. */
export interface StoreLink {
  /** Rejects only if there is no store. */
  connect(): Promise<void>;
  /** Asks the API first, and sells nothing to an account that has just subscribed on another phone. */
  purchase(plan: Plan): Promise<PurchaseOutcome | { status: 'subscribed' }>;
  /** True while a paid purchase waits for the API. */
  undelivered: Live<boolean>;
  /** Delivers what is waiting, now and after any later failure, with back-off, until `lifetime` ends. */
  keepDelivering(lifetime: Subscription): Pick<Chore, 'run'>;
}

/** Whether a failed delivery may succeed if it is simply repeated. */
export function isPassing(error: unknown): boolean {
  if (error instanceof ApiError) {
    return ERROR_STATUS[error.code] >= 500 || error.code === 'too-many-requests' || error.code === 'purchase-pending';
  }
  return error instanceof UnreachableError;
}

export function linkStore(
  purchases: PurchaseService,
  { api, account, session }: Pick<Services, 'api' | 'account' | 'session'>,
  userId: string,
): StoreLink {
  const undelivered = new BehaviorSubject(false);

  async function deliver(receipt: Receipt): Promise<void> {
    if (session.state.value !== 'signed-in') throw new ApiError('signed-out', 'A receipt waits for an account');
    try {
      account.setEntitlement(await api.redeemReceipt({ body: receipt }));
    } catch (error) {
      if (isPassing(error) && !undelivered.value) undelivered.next(true);
      throw error;
    }
  }

  async function deliverWaiting(): Promise<void> {
    await purchases.start(userId, deliver).catch((error: unknown) => {
      if (isPassing(error)) throw error;
    });
    undelivered.next(false);
  }

  async function isSubscribed(): Promise<boolean> {
    try {
      const { entitlement, serverTime } = await api.account({ timeoutMs: ASK_TIMEOUT_MS });
      account.setEntitlement(entitlement);
      return isPremium(entitlement, Date.parse(serverTime));
    } catch (error) {
      if (isPassing(error)) return account.standing.value.premium;
      throw error;
    }
  }

  return {
    undelivered,
    purchase: async (plan) => ((await isSubscribed()) ? { status: 'subscribed' } : purchases.purchase(plan)),
    connect: () =>
      purchases.start(userId, deliver).catch((error: unknown) => {
        if (!(error instanceof ApiError || error instanceof UnreachableError)) throw error;
      }),
    keepDelivering(lifetime) {
      const delivery = new Chore(lifetime, deliverWaiting);
      lifetime.add(undelivered.subscribe((waiting) => waiting && delivery.run()));
      void delivery.run();
      return delivery;
    },
  };
}
