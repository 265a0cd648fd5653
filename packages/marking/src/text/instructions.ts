import { fromChineseNumeral } from './chinese-numerals.ts';
import { withoutNumbering } from './numbering.ts';
import { plainText } from './plain-text.ts';

export type NumberForm = 'decimal' | 'fraction' | 'mixed' | 'percent';

const CUES = {
  simplest: /化简|最简|约分|合并同类项|simplif|lowest terms|simplest/i,
  factor: /因式分解|分解因式|\bfactor(?:i[sz]e)?\b(?! of)/i,
  expand: /展开|去括号|\bexpand|multiply out/i,
  solve: /方程|不等式|解比例|\bsolve/i,
  estimate: /估算|估一估|估计|近似|四舍五入|≈|estimat|approximat|\bround(?:ed)?\b/i,
  ratioValue: /比值|value of the ratio/i,
  remainder: /有余数|with (?:a )?remainder/i,
  trueOrFalse: /判断|true or false/i,
  greatest: /最大[能可]?以?填|(?:greatest|largest) whole number/i,
  least: /最小[能可要]?以?填|(?:least|smallest) whole number/i,
};

/** What a question's wording asks of the answer. */
export type Demands = Record<keyof typeof CUES, boolean> & {
  /** Decimal places to round to; -2 is the nearest hundred. */
  places: number | null;
  form: NumberForm | null;
};

const NAMED_PLACES: [RegExp, number][] = [
  [/千分位|thousandth/, 3],
  [/百分位|hundredth/, 2],
  [/十分位|tenth/, 1],
  [/整数|个位|whole|integer/, 0],
  [/十位|ten/, -1],
  [/百位|hundred/, -2],
  [/千位|thousand/, -3],
  [/万位/, -4],
];
const ENGLISH_COUNTS = ['zero', 'one', 'two', 'three', 'four'];
const ROUNDING =
  /(?:保留|精确到) ?(?:[\d一二两三四五] ?位小数|小数点后第?[\d一二两三四五]位|0\.0{0,5}1|[十百千]分位|整数|[个十百千万]位)|(?:correct )?to (?:(?:\d|one|two|three|four) ?(?:decimal places?|d\.?p\b\.?)|the nearest (?:whole number|integer|(?:ten|hundred|thousand)(?:th)?\b(?![ -]thousand)))/i;

function placesIn(text: string): number | null {
  const phrase = ROUNDING.exec(text)?.[0].toLowerCase();
  if (!phrase) return null;
  const step = /0\.(0*1)/.exec(phrase)?.[1];
  if (step) return step.length;
  const count = /[\d一二两三四五]|\b(?:one|two|three|four)\b/.exec(phrase)?.[0];
  if (!count) return NAMED_PLACES.find(([name]) => name.test(phrase))![1];
  return count.length > 1 ? ENGLISH_COUNTS.indexOf(count) : Number(fromChineseNumeral(count) ?? count);
}

const FORM =
  /(?:改?[化写][成为作]|[用填(])(?:最简|假|带|百)?[分小]数(?:表示|\))?|(?:as|to|into) an? (?:decimal|(?:improper |common )?fraction|mixed number|percent(?:age)?)/i;
const FORMS: [RegExp, NumberForm][] = [
  [/百分|percent/i, 'percent'],
  [/带分|mixed/i, 'mixed'],
  [/分数|fraction/i, 'fraction'],
  [/小数|decimal/i, 'decimal'],
];

export function demandsIn(text: string): Demands {
  const cues = Object.fromEntries(Object.entries(CUES).map(([name, cue]) => [name, cue.test(text)]));
  const form = FORM.exec(text)?.[0] ?? '';
  return {
    ...(cues as Record<keyof typeof CUES, boolean>),
    places: placesIn(text),
    form: FORMS.find(([name]) => name.test(form))?.[1] ?? null,
  };
}

/** Words that change nothing beyond what `demandsIn` records. Any other word keeps a question from being solved. */
const INSTRUCTIONS = new RegExp(
  [
    '(?:在?(?:下面的?)?(?:□|括号|横线|圆圈|方框) ?[里内中上])?填[上入写]? ?(?:(?:"[-+×÷<>=]"|[<>=])[ ,、或和]*){2,}号?',
    '在?(?:下面的?)?(?:□|括号|横线|圆圈|方框) ?[里内中上](?:最[大小][能可要]?以?填几?|填[上入]?(?:合适|适当)的(?:数|(?:运算)?符号))',
    '最[大小][能可要]?以?填几|填[上入]?(?:(?:合适|适当)的)?(?:运算)?符号',
    ROUNDING.source,
    FORM.source,
    '[能怎][^,。:()\\d]{0,8}简[便算][^,。:()\\d]{0,8}算|带.号?的要?验算|写出(?:计算|检验)?过程',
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

/** A heading in any words, such as 看谁算得又对又快, provided that it asks for nothing but the result. */
const HEADING = /^[\u4e00-\u9fff, 、"]{2,30}[。!\n]/;
const ASKS_FOR_MORE =
  /图|规[律定]|定义|进制|[倒反整余位倍因]数|[个十百]位|绝对值|平方|错|[的之][和差积商]|如果|假设|表示|当作|看[作成]/;

/** Replaces each instruction with a semicolon, so that what stood on either side is never read as one formula. */
export function withoutInstructions(text: string): string {
  const heading = HEADING.exec(text)?.[0] ?? '';
  const isHarmless = /[算填]|比一比/.test(heading) && !ASKS_FOR_MORE.test(heading);
  return text
    .slice(isHarmless ? heading.length : 0)
    .replace(INSTRUCTIONS, ';')
    .replace(/\([ ;,。.]*\)/g, '')
    .replace(/;[ ;]*(?=[是为得=≈]|等于|(?:is|equals)\b)/g, '');
}

/** Whether a question needs this instruction to be answered or marked: 保留一位小数 does, 填空题 does not. */
export function bearsOnAnswer(instruction: string): boolean {
  const text = withoutNumbering(plainText(instruction));
  const demandsSomething = Object.values(demandsIn(text)).some((demand) => demand !== null && demand !== false);
  return demandsSomething || /[\p{L}\d]/u.test(withoutInstructions(`${text}\n`));
}

/** A question as it is stored: its instruction, if it has one, is the first line. */
export function withInstruction(question: string, instruction = ''): string {
  const line = instruction.replace(/\s+/g, ' ').trim();
  return line ? `${line}\n${question}` : question;
}
