import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type QuestionSummary, useToday } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button, Chip, EmptyState, Row, space } from '../../ui/index.ts';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { FilterChips } from './filter-chips.tsx';
import { type SubjectTab, underTab, useListing } from './listing.ts';
import { NotebookHead } from './notebook-head.tsx';
import { QuestionRow, ROW_LIST } from './question-row.tsx';
import { useStrings } from './strings.ts';

const Head = memo(NotebookHead);

/** The list lays out every row that it is given, so it gets this many, and all once the user scrolls towards their end. */
const FIRST_ROWS = 40;

/** The head scrolls away with the rows, so on a small phone the list has the screen. */
export function QuestionList({ tab }: { tab: SubjectTab }): ReactElement {
  const navigator = useNavigator();
  const today = useToday();
  const { matches, narrowed, searching, chips, setChips, selected, toggle } = useListing();
  const questions = useMemo(() => underTab(tab, matches), [tab, matches]);
  const open = useCallback((questionId: string) => navigator.navigate('Question', { questionId }), [navigator]);
  const list = useRef<FlashListRef<QuestionSummary>>(null);
  const found = searching && !selected ? questions.length : null;
  const [scrolledWith, setScrolledWith] = useState<number | null>();
  // At its top the list draws a screen of rows below the head, which is enough ahead.
  const [isAtTop, setIsAtTop] = useState(true);
  const isWhole = scrolledWith !== undefined && (found === null || found === scrolledWith);
  const rows = useMemo(() => (isWhole ? questions : questions.slice(0, FIRST_ROWS)), [isWhole, questions]);
  useEffect(() => {
    if (found !== null) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [found]);
  const renderRow = useCallback(
    ({ item }: { item: QuestionSummary }) => (
      <QuestionRow question={item} today={today} selected={selected?.has(item.id)} onOpen={open} onToggle={toggle} />
    ),
    [today, selected, open, toggle],
  );

  return (
    <FlashList
      {...ROW_LIST}
      drawDistance={isAtTop ? 0 : ROW_LIST.drawDistance}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      ref={list}
      data={rows}
      renderItem={renderRow}
      onEndReached={() => setScrolledWith(found)}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View>
          {!searching && <Head tab={tab} />}
          <FilterChips tab={tab} chips={chips} onChange={setChips} />
          {narrowed && questions.length > 0 && <Matches questions={questions} />}
        </View>
      }
      ListEmptyComponent={NoRows}
      contentContainerStyle={styles.content}
    />
  );
}

/** Shows that the list is narrowed even when the chip that narrows it has scrolled out of sight. */
function Matches({ questions }: { questions: readonly QuestionSummary[] }): ReactElement {
  const t = useStrings();
  const navigator = useNavigator();
  const { selected, clear, chips } = useListing();
  const ids = (): string[] => questions.map(({ id }) => id);
  const title = [...chips.sources, ...chips.tags].join(t('comma'));
  return (
    <Row wrap gap="xs" style={styles.matches}>
      <View style={styles.count}>
        <Chip selected label={t('matches', { count: questions.length })} trailingIcon={X} onPress={clear} />
      </View>
      {!selected && (
        <Row gap="xs">
          <Button kind="quiet" label={t('redo')} onPress={() => navigator.navigate('Redo', { questionIds: ids() })} />
          <Button
            kind="quiet"
            label={t('makeSheet')}
            onPress={() => navigator.navigate('NewSheet', { questionIds: ids(), title })}
          />
        </Row>
      )}
    </Row>
  );
}

function NoRows(): ReactElement {
  const t = useStrings();
  const startScan = useStartScan();
  const { narrowed, clear } = useListing();
  return narrowed ? (
    <EmptyState icon={Search} title={t('noMatch')} action={{ label: t('clearFilters'), onPress: clear }} />
  ) : (
    <EmptyState icon={Camera} title={t('emptySubject')} action={{ label: t('scanOne'), onPress: startScan }} />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xxl },
  matches: { paddingLeft: space.lg, paddingRight: space.xs },
  count: { alignItems: 'flex-start', flexGrow: 1 },
});
