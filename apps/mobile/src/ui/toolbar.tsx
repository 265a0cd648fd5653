import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { defineStrings } from '../i18n/index.ts';
import { type Action, IconButton } from './button.tsx';
import { type Glyph, Icon } from './icon.tsx';
import { layout } from './layout.tsx';
import { Text } from './text.tsx';
import { space, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useAction } from './use-action.ts';

const useStrings = defineStrings('pager', {
  en: { previous: 'Previous page', next: 'Next page', place: 'Page {{page}} of {{pages}}' },
  zh: { previous: '上一页', next: '下一页', place: '第 {{page}} / {{pages}} 页' },
});

/** A row of `Tool`s under a picture. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

/** Its caption grows little with the system's text, like a tab's, so that the picture keeps its room. */
export function Tool({
  label,
  icon,
  disabled,
  onPress,
  repeats,
}: Action & { icon: Glyph; repeats?: boolean }): ReactElement {
  const colors = useColors();
  const { run, busy } = useAction(onPress);
  return (
    <Touchable aria-label={label} aria-busy={busy} {...{ disabled, repeats }} onPress={run} style={styles.tool}>
      <View style={[layout.centre, styles.mark]}>
        {busy ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon glyph={icon} />}
      </View>
      <Text variant="caption" centred maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface PagerProps {
  index: number;
  count: number;
  onChange(index: number): void;
}

/** Shows nothing for a single page. */
export function Pager({ index, count, onChange }: PagerProps): ReactElement | null {
  const t = useStrings();
  if (count < 2) return null;
  return (
    <View style={[layout.row, layout.centre]}>
      <IconButton
        repeats
        icon={ChevronLeft}
        label={t('previous')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="small" strong tabular aria-live="polite" maxFontSizeMultiplier={1.3}>
        {t('place', { page: index + 1, pages: count })}
      </Text>
      <IconButton
        repeats
        icon={ChevronRight}
        label={t('next')}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-evenly', paddingHorizontal: space.xs },
  tool: { alignItems: 'center', flex: 1, gap: space.xs, maxWidth: 2 * space.huge, paddingVertical: space.sm },
  mark: { height: space.xl },
});
