import { HANDWRITING, HIGHLIGHTER, LIKELY, PRINT, type Reading } from './network.ts';
import { forEachBlob } from './plane.ts';

/** Longer than any stroke of a printed character. */
const SHORTEST_RULE_PX = 30;
const SURE = 220;
const LARGEST_CRUMB_PIXELS = 80;
const HIGHLIGHTER_BLEED_PX = 7;

/** Where a pen ran along or across a printed rule, marks the covered stretch as print again. */
export function mendRules({ darkness: { data, width, height }, ink }: Reading): void {
  const mendRun = (from: number, to: number, step: number): void => {
    let [first, last, printed] = [to, from, 0];
    for (let pixel = from; pixel < to; pixel += step) {
      if (ink.data[pixel * 3 + PRINT]! < SURE) continue;
      first = Math.min(first, pixel);
      last = pixel;
      printed += step;
    }
    if (printed * 2 < to - from) return;
    for (let pixel = first; pixel < last; pixel += step) ink.data[pixel * 3 + PRINT] = 255;
  };
  const runsDown = new Int32Array(width + 1);
  for (let y = 0; y <= height; y++) {
    for (let x = 0, runAcross = 0; x <= width; x++) {
      const pixel = y * width + x;
      if (x < width && y < height && data[pixel]! > 70) {
        runAcross++;
        runsDown[x]!++;
        continue;
      }
      if (runAcross >= SHORTEST_RULE_PX) mendRun(pixel - runAcross, pixel, 1);
      if (runsDown[x]! >= SHORTEST_RULE_PX) mendRun(pixel - runsDown[x]! * width, pixel, width);
      runAcross = runsDown[x] = 0;
    }
  }
}

/** Drops crumbs of supposed print that lie wholly under a pen stroke, and would be left as a ghost of it. */
export function sweepCrumbs({ darkness, ink: { data } }: Reading): void {
  const printed = new Uint8Array(darkness.data.length);
  for (let i = 0; i < printed.length; i++) if (darkness.data[i]! > 40 && data[i * 3 + PRINT]! > 90) printed[i] = 1;
  const sides = [-1, 1, -darkness.width, darkness.width];
  const isErased = (pixel: number): boolean => darkness.data[pixel]! > 80 && data[pixel * 3 + PRINT]! <= 90;
  forEachBlob(printed, darkness.width, (pixels) => {
    if (pixels.length > LARGEST_CRUMB_PIXELS) return;
    const written = pixels.reduce((sum, pixel) => sum + data[pixel * 3 + HANDWRITING]!, 0) / pixels.length;
    if (written < 160 || !pixels.some((pixel) => sides.some((side) => isErased(pixel + side)))) return;
    for (const pixel of pixels) {
      data[pixel * 3 + HANDWRITING] = 255;
      data[pixel * 3 + PRINT] = 0;
    }
  });
}

/** The middle of a long swipe looks like a printed tint, so a swipe recognised anywhere is marked as a whole. */
export function completeHighlights({ page: { data, width }, darkness, ink }: Reading): void {
  const coloured = new Uint8Array(darkness.data.length);
  for (let i = 0; i < coloured.length; i++) {
    if (darkness.data[i]! < 20) continue;
    const lightest = Math.max(data[i * 3]!, data[i * 3 + 1]!, data[i * 3 + 2]!);
    if (lightest > 150 && lightest + darkness.data[i]! - 255 > 18 && ink.data[i * 3 + PRINT]! < LIKELY) coloured[i] = 1;
  }
  forEachBlob(coloured, width, (pixels) => {
    const marked = pixels.reduce((sum, pixel) => sum + ink.data[pixel * 3 + HIGHLIGHTER]!, 0) / pixels.length;
    if (marked < 50) return;
    for (const pixel of pixels) {
      const last = Math.min(coloured.length - 1, pixel + HIGHLIGHTER_BLEED_PX * width);
      const first = Math.max(pixel % width, pixel - HIGHLIGHTER_BLEED_PX * width);
      for (let near = first; near <= last; near += width) ink.data[near * 3 + HIGHLIGHTER] = 255;
    }
  });
}
