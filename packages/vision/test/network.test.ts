import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { cut } from '../src/image/raster.ts';
import { openModel } from '../src/runtime.ts';
import { lookAt, MAP_CELL_PX, PRINT } from '../src/segment/network.ts';
import { printed } from './support/printed.ts';

const network = await openModel(await readFile(new URL('../models/ink.onnx', import.meta.url)), {});
const meanOf = ({ data }) => data.reduce((total, value) => total + value, 0) / data.length;

test.each([
  ['tall', 500, 6204],
  ['wide', 6204, 500],
])('the tiles of a %s page join up, with print and lines where the page has them', async (_, width, height) => {
  // The seam runs through the second.
  const places = [0.1, 0.5, 0.9].map((share) => [Math.round(share * width) - 40, Math.round(share * height) + 8]);
  const page = await printed(width, height, (press) => {
    for (const place of places) press.text('长方形面积', place, { emPx: 22 });
  });
  const { inked, ink, maps } = await lookAt(network, page, new AbortController().signal);

  const dark = inked.filter((at) => page.data[3 * at] < 100);
  expect(dark.filter((at) => ink.data[3 * at + PRINT] > 128).length).toBeGreaterThan(0.95 * dark.length);
  for (const [x, y] of places) {
    const [left, top] = [x + 8, y - 10].map((px) => Math.floor(px / MAP_CELL_PX));
    expect(meanOf(cut(maps.printLine, { left, top, right: left + 20, bottom: top + 1 }))).toBeGreaterThan(128);
  }
});
