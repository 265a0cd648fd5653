import {
  changePieces,
  type Draft,
  type Language,
  type Piece,
  type Question,
  type QuestionEdit,
  textWith,
} from '@notebook/domain';
import { withPiecesRead } from '../../data/captures/review.ts';
import type { QuestionSummary, ReviewedDraft } from '../../data/index.ts';
import { withUnsavedEdit } from '../question/answer.ts';
import { takenOver } from '../question/pieces.ts';

type Edited = Pick<ReviewedDraft, 'draft' | 'edit'>;

/** A draft with its edit. */
export type Shown = Draft['content'] &
  Draft['images'] &
  Draft['extras'] &
  Pick<Question, 'note' | 'strokes' | 'answerPictures'>;

/** A text that nobody has written follows the pieces by itself. */
export function editOf(edited: Edited, drafts: readonly Draft[]): QuestionEdit {
  const edit = withPiecesRead(edited, drafts);
  const read = { ...edited.draft.content, ...edited.draft.extras };
  const text = textWith(read, edit.pieces ?? read.pieces);
  return text === read.text ? edit : { text, ...edit };
}

export function piecesOf({ draft, edit }: Edited): Piece[] {
  return edit.pieces ?? draft.extras.pieces;
}

export function splitOff(edited: Edited, piece: Piece, drafts: readonly Draft[]): QuestionEdit {
  const { text = edited.draft.content.text, pieces = piecesOf(edited) } = editOf(edited, drafts);
  return changePieces(
    { text, pieces },
    pieces.filter(({ id }) => id !== piece.id),
  );
}

export function shownOf(edited: Edited, drafts: readonly Draft[], language: Language): Shown {
  const { content, images, extras } = edited.draft;
  return withUnsavedEdit({ ...content, ...images, ...extras }, editOf(edited, drafts), language);
}

/** With what was entered on the drafts that are joined to it. Until Save that stays theirs, so a split gives it back. */
export function editToSave(
  head: Edited,
  all: readonly Edited[],
  drafts: readonly Draft[],
  language: Language,
): QuestionEdit {
  const shown = shownOf(head, drafts, language);
  const edit = { ...editOf(head, drafts) };
  for (const joined of shown.pieces.flatMap(({ id }) => all.filter(({ draft }) => draft.id === id))) {
    Object.assign(edit, takenOver({ ...shown, ...edit }, joined.edit));
  }
  return edit;
}

/** A draft that is a piece of another, or of a saved question, is no question of its own until it is split off. */
export function withoutJoined(
  reviewed: ReviewedDraft[],
  saved: readonly Pick<QuestionSummary, 'pieceIds'>[],
): ReviewedDraft[] {
  const joined = new Set([
    ...reviewed.flatMap(({ edit }) => edit.pieces ?? []).map(({ id }) => id),
    ...saved.flatMap(({ pieceIds }) => pieceIds),
  ]);
  return reviewed.filter(({ draft }) => !joined.has(draft.id));
}
