import { describe, expect, it } from 'vitest';
import { anyMaths } from '../src/read/writing/forms.ts';
import { pool } from '../src/read/writing/pool.ts';
import { marksOf } from '../src/use/marks.ts';
import { at, EM, flatPage, mark, questionsOf, treeOf, typed } from './support/typed-page.ts';

const lookOf = (seen, isUnsplit) => ({
  transcripts: Object.entries(typeof seen === 'string' ? { [seen]: 1 } : seen)
    .map(([text, probability]) => ({ text, probability }))
    .sort((a, b) => b.probability - a.probability),
  weight: 1,
  isUnsplit,
});

/** Handwriting as read: a transcript, or several with their probabilities. */
function pen(seen, column, row, { onPage = seen, ...more } = {}) {
  const looks = [lookOf(seen, false), lookOf(onPage, true)];
  const symbols = [...looks[0].transcripts[0].text].map((text, index) => ({
    text,
    x: (column + index / 2 + 0.25) * EM,
  }));
  const readings = more.words ? [more.words] : pool(looks, anyMaths);
  return { ...at(column, row, symbols.length / 2), looks, symbols, readings, words: null, ...more };
}

const column = (texts, left, top) => texts.map((text, down) => pen(text, left, top + down));

function itemsOf(lines, pupil, found, flat = flatPage()) {
  const options = { flat, textHeightPx: EM, language: 'en', classify: () => ({}) };
  return [...marksOf(treeOf(lines, { pupil, ...found }), options).values()];
}

const summary = (items) =>
  items.map(({ question, detected, correct, unscored }) => [question, detected, unscored ?? correct]);
const marks = (rows, pupil, found) => summary(itemsOf(typed(rows), pupil, found));

/** Writes one transcript in each space of some rows; null leaves a space empty. */
function filled(rows, transcripts) {
  const lines = typed(rows);
  const spaces = lines.flatMap(({ tokens }) => tokens.filter(({ shape }) => shape));
  const pupil = spaces.flatMap((space, index) =>
    transcripts[index] ? pen(transcripts[index], space.left / EM, space.top / (2 * EM), { space }) : [],
  );
  return summary(itemsOf(lines, pupil));
}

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

