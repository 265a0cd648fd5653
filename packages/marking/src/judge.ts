import type { Subject } from '@notebook/domain';
import { compareAnswers } from './answers/compare.ts';
import { cleanAnswer, finalAnswerOf } from './answers/read-answer.ts';
import type { Verdict } from './answers/setting.ts';
import { analyse, verdictOn } from './kinds/analyse.ts';
import { judgeByFilling } from './kinds/blanks.ts';
import { type Question, readQuestion } from './text/read-question.ts';

export interface Attempted {
  question: string;
  instruction?: string | undefined;
  /** The stored answer; may be empty. */
  expected: string;
  given: string;
  subject?: Subject | undefined;
}

/** The one number in a closing sentence such as 答：一共有15朵。 */
function numberInSentence(written: string): string {
  const sentence = /(?:^|\s)答 ?[:：](.{1,80})$/.exec(written.trim())?.[1] ?? '';
  const [, before = '', amount = ''] = /^([\u4e00-\u9fff, ]*)(\d[\d./]*[^\d,]{0,4})$/.exec(cleanAnswer(sentence)) ?? [];
  return /[不没负]|零下/.test(before) ? '' : amount;
}

/** Judges what was written as it stands, then as working that ends on an answer, then by its closing sentence. */
export function judgeWritten(
  written: string,
  verdictFor: (given: string) => Verdict,
): { verdict: Verdict; given: string } {
  const final = cleanAnswer(finalAnswerOf(written));
  const isWorking = /[\r\n]/.test(written.trim()) && /[=＝<>≤≥].*\S/.test(written);
  for (const given of new Set([isWorking ? '' : cleanAnswer(written), final, numberInSentence(written)])) {
    const verdict = given ? verdictFor(given) : 'unsure';
    if (verdict !== 'unsure') return { verdict, given };
  }
  return { verdict: 'unsure', given: final };
}

/** The verdict against an answer that came from a key, a tutor or the user. */
function judgeAgainst(expected: string, written: string, question: Question, subject: Subject | undefined): Verdict {
  const wanted = cleanAnswer(expected);
  if (wanted && wanted === cleanAnswer(written)) return 'right';

  return judgeWritten(written, (given) => compareAnswers(wanted, given, { question, subject, calculated: false }))
    .verdict;
}

/** For a question with no single calculated answer. Any numbers that make □+□=10 true are right. */
export function judgeUnsolved(
  expected: string,
  written: string,
  question: Question,
  subject: Subject | undefined,
): Verdict {
  const verdict = judgeByFilling(question.parts, cleanAnswer(written))?.verdict ?? 'unsure';
  return verdict === 'unsure' ? judgeAgainst(expected, written, question, subject) : verdict;
}

/**
 * Judges a typed answer. Where the stored answer disagrees with calculation, either it or the question's text is
 * at fault, so a verdict stands only when both give it.
 */
export function judge({ question: text, instruction, expected, given, subject }: Attempted): Verdict {
  const question = readQuestion(text, instruction);
  const problem = analyse(question, 'en');
  if (!problem) return judgeUnsolved(expected, given, question, subject);
  const calculate = (written: string): Verdict =>
    judgeWritten(written, (each) => verdictOn(problem, question, each)).verdict;
  const calculated = calculate(given);
  if (!expected.trim() || calculate(expected) === 'right') return calculated;
  return calculated === judgeAgainst(expected, given, question, subject) ? calculated : 'unsure';
}
