import { fromChineseNumeral } from './chinese-numerals.ts';

/** From the outermost to the innermost. */
export const LEVELS = ['section', 'subsection', 'question', 'part', 'option'] as const;

export interface Label {
  level: (typeof LEVELS)[number];
  /** From 1: 二, Ⅱ, ② and B are all 2. */
  value: number;
  /** The number as printed, without its punctuation: 二, Ⅱ, 3, ②, B. */
  text: string;
  /** How many characters it takes, with the spaces around it. */
  length: number;
  /** False where it could as well belong to the text, as in `1.5+2`, `4、6和9` or `一、二年级`. */
  isSure: boolean;
}

const CHINESE = '[一二三四五六七八九十]{1,3}';
const ROMAN = '[Ⅰ-Ⅻ]|I[VX]|VI{0,3}|I{1,3}';
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'];
const LONGEST_OPENING = 40;

const FORMS: [Label['level'], RegExp][] = [
  ['section', new RegExp(`^第 ?(${CHINESE}|${ROMAN}|\\d) ?(?:部分|大题|卷)[.、:]?`)],
  ['section', new RegExp(`^(?:Part|PART|Section|SECTION) ?(${ROMAN}|[A-H]|\\d{1,2})(?![A-Za-z\\d])[.、:]?`)],
  ['section', new RegExp(`^(${CHINESE}) ?[、.,]`)],
  ['section', new RegExp(`^(${ROMAN}) ?[、.]`)],
  ['subsection', new RegExp(`^\\( ?(${CHINESE}) ?\\)[、.]?`)],
  ['subsection', new RegExp(`^第 ?(${CHINESE}) ?节(?![课车])[.、:]?`)],
  ['question', new RegExp(`^第 ?(${CHINESE}|\\d{1,3}) ?题[.、:]?`)],
  ['question', /^(?:例题?|Q|Question|Problem|Exercise|No\.) ?(\d{1,3})(?:[.、:)]|(?![\d=]))/i],
  ['question', /^(\d{1,3}) ?(?:、|\.(?!\.))/],
  ['part', /^\( ?(\d{1,2}) ?\)[.、]?/],
  ['part', /^(\d{1,2}) ?\)/],
  ['part', new RegExp(`^\\((${ROMAN})\\)`, 'i')],
  ['part', /^\(?([a-h])\)(?= )/],
  ['part', /^([①-⑳⑴-⒇])[.、]?/],
  ['option', /^\(?([A-H]) ?[.、):]/],
];

/** How a text opens when what looks like its label is a decimal, the start of a list or a bracket in a formula. */
const RUNS_ON = [
  /^\d+\.\d+(?![\d.])/,
  /^\d+ ?、 ?\d[\d./]*(?![\d./]| ?[-+×÷*:=≈<>(a-z□○^²])/,
  /^\( ?\d+ ?\) ?[×÷+*/^=]/,
  /^[A-H①-⑳] ?、 ?[A-H①-⑳](?![a-z])/,
  /^[①-⑳]{2}/,
];

/** The value of a label's `text`. */
export function countedBy(numeral: string): number {
  const plain = numeral.normalize('NFKC').replace(/[()]/g, '').toUpperCase();
  if (/^[A-H]$/.test(plain)) return 'ABCDEFGH'.indexOf(plain) + 1;
  return ROMAN_NUMERALS.indexOf(plain) + 1 || Number(fromChineseNumeral(plain) ?? plain);
}

/** The label that may open the text. Whether a doubtful one is a label shows only in the sequence of a page. */
export function labelAt(text: string): Label | null {
  const trimmed = text.trimStart();
  const opening = trimmed.slice(0, LONGEST_OPENING).replace(/[\uff01-\uff5e\u3000]/g, (wide) => wide.normalize('NFKC'));
  for (const [level, form] of FORMS) {
    const [written, numeral] = form.exec(opening) ?? [];
    const value = numeral && countedBy(numeral);
    if (!written || !value) continue;
    const rest = trimmed.slice(written.length).trimStart();
    const countsOn = fromChineseNumeral(numeral) !== null && Number(fromChineseNumeral(rest.charAt(0))) > value;
    return {
      level,
      value,
      text: /\d/.test(numeral) ? String(value) : numeral,
      length: text.length - rest.length,
      isSure: !countsOn && !RUNS_ON.some((pattern) => pattern.test(opening)),
    };
  }
  return null;
}
