import { type Draft, type Piece, type PieceRole, type QuestionEdit, withPiece } from '@notebook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Combine from 'lucide-react-native/icons/combine';
import Eraser from 'lucide-react-native/icons/eraser';
import Hash from 'lucide-react-native/icons/hash';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReviewedDraft } from '../../data/index.ts';
import { useCommonStrings, useLanguage } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { blankOf, Picture, plainPicture, readingWidth } from '../../pictures/index.ts';
import { MathText } from '../../typeset/index.ts';
import {
  type Action,
  Button,
  Card,
  Column,
  Divider,
  layout,
  onPaper,
  Row,
  Segmented,
  space,
  Tag,
  Text,
  Tick,
  Tool,
  Touchable,
} from '../../ui/index.ts';
import { AwaitedPiece } from '../captures/awaited-capture.tsx';
import { AnswerLines } from '../question/answer-lines.tsx';
import { AnswerSourceTag } from '../question/answer-source.tsx';
import { choicesOf } from '../question/choices.ts';
import { lacksFigure } from '../question/face.ts';
import { NoFigureNotice } from '../question/join-sheet.tsx';
import { usePieceStrings } from '../question/piece-strings.ts';
import { QuestionForm, type QuestionFormValue } from '../question/question-form.tsx';
import { WorkedAnswer } from '../question/question-picture.tsx';
import { AddWorkedAnswer, QuickAnswer, QuickErrorType } from '../question/quick-answers.tsx';
import { useQuestionStrings } from '../question/strings.ts';
import { WithPieces } from '../question/with-pieces.tsx';
import { piecesOf, shownOf } from './joins.ts';
import { useReviewStrings } from './strings.ts';

const VIEWS = ['blank', 'original'] as const;

interface DraftCardProps {
  captureId: string;
  review: ReviewedDraft;
  /** All of the capture's. */
  drafts: readonly Draft[];
  unsaved: readonly ReviewedDraft[];
  /** The card above it. */
  previous: ReviewedDraft | undefined;
  /** Null for a capture's only question, which needs no choosing and shows its form at once. */
  title: string | null;
  onChange(change: { chosen?: boolean; edit?: QuestionEdit }): void;
  onJoin(role: PieceRole): void;
  onSplit(piece: Piece, from: readonly ReviewedDraft[]): void;
}

