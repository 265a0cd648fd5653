import type { Crop, Quad, Size } from '@notebook/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { boxOn, type Frame, pointOn } from '../../gestures/index.ts';
import { layout, onPaper, SchemeContext, space, Text, useColors } from '../../ui/index.ts';
import type { Handle } from './crop-edits.ts';

export function outlinePath(frame: Frame, corners: Quad): string {
  const points = corners.map((corner) => pointOn(frame, corner));
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

interface CropOverlayProps {
  stage: Size;
  frame: Frame;
  /** As shown. */
  crop: Crop;
  outlined: boolean;
  handles: readonly Handle[];
  selectedId: string | null;
}

export function CropOverlay({ stage, frame, crop, outlined, handles, selectedId }: CropOverlayProps): ReactElement {
  const colors = useColors();
  const outline = outlinePath(frame, crop.corners);
  const photo = `M${frame.x} ${frame.y}h${frame.width}v${frame.height}h${-frame.width}Z`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...stage}>
        {outlined && <Path d={photo + outline} fillRule="evenodd" fill={onPaper.scrim} />}
        {outlined && <Path d={outline} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />}
        {crop.boxes.map(({ id, box }) => (
          <Rect
            key={id}
            {...boxOn(frame, box)}
            rx={3}
            fill={onPaper.accent}
            fillOpacity={id === selectedId ? 0.18 : 0.08}
            stroke={onPaper.accent}
            strokeWidth={2}
          />
        ))}
        {handles.map(({ grip, point }) => {
          const { x, y } = pointOn(frame, point);
          const look =
            grip.kind === 'page-corner'
              ? { r: 11, fill: onPaper.surface, stroke: colors.accent, strokeWidth: 3 }
              : { r: 7, fill: onPaper.accent, stroke: onPaper.surface, strokeWidth: 2 };
          return <Circle key={JSON.stringify(grip)} cx={x} cy={y} {...look} />;
        })}
      </Svg>
      <SchemeContext value="light">
        {crop.boxes.map(({ id, box }, index) => {
          const { x, y } = pointOn(frame, box);
          return (
            id !== selectedId && (
              <View key={id} style={[layout.centre, styles.number, { left: x - NUMBER_SIDE, top: y - 1 }]}>
                <Text variant="caption" tone="onAccent" strong maxFontSizeMultiplier={1}>
                  {index + 1}
                </Text>
              </View>
            )
          );
        })}
      </SchemeContext>
    </View>
  );
}

const NUMBER_SIDE = 18;

const styles = StyleSheet.create({
  number: {
    backgroundColor: onPaper.accent,
    borderBottomLeftRadius: space.xs,
    borderTopLeftRadius: space.xs,
    height: NUMBER_SIDE,
    position: 'absolute',
    width: NUMBER_SIDE + 1,
  },
});
