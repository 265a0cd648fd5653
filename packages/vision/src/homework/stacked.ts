import type { Form } from '../handwriting/forms.ts';
import { HAS_FRACTION, readWriting } from '../handwriting/read-writing.ts';
import type { Blob } from '../layout/blobs.ts';
import { cheapest, without } from '../layout/lists.ts';
import { centreX, centreY, grow, overlapX, overlapY, unite } from '../layout/rects.ts';
import { weigh } from '../layout/two-readings.ts';
import { type Candidate, heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Answer, Desk } from './desk.ts';
import { penHeightOf } from './pen-rows.ts';

/** A fraction that is this likely keeps its denominator from being taken for the answer. */
const PLAUSIBLE = 0.45;
const BEYOND_DOUBT = 0.97;

/** The ink that continues some writing upwards or downwards, one level at a time. */
function levelsBeyond(blobs: Blob[], side: -1 | 1, textHeightPx: number, desk: Desk): Blob[][] {
  const levels: Blob[][] = [[]];
  const base = unite(blobs);
  const others = desk
    .slotsNear(grow(base, 0, 3 * textHeightPx))
    .filter((slot) => overlapY(slot, base) < 0.3 * heightOf(slot));
  const looseNear = (area: Rect): Blob[] =>
    desk.looseNear(area).filter((blob) => !others.some((slot) => overlapY(slot, blob) > 0.2 * heightOf(blob)));
  while (levels.length < 3) {
    const held = [...blobs, ...levels.at(-1)!];
    const beyond = without(looseNear(grow(unite(held), 0.5 * textHeightPx, 0.8 * textHeightPx)), held).filter(
      (blob) =>
        side * (centreY(blob) - centreY(base)) > 0 &&
        Math.max(widthOf(blob), heightOf(blob)) > 0.35 * textHeightPx &&
        overlapX(blob, grow(base, 1.2 * textHeightPx)) > 0.5 * widthOf(blob),
    );
    const nearest = cheapest(beyond, (blob) => side * centreY(blob));
    if (!nearest) break;
    const level = without(looseNear(grow(nearest, 0.7 * textHeightPx, 0)), held).filter(
      (blob) => overlapY(blob, nearest) > 0.5 * Math.min(heightOf(blob), 2 * heightOf(nearest)),
    );
    levels.push([...levels.at(-1)!, ...level]);
  }
  return levels;
}

type Parts = [before: Blob[], above: Blob[], below: Blob[]];

/** The writing around a level stroke that stands free, ends the line, and has `base` on one side of it. */
function partsOf(blobs: readonly Blob[], base: readonly Blob[], textHeightPx: number): Parts | undefined {
  const isDigit = (blob: Blob): boolean => heightOf(blob) > 0.3 * Math.max(textHeightPx, widthOf(blob));
  for (const bar of blobs.toSorted((a, b) => b.right - a.right)) {
    if (widthOf(bar) < Math.max(0.5 * textHeightPx, 2.5 * heightOf(bar))) continue;
    const over = without(blobs, [bar]).filter(
      (blob) => centreX(blob) > bar.left && (isDigit(blob) || blob.left > bar.left),
    );
    const above = over.filter((blob) => centreY(blob) < centreY(bar));
    const sides = [above, without(over, above)];
    const isClose = (blob: Blob): boolean =>
      isDigit(blob) &&
      overlapX(blob, bar) > 0 &&
      overlapY(blob, bar) > -0.8 * textHeightPx &&
      overlapY(blob, bar) < heightOf(bar);
    if (sides.every((side) => side.some(isClose)) && over.some((blob) => base.includes(blob)))
      return [without(blobs, [bar, ...over]), above, sides[1]!];
  }
  return undefined;
}

/** Reads a fraction's parts one by one, each larger than when they are read together. */
async function readParts([before, above, below]: Parts, textHeightPx: number, { readers }: Desk): Promise<Candidate> {
  const read = (blobs: Blob[], form: Form): Promise<Candidate> => readWriting({ blobs, form, textHeightPx }, readers);
  const whole = before.length > 0 ? await read(before, 'lead') : { text: '=', probability: 1 };
  const [top, bottom] = [await read(above, 'digits'), await read(below, 'digits')];
  return {
    text: `${whole.text.slice(1)} ${top.text}/${bottom.text}`.trim(),
    probability: whole.probability * top.probability * bottom.probability,
  };
}

/**
 * A handwritten fraction is taller than its line, so what lies on the line may be only a part of it.
 * Reads that part together with the ink above and below, and returns a fraction if one is there.
 */
export async function readStacked(
  blobs: Blob[],
  { form, ...place }: { form: Form; textHeightPx: number },
  desk: Desk,
): Promise<Answer | undefined> {
  const textHeightPx = Math.min(
    1.6 * place.textHeightPx,
    Math.max(place.textHeightPx, penHeightOf(blobs, place.textHeightPx)),
  );
  const readings: Answer[] = [];
  for (const above of levelsBeyond(blobs, -1, textHeightPx, desk)) {
    for (const below of levelsBeyond(blobs, 1, textHeightPx, desk)) {
      const all = [...blobs, ...above, ...below];
      const heightPx = heightOf(unite(all));
      if (heightPx < 1.4 * place.textHeightPx || heightPx > 5 * textHeightPx) continue;
      const reading = await readWriting({ blobs: all, form, textHeightPx, onlyIf: HAS_FRACTION }, desk.readers);
      const parts = partsOf(all, blobs, textHeightPx);
      if (reading.text.includes('/') && reading.probability > (parts ? BEYOND_DOUBT : PLAUSIBLE))
        readings.push({ ...reading, blobs: all });
      else if (parts && form === 'result' && parts[0].length === 0) readings.push({ ...reading, blobs: all });
      else if (parts) readings.push({ ...weigh(await readParts(parts, textHeightPx, desk), reading), blobs: all });
    }
  }
  return cheapest(readings, (reading) => -reading.probability);
}