export function DraftCard(props: DraftCardProps): ReactElement {
  const { captureId, review, drafts, unsaved, previous, title, onChange, onJoin, onSplit } = props;
  const t = useReviewStrings();
  const words = useQuestionStrings();
  const pieceText = usePieceStrings();
  const navigator = useNavigator();
  const common = useCommonStrings();
  const [view, setView] = useState<(typeof VIEWS)[number]>('blank');
  const [editing, setEditing] = useState(false);
  const { draft, edit, chosen } = review;
  const { images, content } = draft;
  const target = { captureId, draftId: draft.id };

  const value = shownOf(review, drafts, useLanguage());
  const isUnanswered = [value.correctAnswer, value.correction, value.answerPictures, choicesOf(value).options].every(
    ({ length }) => length === 0,
  );
  const source =
    view === 'blank'
      ? blankOf({ ...images, strokes: edit.strokes })
      : plainPicture(images.originalImageKey, images.imageSize);
  const touchUp = { icon: Eraser, label: words('touchUp'), onPress: () => navigator.navigate('TouchUp', target) };
  const onEdit = (change: QuestionEdit): void => onChange({ edit: change });
  function menuOf(piece: Piece): Action[] {
    const sharers = unsaved.filter((each) => piecesOf(each).some(({ id }) => id === piece.id));
    const split = (label: string, from: readonly ReviewedDraft[]): Action => ({
      icon: Scissors,
      label,
      onPress: () => onSplit(piece, from),
    });
    return [
      { ...touchUp, onPress: () => navigator.navigate('TouchUpPiece', { target, pieceId: piece.id }) },
      split(pieceText('split'), [review]),
      ...(sharers.length > 1 ? [split(pieceText('splitFromAll', { count: sharers.length }), sharers)] : []),
    ];
  }
  const join = { icon: Combine, label: pieceText('join'), onPress: () => onJoin('continuation') };
  return (
    <Card flush>
      {title !== null && (
        <>
          <Touchable
            role="checkbox"
            aria-checked={chosen}
            onPress={() => onChange({ chosen: !chosen })}
            style={[layout.row, styles.heading]}
          >
            <Tick on={chosen} />
            <Text strong style={layout.shrink}>
              {title}
            </Text>
          </Touchable>
          <Divider />
        </>
      )}
      <WithPieces
        pieces={value.pieces}
        original={view === 'original'}
        repeated={previous && piecesOf(previous)}
        menuOf={menuOf}
      >
        <View style={styles.paper}>
          <Picture
            source={source}
            label={words(`image.${images.blankImageKey ? view : 'original'}`)}
            style={{ maxWidth: readingWidth(images.imageSize, images.textHeightPx) }}
          />
        </View>
      </WithPieces>
      <Divider />
      <Column style={styles.body}>
        {images.blankImageKey ? (
          <Row>
            <View style={styles.views}>
              <Segmented
                label={words('view')}
                options={VIEWS}
                labelOf={(each) => words(`view.${each}`)}
                value={view}
                onChange={(each) => setView(each)}
              />
            </View>
            <Tool {...touchUp} />
            <Tool {...join} />
          </Row>
        ) : (
          <Row wrap>
            <Button grow kind="secondary" {...touchUp} />
            <Button grow kind="secondary" {...join} />
          </Row>
        )}
        {draft.revision > 0 && (
          <AwaitedPiece pieces={value.pieces} onChange={(piece) => onEdit(withPiece(piecesOf(review), piece))} />
        )}
        {lacksFigure(value) && <NoFigureNotice onAdd={() => onJoin('figure')} />}
        {edit.correctAnswer === undefined && (
          <AnswerSourceTag
            source={content.answerSource}
            question={content.text}
            answer={content.correctAnswer}
            explanation={content.explanation}
          />
        )}
        {editing || title === null ? (
          <QuestionForm
            target={target}
            value={value}
            nearbyTags={unsaved.flatMap((each) => each.edit.tags ?? [])}
            onChange={onEdit}
          />
        ) : (
          <>
            <Summary value={value} />
            {!content.correctAnswer && (
              <QuickAnswer question={value} onAnswer={(correctAnswer) => onEdit({ correctAnswer })} />
            )}
            {isUnanswered && <AddWorkedAnswer target={target} />}
            {content.errorType === 'unknown' && (
              <QuickErrorType value={value.errorType} onChange={(errorType) => onEdit({ errorType })} />
            )}
          </>
        )}
      </Column>
      {title !== null && (
        <>
          <Divider />
          <Button
            kind="quiet"
            icon={editing ? ChevronUp : ChevronDown}
            label={editing ? t('collapse') : common('edit')}
            onPress={() => setEditing(!editing)}
          />
        </>
      )}
    </Card>
  );
}

function Summary({ value }: { value: QuestionFormValue }): ReactElement {
  const words = useQuestionStrings();
  const common = useCommonStrings();
  return (
    <>
      {value.text ? <MathText>{value.text}</MathText> : null}
      <AnswerLines
        answers={[
          { label: words('field.myAnswer'), text: value.myAnswer, tone: 'text' },
          { label: words('field.correctAnswer'), text: value.correctAnswer, tone: 'right' },
          { label: words('field.note'), text: value.note, tone: 'muted' },
        ]}
      />
      <WorkedAnswer pictures={value.answerPictures} />
      <Row wrap gap="xs">
        <Tag tone="accent" label={common(`subject.${value.subject}`)} />
        <Tag label={common(`difficulty.${value.difficulty}`)} />
        {value.errorType !== 'unknown' && <Tag label={common(`errorType.${value.errorType}`)} />}
        {value.tags.map((tag) => (
          <Tag key={tag} icon={Hash} label={tag} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.md, paddingHorizontal: space.lg },
  paper: { alignItems: 'center', backgroundColor: onPaper.surface, padding: space.md },
  body: { padding: space.lg, paddingTop: space.md },
  views: { flex: 3 },
});
