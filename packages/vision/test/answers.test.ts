import { describe, expect, it } from 'vitest';
import { column, filled, itemsOf, marks, pen, summary } from './support/typed-answers.ts';
import { EM, questionsOf, treeOf, typed } from './support/typed-page.ts';

describe('finding the answer', () => {
  it('gives each sum of a drill what follows its equals sign', () => {
    const pupil = [pen('63', 6.2, 1), pen('7……3', 16, 1), pen('46', 6.2, 2)];
    expect(marks(['36+27=\t38÷5=', '81-45=\t6×7='], pupil)).toEqual([
      ['36+27=', '63', true],
      ['38÷5=', '7……3', true],
      ['81-45=', '46', false],
      ['6×7=', '', 'not-answered'],
    ]);
  });

  it('reads a space as the number or the sign that the print around it asks for', () => {
    expect(filled(['87角=( )元( )角', '48-21○20\t180□30=210'], ['(8)', '7', '7', 't'])).toEqual([
      ['87角=( )元( )角', '8, 7', true],
      ['48-21○20', '>', true],
      ['180□30=210', '+', true],
    ]);
  });

  it('passes over the edge of a space that was also read as a bracket', () => {
    expect(filled(['12×23○)240'], ['>'])).toEqual([['12×23○240', '>', true]]);
  });

  it('shows an answer with one of its spaces empty, but does not mark it', () => {
    expect(filled(['87角=( )元( )角'], ['8', null])).toEqual([['87角=( )元( )角', '8', 'needs-checking']]);
  });

  it('marks working by its last line, and names the first wrong one', () => {
    const items = itemsOf(typed(['36+24÷4\t3x+5=26']), [
      ...column(['=60÷4', '=15'], 3, 2),
      ...column(['字:3×=21', 'x=7'], 13, 2),
    ]);
    expect(summary(items)).toEqual([
      ['36+24÷4', '15', false],
      ['3x+5=26', 'x=7', true],
    ]);
    expect(items[0].explanation).toContain('line 1');
  });

  it.each([
    ['-3-5=', '-8', '-8'],
    ['2a+3b-a=', 'a+3b', 'a+3b'],
    ['m×m×m=', 'm³', 'm³'],
    ['√12+√27=', '5√3', '5√3'],
    ['7-1=', 'b', '6'],
    ['12×30=', '36⁰', '360'],
    ['20+15=', '3.5', '35'],
  ])('takes the answer to %s, seen as %s, to be %s', (sum, seen, meant) => {
    expect(marks([sum], [pen(seen, 3.2 + sum.length * 0.6, 1)])).toEqual([[sum, meant, true]]);
  });

  it('takes the foot of column work, and the top and foot of a long division', () => {
    const pupil = [...column(['246', '+379', '625'], 3, 2), ...column(['30', '8)243', '24', '3'], 13, 2)];
    expect(marks(['246+379\t243÷8'], pupil)).toEqual([
      ['246+379', '625', true],
      ['243÷8', '30……3', true],
    ]);
  });

  it('crosses a long division, and names the row where it goes wrong', () => {
    const [item] = itemsOf(typed(['85÷4']), column(['22', '4)85', '8', '9', '8', '1'], 3, 2));
    expect(item).toMatchObject({ detected: '22……1', correct: false, explanation: expect.stringContaining('line 3') });
  });

  it('takes neither a check for the solution, nor the start of a sum for the next question’s number', () => {
    expect(marks(['1. 解比例。', '2.4:x=12:15'], column(['x=3', '字字:12×3=36'], 3, 3))).toEqual([
      ['2.4:x=12:15', 'x=3', true],
    ]);
    expect(filled(['1. 填一填。', '2千米=( )米', '1.5小时=( )分钟'], ['2000', '90'])).toEqual([
      ['2千米=( )米', '2000', true],
      ['1.5小时=( )分钟', '90', true],
    ]);
  });

  it('follows a sum whose equals sign wraps onto the next row', () => {
    expect(marks(['125×8-25×4', '='], [pen('900', 3.7, 2)])).toEqual([['125×8-25×4=', '900', true]]);
  });

  it('passes over a doubtful degree sign, and keeps a sure one', () => {
    const lines = typed(['23°×2=\t90°-36°=']);
    lines[0].tokens[2].probability = 0.8;
    expect(itemsOf(lines, []).map(({ question }) => question)).toEqual(['23×2=', '90°-36°=']);
  });

  it('finds a starred sum among the others', () => {
    const lines = ['一、计算，带★的要验算。', '36+27=\t★81-45='];
    expect(marks(lines, [pen('46', 17.2, 2)]).at(-1)).toEqual(['81-45=', '46', false]);
  });

  it('reads a sign between negative numbers', () => {
    expect(filled(['-3____-5\t|-3|○-3'], ['<', '>']).map(([, , correct]) => correct)).toEqual([false, true]);
  });

  it('takes what outgrows the rule after an equals sign', () => {
    const lines = typed(['38÷5=____']);
    const pupil = [pen('7', 6.5, 1, { space: lines[0].tokens.at(-1) }), pen('3', 9.2, 1)];
    expect(summary(itemsOf(lines, pupil))).toEqual([['38÷5=', '7……3', true]]);
  });

  it('keeps brackets that open a question with the claim that they judge', () => {
    expect(filled(['一、判断。', '1. ( )\t48-8+2=48-(8+2)'], ['√'])).toEqual([['( )48-8+2=48-(8+2)', '√', false]]);
  });

  it('is sure of a tick after a full stop, though it may be a root in a blank', () => {
    const isDoubted = (row) => {
      const [line] = typed([row]);
      const space = line.tokens.find(({ shape }) => shape);
      return itemsOf([line], [pen({ '√': 0.85, '√5': 0.15 }, space.left / EM, 1, { space })])[0].mayBeMisread;
    };
    expect(['1. 直线没有端点。( )', '1. 斜边的长是( )。'].map(isDoubted)).toEqual([false, true]);
  });

  it('follows close-set working past the next heading', () => {
    const pupil = column(['246', '+379', '625'], 13, 2.6).map((line) => ({ ...line, bottom: line.bottom + EM }));
    expect(marks(['一、计算。', '1+1=\t246+379', '', '', '二、填空。', '3+( )=5'], pupil)[1]).toEqual([
      '246+379',
      '625',
      true,
    ]);
  });

  it('joins digits that stand apart under a printed column sum, and crosses nothing so joined', () => {
    const marked = (last) => marks(['1. 计算。', ' 312', ' ×5'], [pen('15', 3, 4), pen(last, 4.7, 4)])[0];
    expect(['60', '00'].map(marked)).toEqual([
      ['312×5=', '1560', true],
      ['312×5=', '1500', 'not-recognised'],
    ]);
  });

  it('finds a drill that follows a choice with no heading between them', () => {
    const rows = ['1. 最大的是( )。', 'A. 21\tB. 73', '6+7=\t9-4=\t3×5='];
    expect(marks(rows, [pen('13', 5.2, 3)])).toContainEqual(['6+7=', '13', true]);
  });

  it('finds a printed column sum, even one whose sign passed for handwriting', () => {
    const pupil = [pen('1560', 3.5, 3), pen('+', 12.5, 2), pen('573', 14, 3)];
    expect(marks([' 312\t 487', ' ×5\t 96'], pupil)).toEqual([
      ['312×5=', '1560', true],
      ['487+96=', '573', false],
    ]);
  });

  it('adds all the rows over a column sum’s one plus sign', () => {
    expect(marks(['1. 计算。', ' 126', ' 234', ' +356'], [pen('716', 4, 5)])).toEqual([['126+234+356=', '716', true]]);
  });

  it('adds no example’s result to the column sum under it', () => {
    const rows = ['1. 计算。', ' 312', ' +196', ' 508', ' 234', ' +356'];
    expect(marks(rows, [pen('590', 4, 7)]).at(-1)).toEqual(['234+356=', '590', true]);
  });

  it('takes a list of points for no options', () => {
    expect(filled(['1. 数轴上有A、B、C三点，AB的长是( )。'], ['5'])[0][1]).toBe('5');
  });

  it('crosses a word problem whose own sum is false, and leaves one with true sums to be checked', () => {
    const rows = ['1. 每箱308个，25箱一共有多少个？', '', '', '2. 每盒有8支笔，5盒一共有多少支？'];
    const closing = pen('字字7600字', 4, 3, { words: { text: '答：7600个', probability: 0.9 } });
    const items = marks(rows, [pen('308×25=7600(字)', 4, 2), closing, pen('8×5=40', 4, 5)]);
    expect(items.map(([, ...rest]) => rest)).toEqual([
      ['308×25=7600', false],
      ['8×5=40', 'needs-checking'],
    ]);
  });

  it('crosses no word problem whose sum reads otherwise on the unsplit page', () => {
    const sum = pen('60×22=320', 4, 2, { onPage: '60×22=)320' });
    expect(marks(['1. 每分钟走60米，22分钟走多少米？'], [sum])[0][2]).toBe('not-recognised');
  });

  it('finds an option’s letter that is written outside the brackets', () => {
    const [[, ...rest]] = marks(['1. 比47多26的数是( )。', 'A. 21\tB. 73\tC. 63'], [pen('B', 20, 1)]);
    expect(rest).toEqual(['B', true]);
  });

  it('takes a choice from its brackets, whatever is written on its rule', () => {
    expect(filled(['1. ( ) c____t', 'A. a\tB. o\tC. e'], ['A', 'c'])[0][1]).toBe('A');
  });

  it('numbers parts as the page does, and applies their instruction', () => {
    const lines = typed(['二、计算。', '4. 得数保留两位小数。', '(1) 10÷7=\t(2) 2÷3=']);
    const items = itemsOf(lines, [pen('1.43', 8.2, 3), pen('0.66', 17.7, 3)]);
    expect(items.map(({ section, label, expected, correct }) => [section, label, expected, correct])).toEqual([
      ['二', '4(1)', '1.43', true],
      ['二', '4(2)', '0.67', false],
    ]);
  });

  it('makes no item of a printed example', () => {
    expect(marks(['20+30=50\t40+30='], [pen('70', 16.2, 1)])).toEqual([['40+30=', '70', true]]);
  });

  it('keeps a displayed formula in the question that it belongs to', () => {
    const rows = ['1. 已知下面的等式成立：', '3x+2y=12', '那么6x+4y的值是多少？'];
    expect(marks(rows, []).map(([question]) => question.replace(/\s/g, ''))).toEqual([rows.join('').slice(3)]);
  });
});

