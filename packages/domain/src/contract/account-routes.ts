import { z } from 'zod';
import {
  accountSchema,
  consentSchema,
  entitlementSchema,
  policiesSchema,
  profileSchema,
  receiptSchema,
  signInMethodSchema,
  storeSchema,
  timeZoneSchema,
} from '../entities/account.ts';
import { noteSchema, noteSummarySchema } from '../entities/note.ts';
import { textSchema } from '../primitives.ts';
import { emptyResponse, idParams, type Route } from './route.ts';

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;
export const MAX_PHONE_LENGTH = 40;

export const platformCredentialSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('apple'),
    idToken: textSchema(8000),
    /** As made on the phone; the token holds its SHA-256. */
    nonce: textSchema(200),
    authorizationCode: textSchema(1000),
    displayName: profileSchema.shape.displayName,
  }),
  z.object({ provider: z.literal('google'), idToken: textSchema(8000) }),
]);
export type PlatformCredential = z.infer<typeof platformCredentialSchema>;

const signedInSchema = z.object({ token: z.string(), account: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const phone = textSchema(MAX_PHONE_LENGTH);
/** The app's first release sends no consent. */
const signingIn = { timeZone: timeZoneSchema, consent: consentSchema.optional() };

export const accountRoutes = {
  signInMethods: {
    method: 'GET',
    path: '/v1/auth/methods',
    summary: 'The ways to sign in that this server has set up',
    open: true,
    response: z.object({ methods: z.array(signInMethodSchema) }),
  },
  policies: {
    method: 'GET',
    path: '/v1/policies',
    summary: "Where the operator's policies are published, and the app's ICP number",
    open: true,
    response: policiesSchema,
  },
  sendCode: {
    method: 'POST',
    path: '/v1/auth/codes',
    summary: 'Send a one-time code to a phone number',
    open: true,
    body: z.object({ phone }),
    response: z.object({ phone, resendAfterSeconds: z.int() }),
  },
  signInWithCode: {
    method: 'POST',
    path: '/v1/auth/phone',
    summary: 'Trade a one-time code for a session',
    open: true,
    body: z.object({ phone, code: textSchema(20), ...signingIn }),
    response: signedInSchema,
  },
  signInWithPlatform: {
    method: 'POST',
    path: '/v1/auth/platform',
    summary: 'Trade an Apple or Google identity token for a session',
    open: true,
    body: z.object({ credential: platformCredentialSchema, ...signingIn }),
    response: signedInSchema,
  },
  renewSession: {
    method: 'POST',
    path: '/v1/auth/session/renewal',
    summary: 'Extend this session and get a fresh token',
    response: z.object({ token: z.string() }),
  },
  signOut: { method: 'DELETE', path: '/v1/auth/session', summary: 'End this session', response: emptyResponse },
  account: {
    method: 'GET',
    path: '/v1/account',
    summary: "The user, their entitlement, today's usage and storage",
    response: accountSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/v1/account',
    summary: 'Change the name or grade',
    body: profileSchema.partial(),
    response: accountSchema,
  },
  giveConsent: {
    method: 'PUT',
    path: '/v1/account/consent',
    summary: 'Agree to the policies in force',
    body: z.object({ consent: consentSchema }),
    response: accountSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/account',
    summary: 'End every session and wipe the account',
    response: emptyResponse,
  },
  accountFate: {
    method: 'GET',
    path: '/v1/accounts/:id/fate',
    summary: 'For a phone whose session has ended: whether its account exists, was deleted, or is not known here',
    open: true,
    params: idParams,
    response: z.object({ fate: z.enum(['active', 'deleted', 'unknown']) }),
  },
  stores: {
    method: 'GET',
    path: '/v1/billing/stores',
    summary: 'The stores whose receipts this server can validate',
    open: true,
    response: z.object({ stores: z.array(storeSchema) }),
  },
  redeemReceipt: {
    method: 'POST',
    path: '/v1/billing/receipts',
    summary: 'Validate a purchase with its store and update the entitlement',
    body: receiptSchema,
    response: entitlementSchema,
  },
  notes: {
    method: 'GET',
    path: '/v1/notes',
    summary: 'Published notes, without their bodies',
    open: true,
    response: z.object({ notes: z.array(noteSummarySchema) }),
  },
  note: {
    method: 'GET',
    path: '/v1/notes/:id',
    summary: "One note. A premium note needs a premium user's token.",
    open: true,
    params: idParams,
    response: noteSchema,
  },
} as const satisfies Record<string, Route>;
