import { isRead, mediaKeysOf, pictureIdsIn, type Question, toInstant } from '@notebook/domain';
import { find } from 'rxjs';
import { expect, test } from 'vitest';
import { aKey, aPiece, aQuestion } from '../../apps/api/test/support/records.ts';
import { joinSaved } from '../../apps/mobile/src/features/notebook/join-saved.ts';
import { asPiece } from '../../apps/mobile/src/features/question/pieces.ts';
import {
  addQuestion,
  draftsOf,
  eventually,
  notebookOf,
  photographRest,
  questionOn,
  redo,
  scan,
  syncAll,
} from './support/actions.ts';
import { backUp } from './support/backup.ts';
import type { Phone } from './support/phone.ts';
import { connect, finishCaptures } from './support/schedule.ts';
import { createWorld } from './support/world.ts';

const world = createWorld();

/** Two offline phones that hold these questions, with their pictures. */
async function apartWith(...texts: string[]) {
  const userId = await world.user();
  const phones = await Promise.all([world.phone(userId), world.phone(userId)]);
  const questions = await Promise.all(texts.map((text) => addQuestion(phones[0], text, { image: true })));
  await syncAll(...phones);
  for (const phone of phones) {
    await Promise.all(mediaKeysOf(questions).map(phone.data.media.uri));
    phone.setOnline(false);
  }
  return { userId, phones, questions };
}

const join = (phone: Phone, head: Question, rest: Question) =>
  joinSaved(phone.data.questions, head, rest, asPiece(rest));

const photographAnswer = (phone: Phone, question: Question) =>
  photographRest(
    phone,
    question,
    (edit) => phone.data.questions.edit(question.id, edit, question),
    undefined,
    'answer',
  );

/** Connects the phones in turn, and resolves to the questions that they agree on. */
async function reunite(...phones: Phone[]) {
  for (const phone of phones) {
    await syncAll(phone);
    await syncAll(connect(phone));
  }
  await syncAll(...phones);
  const [notebook, ...others] = await Promise.all(phones.map(notebookOf));
  for (const other of others) expect(other).toEqual(notebook);
  return notebook.questions;
}

const textsOf = (kept: { question: Question }[]) => kept.map(({ question }) => question.text).sort();

test.each(['after', 'during'])('opposite joins that meet %s the time for undo are both kept', async (when) => {
  const { phones, questions } = await apartWith('甲', '乙');
  await join(phones[0], questions[0], questions[1]);
  await join(phones[1], questions[1], questions[0]);
  if (when === 'during') for (const phone of [...phones, ...phones]) await connect(phone).data.sync.now();
  expect(textsOf(await reunite(...phones))).toEqual(['乙\n甲', '甲\n乙']);
});

test.each([
  ['delete', 'first'],
  ['delete', 'last'],
  ['join', 'first'],
  ['join', 'last'],
])('what was added to a question outlasts a %s that missed it and is sent %s', async (how, order) => {
  const { userId, phones, questions } = await apartWith('甲', '乙', '丙');
  const [[adder, deleter], [head, rest, third]] = [phones, questions];
  await redo(adder, head.id);
  await join(adder, head, rest);
  await photographAnswer(adder, await questionOn(adder, head.id));
  await (how === 'join' ? join(deleter, third, head) : deleter.data.questions.remove([head.id]));

  const kept = await reunite(...(order === 'first' ? [deleter, adder] : phones));

  expect(textsOf(kept)).toEqual([how === 'join' ? '丙\n甲' : '丙', '甲\n乙']);
  const { question, attempts } = kept.find((each) => each.question.text === '甲\n乙');
  expect(pictureIdsIn(question)).toHaveLength(2);
  expect(attempts).toHaveLength(1);
  const { media } = (await world.phone(userId)).data;
  await eventually(() => Promise.all(mediaKeysOf(question).map(media.uri)));
});

test('the phone that deleted a question keeps what it missed, though the one that added it never returns', async () => {
  const { phones, questions } = await apartWith('甲', '乙');
  const [adder, deleter] = phones;
  await join(adder, questions[0], questions[1]);
  await reunite(adder);
  adder.setOnline(false);
  await deleter.data.questions.remove([questions[0].id]);
  expect(textsOf(await reunite(deleter))).toEqual(['甲\n乙']);
});

test('once the kept question is deleted too, neither a late phone nor a restore brings it back', async () => {
  const { userId, phones, questions } = await apartWith('甲');
  const [adder, deleter] = phones;
  await photographAnswer(adder, questions[0]);
  await reunite(adder);
  adder.setOnline(false);
  const restore = await backUp(world.api, userId);
  await deleter.data.questions.remove([questions[0].id]);
  const [{ question }] = await reunite(deleter);
  await deleter.data.questions.remove([question.id]);
  expect(await reunite(deleter, adder)).toEqual([]);
  await restore();
  expect(await reunite(deleter, adder)).toEqual([]);
});

test('a delete that knew every picture beats a note and a touch-up', async () => {
  const { phones } = await apartWith();
  const [editor, deleter] = phones.map(connect);
  const question = aQuestion({ pieces: [aPiece({ role: 'passage' })] });
  await editor.data.api.pushQuestions({ body: { documents: [question], stamped: true } });
  await syncAll(editor);
  await photographAnswer(editor, question);
  await syncAll(...phones);
  editor.setOnline(false);
  const strokes = [{ tool: 'erase', radius: 0.02, points: [{ x: 0.25, y: 0.5 }] }];
  await editor.data.questions.edit(question.id, { note: '画图', pieces: [{ ...question.pieces[0], strokes }] });
  await deleter.data.questions.remove([question.id]);
  expect(await reunite(deleter, editor)).toEqual([]);
});

