import type { Raster } from '../image/raster.ts';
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

const SIDE_MULTIPLE_PX = 32;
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

/** A stretch of rows or columns that the network sees, and the part of it whose answer is used. */
interface Span {
  start: number;
  length: number;
  from: number;
  to: number;
}

function spans(total: number): Span[] {
  const padded = (length: number): number => Math.ceil(length / SIDE_MULTIPLE_PX) * SIDE_MULTIPLE_PX;
  const step = padded(total / Math.ceil(total / TILE_PX));
  return Array.from({ length: Math.ceil(total / step) }, (_, i) => {
    const [from, to] = [i * step, Math.min(total, (i + 1) * step)];
    const start = Math.max(0, from - CONTEXT_PX);
    return { start, length: padded(Math.min(total, to + CONTEXT_PX) - start), from, to };
  });
}

/** A tile as the network takes it, and the inked pixels of the page that it answers for. */
function cutTile({ data, width, height }: Raster, rows: Span, columns: Span) {
  const area = rows.length * columns.length;
  const darkness = new Float32Array(3 * area);
  const inked = new Int32Array(area);
  const right = Math.min(columns.start + columns.length, width);
  let count = 0;
  for (let y = rows.start; y < Math.min(rows.start + rows.length, height); y++) {
    const isOwnRow = y >= rows.from && y < rows.to;
    for (let x = columns.start, at = (y * width + x) * 3; x < right; x++, at += 3) {
      const red = data[at]!;
      const green = data[at + 1]!;
      const blue = data[at + 2]!;
      if ((red & green & blue) === 255) continue;
      const to = (y - rows.start) * columns.length + x - columns.start;
      darkness[to] = 1 - red / 255;
      darkness[to + area] = 1 - green / 255;
      darkness[to + 2 * area] = 1 - blue / 255;
      if (isOwnRow && x >= columns.from && x < columns.to && Math.min(red, green, blue) <= NEARLY_WHITE) {
        inked[count++] = y * width + x;
      }
    }
  }
  return { darkness, inked: inked.subarray(0, count) };
}

function pasteInk({ ink, byMarker }: Look, inked: Int32Array, planes: Float32Array, rows: Span, columns: Span): void {
  const { data, width } = ink;
  const area = rows.length * columns.length;
  for (let i = 0; i < inked.length; i++) {
    const at = inked[i]!;
    const y = (at / width) | 0;
    const from = (y - rows.start) * columns.length + at - y * width - columns.start;
    for (let kind = 0; kind < 3; kind++) data[at * 3 + kind] = planes[from + kind * area]! * 255 + 0.5;
    byMarker[at] = planes[from + BY_MARKER * area]! * 255 + 0.5;
  }
}

function pasteMap({ data, width }: Raster, plane: Float32Array, rows: Span, columns: Span): void {
  for (let y = rows.from; y < rows.to; y += MAP_CELL_PX) {
    let from = (((y - rows.start) / MAP_CELL_PX) * columns.length + columns.from - columns.start) / MAP_CELL_PX;
    let to = (y * width + columns.from) / MAP_CELL_PX;
    for (let x = columns.from; x < columns.to; x += MAP_CELL_PX) data[to++] = plane[from++]! * 255 + 0.5;
  }
}

/** Runs the network over an evenly lit page, whose sides are whole numbers of map cells. */
export async function lookAt(network: Model, page: Raster, signal: AbortSignal): Promise<Look> {
  const [width, height] = [page.width / MAP_CELL_PX, page.height / MAP_CELL_PX];
  const emptyMap = (): Raster => ({ data: new Uint8Array(width * height), width, height, channels: 1 });
  const look: Look = {
    page,
    inked: new Int32Array(page.width * page.height),
    ink: { ...page, data: new Uint8Array(page.data.length) },
    byMarker: new Uint8Array(page.width * page.height),
    maps: Object.fromEntries(MAP_NAMES.map((name) => [name, emptyMap()])) as Maps,
  };
  let count = 0;
  for (const rows of spans(page.height)) {
    for (const columns of spans(page.width)) {
      signal.throwIfAborted();
      const { darkness, inked } = cutTile(page, rows, columns);
      if (inked.length === 0) continue;
      const [ink, maps] = await network({ data: darkness, dims: [1, 3, rows.length, columns.length] });
      look.inked.set(inked, count);
      count += inked.length;
      pasteInk(look, inked, ink!.data, rows, columns);
      const planes = maps!.data;
      for (const [index, name] of MAP_NAMES.entries()) {
        pasteMap(look.maps[name], planes.subarray((index * planes.length) / MAP_NAMES.length), rows, columns);
      }
    }
  }
  return { ...look, inked: look.inked.subarray(0, count) };
}
