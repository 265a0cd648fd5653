import { PRODUCT_IDS } from '@notebook/domain';
import { describe, expect, test } from 'vitest';
import { createStorePurchases } from '../../src/adapters/purchases/store-purchases.ts';
import { fakeStore } from './fake-store.ts';

const USER_ID = '7f0c1c0e-5a53-4c0b-9d53-0a4f6f1f3b11';

async function open(store) {
  const shop = fakeStore(store);
  const api = { up: true, tokens: [] };
  const service = createStorePurchases(shop.library, store, 'org.example.notebook');
  const start = () =>
    service.start(USER_ID, async (receipt) => {
      if (!api.up) throw new Error('API down');
      api.tokens.push(`${receipt.store}:${receipt.token}`);
    });
  await start();
  return { shop, api, service, start };
}

describe.each(['apple', 'google'])('the %s store', (store) => {
  test('lists plans in order at their renewal price, with a trial only for a user who may have it', async () => {
    const { shop, service } = await open(store);
    expect(await service.listProducts()).toEqual([
      { plan: 'week', price: '¥8', trialDays: null },
      { plan: 'year', price: '¥168', trialDays: 7 },
    ]);
    shop.hadTrial = true;
    expect((await service.listProducts())[1]).toEqual({ plan: 'year', price: '¥168', trialDays: null });
  });

  test('a purchase names its user, reaches the API once and is finished, however often the store was started', async () => {
    const { shop, api, service, start } = await open(store);
    await start();
    expect(await service.purchase('year')).toEqual({ status: 'purchased' });
    await start();
    expect(shop.requests[0].appAccountToken ?? shop.requests[0].obfuscatedAccountId).toBe(USER_ID);
    expect(api.tokens).toEqual([`${store}:token-1`]);
    expect(shop.finished.size).toBe(1);
    expect(await service.hasActiveSubscription()).toBe(true);
  });

  test('a purchase made while the API is down stays unfinished until a later start delivers it', async () => {
    const { shop, api, service, start } = await open(store);
    api.up = false;
    await expect(service.purchase('week')).rejects.toThrow('API down');
    expect(shop.finished.size).toBe(0);
    api.up = true;
    await start();
    expect(api.tokens).toEqual([`${store}:token-1`]);
    expect(shop.finished.size).toBe(1);
  });

  test('a pending purchase grants nothing until the store says that it is paid', async () => {
    const { shop, api, service, start } = await open(store);
    shop.answer = 'pending';
    expect(await service.purchase('week')).toEqual({ status: 'pending' });
    await start();
    expect(await service.restore()).toBe(0);
    expect(await service.hasActiveSubscription()).toBe(false);
    expect(api.tokens).toEqual([]);

    shop.announce(Object.assign(shop.purchases[0], { purchaseState: 'purchased' }));
    await expect.poll(() => shop.finished.size).toBe(1);
    expect(api.tokens).toHaveLength(1);
  });

  test.each([
    ['user-cancelled', { status: 'cancelled' }],
    ['deferred-payment', { status: 'pending' }],
    ['purchase-error', { status: 'refused', message: 'Card declined' }],
  ])('"%s" delivers nothing and leaves the store ready for another try', async (code, outcome) => {
    const { shop, api, service } = await open(store);
    shop.answer = { code, message: 'Card declined' };
    expect(await service.purchase('year')).toEqual(outcome);
    expect(api.tokens).toEqual([]);
    shop.answer = 'purchased';
    expect(await service.purchase('year')).toEqual({ status: 'purchased' });
  });

  test("another plan's renewal is delivered without answering the open sheet, and a second tap opens none", async () => {
    const { shop, api, service } = await open(store);
    shop.answer = { code: 'user-cancelled', message: '' };
    const outcome = service.purchase('year');
    await expect(service.purchase('year')).rejects.toThrow('still open');
    shop.announce(shop.add(PRODUCT_IDS.week));
    expect(await outcome).toEqual({ status: 'cancelled' });
    expect(shop.requests).toHaveLength(1);
    expect(api.tokens).toHaveLength(1);
  });

  test('a subscription from another phone comes back by restoring, or by trying to buy it again', async () => {
    const { shop, api, service } = await open(store);
    shop.finished.add(shop.add(PRODUCT_IDS.year).id);
    expect(await service.restore()).toBe(1);
    shop.answer = { code: 'already-owned', message: 'You already own this' };
    expect(await service.purchase('year')).toEqual({ status: 'purchased' });
    expect(api.tokens).toEqual([`${store}:token-1`, `${store}:token-1`]);
  });

  test('starting rejects on a phone with no store', async () => {
    const { shop, start } = await open(store);
    shop.present = false;
    await expect(start()).rejects.toThrow('no store');
  });
});

test('on Google Play a purchase quotes the offer that was shown and replaces the plan in force', async () => {
  const { shop, service } = await open('google');
  await service.purchase('week');
  await service.purchase('year');
  expect(shop.requests[0].purchaseToken).toBeUndefined();
  expect(shop.requests[1]).toMatchObject({
    subscriptionOffers: [{ sku: PRODUCT_IDS.year, offerToken: 'year-trial' }],
    purchaseToken: 'token-1',
    subscriptionProductReplacementParams: { oldProductId: PRODUCT_IDS.week },
  });
});

test('on the App Store a downgrade, which is answered with the old plan, ends as scheduled', async () => {
  const { shop, service } = await open('apple');
  await service.purchase('year');
  shop.answer = 'downgraded';
  expect(await service.purchase('week')).toEqual({ status: 'scheduled' });
});
