import { type GradeItem, type ItemCorrection, MAX, type RestoredPage } from '@notebook/domain';
import type { ReactElement } from 'react';
import { BottomSheet, Button, Row, Text } from '../../ui/index.ts';
import { FormulaField } from '../question/formula-field.tsx';
import { useQuestionStrings } from '../question/strings.ts';
import { Excerpt } from './excerpt.tsx';
import { Solution, VerdictButtons } from './item-card.tsx';
import { ItemVerdict } from './item-verdict.tsx';
import { numberOf } from './items.ts';
import { useStrings } from './strings.ts';

export type Reading = Pick<GradeItem, 'question' | 'detected'>;

interface ItemSheetProps {
  item: GradeItem;
  page: RestoredPage;
  /** Held by the screen, so that closing the sheet drops nothing that was typed. */
  typed: Reading | undefined;
  onType(reading: Reading): void;
  onCorrect(correction: ItemCorrection): Promise<unknown>;
  onClose(): void;
}

export function ItemSheet({ item, page, typed, onType, onCorrect, onClose }: ItemSheetProps): ReactElement {
  const t = useStrings();
  const questionText = useQuestionStrings();
  const { question, detected } = typed ?? item;
  const changed = question !== item.question || detected !== item.detected;
  const doubtful = item.unscored === 'not-recognised' && detected !== '';
  const send = (correction: ItemCorrection): Promise<void> => onCorrect(correction).then(onClose);
  return (
    <BottomSheet
      open
      title={t('item', { number: numberOf(item) })}
      onClose={onClose}
      footer={
        changed || doubtful ? (
          <Button label={t('markAgain')} onPress={() => send({ question, detected })} />
        ) : (
          <VerdictButtons onMark={(correct) => send({ correct })} />
        )
      }
    >
      <Row>
        <ItemVerdict item={item} />
      </Row>
      <Excerpt page={page} item={item} />
      <Text variant="small" tone="muted">
        {t('fixHint')}
      </Text>
      <FormulaField
        label={questionText('field.text')}
        value={question}
        maxLength={MAX.textLength}
        onChangeText={(text) => onType({ question: text, detected })}
      />
      <FormulaField
        label={t('detected')}
        value={detected}
        maxLength={MAX.answerLength}
        onChangeText={(text) => onType({ question, detected: text })}
      />
      {!changed && <Solution item={{ ...item, detected: '' }} />}
    </BottomSheet>
  );
}
