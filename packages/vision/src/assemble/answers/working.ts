import { byLeft, heightOf, unite } from '../../image/rects.ts';
import { without } from '../../lists.ts';
import * as forms from '../../read/writing/forms.ts';
import { seems, type WrittenLine } from '../../read/writing/index.ts';
import { isLevel } from '../../read/writing/places.ts';
import type { Answer } from '../types.ts';
import { answerOf, bestOf, doubted, eitherOf, isLegible, joinAnswers, wholeOf } from './answer.ts';
import type { Share } from './share.ts';

const hasEquals = (line: WrittenLine): boolean => seems(line, /[=≈]/);

/** Without carries and specks, or a note or a correction that stands to the right of a step. */
export function withoutAsides(lines: readonly WrittenLine[], emPx: number): WrittenLine[] {
  const steps = lines.filter(hasEquals);
  const asides = steps.filter((line) => steps.some((other) => other.right < line.left && isLevel(other, line)));
  return without(lines, asides).filter((line) => heightOf(line) > 0.5 * emPx);
}

/** The working of an equation, or of a sum done step by step (脱式). Its last line is the answer. */
export function answerOfSteps(question: string, written: readonly WrittenLine[]): Answer {
  const letters = forms.lettersOf(question);
  const unknown = /=./.test(question) ? /^[a-z]/.exec(letters)?.[0] : undefined;
  const isOpen = /[<>≤≥]/.test(question) || (unknown && /[²³]|\^|=.*=/s.test(question));
  // A check (检验) may follow the line that gives the unknown.
  const end = written.findLastIndex((line) => !isOpen && unknown && seems(line, /^(?:字+:?)?[a-z×]=[^-+×÷=]+$/));
  const lines = written.slice(0, end + 1 || undefined);
  const last = answerOf(lines.at(-1)!, isOpen ? forms.working(letters) : forms.result(unknown ? '' : question));
  const steps = lines.slice(0, -1).map((line) => bestOf(line, forms.working(letters)));
  const named = (text: string): string => (unknown && text && !isOpen ? `${unknown}=${text}` : text);
  const isWhole = steps.every((step) => isLegible(step) && /[=<>≤≥]/.test(step.text));
  const runsPastResult = steps.slice(0, -1).some(({ text }) => /^=[\d.]+$/.test(text));
  return {
    ...doubted(last, lines.length === written.length && !runsPastResult),
    text: named(last.text),
    alternatives: last.alternatives.map((each) => ({ ...each, text: named(each.text) })),
    rect: unite(written),
    working: isWhole ? steps.map(({ text }) => text) : [],
  };
}

const hasPartialProducts = (question: string): boolean => /×[0.]*[1-9][0.]*[1-9]/.test(question);

/** The result under a printed column sum, or under its partial products. Its digits may stand well apart. */
export function answerUnderColumns(question: string, lines: readonly WrittenLine[]): Answer {
  const result = lines.at(hasPartialProducts(question) ? -1 : 0)!;
  const row = lines.filter((line) => isLevel(line, result)).sort(byLeft);
  const pieces = row.map((line) => answerOf(line, (seen) => /^[\d.]+$/.exec(seen)?.[0])).filter(isLegible);
  if (pieces.length > 1) return doubted(joinAnswers(pieces, ''));
  return doubted(answerOf(result, forms.value(question)), !hasPartialProducts(question) || lines.length >= 3);
}

/** Column work ends on its result. It is known to be this sum's only if it starts from the sum's own numbers. */
function answerOfColumns(question: string, lines: readonly WrittenLine[]): Answer {
  const rows = hasPartialProducts(question) ? 5 : 3;
  const [result, operands] = [answerOf(lines.at(-1)!, forms.value(question)), question.split(/[-+×=≈]/)];
  const isOperand = (line: WrittenLine): boolean =>
    operands.includes(bestOf(line, (seen) => forms.number(seen.replace(/^[-+×x]/, ''))).text || '?');
  const isOwn = lines.slice(0, 2).some(isOperand) && !operands.includes(result.text);
  return { ...doubted(result, isOwn && lines.length === rows), rect: unite(lines) };
}

/** Long division has its quotient on top, its remainder at the foot, and its working between. */
function answerOfDivision(lines: readonly WrittenLine[]): Answer {
  const [quotient, remainder] = [answerOf(lines[0]!, forms.number), answerOf(lines.at(-1)!, forms.number)];
  const answer = remainder.text === '0' ? quotient : joinAnswers([quotient, remainder], '……');
  const rows = lines.slice(1).map((line) => bestOf(line, forms.divisionRow));
  const isWhole = rows.length % 2 === 1 && rows[0]!.text.includes(')') && rows.every(isLegible);
  return { ...doubted(answer, isWhole), rect: unite(lines), working: isWhole ? rows.map(({ text }) => text) : [] };
}

export function answerBeside(question: string, line: WrittenLine, after?: WrittenLine): Answer {
  const [value, result] = [forms.value(question), forms.result(question)];
  const isClosed = /[=≈]\$?$/.test(question);
  const answer = answerOf(line, isClosed ? value : (transcript) => result(transcript) ?? value(transcript));
  // A sum of measures is answered with its unit.
  if (/\p{Script=Han}/u.test(question) && line.words) return { ...answer, ...line.words, alternatives: [] };
  // With no equals sign at all it may be a note.
  if (!after) return doubted(answer, isClosed || hasEquals(line));
  // The dots before a remainder are often too faint to see. Anything else that follows may be a correction.
  const halves = [line, after].map((half) => answerOf(half, (seen) => forms.number(seen.replace(/[.…:]/g, ''))));
  const hasRemainder = /^\d+÷\d+=?$/.test(question) && !answer.text.includes('…');
  if (hasRemainder) return doubted(eitherOf(joinAnswers(halves, '……'), answer));
  const more = answerOf(after, value);
  return doubted(eitherOf(answer, more), !isLegible(more));
}

/** A sum printed without a place for its answer is answered beside it or worked out under it. */
export function answerToSum(question: string, { beside: [beside, after], below }: Share): Answer | null {
  const sign = /^[\d.]+([-+×÷])[\d.]+[=≈]?$/.exec(question)?.[1];
  const written = beside && answerBeside(question, wholeOf(beside, question), after);
  if (sign && below.length >= 3 && below.filter(hasEquals).length < below.length / 2) {
    const worked = sign === '÷' ? answerOfDivision(below) : answerOfColumns(question, below);
    return written ? { ...eitherOf(written, worked), working: worked.working } : worked;
  }
  const steps = [...new Set(below.map((line) => wholeOf(line, question)))].filter((line) => line !== beside?.stacked);
  if (steps.length === 0) return written ?? null;
  // Under the last equals sign may stand a stray stroke, or a result whose own sign was lost.
  const end = steps.findLastIndex(hasEquals) + 1 || steps.length;
  const worked = doubted(answerOfSteps(question, steps.slice(0, end)), end === steps.length);
  if (!written) return worked;
  return /[=≈]/.test(question) || hasEquals(beside) ? eitherOf(written, worked) : eitherOf(worked, written);
}
