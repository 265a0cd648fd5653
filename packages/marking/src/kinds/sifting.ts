import { apply, evaluate, holds, signBetween } from '../maths/evaluate.ts';
import { parseExpression, parseStatement } from '../maths/parse.ts';
import { notationOf, print, printValue, typeset } from '../maths/print.ts';
import { giveUp } from '../maths/undecidable.ts';
import { asRational, equal, negate, signOf, type Value } from '../maths/value.ts';
import type { Check, Problem, Say } from '../problem.ts';
import { isMalformed } from '../text/malformed.ts';
import type { Option, Question } from '../text/read-question.ts';

const LONGEST_STEM = 60;
const THINGS = '(?:算式|式子|等式|计算|运算|选项|[实分小]?数|[式题])';
const AMONG = `(?:[估算比]一[估算比],)?在?(?:下[列面]|以下)的?(?:[三四五几][个道]|各)?${THINGS}?[中里]?,?的?`;
const RESULT = '(?:(?:[计运]算)?的?(?:结果|得数|乘?积|[商和差值]))?';
const FORMULA = '([^\\u4e00-\\u9fff,]+)';

/** Says of each option whether it is the one asked for. */
type Sieve = (options: string[], found: string[]) => boolean[];

/** The space in a mixed number stays. */
const closedUp = (text: string): string => text.replace(/(?<!\d)\s|\s(?!\d)/g, '');
const worthOf = (formula: string): Value => evaluate(parseExpression(formula));
const sizeOf = (value: Value): Value => (signOf(value) < 0 ? negate(value) : value);
const signFor = (word: string): string => ({ 大: '>', 小: '<' })[word] ?? '=';

const beatAll = (values: readonly Value[], sign: string): boolean[] =>
  values.map((value, at) => values.every((other, place) => place === at || signBetween(value, other) === sign));

/** With letters, an equation is true only if it is so for any value of them. */
function isTrue(claim: string): boolean {
  const statement = parseStatement(claim);
  const [left, right] = statement.sides;
  if (!right) giveUp('no claim');
  return statement.relations.join() === '=' ? equal(evaluate(left!), evaluate(right)) : holds(statement);
}

/** Those that hold of an option only beside the others. */
const RANKS: [pattern: string, Sieve][] = [
  [`${RESULT}最([大小])`, (options, [end]) => beatAll(options.map(worthOf), signFor(end!))],
  ['绝对值最([大小])', (options, [end]) => beatAll(options.map(worthOf).map(sizeOf), signFor(end!))],
  [
    `${RESULT}最接近${FORMULA}`,
    (options, [aim]) =>
      beatAll(
        options.map((option) => sizeOf(apply('-', worthOf(option), worthOf(aim!)))),
        '<',
      ),
  ],
];
const COMPARISONS: [pattern: string, Sieve][] = [
  [
    `${RESULT}(?:比${FORMULA}的?${RESULT}([大小])|([大小])于${FORMULA})`,
    (options, [before, side, otherSide, after]) =>
      options.map((option) => signBetween(worthOf(option), worthOf(before ?? after!)) === signFor(side ?? otherSide!)),
  ],
  [
    `${RESULT}(?:[与和]${FORMULA}的?${RESULT}(不)?相[等同]|(不)?(?:等于|[是为])${FORMULA})`,
    (options, [before, not, otherNot, after]) =>
      options.map((option) => equal(worthOf(option), worthOf(before ?? after!)) === !(not ?? otherNot)),
  ],
];
const TRUTH: [pattern: string, Sieve] = [
  '(?:[计运]算|去括号|合并同类项)?(?:结果)?(?:一定)?(?:正确|成立|(不正确|不成立|错误))',
  (options, [denial]) => options.map((option) => isTrue(option) === !denial),
];
const STEMS = [...RANKS, ...COMPARISONS, TRUTH].map(
  ([property, sieve]) => [new RegExp(`^${AMONG}${property}的(?:一[个项])?${THINGS}?[是为]?$`), sieve] as const,
);
const CLAIMS = COMPARISONS.map(([property, sieve]) => [new RegExp(`^${FORMULA}的?${property}$`), sieve] as const);

/** A formula with its value, or a claim with the value of its left side. */
function workedOut(text: string): string {
  const left = parseStatement(text).sides[0]!;
  return typeset([...new Set([print(left), printValue(evaluate(left), notationOf(text))])].join('='));
}

/** A claim that compares the result of a sum with something, as in 29×31的积比900小. */
export function checkComparison(claim: string): Check | null {
  const words = closedUp(claim);
  const [pattern, sieve] = CLAIMS.find(([each]) => each.test(words)) ?? [];
  // 0.5 and 0.50 are equal, but not the same.
  if (!pattern || /[a-z:]|[\d)]不?相同/i.test(words)) return null;
  const [formula, ...found] = pattern.exec(words)!.slice(1);
  const sums = words.match(new RegExp(FORMULA, 'g'))!;
  // A quotient may be meant with its remainder or without.
  if (sums.some((sum) => sum.includes('÷') && asRational(worthOf(sum))?.d !== 1n)) return null;
  return { isTrue: sieve!([formula!], found)[0]!, steps: sums.filter((sum) => /\d[-+×÷]/.test(sum)).map(workedOut) };
}

/** A choice whose options are calculated, as in 下列计算正确的是. Solved only when exactly one passes. */
export function sifting(stem: string, { options, demands }: Question, say: Say): Problem | null {
  const asked = closedUp(stem)
    .replace(/"|[□。.:?]+$/g, '')
    .slice(0, LONGEST_STEM);
  const [pattern, sieve] = STEMS.find(([each]) => each.test(asked)) ?? [];
  const formulas = options.map(({ text }) => text.replace(/[;。. ]+$/, ''));
  // A digit after a letter is a power that was dropped to the line, and 7:30 is no quotient.
  if (!pattern || isMalformed(formulas, demands) || /□|[a-z]\d|:\d\d/.test(formulas.join())) return null;
  const passes = sieve!(formulas, pattern.exec(asked)!.slice(1));
  return onlyPassing(
    options,
    formulas.map((formula, at) => ({ isTrue: passes[at]!, steps: [workedOut(formula)] })),
    say,
  );
}

/** A choice of the one option that passes its check. */
export function onlyPassing(options: readonly Option[], checks: readonly Check[], say: Say): Problem | null {
  const [right, ...alsoRight] = options.filter((_, at) => checks[at]!.isTrue);
  if (!right || alsoRight.length > 0) return null;
  return {
    kind: 'choice',
    answer: right.letter,
    steps: () => [
      ...options.map(({ letter }, at) => `${letter}. ${checks[at]!.steps.join(' ')}`),
      say(`所以选 ${right.letter}。`, `So the answer is ${right.letter}.`),
    ],
    vary: () => giveUp('its options are the question'),
  };
}
