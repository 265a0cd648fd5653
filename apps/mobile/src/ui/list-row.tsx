import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { space, TARGET_SIZE, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useAction } from './use-action.ts';

interface ListRowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: Glyph;
  danger?: boolean;
  disabled?: boolean;
  /** Replaces the chevron; null leaves it out. */
  trailing?: ReactNode;
  onPress?(): unknown;
}

export function ListRow({
  label,
  detail,
  value,
  icon,
  danger,
  disabled,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const { run, busy } = useAction(() => onPress?.());
  const end = trailing === undefined && onPress ? <Icon glyph={ChevronRight} tone="muted" size={18} /> : trailing;
  const content = (
    <>
      {icon && <Icon glyph={icon} tone={danger ? 'wrong' : 'muted'} />}
      <View style={styles.words}>
        <View style={styles.label}>
          <Text tone={danger ? 'wrong' : 'text'}>{label}</Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone="muted" tabular style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {busy ? <ActivityIndicator aria-hidden color={colors.accent} /> : end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  // Android would go on reading "busy" in place of the row's own text.
  const saysBusy = busy && Platform.OS !== 'android';
  return (
    <Touchable disabled={disabled} aria-busy={saysBusy} onPress={run} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    minHeight: TARGET_SIZE + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { alignItems: 'center', columnGap: space.md, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  label: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
