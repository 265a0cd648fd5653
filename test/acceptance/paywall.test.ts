import { expect, test } from 'vitest';
import { clientFor } from '../support/account-client.ts';
import { inspect } from '../support/inspect.ts';
import { button, enterCode, newPhoneNumber, openAsGuest, openSignedIn, see, tab } from '../support/phone.ts';
import { confirmCrop, importPhotos, samplePhoto, saveButton, scan } from '../support/scanning.ts';

async function subscribe(page, choiceInStore) {
  await button(page, 'Subscribe').click();
  await button(page, choiceInStore).click();
}

async function openPaywall(page) {
  await tab(page, 'Me').click();
  await button(page, 'Get Premium').click();
}

test('a sixth scan opens the Paywall; after buying the trial, scanning works and the status is trial', async () => {
  const phone = newPhoneNumber();
  const page = await openSignedIn({ phone });
  const client = await clientFor(page, phone);
  const { jpeg } = await samplePhoto('equation');
  await page.context().setOffline(true);
  await scan(page, 'homework', [jpeg]);
  await see(page, 'Pending: you are offline');
  await button(page, 'Back').click();
  await Promise.all([1, 2, 3, 4, 5].map(() => client.scan([jpeg])));
  await page.context().setOffline(false);
  await tab(page, 'Me').click();
  await see(page, 'and 1 more');
  await see(page, '5 / 5');
  await inspect(page, 'me');

  await button(page, 'Scan').click();
  await see(page, 'You have used today’s free scans');
  await expect
    .poll(() => page.getByRole('radio').allTextContents())
    .toEqual(['Weekly¥8.00', 'Monthly3-day free trial¥25.00', 'Quarterly¥60.00', 'Yearly7-day free trial¥168.00']);
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await see(page, '7 days free, then ¥168.00 a year.');
  await inspect(page, 'paywall');
  await subscribe(page, 'Buy');

  await importPhotos(page, [jpeg]);
  await confirmCrop(page);
  await saveButton(page).click();
  await tab(page, 'Me').click();
  await see(page, 'Premium · Yearly');
  await see(page, /^Free trial$/);
  await inspect(page, 'me-premium');
  expect(await client.call('account', {})).toMatchObject({ entitlement: { status: 'trial' }, usage: { scansUsed: 7 } });
});

test('a refusal changes nothing, and a purchase made while the API is down arrives with no tap', async () => {
  const phone = newPhoneNumber();
  const page = await openSignedIn({ phone });
  const client = await clientFor(page, phone);
  await openPaywall(page);
  await subscribe(page, 'Decline payment');
  await see(page, 'Your payment method was declined.');

  await page.route('**/v1/**', (route) => route.abort());
  await subscribe(page, 'Buy');
  await see(page, 'The store has your purchase.');
  expect(await button(page, 'Subscribe').isDisabled()).toBe(true);
  expect((await client.call('account', {})).entitlement.plan).toBe('none');
  await inspect(page, 'paywall-undelivered');
  await page.unrouteAll();
  await see(page, 'Premium · Monthly');
});

test('a guest signs in from the Paywall, and a purchase that waits for a parent grants nothing yet', async () => {
  const page = await openAsGuest();
  await page.evaluate(() => localStorage.setItem('secret:dev-store-unavailable', '1'));
  await openPaywall(page);
  await see(page, 'The store is unavailable');
  await inspect(page, 'paywall-no-store');
  await page.evaluate(() => localStorage.removeItem('secret:dev-store-unavailable'));
  await button(page, 'Retry').click();

  await button(page, 'Sign in to subscribe').click();
  await enterCode(page, newPhoneNumber());
  await button(page, 'Restore purchases').click();
  await see(page, 'no subscription to restore');
  await subscribe(page, 'Ask a parent');
  await see(page, 'The store is waiting for approval');
  await button(page, 'Close').click();
  await see(page, 'Free plan');

  await page.reload();
  await tab(page, 'Me').click();
  await see(page, 'Premium · Monthly');
});

test('a purchase is restored to another account only once its own is deleted', async () => {
  const buyer = newPhoneNumber();
  const page = await openSignedIn({ phone: buyer });
  await openPaywall(page);
  await subscribe(page, 'Buy');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await enterCode(page, newPhoneNumber());
  await openPaywall(page);
  await button(page, 'Restore purchases').click();
  await see(page, 'This subscription belongs to another account.');
  await inspect(page, 'paywall-in-use');
  await (await clientFor(page, buyer)).call('deleteAccount', {});
  await button(page, 'Restore purchases').click();
  await see(page, 'Premium · Monthly');
});
