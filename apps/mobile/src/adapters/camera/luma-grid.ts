import type { GreyGrid } from '@notebook/domain/page-finder';

/** A video frame's Y plane, whose rows may be padded. */
export interface LumaPlane {
  bytes: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
}

/**
 * Averages four samples for each cell, so its cost is the same for any frame.
 * It runs on the camera's thread, where it can call nothing of the app's.
 */
export function lumaGrid(plane: LumaPlane, longestSidePx: number): GreyGrid {
  'worklet';
  const { bytes, bytesPerRow } = plane;
  const step = Math.max(1, Math.max(plane.width, plane.height) / longestSidePx);
  const width = Math.round(plane.width / step);
  const height = Math.round(plane.height / step);
  const cellWidth = plane.width / width;
  const cellHeight = plane.height / height;
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const upper = (((y + 0.25) * cellHeight) | 0) * bytesPerRow;
    const lower = (((y + 0.75) * cellHeight) | 0) * bytesPerRow;
    for (let x = 0; x < width; x++) {
      const left = ((x + 0.25) * cellWidth) | 0;
      const right = ((x + 0.75) * cellWidth) | 0;
      data[y * width + x] =
        (bytes[upper + left]! + bytes[upper + right]! + bytes[lower + left]! + bytes[lower + right]!) >> 2;
    }
  }
  return { data, width, height };
}
