import type { Plan, Receipt } from '@notebook/domain';

export interface Product {
  plan: Plan;
  /** As the store formats it, with its currency. */
  price: string;
  /** Null when the plan has no trial or this user has had one. */
  trialDays: number | null;
}

export type PurchaseOutcome =
  | { status: 'purchased' }
  /** Waiting for a parent's approval or a payment; nothing is granted yet. */
  | { status: 'pending' }
  /** A change of plan that starts when the present period ends. */
  | { status: 'scheduled' }
  | { status: 'cancelled' }
  | { status: 'refused'; message: string };

/** Hands a receipt to the API. Until it resolves the purchase stays unfinished, and the next `start` offers it again. */
export type DeliverReceipt = (receipt: Receipt) => Promise<void>;

export interface PurchaseService {
  /** The store whose receipts it delivers. */
  store: Receipt['store'];
  /** Connects to the store and delivers unfinished purchases. It may be called again. Rejects if there is no store. */
  start(userId: string, deliver: DeliverReceipt): Promise<void>;
  listProducts(): Promise<Product[]>;
  /** Rejects with the delivery's error when the store took the payment but `deliver` failed. */
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  /** Delivers the store account's current subscriptions, and resolves to how many there were. */
  restore(): Promise<number>;
  hasActiveSubscription(): Promise<boolean>;
  /** Opens the store's page for changing or cancelling. */
  manage(): Promise<void>;
}
