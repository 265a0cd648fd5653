import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError, type ErrorCode, planOfProduct } from '@notebook/domain';
import nodeFetch, { type Response } from 'node-fetch';
import { z } from 'zod';
import type { Subscription, SubscriptionStore } from '../ports/subscription-store.ts';
import { OUTSIDE_TIMEOUT_MS, unavailable } from './outside-service.ts';

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** The text of the in-app purchase key's `.p8` file. */
  privateKey: string;
  rootCertificates: Buffer[];
  /** Asks Apple whether a signing certificate has been revoked. */
  onlineChecks: boolean;
}

const SERVICE = 'The App Store';

/**
 * App Review buys in the sandbox against the production server, so both are always served. The library's other
 * environments accept unsigned data, and no setting can choose them.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
type SignedEnvironment = (typeof ENVIRONMENTS)[number];

const URLS: Record<SignedEnvironment, string> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

/** The library's own client waits for ever. */
class TimedClient extends AppStoreServerAPIClient {
  readonly #url: string;

  constructor(options: AppStoreOptions, environment: Environment, url: string) {
    super(options.privateKey, options.keyId, options.issuerId, options.bundleId, environment);
    this.#url = url;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    return nodeFetch(`${this.#url}${path}?${query}`, { method, body, headers, timeout: OUTSIDE_TIMEOUT_MS });
  }
}

function standing(
  status: number | undefined,
  { expiresDate = 0, revocationDate, offerDiscountType }: JWSTransactionDecodedPayload,
  { gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
): Pick<Subscription, 'status' | 'expiresAtMs'> {
  if (revocationDate !== undefined) return { status: 'expired', expiresAtMs: Math.min(revocationDate, expiresDate) };
  if (status === Status.BILLING_GRACE_PERIOD) {
    return { status: 'grace', expiresAtMs: gracePeriodExpiresDate ?? expiresDate };
  }
  if (status !== Status.ACTIVE) return { status: 'expired', expiresAtMs: expiresDate };
  return { status: offerDiscountType === OfferDiscountType.FREE_TRIAL ? 'trial' : 'active', expiresAtMs: expiresDate };
}

/** The sandbox numbers its transactions on its own, so an id names its environment. */
function purchaseIdOf({ environment, originalTransactionId, productId }: JWSTransactionDecodedPayload): string | null {
  return planOfProduct(productId) ? `${environment}:${originalTransactionId}` : null;
}

const notificationSchema = z.object({ signedPayload: z.string() });

export function createAppStore(options: AppStoreOptions, urls = URLS): SubscriptionStore {
  const { rootCertificates, onlineChecks, bundleId, appAppleId } = options;
  const environments = ENVIRONMENTS.map((name) => ({
    name,
    verifier: new SignedDataVerifier(rootCertificates, onlineChecks, name, bundleId, appAppleId),
    client: new TimedClient(options, name, urls[name]),
  }));

  /** A verifier refuses what was signed for the other environment. */
  async function verified<Result>(
    refusal: ErrorCode,
    decode: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    for (const { verifier } of environments) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw unavailable(SERVICE, error);
      }
    }
    throw new ApiError(refusal, 'The App Store did not sign this for this app');
  }

  return {
    async purchaseIdOfReceipt(token) {
      const transaction = await verified('invalid-receipt', (verifier) => verifier.verifyAndDecodeTransaction(token));
      const purchaseId = purchaseIdOf(transaction);
      if (!purchaseId) throw new ApiError('invalid-receipt', 'This is not a purchase of a plan');
      return purchaseId;
    },

    purchaseIdOfNotification({ body }) {
      const signedPayload = notificationSchema.safeParse(body).data?.signedPayload ?? '';
      return verified('invalid-token', async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return null;
        return purchaseIdOf(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo));
      });
    },

    async lookUp(purchaseId) {
      const [environment, originalId = ''] = purchaseId.split(':');
      const { client, verifier } = environments.find(({ name }) => name === environment)!;
      try {
        // Apple signed this id, so even "not found" is passing: a new purchase takes a moment to show.
        const { data = [] } = await client.getAllSubscriptionStatuses(originalId);
        const latest = data
          .flatMap((group) => group.lastTransactions ?? [])
          .find((item) => item.originalTransactionId === originalId);
        if (!latest) throw new Error('The subscription is missing from its own statuses');

        const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo ?? '');
        const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '');
        const plan = planOfProduct(transaction.productId);
        if (!plan) return 'unknown';
        return {
          ...standing(latest.status, transaction, renewal),
          plan,
          buyerId: transaction.appAccountToken?.toLowerCase() ?? null,
          replaces: null,
          willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
          asOfMs: Math.max(transaction.signedDate ?? 0, renewal.signedDate ?? 0),
        };
      } catch (error) {
        throw unavailable(SERVICE, error);
      }
    },
  };
}
