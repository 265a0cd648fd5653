import { cut, forEachInkedRun, type Raster } from '../image/raster.ts';
import { grow, heightOf, type Rect, wholeRect, widthOf } from '../image/rects.ts';
import { range } from '../lists.ts';
import type { Model } from '../runtime.ts';
import { MAP_NAMES, type Maps } from './types.ts';

/** Channels of the network's answer: how likely each kind of ink is at a pixel, from 0 to 255. They can overlap. */
export const HANDWRITING = 0;
export const PRINT = 1;
export const HIGHLIGHTER = 2;
const BY_MARKER = 3;
export const LIKELY = 128;
export const MAP_CELL_PX = 4;
/** Anything lighter is bare paper, and no work is spent on it. */
export const NEARLY_WHITE = 243;

/** The network takes sides that are multiples of this. */
const BLOCK_PX = 32;
/** Tiles bound the memory that a long page takes. */
const TILE_PIXELS = 3_000_000;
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

const inBlocks = (px: number): number => BLOCK_PX * Math.ceil(px / BLOCK_PX);

/** Equal parts of a page, along its longer side. Each answers for its `own` part, and has `seen` a little more. */
function tilesOf(page: Raster): Record<'own' | 'seen', Rect>[] {
  const { width, height } = page;
  const count = Math.ceil((width * height) / TILE_PIXELS);
  const [across, down] = width > height ? [inBlocks(width / count), 0] : [0, inBlocks(height / count)];
  return range(0, count).map((at) => {
    const [left, top] = [at * across, at * down];
    const own = wholeRect({ left, top, right: left + (across || width), bottom: top + (down || height) }, page);
    return { own, seen: wholeRect(grow(own, CONTEXT_PX), { width: inBlocks(width), height: inBlocks(height) }) };
  });
}

/** For each square of four pixels, the network gives their handwriting, then their print, and so on. */
function pasteInks({ inked, ink, byMarker }: Look, answer: Uint8Array, own: Rect, seen: Rect): void {
  const squaresAcross = widthOf(seen) >> 1;
  for (let i = 0; i < inked.length; i++) {
    const at = inked[i]!;
    const y = (at / ink.width) | 0;
    const x = at - y * ink.width;
    if (x < own.left || x >= own.right || y < own.top || y >= own.bottom) continue;
    const square = ((y - seen.top) >> 1) * squaresAcross + ((x - seen.left) >> 1);
    const from = 16 * square + 2 * (y & 1) + (x & 1);
    for (let channel = 0; channel < 3; channel++) ink.data[3 * at + channel] = answer[from + 4 * channel]!;
    byMarker[at] = answer[from + 4 * BY_MARKER]!;
  }
}

/** The network gives the maps one under another. */
function pasteMaps(maps: Maps, answer: Uint8Array, own: Rect, seen: Rect): void {
  const [columns, rows] = [widthOf(seen) / MAP_CELL_PX, heightOf(seen) / MAP_CELL_PX];
  for (const [index, { data, width }] of Object.values(maps).entries()) {
    for (let y = own.top; y < own.bottom; y += MAP_CELL_PX) {
      const from = index * rows * columns + ((y - seen.top) * columns + own.left - seen.left) / MAP_CELL_PX;
      data.set(answer.subarray(from, from + widthOf(own) / MAP_CELL_PX), (y * width + own.left) / MAP_CELL_PX);
    }
  }
}

/** Runs the network over an evenly lit page, whose sides are whole numbers of map cells. */
export async function lookAt(network: Model<Uint8Array>, page: Raster, signal: AbortSignal): Promise<Look> {
  const empty = (cellPx: number, channels: 1 | 3): Raster => {
    const [width, height] = [page.width / cellPx, page.height / cellPx];
    return { data: new Uint8Array(width * height * channels), width, height, channels };
  };
  const maps = Object.fromEntries(MAP_NAMES.map((name) => [name, empty(MAP_CELL_PX, 1)])) as Maps;
  const look = { page, inked: inkedOn(page), ink: empty(1, 3), byMarker: empty(1, 1).data, maps };
  for (const { own, seen } of tilesOf(page)) {
    signal.throwIfAborted();
    const { data, width, height } = cut(page, seen);
    const [inks, planes] = await network({ data, dims: [1, height, width, 3] });
    pasteInks(look, inks!.data, own, seen);
    pasteMaps(maps, planes!.data, own, seen);
  }
  return look;
}
