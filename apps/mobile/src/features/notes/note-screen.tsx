import { ApiError, type Note } from '@notebook/domain';
import { useQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect } from 'react';
import { useData, useStanding } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { Column, EmptyState, PenStroke, Screen, Text } from '../../ui/index.ts';
import { useFormatInstant } from '../captures/use-format-instant.ts';
import { NotLoaded } from './not-loaded.tsx';
import { NoteBody } from './note-body.tsx';
import { useStrings } from './strings.ts';

export function NoteScreen({ route }: ScreenProps<'Note'>): ReactElement {
  return (
    <Screen title={useCommonStrings()('tab.Notes')}>
      <Reader noteId={route.params.noteId} />
    </Screen>
  );
}

function Reader({ noteId }: { noteId: string }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const { api, account } = useData();
  const { premium } = useStanding();
  const query = useQuery({ queryKey: ['note', noteId], queryFn: () => api.note({ params: { id: noteId } }) });
  const { data: note, error, refetch } = query;
  const refusal = error instanceof ApiError ? error.code : null;

  useEffect(() => {
    // The subscription may have ended since the phone last heard of it.
    if (refusal === 'premium-only') account.refresh().catch(() => {});
  }, [refusal, account]);
  useEffect(() => navigator.addListener('focus', () => refusal && refetch()), [navigator, refusal, refetch]);

  if (refusal === 'premium-only' || (note?.premium && !premium)) {
    const seePlans = { label: common('seePlans'), onPress: () => navigator.navigate('Paywall', { reason: 'note' }) };
    return <EmptyState icon={Lock} title={t('locked')} action={seePlans} />;
  }
  if (refusal === 'not-found') {
    const back = { label: t('backToNotes'), onPress: navigator.goBack };
    return <EmptyState icon={BookOpen} title={t('withdrawn')} action={back} />;
  }
  if (!note) return <NotLoaded query={query} offlineTitle={t('offlineNote')} />;
  return (
    <>
      <Heading note={note} />
      <NoteBody html={note.bodyHtml} />
    </>
  );
}

function Heading({ note }: { note: Note }): ReactElement {
  const common = useCommonStrings();
  const date = useFormatInstant()(note.publishedAt);
  return (
    <Column gap="sm">
      <Text variant="small" tone="muted">
        {common(`subject.${note.subject}`)} · {date}
      </Text>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.5}>
        {note.title}
      </Text>
      <PenStroke />
    </Column>
  );
}
