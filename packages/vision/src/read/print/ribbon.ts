import { whitePaper } from '../../image/blobs.ts';
import type { Raster } from '../../image/raster.ts';
import type { Rect } from '../../image/rects.ts';
import type { Region } from '../ocr/index.ts';

/** A line of print, or a row of a formula, level and alone on white paper. */
export interface Ribbon extends Raster {
  /** Where its first column stands on the page. */
  pageLeft: number;
  /** The row that runs through the middle of its characters. */
  middle: number;
  emPx: number;
}

/** Columns or rows. `to` lies just outside. */
export interface Span {
  from: number;
  to: number;
}

/** Anything darker is ink. */
export const PAPER = 200;

/** The whole numbers from one position up to another. */
export function range(from: number, to: number): number[] {
  const numbers: number[] = [];
  for (let at = Math.round(from); at < Math.round(to); at++) numbers.push(at);
  return numbers;
}

/** Past the ribbon's edge is white. */
export function crop(ribbon: Ribbon, rect: Partial<Rect>): Ribbon {
  const { data, width, height } = ribbon;
  const [left, top] = [Math.round(rect.left ?? 0), Math.round(rect.top ?? 0)];
  const [right, bottom] = [Math.round(rect.right ?? width), Math.round(rect.bottom ?? height)];
  const paper = whitePaper(Math.max(0, right - left), Math.max(0, bottom - top));
  const [from, to] = [Math.max(0, left), Math.min(width, right)];
  for (let y = Math.max(0, top); y < Math.min(height, bottom) && from < to; y++) {
    paper.data.set(data.subarray(y * width + from, y * width + to), (y - top) * paper.width + from - left);
  }
  return { ...paper, pageLeft: ribbon.pageLeft + left, middle: ribbon.middle - top, emPx: ribbon.emPx };
}

/** Lays a piece of the same line over a ribbon that covers it. */
export function paste(ribbon: Ribbon, { data, width, height, pageLeft, middle }: Ribbon): void {
  const corner = (ribbon.middle - middle) * ribbon.width + pageLeft - ribbon.pageLeft;
  for (let y = 0; y < height; y++)
    ribbon.data.set(data.subarray(y * width, (y + 1) * width), corner + y * ribbon.width);
}

export function inkByRow({ data, width, height }: Raster): Int32Array {
  const counts = new Int32Array(height);
  for (let y = 0, at = 0; y < height; y++) for (let x = 0; x < width; x++) if (data[at++]! < PAPER) counts[y]!++;
  return counts;
}

export function inkByColumn({ data, width, height }: Raster): Int32Array {
  const counts = new Int32Array(width);
  for (let y = 0, at = 0; y < height; y++) for (let x = 0; x < width; x++) if (data[at++]! < PAPER) counts[x]!++;
  return counts;
}

/** The stretches that hold ink, joined over gaps no wider than `gapPx`. */
export function inkedSpans(ink: Int32Array, gapPx = 0): Span[] {
  const spans: Span[] = [];
  for (let at = 0; at < ink.length; at++) {
    if (!ink[at]) continue;
    const last = spans.at(-1);
    if (last && at - last.to <= gapPx) last.to = at + 1;
    else spans.push({ from: at, to: at + 1 });
  }
  return spans;
}

/** The whole length of a ribbon, so many characters high. */
export function regionOf({ width, middle, emPx }: Ribbon, heightEms: number): Region {
  return { left: 0, right: width, top: middle - (emPx * heightEms) / 2, bottom: middle + (emPx * heightEms) / 2 };
}
