import { evaluate } from '../maths/evaluate.ts';
import {
  addendsOf,
  type Expression,
  isOperation,
  type Literal,
  literal,
  mapChildren,
  nodesOf,
  operation,
  unwrap,
} from '../maths/expression.ts';
import { type Notation, numberNode, print, printValue, typeset } from '../maths/print.ts';
import { asRational, multiply, negate, rationalOf, type Term } from '../maths/value.ts';
import type { Say } from '../problem.ts';
import { asSum, writtenMethod } from './written-methods.ts';

/** The number that a node is, looking through its sign and brackets; null while it needs working out. */
function settled(node: Expression): Literal | null {
  const bare = unwrap(node);
  if (bare.type === 'number') return bare;
  const isPlain = bare.type === 'negative' && bare.inner.type === 'number' && bare.inner.value.s > 0n;
  return isPlain ? literal(print(bare)) : null;
}

const bracketed = (node: Expression): Expression =>
  print(node).startsWith('-') ? { type: 'brackets', inner: node } : node;

/** Fractions are first put over one denominator, or turned over to divide. */
function prepared(node: Expression): Expression | null {
  if (node.type !== 'operation') return null;
  const [a, b] = [settled(node.left)!, settled(node.right)!];
  const [below, otherBelow] = [a, b].map(({ text }) => text.split('/')[1]);
  if (!below && !otherBelow) return null;
  if (isOperation(node, '÷', ':'))
    return operation('×', node.left, bracketed(numberNode(b.value.inverse(), 'fraction')));
  if (!isOperation(node, '+', '-') || (below === otherBelow && !`${a.text}${b.text}`.includes(' '))) return null;
  const common = literal(`${a.value.d}`).value.lcm(b.value.d);
  const over = ({ value }: Literal): Expression => literal(`${value.mul(common).toFraction()}/${common.n}`);
  return common.equals(1) ? null : operation(node.operator, over(a), bracketed(over(b)));
}

/** Does every operation whose operands are ready: one line of step-by-step work. */
function nextLine(node: Expression, notation: Notation): Expression {
  if (settled(node)) return node;
  const operands = node.type === 'operation' ? [node.left, node.right] : 'inner' in node ? [node.inner] : [];
  if (operands.every(settled)) return prepared(node) ?? bracketed(numberNode(rationalOf(evaluate(node)), notation));
  const next = mapChildren(node, (child) => nextLine(child, notation));
  const number = next.type === 'brackets' && settled(next);
  if (number) return bracketed(number);
  // A fraction keeps its brackets under a power, a root or another fraction bar.
  const isTight = isOperation(next, '^', '/') || next.type === 'root' || next.type === 'cube-root';
  const guard = (child: Expression): Expression =>
    child.type === 'number' && child.text.includes('/') ? { type: 'brackets', inner: child } : child;
  if (isOperation(next, 'beside')) return { ...next, operator: '×' };
  return isTight ? mapChildren(next, guard) : next;
}

/** The terms with the brackets multiplied out and nothing collected yet. */
export function expandedTerms(node: Expression): readonly Term[] {
  if (node.type === 'negative') return negate(expandedTerms(node.inner));
  if (node.type === 'brackets' || isOperation(node, '+', '-')) return addendsOf(unwrap(node)).flatMap(expandedTerms);
  const isSquare = isOperation(node, '^') && print(node.right) === '2';
  if (!isSquare && !isOperation(node, '×', 'beside')) return evaluate(node);
  const asWritten = (factor: Expression): Term[] => addendsOf(unwrap(factor)).flatMap((addend) => evaluate(addend));
  const others = asWritten(isSquare ? node.left : node.right);
  return asWritten(node.left).flatMap((term) => others.flatMap((other) => multiply([term], [other])));
}

/** The expression, then each equal expression on the way to its value, as plain text. */
function chainOf(root: Expression, notation: Notation): string[] {
  const result = printValue(evaluate(root), notation);
  const chain = [print(root)];
  if (nodesOf(root).every((node) => asRational(evaluate(node)))) {
    for (let line = root; !settled(line);) {
      line = nextLine(line, notation);
      chain.push(print(unwrap(line)).replace(/^\((-[\d./]+)\)(?!\^)/, '$1'));
    }
  } else {
    chain.push(printValue(expandedTerms(root), notation));
  }
  return [...new Set([...chain, result])];
}

/** Worked steps from an expression to its value. */
export function workingOut(root: Expression, notation: Notation, say: Say): string[] {
  const chain = chainOf(root, notation);
  const sum = asSum(root);
  if (sum || chain.length <= 2) return [...(sum ? writtenMethod(sum, say) : []), typeset(chain.join('='))];
  return [...ruleFor(root, say), ...chain.map((line, index) => (index ? '= ' : '') + typeset(line))];
}

function ruleFor(root: Expression, say: Say): string[] {
  const text = print(root);
  if (/[a-zπ]/.test(text))
    return [
      text.includes('(')
        ? say('去括号，再合并同类项。', 'Multiply out, then collect like terms.')
        : say('合并同类项。', 'Collect like terms.'),
    ];
  if (/[√∛]/.test(text) && text.includes(')'))
    return [say('先去括号，再化简、合并。', 'Multiply out, then simplify and combine.')];
  if (/[√∛]/.test(text)) return [say('先化简根式，再合并。', 'Simplify the roots, then combine.')];
  if (root.type === 'operation' && settled(root.left) && settled(root.right)) {
    return isOperation(root, '+', '-')
      ? [say('先通分，再把分子相加减。', 'Use a common denominator, then combine the numerators.')]
      : [say('除以一个数，等于乘它的倒数。', 'To divide, multiply by the reciprocal.')];
  }
  if (nodesOf(root).some((node) => node.type === 'brackets' && !settled(node)))
    return [say('先算括号里面的。', 'Brackets first.')];
  if (text.includes('^')) return [say('先算乘方，再乘除，最后加减。', 'Powers first, then × and ÷, then + and −.')];
  if (/%/.test(text)) return [say('先把百分数化成小数或分数。', 'Write the percentage as a number first.')];
  const isMixed = isOperation(root, '+', '-') && /[×÷:]/.test(text);
  return [
    isMixed
      ? say('先算乘除，再算加减。', 'Multiply and divide before you add and subtract.')
      : say('从左往右依次计算。', 'Work from left to right.'),
  ];
}
