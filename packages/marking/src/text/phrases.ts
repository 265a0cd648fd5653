import { DIGITS } from './chinese-numerals.ts';

/** A term that was put into symbols stands in angle brackets until the whole sentence is. */
const NUMBER = '(-?\\d+(?:\\.\\d+|(?: \\d+)?/\\d+)?%?|□|⟨[^⟩]+⟩)';
const IS = '(?:就?是|为|等于|得|=|is)';
const LONGEST_SENTENCE = 80;
/** The comma in 4乘5，积是□ ends no question. */
export const BEFORE_RESULT = /, ?(?=(?:[和差积商]|结果)[是为得] ?(?:□|多少|几)(?!位))/g;

/** In a pattern, N is a number, a blank or a term, and IS is any word for "equals". */
const TERMS: [string, string][] = [
  ['N的N倍', '$1×$2'],
  ['N(?:[和与]|加上?)N的和', '$1+$2'],
  ['N减去?N的差', '$1-$2'],
  ['N(?:[和与]|乘以?)N的积', '$1×$2'],
  ['N除以N的商', '$1÷$2'],
];
const SENTENCES: [string, string][] = [
  ['N比N[多大]N', '$1-$2=$3'],
  ['N比N[少小]N', '$2-$1=$3'],
  ['比N[多大]N的数ISN', '$1+$2=$3'],
  ['比N[少小]N的数ISN', '$1-$2=$3'],
  ['N的N倍ISN', '$1×$2=$3'],
  ['N是N的N倍', '$2×$3=$1'],
  ['N(?:的|of)NISN', '$1×$2=$3'],
  ['NofN', '$1×$2'],
  ['N个N(?:相加)?(?:的和)?ISN', '$1×$2=$3'],
  ['N里面?有N个N', '$1÷$3=$2'],
  ['N[和与]N(?:的和|相加,? ?和?)ISN', '$1+$2=$3'],
  ['N[和与]N(?:的积|相乘,? ?积?)ISN', '$1×$2=$3'],
  ['N(?:再?加上?|plus)N(?:和|结果)?ISN', '$1+$2=$3'],
  ['N(?:再?减去?|minus)N(?:差|结果)?ISN', '$1-$2=$3'],
  ['N(?:乘以?|times)N(?:积|结果)?ISN', '$1×$2=$3'],
  ['N(?:除以|divided by)N(?:商|结果)?ISN', '$1÷$2=$3'],
  ['N[张枚个]N([元角分])(?:可以?|能)换成?N[张枚个]N([元角分])', '$1×$2$3÷$5$6=$4'],
  ['(?=⟨)NISN', '$1=$2'],
  ['N的倒数ISN', '1÷$1=$2'],
  ['N的相反数ISN', '-$1=$2'],
  ['N的绝对值ISN', '|$1|=$2'],
  ['N的平方ISN', '($1)^2=$2'],
  ['N的算术平方根ISN', '√($1)=$2'],
  ['N的立方ISN', '($1)^3=$2'],
  ['N的立方根ISN', '∛($1)=$2'],
];
const sourceOf = (words: string): string => words.replaceAll('IS', IS).replaceAll('N', ` ?${NUMBER} ?`);
const TERM_PATTERNS = TERMS.map(([words, maths]) => [new RegExp(sourceOf(words)), maths] as const);
const PATTERNS = SENTENCES.map(([words, maths]) => [new RegExp(`^${sourceOf(words)}$`), maths] as const);
const PLACES: Record<string, string> = { 十: '10', 百: '100', 千: '1000', 万: '10000' };

function inSymbols(maths: string, numbers: readonly string[]): string {
  const operands = numbers.map((number) => number.replace(/^-.*/, '($&)').replace(/^⟨(.*)⟩$/, '($1)'));
  return maths.replace(/\$(\d)/g, (_, index: string) => operands[Number(index)]!);
}

/** Puts its terms into symbols one by one, from the left, until it is a known sentence. */
function reduced(sentence: string): string | null {
  for (const [pattern, maths] of PATTERNS) {
    const numbers = pattern.exec(sentence);
    if (numbers) return inSymbols(maths, [...numbers]);
  }
  const [first] = TERM_PATTERNS.flatMap(([pattern, maths]) => {
    const found = pattern.exec(sentence);
    return found ? { found, maths } : [];
  }).sort((a, b) => a.found.index - b.found.index);
  return first ? reduced(sentence.replace(first.found[0], `⟨${inSymbols(first.maths, [...first.found])}⟩`)) : null;
}

function extremeOf(end: string, count: string): string {
  const length = DIGITS.indexOf(count.replace('两', '二'));
  return end === '大' ? '9'.repeat(length) : '1'.padEnd(length, '0');
}

/** A one-line number sentence, such as 比38多15的数是□, in symbols; null for any other text. */
export function phraseToMaths(text: string): string | null {
  if (text.length > LONGEST_SENTENCE) return null;
  const sentence = text
    .replace(/^(?:what is|find|calculate|work out) |[ ?。.]+$/gi, '')
    .replace(/多少|几(?!分)/, '□')
    .replace(/最([大小])的?([两三四五六])位数/g, (_, end: string, count: string) => extremeOf(end, count))
    .replace(/([个是])一?([十百千万])(?=是|$)/g, (_, before: string, place: string) => before + PLACES[place]);
  // "A fifth more than" is a share of the number, not a difference.
  if (sentence.includes('比') && /[/%]/.test(sentence)) return null;
  // Said as a fact, a division may have left its remainder out.
  if (/除以|里面?有/.test(sentence) && !sentence.includes('□')) return null;
  // Things are counted in whole numbers, so 1.12个30 may be question 1.
  if (/^\d+\.\d+ ?[个张枚]/.test(sentence)) return null;
  return reduced(sentence);
}
