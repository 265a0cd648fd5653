import { type NoteSummary, SUBJECTS } from '@notebook/domain';
import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useData, useStanding } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { EmptyState, Screen, SubjectChips, space, useSubjectChoice } from '../../ui/index.ts';
import { NotLoaded } from './not-loaded.tsx';
import { NoteRow } from './note-row.tsx';
import { useStrings } from './strings.ts';

export function NotesScreen(): ReactElement {
  const t = useStrings();
  const { api } = useData();
  const query = useQuery({ queryKey: ['notes'], queryFn: () => api.notes() });
  const { data, refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const refresh = { label: t('refresh'), onPress: () => refetch() };
  return (
    <Screen kind="tab" title={useCommonStrings()('tab.Notes')} scroll={!data?.notes.length}>
      {!data && <NotLoaded query={query} offlineTitle={t('offlineList')} />}
      {data?.notes.length === 0 && (
        <EmptyState icon={BookOpen} title={t('emptyTitle')} body={t('emptyBody')} action={refresh} />
      )}
      {data && data.notes.length > 0 && <NoteList notes={data.notes} />}
    </Screen>
  );
}

function NoteList({ notes }: { notes: NoteSummary[] }): ReactElement {
  const { premium } = useStanding();
  const navigator = useNavigator();
  const choice = useSubjectChoice(notes);
  const shown = choice.chosen;
  const rows = useMemo(
    () => (shown ? [shown] : SUBJECTS).flatMap((subject) => notes.filter((note) => note.subject === subject)),
    [notes, shown],
  );

  function open(note: NoteSummary): void {
    const params = { noteId: note.id };
    if (premium || !note.premium) navigator.navigate('Note', params);
    else navigator.navigate('Paywall', { reason: 'note', next: { name: 'Note', params } });
  }

  return (
    <>
      <SubjectChips {...choice} />
      <FlashList
        key={shown}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoteRow note={item} locked={item.premium && !premium} onPress={() => open(item)} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
