import { clamp, type GradeItem, type RestoredPage } from '@notebook/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { boxOn } from '../../gestures/index.ts';
import { Picture, placeOn, plainPicture } from '../../pictures/index.ts';
import { Card, onPaper, useSingleTap } from '../../ui/index.ts';
import { useItemName, useVerdictName } from './item-verdict.tsx';
import type { NumberedItem } from './items.ts';
import { useStrings } from './strings.ts';

/** Pen marks in a square of side `MARK_UNITS`. */
const MARKS = {
  right: 'M3 13c2 2 4 4 5.5 7C12 13 16 8 22 3',
  wrong: 'M5 4c5 5 10 10 14 16M19 4C14 9 9 14 5 20',
  notice: 'M7 8c0-6 10-6 10 0 0 4-5 4-5 8M12 21v.1',
} as const;
const MARK_UNITS = 24;
/** As shares of the page's width: large enough to make out on a phone, and small enough to spare the next column. */
const MARK_SIDE = { least: 0.035, most: 0.05 };

interface MarkedPageProps {
  page: RestoredPage;
  number: number;
  items: readonly NumberedItem[];
  onOpen(item: GradeItem): void;
}

export function MarkedPage({ page, number, items, onOpen }: MarkedPageProps): ReactElement {
  const t = useStrings();
  const once = useSingleTap();
  const itemName = useItemName();
  const verdictName = useVerdictName();
  return (
    <Card flush>
      <Picture source={plainPicture(page.pageKey, page.size)} label={t('page', { number })}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg viewBox={`0 0 ${page.size.width} ${page.size.height}`} width="100%" height="100%">
            {items.map((item) => (
              <Mark key={item.index} item={item} page={page} />
            ))}
          </Svg>
        </View>
        {items.map((item) => (
          <Pressable
            key={item.index}
            role="button"
            aria-label={`${itemName(item)}: ${verdictName(item)}`}
            onPress={once(() => onOpen(item))}
            style={({ pressed }) => [placeOn(item.box), pressed && styles.pressed]}
          />
        ))}
      </Picture>
    </Card>
  );
}

/** Stands after the answer. One that needs a look is ringed too. */
function Mark({
  item: { correct, answerBox, box },
  page: { size, textHeightPx },
}: {
  item: GradeItem;
  page: RestoredPage;
}): ReactElement {
  const tone = correct === null ? 'notice' : correct ? 'right' : 'wrong';
  const side = clamp(1.3 * textHeightPx, MARK_SIDE.least * size.width, MARK_SIDE.most * size.width);
  const gap = side / 6;
  const { x, y, width, height } = boxOn({ x: 0, y: 0, ...size }, answerBox ?? box);
  const left = Math.min(x + width + (correct ? 0 : 1.5 * gap), size.width - side);
  const top = clamp(y + (height - side) / 2, 0, size.height - side);
  return (
    <G fill="none" stroke={onPaper[tone]} strokeLinecap="round" strokeLinejoin="round">
      {!correct && answerBox && (
        <Rect
          x={x - gap}
          y={y - gap}
          width={width + 2 * gap}
          height={height + 2 * gap}
          rx={2 * gap}
          strokeWidth={gap / 2}
        />
      )}
      <G transform={`translate(${left} ${top}) scale(${side / MARK_UNITS})`}>
        <Path d={MARKS[tone]} stroke={onPaper.surface} strokeOpacity={0.8} strokeWidth={7} />
        <Path d={MARKS[tone]} strokeWidth={3.4} />
      </G>
    </G>
  );
}

const styles = StyleSheet.create({ pressed: { backgroundColor: `${onPaper.accent}26` } });
