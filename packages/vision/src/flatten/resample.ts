import { clamp, type Quad, type Size, WHOLE_FRAME } from '@notebook/domain';
import type { Raster } from '../image/raster.ts';
import { flatSize, type Perspective, perspectiveOf } from './perspective.ts';

/** The part of an RGB photo inside `quad`, seen square on. Past the photo's edge, the edge's colour goes on. */
export function resample(photo: Raster, quad: Quad): Raster {
  if (quad.every(({ x, y }, index) => x === WHOLE_FRAME[index]!.x && y === WHOLE_FRAME[index]!.y)) return photo;
  const { width, height } = flatSize(quad, photo);
  const perspective = perspectiveOf(quad);
  const data = new Uint8Array(width * height * 3);
  const source = new DataView(photo.data.buffer, photo.data.byteOffset, photo.data.length);
  const margin = marginColours(photo);
  for (let row = 0; row < height; row++) {
    const target = data.subarray(row * width * 3, (row + 1) * width * 3);
    sampleRow(source, photo, perspective, (row + 0.5) / height, target, margin);
  }
  return { data, width, height, channels: 3 };
}

/** Mixes two pixels packed as 0xBBGGRR, taking `share` 256ths of the second. Red and blue share one multiplication. */
function mix(first: number, second: number, share: number): number {
  const redAndBlue = Math.imul(first & 0xff00ff, 256 - share) + Math.imul(second & 0xff00ff, share) + 0x800080;
  const green = (first & 0xff00) * (256 - share) + (second & 0xff00) * share + 0x8000;
  return ((redAndBlue >>> 8) & 0xff00ff) | ((green >>> 8) & 0xff00);
}

function sampleRow(
  source: DataView,
  { width, height }: Size,
  perspective: Perspective,
  v: number,
  target: Uint8Array,
  margin: Margin,
): void {
  const [a, b, c, d, e, f, g, h] = perspective;
  const step = 3 / target.length;
  for (let to = 0, u = step / 2; to < target.length; to += 3, u += step) {
    const nearness = 256 / (g * u + h * v + 1);
    // In 256ths of a pixel, from the middle of the first one.
    const fineX = ((a * u + b * v + c) * nearness * width - 127.5) | 0;
    const fineY = ((d * u + e * v + f) * nearness * height - 127.5) | 0;
    const x = fineX >> 8;
    const y = fineY >> 8;
    let pixel: number;
    if (x >= 0 && y >= 0 && x < width - 2 && y < height - 1) {
      const at = (y * width + x) * 3;
      const upper = mix(source.getInt32(at, true), source.getInt32(at + 3, true), fineX & 255);
      const lower = mix(source.getInt32(at + width * 3, true), source.getInt32(at + width * 3 + 3, true), fineX & 255);
      pixel = mix(upper, lower, fineY & 255);
    } else {
      const at = margin(x, y);
      pixel = source.getUint16(at, true) | (source.getUint8(at + 2) << 16);
    }
    target[to] = pixel;
    target[to + 1] = pixel >> 8;
    target[to + 2] = pixel >> 16;
  }
}

/** The offset of the pixel to show for a place on or past the photo's edge. */
type Margin = (x: number, y: number) => number;

const MARGIN_CELL_PX = 16;

/** Past the edge it picks a bright pixel nearby: paper rather than ink, which would run out in streaks. */
function marginColours({ data, width, height }: Raster): Margin {
  const columns = Math.ceil(width / MARGIN_CELL_PX);
  const chosen = new Int32Array(columns * Math.ceil(height / MARGIN_CELL_PX)).fill(-1);
  return (anyX, anyY) => {
    const x = clamp(anyX, 0, width - 1);
    const y = clamp(anyY, 0, height - 1);
    if (x === anyX && y === anyY) return (y * width + x) * 3;
    const cell = Math.floor(y / MARGIN_CELL_PX) * columns + Math.floor(x / MARGIN_CELL_PX);
    if (chosen[cell]! >= 0) return chosen[cell]!;
    const near: number[] = [];
    for (let row = Math.max(0, y - MARGIN_CELL_PX); row < Math.min(height, y + MARGIN_CELL_PX); row += 3) {
      for (let column = Math.max(0, x - MARGIN_CELL_PX); column < Math.min(width, x + MARGIN_CELL_PX); column += 3) {
        near.push((row * width + column) * 3);
      }
    }
    chosen[cell] = near.sort((one, other) => data[other + 1]! - data[one + 1]!)[near.length >> 2]!;
    return chosen[cell];
  };
}
