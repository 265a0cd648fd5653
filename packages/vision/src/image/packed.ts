// Up to four channels in one integer, the first in its lowest byte: the loops that visit every pixel work on these.
import type { Raster } from './raster.ts';

export const viewOf = ({ data }: Raster): DataView => new DataView(data.buffer, data.byteOffset, data.length);

/** Takes `share` 256ths of the second pixel. Two channels share each multiplication. */
export function mix(first: number, second: number, share: number): number {
  const rest = 256 - share;
  const even = Math.imul(first & 0xff00ff, rest) + Math.imul(second & 0xff00ff, share) + 0x800080;
  const odd = Math.imul((first >>> 8) & 0xff00ff, rest) + Math.imul((second >>> 8) & 0xff00ff, share) + 0x800080;
  return ((even >>> 8) & 0xff00ff) | (odd & 0xff00ff00);
}

/** An RGB raster's colour at any place, counted from the middle of its first pixel. Past the edge, the edge goes on. */
export function colourAt({ data, width, height }: Raster, x: number, y: number): number {
  const fineX = (Math.max(0, Math.min(x, width - 1)) * 256 + 0.5) | 0;
  const fineY = (Math.max(0, Math.min(y, height - 1)) * 256 + 0.5) | 0;
  const upper = ((fineY >> 8) * width + (fineX >> 8)) * 3;
  const lower = fineY & 255 ? upper + width * 3 : upper;
  const next = fineX & 255 ? 3 : 0;
  return mix(
    mix(pack(data, upper), pack(data, upper + next), fineX & 255),
    mix(pack(data, lower), pack(data, lower + next), fineX & 255),
    fineY & 255,
  );
}

function pack(rgb: Uint8Array, at: number): number {
  return rgb[at]! | (rgb[at + 1]! << 8) | (rgb[at + 2]! << 16);
}

/** Visits the stretches of each row of an RGB raster that are not pure white, looking at four pixels at a time. */
export function forEachInkedRun(raster: Raster, visit: (y: number, left: number, right: number) => void): void {
  const { width, height } = raster;
  const view = viewOf(raster);
  const last = width - 4;
  for (let y = 0; y < height; y++) {
    let left = 0;
    for (let x = 0, at = y * width * 3; x <= last; x += 4, at += 12) {
      if ((view.getInt32(at, true) & view.getInt32(at + 4, true) & view.getInt32(at + 8, true)) !== -1) continue;
      if (left < x) visit(y, left, x);
      left = x + 4;
    }
    if (left < width) visit(y, left, width);
  }
}
