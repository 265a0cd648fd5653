import { type Piece, type Question, type QuestionEdit, withPiece } from '@notebook/domain';
import { type ReactElement, useState } from 'react';
import { reviewOf, useData, useDrafts, withChange, withReviewed } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import type { QuestionTarget } from '../../navigation/routes.ts';
import { LoadingState, Screen } from '../../ui/index.ts';
import { WithQuestion } from '../question/with-question.tsx';
import { piecesOf, shownOf } from './joins.ts';
import { useReviewState } from './use-review-state.ts';

export interface Editable {
  question: Pick<Question, 'id' | 'captureId' | 'text' | 'pieces' | 'answerPictures'>;
  edit(edit: QuestionEdit): Promise<void>;
  /** In every question that shares the piece. */
  changePiece(piece: Piece): Promise<void>;
}

interface WithTargetProps<Target = QuestionTarget> {
  target: Target;
  outlastsDelete?: boolean;
  children(editable: Editable): ReactElement;
}

/** Lets one screen work on a saved question and on a draft alike. */
export function WithTarget({ target, outlastsDelete, children }: WithTargetProps): ReactElement {
  const { questions } = useData();
  if ('draftId' in target) return <WithDraft target={target}>{children}</WithDraft>;
  const { changePiece } = questions;
  return (
    <WithQuestion {...target} outlastsDelete={outlastsDelete}>
      {(question) => children({ question, edit: (edit) => questions.edit(question.id, edit, question), changePiece })}
    </WithQuestion>
  );
}

function WithDraft({ target, children }: WithTargetProps<{ captureId: string; draftId: string }>): ReactElement {
  const { captureId, draftId: id } = target;
  const language = useLanguage();
  const drafts = useDrafts(captureId);
  const [state, update] = useReviewState(captureId);
  const reviewed = drafts && reviewOf(state, drafts).find(({ draft }) => draft.id === id);
  // A reading may replace the draft meanwhile. The edit then passes to the one in its place.
  const [seen, setSeen] = useState(reviewed);
  if (reviewed && !seen) setSeen(reviewed);
  const shown = reviewed ?? seen;
  if (!shown) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return children({
    question: { ...shownOf(shown, drafts ?? [], language), id, captureId },
    edit: (edit) => update((before, now) => withChange(before, drafts ?? [], shown.draft, { edit }, now)),
    changePiece: (piece) =>
      update((before) =>
        withReviewed(
          before,
          reviewOf(before, drafts ?? []).map((each) =>
            piecesOf(each).some((own) => own.id === piece.id)
              ? { ...each, edit: { ...each.edit, ...withPiece(piecesOf(each), piece) } }
              : each,
          ),
        ),
      ),
  });
}
