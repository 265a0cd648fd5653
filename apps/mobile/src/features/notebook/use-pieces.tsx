import {
  changePieces,
  checkedEdit,
  type Piece,
  type PieceRole,
  type Question,
  type QuestionEdit,
} from '@notebook/domain';
import Eraser from 'lucide-react-native/icons/eraser';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { newId, useData } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { type Action, afterSheetCloses, useConfirm, useToast } from '../../ui/index.ts';
import { JoinSheet } from '../question/join-sheet.tsx';
import { usePieceStrings } from '../question/piece-strings.ts';
import { asPiece, draftOfPiece, joinedWith, neighboursOf } from '../question/pieces.ts';
import { useQuestionStrings } from '../question/strings.ts';
import { joinSaved } from './join-saved.ts';

interface PieceActions {
  menuOf(piece: Piece): (Action & { danger?: boolean })[];
  startJoining(role: PieceRole): Promise<void>;
  /** To be rendered by the screen. */
  sheet: ReactElement | null;
}

/** Joining and splitting a saved question. */
export function usePieces(question: Question): PieceActions {
  const t = usePieceStrings();
  const words = useQuestionStrings();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const toast = useToast();
  const { questions, account } = useData();
  const [joining, setJoining] = useState<{ role: PieceRole; neighbours: Question[] } | null>(null);
  const { id: questionId, pieces } = question;

  const edit = (change: QuestionEdit): Promise<void> => questions.edit(questionId, change, question);
  const drop = (piece: Piece): Promise<void> =>
    edit(
      changePieces(
        question,
        pieces.filter(({ id }) => id !== piece.id),
      ),
    );

  async function split(piece: Piece): Promise<void> {
    if (account.standing.value.left.questions === 0) return navigator.navigate('Paywall', { reason: 'questions' });
    const id = questions.savedId(piece.id) ? newId() : piece.id;
    const draft = draftOfPiece({ ...piece, id }, question);
    await questions.saveDraft(piece.captureId ?? question.captureId, draft, { strokes: piece.strokes });
    await drop(piece);
    toast({ message: t('splitDone') });
  }

  async function remove(piece: Piece): Promise<void> {
    if (await confirm({ title: t('removeAsk'), confirmLabel: t('remove'), danger: true })) await drop(piece);
  }

  async function join(piece: Piece): Promise<void> {
    const other = joining?.neighbours.find(({ id }) => id === piece.id);
    if (!other) return edit(changePieces(question, [...pieces, piece]));
    checkedEdit(joinedWith(question, other, piece));
    await afterSheetCloses();
    if (!(await confirm({ title: t('joinAsk'), body: t('joinBody'), confirmLabel: t('join') }))) return;
    await joinSaved(questions, question, other, piece);
  }

  return {
    menuOf: (piece) => [
      {
        icon: Eraser,
        label: words('touchUp'),
        onPress: () => navigator.navigate('TouchUpPiece', { target: { questionId }, pieceId: piece.id }),
      },
      { icon: Scissors, label: t('splitAsQuestion'), onPress: () => split(piece) },
      { icon: Trash, label: t('remove'), danger: true, onPress: () => remove(piece) },
    ],
    async startJoining(role) {
      const ids = questions.all.value.map(({ id }) => id).reverse();
      setJoining({ role, neighbours: await questions.get(neighboursOf(ids, ids.indexOf(questionId))) });
    },
    sheet: joining && (
      <JoinSheet
        target={{ questionId }}
        firstRole={joining.role}
        pieces={pieces}
        wholes={joining.neighbours.map(asPiece)}
        theirPieces={joining.neighbours.flatMap((neighbour) => neighbour.pieces)}
        onJoin={join}
        onClose={() => setJoining(null)}
      />
    ),
  };
}
