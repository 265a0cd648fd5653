const NUMBER = '(-?\\d+(?:\\.\\d+|(?: \\d+)?/\\d+)?%?|□)';
const IS = '(?:是|为|等于|得|=|is)';

/** In a pattern, N is a number or a blank and IS is any word for "equals". */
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
  ['N(?:加上?|plus)NISN', '$1+$2=$3'],
  ['N(?:减去?|minus)NISN', '$1-$2=$3'],
  ['N(?:乘以?|times)NISN', '$1×$2=$3'],
  ['N(?:除以|divided by)NISN', '$1÷$2=$3'],
  ['N[张枚个]N([元角分])(?:可以?|能)换成?N[张枚个]N([元角分])', '$1×$2$3÷$5$6=$4'],
  ['N的倒数ISN', '1÷$1=$2'],
  ['N的相反数ISN', '-$1=$2'],
  ['N的绝对值ISN', '|$1|=$2'],
  ['N的平方ISN', '($1)^2=$2'],
  ['N的算术平方根ISN', '√($1)=$2'],
  ['N的立方ISN', '($1)^3=$2'],
  ['N的立方根ISN', '∛($1)=$2'],
];
const PATTERNS = SENTENCES.map(
  ([words, maths]) => [new RegExp(`^${words.replaceAll('IS', IS).replaceAll('N', ` ?${NUMBER} ?`)}$`), maths] as const,
);
const PLACES: Record<string, string> = { 十: '10', 百: '100', 千: '1000', 万: '10000' };

/** A one-line number sentence, such as 比38多15的数是□, in symbols; null for any other text. */
export function phraseToMaths(text: string): string | null {
  const sentence = text
    .replace(/^(?:what is|find|calculate|work out) |[ ?。.]+$/gi, '')
    .replace(/多少|几(?!分)/, '□')
    .replace(/([个是])一?([十百千万])(?=是|$)/g, (_, before: string, place: string) => before + PLACES[place]);
  // "A fifth more than" is a share of the number, not a difference.
  if (sentence.includes('比') && /[/%]/.test(sentence)) return null;
  // Things are counted in whole numbers, so 1.12个30 may be question 1.
  if (/^\d+\.\d+ ?[个张枚]/.test(sentence)) return null;
  for (const [pattern, maths] of PATTERNS) {
    const numbers = pattern.exec(sentence)?.map((number) => (number.startsWith('-') ? `(${number})` : number));
    if (numbers) return maths.replace(/\$(\d)/g, (_, index: string) => numbers[Number(index)]!);
  }
  return null;
}
