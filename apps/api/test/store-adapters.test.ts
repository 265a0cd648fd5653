import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createAppStore } from '../src/adapters/app-store.ts';
import { createGooglePlay } from '../src/adapters/google-play.ts';
import { APPLE_STATUS, signingChain, startAppStore } from './outside/app-store.ts';
import { startGoogle } from './outside/google.ts';
import { ecKeys, pem } from './outside/local-server.ts';

const services = await Promise.all([startAppStore(), startGoogle()]);
const [apple, google] = services;
afterEach(() => {
  for (const service of services) service.outage = null;
});
afterAll(() => services.map((service) => service.close()));

const refusedAs = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe('App Store', () => {
  const store = createAppStore(apple.options, apple.urls);
  const stranger = signingChain();
  const check = async (receipt, using = store) => using.lookUp(await using.purchaseIdOfReceipt(await receipt));

  test.each([
    ['a free trial', { offerDiscountType: 'FREE_TRIAL' }, { status: 'trial', expiresAtMs: 5000, willRenew: true }],
    ['a paid introductory offer', { offerDiscountType: 'PAY_AS_YOU_GO' }, { status: 'active' }],
    ['a cancelled plan', { autoRenewStatus: 0 }, { status: 'active', willRenew: false }],
    ['grace', { status: APPLE_STATUS.grace, gracePeriodExpiresDate: 9000 }, { status: 'grace', expiresAtMs: 9000 }],
    ['billing retry', { status: APPLE_STATUS.billingRetry }, { status: 'expired' }],
    ['a refund', { status: APPLE_STATUS.revoked, revocationDate: 2000 }, { status: 'expired', expiresAtMs: 2000 }],
    ["App Review's sandbox purchase", { environment: 'Sandbox', productId: 'premium.year' }, { plan: 'year' }],
  ])('%s is read as such', async (_, fields, expected) => {
    expect(await check(apple.receipt(apple.buy({ expiresDate: 5000, ...fields })))).toMatchObject(expected);
  });

  test.each([
    ['signed by another chain', {}, stranger],
    ['of another app', { bundleId: 'other.app' }],
    ['of another product', { productId: 'coins' }],
    ['from Xcode', { environment: 'Xcode' }, stranger],
    ['from local testing', { environment: 'LocalTesting' }],
  ])('a receipt %s is refused', async (_, fields, signer = undefined) => {
    await refusedAs(check(apple.receipt(apple.buy(fields), signer)), 'invalid-receipt');
  });

  test('text that is no receipt is refused', () => refusedAs(check('not.a.receipt'), 'invalid-receipt'));

  test('a notification and the transaction inside it are each verified', async () => {
    const purchase = apple.buy();
    const idOf = async (signers) =>
      store.purchaseIdOfNotification(await apple.notification('DID_RENEW', purchase, signers));
    expect(await idOf()).toBe(await store.purchaseIdOfReceipt(await apple.receipt(purchase)));
    await refusedAs(idOf({ outer: stranger }), 'invalid-token');
    await refusedAs(idOf({ inner: stranger }), 'invalid-token');
    await refusedAs(store.purchaseIdOfNotification({ body: {} }), 'invalid-token');
    expect(await store.purchaseIdOfNotification(await apple.notification('TEST'))).toBeNull();
  });

  test('a wrong key of ours and an outage leave the receipt worth sending again', async () => {
    const receipt = apple.receipt(apple.buy());
    const wrongKey = createAppStore({ ...apple.options, privateKey: pem(ecKeys().privateKey) }, apple.urls);
    await refusedAs(check(receipt, wrongKey), 'service-unavailable');
    apple.outage = 500;
    await refusedAs(check(receipt), 'service-unavailable');
  });
});

describe('Google Play', () => {
  const store = createGooglePlay(google.options, google.urls);
  const inState = (state, item) => google.buy({ subscriptionState: `SUBSCRIPTION_STATE_${state}` }, item).token;

  test.each([
    ['ACTIVE', 'active'],
    ['CANCELED', 'active'],
    ['IN_GRACE_PERIOD', 'grace'],
    ['ON_HOLD', 'expired'],
    ['PAUSED', 'expired'],
    ['EXPIRED', 'expired'],
  ])('%s is %s', async (state, status) => {
    expect(await store.lookUp(inState(state))).toMatchObject({ plan: 'month', status });
  });

  test('a cancelled trial is a trial that will not renew', async () => {
    const item = { offerPhase: { freeTrial: {} }, autoRenewingPlan: {}, expiryTime: '2030-01-02T03:04:05.678901234Z' };
    expect(await store.lookUp(inState('CANCELED', item))).toMatchObject({
      status: 'trial',
      willRenew: false,
      expiresAtMs: Date.parse('2030-01-02T03:04:05.678Z'),
    });
  });

  test('a deferred change of plan keeps the present plan', async () => {
    const purchase = google.buy({}, { autoRenewingPlan: {} });
    purchase.lineItems.unshift({ productId: 'premium.week', autoRenewingPlan: { autoRenewEnabled: true } });
    expect(await store.lookUp(purchase.token)).toMatchObject({ plan: 'month', willRenew: true });
  });

  test('unpaid, abandoned, long expired and made-up purchases grant nothing', async () => {
    expect(await store.lookUp(inState('PENDING'))).toBe('pending');
    expect(await store.lookUp(inState('PENDING_PURCHASE_CANCELED'))).toBe('unknown');
    expect(await store.lookUp(google.buy({ longExpired: true }).token)).toBe('unknown');
    expect(await store.lookUp('made-up')).toBe('unknown');
    await refusedAs(store.purchaseIdOfReceipt('a/b?c'), 'invalid-receipt');
    await refusedAs(store.purchaseIdOfReceipt('..'), 'invalid-receipt');
  });

  test('one access token serves many calls, and an outage is no verdict', async () => {
    await store.lookUp(inState('ACTIVE'));
    await store.lookUp(inState('ACTIVE'));
    expect(google.grants).toBe(1);
    google.outage = 503;
    await refusedAs(store.lookUp(inState('ACTIVE')), 'service-unavailable');
  });

  test('a push counts only with our audience and service account', async () => {
    const hint = { subscriptionNotification: { notificationType: 2, purchaseToken: 'abc' } };
    const idOf = async (notification, claims) =>
      store.purchaseIdOfNotification(await google.push(notification, claims));
    expect(await idOf(hint)).toBe('abc');
    expect(await idOf({ voidedPurchaseNotification: { purchaseToken: 'abc', productType: 1 } })).toBe('abc');
    expect(await idOf({ testNotification: { version: '1.0' } })).toBeNull();
    expect(await idOf({ ...hint, packageName: 'other.app' })).toBeNull();
    await refusedAs(idOf(hint, { aud: 'https://other.test' }), 'invalid-token');
    await refusedAs(idOf(hint, { email: 'someone@other.test' }), 'invalid-token');
    await refusedAs(store.purchaseIdOfNotification({ body: (await google.push(hint)).body }), 'invalid-token');
  });
});
