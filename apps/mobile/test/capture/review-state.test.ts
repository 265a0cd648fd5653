import { expect, test } from 'vitest';
import { carriedOver, reviewOf, withChange, withoutSaved } from '../../src/features/review/review-state.ts';

const draft = (id, more = {}) => ({
  id,
  pageId: 'page',
  preselected: false,
  revision: 1,
  images: { originalImageKey: id },
  ...more,
});
const strokes = [{ tool: 'erase', radius: 0.01, points: [{ x: 0.5, y: 0.5 }] }];

test('only what was changed is kept, so a tutor’s later text fills the other fields', () => {
  const first = draft('a');
  const state = withChange(withChange({}, [first], first, { edit: { correctAnswer: 'B' } }), [first], first, {
    edit: { strokes },
  });
  const revised = draft('a', { revision: 2 });
  expect(reviewOf(JSON.parse(JSON.stringify(state)), [revised], revised).edit).toEqual({ correctAnswer: 'B', strokes });
});

test('what was typed on a waiting photo passes to its first crossed question, without the strokes', () => {
  const whole = draft('whole', { preselected: true, revision: 0 });
  const state = withChange({}, [whole], whole, { edit: { note: 'Ask on Monday', strokes } });
  const found = [draft('a'), draft('b', { preselected: true }), draft('c', { preselected: true })];
  expect(found.map((each) => reviewOf(state, found, each).edit)).toEqual([{}, { note: 'Ask on Monday' }, {}]);
});

test('saving some drafts keeps what was typed on the others, and saving all leaves nothing', () => {
  const drafts = [draft('a'), draft('b')];
  const state = drafts.reduce((before, each) => withChange(before, drafts, each, { edit: { note: each.id } }), {});
  const left = withoutSaved(state, drafts, (id) => id === 'a');
  expect(drafts.map((each) => reviewOf(left, drafts, each).edit)).toEqual([{}, { note: 'b' }]);
  expect(withoutSaved(left, drafts, () => true)).toBeUndefined();
});

test('a repeated question takes the typed answer, and gains the note once', () => {
  const edit = { correctAnswer: 'B', explanation: '', note: 'Again' };
  expect(carriedOver(edit, 'First')).toEqual({ correctAnswer: 'B', note: 'First\nAgain' });
  expect(carriedOver(edit, 'First\nAgain')).toEqual({ correctAnswer: 'B' });
});
