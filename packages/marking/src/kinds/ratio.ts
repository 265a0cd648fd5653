import { valueIn } from '../answers/read-answer.ts';
import { evaluate } from '../maths/evaluate.ts';
import { type Expression, isBlank, isOperation } from '../maths/expression.ts';
import { print, printNumber, typeset } from '../maths/print.ts';
import { divide, equal, rationalOf } from '../maths/value.ts';
import { onlyStatement, type Solver } from '../problem.ts';

const termsOf = (node: Expression): Expression[] =>
  isOperation(node, ':') ? [...termsOf(node.left), node.right] : [node];

/** 化简比 and 求比值. Without either instruction a colon divides. */
export const ratio: Solver = (task) => {
  const { demands, notation, say } = task;
  const { sides: [expression, ...rest] = [] } = onlyStatement(task) ?? {};
  if (!expression || !rest.every(isBlank) || demands.simplest === demands.ratioValue) return null;
  const terms = termsOf(expression);
  if (terms.length < 2 || (demands.ratioValue && terms.length > 2)) return null;
  const shares = terms.map((term) => rationalOf(divide(evaluate(term), evaluate(terms.at(-1)!))));
  if (shares.some((share) => share.lte(0))) return null;
  const unit = shares.reduce((a, b) => a.gcd(b));
  const simplest = shares.map((share) => printNumber(share.div(unit)));
  const answer = demands.ratioValue
    ? printNumber(shares[0]!, /\./.test(print(expression)) ? notation : 'fraction')
    : simplest.join(':');
  return {
    kind: 'ratio',
    answer,
    steps: () => [
      demands.ratioValue
        ? say('比值是前项除以后项的商。', 'Divide the first term by the second.')
        : say(
            '各项同时乘或除以同一个数，化成没有公因数的整数。',
            'Scale every term alike, to whole numbers with no common factor.',
          ),
      typeset(`${print(expression)}=${answer}`),
    ],
    slipIn: (given) => (equal(valueIn(given) ?? [], evaluate(expression)) ? 'wrong-form' : null),
    vary(variation) {
      if (!/^[\d:]+$/.test(print(expression)))
        return [terms.map((term) => print(variation.expression(term))).join(':')];
      const factor = BigInt(variation.random(2, 9));
      return [simplest.map((term) => BigInt(variation.number(term)) * factor).join(':')];
    },
  };
};
