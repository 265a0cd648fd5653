import { expect, test } from 'vitest';
import { aKey, aQuestion, PHOTO } from '../../apps/api/test/support/records.ts';
import { clientFor } from '../support/account-client.ts';
import { inspect } from '../support/inspect.ts';
import {
  button,
  enterCode,
  field,
  newPhoneNumber,
  openSignedIn,
  pickFiles,
  see,
  sharedFile,
  tab,
} from '../support/phone.ts';

const dialogButton = (page, name) => button(page.getByRole('dialog'), name);
const importFile = (page, buffer) =>
  pickFiles(page, button(page, 'Import notebook'), { name: 'notebook.zip', mimeType: 'application/zip', buffer });

/** On Me, in an account that holds two questions. */
async function openWithQuestions() {
  const phone = newPhoneNumber();
  const page = await openSignedIn({ phone });
  const client = await clientFor(page, phone);
  for (const note of ['first', 'second']) {
    const documents = [aQuestion({ note, originalImageKey: await client.upload(aKey(), PHOTO) })];
    await client.call('pushQuestions', { body: { documents } });
  }
  await tab(page, 'Me').click();
  await see(page, '2 / 100');
  return { page, phone, client };
}

test('a notebook is exported, imported by a guest who can clear it, without duplicates, and joins their account on sign-in', async () => {
  const { page } = await openWithQuestions();
  const { bytes } = await sharedFile(page, button(page, 'Export notebook'));
  await button(page, 'Sign out').click();
  await dialogButton(page, 'Sign out').click();

  await button(page, 'Continue as guest').click();
  await tab(page, 'Me').click();
  await see(page, '0 / 100');
  await importFile(page, PHOTO);
  await see(page, 'This file is not an exported notebook.');
  await importFile(page, bytes);
  await see(page, '2 / 100');
  await button(page, 'Clear this phone').click();
  await dialogButton(page, 'Delete everything').click();
  await button(page, 'Continue as guest').click();
  await tab(page, 'Me').click();
  await importFile(page, bytes);
  await see(page, 'Questions added: 2.');
  await importFile(page, bytes);
  await see(page, 'already in your notebook');

  const phone = newPhoneNumber();
  await page.route('**/v1/sync/**', (route) => route.abort());
  await button(page, 'Sign in').click();
  await enterCode(page, phone);
  await see(page, '2 items were made here as a guest');
  await inspect(page, 'sign-in-guest-work');
  await dialogButton(page, 'Add to this account').click();
  await button(page, 'Sign out').click();
  await see(page, '2 items are not backed up');
  await inspect(page, 'sign-out-unsent');
  await dialogButton(page, 'Cancel').click();

  await page.unrouteAll();
  await button(page, /^Backup/).click();
  await see(page, 'Up to date');
  const client = await clientFor(page, phone);
  const { documents } = await client.call('pullQuestions', { query: { after: 0, limit: 10 } });
  expect(documents.map(({ note }) => note).sort()).toEqual(['first', 'second']);
  expect(await client.download(documents[0].originalImageKey)).not.toBeNull();
});

test('name, grade and language are kept; deleting the account clears the phone and ends every session', async () => {
  const { page, phone, client } = await openWithQuestions();
  await button(page, /^Add your name/).click();
  await field(page, 'Name').fill('每天都认真订正错题的四年级同学');
  await page.getByRole('radio', { name: 'Grade 4' }).click();
  await inspect(page, 'profile');
  await button(page, 'Save').click();
  await button(page, /^Language/).click();
  await dialogButton(page, '简体中文').click();
  await see(page, '免费版');

  await page.reload();
  await tab(page, '我的').click();
  await see(page, `138****${phone.slice(-4)} · 四年级`);
  await see(page, /^[1-9]\d* KB$/);
  await inspect(page, 'me-zh');
  await button(page, /^语言/).click();
  await dialogButton(page, '跟随手机').click();

  await button(page, 'Delete account').click();
  await inspect(page, 'delete-account');
  await dialogButton(page, 'Delete everything').click();
  await see(page, 'Your account has been deleted.');
  await inspect(page, 'account-deleted');
  await expect(client.call('account', {})).rejects.toMatchObject({ code: 'signed-out' });
  await enterCode(page, phone);
  await tab(page, 'Me').click();
  await see(page, 'Add your name');
  await see(page, '0 / 100');
});
