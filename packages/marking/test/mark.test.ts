import { MIN_CONFIDENCE, slipSchema } from '@notebook/domain';
import { describe, expect, it } from 'vitest';
import { finalAnswerOf, mark, remark, SLIPS, type Slip, slipName } from '../src/index.ts';
import { item } from './item.ts';

const marked = (question: string, answer: string) => mark({ question, answer, language: 'en' });

const MISTAKES: Record<Slip, [question: string, answer: string][]> = {
  'missed-carry': [
    ['36+27=', '53'],
    ['478+356=', '724'],
    ['47×6=', '242'],
    ['2.6+1.7=', '3.3'],
    ['4×9+27', '53'],
  ],
  'extra-carry': [['32+45=', '87']],
  'missed-borrow': [['52-17=', '45']],
  'smaller-from-larger': [['53-17=', '44']],
  'times-table': [
    ['7×8=', '48'],
    ['7×8=', '54'],
    ['56÷8=', '6'],
  ],
  'misaligned-digits': [
    ['34×12=', '102'],
    ['3.5+0.12=', '0.47'],
  ],
  'wrong-operation': [
    ['45-12=', '57'],
    ['□+28=75', '103'],
  ],
  'order-of-operations': [
    ['2+3×4=', '20'],
    ['(2+3)×4', '14'],
    ['40÷5×2', '4'],
    ['16×5÷16×5', '1'],
    ['20-4+6', '10'],
  ],
  'decimal-point': [['0.3×0.2=', '0.6']],
  'zero-count': [
    ['250×40=', '1000'],
    ['816÷8=', '12'],
  ],
  'swapped-digits': [['9×8=', '27']],
  'off-by-one': [['8+7=', '14']],
  'wrong-sign': [
    ['3-8=', '5'],
    ['x²-5x+6=0', 'x₁=-2,x₂=-3'],
  ],
  'power-as-product': [['2³=', '6']],
  'denominators-added': [
    ['1/2+1/3=', '2/5'],
    ['2/7+3/7', '5/14'],
  ],
  'divisor-not-inverted': [['2/3÷4/5', '8/15']],
  'remainder-too-large': [
    ['38÷5=( )……( )', '6,8'],
    ['38÷5=', '6……8'],
  ],
  'remainder-dropped': [['47÷6=', '7']],
  rounding: [['10÷7≈ 保留两位小数', '1.42']],
  'unit-rate': [
    ['2时=( )分', '200'],
    ['3平方米=( )平方分米', '30'],
  ],
  'units-ignored': [
    ['7毫米○7厘米', '='],
    ['6元=( )角', '6'],
  ],
  'moved-term-sign': [
    ['解方程 2x+3=11', 'x=7'],
    ['5x=2x+21', 'x=3'],
    ['方程x-2=7的解是( ) A.x=5 B.x=9', 'A'],
  ],
  'bracket-not-distributed': [
    ['2(x+3)=15', 'x=6'],
    ['化简 5a-(2a-3)', '3a-3'],
  ],
  'coefficient-not-divided': [
    ['4x=12', 'x=1/3'],
    ['4x=12', 'x=48'],
  ],
  'missing-root': [['x²=9', 'x=3']],
  'unknowns-swapped': [['x+y=7,2x-y=2', 'x=4,y=3']],
  'inequality-direction': [['-2x>6', 'x>-3']],
  'boundary-value': [['2x≥6', 'x>3']],
  'missing-middle-term': [
    ['展开 (x+3)²', 'x²+9'],
    ['(x+2)(x+5)=', 'x²+10'],
  ],
  'incomplete-factoring': [['因式分解 2x²-8', '2(x²-4)']],
  'wrong-form': [
    ['约分 12/18', '6/9'],
    ['36+27=', '36+27'],
  ],
  'wrong-line': [['25×12-40', '=310-40\n=270']],
};