describe('evidence', () => {
  const verdictOn = (line, found) => {
    const [{ correct, suspect }] = itemsOf(typed(['36+61=']), [line], found);
    return correct ?? (suspect ? 'suspect' : 'unsure');
  };

  it('lets a weak reading tick, and not cross', () => {
    expect(verdictOn(pen({ 97: 0.4, 91: 0.3, 47: 0.3 }, 6.2, 1))).toBe(true);
    expect(verdictOn(pen({ 87: 0.4, 81: 0.3, 47: 0.3 }, 6.2, 1))).toBe('unsure');
  });

  it('never ticks a runner-up that no look preferred, nor crosses while one is right', () => {
    expect(verdictOn(pen({ 91: 0.6, 97: 0.4 }, 6.2, 1))).toBe('suspect');
    expect(verdictOn(pen({ 91: 0.97, 97: 0.03 }, 6.2, 1))).toBe('suspect');
  });

  it('sides with the look that read the right answer, unless the other read a slip that pupils often make', () => {
    const itemWith = (other) =>
      marks(['200×30='], [pen({ [other]: 0.97, 6000: 0.03 }, 7, 1, { onPage: { 6000: 0.6, [other]: 0.4 } })])[0];
    expect(itemWith('6060')).toEqual(['200×30=', '6000', true]);
    expect(itemWith('600')).toEqual(['200×30=', '600', 'not-recognised']);
  });

  it('withholds a cross on a piece of the right answer, or where the unsplit page shows more ink', () => {
    expect(verdictOn(pen('87', 6.2, 1))).toBe(false);
    expect(verdictOn(pen('87', 6.2, 1, { onPage: '=87字' }))).toBe('suspect');
    expect(verdictOn(pen('9', 6.2, 1))).toBe('suspect');
  });

  it('withholds a cross that the marker contradicts, and gives a doubtful one that the marker shares', () => {
    expect(verdictOn(pen('87', 6.2, 1), { marks: [mark('tick', at(7.5, 1))] })).toBe('suspect');
    const doubtful = pen({ 87: 0.995, 97: 0.005 }, 6.2, 1);
    expect(verdictOn(doubtful)).toBe('suspect');
    expect(verdictOn(doubtful, { marks: [mark('cross', at(7.5, 1))] })).toBe(false);
  });

  it('lets the answer settle a blurred sign, and never crosses what a ÷ without its dots would explain', () => {
    const [blurred, clear] = [typed(['420+7=']), typed(['420+7='])];
    blurred[0].tokens[3].probability = 0.4;
    expect(summary(itemsOf(blurred, [pen('60', 6.2, 1)]))).toEqual([['420÷7=', '60', true]]);
    expect(itemsOf(clear, [pen('60', 6.2, 1)])).toMatchObject([{ correct: null, suspect: true }]);
  });

  it('never crosses a choice that a blurred sign would explain', () => {
    const lines = typed(['1. 下面得数最大的是( )。', 'A. 63+7\tB. 5×4\tC. 3×6']);
    lines[1].tokens.find(({ text }) => text === '+').probability = 0.8;
    expect(['B', 'C'].map((letter) => itemsOf(lines, [pen(letter, 20, 1)])[0].correct)).toEqual([null, false]);
  });

  it.each([
    ['先补上零。', ['6', '7', '8', '10'], [true, true, true, null]],
    ['先补上零。', ['6', '7', '2', '3'], [true, true, null, null]],
    ['先补上零。', ['6', '1', '2', '3'], [null, null, null, null]],
    ['用进一法保留整数。', ['6', '7', '8', '10'], [true, true, true, null]],
    ['按规定做。', ['6', '7', '8', '10'], [null, null, null, null]],
  ])(
    'crosses nothing under %s, and ticks only if the answers %j show its unknown words to change nothing',
    (words, answers, verdicts) => {
      const items = itemsOf(typed([`一、${words}`, '30÷5=', '35÷5=', '40÷5=', '45÷5=']), column(answers, 6.2, 2));
      expect(items.map(({ correct }) => correct)).toEqual(verdicts);
    },
  );

  it('withholds a cross where something unread stands between a sum and its answer', () => {
    expect(marks(['1900-1000=q00'], [pen('1', 10.5, 1)])).toEqual([['1900-1000=', '1', 'not-recognised']]);
  });

  it('needs a surer reading to cross a digit that resembles the right one', () => {
    expect(verdictOn(pen({ 91: 0.8, 81: 0.2 }, 6.2, 1))).toBe('suspect');
    expect(verdictOn(pen({ 95: 0.8, 85: 0.2 }, 6.2, 1))).toBe(false);
  });

  it('goes by how the confirmed answers of a page show this pupil to form a 6 and a 4', () => {
    const [six, four, neither] = [0, 1, 2].map((axis) => () => new Float32Array(3).fill(1, axis, axis + 1));
    const verdictWith = (seen, shape, samples = ['6', '4']) => {
      const written = samples.map((text, row) => pen(text, 5.2, 1 + row, { shapes: [[six, four][row]()] }));
      return marks(['2+4=', '1+3=', '47+15='], [...written, pen(seen, 6.2, 3, { shapes: [shape(), neither()] })])[2][2];
    };
    expect([verdictWith('42', neither), verdictWith('42', six)]).toEqual([false, 'not-recognised']);
    const doubtful = { 42: 0.98, 62: 0.02 };
    expect([verdictWith(doubtful, neither), verdictWith(doubtful, four)]).toEqual(['not-recognised', false]);
    // A wrong answer may be a misread one, so it is no example.
    expect(verdictWith(doubtful, six, ['4', '7'])).toBe('not-recognised');
  });

  it('lets no pupil’s hand outweigh a blurred sign in the question', () => {
    const shapes = () => [0, 1].map((axis) => new Float32Array(2).fill(1, axis, axis + 1));
    const lines = typed(['10+6=', '48+3=']);
    lines[1].tokens[2].probability = 0.9;
    const pupil = [1, 2].map((row) => pen('16', 6.2, row, { shapes: shapes() }));
    expect(itemsOf(lines, pupil).map(({ correct }) => correct)).toEqual([true, null]);
  });

  it('asks more of a digit that is far out, or stands in a fraction, than of a slip by one', () => {
    expect(['87', '37'].map((seen) => verdictOn(pen({ [seen]: 0.997, 97: 0.003 }, 6.2, 1)))).toEqual([
      false,
      'suspect',
    ]);
    const verdictWith = (sum, seen) => marks([sum], [pen({ [seen]: 0.8, 1: 0.2 }, 8, 1)])[0][2];
    expect([verdictWith('24+14=', '78'), verdictWith('1/4+1/8=', '{7|8}')]).toEqual([false, 'not-recognised']);
  });

  it('takes column work that ends on the same number to bear out a doubtful answer', () => {
    const verdictWith = (foot) =>
      marks(
        ['246+379='],
        [pen({ 615: 0.5, 815: 0.3, 675: 0.2 }, 7.2, 1), ...column(['246', '+379', foot], 3, 2)],
      )[0][2];
    expect(['615', '625'].map(verdictWith)).toEqual([false, 'not-recognised']);
  });

  it('crosses nothing that the photo’s edge may have cut, wherever straightening has put that edge', () => {
    const sums = [
      [typed(['8+32=']), [pen('50', 5.7, 1)]],
      [[], [pen('8+32=50', 3, 1)]],
    ];
    const verdicts = (edgePx) => sums.map((sum) => itemsOf(...sum, {}, flatPage(edgePx))[0].correct);
    expect([2 * EM, 2.7 * EM].map(verdicts)).toEqual([
      [false, false],
      [null, null],
    ]);
  });

  it('lets no key cross an answer that the photo’s edge may have cut', () => {
    const [line] = typed(['1. 一年有( )天。'], 3);
    const pupil = [pen('36', 8, 1, { space: line.tokens.find(({ shape }) => shape) })];
    const doubts = [4 * EM, 7.8 * EM].map((edgePx) => itemsOf([line], pupil, {}, flatPage(edgePx))[0].mayBeMisread);
    expect(doubts).toEqual([false, true]);
  });

  it('does not cross a 3 that may be a 5 whose cap was lost', () => {
    expect(marks(['27+25=', '17+15='], column(['32', '52'], 6.2, 1)).map(([, , verdict]) => verdict)).toEqual([
      'not-recognised',
      false,
    ]);
  });

  it('does not cross a 1 that may be a 7 whose cap was lost, even beside a cross', () => {
    const crossed = { marks: [mark('cross', at(7.5, 1))] };
    const verdictWith = (sum, seen) => marks([sum], [pen(seen, 6.2, 1)], crossed)[0][2];
    expect([verdictWith('47+25=', '12'), verdictWith('47-35=', '72')]).toEqual(['not-recognised', false]);
  });

  it('crosses a row of zeros that is one short only if the marker did too', () => {
    const verdictWith = (found) => marks(['50×60='], [pen('300', 6.2, 1)], found)[0][2];
    expect([verdictWith(), verdictWith({ marks: [mark('cross', at(8, 1))] })]).toEqual(['not-recognised', false]);
  });

  it('never crosses a sum that has lost its end', () => {
    expect(marks(['428-56-'], column(['=428-100', '=328'], 3, 2))).toEqual([['428-56', '328', 'not-recognised']]);
  });

  it('never crosses working that runs past its result, into that of a sum which was not found', () => {
    const verdictOf = (steps) => marks(['6×99+6'], column(steps, 3, 2))[0][2];
    expect(verdictOf(['=6×100', '=600', '=24×100', '=2400'])).toBe('not-recognised');
    expect(verdictOf(['=6×400', '=2400'])).toBe(false);
  });

  it('lets no key cross handwritten Chinese, however surely it was read', () => {
    const [line] = typed(['1. 眨一下眼约用1( )。']);
    const space = line.tokens.find(({ shape }) => shape);
    const items = itemsOf([line], [pen('字', 11, 1, { space, words: { text: '杀少', probability: 1 } })]);
    expect(items).toMatchObject([{ detected: '杀少', mayBeMisread: true }]);
  });

  it('offers no answer to a question that was not surely read', () => {
    const lines = typed(['36+61=']);
    lines[0].tokens[0].probability = 0.4;
    expect(itemsOf(lines, [pen('87', 6.2, 1)])).toMatchObject([{ expected: '', unscored: 'not-recognised' }]);
  });
});
