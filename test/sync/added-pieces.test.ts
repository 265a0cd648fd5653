import { ADDED_CUT_PREFIX, DAY_MS, FREE_LIMITS, isRead, mediaKey, mediaKeysOf } from '@notebook/domain';
import { firstValueFrom } from 'rxjs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { aPiece } from '../../apps/api/test/support/records.ts';
import {
  addQuestion,
  boxRest,
  draftsOf,
  eventually,
  exported,
  first,
  imported,
  JPEG,
  photographRest,
  questionOn,
  reaches,
  reviewOn,
  scan,
  syncAll,
  typeOnDraft,
} from './support/actions.ts';
import { createPieceWorld, photographRestOfDraft, READ_REST } from './support/piece-world.ts';
import { connect } from './support/schedule.ts';

const UNREADABLE = await sharp(JPEG).resize(1280).toBuffer();
const { world } = createPieceWorld();

test('a piece photographed offline waits, is read for one scan, and leaves no capture or photo behind', async () => {
  const userId = await world.user({ premium: false });
  const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
  const question = await addQuestion(phone, '第5题');
  phone.setOnline(false);
  const photoKey = await photographRest(phone, question, (edit) => phone.data.questions.edit(question.id, edit));
  await phone.restart();
  const [{ captureId }] = (await questionOn(phone, question.id)).pieces;
  expect(await first(phone.data.captures.observe(captureId))).toMatchObject({ waiting: 'offline' });
  expect(await first(phone.data.captures.observeRecent(9))).toEqual([]);
  expect(phone.data.questions.all.value).toMatchObject([{ hasUnerasedPiece: true }]);

  phone.setOnline(true);
  await eventually(async () => expect(await questionOn(other, question.id)).toMatchObject(READ_REST));
  await syncAll(phone, other);
  expect(await other.data.api.capture({ params: { id: captureId } })).toMatchObject({ deleted: true });
  await other.data.media.uri((await questionOn(other, question.id)).pieces[0].originalImageKey);
  expect((await other.data.api.account({})).usage.scansUsed).toBe(1);
  await eventually(() => expect(phone.keys).not.toContain(photoKey));
  const stored = world.api.core.db.selectFrom('media').select('key').where('key', '=', photoKey);
  await eventually(async () => expect(await stored.execute()).toEqual([]));
});

test('what three phones photographed for one question or its draft while apart is all kept, and read', async () => {
  const userId = await world.user();
  const phones = await Promise.all([world.phone(userId), world.phone(userId), world.phone(userId)]);
  const [reviewer, ...savers] = phones;
  const capture = await reaches(reviewer, await scan(reviewer, 'mistake', { boxes: 1 }), 'done');
  const [draft] = await draftsOf(savers[0], await reaches(savers[0], capture, 'done'));
  reviewer.setOnline(false);
  const question = await savers[0].data.questions.saveDraft(capture.id, draft);
  await syncAll(...savers);
  for (const phone of phones) {
    phone.setOnline(false);
    const edit = (change) =>
      phone === reviewer ? typeOnDraft(phone, capture, 0, change) : phone.data.questions.edit(question.id, change);
    await photographRest(phone, question, edit);
    await photographRest(phone, question, edit, JPEG, 'answer');
  }

  await eventually(async () => {
    await syncAll(...phones.map(connect));
    const [held, ...others] = await Promise.all(phones.map((phone) => questionOn(phone, question.id)));
    expect(others).toEqual([held, held]);
    expect(held.pieces.map(isRead)).toEqual([true, true, true, true]);
    expect(held.answerPictures).toHaveLength(3);
    await Promise.all(mediaKeysOf(held).map(reviewer.data.media.uri));
  });
});

test('a piece that could not be read says why, until it is tried again', async () => {
  const phone = await world.phone(await world.user());
  const { id } = await addQuestion(phone, '第5题');
  await photographRest(phone, await questionOn(phone, id), (edit) => phone.data.questions.edit(id, edit), UNREADABLE);
  const [piece] = (await questionOn(phone, id)).pieces;
  const reader = await reaches(phone, { id: piece.captureId }, 'failed');
  await phone.restart();
  await syncAll(phone);
  const { captures, questions, api } = phone.data;
  expect(await firstValueFrom(captures.observe(reader.id))).toMatchObject({ failure: 'nothing-readable' });

  await captures.processPiece(piece, questions.changePiece, 'zh');

  await eventually(async () => expect(await questionOn(phone, id)).toMatchObject(READ_REST));
  await syncAll(phone);
  expect(await api.capture({ params: reader })).toMatchObject({ deleted: true });
});

