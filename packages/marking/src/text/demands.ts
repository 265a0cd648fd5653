import { fromChineseNumeral } from './chinese-numerals.ts';

export type NumberForm = 'decimal' | 'fraction' | 'mixed' | 'percent';

/** Words that confine a demand to some of the items under a heading. */
export const SOME_ITEMS =
  /(?:如果)?(?:除不尽|不能除尽)的?时?|[带有打加标] ?"?[×★☆※△▲]"? ?号?的?(?:题目?)?|(?:最后|[前后第]) ?\(?[\d一二两三四五六]\)? ?(?:[道个小]{0,2}题|[道个行排])|\b(?:if|where|when) necessary/i;

const CUES = {
  onlySome: SOME_ITEMS,
  simplest: /化简|最简|约分|合并同类项|simplif|lowest terms|simplest/i,
  factor: /因式分解|分解因式|\bfactor(?:i[sz]e)?\b(?! of)/i,
  expand: /展开|去括号|\bexpand|multiply out/i,
  solve: /方程|不等式|解比例|\bsolve/i,
  system: /(?:方程|不等式)组|system of|simultaneous|\{[^{}]*$/i,
  estimate: /估算|估一估|估计|近似|四舍五入|≈|estimat|approximat|\bround(?:ed)?\b/i,
  /** The exact result is wanted beside any estimate, as under 先估算，再计算. */
  exactToo: /[计口笔]算|算一算|再算|竖式|写出?得数|[准精]确的?(?:值|结果)|calculate|work out|exact/i,
  unitName: /(?:合适|适当)的单位/,
  ratioValue: /比值|value of the ratio/i,
  remainder: /有余数|with (?:a )?remainder/i,
  trueOrFalse: /判断|我会判|法官|[判辨]一[判辨]|[对错确误]的.{0,6}[打画]|true or false/i,
  greatest: /最大[能可]?以?填|(?:greatest|largest) whole number/i,
  least: /最小[能可要]?以?填|(?:least|smallest) whole number/i,
};

/** What a question's wording asks of the answer. */
export type Demands = Record<keyof typeof CUES, boolean> & {
  /** Decimal places to round to; -2 is the nearest hundred. */
  places: number | null;
  form: NumberForm | null;
  /** It names two roundings or two forms, and which is for this item is not known. */
  conflict: boolean;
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
export const ROUNDING =
  /(?:保留|精确到) ?(?:[\d一二两三四五] ?位小数|小数点后第?[\d一二两三四五]位|0\.0{0,5}1|[十百千]分位|整数|[个十百千万]位)|(?:correct )?to (?:(?:\d|one|two|three|four) ?(?:decimal places?|d\.?p\b\.?)|the nearest (?:whole number|integer|(?:ten|hundred|thousand)(?:th)?\b(?![ -]thousand)))/i;

function placesOf(phrase: string): number {
  const step = /0\.(0*1)/.exec(phrase)?.[1];
  if (step) return step.length;
  const count = /[\d一二两三四五]|\b(?:one|two|three|four)\b/.exec(phrase)?.[0];
  if (!count) return NAMED_PLACES.find(([name]) => name.test(phrase))![1];
  return count.length > 1 ? ENGLISH_COUNTS.indexOf(count) : Number(fromChineseNumeral(count) ?? count);
}

export const FORM =
  /(?:改?[化写][成为作]|\(?[用填]|\()(?:最简|假|带|百)?[分小]数(?:表示|\))?|(?:as|to|into) an? (?:decimal|(?:improper |common )?fraction|mixed number|percent(?:age)?)/i;
const FORMS: [RegExp, NumberForm][] = [
  [/百分|percent/i, 'percent'],
  [/带分|mixed/i, 'mixed'],
  [/分数|fraction/i, 'fraction'],
  [/小数|decimal/i, 'decimal'],
];

const formOf = (phrase: string): NumberForm => FORMS.find(([name]) => name.test(phrase))![1];

const [ROUNDINGS, FORM_PHRASES] = [new RegExp(ROUNDING, 'gi'), new RegExp(FORM, 'gi')];

export function demandsIn(text: string): Demands {
  const cues = Object.fromEntries(Object.entries(CUES).map(([name, cue]) => [name, cue.test(text)]));
  const places = [...new Set(text.toLowerCase().match(ROUNDINGS)?.map(placesOf))];
  const forms = [...new Set(text.match(FORM_PHRASES)?.map(formOf))];
  return {
    ...(cues as Record<keyof typeof CUES, boolean>),
    // These two only qualify another demand.
    exactToo: cues.exactToo! && cues.estimate!,
    onlySome: cues.onlySome! && places.length + forms.length > 0,
    places: places[0] ?? null,
    form: cues.onlySome ? null : (forms[0] ?? null),
    conflict: places.length > 1 || forms.length > 1,
  };
}

export const asksForAlgebra = ({ solve, factor, expand, simplest }: Demands): boolean =>
  solve || factor || expand || simplest;
