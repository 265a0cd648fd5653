import type Fraction from 'fraction.js';
import { type Expression, isBlank, literal, type Operator, type Statement, unwrap } from './expression.ts';
import { parseStatement } from './parse.ts';
import { attempt } from './undecidable.ts';
import type { Term, Value } from './value.ts';

/** `decimal` falls back on a fraction where the decimal would not end. */
export type Notation = 'decimal' | 'fraction';

const DECIMAL_SCALE = 1_000_000_000_000n;

export function terminates(amount: Fraction): boolean {
  return DECIMAL_SCALE % amount.d === 0n;
}

/** An answer is written the way that its question is. */
export function notationOf(question: string): Notation {
  return /\/|\^\(?-/.test(question) ? 'fraction' : 'decimal';
}

export function printNumber(amount: Fraction, notation: Notation = 'decimal'): string {
  return notation === 'decimal' && terminates(amount) ? amount.toString() : amount.toFraction();
}

export function printFixed(amount: Fraction, places: number): string {
  const [whole, decimals = ''] = amount.toString().split('.');
  return places > 0 ? `${whole}.${decimals.padEnd(places, '0')}` : whole!;
}

export function decimalPlaces(number: string): number {
  return /\.(\d+)/.exec(number)?.[1]?.length ?? 0;
}

export function numberNode(amount: Fraction, notation: Notation = 'decimal'): Expression {
  return literal(printNumber(amount, notation));
}

function printTerm({ coefficient, radicand, powers }: Term, notation: Notation): string {
  const names = Object.keys(powers).sort((a, b) => Number(b === 'π') - Number(a === 'π') || (a < b ? -1 : 1));
  const letters = (side: number): string =>
    names
      .filter((name) => powers[name]! * side > 0)
      .map((name) => (powers[name] === side ? name : `${name}^${powers[name]! * side}`))
      .join('');
  const symbols = (radicand > 1 ? `√${radicand}` : '') + letters(1);
  const [top, bottom = ''] = printNumber(coefficient.abs(), radicand > 1 ? 'fraction' : notation).split('/');
  const above = (top === '1' && symbols ? '' : top) + symbols;
  const below = bottom + letters(-1);
  const bar = below && (/^(\d+|[a-zπ](\^\d+)?)$/.test(below) ? `/${below}` : `/(${below})`);
  return (coefficient.s < 0n ? '-' : '') + above + bar;
}

/** Terms print in the order given, so uncollected ones show a step of working. */
export function printValue(terms: Value, notation: Notation = 'fraction'): string {
  const printed = terms.map((term) => printTerm(term, notation));
  return printed.join('+').replaceAll('+-', '-') || '0';
}

/** Brackets a value that could not otherwise stand after an operator. */
export function asOperand(printed: string): string {
  return /[-+]/.test(printed) ? `(${printed})` : printed;
}

const UNWRITTEN: Partial<Record<Operator, string>> = { beside: '', and: '' };
const PLAIN_WRAPS = {
  negative: ['-', ''],
  brackets: ['(', ')'],
  root: ['√', ''],
  'cube-root': ['∛', ''],
  absolute: ['|', '|'],
};

export function print(node: Expression): string {
  if (node.type === 'number') return node.text;
  if (node.type === 'symbol') return node.name;
  if (node.type === 'measure') return print(node.inner) + node.unit.name;
  if (node.type !== 'operation') return PLAIN_WRAPS[node.type].join(print(node.inner));
  return print(node.left) + (UNWRITTEN[node.operator] ?? node.operator) + print(node.right);
}

export function printStatement({ sides, relations }: Statement, printSide = print): string {
  return sides.map((side, index) => printSide(side) + (relations[index] ?? '')).join('');
}

const LATEX_SIGNS: Record<string, string> = {
  '×': '\\times ',
  '÷': '\\div ',
  '≤': '\\le ',
  '≥': '\\ge ',
  '≠': '\\ne ',
  '≈': '\\approx ',
  '%': '\\%',
  π: '\\pi ',
};

function latexOf(node: Expression): string {
  const bare = (inner: Expression): string => latexOf(unwrap(inner));
  switch (node.type) {
    case 'number':
      return node.text.replace(/ ?(\d+)\/(\d+)/, '\\frac{$1}{$2}');
    case 'symbol':
      return isBlank(node) ? '(\\quad)' : node.name;
    case 'measure':
      return latexOf(node.inner) + node.unit.name.replace(/^[^%^]+/, '\\text{$&}');
    case 'root':
      return `\\sqrt{${bare(node.inner)}}`;
    case 'cube-root':
      return `\\sqrt[3]{${bare(node.inner)}}`;
    case 'operation':
      if (node.operator === '/') return `\\frac{${bare(node.left)}}{${bare(node.right)}}`;
      if (node.operator === '^') return `${latexOf(node.left)}^{${bare(node.right)}}`;
      return latexOf(node.left) + (UNWRITTEN[node.operator] ?? node.operator) + latexOf(node.right);
    default: {
      const inner = latexOf(node.inner);
      const [open, close] = PLAIN_WRAPS[node.type];
      return close && inner.includes('\\frac') ? `\\left${open}${inner}\\right${close}` : open + inner + close;
    }
  }
}

export function withSuperscripts(plain: string): string {
  return plain.replace(/\^(\d+)/g, (_, digits: string) => digits.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[+digit]!));
}

/** Plain mathematics as a pupil should see it: `$…$` where it holds a fraction, root or power, else as it is. */
export function typeset(plain: string): string {
  const statement = /[/√∛]|[^m]\^/.test(plain) ? attempt(() => parseStatement(plain)) : null;
  if (!statement) return withSuperscripts(plain).replaceAll('□', '(  )');
  const latex = printStatement(statement, latexOf).replace(/[×÷≤≥≠≈%π]/g, (sign) => LATEX_SIGNS[sign]!);
  return `$${latex.trim()}$`;
}
