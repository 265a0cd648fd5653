import { cleanAnswer } from '../answers/read-answer.ts';
import type { Problem } from '../kinds/problem.ts';
import { evaluate, holds } from '../maths/evaluate.ts';
import { type Statement, unitsOf, unknownsOf } from '../maths/expression.ts';
import { linksOf } from '../maths/interval.ts';
import { parseStatement } from '../maths/parse.ts';
import { decimalPlaces, print, printStatement } from '../maths/print.ts';
import { attempt } from '../maths/undecidable.ts';
import { approximate } from '../maths/value.ts';

const MOST_LINES = 30;
const TRAILING_UNIT = / ?\((?:[\u4e00-\u9fff/]+|[a-z]{1,3}(?:\^\d)?)\)$/i;

export interface WrongLine {
  /** From 1. */
  number: number;
  text: string;
  /** The line is a sum of its own, such as 5×25=215, and not a step from the question. */
  standsAlone: boolean;
}

/** True, or a rounded quotient, or a total that runs on as in 3×4=12+5. */
function isFair(link: Statement): boolean {
  if (holds(link)) return true;
  const [left, right] = link.sides.map(print) as [string, string];
  const exact = approximate(evaluate(link.sides[0]!));
  const isRounded = /[÷/√π]/.test(left) && Math.abs(exact - Number(right)) < 0.99 * 10 ** -decimalPlaces(right);
  return isRounded || (/^[\d.]+[-+×÷]/.test(right) && Number.parseFloat(right) === exact);
}

/** The first line of working that is false in itself or does not follow. Lines that cannot be read are passed over. */
export function firstWrongLine(lines: readonly string[], problem: Problem | null): WrongLine | null {
  for (const [index, line] of lines.slice(0, MOST_LINES).entries()) {
    const wrong = attempt(() => {
      const statement = parseStatement(cleanAnswer(line).replace(TRAILING_UNIT, '').toLowerCase());
      const { sides } = statement;
      // A lone number is part of column work unless an equals sign ties it to the line above.
      if (unitsOf(...sides).length > 0 || (sides.length === 1 && !line.includes('='))) return null;
      const standsAlone = sides.length > 1 && unknownsOf(...sides).length === 0;
      const isTrue = standsAlone ? linksOf(statement).every(isFair) : (problem?.follows?.(statement) ?? true);
      return isTrue ? null : { number: index + 1, text: printStatement(statement), standsAlone };
    });
    if (wrong) return wrong;
  }
  return null;
}
