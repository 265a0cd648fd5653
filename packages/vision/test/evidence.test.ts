import { describe, expect, it } from 'vitest';
import { column, itemsOf, marks, pen, summary } from './support/typed-answers.ts';
import { at, EM, flatPage, mark, typed } from './support/typed-page.ts';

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
