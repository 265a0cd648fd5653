import type { Point, Size } from '@notebook/domain';
import { colourAt, mix, viewOf } from '../image/packed.ts';
import type { Raster } from '../image/raster.ts';
import type { Lighting } from './lighting.ts';

/** Small enough that the light is constant and the warp straight across it. */
const BLOCK_PX = 8;
/** A block none of whose samples comes out darker than this is bare paper, as most of a page is. */
const BARE = 246;
const FINE = 1 << 14;

/** A page's size, and the way from its pixels to shares of the photo. */
export interface View extends Size {
  toPhoto(point: Point): Point;
}

/** Draws the blocks of one page. */
class Painter {
  readonly page: Uint8ClampedArray;
  private readonly source: DataView;
  private readonly gains = new Float64Array(3);

  constructor(
    private readonly photo: Raster,
    private readonly lighting: Lighting,
    private readonly size: Size,
  ) {
    this.page = new Uint8ClampedArray(size.width * size.height * 3).fill(255);
    this.source = viewOf(photo);
  }

  /** The points are the block's top left, top right and bottom left corners on the photo. */
  block(left: number, top: number, corner: Point, right: Point, below: Point): void {
    const { paper, gain } = this.lighting;
    const x = (right.x + below.x) / 2;
    const y = (right.y + below.y) / 2;
    const bare = colourAt(paper, x * paper.width - 0.5, y * paper.height - 0.5);
    for (let c = 0; c < 3; c++) this.gains[c] = gain / ((bare >> (8 * c)) & 255);
    const across = Math.max(Math.abs(corner.x - x), Math.abs(right.x - x));
    const down = Math.max(Math.abs(corner.y - y), Math.abs(right.y - y));
    if (this.hasInk(x - across, y - down, x + across, y + down)) this.paint(left, top, corner, right, below);
  }

  private hasInk(left: number, top: number, right: number, bottom: number): boolean {
    const { data, width, height } = this.lighting.samples;
    const least = BARE + this.lighting.black;
    const red = (least / this.gains[0]!) | 0;
    const green = (least / this.gains[1]!) | 0;
    const blue = (least / this.gains[2]!) | 0;
    const first = Math.max(0, Math.floor(left * width));
    const last = Math.min(width, Math.ceil(right * width));
    for (let y = Math.max(0, Math.floor(top * height)); y < height && y < bottom * height; y++) {
      for (let at = (y * width + first) * 3, end = (y * width + last) * 3; at < end; at += 3) {
        if (data[at]! <= red || data[at + 1]! <= green || data[at + 2]! <= blue) return true;
      }
    }
    return false;
  }

  private paint(left: number, top: number, corner: Point, right: Point, below: Point): void {
    const { photo, page, source, size, gains } = this;
    const { width, height } = photo;
    const { black } = this.lighting;
    const red = gains[0]!;
    const green = gains[1]!;
    const blue = gains[2]!;
    const acrossX = Math.round(((right.x - corner.x) * width * FINE) / BLOCK_PX) | 0;
    const acrossY = Math.round(((right.y - corner.y) * height * FINE) / BLOCK_PX) | 0;
    const downX = Math.round(((below.x - corner.x) * width * FINE) / BLOCK_PX) | 0;
    const downY = Math.round(((below.y - corner.y) * height * FINE) / BLOCK_PX) | 0;
    const firstX = Math.round((corner.x * width - 0.5) * FINE + (acrossX + downX) / 2) | 0;
    const firstY = Math.round((corner.y * height - 0.5) * FINE + (acrossY + downY) / 2) | 0;
    const length = Math.min(BLOCK_PX, size.width - left) * 3;
    for (let row = 0; row < BLOCK_PX && top + row < size.height; row++) {
      let fineX = (firstX + row * downX) | 0;
      let fineY = (firstY + row * downY) | 0;
      for (let to = ((top + row) * size.width + left) * 3, end = to + length; to < end; to += 3) {
        const x = fineX >> 14;
        const y = fineY >> 14;
        let pixel = 0xffffff;
        if (x >= 0 && y >= 0 && x < width - 2 && y < height - 1) {
          const upper = (y * width + x) * 3;
          const lower = upper + width * 3;
          const share = (fineX >> 6) & 255;
          pixel = mix(
            mix(source.getInt32(upper, true), source.getInt32(upper + 3, true), share),
            mix(source.getInt32(lower, true), source.getInt32(lower + 3, true), share),
            (fineY >> 6) & 255,
          );
        } else if (x >= -1 && y >= -1 && x < width && y < height) pixel = colourAt(photo, fineX / FINE, fineY / FINE);
        page[to] = (pixel & 255) * red - black;
        page[to + 1] = ((pixel >> 8) & 255) * green - black;
        page[to + 2] = ((pixel >> 16) & 255) * blue - black;
        fineX = (fineX + acrossX) | 0;
        fineY = (fineY + acrossY) | 0;
      }
    }
  }
}

/** A view of an RGB photo, evenly lit, on white paper. */
export function resample(photo: Raster, lighting: Lighting, view: View): Raster {
  const { width, height } = view;
  const painter = new Painter(photo, lighting, { width, height });
  let upper: Point[] = [];
  for (let y = 0; y < height + BLOCK_PX; y += BLOCK_PX) {
    const lower: Point[] = [];
    for (let x = 0; x < width + BLOCK_PX; x += BLOCK_PX) lower.push(view.toPhoto({ x, y }));
    for (let i = 0; i < upper.length - 1; i++) {
      painter.block(i * BLOCK_PX, y - BLOCK_PX, upper[i]!, upper[i + 1]!, lower[i]!);
    }
    upper = lower;
  }
  return { data: new Uint8Array(painter.page.buffer), width, height, channels: 3 };
}

/** A view of a coarse RGB raster that covers the photo, with one pixel for each `cellPx` of the page. */
export function resampleCells(cells: Raster, view: View, cellPx: number): Raster {
  const [width, height] = [Math.ceil(view.width / cellPx), Math.ceil(view.height / cellPx)];
  const data = new Uint8Array(width * height * 3);
  for (let row = 0, to = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const { x, y } = view.toPhoto({
        x: ((column + 0.5) * view.width) / width,
        y: ((row + 0.5) * view.height) / height,
      });
      const colour = colourAt(cells, x * cells.width - 0.5, y * cells.height - 0.5);
      for (let c = 0; c < 3; c++) data[to++] = colour >> (8 * c);
    }
  }
  return { data, width, height, channels: 3 };
}
