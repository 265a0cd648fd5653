import { expect, test } from 'vitest';
import { PHOTO } from '../../apps/api/test/support/records.ts';
import { inspect } from '../support/inspect.ts';
import { button, openAsGuest, openSignedIn, see, tab } from '../support/phone.ts';

test('a premium note opens the Paywall for a free user, and opens itself once they subscribe', async () => {
  const page = await openSignedIn({ language: 'zh' });
  await tab(page, '笔记').click();
  await see(page, /一元二次方程/);
  await inspect(page, 'notes-zh');
  await page.getByRole('radio', { name: '物理' }).click();
  await button(page, /浮力/).waitFor();
  expect(await button(page, /示例/).count()).toBe(1);

  await button(page, /浮力/).click();
  await see(page, '这篇笔记仅限会员阅读');
  await see(page, '连续包年');
  await inspect(page, 'paywall-note-zh');
  await button(page, '关闭').click();
  await button(page, /浮力/).click();
  await button(page, '立即订阅').click();
  await button(page, 'Buy').click();
  await see(page, '先判断状态，再选公式');
});

test('a free note shows its headings, lists, table, figure and formulas, and reads again offline', async () => {
  const page = await openAsGuest();
  const linked = 'https://images.test/linked.jpg';
  await page.context().route(linked, (route) => route.abort());
  await page.route(linked, (route) => route.fulfill({ body: PHOTO, contentType: 'image/jpeg' }), { times: 1 });
  await page.route('**/v1/notes/*', async (route) => {
    const note = await (await route.fetch()).json();
    await route.fulfill({ json: { ...note, bodyHtml: `${note.bodyHtml}<img src="${linked}" alt="Linked" />` } });
  });
  const keptPicture = (name) => page.getByRole('img', { name }).locator('img[src^="data:"]');
  async function readNote() {
    await tab(page, 'Notes').click();
    await button(page, /Fractions without slips/).click();
    await page.getByRole('heading', { name: 'The three rules' }).waitFor();
    await page.getByRole('cell', { name: 'Multiply', exact: true }).waitFor();
    await page.getByRole('listitem').filter({ hasText: 'Stopping early.' }).waitFor();
    await page.getByRole('img', { name: '\\frac{6}{8}' }).locator('path').first().waitFor();
    for (const name of ['three sixths shaded', 'Linked']) await keptPicture(name).waitFor({ state: 'attached' });
  }
  await readNote();
  await inspect(page, 'note');

  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await readNote();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, /Simple past/).click();
  await see(page, 'This note is not on the phone yet.');
  await inspect(page, 'note-offline');

  await page.unrouteAll();
  await page.context().setOffline(false);
  await see(page, 'Three traps');
});
