import Fraction from 'fraction.js';
import { giveUp } from '../maths/undecidable.ts';
import { countOf, type Fact } from './fact.ts';

const FEN: Readonly<Record<string, number>> = { 元: 100, 角: 10, 分: 1 };
const NOTES = '(\\d+|[一两])[张枚个](\\d+)([元角分])的?(?:人民币|纸币|硬币)?';
const LENGTH = '(\\d+(?:\\.\\d+)?)([毫厘分千]?米|[mcdk]?m)';

/** What each hand counts in a small step, a large step and a whole turn, and in which unit. */
const HANDS: Readonly<Record<string, [counts: (number | null)[], unit: RegExp]>> = {
  时: [[null, 1, 12], /^小?时$/],
  分: [[1, 5, 60], /^分钟?$/],
  秒: [[1, 5, 60], /^秒钟?$/],
};

export const QUANTITIES: Fact[] = [
  [
    `(?:${NOTES})?(?:或者?|也|还)?(?:可以?|能)?(?:兑?换成?)?□[张枚个](\\d+)([元角分])的?(?:人民币|纸币|硬币)?`,
    ([count, value, unit, each, eachUnit], topic) => {
      if (count) topic.fen = countOf(count) * Number(value) * FEN[unit!]!;
      const notes = (topic.fen ?? giveUp('no money')) / (Number(each) * FEN[eachUnit!]!);
      return Number.isInteger(notes)
        ? { entries: [notes], step: `${topic.fen! / FEN[eachUnit!]!}${eachUnit}÷${each}${eachUnit}=${notes}` }
        : null;
    },
  ],
  [
    `((?:${NOTES}[、和]?)+)(?:(?:一共|合起来|共)[是有]?□([元角分]))?|(?:一共|合起来)[是有]?□([元角分])`,
    ([list = '', , , , asked, askedAlone], topic) => {
      for (const [, count, value, unit] of list.matchAll(new RegExp(NOTES, 'g'))) {
        topic.fen = (topic.fen ?? 0) + countOf(count!) * Number(value) * FEN[unit!]!;
      }
      const unit = asked ?? askedAlone;
      const total = (topic.fen ?? giveUp('no money')) / FEN[unit ?? '元']!;
      return { entries: unit ? [total] : [], step: list && `${list} → ${total}${unit ?? '元'}` };
    },
  ],
  [
    '(?:钟面上)?([时分秒])针走了?[一1]个?(小格|大格|圈)(?:的时间)?[是要]□(小时|[时分秒]钟?)',
    ([hand, step, unit], _, say) => {
      const [counts, own] = HANDS[hand!]!;
      const count = counts[['小格', '大格', '圈'].indexOf(step!)];
      return count && own.test(unit!)
        ? {
            entries: [count],
            step: say(
              '钟面一圈有 12 大格，每大格有 5 小格。',
              'A clock face has 12 large steps, each of 5 small ones.',
            ),
          }
        : null;
    },
  ],
  [
    '(?:([1-9]\\d*)[和与]([1-9]\\d*)的|它们的)?(最大公[因约]数|最小公倍数)是□',
    ([a, b, wanted], topic) => {
      if (a) topic.pair = [Number(a), Number(b)];
      const [first, second] = topic.pair ?? giveUp('no numbers');
      const common = Number(new Fraction(first).gcd(second));
      const step = `${first}=${common}×${first / common}, ${second}=${common}×${second / common}`;
      return { entries: [wanted!.includes('倍') ? (first * second) / common : common], step };
    },
  ],
  ['一[个块张]?长方形', () => ({ entries: [] })],
  [
    `(?:一[个块张]?)?(?:长方形的?)?(长|正方形的?边长)[是为]?${LENGTH}`,
    ([side, length, unit], topic) => {
      topic.shape = { length: Number(length), width: side === '长' ? undefined : Number(length), unit: unit! };
      return { entries: [] };
    },
  ],
  [
    `宽[是为]?(比长[少短])?${LENGTH}`,
    ([isLess, width, unit], { shape }) => {
      if (!shape || shape.unit !== unit) return null;
      shape.width = isLess ? Number(new Fraction(shape.length).sub(width!)) : Number(width);
      return { entries: [] };
    },
  ],
  [
    '(?:它的|这个[长正]方形的)?(?:周长[是为]□|(面积)[是为]□平方)(.+)',
    ([isArea, unit], { shape }) => {
      if (!shape?.width || shape.unit !== unit) return null;
      const [length, width] = [new Fraction(shape.length), shape.width];
      const result = (isArea ? length.mul(width) : length.add(width).mul(2)).toString();
      return {
        entries: [result],
        step: isArea ? `${shape.length}×${width}=${result}` : `(${shape.length}+${width})×2=${result}`,
      };
    },
  ],
];
