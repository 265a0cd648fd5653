import type { Point } from '@notebook/domain';
import type { Raster } from '../image/raster.ts';

const SAMPLES_PER_STRIP = 10;
/** A row is inked if it is this many greys darker than the paper, and this dark beside the darkest row near it. */
const INKED = { greys: 12, share: 0.2 };
/** Lengths are in characters. The strokes of one character lie no further apart than this. */
const WIDEST_GAP = 0.15;
const THICKEST_RULE = 0.35;
const NARROWEST_MARGIN = 1.5;
const THINNEST_WORDS = 0.5;

/** The middle of a line of words or a rule, where it crosses a strip that is one character wide. In characters. */
export interface Slice extends Point {
  height: number;
  /** Too thin for words, even if it is a rule that slants. */
  isRule: boolean;
}

/** `down` looks at the page with x and y swapped. */
type Way = 'across' | 'down';

/** The mean light of each row of a strip, in which even a pale, dotted rule shows. */
function profileOf({ data, width, height }: Raster, strip: number, emPx: number, way: Way): Uint8Array {
  const [depth, along, across] = way === 'across' ? [height, 1, width] : [width, width, 1];
  const [light, step] = [new Uint8Array(depth), Math.ceil(emPx / SAMPLES_PER_STRIP)];
  const samples = Math.ceil(emPx / step);
  for (let y = 0, first = strip * emPx * along; y < depth; y++, first += across) {
    let total = 0;
    for (let i = 0; i < samples; i++) total += data[first + i * step * along]!;
    light[y] = total / samples;
  }
  return light;
}

/**
 * For each block of rows, the light below which a row is inked. Paper has to show on both sides of it, so a fill or
 * an upright rule, which darkens many rows alike, counts as paper.
 */
function thresholdsOf(light: Uint8Array, blockPx: number): Float32Array {
  const blocks = Math.ceil(light.length / blockPx);
  // Two spare blocks at each end.
  const [most, least] = [new Uint8Array(blocks + 4), new Uint8Array(blocks + 4).fill(255)];
  for (let y = 0; y < light.length; y++) {
    const at = 2 + ((y / blockPx) | 0);
    most[at] = Math.max(most[at]!, light[y]!);
    least[at] = Math.min(least[at]!, light[y]!);
  }
  return new Float32Array(blocks).map((_, at) => {
    const paper = Math.max(
      most[at + 2]!,
      Math.min(Math.max(most[at]!, most[at + 1]!), Math.max(most[at + 3]!, most[at + 4]!)),
    );
    const darkest = Math.min(least[at + 1]!, least[at + 2]!, least[at + 3]!);
    return paper - Math.max(INKED.greys, INKED.share * (paper - darkest));
  });
}

/** Strip by strip, from the top down. */
export function slicesOf(grey: Raster, emPx: number, way: Way): Slice[] {
  const slices: Slice[] = [];
  const blockPx = Math.ceil(emPx / 2);
  for (let strip = 0; (strip + 1) * emPx <= (way === 'across' ? grey.width : grey.height); strip++) {
    const light = profileOf(grey, strip, emPx, way);
    const thresholds = thresholdsOf(light, blockPx);
    for (let y = 0, top = -1, bottom = 0; y < light.length; y++) {
      if (light[y]! < thresholds[(y / blockPx) | 0]!) {
        if (top < 0) top = y;
        bottom = y + 1;
      } else if (top >= 0 && y - bottom >= WIDEST_GAP * emPx) {
        const [middle, height] = [(top + bottom) / 2 / emPx, (bottom - top) / emPx];
        if (top > 0) slices.push({ x: strip + 0.5, y: middle, height, isRule: height < THINNEST_WORDS });
        top = -1;
      }
    }
  }
  return slices;
}

/** Of the slices down a page, the left edges that stand upright in print: of rules, of signs, and where lines begin. */
export const uprightsIn = (slices: readonly Slice[]): Slice[] =>
  slices.flatMap(({ x, y, height, isRule }, at) => {
    const [before, edge] = [slices[at - 1], y - height / 2];
    const margin = before?.x === x ? edge - before.y - before.height / 2 : edge;
    return height < THICKEST_RULE || margin > NARROWEST_MARGIN ? { x, y: edge, height: 0, isRule } : [];
  });
