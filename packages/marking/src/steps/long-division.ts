import type { Literal } from '../maths/expression.ts';
import { decimalPlaces, terminates } from '../maths/print.ts';
import { powerOfTen } from '../maths/value.ts';
import type { Say } from '../problem.ts';

/** Bring down, divide, multiply, subtract: a line for each digit of the quotient, its zeros included. */
export function longDivision(dividend: string, divisor: bigint, say: Say): string[] {
  const ones = `${dividend}.`.indexOf('.') - 1;
  const lines: string[] = [];
  let rest = 0n;
  for (const [place, digit] of [...dividend.replace('.', '')].entries()) {
    rest = rest * 10n + BigInt(digit);
    if (lines.length === 0 && rest < divisor && place < ones) continue;
    const [times, left] = [rest / divisor, rest % divisor];
    const brought = lines.length > 0 ? say(`落下 ${digit}：`, `Bring down ${digit}: `) : '';
    const [product, difference] = [`${divisor}×${times}=${rest - left}`, `${rest}-${rest - left}=${left}`];
    const step = times
      ? say(
          `${rest}÷${divisor} 商 ${times}，${product}，${difference}`,
          `${rest}÷${divisor} gives ${times}; ${product}, ${difference}`,
        )
      : say(`${rest} 比 ${divisor} 小，商 0`, `${rest} is less than ${divisor}, so write 0`);
    lines.push(brought + step);
    rest = left;
  }
  return lines;
}

/** The long division of two decimals, to at most `places` after the point. */
export function divisionTo({ a, b }: { a: Literal; b: Literal }, places: number, say: Say): string[] {
  const scale = powerOfTen(decimalPlaces(b.text));
  const [dividend, divisor, quotient] = [a.value.mul(scale).toString(), b.value.mul(scale).n, a.value.div(b.value)];
  const needed = terminates(quotient) ? Math.min(places, decimalPlaces(quotient.toString())) : places;
  const [whole, decimals = ''] = dividend.split('.');
  const lines = longDivision(`${whole}.${decimals.padEnd(needed, '0')}`, divisor, say);
  const shift = say(`被除数和除数同时乘 ${scale.toString()}：`, `Multiply both by ${scale.toString()}: `);
  return [
    ...(scale.equals(1) ? [] : [`${shift}${dividend}÷${divisor}`]),
    ...(lines.length > 1 ? lines : []),
    ...(needed > 0
      ? [say('商的小数点要和被除数的小数点对齐。', "The quotient's point goes above the dividend's.")]
      : []),
  ];
}
