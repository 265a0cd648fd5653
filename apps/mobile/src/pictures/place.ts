import type { Box, Size } from '@notebook/domain';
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

const READING_TEXT_HEIGHT = 18;
const MAX_READING_HEIGHT = 360;

/** The widest that a cut from a page should be shown: a short sum is not blown up, nor a tall one past the screen. */
export function readingWidth({ width, height }: Size, textHeightPx: number | null): number {
  return width * Math.min(MAX_READING_HEIGHT / height, READING_TEXT_HEIGHT / (textHeightPx ?? 1));
}
