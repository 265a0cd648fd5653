import { clamp } from '@notebook/domain';
import { INK_BELOW, isLikeCharacter } from '../../flatten/text-height.ts';
import { type Raster, whitePaper } from '../../image/raster.ts';
import { centredIn, heightOf } from '../../image/rects.ts';
import { percentile, without } from '../../lists.ts';
import { spineAt } from '../../segment/maps.ts';
import type { Layers, PrintLine } from '../../segment/types.ts';
import { crop, PAPER, type Ribbon, type Span } from './ribbon.ts';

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

/** Where a line's ribbon lies on the page. */
interface Course {
  pageLeft: number;
  /** The page's row that the spine has in each column, and how far from it the line's own print goes. */
  spine: Float32Array;
  depths: Int32Array;
}

function courseOf(line: PrintLine, emPx: number): Course {
  const pageLeft = Math.floor(line.left - emPx);
  const spine = new Float32Array(Math.ceil(line.right + emPx) - pageLeft);
  for (let x = 0; x < spine.length; x++) spine[x] = spineAt(line.spine, pageLeft + x);
  // It is as deep on both sides, since one part of a fraction is often given to another line.
  const depths = new Int32Array(spine.length).fill(Math.round(CORE_EMS * emPx));
  for (const { left, top, right, bottom } of line.blobs) {
    for (let x = Math.max(0, left - pageLeft - 1); x <= right - pageLeft && x < spine.length; x++)
      depths[x] = Math.max(depths[x]!, spine[x]! - top + 2, bottom - spine[x]! + 2);
  }
  return { pageLeft, spine, depths };
}

function isInked({ data, width }: Raster, { pageLeft, spine }: Course, x: number, reach: number, below: number) {
  const onSpine = (Math.round(spine[x]!) * width + pageLeft + x) | 0;
  const end = Math.min(data.length, onSpine + reach * width);
  for (let at = onSpine - reach * width; at < end; at += width) if (at >= 0 && data[at]! < below) return true;
  return false;
}

function penWithin({ pupil, marker }: Layers, course: Course, reach: number): Int32Array {
  const pen = new Int32Array(course.spine.length);
  for (let x = 0; x < pen.length; x++)
    if (isInked(pupil, course, x, reach, PAPER) || isInked(marker, course, x, reach, PAPER)) pen[x] = 1;
  return pen;
}

/** Slides a column of the page, in green, up or down so that the spine comes to the ribbon's middle. */
function copyColumn(ribbon: Ribbon, { data, width, channels }: Raster, course: Course, x: number, reach: number): void {
  const depth = Math.max(reach, course.depths[x]!);
  const above = Math.floor(course.spine[x]!);
  const share = course.spine[x]! - above;
  const row = width * channels;
  let at = ((above - depth) * row + (course.pageLeft + x) * channels + (channels >> 1)) | 0;
  for (let y = ribbon.middle - depth; y < ribbon.middle + depth && at + row < data.length; y++, at += row)
    if (at >= 0) ribbon.data[y * ribbon.width + x] = data[at]! + (data[at + row]! - data[at]!) * share;
}

/** A line's own print, with a character's room at each end, and its spine straightened. */
export function cutLine(line: PrintLine, layers: Layers): Cut {
  const emPx = emOf(line, layers.textHeightPx);
  const [course, core] = [courseOf(line, emPx), Math.round(CORE_EMS * emPx)];
  const [{ pageLeft }, width] = [course, course.spine.length];
  const middle = Math.max(Math.ceil(STACK_EMS * emPx), ...course.depths);
  const ribbon = { ...whitePaper(width, 2 * middle), pageLeft, middle, emPx };
  const pen = penWithin(layers, course, core);

  const recut: Cut['recut'] = (layer, reachEms, { from, to } = { from: 0, to: width }) => {
    const [cut, reach] = [crop(ribbon, {}), Math.round(reachEms * emPx)];
    const near = reach > core ? penWithin(layers, course, reach) : pen;
    const { even, [layer]: asked } = layers;
    // The split wears thin strokes away, so where no pen has been the line is read as it was photographed.
    for (let x = Math.max(0, -pageLeft, Math.round(from)); x < Math.min(width, even.width - pageLeft, to); x++)
      copyColumn(cut, near[x - 2] || near[x] || near[x + 2] ? asked : even, course, x, reach);
    return cut;
  };
  // A first bracket or a last sign may be too faint to be a blob. What is darker is another line's.
  const isFree = (x: number): boolean => !pen[x] && !isInked(layers.print, course, x, core, INK_BELOW);
  let [from, to] = [Math.round(0.8 * emPx), Math.round(width - 0.8 * emPx)];
  while (from > 0 && isFree(from - 1)) from--;
  while (to < width && isFree(to)) to++;
  return { ribbon: Object.assign(ribbon, recut('print', 0, { from, to })), pen, recut };
}
