import type { Language } from '@notebook/domain';
import { analyse, sayIn } from './kinds/analyse.ts';
import type { Kind } from './problem.ts';
import { readQuestion } from './text/read-question.ts';

type Topic = [zh: string, en: string, sign?: RegExp];

const MOST_TOPICS = 3;

const CALCULATIONS: Topic[] = [
  ['实数与根式', 'Roots and surds', /[√∛]/],
  ['有理数运算', 'Signed numbers and powers', /(?:^|[(=])-|[|^]/],
  ['比和比例', 'Ratio and proportion', /:[^:=]*=[^=]*[:%]/],
  ['百分数', 'Percentages', /%/],
  ['分数运算', 'Calculating with fractions', /\//],
  ['小数运算', 'Calculating with decimals', /\./],
  ['四则混合运算', 'Order of operations', /^(?=.*[-+]).*[×÷]/],
  ['整数乘除法', 'Multiplying and dividing', /[×÷]/],
  ['整数加减法', 'Adding and subtracting', /[-+]/],
];
const ROUNDING: Topic[] = [['近似数与估算', 'Rounding and estimating']];

/** A solved question takes the first topic of its kind whose sign, if it has one, is in its formula. */
const BY_KIND: Partial<Record<Kind, Topic[]>> = {
  arithmetic: CALCULATIONS,
  blank: CALCULATIONS,
  rounding: ROUNDING,
  estimate: ROUNDING,
  remainder: [['有余数的除法', 'Division with remainders']],
  'number-form': [['数的改写与互化', 'Forms of a number']],
  ratio: [['比和比例', 'Ratio and proportion']],
  comparison: [['比较大小', 'Comparing numbers']],
  conversion: [['单位换算', 'Converting units']],
  linear: [
    ['比和比例', 'Ratio and proportion', /:/],
    ['分式方程', 'Equations with algebraic fractions', /\/(?:[a-z]|\([^()a-z]*[a-z])/],
    ['一元一次方程', 'Linear equations'],
  ],
  quadratic: [['一元二次方程', 'Quadratic equations']],
  system: [['方程组', 'Simultaneous equations']],
  inequality: [['不等式', 'Inequalities']],
  expansion: [['整式运算', 'Expanding and simplifying']],
  factoring: [['因式分解', 'Factorising']],
  substitution: [['代数式求值', 'Substitution']],
};

/** The curriculum's topics, each with the terms that belong to it alone. */
const BY_TERM: Required<Topic>[] = [
  ['导数', 'Derivatives', /导函?数|极[大小]?值点|derivative/i],
  ['数列', 'Sequences', /等[差比]数列|通项公式|前 ?n ?项和|(?:arithmetic|geometric) (?:sequence|progression)/i],
  ['圆锥曲线', 'Conic sections', /椭圆(?!形)|离心率|准线|ellipse|eccentricity/i],
  ['向量', 'Vectors', /向量|\bvectors?\b/i],
  ['复数', 'Complex numbers', /复数 ?z|虚[数部]|complex number/i],
  ['集合', 'Sets', /集合 ?[A-Z]|[交并补子全]集|[∩∪]/],
  ['指数与对数', 'Exponentials and logarithms', /[指对]数函数|\blog_|logarithm/i],
  ['三角函数', 'Trigonometry', /三角函数|[正余]弦|正切|(?<![a-z])(?:sin|cos|tan)(?![a-z])/],
  ['立体几何', 'Solid geometry', /棱[锥柱台]|二面角|异面直线/],
  ['二次函数', 'Quadratic functions', /二次函数|抛物线 ?y ?=|quadratic function/i],
  ['反比例函数', 'Reciprocal functions', /反比例函数/],
  ['一次函数', 'Linear functions', /(?:一次|正比例)函数|linear function/i],
  ['一元二次方程', 'Quadratic equations', /一元二次方程|quadratic equation/i],
  ['一元一次方程', 'Linear equations', /一元一次方程/],
  ['方程组', 'Simultaneous equations', /方程组|simultaneous equations/i],
  ['分式方程', 'Equations with algebraic fractions', /分式方程/],
  ['分式', 'Algebraic fractions', /分式(?!方程)/],
  ['不等式', 'Inequalities', /不等式|inequalit/i],
  ['因式分解', 'Factorising', /因式分解|分解因式|公因式/],
  ['整式运算', 'Expanding and simplifying', /[单多]项式|同类项|整式|完全平方式|同底数幂|[幂积]的乘方/],
  ['实数与根式', 'Roots and surds', /[平立]方根|根式|无理数|(?:square|cube) root/i],
  ['数轴、相反数与绝对值', 'The number line and absolute value', /数轴|相反数|绝对值|absolute value/i],
  ['科学记数法', 'Scientific notation', /科学[记计]数法|scientific notation/i],
  ['勾股定理', "Pythagoras' theorem", /勾股|pythagor/i],
  ['全等三角形', 'Congruent triangles', /(?<!安)全等|≌|congruent/i],
  ['相似三角形', 'Similar triangles', /相似(?:三角形|比)|∽|similar triangles/i],
  ['等腰三角形', 'Isosceles triangles', /等[腰边](?:直角)?(?:三角形|△)|isosceles|equilateral/i],
  ['三角形与多边形', 'Triangles and polygons', /[内外]角和|多边形|第三边|[围组构]成(?:一个)?三角形|polygon/i],
  ['角平分线与垂直平分线', 'Bisectors', /平分线|垂直平分|中垂线|平分 ?∠|bisector/i],
  ['四边形', 'Quadrilaterals', /平行四边形|矩形 ?[A-Z]{4}|[菱梯]形|parallelogram|rhombus|trapezi/i],
  ['相交线与平行线', 'Parallel lines and angles', /同位角|内错角|同旁内角|对顶角|平行线|parallel lines/i],
  ['对称', 'Symmetry', /轴对称|中心对称|条对称轴|lines? of symmetry/i],
  ['平移与旋转', 'Translation and rotation', /平移|[顺逆]时针(?:方向)?旋转/],
  ['平面直角坐标系', 'Coordinates', /^(?!.*(?:函数|[直曲物]线|椭圆)).*(?:直角坐标系|象限|数对)/s],
  ['视图与投影', 'Plans and elevations', /[三主左俯]视图/],
  ['圆柱与圆锥', 'Cylinders and cones', /圆柱|圆锥(?!曲线)|cylinder/i],
  ['圆', 'Circles', /⊙|圆[心周]角|扇形(?!统计)|(?<!椭)圆的(?:周长|面积|[半直]径)|circumference/i],
  ['长方体与正方体', 'Cuboids and cubes', /[长正]方体|cuboid/i],
  ['周长与面积', 'Perimeter and area', /^(?=.*(?:[长正]方形|rectangle)).*(?:周长|面积|perimeter|\barea\b)/is],
  ['概率', 'Probability', /概率|可能性|probability/i],
  ['统计', 'Statistics', /平均数|中位数|众数|(?<!平)方差|统计[图表]|\bmedian\b/i],
  ['比和比例', 'Ratio and proportion', /比例尺|成[正反]比例|比值|最简整数比|解比例/],
  ['百分数', 'Percentages', /百分之几|[利税]率|折扣|打[一二三四五六七八九]{1,2}折/],
  [
    '因数与倍数',
    'Factors and multiples',
    /公[因约倍]数|质因?数|合数|的[因倍]数|common (?:factor|multiple)|prime (?:number|factor)/i,
  ],
  ['分数的意义和性质', 'Understanding fractions', /分数单位|[真假]分数|通分|最简分数/],
  ['运算律', 'Laws of arithmetic', /(?:交换|结合|分配)律|运算定?律|简便/],
  ['数位与读写', 'Place value', /[读写]作 ?:? ?□|最高位|计数单位|□ ?个[十百千]|place value/i],
  ['时间', 'Time', /[时分秒]针|钟面|计时法|[平闰]年/],
];

/** The knowledge points of a school maths question, the surest first. None where nothing in it names one. */
export function topicsOf(text: string, language: Language): string[] {
  const question = readQuestion(text);
  const problem = analyse(question, language);
  const formula = question.parts.join(' ');
  const ofKind = problem && BY_KIND[(problem.stem ?? problem).kind]?.find(([, , sign]) => sign?.test(formula) ?? true);
  const topics = [
    ...(ofKind ? [ofKind] : []),
    ...BY_TERM.filter(([, , terms]) => terms.test(question.heading + question.text)),
  ];
  return [...new Set(topics.map(([zh, en]) => sayIn(language)(zh, en)))].slice(0, MOST_TOPICS);
}
