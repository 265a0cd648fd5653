import { WHOLE_FRAME } from '@notebook/domain';
import { expect, test } from 'vitest';
import { flattenPage } from '../src/flatten/index.ts';
import { findRegions } from '../src/segment/regions.ts';
import { openSeparator } from '../src/segment/separate.ts';
import { printed } from './support/printed.ts';

test('sums printed far larger than the rest of their page are lines, not figures', async () => {
  const photo = await printed(900, 680, (press) => {
    for (const [row, sum] of ['3 + 4 =', '9 - 2 =', '6 + 8 =', '7 - 5 ='].entries()) {
      press.text('先看清楚运算符号再认真计算下面各题并把得数写在等号的后面', [30, 36 + 32 * row], { emPx: 22 });
      press.text(sum, [40, 240 + 115 * row], { emPx: 100, bold: true });
    }
  });
  const separate = await openSeparator(1);
  const { layers, maps } = await separate(await flattenPage(photo, WHOLE_FRAME), new AbortController().signal);
  const { printLines, figures } = findRegions(layers, maps);
  expect([printLines.length, figures.length]).toEqual([8, 0]);
});
