import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { MOTION_MS } from './theme.ts';

/** Eases a value to its target, or jumps there for a user who asked for reduced motion. */
export async function glide(value: Animated.Value, toValue: number): Promise<void> {
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : MOTION_MS;
  const easing = Easing.out(Easing.cubic);
  await new Promise((done) =>
    Animated.timing(value, { toValue, duration, easing, useNativeDriver: Platform.OS !== 'web' }).start(done),
  );
}

/** An offset that starts at `from` and settles at 0 when its component appears. */
export function useEntrance(from: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(from));
  useEffect(() => void glide(offset, 0), [offset]);
  return offset;
}
