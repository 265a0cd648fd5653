import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { blankOf } from '../../pictures/index.ts';
import { WithTarget } from '../review/with-target.tsx';
import { TouchUpEditor } from './touch-up-editor.tsx';
import { Absent } from './touch-up-screen.tsx';

export function TouchUpPieceScreen({ route }: ScreenProps<'TouchUpPiece'>): ReactElement {
  const { target, pieceId } = route.params;
  return (
    <WithTarget target={target}>
      {({ question: { pieces }, changePiece }) => {
        const piece = pieces.find(({ id }) => id === pieceId);
        if (!piece) return <Absent loading={false} />;
        return (
          <TouchUpEditor
            key={piece.originalImageKey}
            source={blankOf(piece)}
            onSave={(strokes) => changePiece({ ...piece, strokes })}
          />
        );
      }}
    </WithTarget>
  );
}
