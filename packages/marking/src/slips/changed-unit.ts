import { isUnitName, ratesTo, unitContextOf, unitNamed } from '../maths/units.ts';

const DAYS_IN_A_MONTH = [28, 29, 30, 31];

/** Units that start again after a `period`, and the calendar's `rates`, which are not fixed. */
const CYCLES: [names: RegExp, cycle: { periods: number[]; rates?: number[] }][] = [
  [/^(?:小?时|点钟?|h|hr)$/i, { periods: [12, 24] }],
  [/^(?:[分秒]钟?|min|s|sec)$/i, { periods: [60] }],
  [/^(?:[日号天]|day)$/i, { periods: DAYS_IN_A_MONTH }],
  [/^(?:周|星期)$/, { periods: [7] }],
  [/^月份?$/, { periods: [12], rates: DAYS_IN_A_MONTH }],
  [/^年$/, { periods: [], rates: [365, 366] }],
  [/^度$/, { periods: [360] }],
];

/** Whether a sum that comes to `exact` may be `stated` in this unit: converted, or gone round a clock or calendar. */
export function holdsInUnit(written: string, exact: number, stated: number, places: number): boolean {
  const name = written.replace(/^个/, '');
  const { periods = [], rates = [] } = CYCLES.find(([names]) => names.test(name))?.[1] ?? {};
  const fixedRates = isUnitName(name) ? ratesTo(unitNamed(name, unitContextOf(name))) : [];
  const slack = places > 0 ? 0.501 * 10 ** -places : 1e-9 * Math.abs(stated);
  return (
    [...fixedRates, ...rates].some((rate) => Math.abs(exact / rate - stated) < slack) ||
    periods.some((period) => stated <= period && (exact - stated) % period === 0)
  );
}
