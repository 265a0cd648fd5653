import { PRODUCT_IDS } from '@notebook/domain';

const phase = (formattedPrice, billingPeriod) => ({
  formattedPrice,
  billingPeriod,
  priceAmountMicros: formattedPrice === 'Free' ? '0' : '1000000',
  billingCycleCount: formattedPrice === 'Free' ? 1 : 0,
});
const googleOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});

const CATALOGUE = {
  apple: [
    {
      id: PRODUCT_IDS.year,
      displayPrice: '¥168',
      subscriptionOffers: [
        { type: 'promotional', paymentMode: 'free-trial', period: { unit: 'month', value: 1 }, periodCount: 1 },
        { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 }, periodCount: 1 },
      ],
    },
    { id: PRODUCT_IDS.week, displayPrice: '¥8', subscriptionOffers: null },
  ].map((product) => ({ ...product, type: 'subs', platform: 'ios', subscriptionGroupIdIOS: 'premium' })),
  google: [
    {
      id: PRODUCT_IDS.year,
      displayPrice: 'Free',
      subscriptionOffers: [
        googleOffer('year-plain', phase('¥168', 'P1Y')),
        googleOffer('year-trial', phase('Free', 'P1W'), phase('¥168', 'P1Y')),
      ],
    },
    { id: PRODUCT_IDS.week, displayPrice: '¥8', subscriptionOffers: [googleOffer('week-plain', phase('¥8', 'P1W'))] },
  ].map((product) => ({ ...product, type: 'subs', platform: 'android' })),
};

/** react-native-iap as its types and source describe it. `answer` is what the user does on the next sheet. */
export function fakeStore(store) {
  const onPurchase = [];
  const onError = [];
  const finished = new Set();
  const withState = (purchase) =>
    store === 'google' ? { ...purchase, isAcknowledgedAndroid: finished.has(purchase.id) } : { ...purchase };

  const fake = {
    present: true,
    hadTrial: false,
    answer: 'purchased',
    requests: [],
    purchases: [],
    finished,
    announce(purchase) {
      for (const listener of onPurchase) listener(withState(purchase));
    },
    add(productId, purchaseState = 'purchased') {
      const id = String(fake.purchases.length + 1);
      fake.purchases.push({ id, productId, purchaseState, purchaseToken: `token-${id}` });
      return fake.purchases.at(-1);
    },
    library: {
      initConnection: async () => fake.present,
      purchaseUpdatedListener: (listener) => onPurchase.push(listener),
      purchaseErrorListener: (listener) => onError.push(listener),
      isEligibleForIntroOfferIOS: async () => !fake.hadTrial,
      fetchProducts: async ({ skus }) =>
        CATALOGUE[store]
          .filter(({ id }) => skus.includes(id))
          .map((product) => ({
            ...product,
            subscriptionOffers: product.subscriptionOffers?.filter(
              (offer) => !(fake.hadTrial && offer.offerTokenAndroid === 'year-trial'),
            ),
          })),
      async requestPurchase({ request }) {
        fake.requests.push(request[store]);
        setImmediate(() => {
          if (fake.answer === 'downgraded') fake.announce(fake.purchases.at(-1));
          else if (typeof fake.answer === 'string')
            fake.announce(fake.add(request.apple?.sku ?? request.google.skus[0], fake.answer));
          else for (const listener of onError) listener(fake.answer);
        });
        return [];
      },
      finishTransaction: async ({ purchase }) => finished.add(purchase.id),
      getAvailablePurchases: async () => fake.purchases.map(withState),
      getPendingTransactionsIOS: async () => fake.purchases.filter(({ id }) => !finished.has(id)),
      restorePurchases: async () => {},
    },
  };
  return fake;
}
