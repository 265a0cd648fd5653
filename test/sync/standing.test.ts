import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createLocalPurchases } from '../../apps/mobile/dev/local-purchases.ts';
import { linkStore } from '../../apps/mobile/src/features/paywall/store-link.ts';
import { addQuestion, first } from './support/actions.ts';
import type { Phone } from './support/phone.ts';
import { createWorld } from './support/world.ts';

const world = createWorld();

/** Each phone has a store account of its own. */
async function subscribeOn({ data, secrets }: Phone, userId: string) {
  const store = createLocalPurchases({
    secrets: {
      get: async (name) => secrets.get(name) ?? null,
      set: async (name, value) => void secrets.set(name, value),
    },
    nowMs: world.nowMs,
    newId: randomUUID,
    showSheet: async () => 'buy',
  });
  const link = linkStore(store, data, userId);
  await link.connect();
  return [
    (await link.purchase('month')).status,
    await store.hasActiveSubscription(),
    data.account.standing.value.premium,
  ];
}

test('a phone that has not heard of a purchase on another sells no second subscription', async () => {
  const user = await world.user({ premium: false });
  const [mothers, fathers] = [await world.phone(user), await world.phone(user)];
  expect(await subscribeOn(mothers, user)).toEqual(['purchased', true, true]);
  expect(await subscribeOn(fathers, user)).toEqual(['subscribed', false, true]);
});

test("the storage used follows an upload, and another phone's delete, unasked", async () => {
  const user = await world.user();
  const [phone, other] = [await world.phone(user), await world.phone(user)];
  const { standing } = phone.data.account;
  const { id } = await addQuestion(phone, '36+27=', { image: true });
  await first(standing, ({ account }) => account!.storageBytes > 0);
  await other.data.sync.now();
  await other.data.questions.remove([id]);
  await other.data.sync.now({ endUndo: true });
  expect((await first(standing, ({ account }) => account!.storageBytes === 0)).used.questions).toBe(0);
});
