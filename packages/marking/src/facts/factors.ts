import Fraction from 'fraction.js';
import { compareAnswers } from '../answers/compare.ts';
import { valueIn } from '../answers/read-answer.ts';
import type { Verdict } from '../answers/setting.ts';
import { notationOf, printValue, typeset } from '../maths/print.ts';
import { giveUp } from '../maths/undecidable.ts';
import { squareRoot } from '../maths/value.ts';
import { readQuestion } from '../text/read-question.ts';
import type { Fact } from './fact.ts';

const WHOLE = '[1-9]\\d{0,5}';

function primesOf(whole: number): number[] {
  for (let prime = 2; prime * prime <= whole; prime++) {
    if (whole % prime === 0) return [prime, ...primesOf(whole / prime)];
  }
  return [whole];
}

const asPrimes = (whole: number): string => `${whole}=${primesOf(whole).join('×')}`;
const ascending = (numbers: readonly number[]): number[] => [...numbers].sort((a, b) => a - b);

/** Right when the same numbers are listed, in any order. `repeated` is for a list whose only fault is a repeat. */
function listing(numbers: readonly number[], separator: RegExp, repeated: Verdict): (given: string) => Verdict {
  return (given) => {
    const stated = given
      .replace(/^\d+ ?=/, '')
      .split(separator)
      .map(Number);
    const areWhole = stated.every((number) => number > 0 && Number.isInteger(number));
    if (!areWhole) return 'unsure';
    if (ascending(stated).join() === numbers.join()) return 'right';
    return ascending([...new Set(stated)]).join() === numbers.join() ? repeated : 'wrong';
  };
}

export const FACTORS: Fact[] = [
  [
    `(?:求出?|写出)?(?:(${WHOLE}(?:[、和与]${WHOLE}){1,3})的|它们的)?(最大公[因约]数|最小公倍数)(?:[是为]□)?`,
    ([list, wanted], topic) => {
      topic.list = list?.split(/\D/).map(Number) ?? topic.list ?? giveUp('no numbers');
      const result = topic.list
        .map((whole) => new Fraction(whole))
        .reduce((a, b) => (wanted!.includes('倍') ? a.lcm(b) : a.gcd(b)));
      return { entries: [result.toString()], step: topic.list.map(asPrimes).join(', ') };
    },
  ],
  [
    `[把将]?(${WHOLE})分解(?:质|素)因数(?:[是为得:]?□)?`,
    ([whole]) => {
      const primes = primesOf(Number(whole));
      if (primes.length === 1) return null;
      return { entries: [primes.join('×')], step: asPrimes(Number(whole)), judge: listing(primes, /[×x·]/, 'wrong') };
    },
  ],
  [
    '(\\d{1,6}(?:[./]\\d{1,4})?)的平方根[是为]□',
    ([square]) => {
      const root = printValue(squareRoot(valueIn(square!) ?? giveUp('no number')), notationOf(square!));
      const setting = { question: readQuestion(''), calculated: true };
      const judge = (given: string): Verdict => compareAnswers(`±${root}`, given, setting);
      return root === '0'
        ? null
        : { entries: [`±${root}`], step: typeset(`(${root})^2=(-${root})^2=${square}`), judge };
    },
  ],
  [
    '([1-9]\\d{0,2})的(?:所有|全部)?[因约]数有:?□',
    ([written]) => {
      const whole = Number(written);
      const factors = [...Array(whole + 1).keys()].filter((factor) => whole % factor === 0);
      const pairs = factors.filter((factor) => factor * factor <= whole).map((factor) => `${factor}×${whole / factor}`);
      // Listing by pairs names a square's root twice, and teachers differ over that.
      const judge = listing(factors, /[,、 ]+/, 'unsure');
      return { entries: [factors.join('、')], step: [whole, ...pairs].join('='), judge };
    },
  ],
];