describe('mark', () => {
  it('scores a right answer and still explains it', () => {
    expect(marked('36+27=', '63')).toMatchObject({
      expected: '63',
      correct: true,
      unscored: null,
      answerSource: 'calculation',
      slip: null,
      explanation: expect.stringContaining('carry 1'),
    });
  });

  for (const slip of SLIPS) {
    it.each(MISTAKES[slip])(`names ${slip} for %s answered %j`, (question, answer) => {
      const marking = marked(question, answer);
      expect(marking).toMatchObject({ correct: false, slip });
      expect(marking.explanation).toContain(slipName(slip, 'en'));
      expect(marking.errorType.confidence).toBeGreaterThanOrEqual(MIN_CONFIDENCE);
    });
  }

  it('lets the slip set the error type', () => {
    const types = [marked('36+27=', '53'), marked('45-12=', '57'), marked('1/2+1/3=', '2/5'), marked('9×8=', '27')];
    expect(types.map(({ errorType }) => errorType.value)).toEqual(['calculation', 'misread', 'concept', 'careless']);
  });

  it('names no slip that it cannot show', () => {
    expect(marked('36+27=', '85')).toMatchObject({ correct: false, slip: null, errorType: { value: 'calculation' } });
  });

  it("overrules a model's wrong sum", () => {
    const marking = mark({ question: '36+27=', answer: '63', expected: '53', expectedSource: 'tutor', language: 'zh' });
    expect(marking).toMatchObject({ correct: true, expected: '63', answerSource: 'calculation' });
  });

  it('points to the first wrong line of working', () => {
    const marking = mark({ question: '3x+5=26', working: ['3x=26-5', '3x=24'], answer: 'x=8', language: 'en' });
    expect(marking.explanation).toContain('line 2: 3x=24');
    expect(marking.slip).toBe('wrong-line');
  });

  it('does not blame a line that only rounds, or runs one sum into the next', () => {
    expect(marked('每人分多少？', '10÷3=3.33').slip).toBeNull();
    expect(marked('一共多少？', '3×4=12+5=17').slip).toBeNull();
  });

  it("marks a word problem wrong by the pupil's own false sum", () => {
    expect(marked('两班一共有多少人？', '36+27=53(人)\n答：一共有53人。')).toMatchObject({
      correct: false,
      expected: '',
      slip: 'missed-carry',
    });
  });

  it.each([
    ['308×25=7600', false, false],
    ['(1) 桌子：308x25=7600元', false, false],
    ['65+35=100(元)，100×32=3300(元)', false, false],
    ['(65+35)×32\n=110×32\n=3520(元)', false, false],
    ['38÷5=7(组)……2(人)', false, false],
    ['308×25=7700(元)', null, false],
    ['38÷5=7(条)……3(人)\n7+1=8(条)', null, false],
    ['38÷5=8(条)', null, false],
    ['3.14×2.5=7.9(米)', null, false],
    ['1÷3=33.3%', null, false],
    ['250×4=1(千米)', null, true],
    ['8:30+20=8:50', null, true],
    ['9+5=2(时)', null, true],
    ['21+9=6点', null, true],
    ['2-5=9（时）', null, true],
    ['25+10=4(日)', null, true],
    ['10+4=2(周)', null, true],
    ['45×2=3(个月)', null, true],
    ['250×6=3(斤)', null, true],
    ['50+50=1.67(小时)', null, true],
    ['9+5=3(时)', false, false],
    ['10+4=3(周)', false, false],
    ['9+5=2(个)', false, false],
    ['9+5=2(米)', false, false],
    ['95+65=100(分)', false, false],
    ['308×25=7600\n答：一共7700元。', null, true],
  ])('calls the working %j of a word problem %s, and suspects it: %s', (working, correct, suspect) => {
    expect(marked('一共要多少？', working)).toMatchObject({ correct, suspect });
  });

  it('does not blame a false sum that the question invites', () => {
    expect(marked('规定一种新运算，照样子写一个算式。', '3×4=19').correct).toBeNull();
    expect(marked('大约要多少钱？', '49×21=1000(元)').correct).toBeNull();
    expect(marked('至少要多少铁皮？(得数保留整十数)', '1884+314=2200(平方厘米)').correct).toBeNull();
  });

  it.each([
    ['速度的符号是( )', 'v', 't', 'physics', true],
    ['补全单词 si_', 'x', 'f', 'english', true],
    ['这个小数怎么读？', '三点五', '三点零五', 'math', true],
    ['速度是( )m/s，合( )km/h', '72km/h', '72', 'physics', false],
    ['写出圆的周长公式', 'C=2πr', 'C=2×3.14r', 'math', false],
    ['7的因数有( )', '', '1.7', 'math', false],
  ] as const)(
    'under %s, with the key %j, does not call %j in %s %s',
    (question, expected, answer, subject, verdict) => {
      expect(mark({ question, expected, answer, subject, language: 'zh' }).correct).not.toBe(verdict);
    },
  );

  it('takes the remainder of a long division from the foot of its working', () => {
    const verdictWith = (working: string[]) =>
      mark({ question: '85÷4', answer: '21', working, language: 'zh' }).correct;
    expect([verdictWith(['8', '5', '4', '1']), verdictWith([])]).toEqual([true, false]);
  });

  it('names the first row of a long division that its method does not give', () => {
    const explain = (answer: string, working: string[]) =>
      mark({ question: '738÷6', answer, working, language: 'en' }).explanation;
    expect(explain('124……4', ['6)738', '6', '13', '12', '28', '24', '4'])).toContain('wrong on line 5: 28');
    expect(explain('132', ['6)738', '6', '13', '12', '18', '18', '0'])).not.toContain('wrong on line');
  });

  it('leaves out an unanswered item but gives its answer', () => {
    expect(marked('36+27=', ' ')).toMatchObject({ correct: null, unscored: 'not-answered', expected: '63' });
  });

  it("does not mark wrong what is right once a leading 3. is read as the item's number", () => {
    expect(marked('3.36+27=', '63').correct).toBeNull();
    expect(marked('3.36+27=', '30.36').correct).toBe(true);
  });

  it('does not mark wrong what may be right but was not read in full', () => {
    expect(marked('25×44', '=25×4×11\n=100×11').correct).toBeNull();
    expect(marked('12:18=', '2:3').correct).toBeNull();
  });

  it('gives every slip a storable id and a name of its own in each language', () => {
    for (const slip of SLIPS) slipSchema.parse(slip);
    const names = [...SLIPS, 'from-a-newer-version'].flatMap((slip) => [slipName(slip, 'zh'), slipName(slip, 'en')]);
    expect(new Set(names).size).toBe(names.length);
  });
});

