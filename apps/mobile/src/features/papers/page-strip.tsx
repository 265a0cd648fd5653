import { MAX, type PaperPage } from '@notebook/domain';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { TurnedImage } from '../../pictures/index.ts';
import {
  Icon,
  layout,
  onPaper,
  radius,
  SchemeContext,
  space,
  TARGET_SIZE,
  Text,
  Touchable,
  themedStyles,
} from '../../ui/index.ts';
import { useStrings } from './strings.ts';

const PITCH = TARGET_SIZE + space.sm;

interface PageStripProps {
  pages: readonly PaperPage[];
  index: number;
  onChoose(index: number): void;
  onAdd(): void;
}

export function PageStrip({ pages, index, onChoose, onAdd }: PageStripProps): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const list = useRef<FlatList<PaperPage>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: Math.max(0, index - 2) * PITCH }), [index]);
  return (
    <FlatList
      ref={list}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={pages}
      extraData={index}
      getItemLayout={(_, at) => ({ index: at, length: PITCH, offset: at * PITCH })}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: { thumbnailKey, size, rotation, restoredPageKey }, index: at }) => (
        <Touchable
          role="radio"
          aria-label={t(restoredPageKey ? 'page' : 'waitingPage', { number: at + 1 })}
          aria-checked={at === index}
          onPress={() => onChoose(at)}
          style={[styles.tile, at === index && styles.chosen]}
        >
          <View aria-hidden style={layout.grow}>
            <TurnedImage {...{ size, rotation }} mediaKey={thumbnailKey} label="" style={layout.grow} />
            <SchemeContext value="dark">
              {!restoredPageKey && (
                <View style={[StyleSheet.absoluteFill, layout.centre, styles.waiting]}>
                  <Icon glyph={Clock} size={18} />
                </View>
              )}
              <Text variant="caption" tabular maxFontSizeMultiplier={1} style={styles.number}>
                {at + 1}
              </Text>
            </SchemeContext>
          </View>
        </Touchable>
      )}
      ListFooterComponent={
        <Touchable
          aria-label={t('addPages')}
          disabled={pages.length >= MAX.pages}
          onPress={onAdd}
          style={[styles.tile, layout.centre, styles.add]}
        >
          <Icon glyph={Plus} tone="accent" />
        </Touchable>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.sm },
  tile: {
    backgroundColor: colors.sunken,
    borderColor: colors.line,
    borderRadius: radius.sm,
    borderWidth: 2,
    height: 64,
    marginRight: space.sm,
    overflow: 'hidden',
    width: TARGET_SIZE,
  },
  chosen: { borderColor: colors.accent },
  add: { backgroundColor: colors.canvas, borderColor: colors.outline, borderStyle: 'dashed', borderWidth: 1 },
  waiting: { backgroundColor: onPaper.scrim },
  number: {
    backgroundColor: onPaper.muted,
    borderTopLeftRadius: space.xs,
    bottom: 0,
    paddingHorizontal: space.xs,
    position: 'absolute',
    right: 0,
  },
}));
