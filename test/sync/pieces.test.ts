import {
  ADDED_CUT_PREFIX,
  changePieces,
  DAY_MS,
  FREE_LIMITS,
  isRead,
  MAX,
  mediaKey,
  mediaKeysOf,
  PhotoError,
} from '@notebook/domain';
import { firstValueFrom } from 'rxjs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sampleVision } from '../../apps/api/dev/sample-vision.ts';
import { aPiece, aQuestion, minute } from '../../apps/api/test/support/records.ts';
import { createGate } from '../../apps/api/test/support/test-api.ts';
import { asPiece, draftOfPiece, joinedWith } from '../../apps/mobile/src/features/question/pieces.ts';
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
import { backUp } from './support/backup.ts';
import { connect } from './support/schedule.ts';
import { createWorld } from './support/world.ts';

const UNREADABLE = await sharp(JPEG).resize(1280).toBuffer();
let gate: ReturnType<typeof createGate> | undefined;

const world = createWorld({
  vision: {
    ...sampleVision,
    async restorePage(job, signal) {
      await gate?.passed;
      return sampleVision.restorePage(job, signal);
    },
    async readMistakes(job, signal) {
      await gate?.passed;
      if (job.photo.length > 2 * JPEG.length) throw new PhotoError('nothing-readable', 'Blank');
      const { questions, ...page } = await sampleVision.readMistakes(job, signal);
      const passage = {
        role: 'passage',
        box: { x: 0, y: 0, width: 1, height: 0.1 },
        text: '短文',
        pictures: page.pictures,
      } as const;
      return {
        ...page,
        questions: questions.map((question) => ({ ...question, correction: 'x=4', pieces: [passage] })),
      };
    },
  },
});

test('pieces, a worked answer, source and tags reach another phone and an archive, with their pictures', async () => {
  const userId = await world.user();
  const [phone, other, guest] = await Promise.all([world.phone(userId), world.phone(userId), world.phone()]);
  const capture = await reaches(phone, await scan(phone, 'mistake', { boxes: 2 }), 'done');
  const [head, second] = await draftsOf(phone, capture);
  const imageKey = mediaKey(capture.id, 'added-answer');
  await phone.data.media.keep(phone.disk.temporary(JPEG), imageKey);
  const answerPictures = [{ imageKey, size: { width: 640, height: 800 }, textHeightPx: null }];
  const saved = await phone.data.questions.saveDraft(capture.id, head, { answerPictures });
  const { source, tags, correction, pieces } = saved;
  expect({ source, tags, correction }).toEqual({
    source: '数学单元测试',
    tags: [expect.stringContaining('方程')],
    correction: 'x=4',
  });
  expect(pieces).toEqual([second.extras.pieces[0]]);

  await phone.data.captures.remove(capture.id);
  await syncAll(phone, other);
  await eventually(() => other.data.media.uri(imageKey));
  await imported(guest, await exported(other));
  expect(await questionOn(guest, saved.id)).toMatchObject({ source, tags, correction, pieces, answerPictures });
  expect(guest.keys).toEqual(expect.arrayContaining(mediaKeysOf(saved)));
});

test('photos that a guest joined, from one capture or two, are read after sign-in', async () => {
  const phone = await world.phone();
  const { questions } = phone.data;
  const [twoPages, third] = [await scan(phone, 'mistake', { photos: 2 }), await scan(phone, 'mistake', { boxes: 1 })];
  const [head, { id, images }] = await draftsOf(phone, twoPages);
  const unread = { text: '', strokes: [], pieces: [] };
  const rest = asPiece({ ...unread, ...images, id, captureId: twoPages.id });
  const question = await questions.saveDraft(twoPages.id, head, changePieces(unread, [rest]));
  const apart = await questions.saveDraft(third.id, (await draftsOf(phone, third))[0]);
  await questions.edit(question.id, joinedWith(question, apart, { ...asPiece(apart), role: 'figure' }));
  await questions.remove([apart.id]);
  await syncAll(phone);

  await world.signIn(phone, await world.user());

  const read = { blankImageKey: expect.any(String), text: '解方程 2x+3=11' };
  await eventually(async () =>
    expect(await questionOn(phone, question.id)).toMatchObject({
      text: `${read.text}\n${read.text}`,
      source: '数学单元测试',
      pieces: [read, read],
    }),
  );
});

test("a joined question's capture keeps the piece's pictures until the server knows who uses them", async () => {
  const phone = await world.phone(await world.user());
  const { questions, captures, media } = phone.data;
  const question = await addQuestion(phone);
  phone.fault = (request) => (request.includes('/captures/') ? 'lose-request' : undefined);
  const capture = await scan(phone, 'mistake', { boxes: 1 });
  const apart = await questions.saveDraft(capture.id, (await draftsOf(phone, capture))[0]);
  await captures.markReviewed(capture.id);
  await questions.edit(question.id, joinedWith(question, apart, asPiece(apart)));
  await questions.remove([apart.id]);
  await syncAll(phone);

  phone.fault = (request) => (request === 'POST /v1/sync/questions' ? 'lose-request' : undefined);
  await captures.retry(capture.id);
  await first(questions.all, ([joined]) => !joined.hasUnerasedPiece);
  await syncAll(phone);
  const stored = () => phone.data.api.capture({ params: capture });
  expect(await stored()).toMatchObject({ deleted: false });

  await syncAll(connect(phone));
  expect(await stored()).toMatchObject({ deleted: true });
  await Promise.all(mediaKeysOf((await questionOn(phone, question.id)).pieces).map(media.uri));
});

