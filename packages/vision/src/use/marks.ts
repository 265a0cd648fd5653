import { type Classification, type Language, type MarkedItem, MIN_CONFIDENCE } from '@notebook/domain';
import { demandsOf, type Grader, graderOf, instructionFrom, type Marking } from '@notebook/marking';
import { doubted, extentOf, LEGIBLE } from '../assemble/answers/answer.ts';
import type { Page, Part } from '../assemble/types.ts';
import { type FlatPage, runsOut } from '../flatten/index.ts';
import { grow, type Rect, toBox } from '../image/rects.ts';
import { splitWhere, sum } from '../lists.ts';
import { decide, type MarkAs, mayBeMisread } from './evidence.ts';
import { type Hand, handOn } from './own-hand.ts';

export interface MarkOptions {
  flat: FlatPage;
  textHeightPx: number;
  language: Language;
  classify(text: string): Pick<Classification, 'subject' | 'difficulty'>;
}

/** A key that agrees with a blind reading confirms it, so one this likely is offered to it. */
const WORTH_CHECKING = 0.4;
/** A question mark, a relation, or a space to fill. */
const ASKS = /[?？=≈<>≤≥_○□]|\( \)/;

type Outcome = Marking & Pick<MarkedItem, 'question' | 'detected' | 'mayBeMisread'>;
type Setting = MarkOptions & { hand: Hand };

/** Whether the photo has room for one more digit at either end, so that none can have been cut off. */
function isInView({ left, right, bottom }: Rect, { flat, textHeightPx }: Setting): boolean {
  const foot = bottom + textHeightPx / 4;
  return foot < flat.even.height && !runsOut(flat, grow({ left, right, top: foot, bottom: foot }, 0.6 * textHeightPx));
}

function outcomeOf(part: Part, instruction: string, setting: Setting): Outcome {
  const [question, { language, hand }] = [part.text, setting];
  const answer = part.answer && doubted(part.answer, isInView(part.answer.rect, setting));
  const graderFor = (asked: string): Grader => graderOf({ question: asked, instruction, language });
  const grade = graderFor(question);
  const asRead = grade(answer?.text ?? '', answer?.working);
  const markAs: MarkAs = (asked, written) =>
    asked !== question ? graderFor(asked)(written) : written === answer?.text ? asRead : grade(written);
  const decided = answer && decide({ ...part, answer: doubted(answer, isInView(part.rect, setting)) }, markAs, hand);
  if (decided) return { ...decided.marking, question: decided.question.text, detected: decided.answer.text };

  const isAsked = part.probability >= LEGIBLE;
  const detected = answer && answer.probability >= (asRead.expected ? LEGIBLE : WORTH_CHECKING) ? answer.text : '';
  const isRead = isAsked && detected !== '';
  const suspect = part.feedback.verdict === 'wrong' || (isRead && (asRead.correct === false || asRead.suspect));
  if (isRead && asRead.correct === null)
    return { ...asRead, question, detected, suspect, mayBeMisread: mayBeMisread(answer!, part.feedback) };
  const open = markAs(isAsked ? question : '', '');
  return { ...open, question, detected, suspect, unscored: answer ? 'not-recognised' : 'not-answered' };
}

/**
 * Words that are not understood may change what is asked, but not if most answers under them are right without them.
 * They may still change some, so they forbid any cross.
 */
function outcomesUnder(instruction: string, parts: readonly Part[], setting: Setting): Outcome[] {
  const heeding = parts.map((part) => outcomeOf(part, instruction, setting));
  const understood = demandsOf(instruction);
  if (understood === instruction) return heeding;
  const plain = heeding.map((own, at) => (own.expected ? own : outcomeOf(parts[at]!, understood, setting)));
  const lead = sum(plain, ({ correct, suspect }) => (correct ? 1 : -Number(correct === false || suspect)));
  return plain.map((outcome, at) => (lead >= 0 && outcome.correct ? outcome : heeding[at]!));
}

/** Marks every part of a page, in the page's order. */
export function marksOf(page: Page, options: MarkOptions): Map<Part, MarkedItem> {
  const size = options.flat.even;
  const boxOf = (rect: Rect): MarkedItem['box'] => toBox(grow(rect, options.textHeightPx / 4), size);
  const setting = { ...options, hand: handOn(page) };
  const items = new Map<Part, MarkedItem>();
  for (const { number: section, instruction: heading, questions } of page.sections) {
    const labels = new Map(questions.flatMap(({ number, parts }) => parts.map((part) => [part, number + part.number])));
    for (const parts of splitWhere([...labels.keys()], ([first], next) => first!.instruction !== next.instruction)) {
      const instruction = instructionFrom(heading, parts[0]!.instruction);
      for (const [at, { errorType, ...outcome }] of outcomesUnder(instruction, parts, setting).entries()) {
        const part = parts[at]!;
        items.set(part, {
          ...{ section, label: labels.get(part)!, instruction },
          ...outcome,
          ...options.classify(part.text),
          errorType: errorType.confidence >= MIN_CONFIDENCE ? errorType.value : 'unknown',
          box: boxOf(extentOf(part)),
          answerBox: part.answer && boxOf(part.answer.rect),
          numberBox: part.numberRect && toBox(part.numberRect, size),
        });
      }
    }
  }
  return items;
}

const isExercise = ({ section, label, instruction, question, expected, answerBox }: MarkedItem): boolean =>
  Boolean(section || label || instruction || expected || answerBox) || ASKS.test(question);

/** A page of prose that nobody numbered, asked about or answered, such as a notice, has nothing to grade. */
export const homeworkIn = (items: MarkedItem[]): MarkedItem[] => (items.some(isExercise) ? items : []);
