import { fromChineseNumeral } from '../text/chinese-numerals.ts';
import type { Comparer } from './setting.ts';

const HALF_A_DAY = 12 * 60;
const TIME =
  /^(凌晨|早[上晨]|上午|中午|下午|傍晚|晚上)?(\d{1,2})(?::([0-5]\d)|[时点](?:(\d{1,2})分?|(半)|[整钟])?|o'clock|(?=[ap]))([ap]\.?m\.?)?$/;
/** 三点零五 may be a decimal. */
const ONLY_A_CLOCK = /[午晨晚早apo]|点(?![零一二三四五六七八九]+$)|^0\d:|:0\d/i;
const ASKS_THE_TIME = /时[刻间]|几[点时]|何时|时候|钟|\btime\b|\bwhen\b/i;

/** Minutes since midnight, and whether it says which half of the day is meant. */
export interface Time {
  minutes: number;
  isExact: boolean;
}

export function timeIn(answer: string): Time | null {
  const digits = answer.replace(
    /[零一二两三四五六七八九十]{1,3}/g,
    (numeral) => fromChineseNumeral(numeral) ?? numeral,
  );
  const [, before, hours, afterColon, counted, half, after] = TIME.exec(digits.toLowerCase().replaceAll(' ', '')) ?? [];
  const [hour, part] = [Number(hours), before ?? after];
  if (!hours || hour > 24) return null;
  const isLate = part === '中午' ? hour !== 11 : /[下晚p]/.test(part ?? '') !== (part === '晚上' && hour === 12);
  const ofDay = part ? (hour % 12) + (isLate ? 12 : 0) : hour % 24;
  return {
    minutes: ofDay * 60 + (half ? 30 : Number(afterColon ?? counted ?? 0)),
    isExact: part !== undefined || hour > 12,
  };
}

/** 15:30, 下午3时30分 and 3:30 pm are one time. */
export const compareTimes: Comparer = (expected, given, { question: { heading, text }, calculated }) => {
  const [wanted, stated] = [timeIn(expected), timeIn(given)];
  const isClock =
    [expected, given].some((answer) => ONLY_A_CLOCK.test(answer)) ||
    expected.includes(':') !== given.includes(':') ||
    (ASKS_THE_TIME.test(text) && !/比|ratio/.test(text));
  if (calculated || !wanted || !stated || !isClock) return null;
  const gap = Math.abs(wanted.minutes - stated.minutes);
  // A question on the 24-hour clock is about the notation itself.
  const isAboutNotation = /[计记]时法|小时制|hour (?:clock|time)/i.test(heading + text);
  const namesPart = (answer: string): boolean => /[午晨晚早ap]/i.test(answer);
  if (gap === 0) return isAboutNotation && namesPart(expected) !== namesPart(given) ? 'wrong' : 'right';
  return gap === HALF_A_DAY && !(wanted.isExact && stated.isExact) ? 'unsure' : 'wrong';
};
