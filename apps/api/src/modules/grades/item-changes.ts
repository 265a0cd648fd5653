import type { ItemCorrection, Language, QuestionContent } from '@notebook/domain';
import { remark } from '@notebook/marking';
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

export function contentOfItem(item: Item): QuestionContent {
  const { subject, difficulty, errorType, question, detected, expected, explanation, answerSource, slip } = item;
  const answers = { myAnswer: detected, correctAnswer: expected, explanation, answerSource, slip };
  return { subject, difficulty, errorType, text: question, ...answers };
}

/** The tutor supplies the expected answer and marking compares. It overrules neither a key nor the user. */
export function withTutorAnswer(item: Item, answer: QuestionContent, language: Language): Item {
  if (item.answerSource !== 'none' || !answer.correctAnswer) return item;
  const classified = { ...item, subject: answer.subject, difficulty: answer.difficulty };
  const marked = {
    ...item,
    ...remark(classified, { expected: answer.correctAnswer, expectedSource: 'tutor' }, language),
  };
  if (marked.answerSource === 'tutor' && answer.explanation) marked.explanation = answer.explanation;
  return item.markedByUser ? withUserVerdict(marked, item.correct === true) : marked;
}
