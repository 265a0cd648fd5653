import type { GradeItem, GradeResult, RestoredPage } from '@notebook/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CaptureView, ItemReading } from '../../data/index.ts';
import { Column, space, Text } from '../../ui/index.ts';
import { ItemCard } from './item-card.tsx';
import { ItemSheet } from './item-sheet.tsx';
import { useItemName } from './item-verdict.tsx';
import { type Filter, groupOf, itemsIn, type NumberedItem, numberItems } from './items.ts';
import { ResultHead } from './result-head.tsx';
import { useStrings } from './strings.ts';
import { useChangeGrade } from './use-change-grade.ts';

interface ItemListProps {
  capture: CaptureView;
  result: GradeResult;
  /** By an item's `questionId`. */
  added: ReadonlyMap<string, string>;
}

export function ItemList({ capture, result, added }: ItemListProps): ReactElement {
  const t = useStrings();
  const nameOf = useItemName();
  const change = useChangeGrade(capture.id);
  const [filter, setFilter] = useState<Filter>('all');
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [typed, setTyped] = useState<Record<number, ItemReading | undefined>>({});
  const items = useMemo(() => numberItems(result.items), [result]);
  const listed = useMemo(() => itemsIn(filter, items), [filter, items]);
  const open = items.find(({ index }) => index === openIndex);
  const pageOf = ({ pageId }: GradeItem): RestoredPage => capture.pages.find(({ id }) => id === pageId)!;

  function headingOf(item: GradeItem): string {
    const group = t(`group.${groupOf(item)}`);
    return capture.pages.length > 1 ? t('onPage', { group, number: capture.pages.indexOf(pageOf(item)) + 1 }) : group;
  }

  function mark(item: NumberedItem, correct: boolean): Promise<void> {
    const done = t(correct ? 'markedRight' : 'markedWrong', { item: nameOf(item) });
    return change({ kind: 'verdict', indexes: [item.index], correct }, done);
  }

  async function reread(item: NumberedItem, reading: ItemReading): Promise<void> {
    await change({ kind: 'reading', index: item.index, ...reading }, t('markedAgain', { item: nameOf(item) }));
    setTyped((before) => ({ ...before, [item.index]: undefined }));
  }

  return (
    <>
      <FlashList
        data={listed}
        keyExtractor={({ questionId }) => questionId}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ResultHead
            {...{ capture, result, items, filter }}
            onFilter={setFilter}
            onOpen={({ index }) => setOpenIndex(index)}
          />
        }
        ListEmptyComponent={
          <Text tone="muted" centred style={styles.none}>
            {t('noneInFilter')}
          </Text>
        }
        renderItem={({ item, index: row }) => (
          <Column gap="sm" style={styles.row}>
            {headingOf(item) !== (listed[row - 1] && headingOf(listed[row - 1]!)) && (
              <Text role="heading" variant="small" tone={groupOf(item) === 'suspect' ? 'notice' : 'muted'} strong>
                {headingOf(item)}
              </Text>
            )}
            <ItemCard
              item={item}
              page={pageOf(item)}
              inNotebook={added.has(item.questionId)}
              onMark={(correct) => mark(item, correct)}
              onFix={() => setOpenIndex(item.index)}
            />
          </Column>
        )}
      />
      {open && (
        <ItemSheet
          item={open}
          page={pageOf(open)}
          typed={typed[open.index]}
          onType={(reading) => setTyped({ ...typed, [open.index]: reading })}
          onReread={(reading) => reread(open, reading)}
          onMark={(correct) => mark(open, correct)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.xxl, paddingHorizontal: space.lg, paddingTop: space.sm },
  row: { paddingTop: space.md },
  none: { padding: space.xl },
});
