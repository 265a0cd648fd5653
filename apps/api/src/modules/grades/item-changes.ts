import type { ItemCorrection, Language, QuestionContent } from '@notebook/domain';
import { remark } from '@notebook/marking';
import { withTutorAnswer } from '@notebook/vision/tutor-items';
import type { Item } from './records.ts';

function withUserVerdict(item: Item, correct: boolean): Item {
  return { ...item, correct, unscored: null, markedByUser: true, ...(correct && { slip: null }) };
}

/** A changed reading is marked afresh, so a verdict that the user gave on the old one lapses. */
export function correctItem(item: Item, { correct, ...reading }: ItemCorrection, language: Language): Item {
  const { question = item.question, detected = item.detected } = reading;
  // Confirming a doubtful reading as it stands is news too.
  const isConfirmed = reading.detected !== undefined && item.unscored === 'not-recognised';
  const isReread = question !== item.question || detected !== item.detected || isConfirmed;
  const marked = isReread ? { ...item, ...remark(item, reading, language), markedByUser: false } : item;
  return correct === undefined ? marked : withUserVerdict(marked, correct);
}

/** The tutor's answer is shown either way, but it does not overrule the user. */
export function tutorItem(item: Item, answer: QuestionContent, language: Language): Item {
  const marked = withTutorAnswer(item, answer, language);
  return item.markedByUser ? withUserVerdict(marked, item.correct === true) : marked;
}
