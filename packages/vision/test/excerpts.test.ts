import { cornersOf } from '@notebook/domain';
import { expect, test } from 'vitest';
import { boxedExcerpt, proposedExcerpts, snapToPrint } from '../src/use/excerpts.ts';
import { at, PROSE, treeOf, typed } from './support/typed-page.ts';

test('a box drawn carelessly takes in the line that it clips and lets go of the one that it grazes', () => {
  const tree = treeOf(typed([PROSE, PROSE, PROSE, PROSE]));
  const rect = snapToPrint(cornersOf({ x: 66, y: 55, width: 500, height: 79 }), tree, 5);
  expect(rect).toEqual({ left: 55, top: 60, right: 566, bottom: 145 });
});

test('spaces side by side that are no sums stay one draft, with the pinyin that asks for them', () => {
  const rows = ['一、看拼音，写词语。', 'huā duǒ\tbái yún', '( )朵儿\t白色( )'];
  expect(proposedExcerpts(treeOf(typed(rows)))).toMatchObject([{ text: expect.stringContaining('huā duǒ') }]);
});

test('a box round one sum keeps the heading that says how to answer it', () => {
  const tree = treeOf(typed(['一、计算，得数保留一位小数。', '3.14×2=\t1.25×3=']));
  expect(boxedExcerpt(tree, at(2, 2, 8))).toMatchObject({ text: '3.14×2=', instruction: '计算，得数保留一位小数。' });
});
