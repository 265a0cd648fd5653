import { compareText, type Day, MAX_SESSION_QUESTIONS } from '@notebook/domain';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type QuestionSummary, useQuestions, useToday } from '../../data/index.ts';
import { useFormatDay } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button, Row, RuledCard, Text } from '../../ui/index.ts';
import { sessionId } from '../redo/session.ts';
import { useInterruptedRedo } from '../redo/use-interrupted-redo.ts';
import { type SubjectTab, underTab } from './listing.ts';
import { useStrings } from './strings.ts';

export function TodayCard({ tab }: { tab: SubjectTab }): ReactElement {
  const t = useStrings();
  const formatDay = useFormatDay();
  const navigator = useNavigator();
  const today = useToday();
  const all = useQuestions();
  const questions = useMemo(() => underTab(tab, all), [tab, all]);
  const due = useMemo(() => questions.filter(({ nextDue }) => nextDue <= today), [questions, today]);
  const interrupted = useInterruptedRedo(questions);

  function hint(): string {
    if (interrupted) return t('stoppedAt', { number: interrupted.at + 1, total: interrupted.turns.length });
    if (due.length > MAX_SESSION_QUESTIONS) return t('inRounds', { count: MAX_SESSION_QUESTIONS });
    if (due.length > 0) return t('overdueFirst');
    return questions.length > 0 ? t('nextRedo', { day: formatDay(soonestDue(questions), today) }) : t('nothingToRedo');
  }

  const start = {
    label: t('startRedo'),
    onPress: () => navigator.navigate('Redo', { questionIds: due.map(({ id }) => id) }),
  };
  const resume = interrupted && {
    label: t('continueRedo'),
    onPress: () => navigator.navigate('Redo', { resumeId: sessionId(interrupted) }),
  };
  return (
    <RuledCard>
      <Row wrap>
        <View style={styles.words}>
          <Text strong>
            <Text variant="display" tone={due.length > 0 ? 'accent' : 'muted'} tabular maxFontSizeMultiplier={1.5}>
              {due.length}
            </Text>{' '}
            {t('dueToday')}
          </Text>
          <Text variant="small" tone="muted">
            {hint()}
          </Text>
        </View>
        {(interrupted || due.length > 0) && <Button {...(resume ?? start)} style={styles.button} />}
      </Row>
    </RuledCard>
  );
}

function soonestDue(questions: readonly QuestionSummary[]): Day {
  return questions.reduce((a, b) => (compareText(a.nextDue, b.nextDue) <= 0 ? a : b)).nextDue;
}

const styles = StyleSheet.create({
  // The button stretches only when it has a line to itself.
  words: { flexGrow: 1000, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
