import type { ProductSubscriptionAndroid, ProductSubscriptionIOS, SubscriptionOffer } from 'react-native-iap';

export interface Offer {
  /** What each period costs once any trial is over. */
  price: string;
  trialDays: number | null;
  /** Google's name for the offer, which a purchase must quote. */
  offerToken: string | null;
}

/** By the unit's first letter, as both Apple's names and ISO 8601 have it. */
const UNIT_DAYS: Record<string, number> = { d: 1, w: 7, m: 30, y: 365 };

const daysIn = (count: number, unit: string) => count * (UNIT_DAYS[unit.charAt(0).toLowerCase()] ?? 0);

/** Apple lists a product's trial whether or not this user may still have it. */
export function appleOffer(product: ProductSubscriptionIOS, mayHaveTrial: boolean): Offer {
  const trial = product.subscriptionOffers?.find(
    (offer) => offer.type === 'introductory' && offer.paymentMode === 'free-trial',
  );
  const days =
    trial?.period && mayHaveTrial ? daysIn(trial.period.value * (trial.periodCount || 1), trial.period.unit) : 0;
  return { price: product.displayPrice, trialDays: days || null, offerToken: null };
}

/** Google lists only what this user may have. The longest free trial is taken, or else the plain plan. */
export function googleOffer(product: ProductSubscriptionAndroid): Offer | null {
  const [best] = [...product.subscriptionOffers].sort(
    (a, b) => freeDays(b) - freeDays(a) || phasesOf(a).length - phasesOf(b).length,
  );
  // The product's own price is that of its first phase, which for a trial reads "Free".
  const renewal = best && phasesOf(best).at(-1);
  if (!best?.offerTokenAndroid || !renewal) return null;
  return { price: renewal.formattedPrice, trialDays: freeDays(best) || null, offerToken: best.offerTokenAndroid };
}

const phasesOf = (offer: SubscriptionOffer) => offer.pricingPhasesAndroid?.pricingPhaseList ?? [];

function freeDays(offer: SubscriptionOffer): number {
  const free = phasesOf(offer).find((phase) => Number(phase.priceAmountMicros) === 0);
  if (!free) return 0;
  const parts = free.billingPeriod.match(/\d+[DWMY]/g) ?? [];
  const days = parts.reduce((sum, part) => sum + daysIn(Number.parseInt(part, 10), part.slice(-1)), 0);
  return days * (free.billingCycleCount || 1);
}
