import type { Entitlement, Plan } from '@notebook/domain';

/** A subscription as its store saw it at one moment. */
export interface Subscription {
  /** The user id that the app attached to the purchase, if it was made in the app. */
  buyerId: string | null;
  /** The id of an earlier purchase that this one has taken the place of. */
  replaces: string | null;
  plan: Plan;
  status: Entitlement['status'];
  /** When access ends unless it is renewed; in grace, the end of the grace period. */
  expiresAtMs: number;
  willRenew: boolean;
  /** Orders two views of one subscription. */
  asOfMs: number;
  /** Present while the store waits to hear that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/**
 * Receipts and notifications only name a purchase. Its state always comes from `lookUp`, so one that arrives late,
 * twice or out of order cannot bring an old state back. Failures are `ApiError`s.
 */
export interface SubscriptionStore {
  /** An id that lasts through renewals. */
  purchaseIdOfReceipt(token: string): Promise<string>;
  /** Null for a genuine notification about something else. */
  purchaseIdOfNotification(notification: StoreNotification): Promise<string | null>;
  /** `pending` while unpaid; `unknown` if the store holds no such purchase of one of our plans. */
  lookUp(purchaseId: string): Promise<Subscription | 'pending' | 'unknown'>;
}
