import { isUnitName, unitContextOf, unitNamed } from '../maths/units.ts';
import { fromChineseNumeral } from '../text/chinese-numerals.ts';
import { wordsOf } from './compare-words.ts';
import { asksForOrder, blanksIn, type Comparer, rightIf, type Verdict } from './setting.ts';

const withoutBrackets = (text: string): string => text.replace(/^[([] ?([^()]*?) ?[)\]]$/, '$1');

export function truthOf(answer: string): boolean | null {
  const word = withoutBrackets(answer);
  if (/^(对的?|正确|[√✓✔☑✅v∨]|t|true)$/i.test(word)) return true;
  return /^(错[误的]?|不对|不正确|[×✗✘❌x]|f|false)$/i.test(word) ? false : null;
}

export const compareTruths: Comparer = (expected, given, { question }) => {
  const [wanted, stated] = [truthOf(expected), truthOf(given)];
  // A lone x or V is a cross or a tick only beside another.
  if (wanted === null || (/^[a-zV]$/.test(expected) && stated === null)) return null;
  // T and V are both ticks, or else a period and a volume.
  const areTwoLetters = /^([a-z]) (?!\1)[a-z]$/i.test(`${expected} ${given}`);
  if (wanted === stated && areTwoLetters && !question.demands.trueOrFalse) return 'unsure';
  if (stated !== null) return rightIf(wanted === stated);
  if (/^(是|yes|right|correct)$/i.test(given)) return rightIf(wanted);
  return /^(否|不是|no|wrong|incorrect)$/i.test(given) ? rightIf(!wanted) : null;
};

const SIGN_NAMES = new Map(
  Object.entries({
    大于: '>',
    小于: '<',
    等于: '=',
    加: '+',
    减: '-',
    乘: '×',
    除: '÷',
    x: '×',
    '·': '×',
    '/': '÷',
    ':': '÷',
    '〉': '>',
    '〈': '<',
  }),
);

export function signIn(answer: string): string | null {
  const sign = withoutBrackets(answer).toLowerCase().replace(/号$/, '');
  return /^[-+×÷<>=≤≥]$/.test(sign) ? sign : (SIGN_NAMES.get(sign) ?? null);
}

export const compareSigns: Comparer = (expected, given) => {
  if (!/^[-+×÷<>=≤≥]$/.test(expected)) return null;
  const stated = signIn(given);
  return stated && /[<>=≤≥]/.test(stated) === /[<>=≤≥]/.test(expected) ? rightIf(stated === expected) : 'unsure';
};

const optionsIn = (answer: string): string => answer.replace(/\band\b|[ ,;、和().\n]/g, '');
const sorted = (letters: string): string => [...letters].sort().join('');

export const compareChoices: Comparer = (expected, given, { question, calculated }) => {
  const isChoice = question.options.length > 0 ? /^[A-H]{1,10}$|^[①-⑨]+$/i : /^[A-H]{1,10}$|^[①-⑨]+$/;
  if (!isChoice.test(optionsIn(expected)) || (calculated && question.options.length === 0)) return null;
  const wanted = optionsIn(expected).toUpperCase();
  const spelledOut = question.options.find(({ letter, text }) =>
    [text, `${letter} ${text}`].map(wordsOf).includes(wordsOf(given.replace(/^([A-H])\./, '$1 '))),
  );
  const letters = optionsIn(spelledOut && !/^[A-H]$/i.test(given) ? spelledOut.letter : given).toUpperCase();
  const isCircled = wanted >= '①';
  const stated = isCircled ? letters.replace(/[1-9]/g, (digit) => '①②③④⑤⑥⑦⑧⑨'[Number(digit) - 1]!) : letters;
  if (!(isCircled ? /^[①-⑨]+$/ : /^[A-H]{1,10}$/).test(stated)) return 'unsure';
  // Letters that fill several blanks, or put things in order, are a sequence; otherwise they are a set.
  if (wanted === stated || sorted(wanted) !== sorted(stated)) return rightIf(wanted === stated);
  if (blanksIn(question.text) > 1 || asksForOrder(question)) return 'wrong';
  const mayBeOrder = wanted !== sorted(wanted) && (isCircled || wanted.length > 3);
  return mayBeOrder || new Set(wanted).size < wanted.length ? 'unsure' : 'right';
};

/** For "fill in a suitable unit": 米 and m are one answer, and 分米 is another. */
export const compareUnitNames: Comparer = (expected, given, { question, subject, calculated }) => {
  const asksForUnit = question.demands.unitName || subject === 'math' || /[\u4e00-\u9fff]{2}/.test(expected);
  if (calculated || !asksForUnit || !isUnitName(expected) || !isUnitName(given)) return null;
  const [wanted, stated] = [expected, given].map((name) => unitNamed(name, unitContextOf(question.text)));
  return rightIf(wanted!.dimension === stated!.dimension && wanted!.size.equals(stated!.size));
};

const FORMULA = /^\d?(?:[A-Z][a-z]?\d{0,2}|[()]\d?)+$/;

/** In chemistry the case of a letter is part of the answer: CO is a gas and Co a metal. */
export const compareFormulas: Comparer = (expected, given, { subject, question }) => {
  const [wanted, stated] = [expected.replace(/[_ ]/g, ''), given.replace(/[_ ]/g, '')];
  const isChoice = question.options.length > 0 ? /^[A-H]+$/.test(wanted) : /^[A-E]+$/.test(wanted);
  if (subject !== 'chemistry' || isChoice || !FORMULA.test(wanted)) return null;
  if (wanted === stated) return 'right';
  const isAnother = FORMULA.test(stated) && sorted(wanted) !== sorted(stated) && !/^C\d*H/.test(wanted);
  return isAnother || wanted.toLowerCase() === stated.toLowerCase() ? 'wrong' : 'unsure';
};

const ALLELES = /^(?:([a-z])\1){1,4}$/i;

/** In a genotype the case of a letter is the answer, and the order within a pair is not. */
export const compareGenotypes: Comparer = (expected, given, { subject, question }) => {
  const isGenetics = subject === 'biology' || /基因型|genotype/i.test(question.text);
  if (!isGenetics || !ALLELES.test(expected) || question.options.length > 0) return null;
  const usesSameLetters = ALLELES.test(given) && sorted(expected.toLowerCase()) === sorted(given.toLowerCase());
  return usesSameLetters ? rightIf(sorted(expected) === sorted(given)) : 'unsure';
};

/** A number is read in one way only, but for 两 and 一十. */
export function verdictOnReading(reading: string, given: string): Verdict {
  const spelling = (text: string): string =>
    text
      .replace(/ |^一(?=十)/g, '')
      .replace(/两(?=[百千万亿])/g, '二')
      .replaceAll('〇', '零');
  const isNumber = /^[-\d. 负零〇一二两三四五六七八九十百千万亿点分之又/%]+$/.test(given);
  return isNumber ? rightIf(spelling(reading) === spelling(given)) : 'unsure';
}

/** Under 读作 the answer is the words, and under 写作 it is the digits. */
export const compareNumerals: Comparer = (expected, given, { question: { heading, text } }) => {
  if (!/[读写]作|[读写]数|读出|读一读/.test(heading + text)) return null;
  const isReading = (answer: string): boolean => answer.length > 1 && fromChineseNumeral(answer) !== null;
  if (isReading(expected)) return verdictOnReading(expected, given);
  return isReading(given) && text.includes(given) ? 'wrong' : null;
};
