import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { space, type TextVariant, type Tone, typeScale, useColors } from '../ui/index.ts';
import { typeset } from './engine.ts';

interface InlineFormulaProps {
  tex: string;
  source: string;
  variant: TextVariant;
  tone: Tone;
}

/** TeX's letters are smaller than the system font's at the same size. */
const OPTICAL_SCALE = 1.12;
const SCREEN_MARGINS = 2 * space.xxl;

export default function InlineFormula({ tex, source, variant, tone }: InlineFormulaProps): ReactNode {
  const color = useColors()[tone];
  const window = useWindowDimensions();
  const formula = typeset(tex);
  if (!formula) return source;
  const wantedEm = typeScale[variant].fontSize * Math.min(window.fontScale, 2) * OPTICAL_SCALE;
  const em = Math.min(wantedEm, (window.width - SCREEN_MARGINS) / formula.widthEm);
  const size = { width: formula.widthEm * em, height: formula.heightEm * em };
  return (
    <View role="img" aria-label={tex} style={[size, { transform: [{ translateY: formula.depthEm * em }] }]}>
      <SvgXml xml={formula.svg} color={color} {...size} />
    </View>
  );
}
