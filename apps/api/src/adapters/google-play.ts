import { ApiError, planOfProduct } from '@notebook/domain';
import { z } from 'zod';
import type { Subscription, SubscriptionStore } from '../ports/subscription-store.ts';
import { accessTokens, type ServiceAccount } from './google-service-account.ts';
import { GOOGLE_ISSUERS, GOOGLE_KEYS_URL } from './google-sign-in.ts';
import { fetchJson, idTokenVerifier, type JsonReply, unexpectedReply } from './outside-service.ts';

export interface GooglePlayOptions {
  packageName: string;
  serviceAccount: ServiceAccount;
  /** The audience and service account of the Pub/Sub push subscription that brings notifications. */
  pushAudience: string;
  pushEmail: string;
}

const SERVICE = 'Google Play';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const URLS = { api: 'https://androidpublisher.googleapis.com', keys: GOOGLE_KEYS_URL };

/** A token becomes a segment of a URL's path, so `..` is not one. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,999}$/;
/** Malformed or another app's, never issued, and expired for over 60 days. */
const NO_SUCH_PURCHASE = [400, 404, 410];

const accountIdsSchema = z.object({ obfuscatedExternalAccountId: z.string().nullish() }).nullish();
const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).nullish(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().nullish() }).nullish(),
  offerPhase: z.object({ freeTrial: z.object({}).nullish() }).nullish(),
});
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().nullish(),
  linkedPurchaseToken: z.string().nullish(),
  externalAccountIdentifiers: accountIdsSchema,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdsSchema, expiredPurchaseToken: z.string().nullish() })
    .nullish(),
  lineItems: z.array(lineItemSchema).default([]),
});
type LineItem = z.infer<typeof lineItemSchema>;

const hintSchema = z.object({ purchaseToken: z.string().regex(PURCHASE_TOKEN) }).optional();
const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: hintSchema,
  voidedPurchaseNotification: hintSchema,
});

function notificationIn(body: unknown): z.infer<typeof notificationSchema> {
  try {
    const json = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
    return notificationSchema.parse(JSON.parse(json));
  } catch {
    throw new ApiError('invalid-request', 'Not a Pub/Sub push of a developer notification');
  }
}

const expiryMs = ({ expiryTime }: LineItem): number => (expiryTime ? Date.parse(expiryTime) : 0);

function statusOf(state: string, item: LineItem): Subscription['status'] {
  if (state === 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD') return 'grace';
  // A cancelled subscription runs on until its expiry time.
  if (state !== 'SUBSCRIPTION_STATE_ACTIVE' && state !== 'SUBSCRIPTION_STATE_CANCELED') return 'expired';
  return item.offerPhase?.freeTrial ? 'trial' : 'active';
}

export function createGooglePlay(options: GooglePlayOptions, urls = URLS): SubscriptionStore {
  const accessToken = accessTokens(options.serviceAccount, SCOPE);
  const verifyPush = idTokenVerifier({
    service: SERVICE,
    keysUrl: urls.keys,
    issuer: GOOGLE_ISSUERS,
    audience: [options.pushAudience],
  });

  async function call(method: 'GET' | 'POST', path: string): Promise<JsonReply> {
    const url = `${urls.api}/androidpublisher/v3/applications/${options.packageName}/purchases/${path}`;
    const headers = { authorization: `Bearer ${await accessToken()}`, 'content-type': 'application/json' };
    return fetchJson(SERVICE, url, { method, headers, body: method === 'POST' ? '{}' : null });
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  async function acknowledge(productId: string, token: string): Promise<void> {
    const reply = await call('POST', `subscriptions/${productId}/tokens/${token}:acknowledge`);
    if (reply.status >= 300) throw unexpectedReply(SERVICE, reply);
  }

  return {
    async purchaseIdOfReceipt(token) {
      if (!PURCHASE_TOKEN.test(token)) throw new ApiError('invalid-receipt', 'Not a Google Play purchase token');
      return token;
    },

    async purchaseIdOfNotification({ body, authorization = '' }) {
      // Any Google Cloud customer can get a token for our audience; only the email shows that it is our subscription's.
      const sender = await verifyPush(authorization.replace(/^Bearer /i, ''));
      if (sender.email !== options.pushEmail || sender.email_verified !== true) {
        throw new ApiError('invalid-token', 'The push comes from another service account');
      }
      const { packageName, subscriptionNotification, voidedPurchaseNotification } = notificationIn(body);
      if (packageName !== options.packageName) return null;
      return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
    },

    async lookUp(token) {
      // Taken before asking: a change made after this moment brings a notification, whose look-up then wins.
      const asOfMs = Date.now();
      const reply = await call('GET', `subscriptionsv2/tokens/${token}`);
      if (NO_SUCH_PURCHASE.includes(reply.status)) return 'unknown';
      const purchase = purchaseSchema.safeParse(reply.body).data;
      if (!purchase) throw unexpectedReply(SERVICE, reply);

      const { subscriptionState: state, lineItems, outOfAppPurchaseContext: resubscribed } = purchase;
      if (state === 'SUBSCRIPTION_STATE_PENDING') return 'pending';
      if (state === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') return 'unknown';

      // A deferred change of plan lists the next plan too, with no expiry time yet.
      const [item] = lineItems.toSorted((a, b) => expiryMs(b) - expiryMs(a));
      const plan = planOfProduct(item?.productId);
      if (!item || !plan) return 'unknown';

      const status = statusOf(state, item);
      const buyer = purchase.externalAccountIdentifiers ?? resubscribed?.expiredExternalAccountIdentifiers;
      const unacknowledged = status !== 'expired' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        buyerId: buyer?.obfuscatedExternalAccountId ?? null,
        replaces: purchase.linkedPurchaseToken ?? resubscribed?.expiredPurchaseToken ?? null,
        plan,
        status,
        expiresAtMs: expiryMs(item),
        willRenew: lineItems.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled),
        asOfMs,
        acknowledge: unacknowledged ? () => acknowledge(item.productId, token) : undefined,
      };
    },
  };
}
