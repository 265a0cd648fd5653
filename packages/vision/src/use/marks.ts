import { type Classification, type Language, type MarkedItem, MIN_CONFIDENCE, type Size } from '@notebook/domain';
import { type Marking, mark } from '@notebook/marking';
import { LEGIBLE } from '../assemble/answers/answer.ts';
import type { Page, Part } from '../assemble/types.ts';
import { grow, type Rect, toBox, unite } from '../image/rects.ts';
import { lookalikesIn, standsAsCross, standsAsTick } from './evidence.ts';

export interface MarkOptions {
  size: Size;
  textHeightPx: number;
  language: Language;
  classify(text: string): Pick<Classification, 'subject' | 'difficulty'>;
}

/**
 * Marks every part of a page, in the page's order. What was written is settled before anything is calculated: the
 * comparison decides only whether to give a verdict or to ask.
 */
export function marksOf(page: Page, { size, textHeightPx, language, classify }: MarkOptions): Map<Part, MarkedItem> {
  const attempts = page.sections.flatMap((section) =>
    section.questions.flatMap((question) =>
      question.parts.map((part) => {
        const instruction = `${section.instruction} ${part.instruction}`.trim();
        const markAs = (answer: string, working?: string[]): Marking =>
          mark({ question: part.text, instruction, answer, working, language });
        const place = { section: section.number, label: question.number + part.number, instruction };
        return { part, place, markAs, asRead: markAs(part.answer?.text ?? '', part.answer?.working) };
      }),
    ),
  );
  const lookalikes = lookalikesIn(attempts.flatMap(({ part, asRead }) => (asRead.correct ? part.answer! : [])));
  const boxOf = (rect: Rect): MarkedItem['box'] => toBox(grow(rect, textHeightPx / 4), size);

  return new Map(
    attempts.map(({ part, place, markAs, asRead }) => {
      const { answer } = part;
      const isRight = (text: string): boolean => markAs(text).correct === true;
      const stands = asRead.correct
        ? standsAsTick(part)
        : asRead.correct === false && standsAsCross(part, isRight, lookalikes);
      const isAsked = stands || part.probability >= LEGIBLE;
      const isRead = stands || (answer !== null && answer.probability >= LEGIBLE);
      const isWithheld = !stands && asRead.correct !== null;
      const { errorType, ...marking } = isRead && !isWithheld ? asRead : markAs('');
      const item: MarkedItem = {
        ...place,
        question: part.text,
        detected: isRead ? answer!.text : '',
        ...marking,
        ...(!isAsked && { expected: '', explanation: '', answerSource: 'none' }),
        ...(answer && !stands && { unscored: isRead && isAsked ? 'needs-checking' : 'not-recognised' }),
        suspect:
          !stands &&
          (part.feedback.verdict === 'wrong' || (isRead && isAsked && (asRead.correct === false || asRead.suspect))),
        ...classify(part.text),
        errorType: errorType.confidence >= MIN_CONFIDENCE ? errorType.value : 'unknown',
        box: boxOf(unite([part.rect, answer?.rect ?? part.rect])),
        answerBox: answer && boxOf(answer.rect),
      };
      return [part, isWithheld ? { ...item, unscored: 'not-recognised' } : item];
    }),
  );
}
