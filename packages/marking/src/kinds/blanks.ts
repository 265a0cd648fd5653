import { entriesOf, valueIn } from '../answers/read-answer.ts';
import { blanksIn, type Verdict } from '../answers/setting.ts';
import { apply, evaluate, holds } from '../maths/evaluate.ts';
import { BLANK, type Expression, isBlank, nodesOf, unitsOf, unknownsOf, unwrap } from '../maths/expression.ts';
import { solveInequalities } from '../maths/interval.ts';
import { parseStatement } from '../maths/parse.ts';
import { asOperand, print, printNumber, printStatement, printValue, typeset } from '../maths/print.ts';
import { attempt, giveUp } from '../maths/undecidable.ts';
import { unwind } from '../maths/unwind.ts';
import { asRational, equal, rationalOf, type Value } from '../maths/value.ts';
import { filled, onlyStatement, type Solver } from '../problem.ts';
import type { Variation } from '../similar/vary.ts';
import { numberSlip } from '../slips/arithmetic-slips.ts';
import { printInUnit, ratesBetween, smallestOf } from './conversion.ts';

function solveSide(side: Expression, target: Value): ReturnType<typeof unwind> {
  const [blank, ...others] = nodesOf(side).filter(isBlank);
  if (!blank || others.length > 0) giveUp('more than one way to fill it');
  const solved = unwind(side, blank, target);
  const fits = asRational(solved.value) && equal(evaluate(side, { [BLANK]: solved.value }), target);
  return fits ? solved : giveUp('nothing fits');
}

/** One side of a chain, with other numbers that still leave a whole number for its blank. */
function sideLike(side: Expression, target: Value, variation: Variation): Expression {
  const { n, d } = rationalOf(target);
  const scale = BigInt(variation.random(2, 6));
  const text = print(side)
    .replace(/^\d+(?=[÷:/]□$)/, `${n * scale}`)
    .replace(/(?<=^□[÷:/])\d+$/, `${d * scale}`);
  return text === print(side) ? variation.expression(side) : parseStatement(text).sides[0]!;
}

/** An equation, or a chain such as 3/4=□/8=□%, with one known side and one blank in each other side. */
export const blank: Solver = (task) => {
  const statement = onlyStatement(task);
  if (!statement?.relations.every((relation) => relation === '=') || unknownsOf(...statement.sides).join() !== BLANK)
    return null;
  const [known, ...alsoKnown] = statement.sides.filter((side) => unknownsOf(side).length === 0);
  const asked = statement.sides.filter((side) => unknownsOf(side).length > 0);
  if (!known || asked.every(isBlank)) return null;
  const target = evaluate(known);
  // In 3+4=□+2=□ a young pupil's book means a running total.
  const mayBeRunning =
    asked.length > 1 && asked.some((side) => /^□[-+×]/.test(print(side))) && /^\d+[-+×÷]\d+$/.test(print(known));
  if (mayBeRunning || !alsoKnown.every((side) => equal(evaluate(side), target))) return null;
  const units = unitsOf(...statement.sides);
  const show = (value: Value): string =>
    printInUnit(value, asRational(value) ? undefined : smallestOf(units), task.notation);
  const solutions = asked.map((side) => solveSide(side, target));
  const entries = solutions.map(({ value }, index) => {
    const isLone = /^□%?$/.test(print(asked[index]!));
    return isLone
      ? printValue(value, task.demands.form === 'fraction' && isBlank(asked[index]!) ? 'fraction' : 'decimal')
      : show(value);
  });
  // A percentage that does not end is rounded by a rule that the question does not state.
  if (entries.some((entry, index) => entry.includes('/') && print(asked[index]!) === '□%')) return null;
  return {
    kind: 'blank',
    answer: entries.join(', '),
    steps: () => [
      ...ratesBetween(units),
      ...(known.type === 'operation' ? [typeset(`${print(known)}=${show(target)}`)] : []),
      task.say('用逆运算倒着推。', 'Work backwards with the inverse operation.'),
      ...solutions
        .flatMap(({ undoings }) => undoings)

        .map(({ part, left, operator, right, result }) =>
          typeset(`${print(unwrap(part))}=${show(left)}${operator}${asOperand(show(right))}=${show(result)}`),
        ),
      task.say('检验：', 'Check: ') + typeset(filled(printStatement(statement), entries.map(asOperand))),
    ],
    slipIn(given) {
      const stated = asked.length === 1 && valueIn(given);
      if (!stated) return null;
      const last = solutions[0]!.undoings.at(-1);
      const isMisapplied =
        last &&
        (['+', '-', '×', '÷'] as const).some(
          (operator) =>
            operator !== last.operator && attempt(() => equal(apply(operator, last.left, last.right), stated)),
        );
      return isMisapplied ? 'wrong-operation' : numberSlip(solutions[0]!.value, stated);
    },
    vary(variation) {
      if (statement.sides.length === 2 && variation.random(0, 1) === 0) {
        return [
          printStatement(
            variation.balanced(statement, { [BLANK]: variation.answer(solutions[0]!.value, task.notation) }),
          ),
        ];
      }
      const fresh = variation.expression(known);
      const sides = statement.sides.map((side) =>
        side === known ? fresh : sideLike(side, evaluate(fresh), variation),
      );
      return [printStatement({ ...statement, sides })];
    },
  };
};

