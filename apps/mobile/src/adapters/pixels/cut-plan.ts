import { clamp, type Size, WHOLE_BOX } from '@notebook/domain';
import type { Cut } from '../../ports/index.ts';

export interface PixelRect extends Size {
  x: number;
  y: number;
}

/** Shrinks, and never enlarges. */
export function fitWithin({ width, height }: Size, longestSidePx: number): Size {
  const scale = Math.min(1, longestSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/**
 * The whole pixels that a cut takes, and their size once shrunk but not yet turned.
 * The rectangle is never empty and never leaves the image: Android throws on either.
 */
export function planCut(image: Size, cut: Cut): { source: PixelRect; shrunk: Size } {
  const { box = WHOLE_BOX, longestSidePx = Number.POSITIVE_INFINITY } = cut;
  const [x, width] = pixelSpan(box.x, box.width, image.width);
  const [y, height] = pixelSpan(box.y, box.height, image.height);
  return { source: { x, y, width, height }, shrunk: fitWithin({ width, height }, longestSidePx) };
}

function pixelSpan(startShare: number, lengthShare: number, totalPx: number): [start: number, length: number] {
  const start = clamp(Math.round(startShare * totalPx), 0, totalPx - 1);
  const end = clamp(Math.round((startShare + lengthShare) * totalPx), start + 1, totalPx);
  return [start, end - start];
}
