import { classify, type Language, MAX, type QuestionContent } from '@notebook/domain';
import { mark } from '@notebook/marking';
import type { Classifier } from '../classifier/index.ts';

/** A question and its answer as read, with all that calculation and the classifier can add. */
export function contentOf(
  printed: string,
  written: string,
  language: Language,
  classifier: Classifier,
): QuestionContent {
  const [text, myAnswer] = [printed.slice(0, MAX.textLength), written.slice(0, MAX.answerLength)];
  const guesses = classifier(text);
  const marking = mark({ question: text, answer: myAnswer, subject: guesses.subject.value, language });
  return {
    ...classify({
      subject: marking.answerSource === 'calculation' ? { value: 'math', confidence: 1 } : guesses.subject,
      difficulty: guesses.difficulty,
      errorType: marking.errorType,
    }),
    text,
    myAnswer,
    correctAnswer: marking.expected.slice(0, MAX.answerLength),
    explanation: marking.explanation.slice(0, MAX.textLength),
    answerSource: marking.answerSource,
    slip: marking.slip,
  };
}
