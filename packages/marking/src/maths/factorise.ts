import { giveUp } from './undecidable.ts';
import { collect, constant, degreeOf, divide, divideExactly, symbolsOf, type Term, type Value } from './value.ts';

const MOST_CANDIDATES = 3000;
const LARGEST_COEFFICIENT = 100_000;

/** The greatest term that divides every term, with the sign of the first. */
export function commonFactor(value: Value): Term {
  const size = value.map((term) => term.coefficient.abs()).reduce((a, b) => a.gcd(b));
  const powers = symbolsOf(value)
    .map((name) => [name, Math.min(...value.map((term) => term.powers[name] ?? 0))] as const)
    .filter(([, power]) => power !== 0);
  return { coefficient: size.mul(value[0]!.coefficient.s), radicand: 1, powers: Object.fromEntries(powers) };
}

function divisorsOf({ coefficient, powers }: Term): Term[] {
  const whole = Number(coefficient.n);
  if (whole > LARGEST_COEFFICIENT) giveUp('too large to factorise');
  let divisors: Term[] = [];
  for (let size = 1; size <= whole; size++) if (whole % size === 0) divisors.push(...constant(size));
  for (const [name, most] of Object.entries(powers)) {
    if (divisors.length * most > MOST_CANDIDATES) giveUp('too large to factorise');
    divisors = divisors.flatMap((term) => [
      term,
      ...Array.from({ length: most }, (_, index) => ({ ...term, powers: { ...term.powers, [name]: index + 1 } })),
    ]);
  }
  return divisors;
}

/** The value with every letter at 1. A factor's must divide its product's, which rules out most candidates at once. */
const atOne = (value: Value): bigint => value.reduce((sum, { coefficient }) => sum + coefficient.s * coefficient.n, 0n);

/** A binomial factor's terms divide the first and last terms of the product. The lowest degree is found first. */
function binomialFactor(value: Value): Value | undefined {
  const firsts = divisorsOf(value[0]!).sort((a, b) => degreeOf(a) - degreeOf(b));
  const lasts = divisorsOf(value.at(-1)!).flatMap((term) => [term, { ...term, coefficient: term.coefficient.neg() }]);
  if (firsts.length * lasts.length > MOST_CANDIDATES) giveUp('too large to factorise');
  const product = atOne(value);
  for (const first of firsts.filter((term) => degreeOf(term) > 0)) {
    for (const last of lasts) {
      const size = atOne([first, last]);
      if ((size === 0n ? product : product % size) !== 0n || !first.coefficient.gcd(last.coefficient).equals(1))
        continue;
      const factor = collect([first, last]);
      if (factor.length === 2 && factor[0] === first && divideExactly(value, factor)) return factor;
    }
  }
  return undefined;
}

/** For a polynomial with no smaller binomial factor: whether that proves that it has no factor at all. */
function isProvenPrime(value: Value): boolean {
  const degree = degreeOf(value[0]!);
  const letters = symbolsOf(value).length;
  const actsAsOneLetter = letters === 1 || (letters === 2 && value.every((term) => degreeOf(term) === degree));
  const isLowBinomial = value.length === 2 && value.every((term) => Math.max(0, ...Object.values(term.powers)) <= 3);
  return degree === 1 || isLowBinomial || (actsAsOneLetter && degree <= 3);
}

/** Factorises completely over the rationals, or gives up. A repeated factor is listed each time. */
export function factorise(value: Value): { common: Term; factors: Value[] } {
  const isPolynomial = value.every((term) => term.radicand === 1 && Object.values(term.powers).every((n) => n > 0));
  if (value.length < 2 || !isPolynomial) giveUp('not a polynomial');
  const common = commonFactor(value);
  const factors: Value[] = [];
  for (let rest = divide(value, [common]); rest.length > 1;) {
    const factor = binomialFactor(rest) ?? rest;
    if (!isProvenPrime(factor)) giveUp('may have longer factors');
    factors.push(factor);
    rest = divide(rest, factor);
  }
  return { common, factors };
}
