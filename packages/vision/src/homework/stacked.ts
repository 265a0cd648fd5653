import type { Form } from '../handwriting/forms.ts';
import { HAS_FRACTION, readWriting } from '../handwriting/read-writing.ts';
import type { Blob } from '../layout/blobs.ts';
import { cheapest, without } from '../layout/lists.ts';
import { centreY, grow, overlapX, overlapY, unite } from '../layout/rects.ts';
import { heightOf, widthOf } from '../ocr/index.ts';
import type { Answer, Desk } from './desk.ts';

/** A fraction that is this likely keeps its denominator from being taken for the answer. */
const PLAUSIBLE = 0.25;

/** The ink that continues some writing upwards or downwards, one level at a time. */
function levelsBeyond(blobs: Blob[], side: -1 | 1, textHeightPx: number, { looseNear }: Desk): Blob[][] {
  const levels: Blob[][] = [[]];
  const base = unite(blobs);
  for (let level = 0; level < 2; level++) {
    const held = [...blobs, ...levels.at(-1)!];
    const rect = unite(held);
    const beyond = without(looseNear(grow(rect, 0.5 * textHeightPx, 0.8 * textHeightPx)), held).filter(
      (blob) =>
        side * (centreY(blob) - centreY(base)) > 0 &&
        Math.max(widthOf(blob), heightOf(blob)) > 0.35 * textHeightPx &&
        overlapX(blob, grow(base, 1.2 * textHeightPx)) > 0.5 * widthOf(blob),
    );
    const nearest = cheapest(beyond, (blob) => side * centreY(blob));
    if (!nearest) break;
    const level = without(looseNear(grow(nearest, textHeightPx, 0)), held).filter(
      (blob) => overlapY(blob, nearest) > 0.5 * heightOf(blob),
    );
    levels.push([...levels.at(-1)!, ...level]);
  }
  return levels;
}

/**
 * A handwritten fraction is taller than its line, so what lies on the line may be only a part of it.
 * Reads that part together with the ink above and below, and returns a fraction if one is there.
 */
export async function readStacked(
  blobs: Blob[],
  { form, textHeightPx }: { form: Form; textHeightPx: number },
  desk: Desk,
): Promise<Answer | undefined> {
  const readings: Answer[] = [];
  for (const above of levelsBeyond(blobs, -1, textHeightPx, desk)) {
    for (const below of levelsBeyond(blobs, 1, textHeightPx, desk)) {
      const all = [...blobs, ...above, ...below];
      const heightPx = heightOf(unite(all));
      if (all.length === blobs.length || heightPx < 1.4 * textHeightPx || heightPx > 5 * textHeightPx) continue;
      const reading = await readWriting({ blobs: all, form, textHeightPx, onlyIf: HAS_FRACTION }, desk.readers);
      if (reading.text.includes('/') && reading.probability > PLAUSIBLE) readings.push({ ...reading, blobs: all });
    }
  }
  return cheapest(readings, (reading) => -reading.probability);
}
