import { randomUUID } from 'node:crypto';
import { documentKey } from '@notebook/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { typedPdf } from '../../../packages/vision/test/support/pdfs.ts';
import { PATIENTLY, useTestApi } from './support/test-api.ts';

const api = await useTestApi();

async function render(user, pdf: Uint8Array) {
  const params = { id: randomUUID() };
  await user.upload(documentKey(params.id), pdf);
  await user.call('renderDocument', { params });
  await expect.poll(async () => (await user.call('document', { params })).status, PATIENTLY).not.toBe('rendering');
  return { params, ...(await user.call('renderDocument', { params })) };
}

test("a PDF's pages are drawn for its owner alone, and go with it", async () => {
  const [user, stranger] = await Promise.all([api.newUser(), api.newUser()]);
  const { params, status, pages } = await render(user, await typedPdf([['第一页'], ['第二页']]));
  expect([status, pages.length]).toEqual(['done', 2]);
  expect(await sharp(await user.download(pages[1].imageKey)).metadata()).toMatchObject(pages[1].size);

  await expect(stranger.call('document', { params })).rejects.toMatchObject({ code: 'not-found' });
  await expect(stranger.call('renderDocument', { params })).rejects.toMatchObject({ code: 'photo-missing' });
  await stranger.call('deleteDocument', { params });
  expect(await user.storedKeys()).toHaveLength(5);

  const locked = await render(user, await typedPdf([['题']], 'secret'));
  expect(locked).toMatchObject({ status: 'failed', failure: 'locked' });
  await user.call('deleteDocument', locked);
  await expect.poll(user.storedKeys, PATIENTLY).toEqual([]);
});
