import type { Language, Question, QuestionContent, QuestionEdit } from '@notebook/domain';
import { judge, solve } from '@notebook/marking';
import { withoutContradicted } from '../../data/index.ts';

export type Answer = Pick<Question, 'correctAnswer' | 'explanation' | 'answerSource'>;

/** What is stored comes first. Calculation fills the gaps, but never explains an answer that it disagrees with. */
export function answerOf(question: Answer & Pick<Question, 'text'>, language: Language): Answer {
  const { text, correctAnswer, explanation, answerSource } = question;
  const stored = { correctAnswer: correctAnswer.trim(), explanation: explanation.trim(), answerSource };
  const solution = stored.correctAnswer && stored.explanation ? null : solve(text, language);
  if (!solution) return stored;
  const worked = { ...stored, explanation: stored.explanation || solution.explanation };
  if (!stored.correctAnswer) return { ...worked, correctAnswer: solution.answer };
  return judge({ question: text, expected: '', given: correctAnswer }) === 'right' ? worked : stored;
}

/** What a form shows while `edit` is unsaved. What is calculated follows the text and the answer as they are corrected. */
export function withUnsavedEdit<Content extends QuestionContent>(
  content: Content,
  edit: QuestionEdit,
  language: Language,
): Content & Pick<Question, 'note' | 'strokes' | 'answerPictures'> {
  const kept = withoutContradicted(content, edit);
  const shown = { note: '', strokes: [], answerPictures: [], ...kept, ...edit };
  return kept === content ? shown : { ...shown, ...answerOf(shown, language), ...edit };
}

/** Whether a redo gives the very answer that put the question in the notebook. */
export function repeatsMistake({ myAnswer, subject }: Pick<Question, 'myAnswer' | 'subject'>, given: string): boolean {
  return judge({ question: '', expected: myAnswer, given, subject }) === 'right';
}
