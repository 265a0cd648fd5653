import { type GradeItem, type GradeResult, scoreOf } from '@notebook/domain';
import { expect, test } from 'vitest';
import { itemsIn, numberItems, percentRight, undecided } from '../../src/features/homework/items.ts';
import { keyFit, keyNews } from '../../src/features/homework/keys.ts';

function resultOf(fields: Partial<GradeItem>[]) {
  const open = {
    pageId: 'p',
    label: '',
    question: '选（ ） A.甲 B.乙 C.丙',
    detected: 'A',
    expected: '',
    answerSource: 'none',
  };
  const items = fields.map((own, index) => ({ ...open, correct: null, unscored: 'needs-checking', ...own, index }));
  return { items, answerKey: null, ...scoreOf(items) } as GradeResult;
}

const RIGHT = { correct: true, unscored: null };
const WRONG = { correct: false, unscored: null };
const indexes = (items: GradeItem[]) => items.map(({ index }) => index);

test('likely mistakes lead the doubtful items, and "the rest" leaves out what is blank or marked', () => {
  const { items } = resultOf([
    RIGHT,
    { unscored: 'not-answered' },
    WRONG,
    {},
    { suspect: true },
    { unscored: 'not-recognised' },
  ]);
  expect(indexes(itemsIn('all', items))).toEqual([4, 3, 5, 2, 1, 0]);
  expect(indexes(undecided(items))).toEqual([3, 4, 5]);
});

test('there is no percentage while an item waits', () => {
  expect([[RIGHT, {}], [RIGHT, WRONG], [RIGHT]].map((items) => percentRight(resultOf(items)))).toEqual([null, 50, 100]);
});

test('an item with no printed number is counted within its section', () => {
  const { items } = resultOf([{ section: '一' }, { section: '一' }, { section: '二' }, { section: '二', label: '7' }]);
  expect(numberItems(items).map(({ number }) => number)).toEqual(['1', '2', '1', '7']);
});

const paper = resultOf([
  { section: '一', label: '1' },
  { section: '一', label: '2' },
  { section: '二', label: '1' },
  { section: '二', label: '2', unscored: 'not-recognised' },
]);

test('a key that fits two sections waits for a choice, and then counts only what it marked', () => {
  expect(keyFit(paper.items, '1-2 AB', '', 'zh')).toMatchObject({ kind: 'ambiguous', sections: ['一', '二'] });
  const { answered, text } = keyFit(paper.items, '1-2 AB', '二', 'zh');
  expect(indexes(answered)).toEqual([2, 3]);
  expect(keyNews({ ...paper, items: answered, answerKey: { status: 'applied', text } })).toEqual({
    kind: 'applied',
    count: 1,
  });
});

test('a later key takes no credit for an earlier one, and says what it would drop', () => {
  const items = [...keyFit(paper.items, '一、1-2 AB', '', 'zh').answered, ...paper.items.slice(2)];
  expect(keyFit(items, '8-9 AB', '', 'zh').kind).toBe('unmatched');
  expect(keyFit(items, '二、1-2 AB', '', 'zh')).toMatchObject({ kind: 'fits', dropped: 2 });
});
