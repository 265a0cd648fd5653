import type { Day } from '@notebook/domain';
import { slipName } from '@notebook/marking';
import { useIsFocused } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type QuestionSummary, useQuestions, useToday } from '../../data/index.ts';
import { useCommonStrings, useLanguage } from '../../i18n/index.ts';
import { EmptyState, RuledCard, Screen, Text } from '../../ui/index.ts';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { BarChart, ColumnChart, Legend } from './charts.tsx';
import { useWeakPointStrings } from './strings.ts';
import { comingUp, masteryOverTime, repeatedSlips, tally, tallyBy } from './tallies.ts';

export function WeakPointsScreen(): ReactElement {
  const t = useWeakPointStrings();
  const common = useCommonStrings();
  const startScan = useStartScan();
  const current = useQuestions();
  // Each answer of a redo above this screen would otherwise replay the whole notebook.
  const [questions, setQuestions] = useState(current);
  if (useIsFocused() && questions !== current) setQuestions(current);
  return (
    <Screen title={t('title')}>
      {questions.length > 0 ? (
        <Charts questions={questions} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t('empty')}
          body={t('emptyBody')}
          action={{ label: common('scan'), onPress: startScan }}
        />
      )}
    </Screen>
  );
}

const Charts = memo(function Charts({ questions }: { questions: readonly QuestionSummary[] }): ReactElement {
  const t = useWeakPointStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const today = useToday();
  const { total, counts } = tally(null, questions);
  const dayLabel = (day: Day): string =>
    day === today ? t('today') : `${Number(day.slice(5, 7))}/${Number(day.slice(8))}`;
  return (
    <>
      <RuledCard>
        <View>
          <Text variant="title" tone="accent" tabular>
            {t('mastered', { mastered: counts.mastered, total })}
          </Text>
          <Text variant="small" tone="muted">
            {t('hint')}
          </Text>
        </View>
        <Legend />
      </RuledCard>
      <BarChart
        title={t('byTag')}
        empty={t('noTags')}
        tallies={tallyBy(questions, ({ tags }) => tags)}
        labelOf={String}
      />
      <BarChart
        title={t('bySource')}
        tallies={tallyBy(questions, ({ source }) => (source ? [source] : []))}
        labelOf={String}
      />
      <BarChart
        title={t('bySubject')}
        tallies={tallyBy(questions, ({ subject }) => [subject])}
        labelOf={(subject) => common(`subject.${subject}`)}
      />
      <BarChart
        title={t('byErrorType')}
        tallies={tallyBy(questions, ({ errorType }) => [errorType])}
        labelOf={(errorType) => common(`errorType.${errorType}`)}
      />
      <BarChart
        title={t('slips')}
        empty={t('noSlips')}
        tallies={repeatedSlips(questions)}
        labelOf={(slip) => slipName(slip, language)}
      />
      <ColumnChart title={t('overTime')} tallies={masteryOverTime(questions, today)} labelOf={dayLabel} />
      <ColumnChart title={t('comingUp')} tallies={comingUp(questions, today)} labelOf={dayLabel} />
    </>
  );
});
