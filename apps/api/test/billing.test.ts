import { randomUUID } from 'node:crypto';
import { DAY_MS, PLANS, routes, toInstant } from '@notebook/domain';
import fc from 'fast-check';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createSignedInUser } from '../dev/accounts.ts';
import { createAppStore } from '../src/adapters/app-store.ts';
import { createGooglePlay } from '../src/adapters/google-play.ts';
import { refreshDueSubscriptions } from '../src/modules/billing/refresh.ts';
import { recordSubscription } from '../src/modules/billing/subscriptions.ts';
import { APPLE_STATUS, startAppStore } from './outside/app-store.ts';
import { startGoogle } from './outside/google.ts';
import { openAccountsApi } from './support/accounts-api.ts';

const [apple, google] = await Promise.all([startAppStore(), startGoogle()]);
const api = await openAccountsApi({
  stores: { apple: createAppStore(apple.options, apple.urls), google: createGooglePlay(google.options, google.urls) },
});
afterEach(() => api.clock.set(toInstant(Date.now())));
afterAll(() => Promise.all([api.close(), apple.close(), google.close()]));

const startMs = Date.now();
const day = (days) => startMs + days * DAY_MS;
const newUser = () => createSignedInUser(api);
const redeem = (user, store, token) => api.call(routes.redeemReceipt, { ...user, body: { store, token } });
const notify = (store, message) => api.call({ method: 'POST', path: `/v1/billing/notifications/${store}` }, message);
const entitlementOf = async (user) => (await api.call(routes.account, user)).entitlement;
const hint = async ({ token }) =>
  notify('google', await google.push({ subscriptionNotification: { purchaseToken: token } }));

describe('App Store', () => {
  /** Each event: its notification, what it changes in the store, and the entitlement that must follow. */
  const LIFE = [
    ['SUBSCRIBED', { offerDiscountType: 'FREE_TRIAL', expiresDate: day(3) }, ['trial', 3, true]],
    ['DID_RENEW', { offerDiscountType: undefined, expiresDate: day(33) }, ['active', 33, true]],
    ['DID_FAIL_TO_RENEW', { status: APPLE_STATUS.grace, gracePeriodExpiresDate: day(49) }, ['grace', 49, true]],
    ['GRACE_PERIOD_EXPIRED', { status: APPLE_STATUS.billingRetry }, ['expired', 33, false]],
    ['DID_RENEW', { status: APPLE_STATUS.active, expiresDate: day(80) }, ['active', 80, true]],
    ['DID_CHANGE_RENEWAL_STATUS', { autoRenewStatus: 0 }, ['active', 80, false]],
    ['EXPIRED', { status: APPLE_STATUS.expired }, ['expired', 80, false]],
    ['SUBSCRIBED', { status: APPLE_STATUS.active, autoRenewStatus: 1, expiresDate: day(120) }, ['active', 120, true]],
    ['REFUND', { status: APPLE_STATUS.revoked, revocationDate: day(95) }, ['expired', 95, false]],
  ];

  test("the entitlement is the store's, whichever receipts and notifications arrive, late or twice", async () => {
    const arrival = fc.record({ pick: fc.nat(), asReceipt: fc.boolean() });
    const afterEachEvent = fc.tuple(...LIFE.map(() => fc.array(arrival, { minLength: 1, maxLength: 3 })));
    const property = fc.asyncProperty(afterEachEvent, async (arrivals) => {
      const user = await newUser();
      const purchase = apple.buy({ appAccountToken: user.userId });
      const issued = [];
      for (const [step, [type, change, [status, days, willRenew]]] of LIFE.entries()) {
        Object.assign(purchase, change);
        issued.push({ receipt: await apple.receipt(purchase), message: await apple.notification(type, purchase) });
        const deliveries = arrivals[step].map(({ pick, asReceipt }) => {
          const { receipt, message } = issued[pick % issued.length];
          return asReceipt ? redeem(user, 'apple', receipt) : notify('apple', message);
        });
        await Promise.all(deliveries);
        expect(await entitlementOf(user)).toEqual({
          plan: 'month',
          status,
          expiresAt: toInstant(day(days)),
          willRenew,
        });
      }
    });
    await fc.assert(property, { seed: 6, numRuns: 5 });
  });

  test("a purchase serves its buyer alone, until the buyer's account is deleted", async () => {
    const [buyer, other] = [await newUser(), await newUser()];
    const receipt = await apple.receipt(apple.buy({ appAccountToken: buyer.userId.toUpperCase() }));
    expect(await redeem(other, 'apple', receipt)).toMatchObject({ code: 'purchase-in-use' });
    expect([(await entitlementOf(buyer)).status, (await entitlementOf(other)).plan]).toEqual(['active', 'none']);
    await api.call(routes.deleteAccount, buyer);
    expect(await redeem(other, 'apple', receipt)).toMatchObject({ status: 'active' });
  });

  test('a purchase that names no buyer goes to one of those who claim it together', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(newUser));
    const receipt = await apple.receipt(apple.buy());
    const replies = await Promise.all(users.map((user) => redeem(user, 'apple', receipt)));
    expect(replies.filter(({ status }) => status === 'active')).toHaveLength(1);
  });

  test('subscribing again from another account, with the same Apple ID, serves the account that paid', async () => {
    const [first, second] = [await newUser(), await newUser()];
    const purchase = apple.buy({ appAccountToken: first.userId, status: APPLE_STATUS.expired });
    await redeem(first, 'apple', await apple.receipt(purchase));
    Object.assign(purchase, { appAccountToken: second.userId, status: APPLE_STATUS.active });
    expect(await redeem(second, 'apple', await apple.receipt(purchase))).toMatchObject({ status: 'active' });
    expect((await entitlementOf(first)).status).toBe('expired');
  });

  test('while the store is down a notification fails, so that it is sent again', async () => {
    const message = await apple.notification('SUBSCRIBED', apple.buy());
    apple.outage = 503;
    expect(await notify('apple', message)).toMatchObject({ code: 'service-unavailable' });
    apple.outage = null;
    expect(await notify('apple', message)).toEqual({});
  });
});

