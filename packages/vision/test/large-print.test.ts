import { WHOLE_FRAME } from '@notebook/domain';
import { expect, test } from 'vitest';
import { flattenPage } from '../src/flatten/index.ts';
import { findRegions } from '../src/segment/regions.ts';
import { openSeparator } from '../src/segment/separate.ts';
import { printed } from './support/printed.ts';

const PROSE = '先看清楚运算符号再认真计算下面各题并把得数写在等号的后面';

test('sums printed far larger than the rest of their page are lines, not figures', async () => {
  const photo = await printed(900, 680, (press) => {
    for (const [row, sum] of ['3 + 4 =', '9 - 2 =', '6 + 8 =', '7 - 5 ='].entries()) {
      press.text(PROSE, [30, 36 + 32 * row], { emPx: 22 });
      press.text(sum, [40, 240 + 115 * row], { emPx: 100, bold: true });
    }
  });
  const separate = await openSeparator(1);
  const { layers, maps } = await separate(await flattenPage(photo, WHOLE_FRAME), new AbortController().signal);
  const { printLines, figures } = findRegions(layers, maps);
  expect([printLines.length, figures.length]).toEqual([8, 0]);
});

test.each([
  ['a title of two lines', ['三年级数学', '期末测试卷'].map((text) => [text, 0])],
  ['large figures that keep to no line or size', ['38', '62', '95', '20'].map((text) => [text, 16])],
])('a page with %s has no second size of print', async (_, rows) => {
  const photo = await printed(900, 680, (press) => {
    for (let row = 0; row < 4; row++) press.text(PROSE, [30, 36 + 32 * row], { emPx: 22 });
    for (const [row, [text, wobblePx]] of rows.entries())
      for (const [at, character] of [...text].entries())
        press.text(character, [40 + 90 * at, 250 + 115 * row + wobblePx * at], { emPx: 84 + wobblePx * at });
  });
  expect((await flattenPage(photo, WHOLE_FRAME)).largePrintPx).toBe(0);
});
