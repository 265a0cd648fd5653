import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, space } from '../../ui/index.ts';
import { RecentCaptures } from '../captures/recent-captures.tsx';
import { LateRepeats } from '../review/late-repeats.tsx';
import { UnfinishedBanner } from '../scanner/unfinished-banner.tsx';
import type { SubjectTab } from './listing.ts';
import { StandingBanner } from './standing-banner.tsx';
import { TodayCard } from './today-card.tsx';

interface NotebookHeadProps {
  tab: SubjectTab;
  /** False while nobody knows how many are due. */
  counted?: boolean;
}

/** A subject's tab is headed by what is due in that subject alone. */
export function NotebookHead({ tab, counted = true }: NotebookHeadProps): ReactElement {
  return (
    <Column style={styles.head}>
      <Column gap="sm" style={styles.inset}>
        {counted && <TodayCard tab={tab} />}
        {tab === 'all' && <StandingBanner />}
        {tab === 'all' && <UnfinishedBanner />}
        {tab === 'all' && <LateRepeats />}
      </Column>
      {tab === 'all' && <RecentCaptures />}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.md },
  inset: { paddingHorizontal: space.lg },
});
