import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Files from 'lucide-react-native/icons/files';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStartScan } from '../features/scanner/use-start-scan.ts';
import { useCommonStrings } from '../i18n/index.ts';
import type { TabParams } from '../navigation/routes.ts';
import { BottomBar, type Glyph, Icon, layout, radius, space, Text, Touchable, themedStyles } from '../ui/index.ts';

const ICONS: Record<keyof TabParams, Glyph> = { Notebook: NotebookPen, Papers: Files, Notes: BookOpen, Me: UserRound };
const BAR_HEIGHT = 72;
const SCAN_WIDTH = 68;
/** As in the system's own tab bars, labels barely grow with the text size. */
const LABEL = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;

/** Four tabs around the Scan button. */
export function TabBar({ state, navigation }: MaterialTopTabBarProps): ReactElement {
  const styles = useStyles();
  const t = useCommonStrings();
  const startScan = useStartScan();
  const tabs = state.routeNames as (keyof TabParams)[];
  const current = tabs[state.index];
  return (
    <BottomBar style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={layout.row}>
        {tabs.map((name, index) => {
          const selected = name === current;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Fragment key={name}>
              {index === tabs.length / 2 && <View style={styles.gap} />}
              <Touchable
                role="tab"
                aria-selected={selected}
                onPress={() => navigation.navigate(name)}
                style={[layout.centre, styles.tab]}
              >
                <Icon glyph={ICONS[name]} tone={tone} size={24} strong={selected} />
                <Text {...LABEL} tone={tone} strong={selected}>
                  {t(`tab.${name}`)}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
      <Touchable
        onPress={() => startScan(current === 'Papers' ? { mode: 'paper' } : undefined)}
        style={[layout.centre, styles.scan]}
      >
        <Icon glyph={Camera} tone="onAccent" size={28} />
        <Text {...LABEL} tone="onAccent" strong>
          {t('scan')}
        </Text>
      </Touchable>
    </BottomBar>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.line, borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, gap: space.xs, height: BAR_HEIGHT },
  gap: { width: SCAN_WIDTH },
  scan: {
    alignSelf: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.lg,
    height: BAR_HEIGHT - space.md,
    position: 'absolute',
    top: space.md / 2,
    width: SCAN_WIDTH,
  },
}));
