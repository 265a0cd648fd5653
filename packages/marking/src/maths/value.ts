import Fraction from 'fraction.js';
import { giveUp, LIMITS } from './undecidable.ts';

/** coefficient × √radicand × symbols. The radicand is square-free; a symbol is a letter, π or a dimension. */
export interface Term {
  readonly coefficient: Fraction;
  readonly radicand: number;
  readonly powers: Readonly<Record<string, number>>;
}

/** A sum of unlike, non-zero terms, highest degree first. Equal values have equal terms, and zero has none. */
export type Value = readonly Term[];

const LARGEST = BigInt('9'.repeat(LIMITS.digits));

const NO_SYMBOLS = {};

export function constant(amount: Fraction | number, powers: Term['powers'] = NO_SYMBOLS): Value {
  return collect([{ coefficient: new Fraction(amount), radicand: 1, powers }]);
}

export function degreeOf(term: Term): number {
  return Object.values(term.powers).reduce((sum, power) => sum + power, 0);
}

function compareTerms(a: Term, b: Term): number {
  if (a.powers === b.powers) return a.radicand - b.radicand;
  const byDegree = degreeOf(b) - degreeOf(a);
  if (byDegree) return byDegree;
  for (const name of Object.keys({ ...a.powers, ...b.powers }).sort()) {
    const byPower = (b.powers[name] ?? 0) - (a.powers[name] ?? 0);
    if (byPower) return byPower;
  }
  return a.radicand - b.radicand;
}

export function collect(terms: readonly Term[]): Value {
  const merged: Term[] = [];
  for (const term of [...terms].sort(compareTerms)) {
    const last = merged.at(-1);
    if (!last || compareTerms(last, term)) merged.push(term);
    else merged[merged.length - 1] = { ...last, coefficient: last.coefficient.add(term.coefficient) };
  }
  const value = merged.filter(({ coefficient }) => coefficient.n !== 0n);
  if (value.length > LIMITS.terms) giveUp('too many terms');
  if (value.some(({ coefficient }) => coefficient.n > LARGEST || coefficient.d > LARGEST)) giveUp('too many digits');
  return value;
}

export const negate = (value: Value): Value => value.map((term) => ({ ...term, coefficient: term.coefficient.neg() }));
export const add = (a: Value, b: Value): Value => collect([...a, ...b]);
export const subtract = (a: Value, b: Value): Value => add(a, negate(b));

export function equal(a: Value, b: Value): boolean {
  return (
    a.length === b.length &&
    a.every((term, index) => !compareTerms(term, b[index]!) && term.coefficient.equals(b[index]!.coefficient))
  );
}

/** Writes √whole as outside × √inside. */
function extractSquares(whole: number): { outside: number; inside: number } {
  if (whole > LIMITS.radicand) giveUp('too large a root');
  let [outside, inside] = [1, whole];
  for (let factor = 2; factor * factor <= inside; factor++) {
    for (; inside % (factor * factor) === 0; inside /= factor * factor) outside *= factor;
  }
  return { outside, inside };
}

function multiplyTerms(a: Term, b: Term): Term {
  if (b.powers === NO_SYMBOLS && b.radicand === 1) return { ...a, coefficient: a.coefficient.mul(b.coefficient) };
  const powers = { ...a.powers };
  for (const [name, power] of Object.entries(b.powers)) {
    const sum = (powers[name] ?? 0) + power;
    if (Math.abs(sum) > LIMITS.exponent) giveUp('too high a power');
    if (sum) powers[name] = sum;
    else delete powers[name];
  }
  const { outside, inside } = extractSquares(a.radicand * b.radicand);
  return { coefficient: a.coefficient.mul(b.coefficient).mul(outside), radicand: inside, powers };
}

export function multiply(a: Value, b: Value): Value {
  return collect(a.flatMap((left) => b.map((right) => multiplyTerms(left, right))));
}

function invert({ coefficient, radicand, powers }: Term): Term {
  const inverted = Object.fromEntries(Object.entries(powers).map(([name, power]) => [name, -power]));
  return { coefficient: coefficient.mul(radicand).inverse(), radicand, powers: inverted };
}

/** Long division of polynomials; null when something is left over. */
export function divideExactly(dividend: Value, divisor: Value): Value | null {
  const quotient: Term[] = [];
  for (let rest = dividend; rest.length > 0;) {
    const next = multiplyTerms(rest[0]!, invert(divisor[0]!));
    if (quotient.length === LIMITS.terms || Object.values(next.powers).some((power) => power < 0)) return null;
    quotient.push(next);
    rest = subtract(rest, multiply([next], divisor));
  }
  return collect(quotient);
}

