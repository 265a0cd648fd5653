import { FlashList } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CaptureView, usePapers, useRecentCaptures } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { EmptyState, LoadingState, Screen, space } from '../../ui/index.ts';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { CaptureTile } from './capture-tile.tsx';
import { useCaptureStrings } from './strings.ts';
import { useFormatInstant } from './use-format-instant.ts';

const FIRST_LOAD = 40;

export function CapturesScreen(): ReactElement {
  const t = useCaptureStrings();
  const common = useCommonStrings();
  const formatInstant = useFormatInstant();
  const papers = usePapers();
  const startScan = useStartScan();
  const [limit, setLimit] = useState(FIRST_LOAD);
  const loaded = useRecentCaptures(limit);
  // The list keeps its rows, and so its place, while more load.
  const [captures, setCaptures] = useState(loaded);
  if (loaded && loaded !== captures) setCaptures(loaded);
  const detailOf = ({ createdAt, paperId, photos }: CaptureView): string =>
    [
      formatInstant(createdAt),
      papers.find(({ id }) => id === paperId)?.title || t('photos', { count: photos.length }),
    ].join(' · ');
  return (
    <Screen title={t('all')} scroll={false}>
      {!captures && <LoadingState />}
      {captures?.length === 0 && (
        <EmptyState icon={Camera} title={t('none')} action={{ label: common('scan'), onPress: () => startScan() }} />
      )}
      {captures && captures.length > 0 && (
        <FlashList
          data={captures}
          keyExtractor={({ id }) => id}
          onEndReached={() => captures.length === limit && setLimit(2 * limit)}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <CaptureTile capture={item} detail={detailOf(item)} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm, paddingHorizontal: space.lg } });
