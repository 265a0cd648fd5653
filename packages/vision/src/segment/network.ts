import type { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Raster } from '../image/raster.ts';
import { ort } from '../runtime.ts';
import { MAP_NAMES, type Maps } from './types.ts';

/** Channels of the network's answer: how likely each kind of ink is at a pixel, from 0 to 255. They can overlap. */
export const HANDWRITING = 0;
export const PRINT = 1;
export const HIGHLIGHTER = 2;
export const LIKELY = 128;

/** A page and the network's answer, at the network's scale. */
export interface Reading {
  page: Raster;
  ink: Raster;
  byMarker: Raster;
  maps: Maps;
}

export const MAP_CELL_PX = 4;
const SIDE_MULTIPLE_PX = 32;
/** Tiles bound the memory that a long page takes. */
const TILE_PX = 1536;
const CONTEXT_PX = 96;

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

function tileDarkness({ data, width, height }: Raster, rows: Span, columns: Span): Float32Array {
  const area = rows.length * columns.length;
  const darkness = new Float32Array(3 * area);
  const across = Math.min(columns.length, width - columns.start);
  for (let y = 0; y < Math.min(rows.length, height - rows.start); y++) {
    let from = ((rows.start + y) * width + columns.start) * 3;
    for (let to = y * columns.length, end = to + across; to < end; to++) {
      darkness[to] = 1 - data[from++]! / 255;
      darkness[to + area] = 1 - data[from++]! / 255;
      darkness[to + 2 * area] = 1 - data[from++]! / 255;
    }
  }
  return darkness;
}

/** Copies one plane of a tile's answer into one channel of the page's, which is `shrink` times coarser than the page. */
function paste(target: Raster, channel: number, planes: Tensor, plane: number, rows: Span, columns: Span): void {
  const [, , height, width] = planes.dims as [number, number, number, number];
  const shrink = rows.length / height;
  const source = planes.data as Float32Array;
  const { data, channels } = target;
  for (let y = rows.from / shrink; y < rows.to / shrink; y++) {
    let from = (plane * height + y - rows.start / shrink) * width + (columns.from - columns.start) / shrink;
    const end = (y * target.width + columns.to / shrink) * channels;
    for (let to = (y * target.width + columns.from / shrink) * channels + channel; to < end; to += channels) {
      data[to] = source[from++]! * 255 + 0.5;
    }
  }
}

/** Runs the network over an evenly lit page whose print has the size that it was trained on. */
export async function findInk(session: InferenceSession, page: Raster, signal: AbortSignal): Promise<Reading> {
  const plane = (shrink: number): Raster => {
    const [width, height] = [page.width / shrink, page.height / shrink];
    return { data: new Uint8Array(width * height), width, height, channels: 1 };
  };
  const ink: Raster = { ...page, data: new Uint8Array(page.data.length) };
  const byMarker = plane(1);
  const maps = Object.fromEntries(MAP_NAMES.map((name) => [name, plane(MAP_CELL_PX)])) as Maps;
  for (const rows of spans(page.height)) {
    for (const columns of spans(page.width)) {
      signal.throwIfAborted();
      const darkness = new ort.Tensor(tileDarkness(page, rows, columns), [1, 3, rows.length, columns.length]);
      const answer = await session.run({ darkness });
      for (const kind of [HANDWRITING, PRINT, HIGHLIGHTER]) paste(ink, kind, answer.ink!, kind, rows, columns);
      paste(byMarker, 0, answer.ink!, 3, rows, columns);
      for (const [index, name] of MAP_NAMES.entries()) paste(maps[name], 0, answer.maps!, index, rows, columns);
    }
  }
  return { page, ink, byMarker, maps };
}
