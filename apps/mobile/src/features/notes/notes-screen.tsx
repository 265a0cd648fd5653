import { type NoteSummary, SUBJECTS, type Subject } from '@notebook/domain';
import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useData, useStanding } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Chip, EmptyState, Row, Screen, space } from '../../ui/index.ts';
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
  const t = useStrings();
  const common = useCommonStrings();
  const { premium } = useStanding();
  const navigator = useNavigator();
  const [chosen, setChosen] = useState<Subject | null>(null);
  const subjects = SUBJECTS.filter((subject) => notes.some((note) => note.subject === subject));
  const shown = subjects.find((subject) => subject === chosen) ?? null;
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
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.subjects}>
        <Row role="radiogroup" aria-label={common('subject')} style={styles.gutters}>
          {[null, ...subjects].map((subject) => (
            <Chip
              key={subject ?? 'all'}
              role="radio"
              label={subject ? common(`subject.${subject}`) : t('all')}
              selected={subject === shown}
              onPress={() => setChosen(subject)}
            />
          ))}
        </Row>
      </ScrollView>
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
  subjects: { flexGrow: 0, flexShrink: 0 },
  gutters: { paddingHorizontal: space.lg },
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
