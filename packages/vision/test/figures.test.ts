import { describe, expect, test } from 'vitest';
import { at, questionsOf, textsOf, treeOf, typed } from './support/typed-page.ts';

describe('figures', () => {
  const figuresOf = (tree) =>
    questionsOf(tree).map(({ rects }) => rects.filter(({ role }) => role === 'figure').length);

  test('a figure beside two questions goes to the one that speaks of it', () => {
    const lines = typed(['1.如图，∠1是( )度。', '2.直角是( )度。', ' 平角是( )度。']);
    expect(figuresOf(treeOf(lines, { figures: [at(30, 1, 8, 3)] }))).toEqual([1, 0]);
  });

  test('a table under the heading goes with each question, and a stamp at the edge with none', () => {
    const lines = typed(['一、统计。', '', '', '', '1.一共有多少人？', '2.哪个班人最多？']);
    expect(figuresOf(treeOf(lines, { tables: [at(4, 2, 8, 3)], figures: [at(54, 5, 6, 2)] }))).toEqual([1, 1]);
  });

  test('a figure that runs off the page still goes to the question that speaks of it', () => {
    expect(figuresOf(treeOf(typed(['1.如图，∠1是( )度。']), { figures: [at(54, 1, 6, 2)] }))).toEqual([1]);
  });

  test("a figure's title and the letters round it are in its picture, and not in the text", () => {
    const lines = [
      typed(['1.看图回答问题。']),
      typed(['体重统计图'], 11, 2),
      typed(['90~100'], 7.5, 4),
      typed(['北'], 18.5, 3),
    ];
    const [{ text, rects }] = questionsOf(treeOf(lines.flat(), { figures: [at(10, 3, 8, 3)] }));
    expect([text, rects[1]]).toEqual(['看图回答问题。', { ...at(7.5, 2, 12, 4), role: 'figure' }]);
  });

  test("the box for a section's score is no one's table", () => {
    const lines = [
      typed(['1.直角是( )度。', '得分', '', '1.平角是( )度。']),
      typed(['评卷人'], 6, 2),
      typed(['二、填空。'], 12, 2.6),
    ];
    expect(figuresOf(treeOf(lines.flat(), { tables: [at(3, 2, 7, 1.5)] }))).toEqual([0, 0]);
  });

  test('a question whose figure was not found keeps all of its paper', () => {
    const [{ rects }] = questionsOf(treeOf(typed(['1.下图中有( )条线段。', '', '', '2.直角是( )度。'])));
    expect(rects).toMatchObject([{ bottom: at(0, 4).top }]);
  });

  test.each(['第1题图', '第1题困', '图3'])('the caption %s names its question, and is not text', (caption) => {
    const lines = typed(['1.如图3，∠1是( )度。', '2.如图，∠2是( )度。', '', '', `   ${caption}`]);
    const tree = treeOf(lines, { figures: [at(4, 3, 8, 2)] });
    expect(figuresOf(tree)).toEqual([1, 0]);
    expect(textsOf(tree)[1]).toBe('2|如图，∠2是( )度。');
  });
});
