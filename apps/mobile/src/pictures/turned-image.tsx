import { type MediaKey, type Rotation, rotateSize, type Size } from '@notebook/domain';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { frameOf, useLayoutSize } from '../gestures/index.ts';
import { layout } from '../ui/index.ts';
import { StoredImage } from './picture.tsx';

interface TurnedImageProps {
  mediaKey: MediaKey;
  /** As stored. Only its shape counts, so a page's size serves for its thumbnail. */
  size: Size;
  rotation: Rotation;
  label: string;
  margin?: number;
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
}

/** A whole image, turned, in the middle of a box of any shape. */
export function TurnedImage({ size, rotation, margin, style, ...image }: TurnedImageProps): ReactElement {
  const [room, onLayout] = useLayoutSize();
  const { width, height } = rotateSize(frameOf(room, rotateSize(size, rotation), margin), rotation);
  return (
    <View style={[layout.centre, style]} onLayout={onLayout}>
      {room.width > 0 && (
        <StoredImage
          {...image}
          style={{ position: 'absolute', width, height, transform: [{ rotate: `${rotation}deg` }] }}
        />
      )}
    </View>
  );
}
