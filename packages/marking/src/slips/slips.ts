import type { ErrorType, Guess, Language } from '@notebook/domain';

/** `name｜advice` in each language. */
type Entry = readonly [errorType: ErrorType, zh: string, en: string];

/** The keys are stored with questions: add to them, never rename one. */
const CATALOGUE = {
  'missed-carry': [
    'calculation',
    '忘记进位｜满十要向前一位进，再把进上来的数加上。',
    'Missed carry｜Add what is carried to the next column.',
  ],
  'extra-carry': [
    'calculation',
    '多进了位｜不满十就不用进位。',
    'Needless carry｜Carry only when a column reaches ten.',
  ],
  'missed-borrow': [
    'calculation',
    '忘记退位｜被借走 1 的那一位要先减 1。',
    'Missed borrow｜A column that lends 1 has 1 less.',
  ],
  'smaller-from-larger': [
    'concept',
    '不够减时倒着减｜不够减要向前一位借 1。',
    'Digits subtracted upside down｜When the top digit is too small, borrow.',
  ],
  'times-table': [
    'calculation',
    '乘法口诀记错｜再背一背这句口诀。',
    'Times table slip｜Go over this row of the table again.',
  ],
  'misaligned-digits': [
    'concept',
    '数位没有对齐｜相同数位要对齐再算。',
    'Columns not lined up｜Line up digits of the same place value.',
  ],
  'wrong-operation': [
    'misread',
    '看错运算符号｜先看清符号再计算。',
    'Wrong operation｜Look at the sign before you start.',
  ],
  'order-of-operations': [
    'concept',
    '运算顺序错误｜先算括号，再乘除，后加减；同级从左往右。',
    'Order of operations｜Brackets, then × and ÷, then + and −, each from the left.',
  ],
  'decimal-point': [
    'calculation',
    '小数点位置错误｜数字对了，再数一数小数位数。',
    'Decimal point misplaced｜The digits are right; count the places again.',
  ],
  'zero-count': ['careless', '多写或漏写 0｜数一数应该有几个 0。', 'Zero lost or added｜Count the zeros again.'],
  'swapped-digits': [
    'careless',
    '数字写颠倒｜写完再核对一遍。',
    'Digits swapped｜Read your answer back once it is written.',
  ],
  'off-by-one': ['careless', '得数差 1｜用逆运算验算一遍。', 'Out by one｜Check with the inverse operation.'],
  'wrong-sign': [
    'calculation',
    '正负号错误｜先定符号，再算数值。',
    'Wrong sign｜Settle the sign first, then the size.',
  ],
  'power-as-product': [
    'concept',
    '把乘方当成乘法｜指数表示几个相同的数相乘。',
    'Power taken as a product｜The exponent counts how often the base is multiplied.',
  ],
  'denominators-added': [
    'concept',
    '分母直接相加减｜先通分，分母不变，只把分子相加减。',
    'Denominators added｜Find a common denominator and combine only the numerators.',
  ],
  'divisor-not-inverted': [
    'concept',
    '没有乘倒数｜除以一个分数等于乘它的倒数。',
    'Divisor not inverted｜To divide by a fraction, multiply by its reciprocal.',
  ],
  'remainder-too-large': [
    'concept',
    '余数不小于除数｜余数要比除数小，商还可以再大。',
    'Remainder too large｜A remainder must be smaller than the divisor.',
  ],
  'remainder-dropped': [
    'careless',
    '漏写余数｜除不尽时要写出余数。',
    'Remainder left out｜Write what is left over too.',
  ],
  rounding: [
    'concept',
    '取近似数错误｜看保留位的下一位，四舍五入。',
    'Rounding slip｜Look at the next digit: 5 or more rounds up.',
  ],
  'unit-rate': [
    'concept',
    '单位进率用错｜先想清两个单位的进率，再决定乘还是除。',
    'Wrong conversion factor｜Recall the factor, then whether to multiply or divide.',
  ],
  'units-ignored': ['misread', '没有统一单位｜先化成相同的单位。', 'Units ignored｜Change to the same unit first.'],
  'moved-term-sign': [
    'calculation',
    '移项没有变号｜移到另一边的项要变号。',
    'Sign lost in moving a term｜A term changes its sign when it changes sides.',
  ],
  'bracket-not-distributed': [
    'calculation',
    '去括号出错｜括号外的数和符号要乘括号里的每一项。',
    'Bracket not multiplied out｜What stands before a bracket applies to every term in it.',
  ],
  'coefficient-not-divided': [
    'calculation',
    '系数化为 1 出错｜两边要同时除以未知数的系数。',
    'Coefficient not divided out｜Divide both sides by the coefficient.',
  ],
  'missing-root': ['concept', '漏了一个根｜这个方程有两个根。', 'A root is missing｜This equation has two roots.'],
  'unknowns-swapped': [
    'careless',
    '两个未知数写反｜代回方程检验一下。',
    'Unknowns swapped｜Put your values back into the equations.',
  ],
  'inequality-direction': [
    'concept',
    '不等号方向错误｜只有两边同乘或同除以负数时，不等号才改变方向。',
    'Inequality the wrong way round｜It turns round exactly when you multiply or divide by a negative.',
  ],
  'boundary-value': [
    'careless',
    '端点取舍错误｜看清不等号是否带等号。',
    'Boundary value｜Check whether the sign includes "equal to".',
  ],
  'missing-middle-term': [
    'concept',
    '漏了中间项｜每一项都要和另一个括号里的每一项相乘。',
    'Middle term missing｜Multiply every term by every term of the other bracket.',
  ],
  'incomplete-factoring': [
    'concept',
    '分解不彻底｜要分解到每个因式都不能再分解。',
    'Not fully factorised｜Go on until no factor can be split.',
  ],
  'wrong-form': [
    'misread',
    '没有化成要求的形式｜数值相等，但还要化简或按要求改写。',
    'Not in the form asked for｜The value is equal, but it needs simplifying or rewriting.',
  ],
  'wrong-line': [
    'calculation',
    '中间步骤算错｜从这一步起重新算。',
    'A line of working is wrong｜Start again from that line.',
  ],
} as const satisfies Record<string, Entry>;

export type Slip = keyof typeof CATALOGUE;
export const SLIPS = Object.keys(CATALOGUE) as readonly Slip[];

function wordingOf(slip: Slip, language: Language): string[] {
  return CATALOGUE[slip][language === 'zh' ? 1 : 2].split('｜');
}

/** A slip that a newer version stored gets a general name. */
export function slipName(slip: string, language: Language): string {
  const known = SLIPS.find((each) => each === slip);
  return known ? wordingOf(known, language)[0]! : { zh: '其他错误', en: 'Another slip' }[language];
}

/** The line of an explanation that names the slip and says how to avoid it. */
export function slipAdvice(slip: Slip, language: Language): string {
  const [name, advice] = wordingOf(slip, language);
  return language === 'zh' ? `错因：${name}。${advice}` : `${name}. ${advice}`;
}

/** A slip is named only when making it gives exactly the pupil's answer, which can still be chance. */
export function errorTypeOf(slip: Slip): Guess<ErrorType> {
  return { value: CATALOGUE[slip][0], confidence: 0.85 };
}
