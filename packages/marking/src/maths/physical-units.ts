import Fraction from 'fraction.js';
import { isUnitName, unitNamed } from './units.ts';
import { constant, divide, multiply, powerOfTen, raise, type Value } from './value.ts';

function everyday(name: string): Value {
  const { size, dimension } = unitNamed(name, { lettersAreUnits: true, isMoney: false });
  return constant(size, dimension);
}

const [metre, second] = [everyday('m'), everyday('s')];
const ampere = constant(1, { '#current': 1 });
const newton = divide(multiply(everyday('kg'), metre), multiply(second, second));
const joule = multiply(newton, metre);
const watt = divide(joule, second);
const volt = divide(watt, ampere);

const byName = <Meaning>(table: Record<string, Meaning>): Map<string, Meaning> =>
  new Map(Object.entries(table).flatMap(([names, meaning]) => names.split(' ').map((name) => [name, meaning])));

const UNITS = byName({
  'N n 牛 牛顿': newton,
  'J j 焦 焦耳': joule,
  'W w 瓦 瓦特': watt,
  'Wh wh 瓦时': multiply(watt, everyday('h')),
  'Pa pa 帕 帕斯卡': divide(newton, multiply(metre, metre)),
  'A a 安 安培': ampere,
  'V v 伏 伏特': volt,
  'Ω 欧 欧姆': divide(volt, ampere),
  'Hz hz HZ 赫 赫兹': divide(constant(1), second),
  'mol 摩 摩尔': constant(1, { '#substance': 1 }),
  '°C 摄氏度': constant(1, { '#temperature': 1 }),
  'm 米': metre,
  's 秒': second,
});
const PREFIXES = byName({ G: 9, 'M 兆': 6, 'k K 千': 3, 'm 毫': -3, 'μ 微': -6, 'n 纳': -9 });

function singleUnit(written: string): Value | null {
  const [, name = '', power = '1'] = /^([^^]+)(?:\^(-?[1-3]))?$/.exec(written) ?? [];
  const [prefix, base] = [PREFIXES.get(name.charAt(0)), UNITS.get(name.slice(1))];
  const prefixed = prefix && base && multiply(constant(powerOfTen(prefix)), base);
  // 度 may be an angle, a temperature or a kilowatt-hour, and T or H is no tonne or hour.
  const unit = UNITS.get(name) || prefixed || (isUnitName(name) && !/^[度°THSMG]$/.test(name) && everyday(name));
  return unit ? raise(unit, new Fraction(power)) : null;
}

/** The size and dimension of a unit such as kJ, 千米/时 or J/(kg·℃); null for anything else. */
export function physicalUnit(written: string): Value | null {
  const sides = written
    .normalize('NFKC')
    .replace(/[()]/g, '')
    .split(/[/每]/)
    .map((side) =>
      side
        .trim()
        .split(/[·×. ]+/)
        .map(singleUnit),
    );
  const products = sides.map((factors) =>
    factors.every((factor) => factor !== null) ? factors.reduce(multiply) : null,
  );
  return products.every((product) => product !== null) ? products.reduce(divide) : null;
}
