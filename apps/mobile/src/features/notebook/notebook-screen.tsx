import { useFocusEffect } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Printer from 'lucide-react-native/icons/printer';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { prepareSearch, useData, useQuestions, useToday } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Field, IconButton, Screen, space, toggled } from '../../ui/index.ts';
import { EmptyNotebook } from './empty-notebook.tsx';
import { filterOf, NO_CHIPS } from './filters.ts';
import { type Listing, ListingContext, type SubjectTab, underTab } from './listing.ts';
import { SelectionBar } from './selection-bar.tsx';
import { useStrings } from './strings.ts';
import { SubjectTabs } from './subject-tabs.tsx';

const STUDY_LINKS = <StudyLinks />;

export function NotebookScreen(): ReactElement {
  const common = useCommonStrings();
  if (useQuestions().length > 0) return <FilledNotebook />;
  return (
    <Screen kind="tab" title={common('tab.Notebook')} actions={STUDY_LINKS} scroll={false}>
      <EmptyNotebook />
    </Screen>
  );
}

function FilledNotebook(): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const [tab, setTab] = useState<SubjectTab>('all');
  const [chips, setChips] = useState(NO_CHIPS);
  const [search, setSearch] = useState<string | null>(null);
  const [selected, setSelected] = useState<ReadonlySet<string> | null>(null);
  const filter = filterOf(chips, search ?? '', useToday());
  const matches = useQuestions(filter);
  const toggle = useCallback((id: string) => setSelected((ids) => toggled(ids ?? [], id)), []);
  const startSelecting = useCallback(() => setSelected(new Set()), []);
  const endSelecting = useCallback(() => setSelected(null), []);
  const startSearch = useCallback(() => setSearch(''), []);
  const endSearch = useCallback(() => setSearch(null), []);
  useBackKey((selected && endSelecting) ?? (search === null ? null : endSearch));

  const listing: Listing = {
    matches,
    narrowed: Object.keys(filter).length > 0,
    searching: search !== null,
    chips,
    setChips,
    clear() {
      setChips(NO_CHIPS);
      endSearch();
    },
    startSearch,
    startSelecting,
    selected,
    toggle,
  };

  const shownIds = selected ? underTab(tab, matches).map(({ id }) => id) : [];
  const allSelected = shownIds.length > 0 && shownIds.every((id) => selected?.has(id));
  const selectionActions = selected && (
    <>
      <IconButton
        icon={CheckCheck}
        label={t('selectAll')}
        on={allSelected}
        onPress={() => setSelected(new Set(allSelected ? [] : [...selected, ...shownIds]))}
      />
      <IconButton icon={X} label={t('endSelecting')} onPress={endSelecting} />
    </>
  );

  return (
    <Screen
      kind="tab"
      scroll={false}
      title={selected ? t('selected', { count: selected.size }) : common('tab.Notebook')}
      actions={selectionActions ?? STUDY_LINKS}
      footer={selected && <SelectionBar selected={selected} onDone={endSelecting} />}
    >
      {search !== null && <SearchField onSearch={setSearch} onEnd={endSearch} />}
      <ListingContext value={listing}>
        <SubjectTabs onTab={setTab} />
      </ListingContext>
    </Screen>
  );
}

/** It keeps its own text, so a key does not render it again. */
const SearchField = memo(function SearchField(props: { onSearch(text: string): void; onEnd(): void }): ReactElement {
  const t = useStrings();
  const { questions } = useData();
  useEffect(() => {
    const idle = requestIdleCallback(() => prepareSearch(questions.all.value));
    return () => cancelIdleCallback(idle);
  }, [questions]);
  return (
    <View style={styles.search}>
      <Field
        autoFocus
        labelHidden
        label={t('search')}
        placeholder={t('searchHint')}
        icon={Search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={props.onSearch}
        trailing={<IconButton icon={X} tone="muted" label={t('endSearch')} onPress={props.onEnd} />}
      />
    </View>
  );
});

function StudyLinks(): ReactElement {
  const t = useStrings();
  const navigator = useNavigator();
  return (
    <>
      <IconButton icon={ChartColumn} label={t('weakPoints')} onPress={() => navigator.navigate('WeakPoints')} />
      <IconButton icon={Printer} label={t('sheets')} onPress={() => navigator.navigate('Sheets')} />
    </>
  );
}

/** Android's back key ends selecting or searching before it leaves the app. */
function useBackKey(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack]),
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
