import type { Raster } from './raster.ts';

const TOP_BITS = 0x80808080 | 0;

/** The larger of each of the four bytes of two words. */
function larger(a: number, b: number): number {
  const atLeast = ((a & ~b) | (~(a ^ b) & ((a | TOP_BITS) - (b & ~TOP_BITS)))) & TOP_BITS;
  return b ^ ((a ^ b) & Math.imul(atLeast >>> 7, 255));
}

/** Spreads along lines of `length` values, in which neighbours are `stride` apart. Each pass triples the reach. */
function along(data: Uint8Array, stride: number, length: number, radius: number, flip: number): Uint8Array {
  const reached = Math.floor((radius + 1) / 3);
  const [from, to] = [reached > 0 ? along(data, stride, length, reached, flip) : data, new Uint8Array(data.length)];
  const [words, result] = [new DataView(from.buffer, from.byteOffset, from.length), new DataView(to.buffer)];
  for (let start = 0, side = (radius - reached) * stride; start < from.length; start += length) {
    for (let i = 0, at = start; i < length; i++, at++) {
      for (; i >= side && i + side + 4 < length; i += 4, at += 4) {
        const beside = larger(words.getInt32(at - side, true) ^ flip, words.getInt32(at + side, true) ^ flip);
        result.setInt32(at, larger(words.getInt32(at, true) ^ flip, beside) ^ flip, true);
      }
      const before = start + (i >= side ? i - side : i % stride);
      const after = start + (i + side < length ? i + side : length - stride + (i % stride));
      to[at] = larger(from[at]! ^ flip, larger(from[before]! ^ flip, from[after]! ^ flip)) ^ flip;
    }
  }
  return to;
}

/** Each pixel becomes the largest within `radius`, channel by channel, or the smallest if `flip` is -1. */
function spread({ data, width, height, channels }: Raster, radius: number, flip: 0 | -1): Raster {
  const across = along(data, channels, width * channels, radius, flip);
  const down = height > 1 ? along(across, width * channels, data.length, radius, flip) : across;
  return { data: down, width, height, channels };
}

export const dilate = (raster: Raster, radius: number): Raster => spread(raster, radius, 0);
export const erode = (raster: Raster, radius: number): Raster => spread(raster, radius, -1);
/** Fills in whatever is dark and narrower than twice `radius`, and leaves the edges of wider things in place. */
export const close = (raster: Raster, radius: number): Raster => erode(dilate(raster, radius), radius);
