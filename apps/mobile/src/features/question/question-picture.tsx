import type { AnswerPicture, Question, QuestionImages } from '@notebook/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../navigation/routes.ts';
import { blankOf, Picture, type PictureSource, plainPicture } from '../../pictures/index.ts';
import { Card, Column, IconButton, layout, onPaper, Row, space, Text, Touchable } from '../../ui/index.ts';
import { hasHandwriting } from './face.ts';
import { useQuestionStrings } from './strings.ts';

/** A short sum is not blown up to the width of the screen. */
const MAX_CHARACTER_HEIGHT = 20;
const MAX_HEIGHT = 480;

interface PaperPictureProps {
  source: PictureSource;
  textHeightPx: number | null;
  label: string;
  /** Whatever the size of its text. */
  low?: boolean;
}

/** An image on white paper. A tap opens it to be zoomed. */
function PaperPicture({ source, textHeightPx, label, low }: PaperPictureProps): ReactElement {
  const t = useQuestionStrings();
  const navigator = useNavigator();
  const fitting = MAX_HEIGHT / source.size.height;
  const legible = textHeightPx ? MAX_CHARACTER_HEIGHT / textHeightPx : fitting;
  const scale = low ? Math.min(fitting, legible) : legible;
  return (
    <Touchable
      aria-label={t('enlarge', { label })}
      onPress={() => navigator.navigate('Zoom', { source, label })}
      style={styles.paper}
    >
      <Picture source={source} label={label} style={{ maxWidth: scale * source.size.width }} />
    </Touchable>
  );
}

interface QuestionPictureProps extends Pick<PaperPictureProps, 'low'> {
  /** Or one of its pieces. */
  question: QuestionImages & Pick<Question, 'strokes'>;
  original?: boolean;
  label?: string;
}

export function QuestionPicture({ question, original, label, low }: QuestionPictureProps): ReactElement {
  const t = useQuestionStrings();
  return (
    <PaperPicture
      source={original ? plainPicture(question.originalImageKey, question.imageSize) : blankOf(question)}
      textHeightPx={question.textHeightPx}
      low={low}
      label={label ?? t(original || hasHandwriting(question) ? 'image.original' : 'image.blank')}
    />
  );
}

interface WorkedAnswerProps {
  pictures: readonly AnswerPicture[];
  /** Given in a form, where a picture can be removed. */
  onChange?(pictures: AnswerPicture[]): void;
}

export function WorkedAnswer({ pictures, onChange }: WorkedAnswerProps): ReactElement | null {
  const t = useQuestionStrings();
  if (pictures.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant={onChange ? 'small' : 'caption'} tone="muted" strong={Boolean(onChange)}>
        {t('workedAnswer')}
      </Text>
      {pictures.map(({ imageKey, size, textHeightPx }) => (
        <Row key={imageKey} gap="xs">
          <Card flush style={layout.grow}>
            <PaperPicture source={plainPicture(imageKey, size)} textHeightPx={textHeightPx} label={t('workedAnswer')} />
          </Card>
          {onChange && (
            <IconButton
              icon={X}
              tone="muted"
              label={t('removeWorkedAnswer')}
              onPress={() => onChange(pictures.filter((other) => other.imageKey !== imageKey))}
            />
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: onPaper.surface, justifyContent: 'center', padding: space.sm },
});
