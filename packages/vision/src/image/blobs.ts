import { forEachInkedRun, type Raster } from './raster.ts';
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

/** The groups of touching pixels that are 1, without those of fewer than `fewestPixels`. It clears `mask`. */
export function groupsIn(mask: Uint8Array, width: number, fewestPixels = 1): Int32Array[] {
  const groups: Int32Array[] = [];
  // A Buffer searches many times faster than a plain array of bytes.
  const bytes = Buffer.from(mask.buffer, mask.byteOffset, mask.length);
  for (let seed = bytes.indexOf(1); seed >= 0; seed = bytes.indexOf(1, seed)) {
    const [stack, pixels] = [[seed], [] as number[]];
    while (stack.length > 0) {
      let first = stack.pop()!;
      if (!mask[first]) continue;
      const row = first - (first % width);
      while (first > row && mask[first - 1]) first--;
      let end = first;
      for (; end < row + width && mask[end]; mask[end++] = 0) pixels.push(end);
      for (let at = Math.max(row, first - 1); at <= end && at < row + width; at++) {
        if (at >= width && mask[at - width]) stack.push(at - width);
        if (at + width < mask.length && mask[at + width]) stack.push(at + width);
      }
    }
    if (pixels.length >= fewestPixels) groups.push(new Int32Array(pixels));
  }
  return groups;
}

/** The marks of a grey image that are darker than `inkBelow`, without those of fewer than `fewestPixels`. */
export function findBlobs(grey: Raster, inkBelow: number, fewestPixels: number): Blob[] {
  const { data, width } = grey;
  const mask = new Uint8Array(data.length);
  forEachInkedRun(grey, (y, left, right) => {
    for (let at = y * width + left; at < y * width + right; at++) mask[at] = data[at]! < inkBelow ? 1 : 0;
  });
  return groupsIn(mask, width, fewestPixels).map((pixels) => blobOf(pixels, grey));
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
export function piecesOf(blob: Blob, isKept: AtPixel<boolean>): Blob[] {
  const [{ left, top, source }, width] = [blob, widthOf(blob)];
  const mask = new Uint8Array(width * heightOf(blob));
  forEachPixel(blob, (x, y, at) => {
    if (isKept(x, y, at)) mask[(y - top) * width + x - left] = 1;
  });
  const onPage = (at: number): number => (top + ((at / width) | 0)) * source.width + left + (at % width);
  return groupsIn(mask, width).map((pixels) => blobOf(pixels.map(onPage), source));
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
export function darknessOf({ pixels, source: { data } }: Blob): number {
  let darkest = 255;
  for (let i = 0; i < pixels.length; i++) darkest = Math.min(darkest, data[pixels[i]!]!);
  return 255 - darkest;
}

export const darkestOf = (blobs: readonly Blob[]): number => Math.max(...blobs.map(darknessOf));

/** The number of inked pixels. */
export const massOf = (blobs: readonly Blob[]): number => blobs.reduce((total, { pixels }) => total + pixels.length, 0);
