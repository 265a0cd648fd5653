import { clamp, type Point } from '@notebook/domain';
import { isLikeCharacter } from '../../flatten/text-height.ts';
import { paint, whitePaper } from '../../image/blobs.ts';
import type { Raster } from '../../image/raster.ts';
import { centredIn, centreX, centreY, heightOf } from '../../image/rects.ts';
import { percentile, without } from '../../lists.ts';
import { spineAt } from '../../segment/spines.ts';
import type { Layers, PrintLine } from '../../segment/types.ts';
import { inkByColumn, inkedSpans, paste, type Ribbon, type Span } from './ribbon.ts';

/** So many ems from the spine, all print belongs to the line, even strokes that are too faint to be blobs. */
const CORE_EMS = 0.6;

/** Cuts some of a ribbon's columns again from any layer, with all that stands within so many ems of the spine. */
type Recut = (layer: Raster, columns: Span, reachEms: number) => Ribbon;

export interface Cut {
  ribbon: Ribbon;
  /** How much pen ink lies on the line in each column, outside its answer spaces. */
  pen: Int32Array;
  recut: Recut;
}

/** The height of the taller characters that stand on a line. The frames of its answer spaces are none of them. */
function emOf({ blobs, spaces, spine }: PrintLine, textHeightPx: number): number {
  const standing = blobs.filter((blob) => Math.abs(centreY(blob) - spineAt(spine, centreX(blob))) < heightOf(blob) / 3);
  const framing = spaces.flatMap((space) => centredIn(space, standing));
  const heights = without(standing, framing).filter(isLikeCharacter).map(heightOf);
  return clamp(percentile(heights, 0.8) || textHeightPx, 0.7 * textHeightPx, 1.6 * textHeightPx);
}

/** A line's own print, with a character's room at each end. */
export function cutLine(line: PrintLine, { even, print, pupil, marker, textHeightPx }: Layers): Cut {
  const emPx = emOf(line, textHeightPx);
  const [left, top] = [Math.floor(line.left - emPx), Math.floor(line.top) - 2];
  const own = whitePaper(Math.ceil(line.right + emPx) - left, Math.ceil(line.bottom) + 2 - top);
  let middle = Math.ceil(emPx);
  for (const blob of line.blobs) {
    const spineY = spineAt(line.spine, centreX(blob));
    middle = Math.max(middle, Math.ceil(Math.max(spineY - blob.top, blob.bottom - spineY)) + 2);
    paint(own, blob, -left, -top);
  }
  const ownSpine = line.spine.map(({ x, y }) => ({ x: x - left, y: y - top }));
  const ribbon = { ...level(own, ownSpine, 0, own.width, middle), pageLeft: left, middle, emPx };

  const recut: Recut = (layer, { from, to }, reachEms) => {
    const [pageLeft, reach] = [left + Math.round(from), Math.round(reachEms * emPx)];
    return { ...level(layer, line.spine, pageLeft, left + Math.round(to), reach), pageLeft, middle: reach, emPx };
  };
  paste(ribbon, recut(print, { from: 0.8 * emPx, to: ribbon.width - 0.8 * emPx }, CORE_EMS));

  const [written, marked] = [pupil, marker].map((layer) =>
    inkByColumn(recut(layer, { from: 0, to: own.width }, CORE_EMS)),
  );
  const pen = written!.map((count, x) => count + marked![x]!);
  const isUntouched = pen.map((count, x) => Number(count === 0 && x > 0.8 * emPx && x < own.width - 0.8 * emPx));
  for (const space of line.spaces) {
    for (const columns of [pen, isUntouched]) columns.fill(0, Math.max(0, space.left - left), space.right - left);
  }
  // The split wears thin strokes away, so where no pen has been the line is read as it was photographed.
  for (const { from, to } of inkedSpans(isUntouched)) {
    if (to - from > 4) paste(ribbon, recut(even, { from: from + 2, to: to - 2 }, CORE_EMS));
  }
  return { ribbon, pen, recut };
}

/** Slides each column up or down until the spine is straight. Colour becomes its green, which shows red ink too. */
function level({ data, width, channels }: Raster, spine: Point[], left: number, right: number, reach: number): Raster {
  const paper = whitePaper(right - left, 2 * reach);
  const stride = width * channels;
  for (let x = Math.max(0, left); x < Math.min(width, right); x++) {
    const spineY = spineAt(spine, x);
    const share = spineY - Math.floor(spineY);
    let at = (Math.floor(spineY) - reach) * stride + x * channels + (channels >> 1);
    let above = data[at] ?? 255;
    for (let to = x - left; to < paper.data.length; to += paper.width) {
      at += stride;
      const below = at >= 0 && at < data.length ? data[at]! : 255;
      paper.data[to] = above + (below - above) * share;
      above = below;
    }
  }
  return paper;
}
