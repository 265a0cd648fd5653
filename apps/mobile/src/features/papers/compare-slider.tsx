import { clamp, type Point } from '@notebook/domain';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GESTURE_SURFACE, useGesture, useLayoutSize } from '../../gestures/index.ts';
import { Icon, layout, radius, space, TARGET_SIZE, Text, Touchable, themedStyles } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

const THUMB = 28;
const STEP = 0.25;

/** `restored` is the share of the page that is shown without its handwriting. */
export function CompareSlider({
  restored,
  onChange,
}: {
  restored: number;
  onChange(share: number): void;
}): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const [{ width }, onLayout] = useLayoutSize();
  const slideTo = ({ x }: Point): void => onChange(clamp((x - THUMB / 2) / (width - THUMB)));
  const handlers = useGesture((at) => {
    slideTo(at);
    return { move: slideTo };
  });
  const end = (label: string, share: number): ReactElement => (
    <Touchable onPress={() => onChange(share)} style={[layout.centre, styles.end]}>
      <Text variant="small" strong tone={restored === share ? 'accent' : 'muted'} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View style={[layout.row, layout.grow]}>
      {end(t('before'), 0)}
      <View
        {...handlers}
        accessible
        role="slider"
        aria-label={t('compare')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * restored)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(clamp(restored + (nativeEvent.actionName === 'increment' ? STEP : -STEP)))
        }
        onLayout={onLayout}
        style={[styles.slider, GESTURE_SURFACE]}
      >
        <View style={[StyleSheet.absoluteFill, styles.parts]}>
          <View style={styles.track} />
          <View style={[layout.centre, styles.thumb, { left: restored * (width - THUMB) }]}>
            <Icon glyph={ChevronsLeftRight} tone="onAccent" size={18} strong />
          </View>
        </View>
      </View>
      {end(t('after'), 1)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  end: { paddingHorizontal: space.md },
  slider: { flex: 1, height: TARGET_SIZE },
  parts: { justifyContent: 'center', pointerEvents: 'none' },
  track: { backgroundColor: colors.outline, borderRadius: radius.round, height: 2 },
  thumb: {
    backgroundColor: colors.accent,
    borderRadius: radius.round,
    height: THUMB,
    position: 'absolute',
    width: THUMB,
  },
}));
