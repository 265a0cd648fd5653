import {
  type AnswerSource,
  type ErrorType,
  type Guess,
  type Language,
  type MarkedItem,
  MIN_CONFIDENCE,
  type Subject,
} from '@notebook/domain';
import { cleanAnswer, linesOf, remainderIn } from './answers/read-answer.ts';
import type { Verdict } from './answers/setting.ts';
import { judgeUnsolved, judgeWritten } from './judge.ts';
import { analyse, sayIn, verdictOn } from './kinds/analyse.ts';
import { judgeByFilling } from './kinds/blanks.ts';
import { withRemainderBelow } from './kinds/remainder.ts';
import { typeset, withSuperscripts } from './maths/print.ts';
import { attempt } from './maths/undecidable.ts';
import type { Problem } from './problem.ts';
import { errorTypeOf, type Slip, slipAdvice } from './slips/slips.ts';
import { firstWrongLine, type WrongLine } from './slips/wrong-line.ts';
import { solutionOf } from './solve.ts';
import { type Question, readQuestion } from './text/read-question.ts';
import { BENDS_ARITHMETIC } from './text/wording.ts';

export interface Submission {
  question: string;
  /** The heading that the question stands under. One that is not understood leaves the item unscored. */
  instruction?: string | undefined;
  /** What the pupil wrote: the answer alone, or every line with the answer last. */
  answer: string;
  /** Lines of working that `answer` does not hold. */
  working?: readonly string[] | undefined;
  /** From a key, a tutor or the user. Calculation overrules it. */
  expected?: string | undefined;
  /** Where `expected` came from; a key unless stated. */
  expectedSource?: AnswerSource | undefined;
  subject?: Subject | undefined;
  language: Language;
}

export interface Marking
  extends Pick<MarkedItem, 'expected' | 'correct' | 'unscored' | 'explanation' | 'answerSource'> {
  suspect: boolean;
  slip: Slip | null;
  errorType: Guess<ErrorType>;
}

const NO_GUESS: Guess<ErrorType> = { value: 'unknown', confidence: 0 };
const MISCALCULATED: Guess<ErrorType> = { value: 'calculation', confidence: 0.65 };

/** A leading 3 may be the item's number or part of the sum. What is right either way is not marked wrong. */
function isRightOnOtherReading({ question: text, instruction, answer, language }: Submission): boolean {
  const other = text.replace(/^ *([1-9]\d?)([.．] ?|[ 、])(?=\d)/m, (_, number, gap) =>
    gap.length > 1 ? `${number}.` : '',
  );
  if (other === text) return false;
  const question = readQuestion(other, instruction);
  const problem = analyse(question, language);
  return problem !== null && judgeWritten(answer, (given) => verdictOn(problem, question, given)).verdict === 'right';
}

interface Finding extends Pick<Marking, 'expected' | 'answerSource'> {
  verdict: Verdict;
  steps(): string;
  slip: Slip | null;
}

function byCalculation(problem: Problem, question: Question, submission: Submission): Finding {
  const judged = judgeWritten(submission.answer, (given) => verdictOn(problem, question, given));
  const found = judged.verdict === 'wrong' ? attempt(() => problem.slipIn?.(judged.given) ?? null) : null;
  // Right working that stops short of a result may have lost its last line to the camera.
  const stopsShort =
    found === 'wrong-form' && /^(?!.*[a-z]).+[-+×÷]./.test(judged.given) && linesOf(submission.answer).length > 1;
  const isDoubtful = judged.verdict === 'wrong' && (stopsShort || isRightOnOtherReading(submission));
  const [verdict, slip] = isDoubtful ? (['unsure', null] as const) : [judged.verdict, found];
  const steps = (): string => solutionOf(problem).explanation;
  return { verdict, expected: withSuperscripts(problem.answer), answerSource: 'calculation', steps, slip };
}

function byExpected(
  question: Question,
  { answer, expected = '', expectedSource = 'key', subject, language }: Submission,
): Finding {
  const filling = judgeByFilling(question.parts, cleanAnswer(answer));
  return {
    verdict: judgeUnsolved(expected, answer, question, subject),
    expected: expected.trim(),
    answerSource: expected.trim() ? expectedSource : 'none',
    steps: () =>
      filling?.verdict === 'wrong' ? typeset(filling.line) + sayIn(language)(' 不成立。', ' is false.') : '',
    slip: null,
  };
}

/** The slip inside a sum that is false in itself, such as a missed carry in 36+27=53. */
function slipInSum(sum: string): Slip | null {
  const [asked, given = ''] = sum.split('=');
  const question = readQuestion(`${asked}=`);
  const problem = analyse(question, 'en');
  return problem && verdictOn(problem, question, given) === 'wrong' && /^[\d./]+$/.test(given)
    ? attempt(() => problem.slipIn?.(given) ?? null)
    : null;
}

/** Questions under which a result may be rounded in any way, with = written or read for ≈. */
const INVITES_ROUNDING = /大约|估|保留|精确到|近似|够[吗不]|about how|estimat|approximat|nearest/i;

