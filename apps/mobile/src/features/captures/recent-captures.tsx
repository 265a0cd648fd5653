import { type ReactElement, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useData, useRecentCaptures } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { layout, Row, space, Text, Touchable } from '../../ui/index.ts';
import { CaptureTile, TILE_HEIGHT } from './capture-tile.tsx';
import { useCaptureStrings } from './strings.ts';

const SHOWN = 10;

/** A strip that runs from edge to edge, and brings its own side padding. It holds its place while the tiles load. */
export function RecentCaptures(): ReactElement | null {
  const t = useCaptureStrings();
  const navigator = useNavigator();
  const { hasRecent } = useData().captures;
  const captures = useDeferredValue(useRecentCaptures(SHOWN));
  if (captures ? captures.length === 0 : !hasRecent()) return null;
  return (
    <View>
      <Row style={styles.heading}>
        <Text role="heading" variant="small" tone="muted" strong style={layout.grow}>
          {t('recent')}
        </Text>
        <Touchable onPress={() => navigator.navigate('Captures')} style={[layout.centre, styles.all]}>
          <Text variant="small" tone="accent" strong>
            {t('seeAll')}
          </Text>
        </Touchable>
      </Row>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
        {captures?.map((capture) => (
          <CaptureTile key={capture.id} capture={capture} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -space.xs, paddingLeft: space.lg },
  all: { paddingHorizontal: space.lg },
  strip: { gap: space.sm, minHeight: TILE_HEIGHT, paddingHorizontal: space.lg },
});
