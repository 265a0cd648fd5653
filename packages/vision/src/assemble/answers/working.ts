import { heightOf, overlapX, type Rect, unite } from '../../image/rects.ts';
import * as forms from '../../read/writing/forms.ts';
import { seems, type WrittenLine } from '../../read/writing/index.ts';
import { isLevel } from '../../read/writing/phrases.ts';
import type { Answer } from '../types.ts';
import { answerOf, bestOf, eitherOf, joinAnswers, LEGIBLE, takesFraction } from './answer.ts';

const hasEquals = (line: WrittenLine): boolean => seems(line, /[=≈]/);

/** The lines that start under a question and go on downward without a break. */
export function chainUnder(question: Rect, lines: readonly WrittenLine[], emPx: number): WrittenLine[] {
  const chain: WrittenLine[] = [];
  for (const line of lines) {
    const above = unite(chain.length > 0 ? chain : [question]);
    const goesOn = overlapX(line, above) > -emPx / 2 && line.top - above.bottom < 2.5 * emPx;
    if (!goesOn || heightOf(line) <= 0.5 * emPx) continue;
    // A note or a correction may stand to the right of a step.
    const isAside = lines.some(
      (other) => other.right < line.left && isLevel(other, line) && [other, line].every(hasEquals),
    );
    if (!isAside) chain.push(line);
  }
  return chain;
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
  return {
    ...last,
    text: named(last.text),
    alternatives: last.alternatives.map((each) => ({ ...each, text: named(each.text) })),
    rect: unite(written),
    isAccountedFor: last.isAccountedFor && lines.length === written.length,
    working: steps.every(({ text, probability }) => probability >= LEGIBLE && /[=<>≤≥]/.test(text))
      ? steps.map(({ text }) => text)
      : [],
  };
}

export const hasPartialProducts = (question: string): boolean => /×[0.]*[1-9][0.]*[1-9]/.test(question);

const doubted = (answer: Answer, isSound = false): Answer => ({
  ...answer,
  isAccountedFor: answer.isAccountedFor && isSound,
});

/** Column work ends on its result. It is known to be this sum's only if it starts from the sum's own numbers. */
function answerOfColumns(question: string, lines: readonly WrittenLine[]): Answer {
  const rows = hasPartialProducts(question) ? 5 : 3;
  // A check (验算) may stand under the result.
  const [last, due] = [lines.at(-1)!, lines[rows - 1]].map((line) => line && answerOf(line, forms.value(question)));
  const operands = question.split(/[-+×=≈]/);
  const result = due && lines.length > rows && operands.includes(last!.text) ? due : last!;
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
  const isWhole =
    rows.length % 2 === 1 && rows[0]!.text.includes(')') && rows.every(({ probability }) => probability >= LEGIBLE);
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
  return doubted(eitherOf(answer, more), more.probability < LEGIBLE);
}

/** A sum printed without a place for its answer is answered beside it or worked out under it. */
export function answerToSum(
  question: string,
  [beside, after]: readonly WrittenLine[],
  below: readonly WrittenLine[],
): Answer | null {
  const sign = /^[\d.]+([-+×÷])[\d.]+[=≈]?$/.exec(question)?.[1];
  const whole = (line: WrittenLine): WrittenLine => (takesFraction(question) && line.stacked) || line;
  const written = beside && answerBeside(question, whole(beside), after);
  if (sign && below.length >= 3 && below.filter(hasEquals).length < below.length / 2) {
    const worked = sign === '÷' ? answerOfDivision(below) : answerOfColumns(question, below);
    return written ? { ...eitherOf(written, worked), working: worked.working } : worked;
  }
  const steps = [...new Set(below.map(whole))].filter((line) => line !== beside?.stacked);
  if (steps.length === 0) return written ?? null;
  // Under the last equals sign may stand a stray stroke, or a result whose own sign was lost.
  const end = steps.findLastIndex(hasEquals) + 1;
  const signed = answerOfSteps(question, steps.slice(0, end || undefined));
  const foot = answerOf(steps.at(-1)!, forms.value(question));
  const worked = end > 0 && end < steps.length ? doubted(eitherOf(signed, foot)) : signed;
  if (!written) return worked;
  return /[=≈]/.test(question) || hasEquals(beside) ? eitherOf(written, worked) : eitherOf(worked, written);
}
