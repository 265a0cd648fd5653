import { describe, expect, test } from 'vitest';
import { at, mark, PROSE, questionsOf, treeOf, typed, written } from './support/typed-page.ts';

describe("the marker's verdict", () => {
  const lines = typed([1, 2, 3].flatMap((number) => [`${number}.最小的质数是( )。`, '', '']));
  const pupil = [1, 4, 7].map((row) => written('2', at(11, row)));
  const feedbackOf = (found) => questionsOf(treeOf(lines, { pupil, ...found })).map(({ feedback }) => feedback);

  test('a cross condemns its own question, and a tick does not', () => {
    const marks = [mark('tick', at(13, 1)), mark('cross', at(40, 4))];
    expect(feedbackOf({ marks }).map(({ verdict }) => verdict)).toEqual(['right', 'wrong', null]);
  });

  test('another answer beside the pupil’s is its correction, and points off are not', () => {
    const marker = [written('3', at(13, 1)), written('-2', at(13, 4))];
    expect(feedbackOf({ marker }).slice(0, 2)).toEqual([
      { verdict: 'wrong', correction: '3' },
      { verdict: 'wrong', correction: '' },
    ]);
  });

  test('a slash through an answer, or a scrawl on it that cannot be read, condemns it unless it is ticked', () => {
    const found = {
      marks: [mark('slash', at(10, 1, 3)), mark('slash', at(10, 7, 3)), mark('tick', at(12, 7))],
      marker: [{ ...written('', at(12, 4)), readings: [] }],
    };
    expect(feedbackOf(found).map(({ verdict }) => verdict)).toEqual(['wrong', 'wrong', 'right']);
  });

  test('a problem worked again in red is wrong unless it is ticked, and a score is no correction', () => {
    const tree = treeOf(typed([1, 2, 3].flatMap((number) => [`${number}.${PROSE}？`, '', '', ''])), {
      pupil: [2, 6, 10].map((row) => written('3×4=12', at(4, row, 5))),
      marker: [written('3+4=7', at(20, 2, 5)), written('3+4=7', at(20, 6, 5)), written('8', at(10, 10, 2, 2))],
      marks: [mark('tick', at(9, 7))],
    });
    expect(questionsOf(tree).map(({ feedback }) => feedback.verdict)).toEqual(['wrong', 'right', null]);
  });

  test('a correction counts though the answer was ticked afterwards', () => {
    const found = { marker: [written('13', at(13, 1))], marks: [mark('tick', at(12, 1))] };
    expect(feedbackOf(found)[0]).toEqual({ verdict: 'wrong', correction: '13' });
  });

  test('a red tick beside a true-or-false cross corrects it, though the cross hides its brackets', () => {
    const tree = treeOf(typed(['1.太阳从东方升起。', '2.月亮自己会发光。']), {
      pupil: [1, 2].map((row) => written('×', at(30, row))),
      marker: [written('月亮反射太阳光', at(14, 2, 7))],
      marks: [mark('tick', at(33, 1))],
    });
    expect(questionsOf(tree).map(({ feedback }) => feedback)).toEqual([
      { verdict: 'wrong', correction: '√' },
      { verdict: null, correction: '' },
    ]);
  });

  test('an underlined choice is wrong, and so is a large number written at an answer', () => {
    const found = {
      pupil: [written('B', at(11, 1)), written('2', at(11, 4))],
      marks: [mark('slash', { ...at(10, 1, 3), top: at(0, 1).bottom })],
      marker: [written('3', at(13, 3.5, 2, 2))],
    };
    expect(feedbackOf(found).map(({ verdict }) => verdict)).toEqual(['wrong', 'wrong', null]);
  });

  test('a space that only the marker filled is wrong, though that was ticked and cannot be read', () => {
    const marker = [{ ...written('', at(11, 1)), readings: [] }];
    expect(feedbackOf({ pupil: [], marker, marks: [mark('tick', at(13, 1))] })[0].verdict).toBe('wrong');
  });

  test('what is written between two sums is about the first, whether or not the pupil answered it', () => {
    const tree = treeOf(typed(['12+7=\t15+8=', '13+6=\t14+9=']), {
      pupil: [written('18', at(5.5, 1)), written('23', at(15.5, 1)), written('23', at(15.5, 2))],
      marker: [written('-1', at(11, 1)), written('19', at(6, 2))],
    });
    const parts = questionsOf(tree).flatMap(({ parts }) => parts);
    expect(parts.map(({ feedback }) => feedback.verdict)).toEqual(['wrong', null, 'wrong', null]);
  });

  test('a tick or ring on the letter of an option that the pupil did not choose corrects the choice', () => {
    const tree = treeOf(typed([1, 2, 3, 4].flatMap((number) => [`${number}.最小的质数是`, 'A.1\tB.2\tC.3'])), {
      pupil: [written('√', at(3, 2)), written('√', at(13, 4)), written('A', at(11, 5)), written('A', at(11, 7))],
      marks: [mark('tick', at(13, 2)), mark('tick', at(13, 4)), mark('loop', at(13, 6)), mark('tick', at(13, 8))],
    });
    expect(questionsOf(tree).map(({ feedback }) => feedback)).toEqual([
      { verdict: 'wrong', correction: 'B' },
      { verdict: 'right', correction: '' },
      { verdict: 'wrong', correction: 'B' },
      { verdict: 'right', correction: '' },
    ]);
  });

  test('a sum that the pupil copied can be crossed too', () => {
    const sum = {
      ...written('3+4=8', at(3, 1, 5)),
      symbols: [...'3+4=8'].map((text, index) => ({ text, x: 70 + 20 * index })),
    };
    const [{ feedback }] = questionsOf(treeOf([], { pupil: [sum], marks: [mark('cross', at(8.5, 1))] }));
    expect(feedback.verdict).toBe('wrong');
  });

  test('notes and ringed key words condemn nothing, but a ringed number does', () => {
    const found = {
      marker: [written('2×3=6', at(30, 2, 5))],
      marks: [mark('loop', at(7, 4, 2)), mark('loop', at(2.5, 7, 2))],
    };
    expect(feedbackOf(found).map(({ verdict }) => verdict)).toEqual([null, null, 'wrong']);
  });
});
