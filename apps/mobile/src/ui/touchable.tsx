import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useSingleTap } from './tap-shield.tsx';
import { TARGET_SIZE } from './theme.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  /** Quick taps all count, as on a key. Otherwise a double tap counts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything tappable: thumb-sized, and dimmed while pressed. */
export function Touchable({ style, onPress, repeats, ...rest }: TouchableProps): ReactElement {
  const once = useSingleTap();
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={repeats ? () => onPress() : once(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
