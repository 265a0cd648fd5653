import { MAX, PIECE_ROLES, type Piece, type PieceRole } from '@notebook/domain';
import { stemOf } from '@notebook/marking';
import ImageOff from 'lucide-react-native/icons/image-off';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type QuestionTarget, useNavigator } from '../../navigation/routes.ts';
import { blankOf, Picture, readingWidth } from '../../pictures/index.ts';
import {
  Banner,
  BottomSheet,
  Button,
  Card,
  onPaper,
  SchemeContext,
  Section,
  Segmented,
  space,
  Tag,
  Text,
  Touchable,
  useAction,
} from '../../ui/index.ts';
import { usePieceStrings } from './piece-strings.ts';

interface JoinSheetProps {
  target: QuestionTarget;
  firstRole: PieceRole;
  /** What the question has. */
  pieces: readonly Piece[];
  /** Other questions, as pieces that take the role chosen here. The likeliest comes first. */
  wholes: readonly Piece[];
  /** Other questions' pieces, of which passages and figures can be shared. */
  theirPieces: readonly Piece[];
  onJoin(piece: Piece): unknown;
  onClose(): void;
}

export function JoinSheet(props: JoinSheetProps): ReactElement {
  const { target, firstRole, pieces, wholes, theirPieces, onJoin, onClose } = props;
  const t = usePieceStrings();
  const navigator = useNavigator();
  const [role, setRole] = useState(firstRole);
  const { run: join } = useAction((piece: Piece) => {
    onClose();
    return onJoin(piece);
  });
  const shareable = theirPieces.filter((piece) => piece.role === role && role !== 'continuation');
  const offers = [...shareable, ...wholes.map((whole) => ({ ...whole, role }))].filter(
    ({ id }, at, all) => all.findIndex((other) => other.id === id) === at && !pieces.some((own) => own.id === id),
  );
  const full = pieces.length >= MAX.pieces;
  function boxOrPhotograph(): void {
    onClose();
    navigator.navigate('AddPicture', { target, role });
  }
  return (
    <BottomSheet open title={t('title')} onClose={onClose}>
      <Segmented
        label={t('role')}
        options={PIECE_ROLES}
        labelOf={(each) => t(`role.${each}`)}
        value={role}
        onChange={(each) => setRole(each)}
      />
      <Button
        kind="secondary"
        icon={SquareDashed}
        label={t('boxOrPhotograph')}
        disabled={full}
        onPress={boxOrPhotograph}
      />
      {full && <Text tone="muted">{t('full', { count: MAX.pieces })}</Text>}
      {!full && offers.length > 0 && (
        <Section title={t('scanned')}>
          {offers.map((piece, at) => {
            const name = stemOf(piece.text) || t('unnamed', { number: at + 1 });
            return (
              <Card key={piece.id} flush>
                <Touchable aria-label={name} onPress={() => join(piece)} style={styles.offer}>
                  {shareable.includes(piece) && (
                    <SchemeContext value="light">
                      <Tag tone="accent" label={t(`role.${piece.role}`)} />
                    </SchemeContext>
                  )}
                  <Picture
                    source={blankOf(piece)}
                    label={name}
                    style={{ maxWidth: readingWidth(piece.imageSize, piece.textHeightPx) }}
                  />
                </Touchable>
              </Card>
            );
          })}
        </Section>
      )}
    </BottomSheet>
  );
}

export function NoFigureNotice({ onAdd }: { onAdd(): void }): ReactElement {
  const t = usePieceStrings();
  return <Banner icon={ImageOff} message={t('noFigure')} action={{ label: t('add.figure'), onPress: onAdd }} />;
}

const styles = StyleSheet.create({
  offer: {
    alignItems: 'flex-start',
    backgroundColor: onPaper.surface,
    gap: space.xs,
    maxHeight: 3 * space.huge,
    padding: space.sm,
  },
});
