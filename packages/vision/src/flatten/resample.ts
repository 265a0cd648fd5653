import type { Point, Size } from '@notebook/domain';
import { type Raster, valueAt } from '../image/raster.ts';
import type { Lighting } from './lighting.ts';

/** Small enough that the light is constant and the warp straight across it. */
const SQUARE_PX = 8;
/** A square none of whose samples comes out darker than this is bare paper, as most of a page is. */
const BARE = 246;
/** Places on the photo are counted in whole fractions of a pixel, since integers are faster. */
const FINE_BITS = 14;
const FINE = 1 << FINE_BITS;

/** A page's size, and the way from its pixels to shares of the photo. */
export interface View extends Size {
  toPhoto(point: Point): Point;
}

/** A square of the page, with its top left, top right and bottom left corners on the photo. */
interface Square extends Record<'corner' | 'right' | 'below', Point>, Pick<Lighting, 'black'> {
  left: number;
  top: number;
  /** For red, green and blue, in 256ths. */
  gains: Int32Array;
}

function hasInk({ data, width, height }: Raster, { corner, right, below, gains, black }: Square): boolean {
  const x = (right.x + below.x) / 2;
  const y = (right.y + below.y) / 2;
  const across = Math.max(Math.abs(corner.x - x), Math.abs(right.x - x));
  const down = Math.max(Math.abs(corner.y - y), Math.abs(right.y - y));
  const first = Math.max(0, (x - across) * width) | 0;
  const last = Math.min(width, Math.ceil((x + across) * width)) | 0;
  const least = (BARE + black) << 8;
  for (let row = Math.max(0, (y - down) * height) | 0; row < Math.min(1, y + down) * height; row++) {
    for (let at = (row * width + first) * 3, end = (row * width + last) * 3; at < end; at += 3) {
      if (Math.min(data[at]! * gains[0]!, data[at + 1]! * gains[1]!, data[at + 2]! * gains[2]!) <= least) return true;
    }
  }
  return false;
}

function paint(photo: Raster, source: DataView, page: Raster, square: Square): void {
  const [{ width, height }, target] = [photo, page.data];
  const { left, top, corner, right, below, gains, black } = square;
  const acrossX = Math.round(((right.x - corner.x) * width * FINE) / SQUARE_PX) | 0;
  const acrossY = Math.round(((right.y - corner.y) * height * FINE) / SQUARE_PX) | 0;
  const downX = Math.round(((below.x - corner.x) * width * FINE) / SQUARE_PX) | 0;
  const downY = Math.round(((below.y - corner.y) * height * FINE) / SQUARE_PX) | 0;
  const firstX = Math.round((corner.x * width - 0.5) * FINE + (acrossX + downX) / 2) | 0;
  const firstY = Math.round((corner.y * height - 0.5) * FINE + (acrossY + downY) / 2) | 0;
  const [red, green, blue] = [gains[0]!, gains[1]!, gains[2]!];
  const columns = Math.min(SQUARE_PX, page.width - left);
  for (let row = 0; row < SQUARE_PX && top + row < page.height; row++) {
    for (let column = 0, to = ((top + row) * page.width + left) * 3; column < columns; column++, to += 3) {
      const x = (firstX + Math.imul(row, downX) + Math.imul(column, acrossX)) >> (FINE_BITS - 8);
      const y = (firstY + Math.imul(row, downY) + Math.imul(column, acrossY)) >> (FINE_BITS - 8);
      if (x >= 0 && y >= 0 && x >> 8 < width - 2 && y >> 8 < height - 1) {
        const at = ((y >> 8) * width + (x >> 8)) * 3;
        const upper = mix(source.getInt32(at, true), source.getInt32(at + 3, true), x & 255);
        const lower = mix(source.getInt32(at + width * 3, true), source.getInt32(at + width * 3 + 3, true), x & 255);
        const pixel = mix(upper, lower, y & 255);
        target[to] = lit(pixel & 255, red, black);
        target[to + 1] = lit((pixel >> 8) & 255, green, black);
        target[to + 2] = lit(pixel >> 16, blue, black);
      } else if (x >= -256 && y >= -256 && x >> 8 < width && y >> 8 < height) {
        for (let c = 0; c < 3; c++) target[to + c] = lit(valueAt(photo, x / 256, y / 256, c), gains[c]!, black);
      }
    }
  }
}

