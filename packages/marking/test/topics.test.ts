import { expect, it } from 'vitest';
import { topicsOf } from '../src/index.ts';

it.each([
  ['36+27=', ['整数加减法']],
  ['120-20÷4×3', ['四则混合运算']],
  ['$\\frac{1}{2}+\\frac{1}{3}=$', ['分数运算']],
  ['解方程\n2x+3=11', ['一元一次方程']],
  ['3米=( )厘米', ['单位换算']],
  ['一个圆锥的底面半径是3厘米，高是5厘米，求它的体积。', ['圆柱与圆锥']],
  ['一个多边形的内角和是720°，求它的边数。', ['三角形与多边形']],
  ['在△ABC中，AD平分∠BAC，求证：△ABD≌△ACD。', ['全等三角形', '角平分线与垂直平分线']],
  ['点P(-2,3)在第几象限？', ['平面直角坐标系']],
  ['一次函数y=2x-1的图象不经过第几象限？', ['一次函数']],
  ['用平方差公式说明理由。', []],
  ['小明有12支铅笔，用去5支，还剩几支？', []],
])('names the knowledge points of %j only when sure', (text, topics) => {
  expect(topicsOf(text, 'zh')).toEqual(topics);
});

it("names them in the user's language", () => {
  expect(topicsOf('x²-2x-1=0', 'en')).toEqual(['Quadratic equations']);
});
