import type { Language, Question } from '@notebook/domain';
import { judge, solve } from '@notebook/marking';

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
