import Fraction from 'fraction.js';
import { type Bindings, evaluate } from '../maths/evaluate.ts';
import {
  type Expression,
  isOperation,
  type Literal,
  literal,
  mapChildren,
  nodesOf,
  type Operation,
  operation,
  replaceNode,
  type Statement,
} from '../maths/expression.ts';
import {
  decimalPlaces,
  type Notation,
  notationOf,
  numberNode,
  print,
  printNumber,
  printValue,
  terminates,
} from '../maths/print.ts';
import { attempt, giveUp } from '../maths/undecidable.ts';
import { unwind } from '../maths/unwind.ts';
import { approximate, asRational, constant, multiply, raise, rationalOf, type Value } from '../maths/value.ts';
import { columnsOf } from '../steps/columns.ts';
import { asSum } from '../steps/written-methods.ts';
import type { Random } from './random.ts';

/** Numbers that are the point of a question and mostly stay: 1, powers of ten, π, and factors that invite a short cut. */
const LANDMARK = /^(10*|3\.14|9{2,})$/;
const HANDY_FACTOR = /^(0\.0*1|(0\.)?1?\.?2\.?5|10+1)$/;
const LARGER_DENOMINATORS = [10, 12, 14, 15, 16, 18, 20, 21, 24, 25, 30];

/** As many digits, with the zeros and the point in the same places. A teen stays a teen. */
function digitsLike(text: string, random: Random): string {
  if (/^1[1-9]$/.test(text)) return String(random(11, 19));
  const lowest = /[1-9].*[1-9]/.test(text) ? 1 : 2;
  return text.replace(/[1-9]/g, () => String(random(lowest, 9)));
}

/** Draws numbers like those of one question. A number or denominator that repeats there repeats here. */
export class Variation {
  readonly random: Random;
  private readonly drawn = new Map<string, string>();

  constructor(random: Random) {
    this.random = random;
  }

  private once(key: string, draw: () => string | number): string {
    if (!this.drawn.has(key)) this.drawn.set(key, String(draw()));
    return this.drawn.get(key)!;
  }

  private fractionLike(top: string, bottom: string): string {
    const { n, d } = literal(`${top}/${bottom}`).value;
    const pick = (): number => LARGER_DENOMINATORS[this.random(0, LARGER_DENOMINATORS.length - 1)]!;
    const below = d === 1n ? 1 : Number(this.once(`/${d}`, () => (d < 10n ? this.random(2, 9) : pick())));
    let above = n > d ? below + this.random(1, Math.max(below, 7)) : this.random(1, Math.max(1, below - 1));
    while (new Fraction(above, below).d !== BigInt(below)) above++;
    const uncancelled = `${d}` === bottom ? 1 : this.random(2, 6);
    return `${(n === 1n ? 1 : above) * uncancelled}/${below * uncancelled}`;
  }

  number(text: string): string {
    return this.once(text, () => {
      const [, whole, top, bottom] = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(text) ?? [];
      if (top) return (whole ? `${this.random(1, 4)} ` : '') + this.fractionLike(top, bottom!);
      return LANDMARK.test(text) && this.random(0, 7) > 0 ? text : digitsLike(text, this.random);
    });
  }

  /** An answer of the same sign, size and tidiness. */
  answer(value: Value, notation: Notation = 'decimal'): Value {
    const amount = rationalOf(value);
    const text = printNumber(amount.abs(), notation);
    const size = text.includes('/') ? new Variation(this.random).number(text) : digitsLike(text, this.random);
    return constant(literal(size).value.mul(amount.s));
  }

