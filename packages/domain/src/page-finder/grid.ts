/** A camera frame or photo shrunk to one brightness byte a cell, row by row. */
export interface GreyGrid {
  data: Uint8Array;
  width: number;
  height: number;
}

/** The longest side that a grid should have. */
export const GRID_SIDE_PX = 192;

/** The grid without its dark marks under five cells across: text and ruled lines go, a page's edges stay put. */
export function withoutMarks({ data, width, height }: GreyGrid): GreyGrid {
  const surface = new Uint8Array(data);
  const brightest = new Uint8Array(Math.max(width, height) + 4);
  for (let y = 0; y < height; y++) closeRun(surface, y * width, 1, width, brightest);
  for (let x = 0; x < width; x++) closeRun(surface, x, width, height, brightest);
  return { data: surface, width, height };
}

/** A morphological closing of one row or column. The window lives in variables, since Hermes only interprets. */
function closeRun(cells: Uint8Array, start: number, stride: number, count: number, brightest: Uint8Array): void {
  let a = cells[start]!;
  let b = a;
  let c = a;
  let d = a;
  for (let i = 0; i < count + 4; i++) {
    const e = i < count ? cells[start + i * stride]! : d;
    brightest[i] = Math.max(a, b, c, d, e);
    a = b;
    b = c;
    c = d;
    d = e;
  }
  for (let i = 0; i < count + 4; i++) {
    const e = brightest[i]!;
    if (i >= 4) cells[start + (i - 4) * stride] = Math.min(a, b, c, d, e);
    a = b;
    b = c;
    c = d;
    d = e;
  }
}

const SAMPLE_STRIDE = 7;

/** The value that `share` of `count` bytes do not exceed, from a sample of them. */
export function quantileOf(count: number, share: number, byteAt: (at: number) => number): number {
  const tallies = new Uint32Array(256);
  for (let at = 0; at < count; at += SAMPLE_STRIDE) tallies[byteAt(at)]! += SAMPLE_STRIDE;
  let below = 0;
  return tallies.findIndex((tally) => {
    below += tally;
    return below >= share * count;
  });
}
