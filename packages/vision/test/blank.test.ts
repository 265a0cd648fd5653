import { describe, expect, test } from 'vitest';
import { fill } from '../src/image/raster.ts';
import { clearSurround } from '../src/segment/surround.ts';
import { MAP_NAMES } from '../src/segment/types.ts';
import { inkToKeep } from '../src/use/blank.ts';
import { at, treeOf, typed, written } from './support/typed-page.ts';

describe('writing that is no copied question', () => {
  const pupil = [10, 11, 12, 13, 14, 15].map((row) => ({
    ...written('字'.repeat(30), at(3, row, 30)),
    words: { text: `${'春'.repeat(29)}？`, probability: 1 },
  }));
  const kept = (lines, figures = []) => inkToKeep(treeOf(lines, { pupil, figures }), pupil);

  test.each([
    ['under a heading', ['七、作文']],
    ['on an answer sheet', ['17.(8分)']],
    ["above a paper's footer", ['第3页 共4页']],
    ['beside the end of a passage', ['春天来了，'.repeat(6), '小草绿了，'.repeat(6)]],
  ])('goes %s', (_, print) => {
    expect(kept(typed(print))).toEqual([]);
  });

  test('goes under a question, though the photo cuts the next row in half', () => {
    const lines = typed(['3.怎样买最省？', '市女生'.repeat(8)]);
    for (const token of lines[1].tokens) token.probability = 0.6;
    expect(kept(lines)).toEqual([]);
  });

  test('stays on ruled paper', () => {
    expect(kept(typed(['____', '____', '____']))).toEqual(pupil);
  });

  test('stays beside a drawing and a scrap that passed for print', () => {
    expect(kept(typed(['9']), [at(40, 20, 10, 5)])).toEqual(pupil);
  });

  test('stays beside neat writing that passed for print', () => {
    const lines = typed(['1.Express x and y as functions of t']);
    for (const token of lines[0].tokens) token.probability = 0.85;
    expect(kept(lines)).toEqual(pupil);
  });
});

test("the desk goes even where it reaches between the ends of a skewed page's lines", () => {
  const SIDE = 100;
  const raster = (channels) => ({ data: new Uint8Array(SIDE * SIDE * channels), width: SIDE, height: SIDE, channels });
  const [ground, blank, grey] = [raster(3), raster(3), raster(1)];
  const maps = Object.fromEntries(MAP_NAMES.map((name) => [name, raster(1)]));
  const edgeAt = (y) => 55 + y / 3;
  for (let top = 0; top < SIDE; top++) fill(ground, { left: 0, top, right: edgeAt(top), bottom: top + 1 }, 220);
  for (const top of [10, 50, 90]) fill(maps.printLine, { left: 10, top, right: edgeAt(top) - 6, bottom: top + 1 }, 255);
  const page = { even: blank, ground, textHeightPx: 2, toPhoto: ({ x, y }) => ({ x: x / SIDE, y: y / SIDE }) };
  clearSurround(page, { blank, print: grey, pupil: grey, marker: grey }, maps);
  const [margin, desk] = [3, 92].map((x) => blank.data[3 * (30 * SIDE + x)]);
  expect({ margin, desk }).toEqual({ margin: 0, desk: 255 });
});
