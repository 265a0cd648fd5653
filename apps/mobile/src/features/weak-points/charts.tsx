import { MASTERIES } from '@notebook/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import {
  Button,
  Card,
  Column,
  Icon,
  layout,
  Row,
  radius,
  Section,
  space,
  Text,
  Touchable,
  themedStyles,
} from '../../ui/index.ts';
import { useWeakPointStrings } from './strings.ts';
import { type Tally, unmastered } from './tallies.ts';

const FIRST_BARS = 6;
const COLUMN_HEIGHT = 2 * space.huge;

interface ChartProps<Key> {
  title: string;
  tallies: readonly Tally<Key>[];
  labelOf(key: Key): string;
}

function largestOf(tallies: readonly Tally<unknown>[]): number {
  return Math.max(1, ...tallies.map(({ total }) => total));
}

/** With no bars it shows the words in `empty`, or nothing. */
export function BarChart<Key extends string>(props: ChartProps<Key> & { empty?: string }): ReactElement | null {
  const { title, tallies, labelOf, empty } = props;
  const styles = useStyles();
  const t = useWeakPointStrings();
  const [shown, setShown] = useState(FIRST_BARS);
  const largest = largestOf(tallies);
  if (tallies.length === 0) {
    return empty ? (
      <Section title={title}>
        <Card>
          <Text variant="small" tone="muted">
            {empty}
          </Text>
        </Card>
      </Section>
    ) : null;
  }
  return (
    <Section title={title}>
      <Card flush role="group" aria-label={title} style={styles.bars}>
        {tallies.slice(0, shown).map((tally) => (
          <RedoTarget key={tally.key} tally={tally} style={[layout.row, styles.barRow]}>
            <Column grow gap="xs">
              <Row wrap style={styles.words}>
                <Text style={layout.shrink}>{labelOf(tally.key)}</Text>
                <Text variant="small" tone={unmastered(tally) > 0 ? 'muted' : 'right'} tabular>
                  {t(unmastered(tally) > 0 ? 'toMaster' : 'allMastered', {
                    left: unmastered(tally),
                    total: tally.total,
                  })}
                </Text>
              </Row>
              <View style={styles.track}>
                <Stack tally={tally} style={[styles.bar, { width: `${(100 * tally.total) / largest}%` }]} />
              </View>
            </Column>
            <Icon glyph={ChevronRight} tone="muted" size={18} />
          </RedoTarget>
        ))}
        {tallies.length > shown && (
          <Button
            kind="quiet"
            label={t('showAll', { count: tallies.length })}
            onPress={() => setShown(Number.POSITIVE_INFINITY)}
          />
        )}
      </Card>
    </Section>
  );
}

export function ColumnChart<Key extends string>({ title, tallies, labelOf }: ChartProps<Key>): ReactElement {
  const styles = useStyles();
  const t = useWeakPointStrings();
  const largest = largestOf(tallies);
  return (
    <Section title={title}>
      <Card flush role="group" aria-label={title} style={styles.columns}>
        {tallies.map((tally) => (
          <RedoTarget
            key={tally.key}
            tally={tally}
            label={t('spokenColumn', {
              label: labelOf(tally.key),
              count: tally.total,
              mastered: tally.counts.mastered,
            })}
            style={styles.slot}
          >
            <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {labelOf(tally.key)}
            </Text>
            <View style={styles.axis} />
            <Stack tally={tally} style={[styles.column, { height: (COLUMN_HEIGHT * tally.total) / largest }]} />
            <Text
              variant="small"
              strong={tally.total > 0}
              tone={tally.total > 0 ? 'text' : 'muted'}
              tabular
              maxFontSizeMultiplier={1.2}
            >
              {tally.total}
            </Text>
          </RedoTarget>
        ))}
      </Card>
    </Section>
  );
}

export function Legend(): ReactElement {
  const styles = useStyles();
  const common = useCommonStrings();
  return (
    <Row wrap gap="md" style={styles.legend}>
      {MASTERIES.map((mastery) => (
        <Row key={mastery} gap="xs">
          <View style={[styles.swatch, styles[mastery]]} />
          <Text variant="caption" tone="muted">
            {common(`mastery.${mastery}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface BarProps {
  tally: Tally<unknown>;
  style: StyleProp<ViewStyle>;
}

function Stack({ tally: { counts }, style }: BarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.stack, style]}>
      {MASTERIES.map(
        (mastery) => counts[mastery] > 0 && <View key={mastery} style={[styles[mastery], { flex: counts[mastery] }]} />,
      )}
    </View>
  );
}

function RedoTarget({
  tally,
  label,
  style,
  children,
}: BarProps & { label?: string; children: ReactNode }): ReactElement {
  const t = useWeakPointStrings();
  const navigator = useNavigator();
  if (tally.total === 0) return <View style={style}>{children}</View>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('startsRedo')}
      onPress={() => navigator.navigate('Redo', { questionIds: tally.redoIds })}
      style={style}
    >
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { paddingVertical: space.sm },
  barRow: { gap: space.sm, paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm },
  words: { justifyContent: 'space-between', rowGap: 0 },
  stack: { gap: 1, overflow: 'hidden' },
  track: { backgroundColor: colors.sunken, borderRadius: radius.round },
  bar: { borderRadius: radius.round, flexDirection: 'row', height: space.sm, minWidth: space.sm },
  columns: { flexDirection: 'row', paddingHorizontal: space.sm, paddingVertical: space.md },
  slot: { alignItems: 'center', flex: 1, flexDirection: 'column-reverse', minWidth: 0 },
  column: { borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs, width: space.xl },
  axis: { alignSelf: 'stretch', backgroundColor: colors.line, height: 1, marginBottom: space.xs },
  legend: { rowGap: 0 },
  swatch: { borderRadius: radius.round, height: space.sm, width: space.lg },
  new: { backgroundColor: colors.accent, opacity: 0.4 },
  learning: { backgroundColor: colors.accent },
  mastered: { backgroundColor: colors.right },
}));
