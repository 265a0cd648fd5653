import { DIFFICULTIES, ERROR_TYPES, MASTERIES } from '@notebook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useQuestions } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { BottomSheet, Button, Chip, Row, space, toggled } from '../../ui/index.ts';
import { sourcesIn, tagsIn } from '../question/labels.ts';
import { useQuestionStrings } from '../question/strings.ts';
import { type Chips, PERIODS } from './filters.ts';
import { type SubjectTab, underTab } from './listing.ts';
import { useStrings } from './strings.ts';

const LABELS = [
  ['sources', 'source'],
  ['tags', 'tags'],
] as const;

interface FilterChipsProps {
  tab: SubjectTab;
  chips: Chips;
  onChange(chips: Chips): void;
}

export const FilterChips = memo(function FilterChips({ tab, chips, onChange }: FilterChipsProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const words = useQuestionStrings();
  const all = useQuestions();
  const labels = useMemo(() => {
    const questions = underTab(tab, all);
    return { sources: sourcesIn(questions), tags: tagsIn(questions) };
  }, [tab, all]);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {LABELS.map(([kind, name]) => {
        const options = [...new Set([...labels[kind], ...chips[kind]])];
        return (
          options.length > 0 && (
            <Filter
              key={kind}
              name={words(name)}
              options={options}
              labelOf={String}
              chosen={chips[kind]}
              onChange={(chosen) => onChange({ ...chips, [kind]: chosen })}
            />
          )
        );
      })}
      <Filter
        name={common('difficulty')}
        options={DIFFICULTIES}
        labelOf={(difficulty) => common(`difficulty.${difficulty}`)}
        chosen={chips.difficulties}
        onChange={(difficulties) => onChange({ ...chips, difficulties })}
      />
      <Filter
        name={common('errorType')}
        options={ERROR_TYPES}
        labelOf={(errorType) => common(`errorType.${errorType}`)}
        chosen={chips.errorTypes}
        onChange={(errorTypes) => onChange({ ...chips, errorTypes })}
      />
      <Filter
        name={common('mastery')}
        options={MASTERIES}
        labelOf={(mastery) => common(`mastery.${mastery}`)}
        chosen={chips.masteries}
        onChange={(masteries) => onChange({ ...chips, masteries })}
      />
      <Filter
        role="radio"
        name={t('date')}
        options={PERIODS.filter((period) => period !== 'any')}
        labelOf={(period) => t(`period.${period}`)}
        chosen={chips.period === 'any' ? [] : [chips.period]}
        onChange={(periods) => onChange({ ...chips, period: periods.at(-1) ?? 'any' })}
      />
    </ScrollView>
  );
});

interface FilterProps<Value> {
  name: string;
  role?: 'checkbox' | 'radio';
  options: readonly Value[];
  labelOf(option: Value): string;
  chosen: readonly Value[];
  /** The latest choice comes last. */
  onChange(chosen: Value[]): void;
}

function Filter<Value>({
  name,
  role = 'checkbox',
  options,
  labelOf,
  chosen,
  onChange,
}: FilterProps<Value>): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  function reset(): void {
    onChange([]);
    close();
  }
  return (
    <>
      <Chip
        label={chosen.map(labelOf).join(t('comma')) || name}
        selected={chosen.length > 0}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <BottomSheet
        open={open}
        title={name}
        onClose={close}
        footer={
          <Row wrap>
            <Button grow kind="secondary" label={t('reset')} onPress={reset} />
            <Button grow label={common('done')} onPress={close} />
          </Row>
        }
      >
        <Row wrap style={styles.options}>
          {options.map((option) => (
            <Chip
              key={String(option)}
              role={role}
              label={labelOf(option)}
              selected={chosen.includes(option)}
              onPress={() => onChange([...toggled(chosen, option)])}
            />
          ))}
        </Row>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  options: { rowGap: 0 },
});
