import { describe, expect, test } from 'vitest';
import { inkToKeep } from '../src/use/blank.ts';
import { at, treeOf, typed, written } from './support/typed-page.ts';

describe('writing that is no copied question', () => {
  const pupil = [10, 11, 12, 13, 14, 15].map((row) => ({
    ...written('字'.repeat(30), at(3, row, 30)),
    words: { text: `${'春'.repeat(29)}？`, probability: 1 },
  }));
  const kept = (lines) => inkToKeep(treeOf(lines, { pupil }), pupil);

  test.each([
    ['under a heading', ['七、作文']],
    ['on an answer sheet', ['17.(8分)']],
    ["above a paper's footer", ['第3页 共4页']],
    ['beside the end of a passage', ['春天来了，'.repeat(6), '小草绿了，'.repeat(6)]],
  ])('goes %s', (_, print) => {
    expect(kept(typed(print))).toEqual([]);
  });

  test('stays on ruled paper', () => {
    expect(kept(typed(['____', '____', '____']))).toEqual(pupil);
  });

  test('stays beside neat writing that passed for print', () => {
    const lines = typed(['1.Express x and y as functions of t']);
    for (const token of lines[0].tokens) token.probability = 0.85;
    expect(kept(lines)).toEqual(pupil);
  });
});
