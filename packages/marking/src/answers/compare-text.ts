import { UNIT_PATTERN, unitContextOf, unitNamed } from '../maths/units.ts';
import { blanksIn, type Comparer, rightIf, type Setting, type Verdict } from './setting.ts';

const withoutBrackets = (text: string): string => text.replace(/^[([] ?([^()]*?) ?[)\]]$/, '$1');

function truthOf(answer: string): boolean | null {
  const word = withoutBrackets(answer);
  if (/^(对的?|正确|[√✓✔☑✅]|t|true)$/i.test(word)) return true;
  return /^(错[误的]?|不对|不正确|[×✗✘❌x]|f|false)$/i.test(word) ? false : null;
}

export const compareTruths: Comparer = (expected, given) => {
  const [wanted, stated] = [truthOf(expected), truthOf(given)];
  if (wanted === null || /^[a-z]$/.test(expected)) return null;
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
  const isSequence =
    wanted !== sorted(wanted) || blanksIn(question.text) > 1 || /顺序|排序|排列|order/i.test(question.text);
  return rightIf(wanted === (isSequence ? stated : sorted(stated)));
};

const UNIT_NAME = new RegExp(`^(?:${UNIT_PATTERN})$`, 'i');

/** For "fill in a suitable unit": 米 and m are one answer, and 分米 is another. */
export const compareUnitNames: Comparer = (expected, given, { question, subject, calculated }) => {
  const asksForUnit = subject === 'math' || /[\u4e00-\u9fff]{2}/.test(expected);
  if (calculated || !asksForUnit || !UNIT_NAME.test(expected) || !UNIT_NAME.test(given)) return null;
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

const wordsOf = (text: string): string =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[,;、。!?"《》\s]+|[.:](?!\d)/g, ' ')
    .replace(/ +/g, ' ')
    .replace(/ (?![a-z\d])|(?<![a-z\d]) /g, '');

/** Only one English word against another can be called wrong. Other prose may say the same in other words. */
export function compareWords(expected: string, given: string, { subject }: Setting): Verdict {
  const [wanted, stated] = [wordsOf(expected), wordsOf(given)];
  const alternatives = /^[a-z' ]{2,}(\/[a-z' ]{2,})+$/.test(wanted) && subject === 'english' ? wanted.split('/') : [];
  if (stated && [wanted, ...alternatives].includes(stated)) {
    const capitals = (text: string): string => text.slice(1).replace(/[^A-Z]/g, '');
    const caseMayMatter = subject !== 'english' && !/[a-z]{4}/.test(expected) && capitals(expected) !== capitals(given);
    return caseMayMatter ? 'unsure' : 'right';
  }
  const areWords = [wanted, stated].every((text) => /^[a-z]+(['-][a-z]+)?$/.test(text));
  return areWords && ['english', 'other', undefined].includes(subject) ? 'wrong' : 'unsure';
}
