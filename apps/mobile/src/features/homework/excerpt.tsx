import { type Box, boxAround, type GradeItem, type RestoredPage } from '@notebook/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { boxOn, clampPoint, Framed, useLayoutSize } from '../../gestures/index.ts';
import { readingWidth, StoredImage } from '../../pictures/index.ts';
import { AspectBox, radius } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** The box with a little of the paper around it. */
function withMargin({ x, y, width, height }: Box, { size, textHeightPx }: RestoredPage): Box {
  const [dx, dy] = [textHeightPx / 3 / size.width, textHeightPx / 3 / size.height];
  return boxAround(
    [
      { x: x - dx, y: y - dy },
      { x: x + width + dx, y: y + height + dy },
    ].map(clampPoint),
  );
}

/** A window on the page, so that the parent judges the handwriting itself and not its reading. */
export function Excerpt({ page, item }: { page: RestoredPage; item: GradeItem }): ReactElement {
  const t = useStrings();
  const [window, onLayout] = useLayoutSize();
  const box = withMargin(item.box, page);
  const part = boxOn({ x: 0, y: 0, ...page.size }, box);
  const width = window.width / box.width;
  const height = (width * page.size.height) / page.size.width;

  return (
    <AspectBox
      size={part}
      onLayout={onLayout}
      style={[styles.window, { maxWidth: readingWidth(part, page.textHeightPx) }]}
    >
      <Framed frame={{ x: -box.x * width, y: -box.y * height, width, height }} size={page.size}>
        <StoredImage mediaKey={page.pageKey} label={t('excerpt')} style={StyleSheet.absoluteFill} />
      </Framed>
    </AspectBox>
  );
}

const styles = StyleSheet.create({ window: { borderRadius: radius.sm, overflow: 'hidden' } });
