import type { Day } from '@notebook/domain';
import { stemOf } from '@notebook/marking';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QuestionSummary } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { MathText } from '../../typeset/index.ts';
import { Column, layout, Row, radius, space, Text, Touchable, themedStyles } from '../../ui/index.ts';
import { Tick } from '../review/tick.tsx';
import { withBlanksEmptied } from './face.ts';
import { MasteryMark } from './mastery-mark.tsx';
import { useStrings } from './strings.ts';
import { Thumbnail } from './thumbnail.tsx';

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
  const t = useStrings();
  const common = useCommonStrings();
  const selecting = selected !== undefined;
  const kinds = [
    common(`subject.${question.subject}`),
    common(`difficulty.${question.difficulty}`),
    common(`errorType.${question.errorType}`),
  ];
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
      <Column grow gap="xs">
        <Stem question={question} />
        <Text variant="caption" tone="muted">
          {kinds.join(' · ')}
        </Text>
        <Row wrap style={styles.progress}>
          <MasteryMark progress={question} />
          {question.nextDue <= today && (
            <Text variant="caption" tone="notice" strong>
              {t('due')}
            </Text>
          )}
        </Row>
      </Column>
      {selecting && <Tick on={selected} />}
    </Touchable>
  );
});

export function Stem({ question: { text, touchedUp } }: { question: QuestionSummary }): ReactElement {
  const t = useStrings();
  const stem = touchedUp ? withBlanksEmptied(stemOf(text)) : stemOf(text);
  return (
    <MathText numberOfLines={2} tone={stem ? 'text' : 'muted'}>
      {stem || t('photoQuestion')}
    </MathText>
  );
}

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
