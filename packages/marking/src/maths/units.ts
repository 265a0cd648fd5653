import Fraction from 'fraction.js';

export interface Unit {
  name: string;
  /** In metres, grams, seconds or yuan. */
  size: Fraction;
  /** Powers of dimensions, which take part in algebra as symbols that start with `#`. */
  dimension: Readonly<Record<string, number>>;
}

const family = (dimension: Unit['dimension'], sizes: Record<string, string>): Unit[] =>
  Object.entries(sizes).flatMap(([names, size]) =>
    names.split(' ').map((name) => ({ name, size: new Fraction(size), dimension })),
  );

const UNITS = [
  ...family({}, { '%': '0.01', 万: '10000', 亿: '100000000' }),
  ...family(
    { '#length': 1 },
    {
      '毫米 mm millimetre millimeter': '0.001',
      '厘米 cm centimetre centimeter': '0.01',
      '分米 dm decimetre decimeter': '0.1',
      '米 m metre meter': '1',
      '千米 公里 km kilometre kilometer': '1000',
    },
  ),
  ...family(
    { '#length': 2 },
    {
      '平方毫米 mm^2': '0.000001',
      '平方厘米 cm^2': '0.0001',
      '平方分米 dm^2': '0.01',
      '平方米 m^2': '1',
      '公顷 hm^2 hectare': '10000',
      '平方千米 平方公里 km^2': '1000000',
    },
  ),
  ...family(
    { '#length': 3 },
    {
      '立方毫米 mm^3': '0.000000001',
      '立方厘米 毫升 cm^3 ml millilitre milliliter': '0.000001',
      '立方分米 升 dm^3 l litre liter': '0.001',
      '立方米 m^3': '1',
    },
  ),
  ...family(
    { '#mass': 1 },
    {
      '毫克 mg milligram': '0.001',
      '克 g gram': '1',
      斤: '500',
      '千克 公斤 kg kilogram': '1000',
      '吨 t tonne': '1000000',
    },
  ),
  ...family(
    { '#time': 1 },
    {
      '秒 秒钟 s sec second': '1',
      '分 分钟 min minute': '60',
      '时 小时 h hr hour': '3600',
      '日 天 day': '86400',
      '周 星期 week': '604800',
    },
  ),
  // A month has no fixed number of days, so the calendar is a dimension of its own.
  ...family({ '#calendar': 1 }, { '月 个月 month': '1', 季度: '3', '年 year': '12', 世纪: '1200' }),
  ...family({ '#money': 1 }, { fen: '0.01', '角 毛 jiao': '0.1', '元 yuan': '1', 万元: '10000', 亿元: '100000000' }),
  ...family({ '#dollar': 1 }, { cent: '0.01', dollar: '1' }),
  ...family({ '#angle': 1 }, { '° 度 degree': '1', 直角: '90', 平角: '180', 周角: '360' }),
];

const BY_NAME = new Map(UNITS.map((unit) => [unit.name, unit]));

const anyOf = (units: readonly Unit[]): string =>
  units
    .map(({ name }) => name)
    .sort((a, b) => b.length - a.length)
    .map((name) =>
      /^[a-z]+$/.test(name) ? `${name}${name.length > 2 ? 's?' : ''}(?![a-z])` : name.replace('^', '\\^'),
    )
    .join('|');

/** The source of a case-insensitive pattern for any unit. */
export const UNIT_PATTERN = anyOf(UNITS);

const UNIT_NAME = new RegExp(`^(?:${UNIT_PATTERN})$`, 'i');
export const isUnitName = (text: string): boolean => UNIT_NAME.test(text);

const NO_LETTER_FITS = UNITS.filter(({ name }) => !/^([a-z](\^\d)?|%|mg)$/.test(name));
const CLEAR_UNIT = new RegExp(`[\\d□] ?(?:${anyOf(NO_LETTER_FITS)})`, 'i');

export interface UnitContext {
  /** Whether `m`, `g` or `t` after a number is a unit rather than a letter of algebra. */
  lettersAreUnits: boolean;
  /** 分 is money beside 元 or 角, and a minute elsewhere. */
  isMoney: boolean;
}

export function unitContextOf(text: string): UnitContext {
  return { lettersAreUnits: CLEAR_UNIT.test(text), isMoney: /[元角毛]/.test(text) };
}

/** How many of each unit of its kind make one of this unit. */
export function ratesTo(unit: Unit): number[] {
  return UNITS.filter(({ dimension }) => dimension === unit.dimension).map(({ size }) => unit.size.div(size).valueOf());
}

export function unitNamed(name: string, { isMoney }: UnitContext): Unit {
  const key = name === '分' && isMoney ? 'fen' : name.toLowerCase();
  return { ...(BY_NAME.get(key) ?? BY_NAME.get(key.slice(0, -1)))!, name };
}
