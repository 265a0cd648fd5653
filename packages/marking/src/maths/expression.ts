import Fraction from 'fraction.js';
import { giveUp, LIMITS } from './undecidable.ts';
import type { Unit } from './units.ts';

/** `beside` multiplies without a sign, as in 2x; `and` adds without one, as in 1米50厘米. */
export type Operator = '+' | '-' | '×' | '÷' | ':' | '/' | '^' | 'beside' | 'and';

/** A whole number, decimal, fraction or mixed number. `text` keeps it as written, so 2/4 is not yet 1/2. */
export interface Literal {
  type: 'number';
  text: string;
  value: Fraction;
}

export interface Operation {
  type: 'operation';
  operator: Operator;
  left: Expression;
  right: Expression;
}

/** The tree keeps every bracket, so printing it gives back what was written. */
export type Expression =
  | Literal
  | Operation
  | { type: 'symbol'; name: string }
  | { type: 'negative' | 'brackets' | 'root' | 'cube-root' | 'absolute'; inner: Expression }
  | { type: 'measure'; inner: Expression; unit: Unit };

export type Relation = '=' | '≈' | '<' | '>' | '≤' | '≥' | '≠';

/** Sides joined by relations; a lone expression has one side. */
export interface Statement {
  sides: Expression[];
  relations: Relation[];
}

/** The symbol that stands for every kind of answer blank. */
export const BLANK = '□';

export function literal(text: string): Literal {
  if (text.length > LIMITS.digits) giveUp('too many digits');
  if (/\/0+$/.test(text)) giveUp('division by zero');
  return { type: 'number', text, value: new Fraction(text) };
}

export function operation(operator: Operator, left: Expression, right: Expression): Operation {
  return { type: 'operation', operator, left, right };
}

export function isOperation<Wanted extends Operator>(
  node: Expression,
  ...operators: Wanted[]
): node is Operation & { operator: Wanted } {
  return node.type === 'operation' && operators.includes(node.operator as Wanted);
}

export function isWhole(node: Expression): node is Literal & { text: `${bigint}` } {
  return node.type === 'number' && /^\d+$/.test(node.text);
}

export function isBlank(node: Expression): boolean {
  return node.type === 'symbol' && node.name === BLANK;
}

/** Every node, with parents first and leaves in reading order. */
export function nodesOf(root: Expression): Expression[] {
  const nodes: Expression[] = [];
  const pending = [root];
  for (let node = pending.pop(); node; node = pending.pop()) {
    nodes.push(node);
    if (node.type === 'operation') pending.push(node.right, node.left);
    else if ('inner' in node) pending.push(node.inner);
  }
  return nodes;
}

export function mapChildren(node: Expression, change: (child: Expression) => Expression): Expression {
  if (node.type === 'operation') return { ...node, left: change(node.left), right: change(node.right) };
  return 'inner' in node ? { ...node, inner: change(node.inner) } : node;
}

/** Rebuilds the tree from the leaves up. */
export function rewrite(node: Expression, change: (node: Expression) => Expression): Expression {
  return change(mapChildren(node, (child) => rewrite(child, change)));
}

export function replaceNode(root: Expression, old: Expression, replacement: Expression): Expression {
  return root === old ? replacement : mapChildren(root, (child) => replaceNode(child, old, replacement));
}

export function unwrap(node: Expression): Expression {
  return node.type === 'brackets' ? unwrap(node.inner) : node;
}

/** The letters and blanks in the expressions, sorted. π is a number. */
export function unknownsOf(...roots: Expression[]): string[] {
  const names = roots.flatMap(nodesOf).flatMap((node) => (node.type === 'symbol' ? [node.name] : []));
  return [...new Set(names)].filter((name) => name !== 'π').sort();
}

/** The units in reading order. A per cent sign belongs to its number and is left out. */
export function unitsOf(...roots: Expression[]): Unit[] {
  return roots
    .flatMap(nodesOf)
    .flatMap((node) => (node.type === 'measure' && node.unit.name !== '%' ? [node.unit] : []));
}

export function withoutUnits(root: Expression): Expression {
  return rewrite(root, (node) => (node.type === 'measure' && node.unit.name !== '%' ? node.inner : node));
}

/** What is added at the top level; a subtracted term comes back negated. */
export function addendsOf(node: Expression): Expression[] {
  if (!isOperation(node, '+', '-')) return [node];
  return [...addendsOf(node.left), node.operator === '+' ? node.right : { type: 'negative', inner: node.right }];
}
