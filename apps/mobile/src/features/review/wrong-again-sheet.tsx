import { stemOf } from '@notebook/marking';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type QuestionSummary, useToday } from '../../data/index.ts';
import { useFormatDay } from '../../i18n/index.ts';
import { StoredImage } from '../../pictures/index.ts';
import { MathText } from '../../typeset/index.ts';
import { BottomSheet, Button, Card, Column, layout, Row, space, Text, Tick, Touchable } from '../../ui/index.ts';
import { useQuestionStrings } from '../question/strings.ts';
import { useReviewStrings } from './strings.ts';

/** A draft or homework item, and the question in the notebook that reads the same. */
export interface Repeat {
  id: string;
  question: QuestionSummary;
}

interface WrongAgainSheetProps {
  repeats: Repeat[];
  /** With those to count as wrong again; with null to save nothing. */
  onAnswer(agreed: Repeat[] | null): void;
}

export function WrongAgainSheet({ repeats, onAnswer }: WrongAgainSheetProps): ReactElement {
  const t = useReviewStrings();
  const words = useQuestionStrings();
  const formatDay = useFormatDay();
  const today = useToday();
  const [agreed, setAgreed] = useState(repeats);
  return (
    <BottomSheet
      open
      title={t('againTitle')}
      onClose={() => onAnswer(null)}
      footer={
        <>
          <Button label={t('countAgain')} disabled={agreed.length === 0} onPress={() => onAnswer(agreed)} />
          <Button kind="quiet" label={t('saveAsNew')} onPress={() => onAnswer([])} />
        </>
      }
    >
      <Text tone="muted">{t('againBody', { count: repeats.length })}</Text>
      {repeats.map((repeat) => {
        const { text, thumbnailKey, createdOn } = repeat.question;
        const on = agreed.includes(repeat);
        const card = (
          <Card key={repeat.id}>
            {thumbnailKey && (
              <StoredImage mediaKey={thumbnailKey} label={words('image.blank')} style={styles.picture} />
            )}
            <Row gap="md">
              {repeats.length > 1 && <Tick on={on} />}
              <Column gap="xs" style={layout.grow}>
                <MathText numberOfLines={2}>{stemOf(text)}</MathText>
                <Text variant="caption" tone="muted">
                  {t('savedOn', { day: formatDay(createdOn, today) })}
                </Text>
              </Column>
            </Row>
          </Card>
        );
        if (repeats.length === 1) return card;
        const toggle = (): void => setAgreed(on ? agreed.filter((other) => other !== repeat) : [...agreed, repeat]);
        return (
          <Touchable key={repeat.id} role="checkbox" aria-checked={on} onPress={toggle}>
            {card}
          </Touchable>
        );
      })}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: space.xs, height: 72 } });
