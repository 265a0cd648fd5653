import { MASTERY_STREAK, type Progress } from '@notebook/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../../i18n/index.ts';
import { Row, radius, space, Text, themedStyles } from '../../ui/index.ts';

const STEPS = Array.from({ length: MASTERY_STREAK }, (_, step) => step + 1);

/** The mastery state, with a dot for each right redo that mastering takes. */
export const MasteryMark = memo(function MasteryMark({ mastery, streak }: Omit<Progress, 'nextDue'>): ReactElement {
  const styles = useStyles();
  const common = useCommonStrings();
  const mastered = mastery === 'mastered';
  return (
    <Row gap="xs">
      {STEPS.map((step) => (
        <View key={step} style={[styles.dot, step <= streak && styles.won]} />
      ))}
      <Text variant="caption" tone={mastered ? 'right' : 'muted'} strong={mastered}>
        {common(`mastery.${mastery}`)}
      </Text>
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  dot: { borderColor: colors.outline, borderRadius: radius.round, borderWidth: 1, height: space.sm, width: space.sm },
  won: { backgroundColor: colors.right, borderColor: colors.right },
}));