/** 最大能填几: the greatest or least whole number that keeps an inequality true. */
export const extreme: Solver = (task) => {
  const { demands, say } = task;
  const statement = onlyStatement(task);
  if (!statement || demands.greatest === demands.least || unknownsOf(...statement.sides).join() !== BLANK) return null;
  const end =
    blanksIn(task.parts[0]!) === 1 && solveInequalities([statement], BLANK)?.[demands.greatest ? 'high' : 'low'];
  if (!end) return null;
  const outward = demands.greatest ? 1 : -1;
  const bound = rationalOf(end.at).mul(outward);
  const best = (end.closed ? bound.floor() : bound.ceil().sub(1)).mul(outward);
  if (best.lt(0)) return null;
  const tried = (offset: number): string =>
    typeset(filled(printStatement(statement), [asOperand(printNumber(best.add(offset)))]));
  return {
    kind: 'extreme',
    answer: printNumber(best),
    steps: () => [
      tried(0) + say(' 成立。', ' is true.'),
      tried(outward) + say(' 不成立。', ' is false.'),
      say(`所以填 ${best.n}。`, `So it is ${best.n}.`),
    ],
    vary: (variation) => [printStatement(variation.statement(statement))],
  };
};

/** For blanks that many numbers fit, as in □+□=10: puts the pupil's numbers in. Null for any other question. */
export function judgeByFilling(parts: readonly string[], given: string): { verdict: Verdict; line: string } | null {
  const [text = '', ...others] = parts;
  const entries = entriesOf(given, blanksIn(text));
  if (
    others.length > 0 ||
    !/[-+×÷<>]/.test(text) ||
    !entries?.length ||
    !entries.every((entry) => /^\d+(\.\d+)?$/.test(entry))
  )
    return null;
  return attempt(() => {
    const { relations } = parseStatement(text);
    if (!/^(?:.|=+)$/.test(relations.join(''))) return null;
    const line = filled(text, entries);
    // A chain may be a running total, as 3+4=7+2=9 is, or end on a rounded quotient.
    const mayBeLoose =
      /= ?□ ?[-+×÷].*=/.test(text) || (relations.length > 1 && /[÷/:]/.test(text) && /[.%]/.test(line));
    if (!holds(parseStatement(line))) return { verdict: mayBeLoose ? 'unsure' : 'wrong', line };
    // A true sum may still not be the one that a picture or a heading asks for.
    return { verdict: /\d/.test(text) && text.includes('=') ? 'right' : 'unsure', line };
  });
}
