import {
  changePieces,
  MAX,
  OverfullError,
  type Piece,
  pictureIdsIn,
  type Question,
  type QuestionEdit,
  questionRules,
  questionSchema,
  stamp,
} from '@notebook/domain';
import { describe, expect, test } from 'vitest';
import { aKey, aPiece, aQuestion, minute } from '../../../api/test/support/records.ts';
import { mergeReviews } from '../../src/data/captures/review.ts';
import { withEdit } from '../../src/data/questions/edits.ts';

const aRest = (text: string) => aPiece({ role: 'continuation', text, thumbnailKey: aKey() });
const anAnswer = () => ({ imageKey: aKey(), size: { width: 640, height: 80 }, textHeightPx: null });
const [passage, second, third] = [aPiece({ role: 'passage', thumbnailKey: aKey() }), aRest('乙'), aRest('丙')];
const saved = aQuestion({ text: '甲', pieces: [passage] });

const byThisApp = (question: Question, edit: QuestionEdit, at: number) => withEdit(question, edit, minute(at), {});
const byOlderApp = (question: Question, edit: QuestionEdit, at: number) =>
  stamp({ ...question, ...edit, updatedAt: minute(at) }, Object.keys(edit), minute(at));

/** Whichever reaches the server first, and however often. */
function merged(a: Question, b: Question): Question {
  const both = questionRules.merge(a, b);
  const others = [questionRules.merge(b, a), questionRules.merge(both, a), questionRules.merge(both, b)];
  expect(others).toEqual([both, both, both]);
  return questionSchema.parse(both);
}

describe.each([
  ['two phones', byThisApp, byThisApp],
  ['a phone and then an older app', byThisApp, byOlderApp],
  ['an older app and then a phone', byOlderApp, byThisApp],
])('between %s', (_, first, later) => {
  const list = (by: typeof first, question: Question, pieces: Piece[], at: number) =>
    by(question, changePieces(question, pieces), at);

  test('the pieces and answer pictures that each added stay, with their words', () => {
    const answers = [anAnswer(), anAnswer()];
    const a = first(list(first, saved, [passage, second], 1), { answerPictures: [answers[1]] }, 2);
    const b = later(list(later, saved, [passage, third], 3), { answerPictures: [answers[0]] }, 4);
    expect(merged(a, b)).toMatchObject({
      text: '甲\n丙\n乙',
      pieces: [passage, third, second],
      answerPictures: answers,
    });
  });

  test('what one removed stays removed, though the later list has it', () => {
    const joined = merged(saved, list(first, saved, [passage, second], 1));
    const removed = merged(joined, list(first, joined, [], 2));
    const stale = byThisApp(joined, changePieces(joined, [passage, second, third]), 3);
    expect(merged(removed, stale)).toMatchObject({ text: '甲\n丙', pieces: [third] });
    expect(merged(removed, later(joined, { note: '画图' }, 3))).toMatchObject({ text: '甲', pieces: [] });
  });

  test('a piece that was split off and joined again outlasts a later split of its earlier self', () => {
    const joined = merged(saved, list(first, saved, [second], 1));
    const split = merged(joined, list(first, joined, [], 2));
    const again = merged(split, list(first, split, [second], 3));
    expect(merged(again, list(later, joined, [], 4))).toMatchObject({ text: '甲\n乙', pieces: [second] });
  });
});

test('an older app that never heard the answer to its split can join the piece again', () => {
  const joined = byThisApp(saved, { pieces: [second] }, 1);
  const split = byOlderApp(joined, { pieces: [] }, 2);
  expect(merged(merged(joined, split), byOlderApp(split, { pieces: [second] }, 3)).pieces).toEqual([second]);
});

test('what was removed before anything was counted does not come back', () => {
  const joined = byOlderApp(saved, { pieces: [second, third] }, 1);
  expect(merged(joined, byOlderApp(joined, { pieces: [third] }, 2)).pieces).toEqual([third]);
});

test('the first release removes no piece by writing a question whole', () => {
  const stale = byOlderApp(saved, { pieces: [second] }, 1);
  const held = byThisApp(stale, { pieces: [second, third] }, 2);
  const whole = questionRules.fromWhole({ ...stale, note: '画图', updatedAt: minute(3) }, held);
  expect(questionRules.merge(held, whole)).toMatchObject({ note: '画图', pieces: [second, third] });
});

test('two full lists are kept whole, and can then be shortened but not lengthened', () => {
  const full = (at: number) => byThisApp(saved, { answerPictures: Array.from({ length: MAX.pieces }, anAnswer) }, at);
  const both = merged(full(1), full(2));
  const shorter = byThisApp(both, { answerPictures: both.answerPictures.slice(1) }, 3);
  expect(shorter.answerPictures).toHaveLength(2 * MAX.pieces - 1);
  expect(() => byThisApp(shorter, { answerPictures: both.answerPictures }, 4)).toThrow(OverfullError);
});

test.each([
  ['just now', undefined],
  ['on its draft, later', { pieces: minute(3) }],
  ['on its draft, earlier', { pieces: minute(1) }],
])('an edit made %s removes no piece that its user had not seen', (_, editedAt) => {
  const stored = byThisApp(saved, changePieces(saved, [passage, second]), 2);
  const edited = merged(stored, withEdit(stored, { pieces: [third] }, minute(4), { seen: saved, editedAt }));
  expect(new Set(edited.pieces.map(({ text }) => text))).toEqual(new Set('乙丙'));
  expect(edited.text).toBe('甲\n乙\n丙');
});

test("an archive's review adds its pictures to those of the phone's own", () => {
  const answer = anAnswer();
  const review = (edit: QuestionEdit, at: number) => ({
    drafts: { [saved.id]: stamp({ draft: { extras: saved }, edit, editedAt: {} }, Object.keys(edit), minute(at)) },
  });
  const own = review({ pieces: [second], answerPictures: [answer] }, 1);
  const { edit } = mergeReviews(own, review(changePieces(saved, [passage, third]), 2)).drafts[saved.id];
  expect([edit.text, pictureIdsIn(edit)]).toEqual(['甲\n丙\n乙', [third.id, second.id, answer.imageKey]]);
});
