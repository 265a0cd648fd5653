import type { Point } from '@notebook/domain';
import { close, dilate } from '../image/morphology.ts';
import type { Raster } from '../image/raster.ts';

const SAMPLES_PER_STRIP = 10;
/** A row is inked if it is this many greys darker than the paper, and this dark beside the darkest row near it. */
const INKED = { greys: 12, share: 0.2, within: 0.7 };
/** Lengths are in characters. The strokes of one character lie no further apart than this. */
const WIDEST_GAP = 0.15;
const THICKEST_RULE = 0.35;
const NARROWEST_MARGIN = 1.5;

/** The middle of a line of words or a rule, where it crosses a strip that is one character wide. In characters. */
export interface Slice extends Point {
  height: number;
}

/** `down` looks at the page with x and y swapped. */
type Way = 'across' | 'down';

/** The mean light of each row of a strip, in which even a pale, dotted rule shows. */
function profileOf({ data, width, height }: Raster, strip: number, emPx: number, way: Way): Raster {
  const [depth, along, across] = way === 'across' ? [height, 1, width] : [width, width, 1];
  const [light, step] = [new Uint8Array(depth), Math.ceil(emPx / SAMPLES_PER_STRIP)];
  const samples = Math.ceil(emPx / step);
  for (let y = 0, first = strip * emPx * along; y < depth; y++, first += across) {
    let total = 0;
    for (let i = 0; i < samples; i++) total += data[first + i * step * along]!;
    light[y] = total / samples;
  }
  return { data: light, width: depth, height: 1, channels: 1 };
}

/** Strip by strip, from the top down. Fills and upright rules darken many rows alike, and so count as paper. */
export function slicesOf(grey: Raster, emPx: number, way: Way): Slice[] {
  const slices: Slice[] = [];
  for (let strip = 0; (strip + 1) * emPx <= (way === 'across' ? grey.width : grey.height); strip++) {
    const profile = profileOf(grey, strip, emPx, way);
    const ink = close(profile, emPx).data;
    for (let y = 0; y < ink.length; y++) ink[y]! -= profile.data[y]!;
    const darkest = dilate({ ...profile, data: ink }, Math.ceil(INKED.within * emPx)).data;
    for (let y = 0, top = -1, bottom = 0; y < ink.length; y++) {
      if (ink[y]! > Math.max(INKED.greys, INKED.share * darkest[y]!)) {
        if (top < 0) top = y;
        bottom = y + 1;
      } else if (top >= 0 && y - bottom >= WIDEST_GAP * emPx) {
        if (top > 0) slices.push({ x: strip + 0.5, y: (top + bottom) / 2 / emPx, height: (bottom - top) / emPx });
        top = -1;
      }
    }
  }
  return slices;
}

/** Of the slices down a page, those that stand upright in print: rules, columns of signs, and where lines begin. */
export const uprightsIn = (slices: readonly Slice[]): Slice[] =>
  slices.flatMap((slice, at) => {
    if (slice.height < THICKEST_RULE) return slice;
    const [{ x }, before, edge] = [slice, slices[at - 1], slice.y - slice.height / 2];
    const margin = before?.x === x ? edge - before.y - before.height / 2 : edge;
    return margin > NARROWEST_MARGIN ? { x, y: edge, height: 1 } : [];
  });
