import type { Question } from '@notebook/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../navigation/routes.ts';
import { blankOf, Picture, plainPicture } from '../../pictures/index.ts';
import { onPaper, space, Touchable } from '../../ui/index.ts';
import { hasHandwriting } from './face.ts';
import { useQuestionStrings } from './strings.ts';

/** A short sum is not blown up to the width of the screen. */
const MAX_CHARACTER_HEIGHT = 20;
const MAX_HEIGHT = 480;

/** A question's blank or original image on white paper. A tap opens it to be zoomed. */
export function QuestionPicture({ question, original }: { question: Question; original?: boolean }): ReactElement {
  const t = useQuestionStrings();
  const navigator = useNavigator();
  const { imageSize, textHeightPx } = question;
  const source = original ? plainPicture(question.originalImageKey, imageSize) : blankOf(question);
  const label = t(original || hasHandwriting(question) ? 'image.original' : 'image.blank');
  const scale = textHeightPx ? MAX_CHARACTER_HEIGHT / textHeightPx : MAX_HEIGHT / imageSize.height;
  return (
    <Touchable
      aria-label={t('enlarge', { label })}
      onPress={() => navigator.navigate('Zoom', { source, label })}
      style={styles.paper}
    >
      <Picture source={source} label={label} style={{ maxWidth: scale * imageSize.width }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: onPaper.surface, justifyContent: 'center', padding: space.sm },
});
