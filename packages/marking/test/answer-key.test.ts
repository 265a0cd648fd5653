import { describe, expect, it } from 'vitest';
import { applyAnswerKey, parseAnswerKey } from '../src/index.ts';
import { item } from './item.ts';

const read = (text: string) =>
  parseAnswerKey(text)
    .map(({ label, answer }) => `${label}→${answer}`)
    .join(' | ');

describe('parseAnswerKey', () => {
  it.each([
    ['1.A 2.B 3.CD', '1→A | 2→B | 3→CD'],
    ['1.A2.B3.C', '1→A | 2→B | 3→C'],
    ['1A 2B 3C', '1→A | 2→B | 3→C'],
    ['1 A\n2 B', '1→A | 2→B'],
    ['1\tcat\n2\t45\n3\tB', '1→cat | 2→45 | 3→B'],
    ['\ufeff参考答案：\r\n１、Ａ　２、√\r\n\r\n３、x=4。', '1→A | 2→√ | 3→x=4'],
    ['Answers\n1) went home\n2) has been', '1→went home | 2→has been'],
    ['1-5 ABCDA', '1→A | 2→B | 3→C | 4→D | 5→A'],
    ['1～3：a b c 4—5 √× 6. 12', '1→A | 2→B | 3→C | 4→√ | 5→× | 6→12'],
    ['1-5 ABCD 6.C', '6→C'],
    ['1. 2.5 2. 3.75 3. 2:3', '1→2.5 | 2→3.75 | 3→2:3'],
    ['1. 1.5, 2.5\n2. 7', '1→1.5, 2.5 | 2→7'],
    ['1.25 2.36 3.4.5', '1→25 | 2→36 | 3→4.5'],
    ['1. (3, 4) 2. (x+1)(x-2) 3. CO2', '1→(3, 4) | 2→(x+1)(x-2) | 3→CO2'],
    ['1. He is 12. He likes tea.\n2. No', '1→He is 12. He likes tea. | 2→No'],
    ['2.(1) 3 (2) $\\frac{1}{2}$\n3. B', '2(1)→3 | 2(2)→$\\frac{1}{2}$ | 3→B'],
    ['一、选择题\n1.A 2.B\n二、判断题\n1.×', '1→A | 2→B | 1→×'],
    ['题号 1 2 3\n答案 B A D', '1→B | 2→A | 3→D'],
    ['7.C', '7→C'],
    ['1. A\0\n2. B', '1→A | 2→B'],
    ['3.5\n0.75\nB', '→3.5 | →0.75 | →B'],
    ['1.5\n2.5\n7.5', '→1.5 | →2.5 | →7.5'],
    ['ABCDA', '→A | →B | →C | →D | →A'],
    ['A, BC, D', '→A | →BC | →D'],
    [' \n', ''],
  ])('reads %j', (text, entries) => {
    expect(read(text)).toBe(entries);
  });
});

describe('applyAnswerKey', () => {
  const verdicts = (items: Parameters<typeof item>[0][], key: string) =>
    applyAnswerKey(items.map(item), parseAnswerKey(key), 'en').map(({ correct }) => correct);

  it('marks by label, in any order, and leaves what the key lacks', () => {
    expect(verdicts([{ label: '3' }, { label: '1' }, { label: '9' }, { label: '2（1）' }], '1.A 2.(1)A 3.C')).toEqual([
      false,
      true,
      null,
      true,
    ]);
  });

  it('records the key as the source', () => {
    expect(applyAnswerKey([item({ label: '1' })], parseAnswerKey('1.B'), 'en')[0]).toMatchObject({
      expected: 'B',
      answerSource: 'key',
      unscored: null,
    });
  });

  it("replaces an earlier key, and keeps only the user's verdicts", () => {
    const items = ['1', '2', '3', '4'].map((label) => item({ label }));
    const first = applyAnswerKey(items, parseAnswerKey('1.B 2.B 3.B 4.B'), 'en');
    const overruled = first.map((each, at) => (at < 2 ? each : { ...each, correct: true, markedByUser: true }));
    expect(applyAnswerKey(overruled, parseAnswerKey('1.A 3.C'), 'en')).toMatchObject([
      { expected: 'A', correct: true },
      items[1]!,
      { expected: 'C', correct: true },
      { expected: '', answerSource: 'none', correct: true, unscored: null },
    ]);
  });

  it('pairs numbers that start again section by section', () => {
    expect(verdicts([{ label: '1' }, { label: '1', detected: '√' }], '一、1.A\n二、1.×')).toEqual([true, false]);
  });

  it('marks nothing where it cannot tell which answer is whose', () => {
    expect(verdicts([{ label: '1' }, { label: '1' }], '1.B')).toEqual([null, null]);
    expect(verdicts([{}, {}, {}], 'B\nB')).toEqual([null, null, null]);
    expect(verdicts([{}, {}], '1.B 2.B 3.B')).toEqual([null, null]);
  });

  it('goes by order without numbers', () => {
    expect(verdicts([{}, {}], 'A\nB')).toEqual([true, false]);
    expect(verdicts([{}, {}], '1.A 2.B')).toEqual([true, false]);
  });

  it("joins a question's parts for an item that holds them all", () => {
    expect(verdicts([{ label: '2', detected: '3, 4' }], '2.(1)3 (2)4')).toEqual([true]);
  });

  it("leaves calculation's and the user's verdicts alone", () => {
    const settled = { correct: true, unscored: null };
    expect(
      verdicts(
        [
          { ...settled, markedByUser: true },
          { ...settled, answerSource: 'calculation' },
        ],
        'B\nB',
      ),
    ).toEqual([true, true]);
  });
});
