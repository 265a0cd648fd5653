import type { Question, QuestionContent, QuestionEdit } from '@notebook/domain';
import { judge, solve } from '@notebook/marking';
import { deepEqual } from 'rxdb';

type Correctable = QuestionContent & Partial<Pick<Question, 'editedFields'>>;

/** An explanation that the user wrote stays. */
function withoutWorking<Content extends Correctable>(content: Content): Content {
  return {
    ...content,
    explanation: content.editedFields?.includes('explanation') ? content.explanation : '',
    slip: null,
  };
}

function isOtherAnswer({ text, correctAnswer, subject }: QuestionContent, answer: string): boolean {
  if (!correctAnswer || answer === correctAnswer) return false;
  const verdict = judge({ question: text, expected: correctAnswer, given: answer, subject });
  return verdict === 'unsure' ? !answer.includes(correctAnswer) : verdict === 'wrong';
}

/**
 * Empties what a correction contradicts: an answer that was calculated from a misread text, and working that leads to
 * another answer than the user's. The screens calculate what is missing. Gives back the same object if nothing lapses.
 */
export function withoutContradicted<Content extends Correctable>(
  content: Content,
  { text = content.text, correctAnswer = content.correctAnswer }: QuestionEdit,
): Content {
  const isRetyped = content.answerSource === 'calculation' && text !== content.text;
  if (isRetyped && !deepEqual(solve(text, 'en'), solve(content.text, 'en'))) {
    return { ...withoutWorking(content), correctAnswer: '', answerSource: 'none' };
  }
  return isOtherAnswer(content, correctAnswer) ? withoutWorking(content) : content;
}

export function typedIn(question: Question): Partial<Question> {
  return Object.fromEntries(Object.entries(question).filter(([field]) => field in question.editedAt));
}

/** A later reading, as far as it goes with what the user has typed on the question. */
export function agreeingWith(question: Question, content: QuestionContent): Partial<Question> {
  const typed = typedIn(question);
  // A typed text that calculation cannot answer may be only a name for the question, which the reading then answers.
  const text = typed.text && solve(typed.text, 'en') ? typed.text : undefined;
  const read = withoutContradicted(content, { text, correctAnswer: typed.correctAnswer });
  return { ...read, ...('correctAnswer' in typed && { answerSource: question.answerSource }), ...typed };
}
