import { FREE_LIMITS } from '@notebook/domain';
import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePapers, useStanding, useSyncStatus } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { EmptyState, LoadingState, Screen, SubjectChips, space, Text, useSubjectChoice } from '../../ui/index.ts';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { PaperTile } from './paper-tile.tsx';
import { useStrings } from './strings.ts';

export function PapersScreen(): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const { premium } = useStanding();
  const papers = usePapers();
  const choice = useSubjectChoice(papers);
  return (
    <Screen
      kind="tab"
      title={common('tab.Papers')}
      scroll={papers.length === 0}
      actions={
        !premium &&
        papers.length > 0 && (
          <Text variant="small" tone="muted" tabular maxFontSizeMultiplier={1.3} style={styles.allowance}>
            {t('stored', { used: papers.length, limit: FREE_LIMITS.papers })}
          </Text>
        )
      }
    >
      {choice.subjects.length > 1 && <SubjectChips {...choice} />}
      {papers.length === 0 ? (
        <NoPapers />
      ) : (
        <FlashList
          data={papers.filter(({ subject }) => !choice.chosen || subject === choice.chosen)}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <PaperTile paper={item} />}
        />
      )}
    </Screen>
  );
}

function NoPapers(): ReactElement {
  const t = useStrings();
  const startScan = useStartScan();
  const { firstSync, state } = useSyncStatus();
  if (firstSync && state === 'syncing') return <LoadingState />;
  const action = { label: t('scanPaper'), onPress: () => startScan({ mode: 'paper' }) };
  return <EmptyState icon={FileText} title={t('emptyTitle')} body={t('emptyBody')} action={action} />;
}

const styles = StyleSheet.create({
  allowance: { paddingRight: space.md },
  list: { paddingBottom: space.xxl, paddingTop: space.sm },
});
