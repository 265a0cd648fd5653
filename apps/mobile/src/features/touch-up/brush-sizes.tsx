import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout, radius, Touchable, themedStyles } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** In points on the screen, so zooming in makes a finer brush. */
export const BRUSH_WIDTHS = { small: 8, medium: 16, large: 30 } as const;
export type BrushSize = keyof typeof BRUSH_WIDTHS;

export function BrushSizes({ value, onChange }: { value: BrushSize; onChange(size: BrushSize): void }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('size')} style={[layout.row, layout.grow]}>
      {(Object.keys(BRUSH_WIDTHS) as BrushSize[]).map((size) => (
        <Touchable
          key={size}
          role="radio"
          aria-label={t(`size.${size}`)}
          aria-checked={size === value}
          onPress={() => onChange(size)}
          style={[layout.centre, size === value && styles.well]}
        >
          <View
            style={[
              styles.dot,
              size === value && styles.chosen,
              { height: BRUSH_WIDTHS[size], width: BRUSH_WIDTHS[size] },
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  well: { backgroundColor: colors.accentSoft, borderRadius: radius.round },
  dot: { borderColor: colors.muted, borderRadius: radius.round, borderWidth: 1.5 },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
