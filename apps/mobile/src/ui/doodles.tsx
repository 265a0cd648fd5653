import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { type Glyph, Icon } from './icon.tsx';
import { layout } from './layout.tsx';
import { radius, type Tone, useColors } from './theme.ts';

/** The quick stroke of a blue pen that underlines a heading. */
export function PenStroke({ width = 56 }: { width?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={6} viewBox="0 0 56 6" preserveAspectRatio="none">
        <Path
          d="M1.5 4.2C14 1.6 33 1.2 54.5 2.8"
          stroke={useColors().accent}
          strokeWidth={2.4}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

/** Two ruled exercise-book pages, with an icon circled in pen. */
export function PageDoodle({ icon, tone = 'accent' }: { icon: Glyph; tone?: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={148} height={124} fill="none" strokeLinecap="round">
        <Rect x={30} y={10} width={80} height={102} rx={6} fill={colors.sunken} transform="rotate(7 70 61)" />
        <G transform="rotate(-5 62 61)">
          <Rect x={22} y={10} width={80} height={102} rx={6} fill={colors.surface} stroke={colors.line} />
          <Path d="M22 34h80M22 50h80M22 66h80M22 82h80M22 98h80" stroke={colors.line} />
          <Path d="M37 10v102" stroke={colors.wrong} opacity={0.45} />
          <Path
            d="M44 30c3-7 5 2 8-2s4-3 6 0 5-4 8-1 6 0 10-1M44 46c4-6 5 1 9-2s5 2 10 0"
            stroke={colors.accent}
            strokeWidth={1.6}
          />
        </G>
        <Path
          d="M112 57c-17-3-32 8-32 26 0 16 12 28 28 28s29-12 29-28c0-17-15-29-37-22"
          fill={colors.surface}
          stroke={colors[tone]}
          strokeWidth={2}
        />
      </Svg>
      <View style={[layout.centre, styles.badge]}>
        <Icon glyph={icon} tone={tone} size={26} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.round, height: 48, left: 84, position: 'absolute', top: 61, width: 48 },
});
