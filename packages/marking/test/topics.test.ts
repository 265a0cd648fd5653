import { expect, it } from 'vitest';
import { topicsOf } from '../src/index.ts';

it.each([
  ['36+27=', ['整数加减法']],
  ['120-20÷4×3', ['四则混合运算']],
  ['$\\frac{1}{2}+\\frac{1}{3}=$', ['分数运算']],
  ['解方程\n2x+3=11', ['一元一次方程']],
  ['3米=( )厘米', ['单位换算']],
  ['一个圆锥的底面半径是3厘米，高是5厘米，求它的体积。', ['圆柱与圆锥']],
  ['用平方差公式说明理由。', []],
  ['小明有12支铅笔，用去5支，还剩几支？', []],
])('names the knowledge points of %j only when sure', (text, topics) => {
  expect(topicsOf(text, 'zh')).toEqual(topics);
});

it("names them in the user's language", () => {
  expect(topicsOf('x²-2x-1=0', 'en')).toEqual(['Quadratic equations']);
});
