import type { FrameAdvice } from '@notebook/domain/page-finder';
import Scan from 'lucide-react-native/icons/scan';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, type Glyph, Icon, layout, Row, radius, space, Text, themedStyles } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

const ICONS: Record<FrameAdvice, Glyph> = { 'too-dark': Sun, shaking: Smartphone, 'too-far': Scan };
const TIPS = Object.keys(ICONS) as FrameAdvice[];

/** The three tips in brief, until the frame calls for one of them. */
export function TipBar({ advice }: { advice: FrameAdvice | null }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const tone = advice ? 'notice' : 'muted';
  return (
    <View role="status" style={[styles.bar, advice && styles.urgent]}>
      {(advice ? [advice] : TIPS).map((tip) => (
        <Row key={tip} gap="xs" style={layout.shrink}>
          <Icon glyph={ICONS[tip]} tone={tone} size={16} />
          <Text variant={advice ? 'small' : 'caption'} tone={tone} maxFontSizeMultiplier={1.3} style={layout.shrink}>
            {t(advice ? `advice.${tip}` : `brief.${tip}`)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

export function ScanningTips(): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <Column style={styles.list}>
      {TIPS.map((tip) => (
        <Row key={tip} gap="md">
          <Icon glyph={ICONS[tip]} tone="accent" size={20} />
          <Text variant="small" style={layout.grow}>
            {t(`tip.${tip}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    alignContent: 'center',
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    columnGap: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '96%',
    minHeight: 36,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  urgent: { backgroundColor: colors.noticeSoft },
  list: { backgroundColor: colors.sunken, borderRadius: radius.md, padding: space.lg },
}));
