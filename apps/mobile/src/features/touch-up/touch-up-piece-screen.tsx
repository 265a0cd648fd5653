import { canvasOf, moveStrokes } from '@notebook/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { blankOf } from '../../pictures/index.ts';
import { type Editable, WithTarget } from '../review/with-target.tsx';
import { TouchUpEditor } from './touch-up-editor.tsx';
import { Absent, useFirst } from './touch-up-screen.tsx';

export function TouchUpPieceScreen({ route }: ScreenProps<'TouchUpPiece'>): ReactElement {
  const { target, pieceId } = route.params;
  return <WithTarget target={target}>{(editable) => <OnPiece {...editable} pieceId={pieceId} />}</WithTarget>;
}

function OnPiece({ question, changePiece, pieceId }: Editable & { pieceId: string }): ReactElement {
  const piece = question.pieces.find(({ id }) => id === pieceId);
  const shown = useFirst(piece);
  if (!piece || !shown) return <Absent loading={false} />;
  return (
    <TouchUpEditor
      source={blankOf(shown)}
      onSave={(drawn) => changePiece({ ...piece, strokes: moveStrokes(drawn, canvasOf(shown), canvasOf(piece)) })}
    />
  );
}
