import { type Classification, type Language, type MarkedItem, MIN_CONFIDENCE, type Size } from '@notebook/domain';
import { demandsOf, instructionFrom, type Marking, mark } from '@notebook/marking';
import { extentOf, LEGIBLE } from '../assemble/answers/answer.ts';
import type { Page, Part, Section } from '../assemble/types.ts';
import { grow, type Rect, toBox } from '../image/rects.ts';
import { decide, mayBeMisread } from './evidence.ts';

export interface MarkOptions {
  size: Size;
  textHeightPx: number;
  language: Language;
  classify(text: string): Pick<Classification, 'subject' | 'difficulty'>;
}

/** A key that agrees with a blind reading confirms it, so one this likely is offered to it. */
const WORTH_CHECKING = 0.4;

/** A part with its place on the page, and how it fares if all was read rightly. */
interface Attempt extends Required<Pick<MarkedItem, 'section' | 'label' | 'instruction'>> {
  part: Part;
  /** As much of the instruction as marking is given. */
  heeded: string;
  asRead: Marking;
}

function attemptsIn(section: Section, language: Language): Attempt[] {
  const pairs = section.questions.flatMap((question) =>
    question.parts.map((part) => {
      const { text: answer = '', working } = part.answer ?? {};
      const instruction = instructionFrom(section.instruction, part.instruction);
      const under = (heeded: string): Attempt => ({
        ...{ section: section.number, label: question.number + part.number, instruction, part, heeded },
        asRead: mark({ question: part.text, instruction: heeded, answer, working, language }),
      });
      const whole = under(instruction);
      return { whole, plain: whole.asRead.expected ? whole : under(demandsOf(instruction)) };
    }),
  );
  // Words that are not understood may change what is asked, but not if the answers under them are right without them.
  const tallies = new Map(pairs.map(({ whole }) => [whole.instruction, { right: 0, wrong: 0 }]));
  for (const { instruction, asRead } of pairs.map(({ plain }) => plain))
    if (asRead.correct !== null) tallies.get(instruction)![asRead.correct ? 'right' : 'wrong']++;
  return pairs.map(({ whole, plain }) => {
    const { right, wrong } = tallies.get(whole.instruction)!;
    if (plain === whole || !plain.asRead.expected || right < Math.max(1, wrong)) return whole;
    // Such words may change only some of the answers, so they forbid any cross.
    return verdictOn(plain, language).correct ? plain : whole;
  });
}

function verdictOn(
  { part, heeded: instruction, asRead }: Attempt,
  language: Language,
): Marking & Pick<MarkedItem, 'question' | 'detected' | 'mayBeMisread'> {
  const { text: question, answer } = part;
  const markAs = (asked: string, written: string): Marking =>
    asked === question && written === (answer?.text ?? '')
      ? asRead
      : mark({ question: asked, instruction, answer: written, language });
  const decided = answer && decide({ ...part, answer }, markAs);
  if (decided) return { ...decided.marking, question: decided.question.text, detected: decided.answer.text };

  const isAsked = part.probability >= LEGIBLE;
  const detected = answer && answer.probability >= (asRead.expected ? LEGIBLE : WORTH_CHECKING) ? answer.text : '';
  const isRead = isAsked && detected !== '';
  const suspect = part.feedback.verdict === 'wrong' || (isRead && (asRead.correct === false || asRead.suspect));
  if (isRead && asRead.correct === null)
    return { ...asRead, question, detected, suspect, mayBeMisread: mayBeMisread(part) };
  const open = markAs(isAsked ? question : '', '');
  return { ...open, question, detected, suspect, unscored: answer ? 'not-recognised' : 'not-answered' };
}

/** Marks every part of a page, in the page's order. */
export function marksOf(page: Page, { size, textHeightPx, language, classify }: MarkOptions): Map<Part, MarkedItem> {
  const attempts = page.sections.flatMap((section) => attemptsIn(section, language));
  const boxOf = (rect: Rect): MarkedItem['box'] => toBox(grow(rect, textHeightPx / 4), size);
  return new Map(
    attempts.map((attempt) => {
      const { part, section, label, instruction } = attempt;
      const { errorType, ...verdict } = verdictOn(attempt, language);
      const item: MarkedItem = {
        ...{ section, label, instruction },
        ...verdict,
        ...classify(part.text),
        errorType: errorType.confidence >= MIN_CONFIDENCE ? errorType.value : 'unknown',
        box: boxOf(extentOf(part)),
        answerBox: part.answer && boxOf(part.answer.rect),
        numberBox: part.numberRect && toBox(part.numberRect, size),
      };
      return [part, item];
    }),
  );
}
