import { valueIn } from '../answers/read-answer.ts';
import { evaluate } from '../maths/evaluate.ts';
import { BLANK, type Statement, unitsOf, unknownsOf } from '../maths/expression.ts';
import { linksOf, printInterval, solveInequalities } from '../maths/interval.ts';
import { print, printStatement, printValue, typeset } from '../maths/print.ts';
import { equal, type Value } from '../maths/value.ts';
import type { Solver } from '../problem.ts';
import { linearSlip } from '../slips/equation-slips.ts';
import { dividesByUnknown, linearSteps } from '../steps/equation-steps.ts';

/** One linear inequality, a chain such as 1<2x+1<5, or several that must all hold. */
export const inequality: Solver = ({ statements, parts, say }) => {
  const [unknown, ...others] = unknownsOf(...statements.flatMap(({ sides }) => sides));
  const links = statements.flatMap(linksOf);
  if (!unknown || unknown === BLANK || others.length > 0 || links.length > 3) return null;
  if (statements.some((each) => each.sides.length < 2 || dividesByUnknown(each) || unitsOf(...each.sides).length > 0))
    return null;
  const isSolved =
    statements.length === 1 && statements[0]!.sides.every((side) => /^([a-z]|-?√?[\d./]+)$/.test(print(side)));
  if (isSolved) return null;
  const notation = parts.join().includes('.') ? 'decimal' : 'fraction';
  const setOf = (some: readonly Statement[]): string => {
    const interval = solveInequalities(some, unknown);
    return interval ? printInterval(interval, unknown, notation) : say('无解', 'no solution');
  };
  const boundaryOf = (link: Statement): Value => {
    const { low, high } = solveInequalities([link], unknown)!;
    return (low ?? high)!.at;
  };
  const answer = setOf(links);
  return {
    kind: 'inequality',
    answer,
    steps: () => [
      ...links.flatMap((link, index) => [
        (links.length > 1 ? `${'①②③'[index]} ` : '') + typeset(printStatement(link)),
        ...linearSteps(link, unknown, { notation, say }),
      ]),
      ...(links.length > 1 ? [say('取公共部分：', 'Where all of them hold: ') + typeset(answer)] : []),
    ],
    slipIn(given) {
      const [, sign, amount] = /^[a-z] ?([<>≤≥])(.+)$/i.exec(given) ?? [];
      const stated = links.length === 1 && amount && valueIn(amount);
      if (!stated) return null;
      if (!equal(stated, boundaryOf(links[0]!))) return linearSlip(links[0]!, unknown, stated);
      return /[<≤]/.test(sign!) === /[<≤]/.test(answer) ? 'boundary-value' : 'inequality-direction';
    },
    follows: (line) => [answer, ...links.map((link) => setOf([link]))].includes(setOf([line])),
    vary: (variation) =>
      statements.map((statement) => {
        if (statement.sides.length > 2) {
          const middle = variation.expression(statement.sides[1]!);
          const [low, high] = linksOf(statement).map((link) =>
            printValue(evaluate(middle, { [unknown]: variation.answer(boundaryOf(link), notation) }), notation),
          );
          return [low, statement.relations[0], print(middle), statement.relations[1], high].join('');
        }
        return printStatement(
          variation.balanced(statement, { [unknown]: variation.answer(boundaryOf(statement), notation) }),
        );
      }),
  };
};
