import type { Piece, Question } from '@notebook/domain';
import type { QuestionService } from '../../data/index.ts';
import { joinedWith } from '../question/pieces.ts';

/** Makes `other` a piece of `question`. Another phone may have changed or deleted either while the user was choosing. */
export async function joinSaved(
  questions: QuestionService,
  question: Question,
  other: Question,
  piece: Piece,
): Promise<void> {
  const [latest = other] = await questions.get([other.id]);
  if ((await questions.get([question.id])).length === 0) return;
  await questions.edit(question.id, joinedWith(question, latest, piece), question);
  await questions.remove([other.id], latest);
}
