import { heightOf, overlapX, type Rect, unite } from '../../image/rects.ts';
import * as forms from '../../read/writing/forms.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import type { Answer } from '../types.ts';
import { answerOf, bestOf, joinAnswers, LEGIBLE, takesFraction } from './answer.ts';

/** The lines that start under a question and go on downward without a break. */
export function chainUnder(question: Rect, lines: readonly WrittenLine[], emPx: number): WrittenLine[] {
  const chain: WrittenLine[] = [];
  for (const line of lines) {
    const above = unite(chain.length > 0 ? chain : [question]);
    const goesOn = overlapX(line, above) > -emPx / 2 && line.top - above.bottom < 2.5 * emPx;
    if (goesOn && heightOf(line) > 0.5 * emPx) chain.push(line);
  }
  return chain;
}

/** The working of an equation, or of a sum done step by step (脱式). Its last line is the answer. */
export function answerOfSteps(question: string, lines: readonly WrittenLine[]): Answer {
  const letters = forms.lettersOf(question);
  const unknown = /=./.test(question) ? /^[a-z]/.exec(letters)?.[0] : undefined;
  const isOpen = /[<>≤≥]/.test(question) || (unknown && /[²³]|\^|=.*=/s.test(question));
  const last = answerOf(lines.at(-1)!, isOpen ? forms.working(letters) : forms.result(unknown ? '' : question));
  const steps = lines.slice(0, -1).map((line) => bestOf(line, forms.working(letters)));
  const named = (text: string): string => (unknown && text && !isOpen ? `${unknown}=${text}` : text);
  return {
    ...last,
    text: named(last.text),
    alternatives: last.alternatives.map((each) => ({ ...each, text: named(each.text) })),
    rect: unite(lines),
    working: steps.every(({ text, probability }) => probability >= LEGIBLE && /[=<>≤≥]/.test(text))
      ? steps.map(({ text }) => text)
      : [],
  };
}

/** Column work ends on its result. It is known to be this sum's only if it starts from the sum's own numbers. */
function answerOfColumns(question: string, lines: readonly WrittenLine[]): Answer {
  const last = answerOf(lines.at(-1)!, forms.value(question));
  const operands = question.split(/[-+×=≈]/);
  const isOwn = operands.includes(bestOf(lines[0]!, forms.number).text) && !operands.includes(last.text);
  const hasOneStep = lines.length === 3 && !hasPartialProducts(question);
  return {
    ...last,
    rect: unite(lines),
    isAccountedFor:
      last.isAccountedFor && isOwn && (hasOneStep || (lines.length === 5 && hasPartialProducts(question))),
  };
}

export const hasPartialProducts = (question: string): boolean => /×[0.]*[1-9][0.]*[1-9]/.test(question);

/** Long division has its quotient on top and its remainder at the foot. */
function answerOfDivision(lines: readonly WrittenLine[]): Answer {
  const [quotient, remainder] = [answerOf(lines[0]!, forms.number), answerOf(lines.at(-1)!, forms.number)];
  const answer = remainder.text === '0' ? quotient : joinAnswers([quotient, remainder], '……');
  return { ...answer, rect: unite(lines), isAccountedFor: false };
}

const hasEquals = ({ looks }: WrittenLine): boolean =>
  looks.some(({ transcripts }) => /[=≈]/.test(transcripts[0]?.text ?? ''));

function answerBeside(question: string, line: WrittenLine, after?: WrittenLine): Answer {
  const [value, result] = [forms.value(question), forms.result(question)];
  const answer = answerOf(
    line,
    /[=≈]$/.test(question) ? value : (transcript) => result(transcript) ?? value(transcript),
  );
  // A sum of measures is answered with its unit.
  if (/\p{Script=Han}/u.test(question) && line.words) return { ...answer, ...line.words, alternatives: [] };
  if (after) {
    // The dots before a remainder are often too faint to see. Anything else that follows may be a correction.
    const more = answerOf(after, value);
    const hasRemainder = /^\d+÷\d+=?$/.test(question) && /^\d+$/.test(answer.text) && more.probability >= LEGIBLE;
    return {
      ...(hasRemainder ? joinAnswers([answer, more], '……') : answer.text ? answer : more),
      isAccountedFor: false,
    };
  }
  // With no equals sign at all it may be a note.
  return /[=≈]$/.test(question) || hasEquals(line) ? answer : { ...answer, isAccountedFor: false };
}

/** What is written beside a sum is its answer. The column work can only tell which reading of that is meant. */
function withColumnWork(written: Answer, worked: Answer): Answer {
  const twin = [written, ...written.alternatives].find(({ text }) => text === worked.text)?.probability ?? 0;
  if (worked.probability >= LEGIBLE && twin > (1 - worked.probability) / 10) {
    const probability = 1 - (1 - twin) * (1 - worked.probability);
    return { ...written, text: worked.text, probability, alternatives: [], isAccountedFor: true };
  }
  if (written.probability < LEGIBLE && worked.probability >= LEGIBLE) return { ...worked, isAccountedFor: false };
  return {
    ...written,
    alternatives: [...written.alternatives, { text: worked.text, probability: worked.probability }],
  };
}

/** A sum printed without a place for its answer is answered beside it or worked out under it. */
export function answerToSum(
  question: string,
  [beside, after]: readonly WrittenLine[],
  below: readonly WrittenLine[],
): Answer | null {
  const sign = /^[\d.]+([-+×÷])[\d.]+[=≈]?$/.exec(question)?.[1];
  const whole = (line: WrittenLine): WrittenLine => (takesFraction(question) && line.stacked) || line;
  if (sign && below.length >= 3 && below.filter(hasEquals).length < below.length / 2) {
    const worked = sign === '÷' ? answerOfDivision(below) : answerOfColumns(question, below);
    return beside ? withColumnWork(answerBeside(question, beside, after), worked) : worked;
  }
  const steps = [...new Set(below.map(whole))].filter((line) => line !== beside?.stacked);
  const written = beside && answerBeside(question, whole(beside), after);
  // Under the last equals sign may stand a stray stroke, or a line that went unread.
  const end = steps.findLastIndex(hasEquals) + 1;
  const [all, cut] = [steps, steps.slice(0, end)].map((lines) =>
    lines.length > 0 ? answerOfSteps(question, lines) : null,
  );
  const worked = cut && cut.probability > all!.probability ? { ...cut, isAccountedFor: false } : (all ?? null);
  if (!written || !worked) return written ?? worked;
  const isFinal = written.probability >= LEGIBLE && (/[=≈]$/.test(question) || hasEquals(beside));
  return isFinal || worked.probability < Math.min(LEGIBLE, written.probability) ? written : worked;
}
