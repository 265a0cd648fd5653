import { verdictOnReading } from '../answers/compare-text.ts';
import { isScientific } from '../answers/form.ts';
import { valueIn } from '../answers/read-answer.ts';
import { rightIf } from '../answers/setting.ts';
import { literal } from '../maths/expression.ts';
import { printNumber, typeset } from '../maths/print.ts';
import { constant, equal, powerOfTen } from '../maths/value.ts';
import { fromChineseNumeral, toChineseNumeral } from '../text/chinese-numerals.ts';
import type { Fact } from './fact.ts';

const NUMBER = '(-?(?:0|[1-9]\\d{0,11})(?:\\.\\d{1,10})?)';
const SCIENTIFIC = '用科学[记计]数法表示';

/** One number in another notation. Its value alone is no answer. */
export const NOTATIONS: Fact[] = [
  [
    `${NUMBER}?(?:这个数)?读作:?□?`,
    ([named], topic, say) => {
      topic.number = named ?? topic.number;
      if (!new RegExp(`^${NUMBER}$`).test(topic.number ?? '')) return null;
      const reading = toChineseNumeral(topic.number!);
      return {
        entries: [reading],
        step: say(
          '从高位读起。每级末尾的 0 不读，其他数位上连续的 0 只读一个。',
          'Read from the highest place. Zeros that end a group are silent, and any other run of them is read once.',
        ),
        judge: (given) => verdictOnReading(reading, given),
      };
    },
  ],
  [
    '([负零一二两三四五六七八九十百千万亿点]+)写作:?□?',
    ([reading], topic, say) => {
      const number = fromChineseNumeral(reading!);
      if (!number || verdictOnReading(toChineseNumeral(number), reading!) !== 'right') return null;
      topic.number = number;
      return {
        entries: [number],
        step: say('从高位写起，哪一位上没有就写 0。', 'Write from the highest place, with 0 in each empty one.'),
        judge: (given) =>
          /^-?[\d., ]+$/.test(given) || given === reading ? rightIf(given.replace(/[, ]/g, '') === number) : 'unsure',
      };
    },
  ],
  [
    `(?:${SCIENTIFIC}:?${NUMBER}|[把将]?(?:数据?)?${NUMBER}${SCIENTIFIC})(?:应?[是为=])?□?`,
    ([after, before], _, say) => {
      const { text, value } = literal(after ?? before!);
      if (value.equals(0)) return null;
      const exponent = Number(value.valueOf().toExponential().split('e')[1]);
      const answer = `${printNumber(value.div(powerOfTen(exponent)))}×10^${exponent}`;
      return {
        entries: [answer],
        step:
          say('把小数点移到第一个非零数字后面：', 'Move the point to just after the first digit that is not 0: ') +
          typeset(`${text}=${answer}`),
        judge(given) {
          const stated = valueIn(given);
          return stated ? rightIf(equal(stated, constant(value)) && isScientific(given.split('=').at(-1)!)) : 'unsure';
        },
      };
    },
  ],
];
