import { changePieces, checkedEdit, type Draft, type Piece, type PieceRole, type QuestionEdit } from '@notebook/domain';
import type { ReactElement } from 'react';
import type { ReviewedDraft } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { JoinSheet } from '../question/join-sheet.tsx';
import { asPiece, neighboursOf } from '../question/pieces.ts';
import { editToSave, shownOf } from './joins.ts';

interface JoinDraftsProps {
  captureId: string;
  draftId: string;
  role: PieceRole;
  unsaved: readonly ReviewedDraft[];
  /** Those that are joined to another too. */
  all: readonly ReviewedDraft[];
  drafts: readonly Draft[];
  onEdit(draft: Draft, edit: QuestionEdit): void;
  onClose(): void;
}

export function JoinDrafts(props: JoinDraftsProps): ReactElement | null {
  const { captureId, draftId, role, unsaved, all, drafts, onEdit, onClose } = props;
  const language = useLanguage();
  const shown = unsaved.map((each) => ({
    ...shownOf(each, drafts, language),
    id: each.draft.id,
    captureId,
    editedFields: Object.keys(each.edit),
  }));
  const at = shown.findIndex(({ id }) => id === draftId);
  const head = shown[at];
  if (!head) return null;
  const join = async (piece: Piece): Promise<void> => {
    const itsOwn = shown.find(({ id }) => id === piece.id)?.pieces ?? [];
    const { draft, edit } = unsaved[at]!;
    const joined = changePieces(head, [...head.pieces, piece, ...itsOwn]);
    checkedEdit(editToSave({ draft, edit: { ...edit, ...joined } }, all, drafts, language));
    onEdit(draft, checkedEdit(joined));
  };
  return (
    <JoinSheet
      target={{ captureId, draftId }}
      firstRole={role}
      pieces={head.pieces}
      wholes={neighboursOf(shown, at).map(asPiece)}
      theirPieces={shown.flatMap(({ pieces }) => pieces)}
      onJoin={join}
      onClose={onClose}
    />
  );
}
