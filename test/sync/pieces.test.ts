import { ADDED_CUT_PREFIX, changePieces, MAX, mediaKey, mediaKeysOf } from '@notebook/domain';
import { expect, test } from 'vitest';
import { aPiece, aQuestion, minute } from '../../apps/api/test/support/records.ts';
import { asPiece, draftOfPiece, joinedWith } from '../../apps/mobile/src/features/question/pieces.ts';
import {
  addQuestion,
  draftsOf,
  eventually,
  exported,
  first,
  imported,
  JPEG,
  photographRest,
  questionOn,
  reaches,
  scan,
  syncAll,
} from './support/actions.ts';
import { createPieceWorld } from './support/piece-world.ts';
import { connect } from './support/schedule.ts';

const { world, holdReadings } = createPieceWorld();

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
  const gate = holdReadings();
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
