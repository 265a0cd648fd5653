import type { GradeResult } from '@notebook/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PenStroke, Row, RuledCard, Tag, Text } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

export function ScoreCard({ result: { score, total, items } }: { result: GradeResult }): ReactElement {
  const t = useStrings();
  const remarks = [
    score === items.length && t('allRight'),
    score < total && t('wrongCount', { count: total - score }),
    total < items.length && t('unscoredCount', { count: items.length - total }),
  ];
  return (
    <RuledCard>
      <Row wrap>
        <View style={styles.score} accessible role="status" aria-label={t('score', { score, total })}>
          <Text variant="display" tone="accent" tabular>
            {total > 0 ? `${score} / ${total}` : '– / –'}
          </Text>
          <PenStroke />
        </View>
        {total > 0 && (
          <Tag
            tone={score === total ? 'right' : 'accent'}
            label={t('share', { percent: Math.floor((100 * score) / total) })}
          />
        )}
      </Row>
      <Text variant="small">{remarks.filter(Boolean).join(' · ')}</Text>
    </RuledCard>
  );
}

const styles = StyleSheet.create({ score: { flexGrow: 1 } });
