import { clamp } from '@notebook/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { type QuestionSummary, useQuestion } from '../../data/index.ts';
import { Picture, StoredImage, thumbnailOf } from '../../pictures/index.ts';
import { Icon, layout, onPaper, radius, themedStyles } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

const FRAME = { width: 84, height: 68 };
/** A one-line question is a long strip. It is cropped at this width, and not blown up to fill the frame. */
const MAX_DRAWN_WIDTH = 180;
/** A question of so few characters can be read whole in the frame, and is not cropped. */
const SHORT_TEXT = 20;

/** A photo that still has its handwriting is never shown in a list. */
export function Thumbnail({ question }: { question: QuestionSummary }): ReactElement {
  const label = useStrings()('thumbnail');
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
      {question.touchedUp ? (
        <TouchedUp question={question} label={label} />
      ) : (
        <StoredImage mediaKey={question.thumbnailKey} label={label} style={placeOf(question)} />
      )}
    </View>
  );
}

/** What the user erased may be an answer, so the image waits for the strokes. */
function TouchedUp({ question, label }: { question: QuestionSummary; label: string }): ReactElement | null {
  const strokes = useQuestion(question.id)?.strokes;
  if (!strokes) return null;
  return <Picture label={label} source={thumbnailOf({ ...question, strokes })} style={placeOf(question)} />;
}

function placeOf({ text, imageSize }: QuestionSummary): ViewStyle {
  const aspectRatio = imageSize.width / imageSize.height;
  const isShort = text.replace(/\\[a-z]+|[\s${}]/g, '').length <= SHORT_TEXT;
  const width = clamp(FRAME.height * aspectRatio, FRAME.width, isShort ? FRAME.width : MAX_DRAWN_WIDTH);
  return { width, aspectRatio, marginTop: Math.max(0, (FRAME.height - width / aspectRatio) / 2) };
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
