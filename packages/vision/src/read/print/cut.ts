import { clamp } from '@notebook/domain';
import { isLikeCharacter } from '../../flatten/text-height.ts';
import { whitePaper } from '../../image/blobs.ts';
import { centredIn, centreX, centreY, heightOf } from '../../image/rects.ts';
import { percentile, without } from '../../lists.ts';
import { spineAt } from '../../segment/spines.ts';
import type { Layers, PrintLine } from '../../segment/types.ts';
import { PAPER, type Ribbon, type Span } from './ribbon.ts';

/** From the spine: where all print is the line's, even strokes too faint to be blobs, and where a fraction ends. */
export const REACH_EMS = { core: 0.6, stack: 1.6 };

export interface Cut {
  ribbon: Ribbon;
  /** How much pen ink lies on the line in each column. */
  pen: Int32Array;
  /** The ribbon with some columns cut again, to hold all that a layer has within so many ems of the spine. */
  recut(columns: Span, reachEms: number, layer: 'print' | 'even'): Ribbon;
}

/** The height of the taller characters that stand on a line. The frames of its answer spaces are none of them. */
function emOf({ blobs, spaces, spine }: PrintLine, textHeightPx: number): number {
  const standing = blobs.filter((blob) => Math.abs(centreY(blob) - spineAt(spine, centreX(blob))) < heightOf(blob) / 3);
  const framing = spaces.flatMap((space) => centredIn(space, standing));
  const heights = without(standing, framing).filter(isLikeCharacter).map(heightOf);
  return clamp(percentile(heights, 0.8) || textHeightPx, 0.7 * textHeightPx, 1.6 * textHeightPx);
}

/** A line's own print, with a character's room at each end. Its columns slide up or down to straighten the spine. */
export function cutLine(line: PrintLine, layers: Layers): Cut {
  const { pupil, marker, textHeightPx } = layers;
  const emPx = emOf(line, textHeightPx);
  const [pageLeft, core] = [Math.floor(line.left - emPx), Math.round(REACH_EMS.core * emPx)];
  const width = Math.ceil(line.right + emPx) - pageLeft;
  const spine = new Float32Array(width).map((_, x) => spineAt(line.spine, pageLeft + x));
  const [above, below] = [new Int32Array(width).fill(core), new Int32Array(width).fill(core)];
  for (const { left, top, right, bottom } of line.blobs) {
    for (let x = left - pageLeft - 1; x <= right - pageLeft; x++) {
      above[x] = Math.max(above[x]!, spine[x]! - top + 2);
      below[x] = Math.max(below[x]!, bottom - spine[x]! + 2);
    }
  }
  const middle = Math.max(Math.ceil(REACH_EMS.stack * emPx), ...above, ...below);
  const ribbon = { ...whitePaper(width, 2 * middle), pageLeft, middle, emPx };
  const penWithin = (reach: number): Int32Array =>
    new Int32Array(width).map((count, x) => {
      const onSpine = Math.round(spine[x]!) * pupil.width + pageLeft + x;
      for (let at = onSpine - reach * pupil.width; at < onSpine + reach * pupil.width; at += pupil.width)
        if (pupil.data[at]! < PAPER || marker.data[at]! < PAPER) count++;
      return count;
    });
  const pen = penWithin(core);

  const recut: Cut['recut'] = ({ from, to }, reachEms, layer) => {
    const [cut, reach] = [ribbon.data.slice(), Math.round(reachEms * emPx)];
    const near = reach > core ? penWithin(reach) : pen;
    for (let x = Math.max(0, -pageLeft, Math.round(from)); x < Math.min(width, pupil.width - pageLeft, to); x++) {
      // The split wears thin strokes away, so where no pen has been the line is read as it was photographed, in green.
      const { data, channels } = layers[near[x - 2] || near[x] || near[x + 2] ? layer : 'even'];
      const [top, bottom, row] = [Math.max(reach, above[x]!), Math.max(reach, below[x]!), pupil.width * channels];
      let at = (Math.floor(spine[x]!) - top) * row + (pageLeft + x) * channels + (channels >> 1);
      for (let y = middle - top, share = spine[x]! % 1; y < middle + bottom && at + row < data.length; y++, at += row)
        if (at >= 0) cut[y * width + x] = data[at]! + (data[at + row]! - data[at]!) * share;
    }
    return { ...ribbon, data: cut };
  };
  return { ribbon: Object.assign(ribbon, recut({ from: 0.8 * emPx, to: width - 0.8 * emPx }, 0, 'print')), pen, recut };
}