test.each([
  ['seen', 0],
  ['added before, and sent after', 1],
  ['added after, and sent before', 1],
])("an older app's delete of a question with a picture that was %s leaves %i", async (when, left) => {
  const { phones, questions } = await apartWith('甲');
  const [adder, older] = phones;
  const bury = ({ updatedAt, ...question }: Question) => {
    const tombstone = { ...question, deleted: true, updatedAt: toInstant(Date.parse(updatedAt) + 1) };
    return connect(older).data.api.pushQuestions({ body: { documents: [tombstone] } });
  };
  await photographAnswer(adder, questions[0]);
  const { updatedAt } = await questionOn(adder, questions[0].id);
  if (when !== 'added before, and sent after') await reunite(adder);
  await bury(when === 'added after, and sent before' ? questions[0] : { ...questions[0], updatedAt });
  expect(await reunite(...phones)).toHaveLength(left);
});

test('the server keeps what a delete missed, with its redos and files, when no phone has that version', async () => {
  const { userId, phones, questions } = await apartWith('甲', '乙');
  const [adder, deleter] = phones;
  await redo(adder, questions[0].id);
  await join(adder, questions[0], questions[1]);
  await reunite(adder);
  adder.setOnline(false);
  await deleter.data.questions.remove([questions[0].id]);
  deleter.fault = (request) => (request.startsWith('GET') ? 'lose-request' : undefined);
  deleter.setOnline(true);
  await syncAll(deleter);

  const fresh = await world.phone(userId);
  const kept = await reunite(fresh);
  expect(kept).toMatchObject([{ question: { text: '甲\n乙' }, attempts: [{}] }]);
  await Promise.all(mediaKeysOf(kept).map(fresh.data.media.uri));
  expect(await reunite(adder, deleter, fresh)).toEqual(kept);
});

test('a picture is kept that is added to a question after its delete has arrived', async () => {
  const { phones, questions } = await apartWith('甲');
  const [adder, deleter] = phones;
  await deleter.data.questions.remove([questions[0].id]);
  await reunite(deleter, adder);
  await photographAnswer(adder, questions[0]);
  const kept = await reunite(...phones);
  expect(kept).toMatchObject([{ question: { text: '甲', answerPictures: [{}] } }]);
  await deleter.data.media.uri(kept[0].question.answerPictures[0].imageKey);
});

test('so is one that is added while the delete is being taken in', async () => {
  const { phones, questions } = await apartWith('甲');
  const [[adder, deleter], [{ id }]] = [phones, questions];
  await photographAnswer(adder, questions[0]);
  const { answerPictures } = await questionOn(adder, id);
  await deleter.data.questions.remove([id]);
  await reunite(deleter);
  const added = { answerPictures: [...answerPictures, { ...answerPictures[0], imageKey: aKey() }] };
  adder.data.questions.all.pipe(find((all) => all.length === 2)).subscribe(() => adder.data.questions.edit(id, added));
  expect(await reunite(...phones)).toMatchObject([{ question: added }]);
});

test('so is one that arrives between the last look at a question and its delete', async () => {
  const { phones, questions } = await apartWith('甲');
  const [adder, deleter] = phones;
  await photographAnswer(adder, questions[0]);
  await reunite(...phones);
  await deleter.data.questions.remove([questions[0].id], questions[0]);
  expect(await reunite(deleter, adder)).toMatchObject([{ question: { answerPictures: [{}] } }]);
});

test('a question that was joined unread is read, though its capture has no question left', async () => {
  const { phones, questions } = await apartWith('甲');
  const [scanner, joiner] = phones.map(connect);
  scanner.fault = (request) => (request.includes('/v1/captures/') ? 'lose-request' : undefined);
  const capture = await scan(scanner, 'mistake', { boxes: 1 });
  const unread = await scanner.data.questions.saveDraft(capture.id, (await draftsOf(scanner, capture))[0]);
  await syncAll(...phones);
  joiner.setOnline(false);
  await join(joiner, questions[0], unread);
  await finishCaptures(connect(scanner));
  scanner.setOnline(false);
  joiner.fault = (request) => (request.startsWith('GET') ? 'lose-request' : undefined);
  joiner.setOnline(true);
  await syncAll(joiner);

  await reunite(joiner, scanner);

  expect((await questionOn(scanner, questions[0].id)).pieces.map(isRead)).toEqual([true]);
  expect(await scanner.data.api.capture({ params: capture })).toMatchObject({ deleted: true });
});

test('a join loses nothing to what was deleted or added while its user was choosing', async () => {
  const { phones, questions } = await apartWith('甲', '乙', '丙');
  const [[joiner, other], [head, rest, third]] = [phones, questions];
  await other.data.questions.remove([head.id]);
  await photographAnswer(other, rest);
  await reunite(other, joiner);
  await join(joiner, head, rest);
  expect(textsOf(await reunite(joiner))).toEqual(['丙', '乙']);
  await join(joiner, third, rest);
  expect(await reunite(joiner)).toMatchObject([{ question: { text: '丙\n乙', answerPictures: [{}] } }]);
});

test('undoing a delete gives the question with what was added meanwhile', async () => {
  const { phones, questions } = await apartWith('甲', '乙');
  const [adder, deleter] = phones.map(connect);
  const undo = await deleter.data.questions.remove([questions[0].id]);
  await join(adder, questions[0], questions[1]);
  await syncAll(adder);
  await deleter.data.sync.now();
  await undo();
  expect(await reunite(...phones)).toMatchObject([{ question: { id: questions[0].id, text: '甲\n乙' } }]);
});
