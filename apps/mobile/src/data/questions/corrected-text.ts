import type { Question, QuestionContent } from '@notebook/domain';
import { solve } from '@notebook/marking';
import { deepEqual } from 'rxdb';

/**
 * What was calculated from a misread text does not hold for the corrected one, and is emptied: wherever an answer is
 * missing, the screens calculate it from the text. Gives back the same object if nothing lapses.
 */
export function withoutStaleAnswer<Content extends QuestionContent & Partial<Pick<Question, 'editedFields'>>>(
  content: Content,
  text = content.text,
): Content {
  if (content.answerSource !== 'calculation' || text === content.text) return content;
  if (deepEqual(solve(text, 'en'), solve(content.text, 'en'))) return content;
  const explanation = content.editedFields?.includes('explanation') ? content.explanation : '';
  return { ...content, correctAnswer: '', explanation, answerSource: 'none', slip: null };
}
