import { ApiError, emptyResponse, type Route, routes, storeSchema } from '@notebook/domain';
import { z } from 'zod';
import type { Router } from '../../http/router.ts';
import { keyedHash } from '../auth/keyed-hash.ts';
import { spend } from '../auth/throttle.ts';
import { entitlementOf } from './entitlement.ts';
import { type BillingDeps, refreshPurchase, storeNamed } from './refresh.ts';

/** Called by the stores, which prove themselves in their own ways and repeat a notification until it succeeds. */
const notificationRoute = {
  method: 'POST',
  path: '/v1/billing/notifications/:store',
  summary: 'An App Store server notification (version 2), or a Google Play notification pushed by Pub/Sub',
  open: true,
  params: z.object({ store: storeSchema }),
  body: z.looseObject({}),
  response: emptyResponse,
} as const satisfies Route;

/** Each receipt costs a call to its store, whose quota all accounts share. */
const RECEIPT_RATE = { max: 30, windowMs: 10 * 60_000 };

export function serveBilling({ serve }: Router, deps: BillingDeps & { secret: string }): void {
  serve(routes.stores, async () => ({ stores: storeSchema.options.filter((name) => deps.stores?.[name]) }));

  serve(routes.redeemReceipt, async ({ caller: { userId }, body: { store, token } }) => {
    await spend(
      deps.db,
      [{ ...RECEIPT_RATE, name: 'receipts', key: keyedHash(deps.secret, 'receipts', userId) }],
      deps.now(),
    );
    const purchaseId = await storeNamed(deps, store).purchaseIdOfReceipt(token);
    const outcome = await refreshPurchase(deps, { store, purchaseId }, userId);
    if (outcome === 'pending') throw new ApiError('purchase-pending', 'The store has not been paid yet');
    if (outcome === 'unknown') throw new ApiError('invalid-receipt', 'The store knows no such subscription');
    if (outcome.ownerId !== userId) throw new ApiError('purchase-in-use', 'This purchase serves another account');
    return entitlementOf(deps.db, userId, deps.now());
  });

  serve(notificationRoute, async ({ params: { store }, body, request }) => {
    const { authorization } = request.headers;
    const purchaseId = await storeNamed(deps, store).purchaseIdOfNotification({ body, authorization });
    if (purchaseId) await refreshPurchase(deps, { store, purchaseId });
    return {};
  });
}
