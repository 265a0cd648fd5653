import type { ReactElement, ReactNode } from 'react';
import { type Role, View } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { layout, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { radius, space, themedStyles } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: Extract<Role, 'button' | 'radio' | 'checkbox'>;
  trailingIcon?: Glyph;
}

export function Chip({ label, selected, onPress, role = 'button', trailingIcon }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        <Text variant="small" tone={tone} strong={selected} style={layout.shrink}>
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} tone={tone} size={16} />}
      </Row>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value;
  onChange(value: Value): void;
}

interface ChipGroupProps {
  role: Extract<Role, 'group' | 'radiogroup'>;
  label: string;
  /** The label is then only spoken. */
  labelHidden?: boolean;
  children: ReactNode;
}

export function ChipGroup({ role, label, labelHidden, children }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label}>
      {!labelHidden && (
        <Text variant="small" tone="muted" strong>
          {label}
        </Text>
      )}
      <View style={styles.choices}>{children}</View>
    </View>
  );
}

/** One choice among many, under its label. */
export function ChoiceChips<Value>({ label, options, labelOf, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <ChipGroup role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

/** One choice among two or three, side by side. The label is spoken, not shown. */
export function Segmented<Value>({ label, options, labelOf, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option === value;
        return (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <View style={[layout.centre, styles.thumb, selected && styles.raised]}>
              <Text
                variant="small"
                centred
                strong={selected}
                tone={selected ? 'accent' : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {labelOf(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.sm,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: space.md,
  },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  choices: { columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap' },
  track: { backgroundColor: colors.sunken, borderRadius: radius.md, flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, maxWidth: '100%', padding: space.xs },
  thumb: { borderRadius: radius.sm, flexGrow: 1, paddingHorizontal: space.sm },
  raised: { backgroundColor: colors.surface },
}));
