import { type Classification, MAX, type MarkedItem, type QuestionContent, withInstruction } from '@notebook/domain';
import { bearsOnAnswer, bodyOf, instructionFrom } from '@notebook/marking';
import type { Part } from '../assemble/types.ts';
import type { Excerpt } from './excerpts.ts';

export interface ContentSource {
  /** The same marks that Homework mode gives. */
  items: ReadonlyMap<Part, MarkedItem>;
  classify(text: string): Pick<Classification, 'subject' | 'difficulty'>;
}

/** A heading goes with a question that it says something about, or that is nothing without it. */
function instructionOf({ instruction: heading, number, parts }: Excerpt, items: ContentSource['items']): string {
  const instruction = instructionFrom(heading);
  const standsAlone = number !== '' || parts.some((part) => items.get(part)?.answerSource === 'calculation');
  return standsAlone && !bearsOnAnswer(instruction) ? '' : bodyOf(instruction);
}

/** An excerpt's words, with the answers and explanations of all its parts. */
export function contentOf(excerpt: Excerpt, { items, classify }: ContentSource): QuestionContent {
  const text = withInstruction(excerpt.text, instructionOf(excerpt, items)).slice(0, MAX.textLength);
  const marked = excerpt.parts.flatMap((part) => (items.has(part) ? { ...items.get(part)!, number: part.number } : []));
  const ofEach = (field: 'detected' | 'expected' | 'explanation', between: string): string =>
    marked
      .flatMap((item) => (item[field] ? `${marked.length > 1 ? item.number : ''}${item[field]}` : []))
      .join(between);
  const isSolved = marked.length > 0 && marked.every(({ answerSource }) => answerSource === 'calculation');
  const firstWrong = marked.find(({ correct }) => correct === false);
  return {
    ...classify(text),
    ...(isSolved && { subject: 'math' }),
    text,
    myAnswer: ofEach('detected', '；').slice(0, MAX.answerLength),
    correctAnswer: isSolved ? ofEach('expected', '；').slice(0, MAX.answerLength) : '',
    explanation: ofEach('explanation', '\n').slice(0, MAX.textLength),
    answerSource: isSolved ? 'calculation' : 'none',
    errorType: firstWrong?.errorType ?? 'unknown',
    slip: firstWrong?.slip ?? null,
  };
}
