import { evaluate } from '../maths/evaluate.ts';
import { addendsOf, type Expression, isOperation, nodesOf, unknownsOf, unwrap } from '../maths/expression.ts';
import { commonFactor } from '../maths/factorise.ts';
import { print } from '../maths/print.ts';
import { asRational, degreeOf } from '../maths/value.ts';
import type { NumberForm } from '../text/demands.ts';

export const isScientific = (text: string): boolean => /^-?[1-9](\.\d+)? ?× ?10\^\(?-?\d+\)?$/.test(text.trim());

function factorsOf(node: Expression): Expression[] {
  if (node.type === 'negative' || node.type === 'brackets') return factorsOf(node.inner);
  return isOperation(node, '×', 'beside') ? [node.left, node.right].flatMap(factorsOf) : [node];
}

function isSingleTerm(node: Expression): boolean {
  const factors = factorsOf(node);
  const roles = factors.map((factor) =>
    factor.type === 'symbol' ? factor.name : unknownsOf(factor).join() || factor.type,
  );
  if (new Set(roles).size < roles.length || /^-\(-/.test(print(node))) return false;
  return factors.every((factor) => {
    if (factor.type === 'number' || factor.type === 'symbol' || isOperation(factor, 'and')) return true;
    if (factor.type === 'measure') return isFinished(factor.inner);
    if (asRational(evaluate(factor))) return false;
    if (isOperation(factor, '^')) return factor.left.type === 'symbol';
    return isOperation(factor, '/') ? isFinished(factor.left) && isSingleTerm(factor.right) : factor.type === 'root';
  });
}

/** Whether nothing is left to work out: 2x+1 and (1+√5)/2 are finished, 36+27 and 2(x+1) are not. */
export function isFinished(node: Expression): boolean {
  if (isScientific(print(node))) return true;
  const addends = addendsOf(unwrap(node));
  return addends.length <= Math.max(1, evaluate(node).length) && addends.every(isSingleTerm);
}

/** Whether no fraction cancels, no root holds a square and no root stands in a denominator. */
export function isSimplest(root: Expression): boolean {
  return nodesOf(root).every((node) => {
    if (node.type === 'number')
      return !node.text.includes('/') || (node.value.d > 1n && node.text.endsWith(`/${node.value.d}`));
    if (node.type === 'root') return evaluate(node)[0]?.coefficient.equals(1) ?? false;
    if (!isOperation(node, '/')) return true;
    const [top, bottom] = [evaluate(node.left), evaluate(node.right)];
    const shared = commonFactor([...bottom, ...top]);
    return bottom.every((term) => term.radicand === 1) && shared.coefficient.abs().equals(1) && degreeOf(shared) === 0;
  });
}

/** How many brackets a product has, counting powers; 0 for a sum, or where a bracket still holds a common factor. */
export function bracketCount(node: Expression): number {
  if (addendsOf(unwrap(node)).length > 1) return 0;
  let count = 0;
  for (const factor of factorsOf(isOperation(node, '/') ? node.left : node)) {
    const base = evaluate(isOperation(factor, '^') ? factor.left : factor);
    if (base.length < 2) continue;
    const shared = commonFactor(base);
    if (degreeOf(shared) > 0 || (shared.coefficient.d === 1n && shared.coefficient.n > 1n)) return 0;
    count += isOperation(factor, '^') ? Number(asRational(evaluate(factor.right))) : 1;
  }
  return count;
}

const FORMS: Record<NumberForm, RegExp> = {
  decimal: /^-?[\d.]+$/,
  fraction: /^-?(\d+ )?\d+(\/\d+)?$/,
  mixed: /^-?\d+( \d+\/\d+)?$/,
  percent: /%$/,
};

export function hasForm(node: Expression, form: NumberForm): boolean {
  return FORMS[form].test(print(node));
}
