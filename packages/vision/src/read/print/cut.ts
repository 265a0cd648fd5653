import { clamp } from '@notebook/domain';
import { INK_BELOW, isLikeCharacter } from '../../flatten/text-height.ts';
import { type Raster, whitePaper } from '../../image/raster.ts';
import { centredIn, heightOf } from '../../image/rects.ts';
import { percentile, without } from '../../lists.ts';
import { spineAt } from '../../segment/maps.ts';
import type { Layers, PrintLine } from '../../segment/types.ts';
import { PAPER, type Ribbon, type Span } from './ribbon.ts';

/** From the spine: where all print is the line's, even strokes too faint to be blobs, and where a fraction ends. */
export const [CORE_EMS, STACK_EMS] = [0.6, 1.6];

export interface Cut {
  ribbon: Ribbon;
  /** 1 in each column where a pen has been on the line. */
  pen: Int32Array;
  /** The ribbon cut again, or some columns of it, to hold all that a layer has within so many ems of the spine. */
  recut(layer: 'print' | 'even', reachEms: number, columns?: Span): Ribbon;
}

/** The height of a line's taller characters, those of its fractions too. The frames of its answer spaces are none. */
function emOf({ blobs, spaces }: PrintLine, textHeightPx: number): number {
  const framing = spaces.flatMap((space) => centredIn(space, blobs));
  const heights = without(blobs, framing).filter(isLikeCharacter).map(heightOf);
  return clamp(percentile(heights, 0.8) || textHeightPx, 0.7 * textHeightPx, 1.6 * textHeightPx);
}

/** A line's own print, with a character's room at each end. Its columns slide up or down to straighten the spine. */
export function cutLine(line: PrintLine, layers: Layers): Cut {
  const { pupil, marker, textHeightPx } = layers;
  const emPx = emOf(line, textHeightPx);
  const [pageLeft, core] = [Math.floor(line.left - emPx), Math.round(CORE_EMS * emPx)];
  const width = Math.ceil(line.right + emPx) - pageLeft;
  const spine = new Float32Array(width).map((_, x) => spineAt(line.spine, pageLeft + x));
  // It is as deep on both sides, since one part of a fraction is often given to another line.
  const depths = new Int32Array(width).fill(core);
  for (const { left, top, right, bottom } of line.blobs) {
    for (let x = left - pageLeft - 1; x <= right - pageLeft; x++)
      depths[x] = Math.max(depths[x]!, spine[x]! - top + 2, bottom - spine[x]! + 2);
  }
  const middle = Math.max(Math.ceil(STACK_EMS * emPx), ...depths);
  const ribbon = { ...whitePaper(width, 2 * middle), pageLeft, middle, emPx };
  const isInked = ({ data }: Raster, x: number, reach: number, below = PAPER): boolean => {
    const onSpine = Math.round(spine[x]!) * pupil.width + pageLeft + x;
    for (let at = onSpine - reach * pupil.width; at < onSpine + reach * pupil.width; at += pupil.width)
      if (data[at]! < below) return true;
    return false;
  };
  const penWithin = (reach: number): Int32Array =>
    new Int32Array(width).map((_, x) => Number(isInked(pupil, x, reach) || isInked(marker, x, reach)));
  const pen = penWithin(core);

  const recut: Cut['recut'] = (layer, reachEms, { from, to } = { from: 0, to: width }) => {
    const [cut, reach] = [ribbon.data.slice(), Math.round(reachEms * emPx)];
    const near = reach > core ? penWithin(reach) : pen;
    for (let x = Math.max(0, -pageLeft, Math.round(from)); x < Math.min(width, pupil.width - pageLeft, to); x++) {
      // The split wears thin strokes away, so where no pen has been the line is read as it was photographed, in green.
      const { data, channels } = layers[near[x - 2] || near[x] || near[x + 2] ? layer : 'even'];
      const [depth, row] = [Math.max(reach, depths[x]!), pupil.width * channels];
      let at = (Math.floor(spine[x]!) - depth) * row + (pageLeft + x) * channels + (channels >> 1);
      for (let y = middle - depth, share = spine[x]! % 1; y < middle + depth && at + row < data.length; y++, at += row)
        if (at >= 0) cut[y * width + x] = data[at]! + (data[at + row]! - data[at]!) * share;
    }
    return { ...ribbon, data: cut };
  };
  // A first bracket or a last sign may be too faint to be a blob. What is darker is another line's.
  const isFree = (x: number): boolean => !pen[x] && !isInked(layers.print, x, core, INK_BELOW);
  let [from, to] = [Math.round(0.8 * emPx), Math.round(width - 0.8 * emPx)];
  while (from > 0 && isFree(from - 1)) from--;
  while (to < width && isFree(to)) to++;
  return { ribbon: Object.assign(ribbon, recut('print', 0, { from, to })), pen, recut };
}
