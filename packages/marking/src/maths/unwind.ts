import { apply, type Bindings, evaluate } from './evaluate.ts';
import { type Expression, nodesOf, type Operator } from './expression.ts';
import { giveUp } from './undecidable.ts';
import { constant, divide, negate, type Value } from './value.ts';

/** One inverse operation: `part` must equal `left operator right`, which is `result`. */
export interface Undoing {
  part: Expression;
  left: Value;
  operator: Operator;
  right: Value;
  result: Value;
}

const INVERSES: Partial<Record<Operator, Operator>> = {
  '+': '-',
  and: '-',
  '-': '+',
  '×': '÷',
  beside: '÷',
  '÷': '×',
  ':': '×',
  '/': '×',
};

/** What the node `leaf` must be for `root` to equal `target`, found by undoing each operation around it. */
export function unwind(
  root: Expression,
  leaf: Expression,
  target: Value,
  bindings: Bindings = {},
): { value: Value; undoings: Undoing[] } {
  const undoings: Undoing[] = [];
  let value = target;
  for (let node = root; node !== leaf;) {
    if (node.type === 'operation') {
      const inverse = INVERSES[node.operator] ?? giveUp('no single inverse');
      const onLeft = nodesOf(node.left).includes(leaf);
      const other = evaluate(onLeft ? node.right : node.left, bindings);
      // a-□=v gives a-v, and a÷□=v gives a÷v; every other case undoes the operation on v.
      const mirrored = !onLeft && (inverse === '+' || inverse === '×');
      const operator = mirrored ? INVERSES[inverse]! : inverse;
      const [left, right] = mirrored ? [other, value] : [value, other];
      value = apply(operator, left, right);
      node = onLeft ? node.left : node.right;
      undoings.push({ part: node, left, operator, right, result: value });
    } else if (node.type === 'measure') {
      value = divide(value, constant(node.unit.size, node.unit.dimension));
      node = node.inner;
    } else if (node.type === 'negative' || node.type === 'brackets') {
      value = node.type === 'negative' ? negate(value) : value;
      node = node.inner;
    } else {
      giveUp('no single inverse');
    }
  }
  return { value, undoings };
}
