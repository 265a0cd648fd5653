import { PLANS, type Plan, PRODUCT_IDS, type Receipt } from '@notebook/domain';
import type * as Iap from 'react-native-iap';
import type { DeliverReceipt, PurchaseOutcome, PurchaseService } from '../../ports/index.ts';
import { appleOffer, googleOffer, type Offer } from './offers.ts';

export type StoreLibrary = Pick<
  typeof Iap,
  | 'deepLinkToSubscriptions'
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'initConnection'
  | 'isEligibleForIntroOfferIOS'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

interface StoreError {
  code?: `${Iap.ErrorCode}`;
  message: string;
}

const SKUS = Object.values(PRODUCT_IDS);

/** How long after Apple's sheet has closed a listener may still be about to answer. */
const LATE_ANSWER_MS = 1500;

const isPaid = (purchase: Iap.Purchase) => purchase.purchaseState === 'purchased' && SKUS.includes(purchase.productId);

export function createStorePurchases(iap: StoreLibrary, store: Receipt['store'], appId: string): PurchaseService {
  let session: { userId: string; deliver: DeliverReceipt } | null = null;
  let listening = false;
  /** The purchase whose sheet is open. The store answers on its listeners, never as a return value. */
  let sheet: { sku: string; close(outcome: Promise<PurchaseOutcome>): void } | null = null;
  const deliveries = new Map<string, Promise<void>>();

  function started() {
    if (!session) throw new Error('The store has not been started');
    return session;
  }

  /** A purchase is finished only once the API has it: until then the store keeps offering it. */
  async function deliverAndFinish(purchase: Iap.Purchase): Promise<void> {
    if (!purchase.purchaseToken) throw new Error('The store gave no receipt for this purchase');
    await started().deliver({ store, token: purchase.purchaseToken });
    if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
    // The user has what they paid for. If this fails, the next `start` meets the purchase again.
    await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => {});
  }

  /** A listener and `start` often meet the same purchase at once. */
  function deliver(purchase: Iap.Purchase): Promise<void> {
    const delivery =
      deliveries.get(purchase.id) ?? deliverAndFinish(purchase).finally(() => deliveries.delete(purchase.id));
    deliveries.set(purchase.id, delivery);
    return delivery;
  }

  /** One that the API refuses does not hold back the others. */
  async function deliverAll(purchases: Iap.Purchase[]): Promise<number> {
    const results = await Promise.allSettled(purchases.map(deliver));
    for (const result of results) if (result.status === 'rejected') throw result.reason;
    return results.length;
  }

  async function owned(): Promise<Iap.Purchase[]> {
    return (await iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true })).filter(isPaid);
  }

  async function unfinished(): Promise<Iap.Purchase[]> {
    if (store === 'apple') return (await iap.getPendingTransactionsIOS()).filter(isPaid);
    return (await owned()).filter((purchase) => !(purchase as Iap.PurchaseAndroid).isAcknowledgedAndroid);
  }

  async function offerFor(product: Iap.ProductOrSubscription): Promise<Offer | null> {
    if (product.type !== 'subs') return null;
    if (product.platform === 'android') return googleOffer(product);
    const group = product.subscriptionGroupIdIOS;
    return appleOffer(product, !!group && (await iap.isEligibleForIntroOfferIOS(group)));
  }

  async function offersFor(plans: readonly Plan[]): Promise<(Offer & { plan: Plan })[]> {
    const products = (await iap.fetchProducts({ skus: plans.map((plan) => PRODUCT_IDS[plan]), type: 'subs' })) ?? [];
    const offers = [];
    for (const plan of plans) {
      const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
      const offer = product && (await offerFor(product));
      if (offer) offers.push({ plan, ...offer });
    }
    return offers;
  }

  async function requestFor(plan: Plan): Promise<Iap.RequestSubscriptionPropsByPlatforms> {
    const sku = PRODUCT_IDS[plan];
    const { userId } = started();
    if (store === 'apple') return { apple: { sku, appAccountToken: userId } };

    const [offer] = await offersFor([plan]);
    if (!offer?.offerToken) throw new Error('The store does not sell this plan');
    // Apple swaps plans within their group. Google would charge for both unless told which one is replaced.
    const replaced = (await owned()).find(({ productId }) => productId !== sku);
    return {
      google: {
        skus: [sku],
        obfuscatedAccountId: userId,
        subscriptionOffers: [{ sku, offerToken: offer.offerToken }],
        purchaseToken: replaced?.purchaseToken,
        subscriptionProductReplacementParams: replaced && {
          oldProductId: replaced.productId,
          replacementMode: 'with-time-proration',
        },
      },
    };
  }

  async function outcomeOfPurchase(purchase: Iap.Purchase): Promise<PurchaseOutcome> {
    if (!isPaid(purchase)) return { status: 'pending' };
    await deliver(purchase);
    return { status: 'purchased' };
  }

  async function outcomeOfError({ code, message }: StoreError): Promise<PurchaseOutcome> {
    if (code === 'user-cancelled') return { status: 'cancelled' };
    if (code === 'deferred-payment' || code === 'pending') return { status: 'pending' };
    if (code === 'already-owned' && (await deliverAll(await owned())) > 0) return { status: 'purchased' };
    return { status: 'refused', message };
  }

  /** Apple answers a change that starts at the next renewal with the plan in force, which looks like its renewal. */
  async function outcomeOfSilence(): Promise<PurchaseOutcome> {
    await new Promise<void>((resolve) => setTimeout(resolve, LATE_ANSWER_MS));
    return { status: (await owned()).length > 0 ? 'scheduled' : 'pending' };
  }

  function listen(): void {
    iap.purchaseErrorListener((error) => sheet?.close(outcomeOfError(error)));
    iap.purchaseUpdatedListener(
      (purchase) => {
        const outcome = outcomeOfPurchase(purchase);
        if (sheet?.sku === purchase.productId) sheet.close(outcome);
        // A renewal or a parent's approval. If the API is down it stays unfinished, for the next `start`.
        else outcome.catch(() => {});
      },
      // Buying again what is already owned repeats its transaction, which would otherwise never be answered.
      { dedupeTransactionIOS: false },
    );
    listening = true;
  }

  return {
    store,

    async start(userId, deliverReceipt) {
      session = { userId, deliver: deliverReceipt };
      if (!listening) listen();
      if (!(await iap.initConnection())) throw new Error('This phone has no store');
      await deliverAll(await unfinished());
    },

    listProducts: async () =>
      (await offersFor(PLANS)).map(({ plan, price, trialDays }) => ({ plan, price, trialDays })),

    async purchase(plan) {
      started();
      if (sheet) throw new Error('Another purchase is still open');
      try {
        return await new Promise<PurchaseOutcome>((close) => {
          sheet = { sku: PRODUCT_IDS[plan], close };
          requestFor(plan)
            .then((request) => iap.requestPurchase({ type: 'subs', request }))
            // Apple's request lasts as long as its sheet. Google's ends as the sheet opens.
            .then(async () => store === 'apple' && close(await outcomeOfSilence()))
            .catch((error: StoreError) => close(outcomeOfError(error)));
        });
      } finally {
        sheet = null;
      }
    },

    async restore() {
      await iap.restorePurchases().catch((error: StoreError) => {
        // Apple asks for the password first. Without it, what the phone already knows can still be restored.
        if (error.code !== 'user-cancelled') throw error;
      });
      return deliverAll(await owned());
    },

    hasActiveSubscription: async () => (await owned()).length > 0,

    async manage() {
      const [current] = await owned();
      await iap.deepLinkToSubscriptions({ packageNameAndroid: appId, skuAndroid: current?.productId });
    },
  };
}
