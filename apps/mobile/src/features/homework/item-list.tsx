import type { GradeItem, GradeResult, ItemCorrection, RestoredPage } from '@notebook/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CaptureView } from '../../data/index.ts';
import { Column, space, Text } from '../../ui/index.ts';
import { ItemCard } from './item-card.tsx';
import { ItemSheet, type Reading } from './item-sheet.tsx';
import { type Filter, itemsIn } from './items.ts';
import { ResultHead } from './result-head.tsx';
import { useStrings } from './strings.ts';

interface ItemListProps {
  capture: CaptureView;
  result: GradeResult;
  /** By an item's `questionId`. */
  added: ReadonlyMap<string, string>;
  onCorrect(index: number, correction: ItemCorrection): Promise<unknown>;
}

export function ItemList({ capture, result, added, onCorrect }: ItemListProps): ReactElement {
  const t = useStrings();
  const [filter, setFilter] = useState<Filter>('all');
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [typed, setTyped] = useState<Record<number, Reading>>({});
  const items = itemsIn(filter, result.items);
  const open = result.items.find(({ index }) => index === openIndex);
  const pageOf = ({ pageId }: GradeItem): RestoredPage => capture.pages.find(({ id }) => id === pageId)!;
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ questionId }) => questionId}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ResultHead
            {...{ capture, result, filter }}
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
            {capture.pages.length > 1 && item.pageId !== items[row - 1]?.pageId && (
              <Text role="heading" variant="small" tone="muted" strong>
                {t('pageHeading', { number: capture.pages.indexOf(pageOf(item)) + 1 })}
              </Text>
            )}
            <ItemCard
              item={item}
              page={pageOf(item)}
              inNotebook={added.has(item.questionId)}
              onMark={(correct) => onCorrect(item.index, { correct })}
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
          onCorrect={(correction) => onCorrect(open.index, correction)}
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
