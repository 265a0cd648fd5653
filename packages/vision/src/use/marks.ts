import { type Classification, type Language, type MarkedItem, MIN_CONFIDENCE, type Size } from '@notebook/domain';
import { type Marking, mark } from '@notebook/marking';
import { LEGIBLE } from '../assemble/answers/answer.ts';
import type { Page, Part, Question, Section } from '../assemble/types.ts';
import { grow, type Rect, toBox, unite } from '../image/rects.ts';
import { type Lookalikes, lookalikesIn, mayBeMisread, standsAsCross, standsAsTick } from './evidence.ts';
import { instructionFrom } from './instruction.ts';

export interface MarkOptions {
  size: Size;
  textHeightPx: number;
  language: Language;
  classify(text: string): Pick<Classification, 'subject' | 'difficulty'>;
}

/** A part with its place on the page, and how it fares if all was read rightly. */
interface Attempt extends Required<Pick<MarkedItem, 'section' | 'label' | 'instruction'>> {
  part: Part;
  asRead: Marking;
}

function attemptAt(section: Section, question: Question, part: Part, language: Language): Attempt {
  const under = (instruction: string): Attempt => ({
    section: section.number,
    label: question.number + part.number,
    instruction,
    part,
    asRead: mark({
      question: part.text,
      instruction,
      answer: part.answer?.text ?? '',
      working: part.answer?.working,
      language,
    }),
  });
  const attempt = under(instructionFrom(section.instruction, part.instruction));
  // Unnumbered print over a question that has an instruction of its own is more often a title.
  const mayBeTitle = !section.number && part.instruction !== '';
  return mayBeTitle && attempt.asRead.answerSource === 'none' ? under(instructionFrom(part.instruction)) : attempt;
}

function verdictOn(
  { part, instruction, asRead }: Attempt,
  lookalikes: Lookalikes,
  language: Language,
): Marking & Pick<MarkedItem, 'detected' | 'mayBeMisread'> {
  const markAs = (question: string, answer: string): Marking => mark({ question, instruction, answer, language });
  const isRight = (question: string, answer: string): boolean => {
    const { correct } = markAs(question, answer);
    // A word problem has no known answer, so there it is enough that the pupil's sums hold.
    return correct ?? (!asRead.expected && question === part.text);
  };
  const stands = asRead.correct
    ? standsAsTick(part)
    : asRead.correct === false && standsAsCross(part, asRead.expected, isRight, lookalikes);
  if (stands) return { ...asRead, detected: part.answer!.text };

  const detected = part.answer && part.answer.probability >= LEGIBLE ? part.answer.text : '';
  const isAsked = part.probability >= LEGIBLE;
  const isRead = isAsked && detected !== '';
  const suspect = part.feedback.verdict === 'wrong' || (isRead && (asRead.correct === false || asRead.suspect));
  if (isRead && asRead.correct === null) return { ...asRead, detected, suspect, mayBeMisread: mayBeMisread(part) };
  const open = markAs(isAsked ? part.text : '', '');
  return { ...open, detected, suspect, unscored: part.answer ? 'not-recognised' : 'not-answered' };
}

/**
 * Marks every part of a page, in the page's order. What was written is settled before anything is calculated: the
 * comparison decides only whether to give a verdict or to ask.
 */
export function marksOf(page: Page, { size, textHeightPx, language, classify }: MarkOptions): Map<Part, MarkedItem> {
  const attempts = page.sections.flatMap((section) =>
    section.questions.flatMap((question) => question.parts.map((part) => attemptAt(section, question, part, language))),
  );
  const lookalikes = lookalikesIn(attempts.flatMap(({ part, asRead }) => (asRead.correct ? part.answer! : [])));
  const boxOf = (rect: Rect): MarkedItem['box'] => toBox(grow(rect, textHeightPx / 4), size);
  return new Map(
    attempts.map((attempt) => {
      const { part, section, label, instruction } = attempt;
      const { errorType, ...verdict } = verdictOn(attempt, lookalikes, language);
      const item: MarkedItem = {
        ...{ section, label, instruction, question: part.text },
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
