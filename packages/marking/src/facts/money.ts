import { evaluate } from '../maths/evaluate.ts';
import { parseExpression } from '../maths/parse.ts';
import { printNumber } from '../maths/print.ts';
import { divide, rationalOf, type Value } from '../maths/value.ts';
import { countOf, type Fact } from './fact.ts';

const worthOf = (money: string): Value => evaluate(parseExpression(money, { lettersAreUnits: false, isMoney: true }));

/** The clause in symbols: 2张5元 multiplies, 和 adds, and 换 or 一共是 says that two piles are worth the same. */
const inSymbols = (clause: string): string =>
  clause
    .replace(/的?(?:人民币|纸币|硬币)|可以?|或者?|[的也还能]/g, '')
    .replace(
      /([\d□一二两三四五六七八九十]{1,3})[张枚个]/g,
      (_, count: string) => `${count === '□' ? count : countOf(count)}×`,
    )
    .replace(/[和、与]|加上?/g, '+')
    .replace(/兑?换成?|(?:一共|合起来|共)[是有]?|等于|是/g, '=');

const PILE = /^(?:\d+×)?\d+[元角分](?:\+(?:\d+×)?\d+[元角分])*$/;

/** Every pile with a blank is worth as much as all the money named before it. */
export const MONEY: Fact[] = [
  [
    '((?=.*[\\d□][元角分]).+)',
    ([clause], topic) => {
      const sides = inSymbols(clause!).split('=').filter(Boolean);
      const [, note, unit] = /^□(?:×(\d+))?([元角分])$/.exec(sides.at(-1) ?? '') ?? [];
      const [pile, ...others] = unit ? sides.slice(0, -1) : sides;
      if (others.length > 0 || (pile && !(PILE.test(pile) && /[×元角]/.test(pile)))) return null;
      if (pile)
        topic.money = {
          piles: [...(topic.money?.isCounted === false ? topic.money.piles : []), pile],
          isCounted: false,
        };
      if (!topic.money) return null;
      if (!unit) return pile && !/[换或是]/.test(clause!) ? { entries: [] } : null;
      // In 换□张5元，□张1元 the two piles may share the money.
      if (!/[换或是共来于]/.test(clause!)) return null;
      topic.money.isCounted = true;
      const [total, each] = [topic.money.piles.join('+'), `${note ?? 1}${unit}`];
      const count = rationalOf(divide(worthOf(total), worthOf(each)));
      const entry = printNumber(count);
      return note && count.d > 1n ? null : { entries: [entry], step: `${total}=${entry}${note ? `×${each}` : unit}` };
    },
  ],
];
