import type { Piece } from '@notebook/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentProps, Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, IconButton, layout, Menu, Row, space, Text } from '../../ui/index.ts';
import { usePieceStrings } from './piece-strings.ts';
import { QuestionPicture } from './question-picture.tsx';

interface WithPiecesProps {
  pieces: readonly Piece[];
  original?: boolean;
  /** Those that the question just above shows too, and that are here only named. */
  repeated?: readonly Piece[];
  menuOf?(piece: Piece): ComponentProps<typeof Menu>['items'];
  /** The question's own picture or text. */
  children: ReactNode;
}

/** A question in reading order: its passage, itself, and then its other pieces. */
export function WithPieces({ pieces, children, ...shown }: WithPiecesProps): ReactElement {
  const passages = pieces.filter(({ role }) => role === 'passage');
  return (
    <>
      {passages.map((piece) => (
        <Fragment key={piece.id}>
          <PieceView piece={piece} {...shown} />
          <Divider />
        </Fragment>
      ))}
      {children}
      {pieces
        .filter((piece) => !passages.includes(piece))
        .map((piece) => (
          <Fragment key={piece.id}>
            <Divider />
            <PieceView piece={piece} {...shown} />
          </Fragment>
        ))}
    </>
  );
}

type PieceViewProps = Pick<WithPiecesProps, 'original' | 'repeated' | 'menuOf'> & { piece: Piece };

function PieceView({ piece, original, repeated, menuOf }: PieceViewProps): ReactElement {
  const t = usePieceStrings();
  const [open, setOpen] = useState(false);
  const name = t(`role.${piece.role}`);
  const isRepeated = repeated?.some(({ id }) => id === piece.id);
  return (
    <>
      {menuOf && (
        <Row style={styles.heading}>
          <Text variant="small" tone="muted" strong style={layout.grow}>
            {isRepeated ? t('asAbove', { name }) : name}
          </Text>
          <IconButton icon={Ellipsis} tone="muted" label={t('change', { name })} onPress={() => setOpen(true)} />
          <Menu open={open} title={name} items={menuOf(piece)} onClose={() => setOpen(false)} />
        </Row>
      )}
      {!isRepeated && <QuestionPicture low question={piece} original={original} label={name} />}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingLeft: space.lg, paddingRight: space.xs } });
