import { type Classification, type Language, type MarkedItem, MIN_CONFIDENCE, type Size } from '@notebook/domain';
import { demandsOf, instructionFrom, type Marking, mark } from '@notebook/marking';
import { LEGIBLE } from '../assemble/answers/answer.ts';
import type { Page, Part, Section } from '../assemble/types.ts';
import { grow, type Rect, toBox, unite } from '../image/rects.ts';
import { mayBeMisread, weigh } from './evidence.ts';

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
  asRead: Marking;
}

function attemptsIn(section: Section, language: Language): Attempt[] {
  const under = (part: Part, instruction: string): Pick<Attempt, 'part' | 'instruction' | 'asRead'> => {
    const { text: answer = '', working } = part.answer ?? {};
    return { part, instruction, asRead: mark({ question: part.text, instruction, answer, working, language }) };
  };
  const attempts = section.questions.flatMap((question) =>
    question.parts.map((part) => {
      const printed = under(part, instructionFrom(section.instruction, part.instruction));
      const plain = printed.asRead.expected ? printed : under(part, demandsOf(printed.instruction));
      return { label: question.number + part.number, printed, plain: plain.asRead.expected ? plain : printed };
    }),
  );
  // Words that are not understood may change what is asked, but not if the answers under them are right without them.
  const balances = new Map<string, number>();
  for (const { printed, plain } of attempts) {
    const gain = plain.asRead.correct === null ? 0 : plain.asRead.correct ? 2 : -1;
    balances.set(printed.instruction, (balances.get(printed.instruction) ?? 0) + gain);
  }
  return attempts.map(({ label, printed, plain }) => ({
    ...{ section: section.number, label },
    ...(balances.get(printed.instruction)! > 0 ? plain : printed),
  }));
}

function verdictOn(
  { part, instruction, asRead }: Attempt,
  language: Language,
): Marking & Pick<MarkedItem, 'question' | 'detected' | 'mayBeMisread'> {
  const { text: question, answer } = part;
  const markAs = (asked: string, written: string): Marking =>
    asked === question && written === (answer?.text ?? '')
      ? asRead
      : mark({ question: asked, instruction, answer: written, language });
  const decided = answer && weigh({ ...part, answer }, markAs);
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
        box: boxOf(unite([part.rect, part.answer?.rect ?? part.rect])),
        answerBox: part.answer && boxOf(part.answer.rect),
        numberBox: part.numberRect && toBox(part.numberRect, size),
      };
      return [part, item];
    }),
  );
}
