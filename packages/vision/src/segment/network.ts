import type { InferenceSession } from 'onnxruntime-node';
import type { Raster } from '../raster.ts';
import { ort } from '../runtime.ts';

/** Channels of the network's answer: how likely each kind of ink is at a pixel, from 0 to 255. They can overlap. */
export const HANDWRITING = 0;
export const PRINT = 1;
export const HIGHLIGHTER = 2;
export const LIKELY = 128;

/** A page and the network's answer, at the network's scale. */
export interface Reading {
  page: Raster;
  /** One channel: how dark the page is in its darkest colour. */
  darkness: Raster;
  ink: Raster;
}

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

/** The network answers at half size, with one plane for each kind of ink and each pixel of a 2×2 block. */
function pasteTile({ data, width }: Raster, planes: Float32Array, rows: Span, columns: Span): void {
  const area = (rows.length * columns.length) / 4;
  for (let y = rows.from - rows.start; y < rows.to - rows.start; y++) {
    const row = (y & 1) * 2 * area + (y >> 1) * (columns.length >> 1);
    let to = ((rows.start + y) * width + columns.from) * 3;
    for (let x = columns.from - columns.start; x < columns.to - columns.start; x++) {
      const from = row + (x & 1) * area + (x >> 1);
      data[to++] = planes[from]! * 255 + 0.5;
      data[to++] = planes[from + 4 * area]! * 255 + 0.5;
      data[to++] = planes[from + 8 * area]! * 255 + 0.5;
    }
  }
}

/** Runs the network over an evenly lit page whose print has the size that it was trained on. */
export async function findInk(session: InferenceSession, page: Raster, signal?: AbortSignal): Promise<Raster> {
  const ink: Raster = { ...page, data: new Uint8Array(page.data.length) };
  for (const rows of spans(page.height)) {
    for (const columns of spans(page.width)) {
      signal?.throwIfAborted();
      const darkness = new ort.Tensor(tileDarkness(page, rows, columns), [1, 3, rows.length, columns.length]);
      const answer = await session.run({ darkness });
      pasteTile(ink, answer.ink!.data as Float32Array, rows, columns);
    }
  }
  return ink;
}
