import type { Day } from '@notebook/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QuestionSummary } from '../../data/index.ts';
import { Column, layout, Row, radius, space, Text, Tick, Touchable, themedStyles } from '../../ui/index.ts';
import { MasteryMark } from '../question/mastery-mark.tsx';
import { Stem } from '../question/stem.tsx';
import { Thumbnail } from './thumbnail.tsx';
import type { RowWords } from './use-row-words.ts';

/** For a list of these rows. Few are drawn ahead or kept spare, and a new first row pushes the others down. */
export const ROW_LIST = {
  drawDistance: 120,
  maxItemsInRecyclePool: 4,
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  keyExtractor: ({ id }: QuestionSummary): string => id,
} as const;

interface QuestionRowProps {
  question: QuestionSummary;
  today: Day;
  words: RowWords;
  /** Undefined unless the user is selecting. */
  selected: boolean | undefined;
  onOpen(questionId: string): void;
  onToggle(questionId: string): void;
}

export const QuestionRow = memo(function QuestionRow(props: QuestionRowProps): ReactElement {
  const { question, today, words, selected, onOpen, onToggle } = props;
  const styles = useStyles();
  const labels = [...question.tags, question.source].filter(Boolean).join(' · ');
  const selecting = selected !== undefined;
  return (
    <Touchable
      testID="question-row"
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={() => (selecting ? onToggle : onOpen)(question.id)}
      onLongPress={() => onToggle(question.id)}
      style={[layout.row, styles.row, selected && styles.selected]}
    >
      <Thumbnail question={question} label={words.thumbnail} />
      <Column grow gap="xs">
        <Stem question={question} />
        <Text variant="caption" tone="muted">
          {words.kindsOf(question)}
        </Text>
        {labels ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {labels}
          </Text>
        ) : null}
        <Row wrap style={styles.progress}>
          <MasteryMark mastery={question.mastery} streak={question.streak} />
          {question.nextDue <= today && (
            <Text variant="caption" tone="notice" strong>
              {words.due}
            </Text>
          )}
        </Row>
      </Column>
      {selecting && <Tick on={selected} />}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    gap: space.md,
    marginBottom: space.sm,
    marginHorizontal: space.lg,
    padding: space.md,
  },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  progress: { justifyContent: 'space-between', rowGap: 0 },
}));
