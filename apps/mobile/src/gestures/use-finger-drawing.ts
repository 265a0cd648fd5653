import { MAX, type Point } from '@notebook/domain';
import { useLayoutEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { clampPoint, distance, type Frame, shareAt } from './frame.ts';
import { type Drag, useGesture } from './use-gesture.ts';
import { useLayoutSize } from './use-viewport.ts';

const LEAST_STEP = 2;
/** A fifth of a pixel on the largest photo, and short to store. */
const PRECISION = 10_000;

interface DrawingOptions {
  /** A line too long to store arrives as several that join. */
  onStroke(points: Point[]): void;
  /** What the points are shares of; by default the touched view. */
  frame?: Frame;
}

interface Drawing {
  /** The stroke under the finger. */
  points: Point[];
  /** For a view that is only drawn on. */
  handlers: ViewProps;
  /** For a `Stage`, which also zooms. */
  beginStroke(at: Point): Drag;
}

export function useFingerDrawing({ onStroke, frame }: DrawingOptions): Drawing {
  const [size, onLayout] = useLayoutSize();
  const [points, setPoints] = useState<Point[]>([]);
  const finish = useRef(onStroke);
  useLayoutEffect(() => {
    finish.current = onStroke;
  });

  function pointAt(at: Point): Point {
    const { x, y } = clampPoint(shareAt(frame ?? { x: 0, y: 0, ...size }, at));
    return { x: Math.round(x * PRECISION) / PRECISION, y: Math.round(y * PRECISION) / PRECISION };
  }

  function beginStroke(start: Point): Drag {
    let last = start;
    let line = [pointAt(start)];
    setPoints(line);
    return {
      move(at) {
        if (distance(at, last) < LEAST_STEP) return;
        if (line.length === MAX.brushStrokePoints) {
          finish.current(line);
          line = line.slice(-1);
        }
        last = at;
        line = [...line, pointAt(at)];
        setPoints(line);
      },
      end() {
        finish.current(line);
        setPoints([]);
      },
      cancel: () => setPoints([]),
    };
  }

  return { points, beginStroke, handlers: { ...useGesture(beginStroke), onLayout } };
}