describe('Google Play', () => {
  const boughtBy = ({ userId }) => ({ externalAccountIdentifiers: { obfuscatedExternalAccountId: userId } });

  test('a pending purchase grants nothing; once paid, its notification grants and acknowledges it', async () => {
    const user = await newUser();
    const purchase = google.buy({ ...boughtBy(user), subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });
    expect(await redeem(user, 'google', purchase.token)).toMatchObject({ code: 'purchase-pending' });
    expect((await entitlementOf(user)).plan).toBe('none');
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    await hint(purchase);
    expect((await entitlementOf(user)).status).toBe('active');
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('a purchase that reaches no account is left unacknowledged, so Google refunds it', async () => {
    const purchase = google.buy(boughtBy({ userId: 'nobody' }));
    expect(await hint(purchase)).toEqual({});
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');
    expect(await redeem(await newUser(), 'google', 'made-up')).toMatchObject({ code: 'invalid-receipt' });
  });

  test.each(['before', 'after'])('a replaced token that arrives %s its successor gives nothing', async (order) => {
    const user = await newUser();
    const old = google.buy({}, { productId: 'premium.year', expiryTime: toInstant(day(300)) });
    const next = google.buy({ linkedPurchaseToken: old.token });
    for (const { token } of order === 'before' ? [old, next] : [next, old]) await redeem(user, 'google', token);
    expect((await entitlementOf(user)).plan).toBe('month');
    expect(await redeem(await newUser(), 'google', old.token)).toMatchObject({ code: 'purchase-in-use' });
  });

  test('a renewal and a refund whose notifications were lost are found by asking', async () => {
    await api.db.deleteFrom('subscriptions').execute();
    const user = await newUser();
    const purchase = google.buy(boughtBy(user));
    await redeem(user, 'google', purchase.token);
    api.clock.advance(31 * DAY_MS);
    expect((await entitlementOf(user)).status).toBe('expired');

    purchase.lineItems[0].expiryTime = toInstant(day(60));
    await refreshDueSubscriptions(api);
    expect((await entitlementOf(user)).status).toBe('active');

    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    api.clock.advance(DAY_MS);
    await refreshDueSubscriptions(api);
    expect((await entitlementOf(user)).status).toBe('expired');
  });
});

test("the store's latest view wins, in whatever order the views are written", async () => {
  const view = fc.record({
    asOfMs: fc.nat(1000),
    plan: fc.constantFrom(...PLANS),
    status: fc.constantFrom('trial', 'active', 'grace', 'expired'),
    expiresAtMs: fc.integer({ min: 1, max: 400 }).map(day),
  });
  const histories = fc.uniqueArray(view, { minLength: 1, maxLength: 6, selector: ({ asOfMs }) => asOfMs });
  const property = fc.asyncProperty(histories, async (views) => {
    const user = await newUser();
    const purchase = { store: 'apple', purchaseId: randomUUID() };
    const rest = { buyerId: user.userId, replaces: null, willRenew: false };
    await Promise.all(views.map((each) => recordSubscription(api, purchase, { ...each, ...rest })));
    const { plan, status, expiresAtMs } = views.toSorted((a, b) => b.asOfMs - a.asOfMs)[0];
    expect(await entitlementOf(user)).toMatchObject({ plan, status, expiresAt: toInstant(expiresAtMs) });
  });
  await fc.assert(property, { seed: 6, numRuns: 40 });
});

test("one account cannot use up the stores' quota", async () => {
  const user = await newUser();
  const replies = await Promise.all(Array.from({ length: 32 }, () => redeem(user, 'google', 'made-up')));
  expect(replies.filter(({ code }) => code === 'too-many-requests')).toHaveLength(2);
});

test('a store that is not set up is not offered', async () => {
  const call = await api.startServer({ stores: { apple: api.stores.apple } });
  expect(await call(routes.stores)).toEqual({ stores: ['apple'] });
  const request = { ...(await newUser()), body: { store: 'google', token: google.buy().token } };
  expect(await call(routes.redeemReceipt, request)).toMatchObject({ code: 'not-offered' });
});
