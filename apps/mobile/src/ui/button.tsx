import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { layout } from './layout.tsx';
import { Text } from './text.tsx';
import { radius, space, type Tone, themedStyles, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useAction } from './use-action.ts';

export interface Action {
  label: string;
  icon?: Glyph;
  disabled?: boolean;
  /** May return a promise: see `useAction`. */
  onPress(): unknown;
}

const TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  right: 'right',
  danger: 'wrong',
} as const satisfies Record<string, Tone>;

interface ButtonProps extends Action {
  kind?: keyof typeof TONES;
  /** Shares a wrapping `Row` with its siblings, and takes a line of its own when its label needs one. */
  grow?: boolean;
  /** Shows work that something else began, such as the keyboard's own key. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, disabled, onPress, kind = 'primary', grow, style } = props;
  const styles = useStyles();
  const { run, busy: running } = useAction(onPress);
  const busy = running || Boolean(props.busy);
  const tone = TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
    >
      <Mark icon={icon} busy={busy} tone={tone} size={20} />
      <Text strong centred tone={tone} maxFontSizeMultiplier={1.5} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: Glyph;
  tone?: Tone;
  /** Makes it a switch. */
  on?: boolean;
  repeats?: boolean;
}

export function IconButton({
  label,
  icon,
  disabled,
  onPress,
  tone = 'text',
  on,
  repeats,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { run, busy } = useAction(onPress);
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      repeats={repeats}
      disabled={disabled}
      onPress={run}
      style={[layout.centre, styles.round, on && styles.secondary]}
    >
      <Mark icon={icon} busy={busy} tone={on ? 'accent' : tone} size={24} />
    </Touchable>
  );
}

function Mark({
  icon,
  busy,
  tone,
  size,
}: {
  icon?: Glyph;
  busy: boolean;
  tone: Tone;
  size: number;
}): ReactElement | null {
  const colors = useColors();
  if (busy) return <ActivityIndicator aria-hidden color={colors[tone]} />;
  return icon ? <Icon glyph={icon} tone={tone} size={size} /> : null;
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  grow: { flexGrow: 1, minWidth: '40%' },
  round: { borderRadius: radius.round },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentSoft },
  quiet: { paddingHorizontal: space.md },
  right: { backgroundColor: colors.rightSoft },
  danger: { backgroundColor: colors.wrongSoft },
}));