test('with no scan left, a piece boxed on a scanned page is read, and a photographed one waits and says why', async () => {
  const phone = await world.phone(await world.user({ premium: false }));
  const { questions, captures, account } = phone.data;
  for (let used = 2; used < FREE_LIMITS.scans; used++) await scan(phone, 'homework');
  const { pages } = await reaches(phone, await scan(phone, 'mistake'), 'done');
  await syncAll(phone);
  const { id } = await addQuestion(phone);
  const edit = (change) => questions.edit(id, change);
  phone.setOnline(false);
  await photographRest(phone, await questionOn(phone, id), edit);
  await first(account.standing, ({ left }) => left.scans === 0);
  await syncAll(connect(phone));
  await first(questions.all, ([question]) => !question.hasUnerasedPiece);

  await photographRest(phone, await questionOn(phone, id), edit);
  await boxRest(phone, await questionOn(phone, id), edit, pages[0].pageKey);

  const [, { captureId }] = (await questionOn(phone, id)).pieces;
  await first(captures.observe(captureId), ({ waiting }) => waiting === 'limit-scans');
  await eventually(async () => expect((await questionOn(phone, id)).pieces.map(isRead)).toEqual([true, false, true]));
});

test("a question's and a draft's piece that were exported unread are read after the import", async () => {
  const [guest, phone] = await Promise.all([world.phone(), world.phone(await world.user())]);
  const question = await addQuestion(guest, '第5题');
  await photographRest(guest, question, (edit) => guest.data.questions.edit(question.id, edit));
  const capture = await scan(guest, 'mistake', { boxes: 1 });
  await photographRestOfDraft(guest, capture);
  await imported(phone, await exported(guest));
  expect(await first(phone.data.captures.observeRecent(9))).toMatchObject([{ id: capture.id }]);
  await eventually(async () => expect(await questionOn(phone, question.id)).toMatchObject(READ_REST));
  await eventually(async () => expect(await reviewOn(phone, capture)).toMatchObject([{ edit: READ_REST }]));
});

test('"Remove handwriting" reads an older piece for one scan, in all that share it, and keeps its touch-up', async () => {
  const phone = await world.phone(await world.user({ premium: false }));
  const { questions, captures, media, api } = phone.data;
  const strokes = [{ tool: 'erase', radius: 0.02, points: [{ x: 0.25, y: 0.5 }] }];
  const originalImageKey = mediaKey(crypto.randomUUID(), `${ADDED_CUT_PREFIX}1`);
  const piece = aPiece({ role: 'passage', captureId: null, originalImageKey, blankImageKey: null, strokes });
  await media.keep(phone.disk.temporary(JPEG), piece.originalImageKey);
  const ids = [(await addQuestion(phone, '第5题')).id, (await addQuestion(phone, '第6题')).id];
  await questions.editEach(ids, () => ({ pieces: [piece] }));
  expect(await first(captures.observeStranded(piece.id))).toBe(true);

  await captures.processPiece(piece, questions.changePiece, 'zh');

  const pieces = [{ id: piece.id, blankImageKey: expect.any(String), text: '解方程 2x+3=11', strokes }];
  await eventually(async () => expect(await questions.get(ids)).toMatchObject([{ text: '第5题', pieces }, { pieces }]));
  await syncAll(phone);
  const [read] = (await questionOn(phone, ids[0])).pieces;
  expect(await api.capture({ params: { id: read.captureId } })).toMatchObject({ deleted: true });
  await Promise.all(mediaKeysOf(read).map(media.uri));
  expect((await api.account({})).usage.scansUsed).toBe(1);
});

test("a draft's piece is read before Save by a capture that no phone lists, and that another deletes a day later by the server's clock", async () => {
  const userId = await world.user();
  const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
  const capture = await reaches(phone, await scan(phone, 'mistake', { boxes: 1 }), 'done');
  await photographRestOfDraft(phone, capture);
  await eventually(async () => expect(await reviewOn(phone, capture)).toMatchObject([{ edit: READ_REST }]));
  await syncAll(phone, other);
  const [{ edit }] = await reviewOn(phone, capture);
  const stored = () => other.data.api.capture({ params: { id: edit.pieces[0].captureId } });
  expect(await stored()).toMatchObject({ deleted: false });
  expect(await first(other.data.captures.observeRecent(9))).toMatchObject([{ id: capture.id }]);
  await eventually(() => expect(phone.keys).toEqual(expect.arrayContaining(mediaKeysOf(edit))));

  other.setOnline(false);
  other.skewMs = 2 * DAY_MS;
  await syncAll(other);
  await syncAll(connect(other));
  expect(await stored()).toMatchObject({ deleted: false });

  phone.setOnline(false);
  world.aheadMs += DAY_MS + 60_000;
  await syncAll(other);
  expect(await stored()).toMatchObject({ deleted: true });
});
