import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonStrings } from '../i18n/index.ts';
import { IconButton } from './button.tsx';
import { PenStroke } from './doodles.tsx';
import { layout } from './layout.tsx';
import { Scroller } from './scroller.tsx';
import { Text } from './text.tsx';
import { space, TARGET_SIZE, themedStyles, useScheme } from './theme.ts';
import { BottomBar } from './toast.tsx';

interface ScreenProps {
  title?: string;
  /** `tab` has a large title and sits above the tab bar; `pushed` goes back; `modal` closes; `root` does neither. */
  kind?: 'tab' | 'pushed' | 'modal' | 'root';
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Holds the primary action, in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls or fills the screen by itself. It then gets no padding. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  kind = 'pushed',
  actions,
  footer,
  scroll = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const barStyle = useScheme() === 'dark' ? 'light-content' : 'dark-content';
  const focused = useIsFocused();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === 'tab' ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      {focused && <StatusBar barStyle={barStyle} />}
      <KeyboardAvoidingView behavior="padding" style={layout.grow}>
        <Header title={title} kind={kind} actions={actions} />
        {scroll ? (
          <Scroller contentStyle={styles.content}>{children}</Scroller>
        ) : (
          <View style={layout.grow}>{children}</View>
        )}
        {footer ? <BottomBar style={styles.footer}>{footer}</BottomBar> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const Header = memo(function Header({
  title,
  kind,
  actions,
}: Pick<ScreenProps, 'title' | 'kind' | 'actions'>): ReactElement {
  const styles = useStyles();
  const t = useCommonStrings();
  const navigation = useNavigation();
  const large = kind === 'tab' || kind === 'root';
  return (
    <View style={styles.header}>
      {kind === 'pushed' && <IconButton icon={ChevronLeft} label={t('back')} onPress={navigation.goBack} />}
      {kind === 'modal' && <IconButton icon={X} label={t('close')} onPress={navigation.goBack} />}
      <View style={[layout.grow, large && styles.largeTitle]}>
        {title ? (
          <Text role="heading" variant={large ? 'display' : 'title'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : null}
        {large && title ? <PenStroke /> : null}
      </View>
      {actions}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.canvas, flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: TARGET_SIZE + space.sm,
    paddingHorizontal: space.xs,
  },
  largeTitle: { paddingLeft: space.md, paddingVertical: space.sm },
  content: { flexGrow: 1, gap: space.lg, paddingBottom: space.xxl, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: {
    borderTopColor: colors.line,
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
