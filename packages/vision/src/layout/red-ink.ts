import type { Raster } from '../raster.ts';
import { type Blob, piecesOf } from './blobs.ts';
import { percentile } from './lists.ts';

/** A scanner can turn pencil brown, so red is what is this much redder than the page's other writing. */
const REDDER = 0.17;
const REDDEST_PENCIL = 0.17;
const MAJORITY = 0.8;

/** How much less red light than green the ink at a pixel absorbs, as a share of the green. */
function rednessAt({ data, width }: Raster, at: number): number {
  let red = 0;
  let green = 0;
  // JPEG keeps colour at half size, so a thin stroke's colour is partly in its neighbours.
  for (let step = 0; step < 5; step++) {
    const near = 3 * (at + (step < 3 ? step - 1 : step === 3 ? -width : width));
    red += 255 - (data[near] ?? 255);
    green += 255 - (data[near + 1] ?? 255);
  }
  return (green - red) / (green + 60);
}

/** How much red and blue light a blob absorbs, against green. Both are 1 for black and grey. */
export function tintOf({ pixels }: Blob, { data }: Raster): { red: number; blue: number } {
  const absorbed = (channel: number): number => pixels.reduce((total, at) => total + 255 - data[3 * at + channel]!, 1);
  return { red: absorbed(0) / absorbed(1), blue: absorbed(2) / absorbed(1) };
}

/** Tells the teacher's red from the pupil's writing. Where the two cross, the darker pen shows. */
export function splitByPen(written: readonly Blob[], colours: Raster): { pupil: Blob[]; teacher: Blob[] } {
  const rednesses = written.map(({ pixels }) => {
    const redness = new Float32Array(pixels.length);
    for (let i = 0; i < pixels.length; i++) redness[i] = rednessAt(colours, pixels[i]!);
    return redness;
  });
  const means = rednesses.filter(({ length }) => length > 30).map((each) => each.reduce((a, b) => a + b) / each.length);
  const limit = REDDER + Math.min(REDDEST_PENCIL, Math.max(0, percentile(means, 0.4)));
  const [pupil, teacher]: [Blob[], Blob[]] = [[], []];
  const isRedOverall = (blob: Blob, share: number): boolean => 1 - tintOf(blob, colours).red > share * limit;
  for (const [index, blob] of written.entries()) {
    const red = new Set(blob.pixels.filter((_, pixel) => rednesses[index]![pixel]! > limit));
    if (red.size > MAJORITY * blob.pixels.length) teacher.push(blob);
    else if (red.size < 20) (isRedOverall(blob, 1.1) ? teacher : pupil).push(blob);
    else {
      teacher.push(...piecesOf(blob, (_x, _y, at) => red.has(at)));
      // The fading end of a red stroke has little colour left.
      for (const piece of piecesOf(blob, (_x, _y, at) => !red.has(at))) {
        if (piece.pixels.length > 8)
          (red.size > 0.3 * blob.pixels.length && isRedOverall(piece, 0.7) ? teacher : pupil).push(piece);
      }
    }
  }
  return { pupil, teacher };
}
