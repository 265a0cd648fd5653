import { cleanAnswer, remainderIn } from '../answers/read-answer.ts';
import { evaluate, holds } from '../maths/evaluate.ts';
import { isOperation, nodesOf, type Statement, unitsOf, unknownsOf } from '../maths/expression.ts';
import { linksOf } from '../maths/interval.ts';
import { parseExpression, parseStatement } from '../maths/parse.ts';
import { decimalPlaces, print, printStatement } from '../maths/print.ts';
import { attempt } from '../maths/undecidable.ts';
import { approximate, rationalOf } from '../maths/value.ts';
import type { Problem } from '../problem.ts';
import { wrongRowOfDivision } from '../steps/long-division.ts';
import { withoutNumbering } from '../text/numbering.ts';
import { holdsInUnit } from './changed-unit.ts';

const MOST_LINES = 30;
const LEADING_WORDS = /^[\u4e00-\u9fff]{1,12} ?:/;
const TRAILING_UNIT = / ?(?:\((?:[\u4e00-\u9fff/]{1,8}|[a-z]{1,3}(?:\^\d)?)\)|[\u4e00-\u9fff]{1,4})$/i;
/** Between hours and minutes, days and hours, years and months, hours and seconds, and m/s and km/h. */
const RATES = [60, 24, 12, 3600, 3.6];

export interface WrongLine {
  /** From 1. */
  number: number;
  text: string;
  /** The line is a sum of its own, such as 5×25=215, and not a step from the question. */
  standsAlone: boolean;
  /** It is a calculation whose result is false in any unit. */
  isCertain: boolean;
}

/** True, or a rounded result, or a total that runs on as in 3×4=12+5. */
function isFair(link: Statement): boolean {
  if (holds(link)) return true;
  const [left, right] = link.sides.map(print) as [string, string];
  const [exact, stated] = link.sides.map((side) => approximate(evaluate(side))) as [number, number];
  // A quotient may be rounded either way, as for whole boats; anything else only to the nearest.
  const slack = (/[÷/√π]/.test(left) ? 0.99 : 0.501) * 10 ** -(decimalPlaces(right) + (right.endsWith('%') ? 2 : 0));
  if (/^[\d.]+%?$/.test(right))
    return Math.abs(exact - stated) < slack || (/π/.test(left) && Math.abs(stated / exact - 1) < 0.001);
  return nodesOf(link.sides[1]!).some((node) => node.type === 'number' && node.value.valueOf() === exact);
}

/** 250×4=1(千米) changes its unit on the way, and 8:30+20=8:50 and 9+5=2(时) are about the clock. */
function isFalseInAnyUnit(link: Statement, unit: string): boolean {
  const [exact, stated] = link.sides.map((side) => approximate(evaluate(side))) as [number, number];
  if (holdsInUnit(unit, exact, stated, decimalPlaces(print(link.sides[1]!)))) return false;
  const scale = Math.abs(Math.log10(exact / stated));
  const mayBeConverted = [Math.round(scale), ...RATES.map(Math.log10)].some((each) => Math.abs(each - scale) < 1e-12);
  const isSum = link.relations[0] === '=' && /\d[-+×÷]|\)[×÷]/.test(print(link.sides[0]!));
  return isSum && !mayBeConverted && !printStatement(link).includes(':');
}

/** Such as 38÷5=7(组)……2(人). */
function faultInRemainder(sum: string): Omit<WrongLine, 'number'> | null {
  const [{ quotient, remainder }, division] = [remainderIn(sum)!, parseExpression(sum.split('=')[0]!)];
  if (!isOperation(division, '÷')) return null;
  const [dividend, divisor] = [rationalOf(evaluate(division.left)), rationalOf(evaluate(division.right))];
  const isTrue = divisor.gt(remainder) && divisor.mul(quotient).add(remainder).equals(dividend);
  return isTrue ? null : { text: `${print(division)}=${quotient}……${remainder}`, standsAlone: true, isCertain: true };
}

function faultIn(written: string, problem: Problem | null): Omit<WrongLine, 'number'> | null {
  const sum = cleanAnswer(withoutNumbering(written).replace(LEADING_WORDS, ''));
  if (remainderIn(sum)) return faultInRemainder(sum);
  const statement = parseStatement(
    sum
      .replace(TRAILING_UNIT, '')
      .toLowerCase()
      .replace(/(?<=\d) ?x ?(?=\d)/g, '×'),
  );
  const { sides } = statement;
  // A lone number is part of column work unless an equals sign ties it to the line above.
  if (unitsOf(...sides).length > 0 || (sides.length === 1 && !written.includes('='))) return null;
  const standsAlone = sides.length > 1 && unknownsOf(...sides).length === 0;
  const falseLink = standsAlone ? linksOf(statement).find((link) => !isFair(link)) : undefined;
  if (standsAlone ? !falseLink : (problem?.follows?.(statement) ?? true)) return null;
  const unit = TRAILING_UNIT.exec(sum)?.[0].replace(/[ ()]/g, '') ?? '';
  return { text: printStatement(statement), standsAlone, isCertain: !!falseLink && isFalseInAnyUnit(falseLink, unit) };
}

/** The first line of working that is false in itself or does not follow. Lines that cannot be read are passed over. */
export function firstWrongLine(lines: readonly string[], problem: Problem | null): WrongLine | null {
  const row = wrongRowOfDivision(lines.slice(0, Math.min(MOST_LINES, lines.length - 1)));
  if (row >= 0) return { number: row + 1, text: lines[row]!, standsAlone: false, isCertain: false };
  for (const [index, line] of lines.slice(0, MOST_LINES).entries()) {
    // With no question to follow from, a line that opens with = goes on from the one above.
    const above = !problem && line.startsWith('=') ? (lines[index - 1]?.split('=').at(-1) ?? '') : '';
    for (const sum of (above + line).split(/[;。]|, /, MOST_LINES)) {
      const fault = attempt(() => faultIn(sum, problem));
      if (fault) return { number: index + 1, ...fault };
    }
  }
  return null;
}
