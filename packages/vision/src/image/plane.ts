import { type Raster, toRaster, toSharp } from './raster.ts';

/** 0 up to `low`, 1 from `high`, and a straight line between. */
export function ramp(value: number, low: number, high: number): number {
  if (value <= low) return 0;
  return value >= high ? 1 : (value - low) / (high - low);
}

export function resize(raster: Raster, width: number, height: number, kernel: 'linear' | 'cubic'): Promise<Raster> {
  const whole = (side: number): number => Math.max(1, Math.round(side));
  return toRaster(toSharp(raster).resize(whole(width), whole(height), { fit: 'fill', kernel }), raster.channels);
}

/** The smallest value with at least `share` of the histogram at or below it. */
export function quantile(histogram: Float64Array, share: number): number {
  let [rest, value] = [share * histogram.reduce((total, count) => total + count), 0];
  while (rest > histogram[value]!) rest -= histogram[value++]!;
  return value;
}

/** One channel at any place, counted from the middle of the first pixel. Past the edge, the edge goes on. */
export function valueAt({ data, width, height, channels }: Raster, x: number, y: number, channel: number): number {
  const fineX = (Math.max(0, Math.min(x, width - 1)) * 256) | 0;
  const fineY = (Math.max(0, Math.min(y, height - 1)) * 256) | 0;
  const across = fineX & 255;
  const down = fineY & 255;
  const upper = ((fineY >> 8) * width + (fineX >> 8)) * channels + channel;
  const lower = down ? upper + width * channels : upper;
  const next = across ? channels : 0;
  const above = data[upper]! * (256 - across) + data[upper + next]! * across;
  const below = data[lower]! * (256 - across) + data[lower + next]! * across;
  return (above * (256 - down) + below * down + 0x8000) >> 16;
}

/** Each pixel becomes the largest within `radius`, channel by channel, or the smallest if `flip` is 255. */
function spread(raster: Raster, radius: number, flip: 0 | 255): Raster {
  const along = (from: Uint8Array, stride: number, length: number, reached = 0): Uint8Array => {
    // Each pass triples the reach.
    const step = Math.min(2 * reached + 1, radius - reached);
    const to = new Uint8Array(from.length);
    for (let start = 0, side = step * stride; start < from.length; start += length) {
      for (let i = 0; i < length; i++) {
        const before = start + (i >= side ? i - side : i % stride);
        const after = start + (i + side < length ? i + side : length - stride + (i % stride));
        to[start + i] = Math.max(from[start + i]! ^ flip, from[before]! ^ flip, from[after]! ^ flip) ^ flip;
      }
    }
    return reached + step < radius ? along(to, stride, length, reached + step) : to;
  };
  const row = raster.width * raster.channels;
  return { ...raster, data: along(along(raster.data, raster.channels, row), row, raster.data.length) };
}

export const dilate = (raster: Raster, radius: number): Raster => spread(raster, radius, 0);
export const erode = (raster: Raster, radius: number): Raster => spread(raster, radius, 255);
/** Fills in whatever is dark and narrower than twice `radius`, and leaves the edges of wider things in place. */
export const close = (raster: Raster, radius: number): Raster => erode(dilate(raster, radius), radius);

/** Visits the stretches of each row that are not pure white, looking at twelve bytes at a time. */
export function forEachInkedRun(raster: Raster, visit: (y: number, left: number, right: number) => void): void {
  const { data, width, height, channels } = raster;
  const words = new DataView(data.buffer, data.byteOffset, data.length);
  const step = channels === 3 ? 4 : 12;
  for (let y = 0; y < height; y++) {
    let left = 0;
    for (let x = 0, at = y * width * channels; x + step <= width; x += step, at += 12) {
      if (~(words.getInt32(at, true) & words.getInt32(at + 4, true) & words.getInt32(at + 8, true))) continue;
      if (left < x) visit(y, left, x);
      left = x + step;
    }
    if (left < width) visit(y, left, width);
  }
}

/**
 * Visits each group of touching non-zero pixels, clearing `mask` as it goes. `pixels` is valid only in the call.
 * With `seeds`, it visits only the groups that hold one, and is spared searching the mask.
 */
export function forEachBlob(
  mask: Uint8Array,
  width: number,
  visit: (pixels: Int32Array) => void,
  seeds?: Int32Array,
): void {
  let queue = new Int32Array(4096);
  for (let i = 0, count = (seeds ?? mask).length; i < count; i++) {
    const seed = seeds ? seeds[i]! : i;
    if (!mask[seed]) continue;
    mask[seed] = 0;
    queue[0] = seed;
    let size = 1;
    for (let next = 0; next < size; next++) {
      if (size + 8 > queue.length) {
        const longer = new Int32Array(4 * size);
        longer.set(queue);
        queue = longer;
      }
      const at = queue[next]!;
      const x = at % width;
      const lastRow = at + width < mask.length ? at + width : at;
      for (let middle = at < width ? at : at - width; middle <= lastRow; middle += width) {
        const last = x + 1 < width ? middle + 1 : middle;
        for (let near = x ? middle - 1 : middle; near <= last; near++) {
          if (!mask[near]) continue;
          mask[near] = 0;
          queue[size++] = near;
        }
      }
    }
    visit(queue.subarray(0, size));
  }
}
