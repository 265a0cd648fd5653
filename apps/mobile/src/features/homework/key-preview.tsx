import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MathText } from '../../typeset/index.ts';
import { Banner, Card, Row, Section, Text } from '../../ui/index.ts';
import { ItemVerdict, useItemName } from './item-verdict.tsx';
import type { NumberedItem } from './items.ts';
import { countMarkedByKey, type KeyFit } from './keys.ts';
import { useStrings } from './strings.ts';

export function KeyPreview({ answered, dropped }: KeyFit<NumberedItem>): ReactElement {
  const t = useStrings();
  const nameOf = useItemName();
  const count = countMarkedByKey(answered);
  const left = answered.length - count;
  return (
    <Section title={left > 0 ? t('fit.partly', { count, left }) : t('fit.fits', { count })}>
      {dropped > 0 && <Banner icon={TriangleAlert} message={t('fit.drops', { count: dropped })} />}
      <Card>
        {answered.map((item) => (
          <Row key={item.index} wrap gap="md">
            <Text variant="small" tone="muted" tabular>
              {nameOf(item)}
            </Text>
            <MathText style={styles.answer}>{item.expected}</MathText>
            <ItemVerdict item={item} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, maxWidth: '100%' } });
