import { HANDWRITING, PRINT, type Reading } from './network.ts';
import { blobSize, forEachBlob } from './plane.ts';

const DARK = 60;
const HALF_WIDTH_PX = 3;
const SHORTEST_PX = 80;
const CHORD_PX = 20;
/** A printed line on a curled page bends too, but evenly. */
const LEAST_WOBBLE_PX = 0.5;
const LEAST_SUSPICION = 30;

/** How unevenly a line bends, given its sideways position at each step along it. */
function wobblePx(positions: number[]): number {
  const bends = positions
    .slice(CHORD_PX, -CHORD_PX)
    .map((at, i) => at - (positions[i]! + positions[i + 2 * CHORD_PX]!) / 2);
  const mean = bends.reduce((sum, bend) => sum + bend, 0) / bends.length;
  return Math.sqrt(bends.reduce((sum, bend) => sum + (bend - mean) ** 2, 0) / bends.length);
}

/** Stretch by stretch, a long upright pen line looks like a table's rule. Seen whole, it wavers. */
export function markFreehandUprights({ darkness: { data, width }, ink }: Reading): void {
  const isPrint = (pixel: number): boolean => ink.data[pixel * 3 + PRINT]! > 90;
  const standsOut = (pixel: number, beside: number): boolean =>
    data[beside]! <= DARK || (isPrint(pixel) && !isPrint(beside));
  const thin = new Uint8Array(data.length);
  for (let i = HALF_WIDTH_PX; i < data.length - HALF_WIDTH_PX; i++) {
    if (data[i]! > DARK && standsOut(i, i - HALF_WIDTH_PX) && standsOut(i, i + HALF_WIDTH_PX)) thin[i] = 1;
  }
  forEachBlob(thin, width, (pixels) => {
    if (pixels.length < SHORTEST_PX) return;
    const size = blobSize(pixels, width);
    const suspicion = pixels.reduce((sum, pixel) => sum + ink.data[pixel * 3 + HANDWRITING]!, 0) / pixels.length;
    if (size.height < Math.max(SHORTEST_PX, size.width * 6) || suspicion < LEAST_SUSPICION) return;
    const top = Math.floor(pixels[0]! / width);
    const rows = Array.from({ length: size.height }, () => ({ moment: 0, mass: 0 }));
    for (const pixel of pixels) {
      const row = rows[Math.floor(pixel / width) - top]!;
      row.moment += (pixel % width) * data[pixel]!;
      row.mass += data[pixel]!;
    }
    if (wobblePx(rows.map(({ moment, mass }) => moment / mass)) < LEAST_WOBBLE_PX) return;
    for (const pixel of pixels) {
      for (let near = pixel - 2; near <= pixel + 2; near++) {
        ink.data[near * 3 + HANDWRITING] = 255;
        ink.data[near * 3 + PRINT] = 0;
      }
    }
  });
}
