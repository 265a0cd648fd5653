import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useData, useSyncStatus } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { EmptyState, LoadingState, space } from '../../ui/index.ts';
import { NotebookHead } from './notebook-head.tsx';
import { useStrings } from './strings.ts';

/** Until an account's records have been pulled once, its notebook is not known to be empty. */
export function EmptyNotebook(): ReactElement {
  const t = useStrings();
  const { state, firstSync } = useSyncStatus();
  const known = !firstSync || state === 'local';
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <NotebookHead tab="all" counted={known} />
      {known ? <EmptyState icon={Camera} title={t('empty')} body={t('emptyBody')} /> : <FirstSync />}
    </ScrollView>
  );
}

function FirstSync(): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const { sync } = useData();
  const { state } = useSyncStatus();
  if (state !== 'offline' && state !== 'unreachable') return <LoadingState label={t('firstSync')} />;
  const retry = { label: common('retry'), onPress: () => sync.now() };
  return <EmptyState icon={CloudOff} title={t('notFetched')} body={t('notFetchedBody')} action={retry} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.xl } });