describe('an exercise book', () => {
  it('has its sums, equations and simplifications marked', () => {
    const pupil = [
      pen('63÷9=8', 3, 1),
      pen('3x+2x=5x', 13, 1),
      ...column(['18+2×6', '=18+12', '=30'], 3, 4),
      ...column(['2x+1=9', 'x=4'], 13, 4),
    ];
    expect(marks([], pupil)).toEqual([
      ['63÷9=', '8', false],
      ['3x+2x=', '5x', true],
      ['18+2×6=', '30', true],
      ['2x+1=9', 'x=4', true],
    ]);
  });

  it('keeps a remainder that stands apart, and a step that lost its equals sign, with their sums', () => {
    const pupil = [pen('782÷26=30', 3, 1), pen('2', 9, 1), ...column(['45×12', '450+90', '=540'], 23, 1)];
    expect(marks([], pupil)).toEqual([
      ['782÷26=', '30……2', true],
      ['45×12=', '540', true],
    ]);
  });

  it('crosses no sum for the answer of a neighbour that ran into its line', () => {
    expect(marks([], [pen('24+13=376×8=48', 3, 1)])).toEqual([['24+13=', '48', 'not-recognised']]);
  });

  it('is told from a printed page by its copied questions, however little the print', () => {
    const isCopied = (print, pupil) => questionsOf(treeOf(typed([print]), { pupil })).map((each) => each.isCopied);
    const prose = [2, 3, 4, 5].map((row) =>
      pen('字'.repeat(30), 3, row, { words: { text: '春'.repeat(30), probability: 1 } }),
    );
    expect(isCopied('看图写话', prose)).toEqual([false]);
    expect(isCopied('日期', column(['25×4=100', '63÷9=7', '18+26=44'], 3, 2))).toEqual([true, true, true]);
  });

  it.each(['25×4=100', { '25×4-100': 0.6, '25×4=100': 0.4 }])('has %j cut into question and answer', (seen) => {
    const [{ parts }] = questionsOf(treeOf([], { pupil: [pen(seen, 3, 1, { onPage: '25×4=100' })] }));
    expect(parts[0].rect.right / EM).toBeCloseTo(5.5, 0);
    expect(parts[0].answer.rect).toMatchObject({ left: parts[0].rect.right, right: 7 * EM });
  });
});
