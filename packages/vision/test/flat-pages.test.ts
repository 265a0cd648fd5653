import { WHOLE_FRAME } from '@notebook/domain';
import { renderSample } from '@notebook/training/samples';
import { expect, test } from 'vitest';
import { decodePhoto } from '../src/flatten/decode.ts';
import { flattenPage } from '../src/flatten/index.ts';

test.each(['paper-page-1', 'paper-page-2', 'spread'])('working and indents do not bend the flat %s', async (name) => {
  const { pixels } = await decodePhoto((await renderSample(name)).jpeg);
  const { even } = await flattenPage(pixels, WHOLE_FRAME);
  expect([even.width, even.height]).toEqual([pixels.width, pixels.height]);
});
