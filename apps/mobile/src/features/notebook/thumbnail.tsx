import { type BrushStroke, clamp } from '@notebook/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type QuestionSummary, useQuestion } from '../../data/index.ts';
import { Picture } from '../../pictures/index.ts';
import { Icon, layout, onPaper, radius, themedStyles } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

const FRAME = { width: 84, height: 68 };
/** A one-line question is a long strip. It is cropped at this width, and not blown up to fill the frame. */
const MAX_DRAWN_WIDTH = 180;
/** A question of so few characters can be read whole in the frame, and is not cropped. */
const SHORT_TEXT = 20;

/** A photo that still has its handwriting is never shown in a list. */
export function Thumbnail({ question }: { question: QuestionSummary }): ReactElement {
  const styles = useStyles();
  if (!question.thumbnailKey && !question.touchedUp) {
    return (
      <View style={[styles.frame, styles.covered, layout.centre]}>
        <Icon glyph={EyeOff} tone="muted" />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {question.touchedUp ? <TouchedUp question={question} /> : <Clipping question={question} strokes={[]} />}
    </View>
  );
}

/** What the user erased may be an answer, so the image waits for the strokes. Restoring would need the full photo. */
function TouchedUp({ question }: { question: QuestionSummary }): ReactElement | null {
  const strokes = useQuestion(question.id)?.strokes;
  return strokes ? <Clipping question={question} strokes={strokes.filter(({ tool }) => tool === 'erase')} /> : null;
}

function Clipping({ question, strokes }: { question: QuestionSummary; strokes: BrushStroke[] }): ReactElement {
  const t = useStrings();
  const size = question.imageSize;
  const key = question.thumbnailKey ?? question.originalImageKey;
  const isShort = question.text.replace(/\\[a-z]+|[\s${}]/g, '').length <= SHORT_TEXT;
  const width = clamp((FRAME.height * size.width) / size.height, FRAME.width, isShort ? FRAME.width : MAX_DRAWN_WIDTH);
  const marginTop = Math.max(0, (FRAME.height - (width * size.height) / size.width) / 2);
  return (
    <Picture label={t('thumbnail')} source={{ key, originalKey: key, size, strokes }} style={{ width, marginTop }} />
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    ...FRAME,
    backgroundColor: onPaper.surface,
    borderColor: colors.line,
    borderRadius: radius.sm,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  covered: { backgroundColor: colors.sunken },
}));
