import { type PaperPage, type Point, rotateBox, rotateSize } from '@notebook/domain';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import {
  boxOn,
  type Drag,
  distance,
  Framed,
  Stage,
  useViewport,
  type Viewport,
  ZoomButton,
} from '../../gestures/index.ts';
import { Picture, restoredOf, StoredImage } from '../../pictures/index.ts';
import { layout, onPaper, space, TARGET_SIZE, Tag, themedStyles } from '../../ui/index.ts';
import { CompareSlider } from './compare-slider.tsx';
import { halvesOf } from './printed-parts.ts';
import { useStrings } from './strings.ts';

const DOUBLE_TAP_MS = 350;

interface PageViewerProps {
  page: PaperPage;
  number: number;
  onSwipe(pages: 1 | -1): void;
}

/** Pinch or double-tap to zoom. One finger pans a zoomed page, and otherwise turns to the next. */
export function PageViewer({ page, number, onSwipe }: PageViewerProps): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { size, rotation, restoredPageKey } = page;
  const viewport = useViewport(rotateSize(size, rotation), space.md);
  const { frame, stage, zoomed } = viewport;
  const [restored, setRestored] = useState(1);
  const lastTap = useRef<{ at: Point; timeMs: number } | null>(null);

  function beginDrag(start: Point): Drag {
    return {
      move: zoomed ? viewport.beginPan(start) : undefined,
      end(at, tapped, timeMs) {
        const first = lastTap.current;
        const doubled =
          tapped && first && timeMs - first.timeMs < DOUBLE_TAP_MS && distance(at, first.at) < TARGET_SIZE;
        lastTap.current = tapped && !doubled ? { at, timeMs } : null;
        if (doubled) viewport.toggleZoom(at);
        const sideways = Math.abs(at.x - start.x) - Math.abs(at.y - start.y);
        if (!zoomed && sideways > TARGET_SIZE) onSwipe(at.x < start.x ? 1 : -1);
      },
    };
  }

  const [left, right] = [Math.max(0, frame.x), Math.min(stage.width, frame.x + frame.width)];
  const divide = left + restored * (right - left);
  return (
    <View style={styles.desk}>
      <Stage viewport={viewport} beginDrag={beginDrag}>
        <Framed {...{ frame, size, rotation }}>
          <Picture source={restoredOf(page)} label={t(restoredPageKey ? 'restoredPage' : 'waitingPage', { number })} />
        </Framed>
        {restored < 1 && (
          <View style={[styles.before, { left: divide }]}>
            <Framed frame={{ ...frame, x: frame.x - divide }} {...{ size, rotation }}>
              <StoredImage
                mediaKey={page.pageKey}
                label={t('markedPage', { number })}
                style={StyleSheet.absoluteFill}
              />
            </Framed>
            {restored > 0 && <View style={[styles.divide, { height: frame.height, top: frame.y }]} />}
          </View>
        )}
        {restored > 0 && restored < 1 && (
          <View
            aria-hidden
            style={[layout.row, styles.sides, { left: divide - stage.width / 2, top: Math.max(0, frame.y) + space.sm }]}
          >
            <View style={[layout.grow, styles.leftSide]}>
              <Tag tone="accent" label={t('after')} />
            </View>
            <View style={[layout.grow, layout.row]}>
              <Tag label={t('before')} />
            </View>
          </View>
        )}
        {page.split && <CutLine page={page} viewport={viewport} />}
      </Stage>
      <View style={[layout.row, styles.controls]}>
        {restoredPageKey && <CompareSlider restored={restored} onChange={setRestored} />}
        <ZoomButton viewport={viewport} />
      </View>
    </View>
  );
}

/** Runs along the near edge of the second half. */
function CutLine({ page, viewport: { stage, frame } }: { page: PaperPage; viewport: Viewport }): ReactElement {
  const half = rotateBox(halvesOf(page)[1]!, page.rotation);
  const { x, y, width, height } = boxOn(frame, half);
  const end = half.x > half.y ? { x2: x, y2: y + height } : { x2: x + width, y2: y };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...stage}>
        <Line x1={x} y1={y} {...end} stroke={onPaper.accent} strokeWidth={1.5} strokeDasharray="6 4" />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: { backgroundColor: colors.sunken, flex: 1, minHeight: 2 * TARGET_SIZE },
  before: { bottom: 0, overflow: 'hidden', position: 'absolute', right: 0, top: 0 },
  divide: { backgroundColor: onPaper.accent, position: 'absolute', width: 2 },
  sides: { gap: space.lg, position: 'absolute', width: '100%' },
  leftSide: { alignItems: 'flex-end' },
  controls: { justifyContent: 'flex-end', paddingHorizontal: space.xs },
}));
