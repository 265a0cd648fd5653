import { type Point, type Rotation, rotateSize, type Size } from '@notebook/domain';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Frame } from './frame.ts';
import { type Drag, useGesture } from './use-gesture.ts';
import type { Viewport } from './use-viewport.ts';

/** Keeps a browser from scrolling or selecting under a gesture. Phones ignore it. */
export const GESTURE_SURFACE = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

interface StageProps {
  viewport: Viewport;
  beginDrag(at: Point): Drag;
  children: ReactNode;
}

/** Fills its parent and takes every touch: two fingers zoom, and one does what `beginDrag` says. */
export function Stage({ viewport, beginDrag, children }: StageProps): ReactElement {
  const handlers = useGesture(beginDrag, viewport.beginPinch);
  return (
    <View {...handlers} collapsable={false} onLayout={viewport.onLayout} style={[styles.stage, GESTURE_SURFACE]}>
      <View style={[StyleSheet.absoluteFill, styles.scene]}>{viewport.stage.width > 0 && children}</View>
    </View>
  );
}

interface FramedProps {
  frame: Frame;
  /** Of the image as stored, in pixels. */
  size: Size;
  rotation?: Rotation;
  children: ReactNode;
}

/**
 * Lays an image out pixel for pixel, then scales and turns it into its frame. A phone decodes an image at the size
 * of its view, so this keeps a close-up sharp, and its memory the same at any zoom.
 */
export function Framed({ frame, size, rotation = 0, children }: FramedProps): ReactElement {
  const [width, height] = [size.width / PixelRatio.get(), size.height / PixelRatio.get()];
  const place = {
    left: frame.x + (frame.width - width) / 2,
    top: frame.y + (frame.height - height) / 2,
    width,
    height,
    transform: [{ scale: frame.width / rotateSize({ width, height }, rotation).width }, { rotate: `${rotation}deg` }],
  };
  return <View style={[styles.framed, place]}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  scene: { pointerEvents: 'none' },
  framed: { position: 'absolute' },
});
