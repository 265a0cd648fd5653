import { describe, expect, test } from 'vitest';
import { findBlobs } from '../src/image/blobs.ts';
import { fill, whitePaper } from '../src/image/raster.ts';
import { grow } from '../src/image/rects.ts';
import { inkToKeep } from '../src/use/blank.ts';
import { emptyOutlines } from '../src/use/outlines.ts';
import { completeSigns } from '../src/use/signs.ts';
import { at, EM, regionsOf, treeOf, typed, written } from './support/typed-page.ts';

describe('writing that is no copied question', () => {
  const pupil = [10, 11, 12, 13, 14, 15].map((row) => ({
    ...written('字'.repeat(30), at(3, row, 30)),
    words: { text: `${'春'.repeat(29)}？`, probability: 1 },
  }));
  const kept = (lines, figures = []) => inkToKeep(treeOf(lines, { pupil, figures }), regionsOf(pupil));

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

describe('a letter that was erased between brackets', () => {
  /** Whether it comes back, after a row of labels that are 30 px wide with letters 12 px high. */
  function isKept(labels, widthPx, heightPx) {
    const lines = typed(['1.下面哪一个数最大？', labels, '( )']);
    const letters = lines[1].tokens.filter(({ text }) => /\w/.test(text)).map((token) => grow(token, 0, -4));
    const brackets = at(3, 3, widthPx / EM);
    const stroke = grow(brackets, 5 - widthPx / 2, (heightPx - EM) / 2);
    const regions = { ...regionsOf([]), printLines: [{ blobs: [...letters, brackets] }], pupilStrays: [stroke] };
    return inkToKeep(treeOf(lines), regions).includes(stroke);
  }

  test.each([
    ['comes back if it is set as the other labels are', '(A)甲(B)乙', 30, 12, true],
    ['is an answer if the brackets leave room to write', '(A)甲(B)乙', 50, 12, false],
    ['is an answer if it is of another height', '(A)甲(B)乙', 30, 16, false],
    ['is an answer on a page with no such labels', '(1)甲(2)乙', 30, 12, false],
  ])('%s', (_, labels, widthPx, heightPx, expected) => {
    expect(isKept(labels, widthPx, heightPx)).toBe(expected);
  });
});

describe.each([
  ['bracket', '是( )', { left: 134, top: 1, right: 137, bottom: 19 }],
  ['equals sign', '3+4=', { left: 93, top: 8, right: 105, bottom: 11 }],
])('a missing %s', (_, text, sign) => {
  const inRow = (rect, row) => ({ ...rect, top: rect.top + at(0, row).top, bottom: rect.bottom + at(0, row).top });

  /** The blank's ink, when the first of two like rows has its sign and the second has this stroke. */
  function completed(stroke) {
    const [print, pupil, marker] = [1, 2, 3].map(() => whitePaper(200, 120));
    const [even, blank] = [1, 2].map(() => ({ ...whitePaper(600, 120), width: 200, channels: 3 }));
    for (const layer of [even, blank, print]) fill(layer, inRow(sign, 1), 0);
    for (const layer of [even, pupil]) fill(layer, inRow(stroke, 2), 0);
    const printLines = [{ blobs: findBlobs(print, 128, 1) }];
    completeSigns({ even, blank, print, pupil, marker, textHeightPx: EM }, typed([text, text]), { printLines });
    return findBlobs({ ...print, data: blank.data.filter((_, i) => i % 3 === 0) }, 128, 1);
  }

  test('comes back from under a stroke', () => {
    expect(completed({ ...sign, right: sign.right + 5 })).toMatchObject([inRow(sign, 1), inRow(sign, 2)]);
  });

  test('is not drawn where the photo has only part of it', () => {
    expect(completed({ ...sign, right: sign.left + 3, bottom: sign.top + 8 })).toHaveLength(1);
  });
});

describe('an answer in a small box', () => {
  /** Whether the last character of a row is emptied, when each is drawn as a box with a pencil bar across it. */
  function isEmptied(text, probability, { widerPx = 0, barPx = 2, barGrey = 80, topGrey = 0 } = {}) {
    const [print, blank] = [whitePaper(400, 80), { ...whitePaper(1200, 80), width: 400, channels: 3 }];
    const lines = typed([text]);
    const boxes = lines[0].tokens.filter((token) => token.right - token.left === EM).map((token) => grow(token, -2));
    boxes.at(-1).right += widerPx;
    for (const layer of [print, blank]) {
      for (const box of boxes) {
        fill(layer, box, 0);
        fill(layer, grow(box, -2, 0), topGrey);
        fill(layer, grow(box, -2), 255);
        fill(layer, grow(box, -2, barPx / 2 - 8), barGrey);
      }
    }
    lines[0].tokens.at(-1).probability = probability;
    emptyOutlines({ blank, textHeightPx: EM }, lines, { printLines: [{ blobs: findBlobs(print, 128, 1) }] });
    const { left, top } = boxes.at(-1);
    const [side, bar] = [0, 8].map((x) => blank.data[3 * ((top + 8) * blank.width + left + x)]);
    expect(side).toBe(0);
    return bar === 255;
  }

  test.each([
    ['goes where the box was read', '□+□=□', 1, true],
    ['goes where it passed for Chinese among sums', '□1□3□5日', 1, true],
    ['goes where two side by side passed for Chinese', '□1□3□5+6中图', 1, true],
    ['goes where it passed for a doubtful sign', '□1□3□5⊙', 0.5, true],
    ['is not seen in a word', '在□□□里填上日', 0.5, false],
    ['is not seen in a circled number', '□1□3□5①', 0.5, false],
    ['is not seen on a page without such boxes', '12345日', 0.5, false],
  ])('%s', (_, text, probability, expected) => {
    expect(isEmptied(text, probability)).toBe(expected);
  });

  test('is not seen in a box that has run together with the digit after it', () => {
    expect(isEmptied('□+□=□', 1, { widerPx: 8 })).toBe(false);
  });

  test.each([1, 0.5])(
    'is not seen in a lone 田 among sums, which is of one ink, at a probability of %d',
    (probability) => {
      expect(isEmptied('□1□3□5田', probability, { barGrey: 10 })).toBe(false);
    },
  );

  test('is not seen in a lone 日, whose level strokes are all thin', () => {
    expect(isEmptied('□1□3□5日', 1, { topGrey: 80 })).toBe(false);
  });

  test('is not seen in a filled icon', () => {
    expect(isEmptied('□1□3□5⊙', 0.5, { barPx: 10 })).toBe(false);
  });
});
