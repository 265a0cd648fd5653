import { z } from 'zod';
import { MAX } from '../bounds.ts';
import { daySchema, idSchema, instantSchema, textSchema } from '../primitives.ts';

/** As the phone names it. No name keeps a user out: see `dayIn`. */
export const timeZoneSchema = textSchema(64);

export const signInMethodSchema = z.enum(['phone', 'apple', 'google']);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

/** Who agreed to the policies: a user of 14 or more, or a younger one's guardian. */
export const consentSchema = z.enum(['self', 'guardian']);
export type Consent = z.infer<typeof consentSchema>;

export const policiesSchema = z.object({
  privacyUrl: z.string().nullable(),
  termsUrl: z.string().nullable(),
  /** Where an account's deletion can be asked for without the app. */
  deletionUrl: z.string().nullable(),
  icpNumber: z.string().nullable(),
});
export type Policies = z.infer<typeof policiesSchema>;

export const profileSchema = z.object({
  displayName: textSchema(MAX.nameLength),
  grade: z.int().min(1).max(12).nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = profileSchema.extend({
  id: idSchema,
  signInMethod: signInMethodSchema,
  /** Such as `138****5678`. */
  maskedPhone: z.string().nullable(),
  /** Taken from the phone at the first sign-in. It decides what "today" is. */
  timeZone: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const PLANS = ['week', 'month', 'quarter', 'year'] as const;
export type Plan = (typeof PLANS)[number];

/** The subscriptions' ids in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  week: 'premium.week',
  month: 'premium.month',
  quarter: 'premium.quarter',
  year: 'premium.year',
};

export function planOfProduct(productId: string | undefined): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export const entitlementSchema = z.object({
  plan: z.enum([...PLANS, 'none']),
  status: z.enum(['trial', 'active', 'expired', 'grace']),
  expiresAt: instantSchema.nullable(),
  willRenew: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { plan: 'none', status: 'expired', expiresAt: null, willRenew: false };

export const storeSchema = z.enum(['apple', 'google']);

/** A store's proof of purchase: Apple's signed transaction or Google's purchase token. */
export const receiptSchema = z.object({ store: storeSchema, token: textSchema(20_000).min(1) });
export type Receipt = z.infer<typeof receiptSchema>;

export const usageSchema = z.object({
  day: daySchema,
  scansUsed: z.int(),
  gradesUsed: z.int(),
  restoresUsed: z.int(),
});
export type Usage = z.infer<typeof usageSchema>;

export const accountSchema = z.object({
  user: userSchema,
  entitlement: entitlementSchema,
  usage: usageSchema,
  storageBytes: z.number(),
  /** Nobody has agreed to the policies in force, since they changed or the account is older than the question. */
  needsConsent: z.boolean().default(false),
  serverTime: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;
