import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type TextVariant, type Tone, typeScale, useColors } from './theme.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  strong?: boolean;
  centred?: boolean;
  /** Figures of equal width, for scores and counts. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  centred,
  tabular,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles[variant],
        { color },
        strong && styles.strong,
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontWeight: '600' },
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
