import { DAY_MS, PLANS, type Plan } from '@notebook/domain';
import type { DeliverReceipt, Product, PurchaseService, Secrets } from '../src/ports/index.ts';

const OFFERS: Record<Plan, { price: string; days: number; trialDays: number | null }> = {
  week: { price: '¥8.00', days: 7, trialDays: null },
  month: { price: '¥25.00', days: 30, trialDays: 3 },
  quarter: { price: '¥60.00', days: 91, trialDays: null },
  year: { price: '¥168.00', days: 365, trialDays: 7 },
};

const CHOICES = { buy: 'Buy', decline: 'Decline payment', ask: 'Ask a parent', cancel: 'Cancel' };
export type SheetChoice = keyof typeof CHOICES;

export interface StoreSheet {
  title: string;
  text: string;
  choices: Partial<Record<SheetChoice, string>>;
}

/** As JSON, this is the token that the dev API's receipt checker takes. */
interface Subscription {
  id: string;
  userId: string;
  plan: Plan;
  trial: boolean;
  expiresAtMs: number;
}

/** What a store knows of the phone's store account. It outlives the app's own accounts. */
interface Ledger {
  subscription: Subscription | null;
  state: 'awaiting-parent' | 'unfinished' | 'finished';
  hadTrial: boolean;
}

const LEDGER = 'dev-store';
/** While a secret of this name exists, the phone has no store. */
const UNAVAILABLE = 'dev-store-unavailable';

interface LocalStoreParts {
  secrets: Secrets;
  nowMs(): number;
  newId(): string;
  showSheet(sheet: StoreSheet): Promise<SheetChoice>;
}

export function createLocalPurchases({ secrets, nowMs, newId, showSheet }: LocalStoreParts): PurchaseService {
  let session: { userId: string; deliver: DeliverReceipt } | null = null;

  function started() {
    if (!session) throw new Error('The store has not been started');
    return session;
  }

  async function readLedger(): Promise<Ledger> {
    if ((await secrets.get(UNAVAILABLE)) !== null) throw new Error('This phone has no store');
    const stored = await secrets.get(LEDGER);
    return stored ? JSON.parse(stored) : { subscription: null, state: 'finished', hadTrial: false };
  }

  const writeLedger = (ledger: Ledger) => secrets.set(LEDGER, JSON.stringify(ledger));
  const isActive = ({ subscription, state }: Ledger) =>
    subscription !== null && state !== 'awaiting-parent' && nowMs() < subscription.expiresAtMs;

  function productOf(plan: Plan, { hadTrial }: Ledger): Product {
    return { plan, price: OFFERS[plan].price, trialDays: hadTrial ? null : OFFERS[plan].trialDays };
  }

  async function deliverAndFinish(ledger: Ledger): Promise<void> {
    await writeLedger({ ...ledger, state: 'unfinished' });
    await started().deliver({ store: 'apple', token: JSON.stringify(ledger.subscription) });
    await writeLedger({ ...ledger, state: 'finished' });
  }

  return {
    store: 'apple',

    async start(userId, deliver) {
      session = { userId, deliver };
      const ledger = await readLedger();
      // A parent who was asked has said yes by now.
      if (ledger.state !== 'finished') await deliverAndFinish(ledger);
    },

    async listProducts() {
      const ledger = await readLedger();
      return PLANS.map((plan) => productOf(plan, ledger));
    },

    async purchase(plan) {
      const { userId } = started();
      const before = await readLedger();
      const { price, trialDays } = productOf(plan, before);
      const trial = trialDays !== null;
      const terms = `${trial ? `${trialDays} days free, then ` : ''}${price} a ${plan}`;
      const choice = await showSheet({
        title: 'Development store',
        text: `${terms}. No money moves.`,
        choices: CHOICES,
      });
      if (choice === 'cancel') return { status: 'cancelled' };
      if (choice === 'decline') return { status: 'refused', message: 'Your payment method was declined.' };

      const expiresAtMs = nowMs() + (trialDays ?? OFFERS[plan].days) * DAY_MS;
      const subscription = { id: newId(), userId, plan, trial, expiresAtMs };
      const ledger: Ledger = { subscription, state: 'awaiting-parent', hadTrial: before.hadTrial || trial };
      await writeLedger(ledger);
      if (choice === 'ask') return { status: 'pending' };
      await deliverAndFinish(ledger);
      return { status: 'purchased' };
    },

    async restore() {
      const ledger = await readLedger();
      if (!isActive(ledger)) return 0;
      await deliverAndFinish(ledger);
      return 1;
    },

    hasActiveSubscription: async () => isActive(await readLedger()),

    async manage() {
      const { subscription } = await readLedger();
      const text = subscription
        ? `The ${subscription.plan} plan ends on ${new Date(subscription.expiresAtMs).toDateString()}. It never renews.`
        : 'There is no subscription.';
      await showSheet({ title: 'Development store', text, choices: { cancel: 'Done' } });
    },
  };
}
