import type { Quad, Size } from '@notebook/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { type Frame, pointOn } from '../../gestures/index.ts';
import { FLOATING_SHADOW, onPaper, radius, space, themedStyles } from '../../ui/index.ts';
import { outlinePath } from './crop-overlay.tsx';

const SIDE = 112;
const POWER = 2.5;

interface MagnifierProps {
  stage: Size;
  frame: Frame;
  corners: Quad;
  /** The corner under the finger. */
  held: number;
  renderPhoto(frame: Frame): ReactNode;
}

/** Shows what the finger hides, from the other side of the stage. */
export function Magnifier({ stage, frame, corners, held, renderPhoto }: MagnifierProps): ReactElement {
  const styles = useStyles();
  const point = corners[held]!;
  const [width, height] = [frame.width * POWER, frame.height * POWER];
  const closeUp = { x: SIDE / 2 - point.x * width, y: SIDE / 2 - point.y * height, width, height };
  const side = pointOn(frame, point).x < stage.width / 2 ? { right: space.sm } : { left: space.sm };
  return (
    <View aria-hidden testID="magnifier" style={[styles.lens, side]}>
      {renderPhoto(closeUp)}
      <Svg width={SIDE} height={SIDE} fill="none" style={StyleSheet.absoluteFill}>
        <Path d={outlinePath(closeUp, corners)} stroke={onPaper.accent} strokeWidth={1.5} />
        <Circle cx={SIDE / 2} cy={SIDE / 2} r={3} fill={onPaper.accent} stroke={onPaper.surface} />
        <Circle cx={SIDE / 2} cy={SIDE / 2} r={SIDE / 2 - 1} stroke={onPaper.surface} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lens: {
    backgroundColor: colors.canvas,
    borderRadius: radius.round,
    boxShadow: FLOATING_SHADOW,
    height: SIDE,
    overflow: 'hidden',
    position: 'absolute',
    top: space.sm,
    width: SIDE,
  },
}));
