import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** For buttons that appear where another was just tapped: the second half of a double tap does not reach them. */
export function Settling({ children }: { children: ReactNode }): ReactElement {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      {children}
      {!settled && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
