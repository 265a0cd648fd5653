import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { AccessibilityInfo, Keyboard, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button.tsx';
import { Text } from './text.tsx';
import { FLOATING_SHADOW, radius, SchemeContext, space, themedStyles } from './theme.ts';
import { type Toast, ToastContext } from './toast-context.ts';

const TOAST_MS = 4000;
const LEAST_CLEARANCE = 2 * space.huge;

interface Outlet {
  toast: Toast | null;
  dismiss(): void;
  /** A sheet is a window of its own, so while one is open the toast is drawn inside it. */
  sheetOpen: boolean;
  setSheetOpen(open: boolean): void;
  /** Of the `BottomBar`s in sight, together. */
  barsHeight: number;
}
const OutletContext = createContext<Outlet | null>(null);
const BarsContext = createContext<(change: (height: number) => number) => void>(() => {});

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [sheetOpen, setSheetOpen] = useState(false);
  const [barsHeight, setBarsHeight] = useState(0);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const end = (): void => setToast((shown) => (shown === toast ? null : shown));
    const timer = setTimeout(end, toast.durationMs ?? TOAST_MS);
    toast.until?.addEventListener('abort', end);
    return () => clearTimeout(timer);
  }, [toast]);
  const outlet = useMemo(
    () => ({ toast, dismiss: () => setToast(null), sheetOpen, setSheetOpen, barsHeight }),
    [toast, sheetOpen, barsHeight],
  );
  return (
    <ToastContext value={setToast}>
      <OutletContext value={outlet}>
        <BarsContext value={setBarsHeight}>{children}</BarsContext>
        <ToastOutlet overSheet={false} />
      </OutletContext>
    </ToastContext>
  );
}

/** Controls at the foot of a screen. A toast keeps above them. */
export function BottomBar(props: ViewProps): ReactElement {
  const setBarsHeight = use(BarsContext);
  const [height, setHeight] = useState(0);
  const shown = useIsFocused() ? height : 0;
  useEffect(() => {
    setBarsHeight((all) => all + shown);
    return () => setBarsHeight((all) => all - shown);
  }, [shown, setBarsHeight]);
  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}

function watchKeyboard(onChange: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', onChange);
  const hidden = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

/** The toast moves to the top while a sheet or the keyboard holds the bottom. */
export function ToastOutlet({ overSheet }: { overSheet: boolean }): ReactElement | null {
  const { toast, dismiss, sheetOpen, setSheetOpen, barsHeight } = use(OutletContext)!;
  const insets = useSafeAreaInsets();
  const typing = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  useEffect(() => {
    if (!overSheet) return;
    setSheetOpen(true);
    return () => setSheetOpen(false);
  }, [overSheet, setSheetOpen]);
  if (!toast || sheetOpen !== overSheet) return null;
  const clearance = Math.max(LEAST_CLEARANCE, barsHeight + space.sm);
  const place = overSheet || typing ? { top: insets.top + space.lg } : { bottom: insets.bottom + clearance };
  return (
    <SchemeContext value="dark">
      <Bar toast={toast} place={place} onDone={dismiss} />
    </SchemeContext>
  );
}

interface BarProps {
  toast: Toast;
  place: { top?: number; bottom?: number };
  onDone(): void;
}

function Bar({ toast: { message, action }, place, onDone }: BarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.bar, place, !action && styles.passive]}>
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          kind="quiet"
          label={action.label}
          onPress={() => {
            onDone();
            return action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.sunken,
    borderRadius: radius.md,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    left: space.lg,
    position: 'absolute',
    right: space.lg,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
