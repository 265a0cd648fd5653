import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { filePath } from '../../apps/api/src/ports/file-store.ts';
import { gradeKey } from '../../apps/mobile/src/data/captures/results.ts';
import { addQuestion, reaches, scan, syncAll } from './support/actions.ts';
import { backUp } from './support/backup.ts';
import { connect } from './support/schedule.ts';
import { createWorld } from './support/world.ts';

const world = createWorld();

test('the work of an account that a restore has lost is offered to the next one, homework too', async () => {
  const lostId = await world.user();
  const phone = await world.phone(lostId);
  const { originalImageKey } = await addQuestion(phone, 'x', { image: true });
  const { id } = await reaches(phone, await scan(phone, 'homework'), 'done');
  phone.data.queryClient.setQueryData(gradeKey(id), await phone.data.api.gradeResult({ params: { id } }));
  await syncAll(phone);
  await world.api.core.db.deleteFrom('users').where('id', '=', lostId).execute();
  await syncAll(phone);
  const userId = await world.user();
  const other = await world.phone(userId);
  await addQuestion(other);

  await expect(world.signIn(phone, userId, {})).rejects.toMatchObject({ by: 'lost-account', count: 2 });
  await world.signIn(phone, userId);
  await syncAll(other, phone);

  expect([phone, other].map(({ data }) => data.questions.all.value.length)).toEqual([2, 2]);
  expect((await other.data.api.gradeResult({ params: { id } })).total).toBe(10);
  await other.data.media.uri(originalImageKey);
});

test.each(['paper', 'homework'] as const)('a %s photo that the server lost unread is sent again', async (mode) => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  phone.setOnline(false);
  const capture = await scan(phone, mode);
  const { imageKey } = capture.photos[0]!;
  phone.fault = (request) => {
    if (request.endsWith(`/captures/${capture.id}`)) rmSync(join(world.api.mediaFolder, filePath(userId, imageKey)));
  };
  phone.setOnline(true);
  expect(await reaches(phone, capture, 'failed')).toMatchObject({ failure: 'photo-missing' });

  expect(await phone.data.sync.now()).toMatchObject({ unsent: 0 });
  await phone.stop();

  const other = await world.phone(userId);
  await other.data.media.uri(imageKey);
  await other.data.captures.retry(capture.id);
  await reaches(other, capture, 'done');
});

test('a picture that a restore took while its upload was being answered is sent again', async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const restore = await backUp(world.api, userId);
  async function restoreFirst(): Promise<void> {
    connect(phone);
    await restore();
    await phone.data.sync.now({ withinMs: 500 });
  }
  phone.fault = (request) => (request.startsWith('PUT') ? restoreFirst : undefined);
  const { originalImageKey } = await addQuestion(phone, 'x', { image: true });
  await syncAll(phone, phone);
  await expect((await world.phone(userId)).data.media.uri(originalImageKey)).resolves.toBeTruthy();
});

test.each([
  ['question', 'POST /v1/sync/questions', 'pullQuestions', (phone) => addQuestion(phone)],
  ['scan', 'PUT /v1/captures', 'pullCaptures', (phone) => scan(phone, 'mistake')],
] as const)('a %s that a restore took while it was being answered is sent again', async (_, call, pull, make) => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const restore = await backUp(world.api, userId);
  async function restoreFirst(): Promise<void> {
    await restore();
    await connect(phone).data.sync.now({ withinMs: 500 });
  }
  phone.fault = (request) => {
    if (request === 'GET /v1/sync/captures') return 'lose-request';
    return request.startsWith(call) ? restoreFirst : undefined;
  };
  const { id } = await make(phone);
  await syncAll(phone, phone);
  expect((await phone.data.api[pull]({ query: { after: 0, limit: 9 } })).documents).toMatchObject([{ id }]);
});

test('a capture that was deleted after the backup is deleted again', async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const { id } = await reaches(phone, await scan(phone, 'homework'), 'done');
  const restore = await backUp(world.api, userId);
  await phone.data.captures.remove(id);
  await syncAll(phone);
  await restore();
  await syncAll(phone);
  expect(await phone.data.api.capture({ params: { id } })).toMatchObject({ deleted: true });
});
