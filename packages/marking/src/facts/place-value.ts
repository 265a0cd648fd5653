import { evaluate } from '../maths/evaluate.ts';
import { isOperation, type Operator } from '../maths/expression.ts';
import { parseExpression } from '../maths/parse.ts';
import { giveUp } from '../maths/undecidable.ts';
import { rationalOf } from '../maths/value.ts';
import { DIGITS } from '../text/chinese-numerals.ts';
import { countOf, type Fact, type Topic } from './fact.ts';

const UNITS = ['一', '十', '百', '千', '万', '十万', '百万', '千万', '亿'];
const UNIT = '(?:[十百千]万|[一十百千万亿])';
const AND = '[、和与 ]*';
const FORMULA = '[\\d()]+(?:[-+×÷][\\d()]+)+';
const RESULT = '(?:乘?积|[商和差]|得数|结果)';
/** A number, the result of a sum, or nothing for the one already named. */
const NAMED = `(\\d+|(?:${FORMULA}|它)?的?${RESULT}|${FORMULA})?`;
const OPERATORS: Readonly<Record<string, Operator>> = { 和: '+', 差: '-', 积: '×', 商: '÷' };
/** In 计算135÷4，商是□位数 the first clause only names the sum. */
export const NAMES_A_SUM = new RegExp(`(?<=^|[,;。])(?:计算|算式)?(${FORMULA})[中时]?,(?:它的)?(?=${RESULT})`, 'g');
const placeName = (power: number): string => (power === 0 ? '个' : (UNITS[power] ?? giveUp('too large')));

/** The digits of a quotient are those before its remainder. */
function resultOf(named: string, topic: Topic): string {
  topic.formula = new RegExp(FORMULA).exec(named)?.[0] ?? topic.formula ?? giveUp('no sum');
  const [sum, operator] = [parseExpression(topic.formula), OPERATORS[named.at(-1)!]];
  if (operator && !isOperation(sum, operator)) giveUp('the result of another sum');
  const result = rationalOf(evaluate(sum));
  return (/^\d+÷\d+$/.test(topic.formula) ? result.floor() : result).toString();
}

const isResult = (named = ''): boolean => /\D/.test(named);

/** A step about the number, after the sum that gave it. */
const afterSum = (named: string | undefined, { formula, number }: Topic, step: string): string =>
  isResult(named) ? `${formula} → ${number}\n${step}` : step;

function subject(named: string | undefined, topic: Topic): string {
  if (isResult(named)) topic.number = resultOf(named!, topic);
  else if (named) [topic.number, topic.formula] = [named, undefined];
  return /^[1-9]\d{0,8}$/.test(topic.number ?? '') ? topic.number! : giveUp('no whole number');
}

function locate(value: string, topic: Topic): number {
  const number = subject(undefined, topic);
  if (number.split(value).length !== 2) giveUp('not one such digit');
  topic.digit = { value, power: number.length - 1 - number.indexOf(value) };
  return topic.digit.power;
}

const termsOf = (text: string): [count: string, size: number][] =>
  [...text.matchAll(new RegExp(`(\\d+|.) ?个(${UNIT})`, 'g'))].map(([, count, unit]) => [
    count!,
    10 ** UNITS.indexOf(unit!),
  ]);

export const PLACE_VALUE: Fact[] = [
  [
    `(\\d+)?(?:它|这个数)?(?:里面?有|是?由)((?:□个${UNIT}${AND}){2,})(?:组成的?)?`,
    ([named, list], topic) => {
      const number = Number(subject(named, topic));
      const sizes = termsOf(list!).map(([, size]) => size);
      const entries = sizes.map((size) =>
        Math.floor((number % Math.min(...sizes.filter((other) => other > size))) / size),
      );
      const terms = entries.map((count, index) => `${count}×${sizes[index]}`);
      return number % Math.min(...sizes) === 0 ? { entries, step: `${number}=${terms.join('+')}` } : null;
    },
  ],
  [
    `(?:一个数是?)?由?((?:(?:\\d+|[${DIGITS}两])个${UNIT}${AND}){2,})(?:组成的?|(?:合起来是|组成的数是|组成|是)(□))`,
    ([list, asks], topic) => {
      const terms = termsOf(list!).map(([count, size]) => countOf(count) * size);
      topic.number = String(terms.reduce((a, b) => a + b));
      return { entries: asks ? [topic.number] : [], step: `${terms.join('+')}=${topic.number}` };
    },
  ],
  ['这个数是□', (_, topic) => ({ entries: [subject(undefined, topic)] })],
  [
    `${NAMED}(?:它|这个数|这)?是(?:一个)?□位数`,
    ([named], topic, say) => {
      const { length } = subject(named, topic);
      return {
        entries: [length === 2 ? '两' : DIGITS[length]!],
        step: afterSum(
          named,
          topic,
          say(`${topic.number} 有 ${length} 个数位。`, `${topic.number} has ${length} digits.`),
        ),
      };
    },
  ],
  [
    `${NAMED}它?的?最高位[是在]□位上?`,
    ([named], topic, say) => {
      const number = subject(named, topic);
      const worth = Number(number[0]) * 10 ** (number.length - 1);
      return {
        entries: [placeName(number.length - 1)],
        step: afterSum(
          named,
          topic,
          say(`最左边的 ${number[0]} 表示 ${worth}。`, `The first digit stands for ${worth}.`),
        ),
      };
    },
  ],
  [
    `${NAMED}它?的?(末尾|中间)一?共?有□个[0零]`,
    ([named, place], topic, say) => {
      const number = subject(named, topic);
      const head = number.replace(/0+$/, '');
      const count = place === '末尾' ? number.length - head.length : head.split('0').length - 1;
      const where = place === '末尾' ? 'at its end' : 'within it';
      return {
        entries: [count],
        step: afterSum(
          named,
          topic,
          say(`${number} 的${place}有 ${count} 个 0。`, `Zeros of ${number} ${where}: ${count}.`),
        ),
      };
    },
  ],
  [
    '(?:(\\d+)[中里]的?|其中的?)?(\\d)在□位上?',
    ([named, digit], topic, say) => {
      subject(named, topic);
      const power = locate(digit!, topic);
      return {
        entries: [placeName(power)],
        step: say(`${digit} 在从右数第 ${power + 1} 位。`, `${digit} is in place ${power + 1} from the right.`),
      };
    },
  ],
  [
    '(\\d)?表示(\\d|□)个□',
    ([digit, count], topic) => {
      if (digit) locate(digit, topic);
      const { value, power } = topic.digit ?? giveUp('no digit');
      if (count !== '□' && count !== value) return null;
      return {
        entries: [...(count === '□' ? [value] : []), UNITS[power]!],
        step: `${value}×${10 ** power}=${Number(value) * 10 ** power}`,
      };
    },
  ],
  [
    '最([大小])的([两二三四五六七八九])位数是□',
    ([end, count], topic, say) => {
      const length = countOf(count!);
      topic.number = String(end === '大' ? 10 ** length - 1 : 10 ** (length - 1));
      const next = Number(topic.number) + (end === '大' ? 1 : -1);
      return {
        entries: [topic.number],
        step: say(`${next} 就不是 ${length} 位数了。`, `${next} no longer has ${length} digits.`),
      };
    },
  ],
  [
    '(\\d+)?它?的?([前后])面?的?(?:一个|第一个)数是□',
    ([named, side], topic) => {
      const neighbour = Number(subject(named, topic)) + (side === '前' ? -1 : 1);
      return { entries: [neighbour], step: `${topic.number}${side === '前' ? '-' : '+'}1=${neighbour}` };
    },
  ],
];
