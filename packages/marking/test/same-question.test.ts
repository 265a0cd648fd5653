import { describe, expect, it } from 'vitest';
import { isSameQuestion, sameQuestionAs, stemOf } from '../src/index.ts';

const STORY = '学校图书馆买来故事书240本，平均分给6个年级，每个年级可以分到多少本故事书？';

describe('isSameQuestion', () => {
  it.each([
    ['36+27=', '3. ３６ ＋ ２７ ＝（　）（2分）'],
    ['解方程 2x+3=11', '(2) 2X + 3 = 11'],
    ['1/2+1/3=', '$\\frac{1}{2}+\\frac{1}{3}$'],
    ['x²-4=0', 'x^2-4=0'],
    ['7x8=', '7×8='],
    [STORY, `12、${STORY.replace('馆', '棺').replace('240', '24O').replace('，', ',\n')}`],
    ['Which planet lies closest to the Sun?', '4. Which p1anet lies closest to the sun'],
  ])('matches %j with %j', (a, b) => {
    expect([isSameQuestion(a, b), isSameQuestion(b, a)]).toEqual([true, true]);
  });

  it.each([
    ['36+27=', '36+28='],
    ['36+27=', '36-27='],
    ['3.6+27=', '36+27='],
    ['1.5+2=', '2.5+2='],
    ['(2+3)×4', '2+3×4'],
    ['□-3=5', '□+3=5'],
    ['8-□=5', '8÷□=5'],
    ['2x+3>11', '2x+3<11'],
    ['3米=( )厘米', '3米=( )分米'],
    [STORY, STORY.replace('6', '8')],
    ['下列关于光合作用的各种说法中，正确的是哪一项', '下列关于光合作用的各种说法中，不正确的是哪一项'],
    ['He ____ to school by bus every day.', 'They ____ to school by bus every day.'],
    ['What is the capital city of France, and where is it?', 'What is the capital city of Greece, and where is it?'],
    ['一个圆柱的底面半径是3厘米，高是5厘米，求它的体积。', '一个圆锥的底面半径是3厘米，高是5厘米，求它的体积。'],
    ['12、18的最大公因数是( )', '24、18的最大公因数是( )'],
    ['看图列式计算', '看图列式计算'],
    ['求下图中阴影部分的面积。(单位：厘米)', '求下图中阴影部分的面积。(单位：厘米)'],
    ['用竖式计算。', '用竖式计算。'],
    ['', ''],
    ['1. (5分)', '2. (5分)'],
  ])('tells %j from %j', (a, b) => {
    expect([isSameQuestion(a, b), isSameQuestion(b, a)]).toEqual([false, false]);
  });

  it('finds the one match among 10,000 near ones', () => {
    const notebook = Array.from({ length: 10_000 }, (_, index) => STORY.replace('240', `${index}`));
    expect(notebook.filter(sameQuestionAs(STORY))).toEqual([STORY]);
  });
});

describe('stemOf', () => {
  it.each([
    ['17.（本题满分12分）\n已知抛物线经过点A。\n(1)求解析式', '已知抛物线经过点A。'],
    ['Question 3 [4 marks]\r\n\r\nName two metals.', 'Name two metals.'],
    ['三、（每小题2分，共10分）\n12\n默写古诗', '默写古诗'],
    ['5. 36+27=', '36+27='],
    ['1.5+2.5=', '1.5+2.5='],
    ['( )4. What is it?', 'What is it?'],
    ['2. 解方程：\n2x+3=11', '解方程： 2x+3=11'],
    ['$x+\n1$ is odd\nwhy?', '$x+ 1$ is odd'],
    ['', ''],
  ])('shows %j as %j', (text, stem) => {
    expect(stemOf(text)).toBe(stem);
  });
});

it('a list shows the question, not the small print of its heading', () => {
  expect(stemOf('判断。(对的打“√”，错的打“×”)\n0是偶数。( )')).toBe('判断。 0是偶数。( )');
});
