import { type Raster, toRaster, toSharp } from './raster.ts';

/** 0 up to `low`, 1 from `high`, and a straight line between. */
export function ramp(value: number, low: number, high: number): number {
  if (value <= low) return 0;
  return value >= high ? 1 : (value - low) / (high - low);
}

export async function resize(
  raster: Raster,
  width: number,
  height: number,
  kernel: 'linear' | 'cubic',
): Promise<Raster> {
  const whole = (side: number): number => Math.max(1, Math.round(side));
  return toRaster(toSharp(raster).resize(whole(width), whole(height), { fit: 'fill', kernel }), raster.channels);
}

/** The smallest value with at least `share` of the histogram at or below it. */
export function quantile(histogram: Uint32Array | Float64Array, share: number): number {
  let total = 0;
  for (const count of histogram) total += count;
  let seen = 0;
  return histogram.findIndex((count: number) => {
    seen += count;
    return seen >= total * share;
  });
}

/** Each pixel becomes the largest within `radius`, channel by channel. Each pass triples the reach. */
export function dilate(raster: Raster, radius: number): Raster {
  const { width, height, channels } = raster;
  const row = width * channels;
  const data = new Uint8Array(raster.data);
  const across = new Uint8Array(data.length);
  for (let reached = 0; reached < radius;) {
    const step = Math.min(2 * reached + 1, radius - reached);
    const side = step * channels;
    for (let start = 0; start < data.length; start += row) {
      for (let i = 0; i < row; i++) {
        const left = i >= side ? i - side : i % channels;
        const right = i + side < row ? i + side : row - channels + (i % channels);
        across[start + i] = Math.max(data[start + i]!, data[start + left]!, data[start + right]!);
      }
    }
    for (let y = 0; y < height; y++) {
      const [start, above, below] = [y * row, Math.max(0, y - step) * row, Math.min(height - 1, y + step) * row];
      for (let i = 0; i < row; i++) {
        data[start + i] = Math.max(across[start + i]!, across[above + i]!, across[below + i]!);
      }
    }
    reached += step;
  }
  return { ...raster, data };
}

function invert(raster: Raster): Raster {
  const { data } = raster;
  for (let i = 0; i < data.length; i++) data[i] = 255 - data[i]!;
  return raster;
}

export function erode(raster: Raster, radius: number): Raster {
  return invert(dilate(invert({ ...raster, data: new Uint8Array(raster.data) }), radius));
}

/** Fills in whatever is dark and narrower than twice `radius`, and leaves the edges of wider things in place. */
export function close(raster: Raster, radius: number): Raster {
  return erode(dilate(raster, radius), radius);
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
