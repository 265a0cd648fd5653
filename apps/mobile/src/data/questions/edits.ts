import {
  checkedEdit,
  differingFields,
  editQuestion,
  type Instant,
  mergePictures,
  type Question,
  type QuestionEdit,
  stamp,
  textWith,
  withChangesCounted,
} from '@notebook/domain';
import { cleanEdit } from '../support/clean-edit.ts';
import { withoutContradicted } from './corrections.ts';

/** Of an edit that was not made just now, on the question as it is stored. */
export interface Origin {
  /** The question as its user saw it. The edit removes no picture that has been added since. */
  seen?: Question;
  /** When each field was typed. It beats no later edit. */
  editedAt?: Question['editedAt'];
}

/** Gives back the same object if the edit changes nothing. */
export function withEdit(question: Question, edit: QuestionEdit, now: Instant, { seen, editedAt }: Origin): Question {
  // Lists that were written earlier can no longer be refused for their length.
  const checked = checkedEdit(cleanEdit(edit), editedAt ? edit : (seen ?? question));
  const heldSince = (field: string): string => question.editedAt[field] ?? '';
  const stands = (field: string): boolean => !editedAt?.[field] || editedAt[field] > heldSince(field);
  const stamped = (record: Question, fields: string[]): Question =>
    fields.reduce((each, field) => stamp(each, [field], editedAt?.[field] ?? now), record);
  const typed: QuestionEdit = Object.fromEntries(Object.entries(checked).filter(([field]) => stands(field)));
  let { text = question.text } = typed;
  if (seen) {
    const version = withChangesCounted(stamped({ ...seen, ...checked, editedAt: {} }, Object.keys(checked)), seen);
    const { pieces, answerPictures } = mergePictures(question, version);
    Object.assign(typed, { pieces, answerPictures });
    text = textWith('text' in typed ? version : question, pieces);
  }
  const changed = differingFields<QuestionEdit>(typed, question, Object.keys(typed));
  if (question.deleted || changed.length === 0) return question;
  const edited = { ...editQuestion(withoutContradicted(question, { ...typed, text }), typed), text, updatedAt: now };
  return withChangesCounted(stamped(edited, changed.filter(stands)), question);
}
