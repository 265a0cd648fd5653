import { MAX, type QuestionEdit } from '@notebook/domain';

/** In the local state: the ids of questions that were saved unread, and so could not be compared with the notebook. */
export const UNCOMPARED_KEY = 'uncompared/1';

/** What a stored question takes from one that repeats it, so that nothing typed is lost. */
export function carriedOver({ correctAnswer, explanation, note }: QuestionEdit, storedNote: string): QuestionEdit {
  return {
    ...(correctAnswer && { correctAnswer }),
    ...(explanation && { explanation }),
    ...(note && !storedNote.includes(note) && { note: `${storedNote}\n${note}`.trim().slice(0, MAX.textLength) }),
  };
}
