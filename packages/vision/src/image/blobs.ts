import { forEachBlob, forEachInkedRun } from './plane.ts';
import type { Raster } from './raster.ts';
import { heightOf, type Rect, widthOf } from './rects.ts';

/** Touching pixels of ink. */
export interface Blob extends Rect {
  /** Offsets into `source`, a grey image of the whole page. */
  pixels: Int32Array;
  source: Raster;
}

export function blobOf(pixels: Int32Array, source: Raster): Blob {
  const { width } = source;
  let [left, top, right, bottom] = [width, source.height, 0, 0];
  for (let i = 0; i < pixels.length; i++) {
    const y = (pixels[i]! / width) | 0;
    left = Math.min(left, pixels[i]! - y * width);
    right = Math.max(right, pixels[i]! - y * width + 1);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y + 1);
  }
  return { left, top, right, bottom, pixels, source };
}

/** The marks of a grey image that are darker than `inkBelow`, without those of fewer than `fewestPixels`. */
export function findBlobs(grey: Raster, inkBelow: number, fewestPixels: number): Blob[] {
  const { data, width } = grey;
  const mask = new Uint8Array(data.length);
  forEachInkedRun(grey, (y, left, right) => {
    for (let at = y * width + left; at < y * width + right; at++) mask[at] = data[at]! < inkBelow ? 1 : 0;
  });
  const blobs: Blob[] = [];
  forEachBlob(mask, width, (pixels) => pixels.length >= fewestPixels && blobs.push(blobOf(pixels, grey)));
  return blobs;
}

type AtPixel<Result> = (x: number, y: number, at: number) => Result;

export function forEachPixel({ pixels, source: { width } }: Blob, visit: AtPixel<void>): void {
  for (let i = 0; i < pixels.length; i++) {
    const at = pixels[i]!;
    const y = (at / width) | 0;
    visit(at - y * width, y, at);
  }
}

/** The pieces that a blob falls into when only some of its pixels are kept. */
export function piecesOf(blob: Blob, isKept: AtPixel<boolean>, source = blob.source): Blob[] {
  const width = widthOf(blob);
  const mask = new Uint8Array(width * heightOf(blob));
  forEachPixel(blob, (x, y, at) => {
    if (isKept(x, y, at)) mask[(y - blob.top) * width + x - blob.left] = 1;
  });
  const pieces: Blob[] = [];
  forEachBlob(mask, width, (pixels) => {
    const onPage = pixels.map((at) => (blob.top + ((at / width) | 0)) * source.width + blob.left + (at % width));
    pieces.push(blobOf(onPage, source));
  });
  return pieces;
}

export function whitePaper(width: number, height: number): Raster {
  return { data: new Uint8Array(width * height).fill(255), width, height, channels: 1 };
}

/** Copies a blob and its soft edge onto `paper`, moved by whole pixels. */
export function paint(paper: Raster, blob: Blob, acrossPx: number, downPx: number): void {
  const { data, width } = blob.source;
  forEachPixel(blob, (pageX, pageY, at) => {
    const x = pageX + acrossPx;
    const y = pageY + downPx;
    if (x < 1 || y < 1 || x >= paper.width - 1 || y >= paper.height - 1) return;
    const to = y * paper.width + x;
    paper.data[to] = data[at]!;
    paper.data[to - 1] = Math.min(paper.data[to - 1]!, data[at - 1] ?? 255);
    paper.data[to + 1] = Math.min(paper.data[to + 1]!, data[at + 1] ?? 255);
    paper.data[to - paper.width] = Math.min(paper.data[to - paper.width]!, data[at - width] ?? 255);
    paper.data[to + paper.width] = Math.min(paper.data[to + paper.width]!, data[at + width] ?? 255);
  });
}

/** How dark a blob's darkest pixel is, from 0 to 255. */
export function darknessOf({ pixels, source }: Blob): number {
  return 255 - pixels.reduce((darkest, at) => Math.min(darkest, source.data[at]!), 255);
}

/** The number of inked pixels. */
export const massOf = (blobs: readonly Blob[]): number => blobs.reduce((total, { pixels }) => total + pixels.length, 0);