export function divide(dividend: Value, divisor: Value): Value {
  const [first, ...others] = divisor;
  if (!first) return giveUp('division by zero');
  if (others.length === 0) return multiply(dividend, [invert(first)]);
  if (others.length === 1 && symbolsOf(divisor).length === 0) {
    const conjugate = subtract([first], others);
    return divide(multiply(dividend, conjugate), multiply(divisor, conjugate));
  }
  return divideExactly(dividend, divisor) ?? giveUp('an algebraic fraction');
}

export function squareRoot(value: Value): Value {
  const { s, n, d } = rationalOf(value);
  if (s < 0n) giveUp('the root of a negative number');
  if (n === 0n) return [];
  const { outside, inside } = extractSquares(Number(n * d));
  return [{ coefficient: new Fraction(BigInt(outside), d), radicand: inside, powers: {} }];
}

export function cubeRoot(value: Value): Value {
  const cube = rationalOf(value);
  const nearest = (whole: bigint): bigint => BigInt(Math.round(Math.cbrt(Number(whole))));
  const root = new Fraction(nearest(cube.s * cube.n), nearest(cube.d));
  return root.mul(root).mul(root).equals(cube) ? constant(root) : giveUp('an irrational cube root');
}

export function raise(base: Value, exponent: Fraction): Value {
  if (exponent.d === 2n) return raise(squareRoot(base), exponent.mul(2));
  if (exponent.d === 3n) return raise(cubeRoot(base), exponent.mul(3));
  if (exponent.d !== 1n || (base.length === 0 && exponent.lte(0))) giveUp('no exact power');
  const alternates = asRational(base)?.abs().equals(1);
  const times = Number(alternates ? exponent.n % 2n : exponent.n);
  if (times > LIMITS.exponent) giveUp('too high a power');
  let result = constant(1);
  for (let done = 0; done < times; done++) result = multiply(result, base);
  return exponent.s < 0n ? divide(constant(1), result) : result;
}

export function symbolsOf(value: Value): string[] {
  return [...new Set(value.flatMap((term) => Object.keys(term.powers)))].sort();
}

/** Such as `#length2`; empty for a plain number. */
export function dimensionOf(powers: Term['powers']): string {
  const dimensions = Object.entries(powers).filter(([name]) => name.startsWith('#'));
  return dimensions.sort().flat().join('');
}

export function asRational(value: Value): Fraction | null {
  const [term] = value;
  if (!term) return new Fraction(0);
  return value.length === 1 && term.radicand === 1 && Object.keys(term.powers).length === 0 ? term.coefficient : null;
}

export function rationalOf(value: Value): Fraction {
  return asRational(value) ?? giveUp('not a rational number');
}

/** A measure counts in its base unit. */
export function approximate(value: Value): number {
  if (symbolsOf(value).some((name) => !/^[π#]/.test(name))) giveUp('not a number');
  const sizeOf = ({ coefficient, radicand, powers }: Term): number =>
    coefficient.valueOf() * Math.sqrt(radicand) * Math.PI ** (powers.π ?? 0);
  return value.reduce((sum, term) => sum + sizeOf(term), 0);
}

/** -1, 0 or 1. Floating point decides only where its error cannot change the sign. */
export function signOf(value: Value): number {
  const size = approximate(value);
  const scale = Math.max(0, ...value.map((term) => Math.abs(approximate([term]))));
  return Math.abs(size) >= scale * 1e-12 ? Math.sign(size) : giveUp('too close to call');
}

/** Halves round away from zero, as at school. Negative `places` round to tens, hundreds and so on. */
export function roundTo(value: Value, places: number): Fraction {
  const step = powerOfTen(-places);
  const steps = divide(value, constant(step));
  const size = Math.abs(approximate(steps));
  const exact = asRational(steps);
  if (!exact && size > 1e12) giveUp('too many digits to round');
  return step.mul(exact ? exact.abs().add(1, 2).floor() : Math.round(size)).mul(signOf(value));
}

export function powerOfTen(exponent: number): Fraction {
  const size = new Fraction(`1${'0'.repeat(Math.abs(exponent))}`);
  return exponent < 0 ? size.inverse() : size;
}

/** The coefficients of a polynomial in one unknown, constant first. */
export function coefficientsOf(value: Value, unknown: string): Value[] {
  const byPower: Term[][] = [[]];
  for (const term of value) {
    const { [unknown]: power = 0, ...powers } = term.powers;
    if (power < 0) giveUp('an unknown in a denominator');
    while (byPower.length <= power) byPower.push([]);
    byPower[power]!.push({ ...term, powers });
  }
  return byPower.map(collect);
}
