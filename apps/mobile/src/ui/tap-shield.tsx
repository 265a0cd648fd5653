import type { Point } from '@notebook/domain';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { TARGET_SIZE } from './theme.ts';

const DOUBLE_TAP_MS = 350;

const TappedContext = createContext<Point | null>(null);
const OnTapContext = createContext<(at: Point) => void>(() => {});

export function TapShieldHost({ children }: { children: ReactNode }): ReactElement {
  const [tapped, setTapped] = useState<Point | null>(null);
  useEffect(() => {
    if (!tapped) return;
    const timer = setTimeout(() => setTapped(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tapped]);
  return (
    <OnTapContext value={setTapped}>
      <TappedContext value={tapped}>
        {children}
        <TapShield />
      </TappedContext>
    </OnTapContext>
  );
}

/** Lies unseen where a tap has just landed, so the second half of a double tap misses whatever is there now. */
export function TapShield(): ReactElement | null {
  const tapped = use(TappedContext);
  return tapped && <View collapsable={false} style={[styles.shield, { left: tapped.x, top: tapped.y }]} />;
}

/** Wraps a `Pressable`'s handler. A press by keyboard or screen reader has no place, and needs no shield. */
export function useSingleTap(): (onPress: () => void) => (event: GestureResponderEvent) => void {
  const onTap = use(OnTapContext);
  return (onPress) => (event) => {
    const { pageX: x, pageY: y } = event.nativeEvent ?? {};
    if (x && y) onTap({ x, y });
    onPress();
  };
}

const styles = StyleSheet.create({
  shield: { height: TARGET_SIZE, margin: -TARGET_SIZE / 2, position: 'absolute', width: TARGET_SIZE },
});
