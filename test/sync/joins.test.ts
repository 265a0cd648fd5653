import { MAX_PULL, mediaKeysOf, pictureIdsIn, type Question } from '@notebook/domain';
import { expect, test } from 'vitest';
import { aPiece, aQuestion } from '../../apps/api/test/support/records.ts';
import { joinSaved } from '../../apps/mobile/src/features/notebook/join-saved.ts';
import { asPiece } from '../../apps/mobile/src/features/question/pieces.ts';
import { addQuestion, eventually, notebookOf, photographRest, questionOn, redo, syncAll } from './support/actions.ts';
import { backUp } from './support/backup.ts';
import type { Phone } from './support/phone.ts';
import { connect } from './support/schedule.ts';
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
  photographRest(phone, question, (edit) => phone.data.questions.edit(question.id, edit), undefined, 'answer');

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

test("an older app's delete, which does not say what it knew, stays a delete", async () => {
  const { phones, questions } = await apartWith('甲');
  const { api } = phones[0].data;
  await photographAnswer(phones[0], questions[0]);
  await reunite(...phones);
  await api.pushQuestions({ body: { documents: [{ ...questions[0], deleted: true }], stamped: true } });
  expect(await reunite(...phones)).toEqual([]);
  const { documents } = await api.pullQuestions({ query: { after: 0, limit: MAX_PULL } });
  expect(documents).toMatchObject([{ deleted: true }]);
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
