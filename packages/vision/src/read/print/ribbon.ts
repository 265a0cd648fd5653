import { massOf, paint, whitePaper } from '../../image/blobs.ts';
import type { Raster } from '../../image/raster.ts';
import { centreX, heightOf, unite } from '../../image/rects.ts';
import { splitWhere } from '../../lists.ts';
import { spineAt } from '../../segment/spines.ts';
import type { PrintLine } from '../../segment/types.ts';
import type { Region } from '../ocr/index.ts';

/** A line of print, or a part of a formula, alone on white paper: level, and with its wide gaps closed up. */
export interface Ribbon extends Raster {
  /** The row that runs through the middle of its characters. */
  middle: number;
  emPx: number;
  /** Where each column stands on the page. */
  pageColumns: Int32Array;
}

/** Anything darker is ink. */
export const PAPER = 190;

/** The height of the glyphs that hold most of a line's ink. A line of dashes or of broken print goes by the page's. */
function emOf({ blobs }: PrintLine, textHeightPx: number): number {
  let lighter = massOf(blobs) / 4;
  const typical = blobs
    .toSorted((a, b) => heightOf(b) - heightOf(a))
    .find(({ pixels }) => {
      lighter -= pixels.length;
      return lighter < 0;
    });
  return Math.max(typical ? heightOf(typical) : 0, 0.7 * textHeightPx);
}

/** Near the spine all of `print` is taken, with strokes too faint to be blobs; further off, only the line's own ink. */
export function cutRibbon(line: PrintLine, print: Raster, textHeightPx: number): Ribbon {
  const emPx = emOf(line, textHeightPx);
  const extent = unite([line, ...line.spaces]);
  const [left, top] = [Math.floor(extent.left - emPx / 3), Math.floor(extent.top - emPx)];
  const own = whitePaper(Math.ceil(extent.right + emPx / 3) - left, Math.ceil(extent.bottom + emPx) - top);
  for (const blob of line.blobs) paint(own, blob, -left, -top);

  const reaches = line.blobs.map((blob) => {
    const level = spineAt(line.spine, centreX(blob));
    return Math.max(level - blob.top, blob.bottom - level);
  });
  const middle = Math.ceil(Math.max(emPx, ...reaches)) + 1;
  const level = whitePaper(own.width, 2 * middle);
  for (let x = Math.max(0, -left); x < Math.min(own.width, print.width - left); x++) {
    const spineY = spineAt(line.spine, left + x);
    const first = Math.floor(spineY) - middle;
    const greyAt = (row: number): number =>
      (Math.abs(row - middle) < emPx / 2
        ? print.data[(first + row) * print.width + left + x]
        : own.data[(first + row - top) * own.width + x]) ?? 255;
    for (let row = 0, above = greyAt(0); row < level.height; row++) {
      const below = greyAt(row + 1);
      level.data[row * level.width + x] = above + (below - above) * (spineY - Math.floor(spineY));
      above = below;
    }
  }
  const pageColumns = Int32Array.from({ length: level.width }, (_, x) => left + x);
  return withGapsClosed({ ...level, middle, emPx, pageColumns }, line);
}

/** Reading takes time by the width, so bare paper and bare rules are shortened to one character's. */
function withGapsClosed(ribbon: Ribbon, { spaces }: PrintLine): Ribbon {
  const ink = inkByColumn(ribbon);
  const rules = spaces.filter(({ shape }) => shape === 'rule');
  const isRuled = (pageX: number): boolean => rules.some(({ left, right }) => pageX >= left && pageX < right);
  const isBare = Array.from(ribbon.pageColumns, (pageX, x) => ink[x]! <= (isRuled(pageX) ? ribbon.emPx / 5 : 0));
  const half = Math.ceil(ribbon.emPx / 2);
  const kept = splitWhere([...isBare.keys()], (run, x) => isBare[x] !== isBare[run[0]!]).flatMap((run) =>
    isBare[run[0]!] && run.length > 2 * half ? [...run.slice(0, half), ...run.slice(-half)] : run,
  );
  return pick(ribbon, kept, 0, ribbon.height);
}

function pick(ribbon: Ribbon, columns: readonly number[], top: number, bottom: number): Ribbon {
  const picked = whitePaper(columns.length, bottom - top);
  for (let y = top, to = 0; y < bottom; y++) {
    for (let at = 0; at < columns.length; at++) picked.data[to++] = ribbon.data[y * ribbon.width + columns[at]!]!;
  }
  const pageColumns = Int32Array.from(columns, (x) => ribbon.pageColumns[x]!);
  return { ...picked, middle: ribbon.middle - top, emPx: ribbon.emPx, pageColumns };
}

/** The number of inked pixels in each column. */
export function inkByColumn({ data, width, height }: Raster): Int32Array {
  const counts = new Int32Array(width);
  for (let y = 0, at = 0; y < height; y++) for (let x = 0; x < width; x++) if (data[at++]! < PAPER) counts[x]!++;
  return counts;
}

/** The whole length of a ribbon, so many characters high. */
export function regionOf({ width, middle, emPx }: Ribbon, heightEms: number): Region {
  return { left: 0, right: width, top: middle - (emPx * heightEms) / 2, bottom: middle + (emPx * heightEms) / 2 };
}