describe('finalAnswerOf', () => {
  it.each([
    ['=12+5\n=17', '17'],
    ['解：2x=8\nx=8÷2\nx=4', 'x=4'],
    ['x=6/4\nx=3/2', 'x=3/2'],
    ['3x=9\nx=3\ny=4', 'x=3, y=4'],
    ['x₁=2\nx₂=3', 'x₁=2, x₂=3'],
    ['=x²+1', 'x²+1'],
    ['', ''],
  ])('finds the answer in %j', (working, answer) => {
    expect(finalAnswerOf(working)).toBe(answer);
  });
});

describe('remark', () => {
  const misread = remark(item({ question: '36+27=' }), { detected: '53' }, 'en');

  it('follows a corrected reading', () => {
    expect(misread).toMatchObject({ correct: false, slip: 'missed-carry', errorType: 'calculation' });
    expect(remark(misread, { detected: '63' }, 'en')).toMatchObject({
      correct: true,
      slip: null,
      errorType: 'unknown',
    });
  });

  it('drops a calculated answer when the question no longer gives it', () => {
    expect(remark(misread, { question: 'Name a prime.' }, 'en')).toMatchObject({ expected: '', correct: null });
  });

  it('keeps a doubtful reading unscored until it is confirmed', () => {
    const keyed = remark(item({ unscored: 'not-recognised' }), { expected: 'B' }, 'en');
    expect(keyed).toMatchObject({ correct: null, unscored: 'not-recognised', expected: 'B' });
    expect(remark(keyed, { detected: 'B' }, 'en')).toMatchObject({
      correct: true,
      unscored: null,
      answerSource: 'key',
    });
  });

  it("keeps a tutor's explanation while its answer stands", () => {
    const tutored = item({ expected: 'B', answerSource: 'tutor', explanation: 'Because.' });
    expect(remark(tutored, { detected: 'C' }, 'en')).toMatchObject({ correct: false, explanation: 'Because.' });
    expect(remark(tutored, { expected: 'A' }, 'en')).toMatchObject({ correct: true, explanation: '' });
  });
});
