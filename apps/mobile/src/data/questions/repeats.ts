import { derivedId, type Question, type QuestionEdit } from '@notebook/domain';

/** In the local state: the ids of questions that were saved unread, and so could not be compared with the notebook. */
export const UNCOMPARED_KEY = 'uncompared/1';

/** Of the attempt that a draft or a homework item becomes when it is counted as wrong again. */
export function repeatAttemptId(sourceId: string): string {
  return derivedId(sourceId, 'wrong again');
}

/** What a stored question takes from one that repeats it, so that nothing typed is lost. */
export function carriedOver(edit: QuestionEdit, stored: Question): QuestionEdit {
  const { subject, difficulty, correctAnswer, explanation, errorType, note, source, tags, pieces, answerPictures } =
    edit;
  const lacked =
    pieces?.filter(({ id, role }) => stored.pieces.every((own) => own.id !== id && own.role !== role)) ?? [];
  const lackedAnswers =
    answerPictures?.filter(({ imageKey }) => stored.answerPictures.every((own) => own.imageKey !== imageKey)) ?? [];
  return {
    ...(subject && { subject }),
    ...(difficulty && { difficulty }),
    ...(errorType && errorType !== 'unknown' && { errorType }),
    ...(source && !stored.source && { source }),
    ...(tags && { tags: [...new Set([...stored.tags, ...tags])] }),
    ...(lacked.length > 0 && { pieces: [...stored.pieces, ...lacked] }),
    ...(lackedAnswers.length > 0 && { answerPictures: [...stored.answerPictures, ...lackedAnswers] }),
    ...(correctAnswer && { correctAnswer }),
    ...(explanation && { explanation }),
    ...(note && !stored.note.includes(note) && { note: `${stored.note}\n${note}`.trim() }),
  };
}
