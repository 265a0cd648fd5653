import type { QuestionEdit } from '@notebook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonStrings, useLanguage } from '../../i18n/index.ts';
import { blankOf, Picture, plainPicture, readingWidth } from '../../pictures/index.ts';
import { MathText } from '../../typeset/index.ts';
import {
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
import { withUnsavedEdit } from '../notebook/answer.ts';
import { AnswerLines } from './answer-lines.tsx';
import { AnswerSourceTag } from './answer-source.tsx';
import { QuestionForm, type QuestionFormValue } from './question-form.tsx';
import type { ReviewedDraft } from './review-state.ts';
import { useReviewStrings } from './strings.ts';

const VIEWS = ['blank', 'original'] as const;

interface DraftCardProps {
  review: ReviewedDraft;
  /** Null for a capture's only question, which needs no choosing and shows its form at once. */
  title: string | null;
  onChange(change: { chosen?: boolean; edit?: QuestionEdit }): void;
  onTouchUp(): void;
}

export function DraftCard({
  review: { draft, edit, chosen },
  title,
  onChange,
  onTouchUp,
}: DraftCardProps): ReactElement {
  const t = useReviewStrings();
  const common = useCommonStrings();
  const [view, setView] = useState<(typeof VIEWS)[number]>('blank');
  const [editing, setEditing] = useState(false);
  const { images, content } = draft;

  const value = withUnsavedEdit(content, edit, useLanguage());
  const source =
    view === 'blank'
      ? blankOf({ ...images, strokes: edit.strokes })
      : plainPicture(images.originalImageKey, images.imageSize);
  const touchUp = { icon: Eraser, label: t('touchUp'), onPress: onTouchUp };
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
      <View style={styles.paper}>
        <Picture
          source={source}
          label={t(`image.${images.blankImageKey ? view : 'original'}`)}
          style={{ maxWidth: readingWidth(images.imageSize, images.textHeightPx) }}
        />
      </View>
      <Divider />
      <Column style={styles.body}>
        {images.blankImageKey ? (
          <Row>
            <View style={styles.views}>
              <Segmented
                label={t('view')}
                options={VIEWS}
                labelOf={(each) => t(`view.${each}`)}
                value={view}
                onChange={(each) => setView(each)}
              />
            </View>
            <Tool {...touchUp} />
          </Row>
        ) : (
          <Button kind="secondary" {...touchUp} />
        )}
        {edit.correctAnswer === undefined && <AnswerSourceTag source={content.answerSource} />}
        {editing || title === null ? (
          <QuestionForm value={value} onChange={(change) => onChange({ edit: change })} />
        ) : (
          <Summary value={value} />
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
  const t = useReviewStrings();
  const common = useCommonStrings();
  return (
    <>
      {value.text ? <MathText>{value.text}</MathText> : null}
      <AnswerLines
        answers={[
          { label: t('field.myAnswer'), text: value.myAnswer, tone: 'text' },
          { label: t('field.correctAnswer'), text: value.correctAnswer, tone: 'right' },
          { label: t('field.note'), text: value.note, tone: 'muted' },
        ]}
      />
      <Row wrap gap="xs">
        <Tag tone="accent" label={common(`subject.${value.subject}`)} />
        <Tag label={common(`difficulty.${value.difficulty}`)} />
        <Tag label={common(`errorType.${value.errorType}`)} />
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
