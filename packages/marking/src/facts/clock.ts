import { compareTimes, timeIn } from '../answers/compare-times.ts';
import { giveUp } from '../maths/undecidable.ts';
import { readQuestion } from '../text/read-question.ts';
import { countOf, type Fact } from './fact.ts';

const COUNT = '(?:\\d{1,3}|[一二两三四五六七八九十半])';
const TIME = '[凌晨早上中下午傍晚]{0,2}\\d{1,2}(?::\\d\\d|时(?:\\d{1,2}分|半)?)';
const TAKES = '(?:也?就是|是|[一共正好]*(?:走|转|经过|用|需?要)了?)';
const SECONDS: Readonly<Record<string, number>> = { 时: 3600, 分: 60, 秒: 1 };
/** The seconds in which each hand passes one of the dial's sixty marks. */
const PACES: Readonly<Record<string, number>> = { 时: 720, 分: 60, 秒: 1 };
const MARKS: Readonly<Record<string, number>> = { 小格: 1, 大格: 5, 圈: 60 };

const amountOf = (count = '0'): number => (count === '半' ? 0.5 : countOf(count));
const clockOf = (minutes: number): string => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

function marksBetween(from: number, to: number): number {
  return from === to || Math.max(from, to) > 12 ? giveUp('not on the dial') : 5 * ((to - from + 12) % 12);
}

/** The hands of a clock, and the time between two times of one day. */
export const CLOCK: Fact[] = [
  [
    `(?:在?钟面上的?)?(?:([时分秒])针|它)?(?:从(?:数字)?(\\d+)[走转]到(?:数字)?(\\d+)|每?[走转]了?(${COUNT})个?([大小]格|圈))?` +
      `(?:(?:经过)?的时间)?(?:${TAKES}□(?:小?([时分秒])钟?|个?([大小]格|圈)))?`,
    ([hand, from, to, count, span, unit, askedSpan], topic, say) => {
      const pace = PACES[hand!] ?? topic.clock?.pace ?? Number.NaN;
      const marks = from ? marksBetween(Number(from), Number(to)) : span ? amountOf(count) * MARKS[span]! : 0;
      const seconds = marks ? marks * pace : (topic.clock?.seconds ?? Number.NaN);
      // Two moves that are stated together happen in the same time.
      if (topic.clock?.isAsked === false && topic.clock.seconds > 0 && topic.clock.seconds !== seconds) return null;
      topic.clock = { pace, seconds, isAsked: Boolean(unit ?? askedSpan) };
      if (!topic.clock.isAsked) return { entries: [] };
      const entry = seconds / (SECONDS[unit!] ?? pace * MARKS[askedSpan!]!);
      const step = say(
        '一圈有 12 大格，一大格有 5 小格。走一大格，时针用 1 时，分针用 5 分，秒针用 5 秒。',
        'The dial has 12 numbers, 5 marks apart. From one to the next, the hands take 1 hour, 5 minutes and 5 seconds.',
      );
      return Number.isInteger(entry) ? { entries: [entry], step } : null;
    },
  ],
  [
    `(?:从(${TIME})到(${TIME}))?(?:(?:经过的时间)?${TAKES}(□小?时)?(□分钟?)?)?`,
    ([from, to, inHours, inMinutes], topic) => {
      const [start, end] = from ? [timeIn(from), timeIn(to!)] : (topic.times ?? []);
      const minutes = start && end ? end.minutes - start.minutes : 0;
      // A time that names no half of the day may be of either.
      if (!start || !end || minutes <= 0 || (!start.isExact && minutes >= 12 * 60)) return null;
      topic.times = [start, end];
      const entries = inHours ? [inMinutes ? Math.floor(minutes / 60) : minutes / 60] : [];
      if (inMinutes) entries.push(inHours ? minutes % 60 : minutes);
      const step = `${clockOf(end.minutes)}-${clockOf(start.minutes)}=${clockOf(minutes)}`;
      return entries.every((entry) => Number.isInteger(4 * entry)) ? { entries, step } : null;
    },
  ],
  [
    `从?(${TIME})再?经?过(?:(${COUNT})个?小?时)?(?:(${COUNT})分钟?)?后?是□`,
    ([from, hours, minutes]) => {
      const start = timeIn(from!)?.minutes ?? giveUp('no time');
      const span = 60 * amountOf(hours) + amountOf(minutes);
      if (!span || !Number.isInteger(span) || start + span >= 24 * 60) return null;
      const end = clockOf(start + span);
      const setting = { question: readQuestion('几点'), calculated: false };
      return {
        entries: [end],
        step: `${clockOf(start)}+${clockOf(span)}=${end}`,
        judge: (given) => compareTimes(end, given, setting) ?? 'unsure',
      };
    },
  ],
];
