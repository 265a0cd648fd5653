import type { Literal } from '../maths/expression.ts';
import { decimalPlaces, terminates } from '../maths/print.ts';
import { powerOfTen } from '../maths/value.ts';
import type { Say } from '../problem.ts';

/** For each digit of the quotient, its zeros included: the digit brought down, and what there then is to divide. */
function stagesOf(dividend: string, divisor: bigint): { digit: string; rest: bigint }[] {
  const ones = `${dividend}.`.indexOf('.') - 1;
  let rest = 0n;
  const stages = [...dividend.replace('.', '')].map((digit) => {
    rest = (rest % divisor) * 10n + BigInt(digit);
    return { digit, rest };
  });
  return stages.slice(stages.findIndex((stage, place) => stage.rest >= divisor || place >= ones));
}

/** Bring down, divide, multiply, subtract: a line for each digit of the quotient. */
export function longDivision(dividend: string, divisor: bigint, say: Say): string[] {
  return stagesOf(dividend, divisor).map(({ digit, rest }, at) => {
    const [times, left] = [rest / divisor, rest % divisor];
    const brought = at > 0 ? say(`落下 ${digit}：`, `Bring down ${digit}: `) : '';
    const [product, difference] = [`${divisor}×${times}=${rest - left}`, `${rest}-${rest - left}=${left}`];
    const step = times
      ? say(
          `${rest}÷${divisor} 商 ${times}，${product}，${difference}`,
          `${rest}÷${divisor} gives ${times}; ${product}, ${difference}`,
        )
      : say(`${rest} 比 ${divisor} 小，商 0`, `${rest} is less than ${divisor}, so write 0`);
    return brought + step;
  });
}

/**
 * The first of the rows under `8)243` that the method does not give, or -1. A pupil may leave out the rows of a zero,
 * and go on past the point.
 */
export function wrongRowOfDivision([head = '', ...rows]: readonly string[]): number {
  const [, divisor, dividend] = /^([1-9]\d{0,11})\)(\d{1,12})$/.exec(head) ?? [];
  if (!divisor || !rows.every((row) => /^\d{1,13}$/.test(row))) return -1;
  const due = stagesOf(`${dividend}.0000`, BigInt(divisor)).flatMap(({ rest }) => {
    const left = rest % BigInt(divisor);
    return [rest, rest - left, left];
  });
  let next = 0;
  const wrong = rows.findIndex((row) => {
    next = due.indexOf(BigInt(row), next) + 1;
    return next === 0;
  });
  return wrong < 0 ? -1 : wrong + 1;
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
