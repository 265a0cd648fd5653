import { clamp, type Point, type Size } from '@notebook/domain';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { distance, FITTED, type Frame, frameOf, shareAt } from './frame.ts';
import type { Pinch } from './use-gesture.ts';

const MAX_SCALE = 6;
const CLOSE_UP_SCALE = 2.5;

export interface Viewport {
  stage: Size;
  frame: Frame;
  zoomed: boolean;
  onLayout(event: LayoutChangeEvent): void;
  beginPan(from: Point): (to: Point) => void;
  beginPinch(first: Point, second: Point): Pinch;
  /** Between the whole image and a close-up of a point, by default the middle. */
  toggleZoom(at?: Point): void;
}

/** Zero until the view has been laid out. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [size, ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })];
}

const between = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

/** Fits an image into a stage, and lets it be zoomed and panned there. */
export function useViewport(image: Size, margin = 0): Viewport {
  const [stage, onLayout] = useLayoutSize();
  const [zoom, setZoom] = useState(FITTED);
  const frame = frameOf(stage, image, margin, zoom);
  const zoomed = zoom.scale > 1;
  return {
    stage,
    frame,
    zoomed,
    onLayout,
    beginPan: (from) => (at) => setZoom({ scale: zoom.scale, anchor: shareAt(frame, from), at }),
    beginPinch: (fromA, fromB) => (a, b) =>
      setZoom({
        scale: clamp((zoom.scale * distance(a, b)) / Math.max(1, distance(fromA, fromB)), 1, MAX_SCALE),
        anchor: shareAt(frame, between(fromA, fromB)),
        at: between(a, b),
      }),
    toggleZoom: (at = { x: stage.width / 2, y: stage.height / 2 }) =>
      setZoom(zoomed ? FITTED : { scale: CLOSE_UP_SCALE, anchor: shareAt(frame, at), at }),
  };
}
