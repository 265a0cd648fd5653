import { type Quad, WHOLE_FRAME } from '@notebook/domain';
import type { Raster } from '../raster.ts';
import { flatSize, perspectiveOf } from './perspective.ts';

/** The part of an RGB photo inside `quad`, seen square on. Past the photo's edge, the edge's colour goes on. */
export function flatten(photo: Raster, quad: Quad): Raster {
  if (quad.every(({ x, y }, index) => x === WHOLE_FRAME[index]!.x && y === WHOLE_FRAME[index]!.y)) return photo;
  const { width, height } = flatSize(quad, photo);
  const [a, b, c, d, e, f, g, h] = perspectiveOf(quad);
  const { data: source, width: photoWidth, height: photoHeight } = photo;
  const data = new Uint8Array(width * height * 3);
  const margin = marginColours(photo);
  for (let row = 0, to = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++, to += 3) {
      const u = (column + 0.5) / width;
      const nearness = 1 / (g * u + h * v + 1);
      const x = (a * u + b * v + c) * nearness * photoWidth - 0.5;
      const y = (d * u + e * v + f) * nearness * photoHeight - 0.5;
      // In 256ths of a pixel.
      const fineX = (Math.min(Math.max(x, 0), photoWidth - 1) * 256 + 0.5) | 0;
      const fineY = (Math.min(Math.max(y, 0), photoHeight - 1) * 256 + 0.5) | 0;
      if (x < -1 || y < -1 || x > photoWidth || y > photoHeight) {
        const from = margin(fineX >> 8, fineY >> 8);
        for (let channel = 0; channel < 3; channel++) data[to + channel] = source[from + channel]!;
        continue;
      }
      const across = fineX & 255;
      const down = fineY & 255;
      const right = across ? 3 : 0;
      const below = down ? photoWidth * 3 : 0;
      for (let channel = 0, at = ((fineY >> 8) * photoWidth + (fineX >> 8)) * 3; channel < 3; channel++, at++) {
        const upper = source[at]! * (256 - across) + source[at + right]! * across;
        const lower = source[at + below]! * (256 - across) + source[at + below + right]! * across;
        data[to + channel] = (upper * (256 - down) + lower * down + 32768) >> 16;
      }
    }
  }
  return { data, width, height, channels: 3 };
}

const MARGIN_CELL_PX = 16;

/** For a place on the photo's edge, a bright pixel near it: paper rather than ink, which would run out in streaks. */
function marginColours({ data, width, height }: Raster): (x: number, y: number) => number {
  const columns = Math.ceil(width / MARGIN_CELL_PX);
  const chosen = new Int32Array(columns * Math.ceil(height / MARGIN_CELL_PX)).fill(-1);
  return (x, y) => {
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