  /** The same shape with other numbers. Exponents stay, and divisions and roots that came out exactly still do. */
  expression(node: Expression): Expression {
    if (node.type === 'number') return literal(this.number(node.text));
    if (isOperation(node, '^')) return { ...node, left: this.expression(node.left) };
    if ((node.type === 'root' || node.type === 'cube-root') && /^\d+$/.test(print(node.inner))) {
      return { ...node, inner: literal(this.radicand(node)) };
    }
    const stays = (child: Expression): boolean =>
      isOperation(node, '×') && HANDY_FACTOR.test(print(child)) && this.random(0, 3) > 0;
    const varied = mapChildren(node, (child) => (stays(child) ? child : this.expression(child)));
    if (isOperation(varied, 'and') && varied.left.type === 'measure' && !print(varied).includes('□')) {
      if (approximate(evaluate(varied.right)) >= varied.left.unit.size.valueOf()) giveUp('as in 2 h 70 min');
    }
    const quotient =
      isOperation(node, '÷', ':', '/') && !print(node).includes('/') && attempt(() => asRational(evaluate(node)));
    if (!quotient || !terminates(quotient) || varied.type !== 'operation') return varied;
    return { ...varied, left: aim(varied.left, multiply(evaluate(varied.right), this.answer(constant(quotient)))) };
  }

  private radicand(root: Expression): string {
    const [{ coefficient, radicand } = giveUp('the root of 0')] = evaluate(root);
    const inside = radicand === 1 ? '1' : this.once(`√${radicand}`, () => [2, 3, 5, 6, 7][this.random(0, 4)]!);
    const outside = constant(coefficient.equals(1) ? 1 : this.random(2, radicand === 1 ? 12 : 5));
    return printValue(multiply(raise(outside, new Fraction(root.type === 'root' ? 2 : 3)), constant(Number(inside))));
  }

  statement({ sides, relations }: Statement): Statement {
    return { sides: sides.map((side) => this.expression(side)), relations };
  }

  /** A two-sided statement of the same shape whose sides are equal for the given values of its unknowns. */
  balanced(statement: Statement, bindings: Bindings = {}): Statement {
    const { sides, relations } = this.statement(statement);
    const { left, right } = aim(operation('-', sides[0]!, sides[1]!), [], bindings) as Operation;
    return { sides: [left, right], relations };
  }
}

/** Changes one number, the last that can stay as tidy as it is, so that the expression has the target value. */
function aim(root: Expression, target: Value, bindings: Bindings = {}): Expression {
  const numbers = nodesOf(root).filter((node): node is Literal => node.type === 'number' && node.text !== '0');
  for (const number of numbers.reverse().slice(0, 4)) {
    const needed = attempt(() => rationalOf(unwind(root, number, target, bindings).value));
    if (!needed?.gt(0)) continue;
    const notation = notationOf(number.text);
    const isTidy =
      notation === 'fraction'
        ? needed.d > 1n && needed.d <= number.value.d * 4n
        : needed.mul(10 ** decimalPlaces(number.text)).d === 1n;
    if (isTidy) return replaceNode(root, number, numberNode(needed, notation));
  }
  return giveUp('no tidy number fits');
}

/** An answer with its digits blanked: whole, decimal, fraction or surd, and its signs. */
export function shapeOf(answer: string): string {
  return answer
    .replace(/\.\d+/g, (decimals) => '.'.padEnd(decimals.length, 'd'))
    .replace(/\d+/g, '#')
    .replace(/#(?=[a-z√π])/g, '');
}

/** What makes an expression hard: each carry and borrow, unlike denominators, and the sign and kind of number at each step. */
export function hurdlesOf(root: Expression): string[] {
  return nodesOf(root).flatMap((node) => {
    if (node.type !== 'operation') return [];
    const step = attempt(() => shapeOf(printValue(evaluate(node), notationOf(print(node))))) ?? '';
    const sum = asSum(node);
    if (!sum) return [step, /\/(\d+)\D[^/]*\/\1$/.test(print(node)) ? 'like denominators' : ''];
    const { a, operator, b } = sum;
    if (operator === '+' || operator === '-')
      return [
        step,
        columnsOf(a.text, operator, b.text)
          .map(({ outgoing }) => outgoing)
          .join(''),
      ];
    const [long, short] = [a.text, b.text].sort((x, y) => y.length - x.length);
    return [
      step,
      operator === '×' && short!.length === 1
        ? [...long!].map((digit) => Number(digit) * Number(short) > 9).join()
        : '',
    ];
  });
}
