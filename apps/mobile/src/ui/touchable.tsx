import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TARGET_SIZE } from './theme.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything tappable: thumb-sized, and dimmed while pressed. */
export function Touchable({ style, onPress, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
