import { cleanAnswer } from '../answers/read-answer.ts';
import type { Problem } from '../kinds/problem.ts';
import { holds } from '../maths/evaluate.ts';
import { unitsOf, unknownsOf } from '../maths/expression.ts';
import { parseStatement } from '../maths/parse.ts';
import { printStatement } from '../maths/print.ts';
import { attempt } from '../maths/undecidable.ts';

const MOST_LINES = 30;
const TRAILING_UNIT = / ?\((?:[\u4e00-\u9fff/]+|[a-z]{1,3}(?:\^\d)?)\)$/i;

export interface WrongLine {
  /** From 1. */
  number: number;
  text: string;
  /** The line is a sum of its own, such as 5×25=215, and not a step from the question. */
  standsAlone: boolean;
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
      const isTrue = standsAlone ? holds(statement) : (problem?.follows?.(statement) ?? true);
      return isTrue ? null : { number: index + 1, text: printStatement(statement), standsAlone };
    });
    if (wrong) return wrong;
  }
  return null;
}
