import type { Day, Progress } from '@notebook/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QuestionSummary } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { layout, radius, space, Text, Tick, Touchable, themedStyles } from '../../ui/index.ts';
import { MasteryMark } from '../question/mastery-mark.tsx';
import { Stem } from '../question/stem.tsx';
import { useStrings } from './strings.ts';
import { Thumbnail } from './thumbnail.tsx';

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
  /** Undefined unless the user is selecting. */
  selected: boolean | undefined;
  onOpen(questionId: string): void;
  onToggle(questionId: string): void;
}

export const QuestionRow = memo(function QuestionRow(props: QuestionRowProps): ReactElement {
  const { question, today, selected, onOpen, onToggle } = props;
  const styles = useStyles();
  const common = useCommonStrings();
  const { subject, difficulty, errorType, mastery, streak, nextDue } = question;
  const kinds = [common(`subject.${subject}`), common(`difficulty.${difficulty}`), common(`errorType.${errorType}`)];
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
      <Thumbnail question={question} />
      <View style={styles.words}>
        <Stem question={question} />
        <Text variant="caption" tone="muted">
          {kinds.join(' · ')}
        </Text>
        {labels ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {labels}
          </Text>
        ) : null}
        <Standing mastery={mastery} streak={streak} due={nextDue <= today} />
      </View>
      {selecting && <Tick on={selected} />}
    </Touchable>
  );
});

const Standing = memo(function Standing({ due, ...progress }: Omit<Progress, 'nextDue'> & { due: boolean }) {
  const t = useStrings();
  return (
    <View style={[layout.row, layout.wrap, useStyles().standing]}>
      <MasteryMark {...progress} />
      {due && (
        <Text variant="caption" tone="notice" strong>
          {t('due')}
        </Text>
      )}
    </View>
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
  words: { flex: 1, gap: space.xs },
  standing: { columnGap: space.sm, justifyContent: 'space-between' },
}));
