import { randomUUID } from 'node:crypto';
import { MAX } from '@notebook/domain';
import { expect, test } from 'vitest';
import { makePremium } from '../dev/accounts.ts';
import { STORAGE } from '../src/modules/limits/storage.ts';
import { storageBytes } from '../src/modules/limits/storage-used.ts';
import { sweepMedia } from '../src/modules/media/sweep.ts';
import { KEEP_UNUSED_MS } from '../src/modules/media/uses.ts';
import { captureRequest } from './support/client.ts';
import { aKey, anAttempt, aQuestion, PDF, PHOTO } from './support/records.ts';
import { PATIENTLY, useTestApi } from './support/test-api.ts';

const api = await useTestApi();
const { db } = api.core;
const full = { code: 'storage-full' };

test('the files of a capture that was never admitted count as unused, and are swept', async () => {
  const user = await api.newUser();
  const key = await user.upload(aKey('pdf'), PDF);
  await user.call('submitCapture', { params: { id: randomUUID() }, body: captureRequest([key]) });
  expect(await storageBytes(db, user.userId, 'unused')).toBe(PDF.length);
  await sweepMedia({ ...api.core, now: () => api.clock.now() + KEEP_UNUSED_MS });
  expect(await user.download(key)).toBeNull();
});

test.each([
  ['unused', STORAGE.unusedFileBytes, '2100-01-01T00:00:00Z', 'storage-full'],
  ['used', STORAGE.freeFileBytes, null, undefined],
])('with too many %s files a free account uploads no more', async (_kind, most, removeAfter, asPremium) => {
  const { userId, upload } = await api.newUser();
  const files = Array.from({ length: 17 }, () => ({ userId, key: aKey(), bytes: most / 16, removeAfter }));
  await db.insertInto('media').values(files).execute();
  await expect(upload(aKey(), PHOTO)).rejects.toMatchObject(full);
  await makePremium(api.core, userId);
  expect((await upload(aKey(), PHOTO).catch((error) => error)).code).toBe(asPremium);
});

test('a phone that never returns keeps deleted files for 30 days, or until they crowd the account', async () => {
  const user = await api.newUser();
  await user.call('reportSettled', { body: { revision: 0 } });
  async function deleted(): Promise<string> {
    const question = aQuestion({ originalImageKey: await user.upload(aKey(), PHOTO) });
    await user.call('pushQuestions', { body: { documents: [question] } });
    await user.call('pushQuestions', { body: { documents: [{ ...question, deleted: true }] } });
    await sweepMedia(api.core);
    return question.originalImageKey;
  }
  const first = await deleted();
  expect(await user.download(first)).not.toBeNull();
  await sweepMedia({ ...api.core, now: () => api.clock.now() + KEEP_UNUSED_MS });
  expect(await user.download(first)).toBeNull();

  const large = { userId: user.userId, bytes: STORAGE.unusedFileBytes / 4, removeAfter: '2100-01-01T00:00:00Z' };
  await db
    .insertInto('media')
    .values([aKey(), aKey()].map((key) => ({ ...large, key })))
    .execute();
  const second = await deleted();
  await expect.poll(() => user.download(second), PATIENTLY).toBeNull();
});

test('attempts at no question and tombstones are counted, and deleting makes room again', async () => {
  const user = await api.newUser();
  const params = await user.scan([PHOTO]);
  const bytes = STORAGE.recordBytes - 150_000;
  await db.updateTable('captures').set({ bytes }).where('id', '=', params.id).execute();
  const push = (route, make) => user.call(route, { body: { documents: Array.from({ length: MAX.batch }, make) } });
  const pushOrphans = () => push('pushAttempts', () => anAttempt(randomUUID()));
  const id = randomUUID();

  await push('pushAttempts', () => anAttempt(id));
  await expect(pushOrphans()).rejects.toMatchObject(full);
  await expect(push('pushQuestions', () => aQuestion({ deleted: true }))).rejects.toMatchObject(full);
  await user.call('pushQuestions', { body: { documents: [aQuestion({ id, deleted: true })] } });
  expect((await pushOrphans()).refused).toEqual([]);
});
