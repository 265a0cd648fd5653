import { LETTERS, POWERS } from '../../packages/vision/src/read/writing/alphabet.ts';
import { type Random, times } from '../synth/random.ts';

// Every digit is drawn at random and no sum is true, so the reader cannot learn to expect an answer.

const UNITS = '元角分时秒米厘毫千克吨升个只本人张棵朵页岁天万亿平方解答余';
const SIMPLE = '人大小上下中天三四五六七八九个子也了不之己已马北东西火水山月日长可以及万千';
/** The commoner characters of GB 2312, which are laid out in rows of 94. */
const COMMON = new TextDecoder('gbk').decode(
  Uint8Array.from(times(3755, (at) => [0xb0 + Math.floor(at / 94), 0xa1 + (at % 94)]).flat()),
);

const leadingDigit = (random: Random): number => Math.floor(10 ** random.between(0, 1));

export function digits(random: Random, count: number): string {
  const zerosFrom = random.chance(0.33) ? random.integer(1, count) : count;
  // A longer number starts with a 1 more often than with a 9, and a 1 is the easiest digit to lose.
  let digit = count === 1 ? random.integer(0, 9) : random.pick([random.integer(1, 9), leadingDigit(random)]);
  return times(count, (place) => {
    // Round numbers and doubled digits are the hardest to count.
    if (place > 0 && random.chance(0.9)) digit = random.integer(0, 9);
    return place >= zerosFrom ? 0 : digit;
  }).join('');
}

export function wholeNumber(random: Random): string {
  return digits(random, random.pick([1, 1, 2, 2, 2, 2, 3, 3, 3, 4, 4, 5, 6]));
}

const short = (random: Random): string => digits(random, random.pick([1, 1, 1, 2, 2, 2, 3]));

export function decimal(random: Random): string {
  const places = times(random.pick([1, 1, 2, 2, 3]), () => random.integer(0, 9));
  return `${random.chance(0.3) ? 0 : short(random)}.${places.join('')}`;
}

export function fraction(random: Random): string {
  const whole = random.chance(0.24) ? random.pick([1, 1, 2, random.integer(1, 19)]) : '';
  const most = random.pick([20, 40, 130]);
  const [top, bottom] = [1, 2].map((least) => Math.floor(least * (most / least) ** random.between(0, 1)));
  const more = random.chance(0.02) ? random.pick('+-×') + random.pick([digits(random, 1), 'x', 'a']) : '';
  return `${whole}{${top}${more}|${bottom}}`;
}

export function numberAnswer(random: Random): string {
  return random.weighted<() => string>([
    [76, () => wholeNumber(random)],
    [14, () => decimal(random)],
    [4, () => `${short(random)}${'…'.repeat(random.pick([3, 3, 4, 5, 6, 6]))}${short(random)}`],
    [2, () => `${short(random)}%`],
    [3, () => `-${random.chance(0.8) ? short(random) : decimal(random)}`],
    [1, () => short(random) + random.pick('°°π')],
    [0.8, () => `${short(random)}:${short(random)}`],
    [0.6, () => `${short(random)}/${short(random)}`],
  ])();
}

export function expression(random: Random, fractionShare: number): string {
  const term = (): string => {
    if (random.chance(fractionShare)) return fraction(random);
    if (random.chance(0.07)) return random.pick(['', digits(random, 1)]) + random.pick('xxxxXy');
    return random.chance(0.12) ? decimal(random) : digits(random, random.pick([1, 1, 2, 2, 2, 3, 3]));
  };
  const sign = (): string => random.pick('++--××÷÷=');
  const pair = term() + sign() + term();
  return random.weighted([
    [6, pair],
    [1.5, `(${pair})`],
    [2, pair + sign() + term()],
    [1, `${term()}${sign()}(${pair})`],
    [0.3, `[${pair}`],
    [0.3, `${pair}${random.pick(['', ')'])}]`],
    [1, `${term()}${sign()}(${term()}`],
    [1, `${term()})${sign()}${term()}`],
    [1, sign() + pair],
  ]);
}

/** Terms with any letter, powers and roots. */
export function algebra(random: Random): string {
  const power = (): string =>
    random.pick(['²', '²', '²', '³', random.pick(POWERS), random.pick(POWERS), `⁻${random.pick(POWERS)}`]);
  const letter = (): string =>
    random.pick(random.chance(0.75) ? 'aaabbcmnxxxyy' : LETTERS) + (random.chance(0.25) ? power() : '');
  const factor = (): string => random.pick(['', digits(random, 1), short(random)]);
  const term = (): string =>
    random.weighted<() => string>([
      [8, () => factor() + letter() + (random.chance(0.25) ? letter() : '')],
      [3, () => short(random)],
      [2, () => `${factor()}√${short(random)}`],
      [1, () => short(random) + power()],
      [0.7, () => `(-${short(random)})${random.pick(['', power()])}`],
      [0.6, () => `${decimal(random)}×10${power()}`],
      [0.7, () => `{${factor()}${letter()}|${short(random)}}`],
      [0.7, () => fraction(random)],
    ])();
  const more = times(random.integer(0, 2), () => random.pick('++++----==×<>≤≥') + term());
  return random.pick(['', '', '', '', '-', '-', random.pick('-±')]) + term() + more.join('');
}

/** What a line in an exercise book starts with. */
export function opening(random: Random): string {
  const number = random.integer(1, 9);
  return random.pick([
    '',
    '',
    '',
    '=',
    '=',
    '=',
    `${number}.`,
    `${number}. `,
    `(${number}) `,
    '①②③④⑤⑥⑦⑧⑨'[number - 1]!,
  ]);
}

export function unit(random: Random): string {
  if (random.chance(0.75)) return random.pick(UNITS) + random.pick(['', '', random.pick(UNITS)]);
  return random.pick(['m', 'cm', 'dm', 'km', 'mm', 'kg', 'g', 't', 'h', 's', 'm²', 'cm²', 'cm³']);
}

/** A sum as it is written under a word problem. */
export function wholeSum(random: Random): string {
  const named = random.chance(0.7) ? `(${unit(random)})` : '';
  return `${short(random)}${random.pick('+-×÷')}${short(random)}=${short(random)}${named}`;
}

export const hanzi = (random: Random): string => random.pick(UNITS);

/** Chinese, or syllables that might be English or pinyin. */
export function words(random: Random): string {
  if (random.chance(0.65))
    return times(random.pick([1, 1, 1, 2, 2, 3, 4]), () =>
      random.pick(random.pick([UNITS, SIMPLE, COMMON, COMMON])),
    ).join('');
  const consonant = (): string => random.pick('bccddfgghhjkllmmnnnpqrrrsssttttvwyz');
  const syllables = times(
    random.integer(1, 2),
    () => consonant() + random.pick('aaeeiioou') + random.pick(['', 'e', consonant()]),
  );
  return random.pick(['', '', '', 'a', 'i', 'o', random.pick('HIKLMNRSWY')]) + syllables.join('');
}
