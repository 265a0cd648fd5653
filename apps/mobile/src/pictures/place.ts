import type { Box } from '@notebook/domain';
import type { ViewStyle } from 'react-native';

/** Lays a child of a `Picture` over a part of its image. */
export function placeOn({ x, y, width, height }: Box): ViewStyle {
  return {
    position: 'absolute',
    left: `${100 * x}%`,
    top: `${100 * y}%`,
    width: `${100 * width}%`,
    height: `${100 * height}%`,
  };
}
