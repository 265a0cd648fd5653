import { FREE_LIMITS, SUBJECTS, type Subject } from '@notebook/domain';
import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePapers, useStanding, useSyncStatus } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { Chip, EmptyState, LoadingState, Screen, space, Text } from '../../ui/index.ts';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { PaperTile } from './paper-tile.tsx';
import { useStrings } from './strings.ts';

export function PapersScreen(): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const { premium } = useStanding();
  const papers = usePapers();
  const [chosen, setChosen] = useState<Subject | null>(null);
  const subjects = SUBJECTS.filter((each) => papers.some((paper) => paper.subject === each));
  const subject = subjects.find((each) => each === chosen) ?? null;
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
      {subjects.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={common('subject')}
          showsHorizontalScrollIndicator={false}
          style={styles.subjects}
          contentContainerStyle={styles.chips}
        >
          {[null, ...subjects].map((each) => (
            <Chip
              key={each}
              role="radio"
              label={each ? common(`subject.${each}`) : t('allSubjects')}
              selected={each === subject}
              onPress={() => setChosen(each)}
            />
          ))}
        </ScrollView>
      )}
      {papers.length === 0 ? (
        <NoPapers />
      ) : (
        <FlashList
          data={papers.filter((paper) => !subject || paper.subject === subject)}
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
  subjects: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  list: { paddingBottom: space.xxl, paddingTop: space.sm },
});
