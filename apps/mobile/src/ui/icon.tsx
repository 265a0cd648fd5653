import { type ComponentType, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, useColors } from './theme.ts';

/** A Lucide icon, imported on its own: `import Camera from 'lucide-react-native/icons/camera'`. */
export type Glyph = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

interface IconProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  strong?: boolean;
}

export const Icon = memo(function Icon({ glyph: Shape, tone = 'text', size = 22, strong }: IconProps): ReactElement {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Shape color={color} size={size} strokeWidth={strong ? 2.4 : 1.8} />
    </View>
  );
});
