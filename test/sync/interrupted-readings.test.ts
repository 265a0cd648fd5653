import { expect, test } from 'vitest';
import { draftOfPiece } from '../../apps/mobile/src/features/question/pieces.ts';
import {
  addQuestion,
  eventually,
  first,
  JPEG,
  photographRest,
  questionOn,
  reaches,
  reviewOn,
  scan,
  syncAll,
} from './support/actions.ts';
import { backUp } from './support/backup.ts';
import { createPieceWorld, photographRestOfDraft, READ_REST } from './support/piece-world.ts';
import { connect } from './support/schedule.ts';

const { world, holdReadings } = createPieceWorld();

test("another phone's reading that a restore has lost does not count as unsent for good", async () => {
  const userId = await world.user();
  const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
  const restore = await backUp(world.api, userId);
  const question = await addQuestion(phone);
  const gate = holdReadings();
  await photographRest(phone, question, (edit) => phone.data.questions.edit(question.id, edit));
  await syncAll(phone, other);
  other.setOnline(false);
  gate.open();
  await first(phone.data.questions.all, ([read]) => !read.hasUnerasedPiece);
  await syncAll(phone);
  await restore();
  await syncAll(phone, connect(other), other);
  expect(other.data.sync.status.value.unsent).toBe(0);
});

test('a phone that lacks the photo of such a reading does not call it off', async () => {
  const userId = await world.user();
  const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
  const capture = await reaches(phone, await scan(phone, 'mistake', { boxes: 1 }), 'done');
  const restore = await backUp(world.api, userId);
  let gate = holdReadings();
  await photographRestOfDraft(phone, capture);
  await syncAll(phone, other);
  phone.setOnline(false);
  await restore();
  gate.open();
  await syncAll(other, other);
  gate = holdReadings();
  await syncAll(connect(phone), other);
  gate.open();
  await eventually(async () => expect(await reviewOn(phone, capture)).toMatchObject([{ edit: READ_REST }]));
});

test("a paper's reading that a restore has lost does not count as unsent once its pages have come with the paper", async () => {
  const userId = await world.user();
  const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
  const restore = await backUp(world.api, userId);
  const gate = holdReadings();
  const capture = await scan(phone, 'paper');
  await syncAll(phone, other);
  other.setOnline(false);
  gate.open();
  await reaches(phone, capture, 'done');
  await restore();
  await syncAll(phone, connect(other), other);
  expect(other.data.sync.status.value.unsent).toBe(0);
  expect(other.data.papers.all.value).toMatchObject([{ pages: [{ restoredPageKey: expect.any(String) }] }]);
});

test('a piece that was split off unread is read, though the server lost its photo just after the upload', async () => {
  const phone = await world.phone(await world.user());
  const { questions } = phone.data;
  const { id } = await addQuestion(phone);
  phone.setOnline(false);
  const photoKey = await photographRest(phone, await questionOn(phone, id), (edit) => questions.edit(id, edit));
  const question = await questionOn(phone, id);
  const [piece] = question.pieces;
  await questions.saveDraft(piece.captureId, draftOfPiece(piece, question));
  await questions.edit(id, { pieces: [] });
  async function loseIt(): Promise<void> {
    connect(phone);
    await world.api.core.db.deleteFrom('media').where('key', '=', photoKey).execute();
  }
  phone.fault = (request) => (request.endsWith(photoKey) ? loseIt : undefined);
  phone.setOnline(true);
  await eventually(async () => expect(await questionOn(phone, piece.id)).toMatchObject({ draftRevision: 1 }));
});

test('a piece whose photo the server lacked is offered again after a restore', async () => {
  const userId = await world.user();
  const phone = await world.phone(userId);
  const restore = await backUp(world.api, userId);
  const question = await addQuestion(phone, '第5题');
  phone.setOnline(false);
  const photoKey = await photographRest(phone, question, (edit) => phone.data.questions.edit(question.id, edit));
  await phone.data.media.remove(photoKey);
  const [{ captureId }] = (await questionOn(phone, question.id)).pieces;
  await reaches(connect(phone), { id: captureId }, 'failed');
  await phone.data.media.keep(phone.disk.temporary(JPEG), photoKey);
  await restore();
  await eventually(async () => expect(await questionOn(phone, question.id)).toMatchObject(READ_REST));
});
