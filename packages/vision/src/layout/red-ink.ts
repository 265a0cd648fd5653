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

/** Tells the teacher's red from the pupil's writing. Where the two cross, the darker pen shows. */
export function splitByPen(written: readonly Blob[], colours: Raster): { pupil: Blob[]; teacher: Blob[] } {
  const rednesses = written.map(({ pixels }) => Float32Array.from(pixels, (at) => rednessAt(colours, at)));
  const means = rednesses.filter(({ length }) => length > 30).map((each) => each.reduce((a, b) => a + b) / each.length);
  const limit = REDDER + Math.min(REDDEST_PENCIL, Math.max(0, percentile(means, 0.4)));
  const [pupil, teacher]: [Blob[], Blob[]] = [[], []];
  for (const [index, blob] of written.entries()) {
    const red = new Set(blob.pixels.filter((_, pixel) => rednesses[index]![pixel]! > limit));
    if (red.size > MAJORITY * blob.pixels.length) teacher.push(blob);
    else if (red.size < 20) pupil.push(blob);
    else {
      teacher.push(...piecesOf(blob, (_x, _y, at) => red.has(at)));
      pupil.push(...piecesOf(blob, (_x, _y, at) => !red.has(at)).filter(({ pixels }) => pixels.length > 8));
    }
  }
  return { pupil, teacher };
}
