import type { GradeResult } from '@notebook/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PenStroke, Row, RuledCard, Tag, Text } from '../../ui/index.ts';
import { groupOf, percentRight } from './items.ts';
import { useStrings } from './strings.ts';

export function ScoreCard({ result }: { result: GradeResult }): ReactElement {
  const t = useStrings();
  const { score, total, items } = result;
  const percent = percentRight(result);
  const remarks = (['wrong', 'suspect', 'doubtful', 'blank'] as const).flatMap((group) => {
    const count = items.filter((item) => groupOf(item) === group).length;
    return count > 0 ? t(`count.${group}`, { count }) : [];
  });
  return (
    <RuledCard>
      <Row wrap>
        <View style={styles.score} accessible role="status" aria-label={t('score', { score, total })}>
          <Text variant="display" tone="accent" tabular>
            {total > 0 ? `${score} / ${total}` : '– / –'}
          </Text>
          <PenStroke />
        </View>
        {percent === null ? (
          <Tag tone="notice" icon={CircleQuestionMark} label={t('unscoredCount', { count: items.length - total })} />
        ) : (
          <Tag tone={score === total ? 'right' : 'accent'} label={t('share', { percent })} />
        )}
      </Row>
      <Text variant="small">{remarks.join(' · ') || t('allRight')}</Text>
    </RuledCard>
  );
}

const styles = StyleSheet.create({ score: { flexGrow: 1 } });
