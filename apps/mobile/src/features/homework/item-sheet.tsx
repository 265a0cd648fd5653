import { MAX, type RestoredPage } from '@notebook/domain';
import type { ReactElement } from 'react';
import type { ItemReading } from '../../data/index.ts';
import { BottomSheet, Button, Row, Text } from '../../ui/index.ts';
import { FormulaField } from '../question/formula-field.tsx';
import { useQuestionStrings } from '../question/strings.ts';
import { Excerpt } from './excerpt.tsx';
import { Instruction, Solution, VerdictButtons } from './item-card.tsx';
import { ItemVerdict, useItemName } from './item-verdict.tsx';
import type { NumberedItem } from './items.ts';
import { useStrings } from './strings.ts';

interface ItemSheetProps {
  item: NumberedItem;
  page: RestoredPage;
  /** Held by the screen, so that closing the sheet drops nothing that was typed. */
  typed: ItemReading | undefined;
  onType(reading: ItemReading): void;
  onReread(reading: ItemReading): Promise<unknown>;
  onMark(correct: boolean): Promise<unknown>;
  onClose(): void;
}

export function ItemSheet({ item, page, typed, onType, onReread, onMark, onClose }: ItemSheetProps): ReactElement {
  const t = useStrings();
  const questionText = useQuestionStrings();
  const name = useItemName()(item);
  const { question, detected } = typed ?? item;
  const changed = question !== item.question || detected !== item.detected;
  const doubtful = item.unscored === 'not-recognised' && detected !== '';
  return (
    <BottomSheet
      open
      title={name}
      onClose={onClose}
      footer={
        changed || doubtful ? (
          <Button label={t('markAgain')} onPress={() => onReread({ question, detected }).then(onClose)} />
        ) : (
          <VerdictButtons onMark={(correct) => onMark(correct).then(onClose)} />
        )
      }
    >
      <Row>
        <ItemVerdict item={item} />
      </Row>
      <Instruction item={item} />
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
