import type { Size } from '@notebook/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Text } from './text.tsx';
import { radius, space, themedStyles } from './theme.ts';

const SHORT_PHONE_HEIGHT = 660;

/** Whether a screen that does not scroll must save on height. */
export function useIsShortPhone(): boolean {
  return useWindowDimensions().height < SHORT_PHONE_HEIGHT;
}

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, grow && layout.grow, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Column {...rest} gap={gap} style={[layout.row, wrap && layout.wrap, style]} />;
}

/** A sheet of paper on the canvas. `flush` leaves the padding to its children, as list rows and pictures need. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, !flush && styles.padded, style]} />;
}

/** As wide as its parent, in the shape of `size`. It is two views because Yoga applies a ratio before a `maxWidth`. */
export function AspectBox({ size, style, children, ...rest }: ViewProps & { size: Size }): ReactElement {
  return (
    <View {...rest} style={[layout.wide, style]}>
      <View style={[layout.wide, { aspectRatio: size.width / size.height }]}>{children}</View>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

interface SectionProps {
  title: string;
  /** Shown at the far end of the heading. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Text role="heading" variant="small" tone="muted" strong style={layout.grow}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

export const layout = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  wide: { width: '100%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  padded: { gap: space.md, padding: space.lg },
  divider: { backgroundColor: colors.line, height: StyleSheet.hairlineWidth },
}));
