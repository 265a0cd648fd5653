import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { button, openSignedIn, see, tab } from '../support/phone.ts';
import {
  confirmCrop,
  importPhotos,
  openScanner,
  openWithClient,
  samplePhoto,
  scan,
  serverScans,
} from '../support/scanning.ts';

test('a scan in airplane mode is pending, and is done on reconnecting with no tap', async () => {
  const page = await openSignedIn();
  await openScanner(page, 'homework');
  await page.context().setOffline(true);
  await importPhotos(page, [(await samplePhoto('sum-worksheet')).jpeg]);
  await confirmCrop(page);
  await see(page, 'Pending: you are offline');
  await inspect(page, 'capture-offline');
  await button(page, 'Back').click();
  await button(page, 'Homework, Pending').waitFor();
  await inspect(page, 'recent-captures');

  await page.context().setOffline(false);
  await button(page, /^Homework, Done/).click();
  await see(page, '7 / 10');
});

test('a photo that arrives cut short fails with the reason, and can be retried or deleted', async () => {
  const page = await openSignedIn();
  const { jpeg } = await samplePhoto('sum-worksheet');
  await page.route('**/*.jpg?*', (route) =>
    route.continue(route.request().method() === 'PUT' ? { postData: jpeg.subarray(0, jpeg.length / 2) } : {}),
  );
  await scan(page, 'paper', [jpeg]);
  await see(page, 'Part of this photo’s file is missing');
  await inspect(page, 'paper-failed');
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();

  await scan(page, 'homework', [jpeg]);
  await see(page, 'Part of this photo’s file is missing');
  await inspect(page, 'capture-failed');
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await see(page, '7 / 10');
  await button(page, 'Back').click();
  await tab(page, 'Papers').click();
  await see(page, 'No papers yet');
  await inspect(page, 'papers-empty');
});

test('ten captures in a row all finish after the app is closed, and the Paywall among them costs no photo', async () => {
  const { page, client } = await openWithClient();
  const { jpeg } = await samplePhoto('equation');
  await page.route('**/v1/media/upload-urls', (route) => route.abort());
  for (let count = 1; count <= 10; count++) {
    await scan(page, 'paper', [jpeg]);
    if (count === 4) {
      await button(page, 'Subscribe').click();
      await button(page, 'Buy').click();
      await confirmCrop(page);
    }
    await button(page, 'Export PDF').waitFor();
    await button(page, 'Back').click();
  }

  await page.goto('about:blank');
  await page.unrouteAll();
  expect((await serverScans(client)).captures).toEqual([]);
  await page.goto('/app.html');
  await expect.poll(() => button(page, 'Paper, Done').count(), { timeout: 120_000, interval: 1000 }).toBe(10);
  await button(page, 'See all').click();
  await button(page, /^Paper, Done, Today/)
    .first()
    .waitFor();
  await inspect(page, 'captures');
});

test('a paper with one damaged photo goes on without it', async () => {
  const page = await openSignedIn();
  const { jpeg, title } = await samplePhoto('paper-page-1');
  let uploads = 0;
  await page.route('**/*.jpg?*', (route) =>
    route.continue(route.request().method() === 'PUT' && uploads++ === 0 ? { postData: jpeg.subarray(0, 9000) } : {}),
  );
  await scan(page, 'paper', [jpeg, jpeg]);
  await see(page, 'Go on without page');
  await inspect(page, 'paper-page-failed');
  await button(page, /^Go on without page/).click();
  await button(page.getByRole('dialog'), 'Remove page').click();
  await see(page, title);
  expect(await page.getByRole('radio', { name: /^Page \d/ }).count()).toBe(1);
});
