import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { layout } from './layout.tsx';
import { radius, themedStyles } from './theme.ts';

/** The face of a checkbox. */
export function Tick({ on, size = 22 }: { on: boolean; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.centre, styles.ring, on && styles.on, { height: size, width: size }]}>
      {on && <Icon glyph={Check} tone="onAccent" size={size - 8} strong />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: { backgroundColor: colors.surface, borderColor: colors.outline, borderRadius: radius.round, borderWidth: 1.5 },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

export function toggled<Value>(values: Iterable<Value>, value: Value): Set<Value> {
  const next = new Set(values);
  if (!next.delete(value)) next.add(value);
  return next;
}
