import type { Point } from '@notebook/domain';
import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import { distance } from './frame.ts';

/** What one finger does from touching down. Points are on the touched view. */
export interface Drag {
  move?(at: Point): void;
  end?(at: Point, tapped: boolean, timeMs: number): void;
  /** A second finger or the system took over. */
  cancel?(): void;
}

export type Pinch = (first: Point, second: Point) => void;

const TAP_SLOP = 8;

interface Touching {
  /** The view's top left corner on the screen. */
  origin: Point;
  start: Point;
  last: Point;
  moved: boolean;
  drag: Drag | null;
  pinch: Pinch | null;
}

/** A phone measures a touch from the view that it lands on, so that view's children must take no touches. */
export function useGesture(
  beginDrag: (at: Point) => Drag,
  beginPinch?: (first: Point, second: Point) => Pinch,
): GestureResponderHandlers {
  const touching = useRef<Touching | null>(null);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const now = touching.current;
    if (!now) return;
    const [first, second] = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - now.origin.x,
      y: pageY - now.origin.y,
    }));
    if (first && second && beginPinch) {
      now.drag?.cancel?.();
      now.drag = null;
      now.pinch ??= beginPinch(first, second);
      now.pinch(first, second);
    } else if (first) {
      now.pinch = null;
      now.last = first;
      now.moved ||= distance(first, now.start) > TAP_SLOP;
      now.drag?.move?.(first);
    }
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      const start = { x: locationX, y: locationY };
      const origin = { x: pageX - locationX, y: pageY - locationY };
      touching.current = { origin, start, last: start, moved: false, drag: beginDrag(start), pinch: null };
      // Keeps Android's scroll views from taking the touch.
      return true;
    },
    onResponderMove: follow,
    onResponderRelease({ nativeEvent }) {
      const ended = touching.current;
      touching.current = null;
      ended?.drag?.end?.(ended.last, !ended.moved, nativeEvent.timestamp);
    },
    onResponderTerminate() {
      touching.current?.drag?.cancel?.();
      touching.current = null;
    },
  };
}
