import { describe, expect, it } from 'vitest';
import { applyAnswerKey, keyChoices, parseAnswerKey, remark } from '../src/index.ts';
import { item } from './item.ts';

const read = (text: string) =>
  parseAnswerKey(text)
    .map(({ section, label, answer }) => `${section}${label}→${answer}`)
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
    ['一、选择题\n1.A 2.B\n二、判断题\n1.×', '一1→A | 一2→B | 二1→×'],
    ['一、1.A 2.B 二、1.√ 2.×', '一1→A | 一2→B | 二1→√ | 二2→×'],
    ['第三单元测试\n二 我会选 1-2 CB\n三：√×√', '二1→C | 二2→B | 三→√ | 三→× | 三→√'],
    ['Part B: Cloze\n1. went\nIII. 1. a 2. c', 'B1→went | III1→A | III2→C'],
    ['选择题\n1.A 2.B\n火眼金睛(5分)\n1.×\n填空题：\n2. 7', '1→A | 2→B | 1→× | 2→7'],
    ['1. 三 2. 四、五 3. 问题', '1→三 | 2→四、五 | 3→问题'],
    ['1-A 2-B 3-C', '1→A | 2→B | 3→C'],
    ['1 - 12\n2 - 35\n3 - -48', '1→12 | 2→35 | 3→-48'],
    ['1 -12\n2 -35', '1→-12 | 2→-35'],
    ['1—12 2—35', '1→12 | 2→35'],
    ['1。12\n2。35', '1→12 | 2→35'],
    ['1=A, 2=B', '1→A | 2→B'],
    ['1,A\n2,"3, 4"', '1→A | 2→3, 4'],
    ['1√ 2× 3√', '1→√ | 2→× | 3→√'],
    ['1-3 VxV', '1→V | 2→X | 3→V'],
    ['1. 1-x 2. y=3-x 3. 4-1=3', '1→1-x | 2→y=3-x | 3→4-1=3'],
    ['1.B【解析】见课本。\n2.C', '1→B | 2→C'],
    ['第3单元测试\n1,A\n2,12.5\n---', '1→A | 2→12.5'],
    ['三、计算 1.25 2.36', '三1→25 | 三2→36'],
    ['B\n1.5\n2.5', '→B | →1.5 | →2.5'],
    ['1#12\n2#35', ''],
    ['1-5 ABCD', ''],
    ['1,2,3', '→1 | →2 | →3'],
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
    expect(verdicts([{ label: '1' }, { label: '3' }, { label: '9' }, { label: '2（1）' }], '3.C 1.A 2.(1)A')).toEqual([
      true,
      false,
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

describe('a key on a page whose numbers start again', () => {
  const section = (section: string, answers: string, first = 1) =>
    answers.split(' ').map((detected, at) => item({ section, label: `${first + at}`, detected }));
  const page = [
    ...section('', 'A A B', 3),
    ...section('二', 'E D B C A'),
    ...section('三', '√ × × × √'),
    ...section('四', 'C A'),
  ];
  const marks = (key: string, items = page) =>
    applyAnswerKey(items, parseAnswerKey(key), 'zh')
      .map(({ correct }) => (correct === null ? '.' : correct ? '√' : '×'))
      .join('');

  it.each([
    ['二、1-5 EDBAC', '...√√√××.......'],
    ['1-5 EDBAC', '...√√√××.......'],
    ['EDBAC', '...√√√××.......'],
    ['1.V 2.x 3.x 4.V 5.x', '........√√√××..'],
    ['一、1-5 CCAAC', '√√×............'],
    ['四、1.C 2.B 三、√××√×', '........√√√××√×'],
    ['1-5 EDBCA\n1-5 √×××√\n1.C 2.B', '...√√√√√√√√√√√×'],
    ['五、1-5 EDBAC', '...............'],
    ['1.C 2.B', '...............'],
  ])('applies %j where it fits', (key, expected) => {
    expect(marks(key)).toBe(expected);
  });

  it('finds the section in results that were stored without any', () => {
    expect(
      marks(
        '二、1-5 EDBAC',
        page.map(({ section: _, ...stored }) => stored),
      ),
    ).toBe('...√√√××.......');
  });

  it('offers the sections that a key fits equally well', () => {
    const choices = keyChoices(page, '1.C 2.B');
    expect(choices.map(({ section, text }) => [section, marks(text)])).toEqual([
      ['二', '...××..........'],
      ['四', '.............√×'],
    ]);
    expect(keyChoices(page, '1-5 EDBAC')).toEqual([]);
  });

  it('changes nothing when it matches nothing', () => {
    const marked = applyAnswerKey(page, parseAnswerKey('1-5 EDBAC'), 'zh');
    expect(applyAnswerKey(marked, parseAnswerKey('21.A 22.B'), 'zh')).toEqual(marked);
  });

  it('follows numbers that run on through the sections', () => {
    expect(marks('1.A 2.B 3.12', [...section('一', 'A A'), ...section('二', '12', 3)])).toBe('√×√');
  });

  it.each(['1. 米, 吨', '1. ①米 ②吨', '1.(1)米 (2)吨'])('shares %j among the items under its number', (key) => {
    const parts = ['米', '克'].map((detected, at) => item({ label: `1${'①②'[at]}`, detected, subject: 'math' }));
    expect(marks(key, parts)).toBe('√×');
  });
});

it('lets a key tick a doubtful reading, but cross it only once the user has confirmed it', () => {
  const items = ['1', '2'].map((label) => item({ label, mayBeMisread: true }));
  const [agreeing, differing] = applyAnswerKey(items, parseAnswerKey('1.A 2.B'), 'en');
  expect(agreeing.correct).toBe(true);
  expect(differing).toMatchObject({ correct: null, unscored: 'needs-checking', suspect: true, expected: 'B' });
  expect(remark(differing, { detected: 'A' }, 'en').correct).toBe(false);
});
