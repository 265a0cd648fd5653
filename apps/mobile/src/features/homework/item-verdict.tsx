import type { GradeItem } from '@notebook/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useCommonStrings } from '../../i18n/index.ts';
import { Tag, Verdict } from '../../ui/index.ts';
import type { NumberedItem } from './items.ts';
import { useStrings } from './strings.ts';

export function useItemName(): (item: NumberedItem) => string {
  const t = useStrings();
  return ({ section, number }) => (section ? t('itemIn', { section, number }) : t('item', { number }));
}

export function useVerdictName(): (item: GradeItem) => string {
  const t = useStrings();
  const common = useCommonStrings();
  return ({ correct, unscored }) => (unscored ? t(`unscored.${unscored}`) : common(correct ? 'right' : 'wrong'));
}

export function ItemVerdict({ item }: { item: GradeItem }): ReactElement {
  const name = useVerdictName()(item);
  return item.correct === null ? (
    <Tag tone="notice" icon={CircleQuestionMark} label={name} />
  ) : (
    <Verdict correct={item.correct} />
  );
}