/** Keeps to a byte without a branch, which paper that is about white would send either way at random. */
function lit(value: number, gain: number, black: number): number {
  const light = ((Math.imul(value, gain) >> 8) - black) | 0;
  return (light & ~(light >> 31)) | ((255 - light) >> 31);
}

/** Takes `share` 256ths of the second pixel. Each holds its channels in one integer, and two share a multiplication. */
function mix(first: number, second: number, share: number): number {
  const redAndBlue = Math.imul(first & 0xff00ff, 256 - share) + Math.imul(second & 0xff00ff, share) + 0x800080;
  const green = Math.imul(first & 0xff00, 256 - share) + Math.imul(second & 0xff00, share) + 0x8000;
  return ((redAndBlue >> 8) & 0xff00ff) | ((green >> 8) & 0xff00);
}

const midway = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

/** The corners of the squares on the photo, row by row. A bend is slow to work out and gentle, so only every other is. */
function* cornersOf({ width, toPhoto }: View): Generator<Point[], never> {
  for (let y = 0, above: Point[] | undefined; ; y += 2 * SQUARE_PX) {
    const row = [toPhoto({ x: 0, y })];
    for (let x = 0; x < width; x += 2 * SQUARE_PX) {
      const next = toPhoto({ x: x + 2 * SQUARE_PX, y });
      row.push(midway(row.at(-1)!, next), next);
    }
    if (above) yield above.map((corner, at) => midway(corner, row[at]!));
    yield row;
    above = row;
  }
}

/** A view of an RGB photo, evenly lit, on white paper. sharp has no warp but an affine one. */
export function resample(photo: Raster, view: View, lighting: Omit<Lighting, 'ground'>): Raster {
  const [{ width, height }, { samples, paper, gain, black }] = [view, lighting];
  const page: Raster = { data: new Uint8Array(width * height * 3).fill(255), width, height, channels: 3 };
  const gains = new Int32Array(3);
  const source = new DataView(photo.data.buffer, photo.data.byteOffset, photo.data.length);
  const rows = cornersOf(view);
  for (let top = 0, upper = rows.next().value; top < height; top += SQUARE_PX) {
    const lower = rows.next().value;
    for (let i = 0, left = 0; left < width; i++, left += SQUARE_PX) {
      const square = { left, top, corner: upper[i]!, right: upper[i + 1]!, below: lower[i]!, gains, black };
      const x = ((square.right.x + square.below.x) * paper.width - 1) / 2;
      const y = ((square.right.y + square.below.y) * paper.height - 1) / 2;
      for (let c = 0; c < 3; c++) gains[c] = Math.ceil((256 * gain) / valueAt(paper, x, y, c));
      if (hasInk(samples, square)) paint(photo, source, page, square);
    }
    upper = lower;
  }
  return page;
}

/** A view of a coarse RGB raster that covers the photo, with one pixel for each `cellPx` of the page. */
export function resampleCells(cells: Raster, view: View, cellPx: number): Raster {
  const [width, height] = [Math.ceil(view.width / cellPx), Math.ceil(view.height / cellPx)];
  const data = new Uint8Array(width * height * 3);
  for (let row = 0.5, to = 0; row < height; row++) {
    for (let column = 0.5; column < width; column++) {
      const { x, y } = view.toPhoto({ x: (column * view.width) / width, y: (row * view.height) / height });
      for (let c = 0; c < 3; c++) data[to++] = valueAt(cells, x * cells.width - 0.5, y * cells.height - 0.5, c);
    }
  }
  return { data, width, height, channels: 3 };
}
