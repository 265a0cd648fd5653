import type { Box, RestoredPage } from '@notebook/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxOn, Framed, useLayoutSize } from '../../gestures/index.ts';
import { readingWidth, StoredImage } from '../../pictures/index.ts';
import { radius } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** A window on the page, so that the parent judges the handwriting itself and not its reading. */
export function Excerpt({ page, box }: { page: RestoredPage; box: Box }): ReactElement {
  const t = useStrings();
  const [window, onLayout] = useLayoutSize();
  const part = boxOn({ x: 0, y: 0, ...page.size }, box);
  const width = window.width / box.width;
  const height = (width * page.size.height) / page.size.width;
  const shape = { aspectRatio: part.width / part.height, maxWidth: readingWidth(part, page.textHeightPx) };
  return (
    <View onLayout={onLayout} style={[styles.window, shape]}>
      <Framed frame={{ x: -box.x * width, y: -box.y * height, width, height }} size={page.size}>
        <StoredImage mediaKey={page.pageKey} label={t('excerpt')} style={StyleSheet.absoluteFill} />
      </Framed>
    </View>
  );
}

const styles = StyleSheet.create({ window: { borderRadius: radius.sm, overflow: 'hidden', width: '100%' } });
