import { describe, expect, it } from 'vitest';
import { mark, solve } from '../src/index.ts';
import { ALL_EXAMPLES } from './examples.ts';

const stepsOf = (question: string, language: 'zh' | 'en') => solve(question, language)?.explanation.split('\n');

describe('solve', () => {
  it.each(ALL_EXAMPLES)('answers $question', ({ question, kind, answer }) => {
    expect(solve(question, 'zh')).toMatchObject({ kind, answer });
  });

  it.each([
    '',
    '42',
    '3/4',
    'x=4',
    'x>2',
    'y=2x+1',
    '2x+1',
    '5÷0=',
    '0^0',
    '√(-4)',
    '0×□=0',
    '□+□=10',
    '□3+25=68',
    '4□5>450',
    '3+4=□+2=□',
    'x+1=x+2',
    '2(x+1)=2x+2',
    '(x²-1)/(x-1)=2',
    '1/x>2',
    'x²>4',
    'x³=8',
    '|x|=3',
    'x+y=3,2x+2y=6',
    '6÷2(1+2)',
    '化简 6a²/2a',
    '√1/4=',
    '1,250 : 5 =',
    '3米+2千克=( )米',
    '1年=( )天',
    '9:30-8:10=',
    '8:30',
    '2027-01-07',
    '2026-11-12',
    '2026-2027',
    '3时-1时50分=□时□分□秒□米',
    '因式分解 x^4+4',
    'sin30+cos60',
    '(1+i)(2-i)=',
    '5--4',
    '2÷3=( )%',
    'f(x+1)',
    'C+O2=CO2',
    '1+2+3+…+100',
    '如图，2x+3=11，求阴影部分的面积',
    '定义新运算。\n3×4=',
    '规定a*b=a+2b，则3*4=',
    '用二进制计算：101+11=',
    '36+27的相反数是( )',
    '比20多1/4的数是( )',
    '一根绳子长12米，用去5米，还剩多少米？',
    '下列与2+3互为相反数的是( ) A.5 B.-5',
    '2+3=( ) A.4 B.6',
    '1/4+1/4=( ) A.1/2 B.0.5',
    'I ____ a pupil.',
    'It is 3-2.',
    '3x+2x=5x',
    '3x+2x=6x',
    '+27-5=',
    '×27+3=',
    '.5+2=',
    '3o×5=',
    '2l×4=',
    '36+27 100-5=',
    '5×6(2)',
    '解方程组 3c+c=11',
    '{3x+x=11',
    `${'a=b=c,'.repeat(40)}求a`,
  ])('gives no answer to %j', (question) => {
    expect(solve(question, 'zh')).toBeNull();
  });

  it('explains an equation one step a line, in either language', () => {
    expect(stepsOf('解方程 2x+3=11', 'zh')).toEqual([
      '2x+3=11',
      '移项（要变号）：2x=11-3',
      '合并：2x=8',
      '两边同除以 2：x=4',
    ]);
    expect(stepsOf('解方程 2x+3=11', 'en')?.at(-1)).toBe('Divide both sides by 2: x=4');
  });

  it('keeps negative numbers out of a primary-school equation', () => {
    for (const question of ['36÷x=4', '20-x=8', '4:x=6:15']) {
      expect(solve(question, 'zh')?.explanation).not.toMatch(/[：= ]-/);
    }
  });

  it('does not join the formulas on either side of an instruction', () => {
    expect(solve('If (n+4)/3 = 5 what is the value of n?', 'en')?.answer).toBe('11');
  });

  it('gives only the unknown that a system asks for', () => {
    expect(solve('If x+y=9 and x-y=3, then y=____.', 'en')?.answer).toBe('y=3');
  });

  it('shows each carry of a column sum', () => {
    expect(stepsOf('36+27=', 'en')).toEqual(['Ones: 6+7=13, write 3 and carry 1', 'Tens: 3+2+1=6', '36+27=63']);
  });

  it.each([...'abcdefghijkmnpqrstuvwxyz'])('collects like terms in %s', (letter) => {
    expect(mark({ question: `3${letter}+2${letter}=`, answer: `5${letter}`, language: 'zh' }).correct).toBe(true);
    expect(mark({ question: `3${letter}+2${letter}=`, answer: `6${letter}`, language: 'zh' }).correct).toBe(false);
  });

  it.each([
    ['(-3)×(+4)=', '-12'],
    ['+5-(-3)=', '8'],
    ['$(-2)^{3}=$( )', '-8'],
    ['$2^{-2}$=____', '1/4'],
    ['$\\sqrt{49}-\\sqrt[3]{-8}=$', '9'],
    ['$\\frac{3}{4}$○$\\frac{5}{8}$', '>'],
    ['解方程组 $\\begin{cases}3x+y=11,\\\\x-y=1.\\end{cases}$', 'x=3, y=2'],
    ['$\\begin{cases}3x+y=11\\\\ x-y=1\\end{cases}$', 'x=3, y=2'],
    ['$\\begin{cases}3x+y=11 & ①\\\\x-y=1 & ②\\end{cases}$', 'x=3, y=2'],
    ['$\\begin{cases}2x-1>3\\\\\\frac{x}{2}\\le 4\\end{cases}$', '2<x≤8'],
  ])('answers %s as recognition writes it', (question, answer) => {
    expect(solve(question, 'zh')?.answer).toBe(answer);
  });

  it('works long division digit by digit, zeros included', () => {
    expect(stepsOf('624÷6=', 'en')?.slice(0, 3)).toEqual([
      '6÷6 gives 1; 6×1=6, 6-6=0',
      'Bring down 2: 2 is less than 6, so write 0',
      'Bring down 4: 24÷6 gives 4; 6×4=24, 24-24=0',
    ]);
    expect(stepsOf('1÷0.7≈ 保留一位小数', 'en')).toContain('Bring down 0: 20÷7 gives 2; 7×2=14, 20-14=6');
  });

  it('typesets the common denominator of fractions', () => {
    expect(stepsOf('1/2+1/3', 'en')).toContain('= $\\frac{3}{6}+\\frac{2}{6}$');
  });

  it.each(ALL_EXAMPLES)('explains $question in English, with every formula closed', ({ question, kind }) => {
    const { answer, explanation } = solve(question, 'en')!;
    const foreign = [...(answer + explanation).matchAll(/[\u4e00-\u9fff]/g)].filter(
      ([word]) => !question.includes(word) && !(kind === 'facts' && answer.includes(word)),
    );
    expect(foreign).toEqual([]);
    for (const line of explanation.split('\n')) expect(line.replace(/\$[^$]+\$/g, 'formula')).toMatch(/^[^$\\]+$/);
    expect(answer).not.toMatch(/[$\\]/);
  });
});
