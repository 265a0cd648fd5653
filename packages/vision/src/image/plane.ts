import { type Raster, toRaster, toSharp } from './raster.ts';

/** 0 up to `low`, 1 from `high`, and a straight line between. */
export const ramp = (value: number, low: number, high: number): number =>
  Math.max(0, Math.min(1, (value - low) / (high - low)));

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
  const fineX = Math.max(0, Math.min((x * 256) | 0, (width - 1) << 8));
  const fineY = Math.max(0, Math.min((y * 256) | 0, (height - 1) << 8));
  const across = fineX & 255;
  const down = fineY & 255;
  const upper = ((fineY >> 8) * width + (fineX >> 8)) * channels + channel;
  const lower = down ? upper + width * channels : upper;
  const next = across ? channels : 0;
  const above = data[upper]! * (256 - across) + data[upper + next]! * across;
  const below = data[lower]! * (256 - across) + data[lower + next]! * across;
  return (above * (256 - down) + below * down + 0x8000) >> 16;
}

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

/** Visits each group of touching pixels that are 1, clearing `mask` as it goes. */
export function forEachBlob(mask: Uint8Array, width: number, visit: (pixels: Int32Array) => void): void {
  // A Buffer searches many times faster than a plain array of bytes.
  const bytes = Buffer.from(mask.buffer, mask.byteOffset, mask.length);
  for (let seed = bytes.indexOf(1); seed >= 0; seed = bytes.indexOf(1, seed)) {
    const [stack, pixels] = [[seed], [] as number[]];
    while (stack.length > 0) {
      let first = stack.pop()!;
      if (!mask[first]) continue;
      const row = first - (first % width);
      while (first > row && mask[first - 1]) first--;
      let end = first;
      for (; end < row + width && mask[end]; mask[end++] = 0) pixels.push(end);
      for (let at = Math.max(row, first - 1); at <= end && at < row + width; at++) {
        if (at >= width && mask[at - width]) stack.push(at - width);
        if (at + width < mask.length && mask[at + width]) stack.push(at + width);
      }
    }
    visit(new Int32Array(pixels));
  }
}
