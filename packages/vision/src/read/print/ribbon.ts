import { cut, type Raster, whitePaper } from '../../image/raster.ts';
import type { Rect } from '../../image/rects.ts';
import { range } from '../../lists.ts';
import type { Region } from '../types.ts';
import type { Glyph, MathsReader } from './maths-reader.ts';

/** A line of print, or a row of a formula, level and alone on white paper. */
export interface Ribbon extends Raster {
  /** Where its first column stands on the page. */
  pageLeft: number;
  /** The row that runs through the middle of its characters. */
  middle: number;
  emPx: number;
}

/** Columns or rows. `to` lies just outside. */
export type Span = Record<'from' | 'to', number>;

/** Anything darker is ink. */
export const PAPER = 200;

/** Past the ribbon's edge is white. */
export function crop(ribbon: Ribbon, rect: Partial<Rect>): Ribbon {
  const { width, height, pageLeft, middle, emPx } = ribbon;
  const [left, top] = [Math.round(rect.left ?? 0), Math.round(rect.top ?? 0)];
  const [right, bottom] = [Math.round(rect.right ?? width), Math.round(rect.bottom ?? height)];
  return { ...cut(ribbon, { left, top, right, bottom }), pageLeft: pageLeft + left, middle: middle - top, emPx };
}

/** Reads some stretches of a ribbon, each with a margin, closed up into one. What was read is given its own place. */
export async function readParts(ribbon: Ribbon, parts: readonly Span[], read: MathsReader): Promise<Glyph[]> {
  const [isShown, margin] = [new Int32Array(ribbon.width), 0.9 * ribbon.emPx];
  for (const { from, to } of parts) isShown.fill(1, Math.max(0, from - margin), to + margin);
  const spans = inkedSpans(isShown, margin / 2);
  const columns = spans.flatMap(({ from, to }) => range(from, to));
  const paper = whitePaper(columns.length, ribbon.height);
  for (let row = 0, at = 0; row < ribbon.data.length; row += ribbon.width) {
    for (const { from, to } of spans) {
      paper.data.set(ribbon.data.subarray(row + from, row + to), at);
      at += to - from;
    }
  }
  return (await read({ ...ribbon, ...paper })).map((each) => ({ ...each, x: columns[Math.floor(each.x)]! }));
}

/** The number of inked pixels in each row and each column. */
export function inkOf({ data, width, height }: Raster): Record<'rows' | 'columns', Int32Array> {
  const [rows, columns] = [new Int32Array(height), new Int32Array(width)];
  for (let at = 0; at < data.length; at++) {
    if (data[at]! >= PAPER) continue;
    rows[(at / width) | 0]!++;
    columns[at % width]!++;
  }
  return { rows, columns };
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
