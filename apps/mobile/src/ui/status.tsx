import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../i18n/index.ts';
import { type Action, Button } from './button.tsx';
import { type Glyph, Icon } from './icon.tsx';
import { layout, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { groundOf, radius, space, TARGET_SIZE, themedStyles, useColors } from './theme.ts';

type StatusTone = Parameters<typeof groundOf>[0];

export function Tag({ label, tone = 'muted', icon }: { label: string; tone?: StatusTone; icon?: Glyph }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: groundOf(tone, useColors()) }]}>
      {icon && <Icon glyph={icon} tone={tone} size={14} strong />}
      <Text variant="caption" tone={tone} strong={tone !== 'muted'} style={layout.shrink}>
        {label}
      </Text>
    </Row>
  );
}

/** A verdict is an icon and a word as well as a colour. */
export function Verdict({ correct }: { correct: boolean }): ReactElement {
  const verdict = correct ? 'right' : 'wrong';
  return <Tag label={useCommonStrings()(verdict)} tone={verdict} icon={correct ? Check : X} />;
}

interface BannerProps {
  message: string;
  icon: Glyph;
  tone?: StatusTone;
  action?: Action;
}

/** A lasting condition, such as being offline, with the next step beside it. */
export function Banner({ message, icon, tone = 'notice', action }: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.banner, { backgroundColor: groundOf(tone, useColors()) }]}>
      <Row style={styles.message}>
        <Icon glyph={icon} tone={tone} size={20} />
        <Text variant="small" maxFontSizeMultiplier={1.5} style={layout.grow}>
          {message}
        </Text>
      </Row>
      {action && <Button kind="quiet" {...action} />}
    </View>
  );
}

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * done) / (total || 1))}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * done) / (total || 1)}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: { borderRadius: radius.sm, maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: space.xs },
  banner: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: TARGET_SIZE,
  },
  message: { flexBasis: '66%', flexGrow: 1, padding: space.md },
  track: { backgroundColor: colors.line, borderRadius: radius.round, height: space.xs, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, height: '100%' },
}));
