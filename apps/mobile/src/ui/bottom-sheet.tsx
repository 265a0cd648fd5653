import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonStrings } from '../i18n/index.ts';
import { type Action, IconButton } from './button.tsx';
import { layout, Row } from './layout.tsx';
import { ListRow } from './list-row.tsx';
import { useEntrance } from './motion.ts';
import { Scroller } from './scroller.tsx';
import { TapShield, useSingleTap } from './tap-shield.tsx';
import { Text } from './text.tsx';
import { MOTION_MS, radius, space, themedStyles } from './theme.ts';
import { ToastOutlet } from './toast.tsx';
import { useAction } from './use-action.ts';

interface BottomSheetProps {
  open: boolean;
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Leaves the side padding to the content, as list rows need. */
  flush?: boolean;
  children?: ReactNode;
}

/** Its content is mounted only while it is open. */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  if (!props.open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Panel {...props} />
    </Modal>
  );
}

function Panel({ title, onClose, footer, flush, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const t = useCommonStrings();
  const insets = useSafeAreaInsets();
  const once = useSingleTap();
  const translateY = useEntrance(2 * space.huge);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={once(onClose)} style={styles.outside} />
      <Animated.View style={[styles.panel, { paddingBottom: insets.bottom + space.lg, transform: [{ translateY }] }]}>
        <Row style={styles.heading}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} style={layout.grow}>
            {title}
          </Text>
          <IconButton icon={X} tone="muted" label={t('close')} onPress={onClose} />
        </Row>
        <Scroller contentStyle={!flush && styles.content}>{children}</Scroller>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      <ToastOutlet overSheet />
      <TapShield />
    </KeyboardAvoidingView>
  );
}

/** iOS drops a sheet or picker that is opened while another is still closing. */
export function afterSheetCloses(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, MOTION_MS));
}

interface MenuProps extends Pick<BottomSheetProps, 'open' | 'title' | 'onClose'> {
  items: readonly (Action & { danger?: boolean })[];
}

/** A list of actions. It closes before the chosen one runs. */
export function Menu({ items, ...sheet }: MenuProps): ReactElement {
  const { run } = useAction(async (item: Action) => {
    sheet.onClose();
    await afterSheetCloses();
    await item.onPress();
  });
  return (
    <BottomSheet {...sheet} flush>
      {items.map((item) => (
        <ListRow key={item.label} {...item} trailing={null} onPress={() => run(item)} />
      ))}
    </BottomSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim, flex: 1, overflow: 'hidden' },
  outside: { flexGrow: 1, minHeight: space.huge },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    flexShrink: 1,
  },
  heading: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  content: { gap: space.lg, paddingBottom: space.xs, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
}));
