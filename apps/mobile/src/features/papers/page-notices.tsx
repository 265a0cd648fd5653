import type { Paper, PaperPage } from '@notebook/domain';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { scanKey, useData, useLocalState } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { Banner, space } from '../../ui/index.ts';
import { AwaitedCapture } from '../captures/awaited-capture.tsx';
import { UnfinishedBanner } from '../scanner/unfinished-banner.tsx';
import { useStrings } from './strings.ts';

/** How the pages that are still to be restored are getting on, or else how the shown spread will be printed. */
export function PageNotices({ paper, page }: { paper: Paper; page: PaperPage }): ReactElement | null {
  const t = useStrings();
  const language = useLanguage();
  const { papers, captures } = useData();
  const waiting = [page, ...paper.pages].find(({ restoredPageKey }) => !restoredPageKey);
  const [unfinished] = useLocalState(scanKey(paper.id));
  const { id, split, gutter } = page;
  if (!waiting && !gutter && !unfinished) return null;
  return (
    <ScrollView tabIndex={0} style={styles.notices} contentContainerStyle={styles.content}>
      <UnfinishedBanner paperId={paper.id} />
      {waiting && (
        <AwaitedCapture costsScan id={waiting.captureId} onProcess={() => captures.processPages(paper.id, language)} />
      )}
      {!waiting && gutter !== null && (
        <Banner
          icon={Columns2}
          tone="accent"
          message={t(split ? 'isSplit' : 'isSpread')}
          action={{
            label: t(split ? 'keepWhole' : 'split'),
            onPress: () => papers.editPage(paper.id, id, { split: !split }),
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '36%' },
  content: { paddingBottom: space.md, paddingHorizontal: space.lg },
});
