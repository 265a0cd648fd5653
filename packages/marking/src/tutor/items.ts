import { type Language, type MarkedItem, type QuestionContent, withInstruction } from '@notebook/domain';
import { remark } from '../mark.ts';

export function contentOfItem(item: MarkedItem): QuestionContent {
  const { subject, difficulty, errorType, question, detected, expected, explanation, answerSource, slip } = item;
  const answers = { myAnswer: detected, correctAnswer: expected, explanation, answerSource, slip };
  return { subject, difficulty, errorType, text: withInstruction(question, item.instruction), ...answers };
}

/** The tutor supplies the expected answer and marking compares. It does not overrule a key. */
export function withTutorAnswer<Item extends MarkedItem>(
  item: Item,
  answer: QuestionContent,
  language: Language,
): Item {
  if (item.answerSource !== 'none' || !answer.correctAnswer) return item;
  const classified = { ...item, subject: answer.subject, difficulty: answer.difficulty };
  const marked = remark(classified, { expected: answer.correctAnswer, expectedSource: 'tutor' }, language);
  return marked.answerSource === 'tutor' && answer.explanation
    ? { ...marked, explanation: answer.explanation }
    : marked;
}
