import { cut, forEachInkedRun, type Raster } from '../image/raster.ts';
import { grow, type Rect, wholeRect, widthOf } from '../image/rects.ts';
import type { Model } from '../runtime.ts';
import { MAP_NAMES, type Maps } from './types.ts';

/** Channels of the network's answer: how likely each kind of ink is at a pixel, from 0 to 255. They can overlap. */
export const HANDWRITING = 0;
export const PRINT = 1;
export const HIGHLIGHTER = 2;
export const LIKELY = 128;
export const MAP_CELL_PX = 4;
/** Anything lighter is bare paper, and no work is spent on it. */
export const NEARLY_WHITE = 243;

/** Tiles bound the memory that a long page takes. */
const TILE_PX = 1536;
const CONTEXT_PX = 96;

/** A page and the network's answer, at the network's scale. */
export interface Look {
  page: Raster;
  /** The pixels that are not bare paper. The others have no answer. */
  inked: Int32Array;
  ink: Raster;
  /** How likely a pixel's handwriting is the marker's rather than the pupil's. */
  byMarker: Uint8Array;
  maps: Maps;
}

/** Where a pixel lies in the maps. */
export function cellOf({ page: { width } }: Look, at: number): number {
  const y = (at / width) | 0;
  return ((((y / MAP_CELL_PX) | 0) * width + at - y * width) / MAP_CELL_PX) | 0;
}

function inkedOn(page: Raster): Int32Array {
  const [{ data, width }, inked] = [page, new Int32Array(page.width * page.height)];
  let count = 0;
  forEachInkedRun(page, (y, left, right) => {
    for (let at = y * width + left; at < y * width + right; at++) {
      if (Math.min(data[3 * at]!, data[3 * at + 1]!, data[3 * at + 2]!) <= NEARLY_WHITE) inked[count++] = at;
    }
  });
  return inked.subarray(0, count);
}

/** Copies the `own` part of an answer for the `seen` part of the page. */
function paste({ data, width, channels }: Raster, answer: Uint8Array, own: Rect, seen: Rect, cellPx: number): void {
  for (let y = own.top; y < own.bottom; y += cellPx) {
    const from = ((((y - seen.top) * widthOf(seen)) / cellPx + own.left - seen.left) / cellPx) * channels;
    const row = answer.subarray(from, from + (widthOf(own) / cellPx) * channels);
    data.set(row, ((y * width + own.left) / cellPx) * channels);
  }
}

/** Runs the network over an evenly lit page, whose sides are whole numbers of map cells. */
export async function lookAt(network: Model<Uint8Array>, page: Raster, signal: AbortSignal): Promise<Look> {
  const empty = (cellPx: number, channels: 1 | 3): Raster => {
    const [width, height] = [page.width / cellPx, page.height / cellPx];
    return { data: new Uint8Array(width * height * channels), width, height, channels };
  };
  const [ink, byMarker] = [empty(1, 3), empty(1, 1)];
  const maps = Object.fromEntries(MAP_NAMES.map((name) => [name, empty(MAP_CELL_PX, 1)])) as Maps;
  for (let top = 0; top < page.height; top += TILE_PX) {
    for (let left = 0; left < page.width; left += TILE_PX) {
      signal.throwIfAborted();
      const own = wholeRect({ left, top, right: left + TILE_PX, bottom: top + TILE_PX }, page);
      const seen = wholeRect(grow(own, CONTEXT_PX), page);
      const { data, width, height } = cut(page, seen);
      const answers = await network({ data, dims: [height, width, 3] });
      for (const [at, whole] of [ink, byMarker, ...Object.values(maps)].entries()) {
        paste(whole, answers[at]!.data, own, seen, page.width / whole.width);
      }
    }
  }
  return { page, inked: inkedOn(page), ink, byMarker: byMarker.data, maps };
}
