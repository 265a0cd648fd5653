import { cornersOf, derivedId, NO_EXTRAS } from '@notebook/domain';
import { expect, test } from 'vitest';
import { aPiece, aQuestion } from '../../../api/test/support/records.ts';
import { mergeReviews, reviewOf, withChange, withoutSaved } from '../../src/data/captures/review.ts';
import { newId } from '../../src/data/ids.ts';
import { carriedOver } from '../../src/data/questions/repeats.ts';

const pageId = newId();
/** A band across a square photo. */
const draft = (id, y = 0, height = 0.25, more = {}) => ({
  id,
  pageId,
  preselected: false,
  revision: 1,
  images: { place: cornersOf({ x: 0, y, width: 1, height }), imageSize: { width: 800, height: 800 * height } },
  extras: NO_EXTRAS,
  ...more,
});
const whole = draft('whole', 0, 1, { preselected: true, revision: 0 });
const dab = (y) => [{ tool: 'erase', radius: 0.01, points: [{ x: 0.5, y }] }];
const editsOf = (state, drafts) => reviewOf(state, drafts).map(({ draft: { id }, edit }) => [id, edit]);

test('only what was changed is kept, so a tutor’s later text fills the other fields', () => {
  const first = draft('a');
  const typed = withChange({}, [first], first, { edit: { correctAnswer: 'B' } });
  const state = withChange(typed, [first], first, { edit: { strokes: dab(0.5) } });
  expect(editsOf(JSON.parse(JSON.stringify(state)), [{ ...first, revision: 2 }])).toEqual([
    ['a', { correctAnswer: 'B', strokes: dab(0.5) }],
  ]);
});

test('what was typed on a waiting photo stays a draft of its own when several questions are found on it', () => {
  const found = [draft('a'), draft('b', 0.5, 0.25, { preselected: true })];
  const typed = withChange({}, [whole], whole, { edit: { text: '第11题' } });
  const state = withChange(typed, found, found[1], { edit: { note: 'b' } });
  expect(editsOf(state, found)).toEqual([
    ['whole', { text: '第11题' }],
    ['a', {}],
    ['b', { note: 'b' }],
  ]);
});

test('and once that photo is saved whole, what was typed on one of those questions does not overwrite it', () => {
  const found = [draft('a'), draft('b', 0.5)];
  const state = withChange({}, found, found[1], { edit: { text: '第2题' } });
  const id = derivedId(pageId, 'whole');
  expect(editsOf(state, [draft(id, 0, 1)])).toEqual([
    ['b', { text: '第2题' }],
    [id, {}],
  ]);
});

test('it passes to the only question found, with strokes that were being drawn as the reading came', () => {
  const found = [draft('a', 0.5)];
  const typed = withChange({}, [whole], whole, { edit: { note: 'Ask on Monday' } });
  const state = withChange(typed, found, whole, { edit: { strokes: dab(0.625) } });
  expect(editsOf(state, found)).toEqual([['a', { note: 'Ask on Monday', strokes: dab(0.5) }]]);
});

test('saving some drafts keeps what was typed on the others, and saving all leaves nothing', () => {
  const drafts = [draft('a'), draft('b', 0.5)];
  const state = drafts.reduce((before, each) => withChange(before, drafts, each, { edit: { note: each.id } }), {});
  const left = withoutSaved(state, drafts, (id) => id === 'a');
  expect(editsOf(left, drafts)).toEqual([
    ['a', {}],
    ['b', { note: 'b' }],
  ]);
  expect(withoutSaved(left, drafts, () => true)).toBeUndefined();
});

test('an imported review joins the one on the phone field by field', () => {
  const only = draft('a');
  const typed = (edit, hour, state = {}) => withChange(state, [only], only, { edit }, `2027-01-01T0${hour}:00:00.000Z`);
  const held = typed({ note: 'held' }, 3, typed({ text: 'held' }, 1));
  const brought = typed({ text: 'brought', note: 'brought', myAnswer: 'brought' }, 2);
  expect(editsOf(mergeReviews(held, brought), [only])).toEqual([
    ['a', { text: 'brought', note: 'held', myAnswer: 'brought' }],
  ]);
});

test('a repeated question takes the typed answer, and gains the note once', () => {
  const edit = { correctAnswer: 'B', explanation: '', note: 'Again' };
  expect(carriedOver(edit, aQuestion({ note: 'First' }))).toEqual({ correctAnswer: 'B', note: 'First\nAgain' });
  expect(carriedOver(edit, aQuestion({ note: 'First\nAgain' }))).toEqual({ correctAnswer: 'B' });
});

test('a repeated question takes the subject, difficulty and error type that were chosen for it', () => {
  const chosen = { subject: 'physics', difficulty: 3, errorType: 'careless' };
  expect(carriedOver(chosen, aQuestion({ errorType: 'unknown' }))).toEqual(chosen);
});

test('a repeated question gains the figure that it lacked, and no second passage', () => {
  const [passage, again, figure] = ['passage', 'passage', 'figure'].map((role) => aPiece({ role }));
  expect(carriedOver({ pieces: [again, figure] }, aQuestion({ pieces: [passage] }))).toEqual({
    pieces: [passage, figure],
  });
});
