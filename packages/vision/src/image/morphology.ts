import type { Raster } from './raster.ts';

/** Spreads along lines of `length` values, in which neighbours are `stride` apart. Each pass triples the reach. */
function along(data: Uint8Array, stride: number, length: number, radius: number, flip: number): Uint8Array {
  const reached = Math.floor((radius + 1) / 3);
  const [from, to] = [reached > 0 ? along(data, stride, length, reached, flip) : data, new Uint8Array(data.length)];
  for (let start = 0, side = (radius - reached) * stride; start < from.length; start += length) {
    for (let i = 0; i < length; i++) {
      const before = start + (i >= side ? i - side : i % stride);
      const after = start + (i + side < length ? i + side : length - stride + (i % stride));
      to[start + i] = Math.max(from[start + i]! ^ flip, from[before]! ^ flip, from[after]! ^ flip) ^ flip;
    }
  }
  return to;
}

/** Each pixel becomes the largest within `radius`, channel by channel, or the smallest if `flip` is 255. */
function spread({ data, width, height, channels }: Raster, radius: number, flip: 0 | 255): Raster {
  const across = along(data, channels, width * channels, radius, flip);
  return { data: along(across, width * channels, data.length, radius, flip), width, height, channels };
}

export const dilate = (raster: Raster, radius: number): Raster => spread(raster, radius, 0);
export const erode = (raster: Raster, radius: number): Raster => spread(raster, radius, 255);
/** Fills in whatever is dark and narrower than twice `radius`, and leaves the edges of wider things in place. */
export const close = (raster: Raster, radius: number): Raster => erode(dilate(raster, radius), radius);
