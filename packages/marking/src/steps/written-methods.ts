import { type Expression, isOperation, type Literal } from '../maths/expression.ts';
import { decimalPlaces, printNumber, terminates, typeset } from '../maths/print.ts';
import type { Say } from '../problem.ts';
import { aligned, columnsOf, digitsOf } from './columns.ts';
import { divisionTo } from './long-division.ts';

/** One operation on two whole numbers or decimals: what primary school has a written method for. */
export interface Sum {
  a: Literal;
  operator: '+' | '-' | '×' | '÷';
  b: Literal;
}

export function asSum(node: Expression): Sum | null {
  if (!isOperation(node, '+', '-', '×', '÷', ':')) return null;
  const { left: a, right: b } = node;
  if (a.type !== 'number' || b.type !== 'number') return null;
  const fits = [a, b].every(({ text }) => /^\d{1,8}(\.\d{1,4})?$/.test(text));
  if (!fits || (node.operator === '-' && a.value.lt(b.value))) return null;
  return { a, operator: node.operator === ':' ? '÷' : node.operator, b };
}

const PLACES_ZH = ['万分', '千分', '百分', '十分', '个', '十', '百', '千', '万', '十万', '百万', '千万'];
const PLACES_EN =
  'Ten-thousandths,Thousandths,Hundredths,Tenths,Ones,Tens,Hundreds,Thousands,Ten thousands,Hundred thousands,Millions,Ten millions'.split(
    ',',
  );
const ONES = 4;

function throughTen({ a, operator, b }: Sum, say: Say): string[] {
  const [first, second] = [Number(a.text), Number(b.text)];
  const [large, small] = [Math.max(first, second), Math.min(first, second)];
  if (operator === '+' && large < 10 && large + small > 10) {
    const rest = large + small - 10;
    return [
      `${say('先凑十：', 'Make ten: ')}${large}+${10 - large}=10`,
      `${say('再加剩下的：', 'Add the rest: ')}10+${rest}=${10 + rest}`,
    ];
  }
  if (operator === '+' || first <= 10 || second >= 10 || first - second >= 10) return [];
  return [
    `${say('先用 10 减：', 'Take it from ten: ')}10-${second}=${10 - second}`,
    `${say('再加剩下的：', 'Add the rest: ')}${10 - second}+${first - 10}=${first - second}`,
  ];
}

function inColumns(sum: Sum, say: Say): string[] {
  const { a, b } = sum;
  const adds = sum.operator === '+';
  const { places } = aligned(a.text, b.text);
  if (places === 0 && a.value.lt(adds ? 10 : 20) && b.value.lt(10)) return throughTen(sum, say);
  const lines = columnsOf(a.text, adds ? '+' : '-', b.text).map(({ top, bottom, incoming, outgoing }, index) => {
    const place = ONES + index - places;
    const from = adds ? top : top + 10 * outgoing;
    const working = adds
      ? `${from}+${bottom}${incoming ? '+1' : ''}=${from + bottom + incoming}`
      : `${from}${incoming ? '-1' : ''}-${bottom}=${from - incoming - bottom}`;
    const digit = (top + bottom + incoming) % 10;
    const borrow = outgoing && !adds ? say('不够减，向前一位借 1，', 'borrow 1 from the next column, ') : '';
    const carry = outgoing && adds ? say(`，写 ${digit} 进 1`, `, write ${digit} and carry 1`) : '';
    return say(`${PLACES_ZH[place]}位：`, `${PLACES_EN[place]}: `) + borrow + working + carry;
  });
  return places > 0
    ? [say('小数点对齐，从最低位算起。', 'Line up the decimal points and start from the right.'), ...lines]
    : lines;
}

function longMultiplication({ a, b }: Sum, say: Say): string[] {
  if (a.value.equals(0) || b.value.equals(0)) return [say('0 乘任何数都得 0。', 'Anything times 0 is 0.')];
  const product = (x: string, y: string): string => `${BigInt(x)}×${BigInt(y)}=${BigInt(x) * BigInt(y)}`;
  const places = decimalPlaces(a.text) + decimalPlaces(b.text);
  if (places > 0) {
    return [
      say('先按整数算：', 'Multiply without the points: ') + product(a.text.replace('.', ''), b.text.replace('.', '')),
      say(
        `因数共有 ${places} 位小数，从积的右边数 ${places} 位点上小数点。`,
        `Put back as many decimal places as the factors have: ${places}.`,
      ),
    ];
  }
  const [x, y] = [a.text.replace(/0+$/, ''), b.text.replace(/0+$/, '')];
  const zeros = a.text.length + b.text.length - x.length - y.length;
  if (zeros > 0) {
    return [
      say('先不看末尾的 0：', 'Leave off the final zeros: ') + product(x, y),
      say(`再在积的末尾添上 ${zeros} 个 0。`, zeros > 1 ? `Put the ${zeros} zeros back.` : 'Put the zero back.'),
    ];
  }
  const [kept, split] = y.length > 1 ? [x, y] : [y, x];
  if (split.length === 1) return [say(`${y} 个 ${x} 相加，用乘法口诀。`, `Use the ${x} times table.`)];
  const parts = digitsOf(split).flatMap((digit, place) => (digit ? [digit + '0'.repeat(place)] : []));
  const partials = parts.map((part) => BigInt(part) * BigInt(kept));
  return [
    ...parts.map((part) => product(kept, part)),
    `${say('相加：', 'Add them: ')}${partials.join('+')}=${BigInt(x) * BigInt(y)}`,
  ];
}

function division(sum: Sum, say: Say): string[] {
  const quotient = sum.a.value.div(sum.b.value);
  if (!terminates(quotient)) return [say('除不尽，用分数表示。', 'The decimal does not end, so write a fraction.')];
  return [
    ...divisionTo(sum, decimalPlaces(quotient.toString()), say),
    say('用乘法验算：', 'Check by multiplying: ') + typeset(`${printNumber(quotient)}×${sum.b.text}=${sum.a.text}`),
  ];
}

/** The working that comes before the result. */
export function writtenMethod(sum: Sum, say: Say): string[] {
  return { '+': inColumns, '-': inColumns, '×': longMultiplication, '÷': division }[sum.operator](sum, say);
}
