import { FORM, ROUNDING, SOME_ITEMS } from './demands.ts';

/** Words that change nothing beyond what `demandsIn` records. Any other word keeps a question from being solved. */
export const INSTRUCTIONS = new RegExp(
  [
    '(?:在?(?:下面的?)?(?:□|括号|横线|圆圈|方框) ?[里内中上])?填[上入写]? ?(?:(?:"[-+×÷<>=]"|[<>=])[ ,、或和]*){2,}号?',
    '在?(?:下面的?)?(?:□|括号|横线|圆圈|方框) ?[里内中上](?:最[大小][能可要]?以?填几?|填[上入]?(?:合适|适当)的(?:数|(?:运算)?符号))',
    '最[大小][能可要]?以?填几|填[上入]?(?:(?:合适|适当)的)?(?:运算)?符号',
    ROUNDING.source,
    SOME_ITEMS.source,
    FORM.source,
    '(?:能|怎[样么])用?简[便算][方法计算运的就要用怎样么简便]{0,12}[算法]|要?验算|写出(?:计算|检验)?过程',
    '用?(?:简便|合适的|适当的|你喜欢的)方法|用?(?:配方|公式|因式分解|(?:代入|加减)(?:消元)?|直接开平方|四舍五入)法',
    '(?:直接)?写出?得数|[用列]?(?:竖式|脱式|递等式|简便)|有余数的除法|单位换算|比较大小|因式分解|分解因式|合并同类项|去括号',
    '关于 ?[a-z](?: ?[,、] ?[a-z])? ?的|求未知数 ?[a-z]?|求 ?[a-z] ?的值|(?:[一二]元[一二]次|分式)?(?:方程|不等式)组?',
    '化[成为]最简单?的?(?:整数)?比|化简比?|求?比值|解比例|[计口笔心估速简巧验运]算题?|[算填比估]一[算填比估]|我会[算填]|(?:填空|选择|判断)题?',
    '(?:下列|下面)(?:各[题式组]?)?的?|代数式|多项式|算式|展开|约分|检验|比较|的大小|求值|得数|(?:正确)?的?(?:结果|解集|值|解)|的根|[请把将先再并求]',
    '(?:fill in|write|put|insert|compare using) (?:"?[-+×÷<>=]"?(?:,? or |[, ]*)){2,}',
    '\\b(?:solve for|find the value of|find|for) [a-z](?: and [a-z])?(?= ?(?:[:,.?]|$| if\\b))(?: if\\b)?',
    '\\b(?:find )?the (?:greatest|largest|least|smallest) whole number that fits|\\bfill in the (?:blanks?|signs?|missing numbers?)',
    '\\b(?:the )?(?:value of the ratio|value of|following|system of equations|simultaneous equations|equations?|inequalit(?:y|ies)|expression|ratio)\\b',
    '\\b(?:calculate|compute|evaluate|work out|what is|find|solve|simplify|expand(?: and)?|multiply out|factori[sz]e|factor|fully|completely)\\b',
    '\\b(?:estimate|round(?:ed)?|convert|compare|express|write|give|your answer|show your work(?:ing)?|true or false|with (?:a )?remainder)\\b',
    '\\bin (?:its )?(?:lowest terms|simplest form)',
  ].join('|'),
  'gi',
);

/** Replaces each instruction with a semicolon, so that what stood on either side is never read as one formula. */
export function withoutInstructions(text: string): string {
  return text
    .replace(INSTRUCTIONS, ';')
    .replace(/\([ ;,。.]*\)/g, '')
    .replace(/;[ ;]*(?=[是为得=≈]|等于|(?:is|equals)\b)/g, '');
}