test.each(['head', 'rest'])(
  'the only copy of a picture outlasts its joining on another phone, while an edit of the %s is unsent',
  async (edited) => {
    const userId = await world.user();
    const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
    phone.fault = (request) => (request.includes('/media/') ? 'lose-request' : undefined);
    const [head, rest] = [await addQuestion(phone), await addQuestion(phone, '(2)', { image: true })];
    await syncAll(phone, other);
    phone.setOnline(false);
    await phone.data.questions.edit({ head, rest }[edited].id, { note: '画图' });
    await other.data.questions.edit(head.id, joinedWith(head, rest, asPiece(rest)));
    await other.data.questions.remove([rest.id]);
    await syncAll(other);

    // Of the rest's delete the phone hears first from its push, or from a pull that cannot replace its head.
    const lost = ['/media/', edited === 'rest' ? 'GET ' : 'POST '];
    phone.fault = (request) => (lost.some((part) => request.includes(part)) ? 'lose-request' : undefined);
    phone.setOnline(true);
    await syncAll(phone);
    await syncAll(connect(phone));

    expect(phone.keys).toContain(rest.originalImageKey);
    await other.data.media.uri(rest.originalImageKey);
  },
);

async function photographRestOfDraft(phone, capture): Promise<void> {
  const typed = { captureId: capture.id, text: '第5题', pieces: [], answerPictures: [] };
  await typeOnDraft(phone, capture, 0, { text: typed.text });
  await photographRest(phone, typed, (edit) => typeOnDraft(phone, capture, 0, edit));
}

const READ_REST = { text: '第5题\n解方程 2x+3=11', pieces: [{ blankImageKey: expect.any(String) }] };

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

async function splitOff({ data: { questions } }, questionId: string) {
  const [question] = await questions.get([questionId]);
  const [piece] = question.pieces;
  const apart = await questions.saveDraft(piece.captureId, draftOfPiece(piece, question));
  await questions.edit(questionId, changePieces(question, []));
  return apart;
}

test('a piece keeps its picture when another phone splits it off before hearing of its reading', async () => {
  const userId = await world.user();
  const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
  const question = await addQuestion(phone);
  phone.fault = (request) => (request.includes(ADDED_CUT_PREFIX) ? 'lose-request' : undefined);
  gate = createGate();
  await photographRest(phone, question, (edit) => phone.data.questions.edit(question.id, edit));
  await syncAll(phone, other);
  other.setOnline(false);
  const { captureId, originalImageKey } = await splitOff(other, question.id);

  // A reading that has begun ends before the picture gets through.
  if ((await first(phone.data.captures.observe(captureId))).status === 'pending') await syncAll(connect(phone));
  gate.open();
  await first(phone.data.questions.all, ([read]) => !read.hasUnerasedPiece);
  await syncAll(phone);
  await syncAll(connect(other), connect(phone));

  await other.data.media.uri(originalImageKey);
});

test("the only copy of a piece's picture outlasts a split that its phone hears of from a push", async () => {
  const userId = await world.user();
  const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
  phone.setOnline(false);
  const question = await addQuestion(phone);
  await photographRest(phone, question, (edit) => phone.data.questions.edit(question.id, edit));
  const PUSH = 'POST /v1/sync/questions';
  phone.fault = (request) => (request === PUSH ? 'lose-reply' : 'lose-request');
  phone.setOnline(true);
  await syncAll(phone, other);
  await splitOff(other, question.id);
  await syncAll(other);

  phone.fault = (request) => (request === PUSH ? undefined : 'lose-request');
  await syncAll(phone, phone);

  await eventually(async () => {
    await syncAll(connect(phone), other);
    const [apart] = other.data.questions.all.value;
    expect(apart).toMatchObject({ text: '解方程 2x+3=11' });
    await other.data.media.uri(apart.originalImageKey);
  });
});

test('a push that would leave a question with too many pictures to pull is refused', async () => {
  const { api } = (await world.phone(await world.user())).data;
  const question = aQuestion({ editedAt: { pieces: minute(1), pictureChanges: minute(1) } });
  const push = (length: number) => {
    const documents = [{ ...question, pieces: Array.from({ length }, () => aPiece()) }];
    return api.pushQuestions({ body: { documents, stamped: true } });
  };
  expect((await push(MAX.mergedPieces)).refused).toEqual([]);
  expect((await push(1)).refused).toEqual([{ id: question.id, code: 'too-large' }]);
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

test("a draft's piece is read before Save by a capture that no phone lists, and that another deletes a day later", async () => {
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

  phone.setOnline(false);
  world.aheadMs += DAY_MS + 60_000;
  await syncAll(other);
  expect(await stored()).toMatchObject({ deleted: true });
});

test("another phone's reading that a restore has lost does not count as unsent for good", async () => {
  const userId = await world.user();
  const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
  const restore = await backUp(world.api, userId);
  const question = await addQuestion(phone);
  gate = createGate();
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
  gate = createGate();
  await photographRestOfDraft(phone, capture);
  await syncAll(phone, other);
  phone.setOnline(false);
  await restore();
  gate.open();
  await syncAll(other, other);
  gate = createGate();
  await syncAll(connect(phone), other);
  gate.open();
  await eventually(async () => expect(await reviewOn(phone, capture)).toMatchObject([{ edit: READ_REST }]));
});

test("a paper's reading that a restore has lost does not count as unsent once its pages have come with the paper", async () => {
  const userId = await world.user();
  const [phone, other] = await Promise.all([world.phone(userId), world.phone(userId)]);
  const restore = await backUp(world.api, userId);
  gate = createGate();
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
