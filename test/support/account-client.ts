import type { Page } from 'playwright-core';
import { type Client, createClient } from '../../apps/api/test/support/client.ts';
import { deliveredCode } from './phone.ts';

/** Calls the API as a second phone of the same account would, to set up what a test is not about. */
export async function clientFor(page: Page, phone: string): Promise<Client> {
  const { origin } = new URL(page.url());
  const { call } = createClient(origin, '');
  await call('sendCode', { body: { phone } });
  const body = { phone, code: await deliveredCode(page, phone), timeZone: 'Asia/Shanghai' };
  return createClient(origin, (await call('signInWithCode', { body })).token);
}
