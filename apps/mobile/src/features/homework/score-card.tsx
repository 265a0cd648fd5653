import type { GradeResult } from '@notebook/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PenStroke, RuledCard, Text } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

export function ScoreCard({ result: { score, total, items } }: { result: GradeResult }): ReactElement {
  const t = useStrings();
  const remarks = [
    total === 0 && t('noneScored'),
    score === items.length && t('allRight'),
    score < total && t('wrongCount', { count: total - score }),
    total < items.length && t('unscoredCount', { count: items.length - total }),
  ];
  return (
    <RuledCard>
      <View accessible role="status" aria-label={t('score', { score, total })}>
        <Text variant="display" tone="accent" tabular>
          {total > 0 ? `${score} / ${total}` : '– / –'}
        </Text>
        <PenStroke />
      </View>
      <Text variant="small">{remarks.filter(Boolean).join(' · ')}</Text>
    </RuledCard>
  );
}
