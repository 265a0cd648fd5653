import { addRotation, type Rotation } from '@notebook/domain';
import { type Raster, turn } from '../image/raster.ts';
import { heightOf, widthOf } from '../image/rects.ts';
import { type Ocr, type Region, sliceRegion } from './ocr/index.ts';
import type { Reading } from './types.ts';

const SAMPLE_LINES = 8;
/** How much of a line is read, in line heights. */
const SAMPLE_LENGTH = 7;
const LEGIBLE = 0.85;
/** A legibility that text never reaches the wrong way up. */
const PLAINLY_LEGIBLE = 5;
/** These are still characters when upside down, or are what a stray stroke is read as. */
const AMBIGUOUS = /[015689EHILNOSTXZbdilnopqsuxz一二三十口日田中]/;

function legibilityOf(characters: readonly Reading[]): number {
  let total = 0;
  for (const { text, probability } of characters) {
    if (probability < LEGIBLE) total -= 0.2;
    else if (/^[\p{Letter}\d]$/u.test(text)) total += AMBIGUOUS.test(text) ? 0.1 : 1;
  }
  return total;
}

/** Whether so much was read with confidence that the page must be the right way up. */
export function readsUpright(characters: readonly Reading[]): boolean {
  return legibilityOf(characters) >= Math.max(PLAINLY_LEGIBLE, 0.25 * characters.length);
}

/** Reads the page's longest lines each way up, and gives the turn at which they read best. */
export async function findUprightTurn(
  page: Raster,
  textHeightPx: number,
  ocr: Ocr,
  signal: AbortSignal,
): Promise<Rotation> {
  let best = { rotation: 0 as Rotation, legibility: 0 };
  for (const axis of [0, 90] as const) {
    let image = await turn(page, axis);
    let regions = (await ocr.detect(image, textHeightPx, signal))
      .filter((line) => widthOf(line) > 1.3 * heightOf(line))
      .sort((a, b) => widthOf(b) - widthOf(a))
      .slice(0, SAMPLE_LINES)
      .map((line) => sliceRegion(line, line.left, Math.min(line.right, line.left + SAMPLE_LENGTH * heightOf(line))));
    for (const rotation of [axis, addRotation(axis, 180)]) {
      if (rotation !== axis) {
        image = await turn(image, 180);
        regions = regions.map((region) => upsideDown(region, image));
      }
      const characters: Reading[] = [];
      for (const region of regions) {
        characters.push(...(await ocr.recognise(image, [region], { signal }))[0]!.characters);
        if (rotation === 0 && readsUpright(characters)) return 0;
      }
      // Most photos are upright, so another turn has to read clearly better.
      const legibility = rotation ? legibilityOf(characters) : 1.5 * Math.max(0, legibilityOf(characters)) + 1;
      if (legibility > best.legibility) best = { rotation, legibility };
    }
  }
  return best.rotation;
}

function upsideDown({ left, top, right, bottom, slope }: Region, { width, height }: Raster): Region {
  return { left: width - right, top: height - bottom, right: width - left, bottom: height - top, slope };
}
