import type { Expression, Operator, Relation, Statement } from './expression.ts';
import { giveUp } from './undecidable.ts';
import {
  add,
  constant,
  cubeRoot,
  dimensionOf,
  divide,
  multiply,
  negate,
  raise,
  rationalOf,
  signOf,
  squareRoot,
  type Value,
} from './value.ts';

export type Bindings = Readonly<Record<string, Value>>;

function addAlike(a: Value, b: Value): Value {
  if (a[0] && b[0] && dimensionOf(a[0].powers) !== dimensionOf(b[0].powers)) giveUp('unlike units');
  return add(a, b);
}

export function apply(operator: Operator, left: Value, right: Value): Value {
  switch (operator) {
    case '+':
    case 'and':
      return addAlike(left, right);
    case '-':
      return addAlike(left, negate(right));
    case '×':
    case 'beside':
      return multiply(left, right);
    case '^':
      return raise(left, rationalOf(right));
    default:
      return divide(left, right);
  }
}

/** The exact value. Letters without a binding stay in it. */
export function evaluate(node: Expression, bindings: Bindings = {}): Value {
  if (node.type === 'number') return constant(node.value);
  if (node.type === 'symbol') return bindings[node.name] ?? constant(1, { [node.name]: 1 });
  if (node.type === 'operation') {
    return apply(node.operator, evaluate(node.left, bindings), evaluate(node.right, bindings));
  }
  const inner = evaluate(node.inner, bindings);
  switch (node.type) {
    case 'brackets':
      return inner;
    case 'negative':
      return negate(inner);
    case 'root':
      return squareRoot(inner);
    case 'cube-root':
      return cubeRoot(inner);
    case 'absolute':
      return signOf(inner) < 0 ? negate(inner) : inner;
    case 'measure':
      return multiply(inner, constant(node.unit.size, node.unit.dimension));
  }
}

export function signBetween(left: Value, right: Value): '<' | '=' | '>' {
  return (['<', '=', '>'] as const)[signOf(apply('-', left, right)) + 1]!;
}

const TRUE_FOR: Partial<Record<Relation, string>> = { '=': '=', '<': '<', '>': '>', '≤': '<=', '≥': '>=', '≠': '<>' };

/** Whether every relation is true. Gives up on ≈, and where the truth depends on a letter. */
export function holds({ sides, relations }: Statement, bindings: Bindings = {}): boolean {
  const values = sides.map((side) => evaluate(side, bindings));
  return relations.every((relation, index) =>
    (TRUE_FOR[relation] ?? giveUp('an estimate')).includes(signBetween(values[index]!, values[index + 1]!)),
  );
}
