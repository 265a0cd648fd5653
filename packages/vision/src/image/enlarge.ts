import type { Raster } from './raster.ts';

/** Bilinear enlargement, across and then down. libvips is slower at it, and shifts the result by half a pixel. */
export function enlarge({ data, channels, ...from }: Raster, width: number, height: number): Raster {
  /** In 256ths of a source pixel. */
  const place = (at: number, count: number, sourceCount: number): number =>
    Math.round(256 * Math.min(Math.max(((at + 0.5) * sourceCount) / count - 0.5, 0), sourceCount - 1));
  const row = width * channels;
  const places = Int32Array.from({ length: width }, (_, x) => place(x, width, from.width));
  const wide = new Uint8Array(row * from.height + 3);
  for (let y = 0, to = 0; y < from.height; y++) {
    for (let x = 0; x < width; x++) {
      const share = places[x]! & 255;
      const next = share ? channels : 0;
      for (let at = (y * from.width + (places[x]! >> 8)) * channels, end = at + channels; at < end; at++) {
        wide[to++] = (data[at]! * (256 - share) + data[at + next]! * share + 128) >> 8;
      }
    }
  }
  // Four bytes at a time, two to a multiplication. What spills past a row's end is overwritten by the next row.
  const result = new Uint8Array(row * height + 3);
  const [source, target] = [new DataView(wide.buffer), new DataView(result.buffer)];
  for (let y = 0; y < height; y++) {
    const fine = place(y, height, from.height);
    const share = fine & 255;
    const next = share ? row : 0;
    for (let at = (fine >> 8) * row, to = y * row, end = to + row; to < end; at += 4, to += 4) {
      const a = source.getInt32(at, true);
      const b = source.getInt32(at + next, true);
      const even = Math.imul(a & 0xff00ff, 256 - share) + Math.imul(b & 0xff00ff, share) + 0x800080;
      const odd = Math.imul((a >>> 8) & 0xff00ff, 256 - share) + Math.imul((b >>> 8) & 0xff00ff, share) + 0x800080;
      target.setInt32(to, ((even >>> 8) & 0xff00ff) | (odd & 0xff00ff00), true);
    }
  }
  return { data: result.subarray(0, row * height), width, height, channels };
}
