import { addDays, UNCLASSIFIED } from '@notebook/domain';
import { expect, test } from 'vitest';
import { answerOf, withUnsavedEdit } from '../../src/features/question/answer.ts';
import { faceOf, withBlanksEmptied } from '../../src/features/question/face.ts';
import { keysFor, withKey } from '../../src/features/redo/answer-keys.ts';
import {
  changeTurn,
  leaveTurn,
  sessionsIn,
  startSession,
  turnsLeft,
  withSession,
} from '../../src/features/redo/session.ts';
import { thumbnailOf } from '../../src/pictures/source.ts';

function sessionOf(count: number) {
  let attempts = 0;
  const questions = Array.from({ length: count }, (_, late) => ({
    id: `late-${late}`,
    nextDue: addDays('2027-03-01', -late),
    createdAt: '',
  }));
  return startSession(questions, () => `attempt-${attempts++}`);
}

test('a session takes the twenty most overdue questions', () => {
  const ids = sessionOf(25).turns.map(({ questionId }) => questionId);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([20, 'late-24', 'late-5']);
});

test('a second verdict, or a tap meant for an earlier turn, changes nothing', () => {
  const judged = changeTurn(sessionOf(3), 'attempt-0', { stage: 'right' });
  expect(changeTurn(judged, 'attempt-0', { stage: 'wrong' })).toBe(judged);
  const second = leaveTurn(judged, 'attempt-0');
  expect(leaveTurn(second, 'attempt-0')).toBe(second);
  expect(changeTurn(second, 'attempt-0', { stage: 'wrong' })).toBe(second);
  expect([turnsLeft(judged).length, turnsLeft(leaveTurn(second, 'attempt-1')).length]).toEqual([2, 1]);
});

test('an interrupted session outlasts a short one, less the question that this has asked', () => {
  const stopped = { ...sessionOf(20), at: 8 };
  const started = startSession([{ id: 'late-0', nextDue: '', createdAt: '' }], () => 'short');
  const both = withSession(withSession(undefined, stopped), started);
  expect(sessionsIn(both)).toEqual([started, stopped]);
  const left = withSession(both, changeTurn(started, 'short', { stage: 'right' }));
  expect(sessionsIn(left)).toEqual([{ at: 8, turns: stopped.turns.slice(0, -1) }]);
});

test('the keys lead with what the question needs', () => {
  expect(keysFor('Pick one.\nA. lives B. lived C. has lived', 'english')).toEqual(['A', 'B', 'C']);
  expect(keysFor('2时○120分', 'math').slice(0, 4)).toEqual(['>', '<', '=', '/']);
  expect(keysFor('求∠A、∠B、∠C的度数', 'math')[0]).toBe('/');
  expect(keysFor('补写诗句', 'chinese')).toEqual([]);
});

test('a key replaces the selection, or else goes at the end', () => {
  expect(withKey('1234', { start: 1, end: 3 }, '/')).toEqual({ text: '1/4', caret: { start: 2, end: 2 } });
  expect(withKey('7', null, '……').text).toBe('7……');
});

test('calculation fills in a missing answer, but neither overrules nor explains one that it disagrees with', () => {
  const typedByGuest = { text: '解方程 2x+3=11', correctAnswer: '', explanation: '', answerSource: 'none' } as const;
  expect(answerOf(typedByGuest, 'zh')).toMatchObject({
    correctAnswer: 'x=4',
    explanation: expect.stringContaining('2x=8'),
  });
  expect(answerOf({ ...typedByGuest, correctAnswer: '4' }, 'zh').explanation).toContain('2x=8');
  expect(answerOf({ ...typedByGuest, correctAnswer: 'x=7' }, 'zh')).toMatchObject({
    correctAnswer: 'x=7',
    explanation: '',
  });
  expect(answerOf({ ...typedByGuest, text: '谁写了《静夜思》？' }, 'zh').correctAnswer).toBe('');
});

test('in a form, a calculated answer follows the corrected text unless the user types another', () => {
  const answer = { correctAnswer: '57', explanation: '36+21=57', answerSource: 'calculation' } as const;
  const misread = { ...UNCLASSIFIED, ...answer, text: '36+21=', myAnswer: '53', slip: null };
  expect(withUnsavedEdit(misread, { text: '36+27=' }, 'zh')).toMatchObject({
    correctAnswer: '63',
    explanation: expect.stringContaining('63'),
  });
  expect(withUnsavedEdit(misread, { text: '36+27=', correctAnswer: '' }, 'zh').correctAnswer).toBe('');
  expect(withUnsavedEdit(misread, { note: 'carry' }, 'zh')).toMatchObject(answer);
});

test('a corrected answer drops working that leads elsewhere, unless the user wrote it', () => {
  const told = { correctAnswer: 'B', explanation: '所以选 B', answerSource: 'tutor' } as const;
  const choice = { ...UNCLASSIFIED, ...told, text: '选（ ） A.甲 B.乙 C.丙', myAnswer: 'A', slip: null };
  const workingFor = (question, correctAnswer) => withUnsavedEdit(question, { correctAnswer }, 'zh').explanation;
  expect([workingFor(choice, 'C'), workingFor(choice, 'b')]).toEqual(['', told.explanation]);
  expect(workingFor({ ...choice, editedFields: ['explanation'] }, 'C')).toBe(told.explanation);
});

test.each([
  ['36+27=', 'blank', 'image', 'image'],
  ['36+27=', 'blank', 'text', 'text'],
  ['图书馆有 120 本书', 'blank', 'text', 'text'],
  ['如图，求∠A', 'blank', 'text', 'image'],
  ['求阴影部分的面积', 'blank', 'text', 'image'],
  ['Use the graph to find x', 'blank', 'text', 'image'],
  ['36+27=', null, 'image', 'text'],
  ['', null, 'text', 'image'],
] as const)('"%s" with the blank image %s, wanted as %s, is asked as %s', (text, blankImageKey, wanted, face) => {
  expect(faceOf({ text, blankImageKey, strokes: [], editedFields: [] }, wanted)).toBe(face);
});

test('text read before a touch-up is not used to ask the question until the user has edited it', () => {
  const touchedUp = {
    text: '36+27=63',
    blankImageKey: 'blank',
    strokes: [{ tool: 'erase' as const, radius: 0.1, points: [] }],
  };
  expect(faceOf({ ...touchedUp, editedFields: [] }, 'text')).toBe('image');
  expect(faceOf({ ...touchedUp, editedFields: ['text'] }, 'text')).toBe('text');
});

test.each([
  ['下列说法正确的是（ B ）', '下列说法正确的是(  )'],
  ['She __has__ a cat.', 'She ______ a cat.'],
  ['(3+4)×2=14', '(3+4)×2='],
  ['解方程 2x+3=11', '解方程 2x+3=11'],
  ['四(1)班有(45)人。(2)女生呢？', '四(1)班有(  )人。(2)女生呢？'],
  ['点A(1,2)在第（一）象限', '点A(1,2)在第(  )象限'],
  ['1元=(10)角', '1元=(  )角'],
  ['He __goes__ (go) home.', 'He ______ (go) home.'],
])('a touched-up "%s" is previewed as "%s"', (text, preview) => {
  expect(withBlanksEmptied(text)).toBe(preview);
});

test('a thumbnail takes restored print from the original', () => {
  const strokes = [{ tool: 'restore' as const, radius: 0.1, points: [] }];
  const question = { thumbnailKey: 'small', originalImageKey: 'photo', imageSize: { width: 9, height: 9 }, strokes };
  expect(thumbnailOf(question)).toMatchObject({ key: 'small', originalKey: 'photo', strokes });
});
