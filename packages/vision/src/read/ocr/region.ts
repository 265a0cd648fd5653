import { heightOf } from '../../image/rects.ts';
import type { Region } from './types.ts';

/** Where the middle of a line lies at `x`. */
export function middleAt(region: Region, x: number): number {
  return (region.top + region.bottom) / 2 + (region.slope ?? 0) * (x - (region.left + region.right) / 2);
}

/** The stretch of a line between two positions, which may lie past its ends. */
export function sliceRegion(region: Region, left: number, right: number): Region {
  const middle = middleAt(region, (left + right) / 2);
  const half = heightOf(region) / 2;
  return { left, right, top: middle - half, bottom: middle + half, slope: region.slope ?? 0 };
}