/** 308×25=7600 is wrong whatever the question, unless the pupil went on to another answer without it. */
function decidesAlone(line: WrongLine, lines: readonly string[], question: Question, { subject }: Submission): boolean {
  const { heading, text, options, demands } = question;
  const isScratch = options.length > 0 || demands.trueOrFalse || subject === 'chinese' || subject === 'english';
  const isInvited = [BENDS_ARITHMETIC, INVITES_ROUNDING].some((words) => words.test(heading + text));
  if (!line.isCertain || isScratch || isInvited || text.includes(line.text)) return false;
  const numbersIn = (written: string): string[] => written.match(/\d+(?:\.\d+)?/g) ?? [];
  const later = lines.slice(line.number);
  const result = numbersIn(line.text.split('=').at(-1)!)[0]!;
  return later.every((each) => /^(?:=|答\D*$)/.test(each)) || numbersIn(later.join('\n')).includes(result);
}

function markingOf(question: Question, problem: Problem | null, submission: Submission): Marking {
  const { answer, working = [], language } = submission;
  const {
    verdict: found,
    steps,
    ...finding
  } = problem ? byCalculation(problem, question, submission) : byExpected(question, submission);

  const lines = linesOf([...working, answer].join('\n'));
  const hasWorking = lines.length > (problem ? 1 : 0);
  const line = found !== 'right' && hasWorking ? firstWrongLine(lines, problem) : null;
  const isAnswered = cleanAnswer(answer) !== '';
  const verdict = !problem && isAnswered && line && decidesAlone(line, lines, question, submission) ? 'wrong' : found;
  // A line that is seen to be wrong outweighs a near miss in the final number.
  const isLineToBlame =
    line && (!finding.slip || (errorTypeOf(finding.slip).value === 'careless' && line.number < lines.length));
  const slip = isLineToBlame ? (line.standsAlone && slipInSum(line.text)) || 'wrong-line' : finding.slip;
  const pointer =
    line &&
    sayIn(language)(`你的第 ${line.number} 行开始出错：`, `Your working first goes wrong on line ${line.number}: `) +
      typeset(line.text);
  const unscored = isAnswered ? 'needs-checking' : 'not-answered';
  const unexplained = problem && verdict === 'wrong' ? MISCALCULATED : NO_GUESS;
  return {
    ...finding,
    correct: verdict === 'unsure' ? null : verdict === 'right',
    unscored: verdict === 'unsure' ? unscored : null,
    suspect: verdict === 'unsure' && line !== null,
    slip,
    errorType: slip ? errorTypeOf(slip) : unexplained,
    get explanation() {
      return [steps(), pointer, slip && slipAdvice(slip, language)].filter(Boolean).join('\n');
    },
  };
}

export type Grader = (answer: string, working?: readonly string[]) => Marking;

/** For trying many answers to one question, which is solved once. An explanation is written only when it is read. */
export function graderOf(asked: Omit<Submission, 'answer' | 'working'>): Grader {
  const read = readQuestion(asked.question, asked.instruction);
  const solved = analyse(read, asked.language);
  return (written, working = []) => {
    const submission = { ...asked, answer: withRemainderBelow(read.parts, written, working), working };
    if (!remainderIn(cleanAnswer(submission.answer))) return markingOf(read, solved, submission);
    // A pupil who writes a remainder is shown the division that way.
    const question = { ...read, demands: { ...read.demands, remainder: true } };
    return markingOf(question, analyse(question, asked.language), submission);
  };
}

/** Marks one item: by calculation where that decides it, else against `expected`, else by the pupil's own sums. */
export const mark = (written: Submission): Marking => ({ ...graderOf(written)(written.answer, written.working) });

export interface Correction extends Pick<Submission, 'expected' | 'expectedSource'> {
  question?: string | undefined;
  detected?: string | undefined;
}

/** Marks an item again after its reading was corrected, or a key or tutor supplied its answer. */
export function remark<Item extends MarkedItem>(item: Item, change: Correction, language: Language): Item {
  const { question = item.question, detected = item.detected } = change;
  // A calculated answer belongs to the old reading of the question, so it is never carried over.
  const kept =
    item.answerSource === 'calculation' ? {} : { expected: item.expected, expectedSource: item.answerSource };
  const { expected, expectedSource } = change.expected === undefined ? kept : change;
  // A doubtful reading stays unscored until someone says what was written.
  const isUnread = item.unscored === 'not-recognised' && change.detected === undefined;
  const { instruction, subject } = item;
  const markAs = (answer: string): Marking =>
    mark({ question, instruction, answer, expected, expectedSource, subject, language });
  const asRead = markAs(isUnread ? '' : detected);
  const mayBeMisread = item.mayBeMisread && change.detected === undefined;
  const marking: Marking =
    mayBeMisread && asRead.correct === false ? { ...markAs(''), unscored: 'needs-checking', suspect: true } : asRead;
  const keepsTutorsWords =
    marking.answerSource !== 'calculation' && item.answerSource === 'tutor' && marking.expected === item.expected;
  const earlierType =
    marking.correct !== true && detected === item.detected && question === item.question ? item.errorType : 'unknown';
  return {
    ...item,
    ...marking,
    ...(item.mayBeMisread && { mayBeMisread }),
    question,
    detected,
    unscored: isUnread ? 'not-recognised' : marking.unscored,
    suspect: isUnread ? item.suspect === true : marking.suspect,
    explanation: keepsTutorsWords ? item.explanation : marking.explanation,
    errorType: marking.errorType.confidence >= MIN_CONFIDENCE ? marking.errorType.value : earlierType,
  };
}
