import { holds } from '../maths/evaluate.ts';
import { parseStatement } from '../maths/parse.ts';
import type { Fact } from './fact.ts';

const numbersIn = (side: string): string[] => side.match(/[\d.]+/g) ?? [];

/** The one law that turns a side into the other, by what changes between them. Null where it takes two, or none. */
function lawBetween(from: string, to: string): [name: string, zh: string, en: string] | null {
  const signs = [...new Set((from + to).replaceAll('-', '+').match(/[+×÷]/g))].sort().join('');
  const [before, after] = [numbersIn(from), numbersIn(to)];
  if (
    signs === '+×' &&
    [from, to].every((side) => side.includes('×')) &&
    from.split('×').length !== to.split('×').length
  )
    return ['乘法分配律', '几个数分别与同一个数相乘。', 'Each number is multiplied by the same number.'];
  if (!/^[+×]$/.test(signs) || (from + to).includes('-') || Math.min(before.length, after.length) < 2) return null;
  const kept = (own: string[], other: string[]): string => own.filter((number) => other.includes(number)).join();
  const isMoved = kept(before, after) !== kept(after, before);
  const isRegrouped = before.length !== after.length || /.\(/.test(from) !== /.\(/.test(to);
  const operation = signs === '+' ? '加法' : '乘法';
  // Numbers that were worked out together changed places unless they were neighbours.
  const isApart = (own: string[], other: string[]): boolean =>
    /\?\.+\?/.test(own.map((number) => (other.includes(number) ? '.' : '?')).join(''));
  if (isMoved === isRegrouped || isApart(before, after) || isApart(after, before)) return null;
  if (isRegrouped && before[0] !== after[0] && before.at(-1) !== after.at(-1)) return null;
  // Brackets that come with a move may count as regrouping too.
  if (isMoved && from.includes('(') !== to.includes('(')) return null;
  return isMoved
    ? [`${operation}交换律`, '数的位置变了。', 'The numbers change places.']
    : [`${operation}结合律`, '顺序没变，先算的两个数变了。', 'The order stays, and another pair is worked out first.'];
}

export const LAWS: Fact[] = [
  [
    '(?:([-+×÷().\\d]+)=([-+×÷().\\d]+)(?:=[\\d.]+)?)?((?:这里?)?是?[运应]用[了的]是?□)?',
    ([from, to, asks], topic, say) => {
      if (from && !holds(parseStatement(`${from}=${to}`))) return null;
      if (from) topic.law = lawBetween(from, to!);
      if (!topic.law) return null;
      const [name, zh, en] = topic.law;
      return asks ? { entries: [name], step: say(zh, en) } : { entries: [] };
    },
  ],
];
