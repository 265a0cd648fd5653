import type { Point } from '@notebook/domain';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GESTURE_SURFACE, useFingerDrawing } from '../../gestures/index.ts';
import { strokeShape } from '../../pictures/index.ts';
import { onPaper } from '../../ui/index.ts';
import { useRedoStrings } from './strings.ts';

/** Larger than any card, and fixed, so the writing stays put when the card grows or the keyboard opens. */
const SURFACE = { x: 0, y: 0, width: 1500, height: 5000 };
const PEN_WIDTH = 2;

interface ScratchPadProps {
  strokes: readonly Point[][];
  /** Otherwise it only shows its strokes, and touches pass through. */
  drawing: boolean;
  onStroke(points: Point[]): void;
}

function pathOf(strokes: readonly Point[][]): string {
  return strokes.map((points) => strokeShape({ points, radius: 0 }, SURFACE).d).join('');
}

/** Covers its parent, which is white paper in both schemes. */
export function ScratchPad({ strokes, drawing, onStroke }: ScratchPadProps): ReactElement | null {
  const t = useRedoStrings();
  const { points, handlers } = useFingerDrawing({ onStroke, frame: SURFACE });
  const written = useMemo(() => pathOf(strokes), [strokes]);
  if (!drawing && !written) return null;
  return (
    <View
      {...handlers}
      role="img"
      aria-label={t('scratchPad')}
      collapsable={false}
      style={[StyleSheet.absoluteFill, drawing ? GESTURE_SURFACE : styles.untouchable]}
    >
      <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
        <Svg
          width="100%"
          height="100%"
          fill="none"
          stroke={onPaper.accent}
          strokeWidth={PEN_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {written ? <Path d={written} /> : null}
          {points.length > 0 && <Path d={pathOf([points])} />}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
