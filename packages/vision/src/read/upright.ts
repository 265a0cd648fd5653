import { addRotation, type Rotation, WHOLE_BOX } from '@notebook/domain';
import type { FlatPage } from '../flatten/index.ts';
import { INK_BELOW, isLikeCharacter } from '../flatten/text-height.ts';
import { findBlobs } from '../image/blobs.ts';
import { channelOf, type Raster, toRaster, toSharp } from '../image/raster.ts';
import { centredIn, grow, heightOf, type Rect, toRect, unite } from '../image/rects.ts';
import { cheapest, sampleOf, sum } from '../lists.ts';
import { cutStrip } from './strip.ts';
import type { Ocr, Reading } from './types.ts';

const SAMPLES = { tried: 100, read: 6, reachEms: 4 };
const CONFIDENT = 0.85;
/** Chinese that lies on its side gives a few sure characters, so only this many spare a page the other turns. */
const PLAINLY_LEGIBLE = 15;
const TELLING = /^[\p{Letter}\d]$/u;
/** These are still characters when upside down, or are what a stray stroke is read as. */
const AMBIGUOUS = /^[015689EHILNOSTXZbdilnopqsuxz一二三十口日田中]$/;

function legibilityOf({ text, probability }: Reading): number {
  if (probability < CONFIDENT) return -0.2;
  return AMBIGUOUS.test(text) ? 0.1 : Number(TELLING.test(text));
}

/** Whether so much was read with confidence that the page must be the right way up. */
export function readsUpright(characters: readonly Reading[]): boolean {
  const telling = characters.filter(({ text }) => TELLING.test(text));
  return sum(characters, legibilityOf) >= Math.max(PLAINLY_LEGIBLE, 0.2 * telling.length);
}

/** The stretches where characters stand most plainly in a row. The network's lines would cost a pass for each turn. */
function samplesOf(page: Raster): Rect[] {
  const characters = findBlobs(page, INK_BELOW, 6).filter(isLikeCharacter);
  const rows = sampleOf(characters, SAMPLES.tried)
    .map((blob) => centredIn(grow(blob, SAMPLES.reachEms * heightOf(blob), -0.2 * heightOf(blob)), characters))
    .sort((a, b) => b.length - a.length);
  const samples: Rect[] = [];
  for (const row of rows.map(unite)) if (!centredIn(row, samples)[0]) samples.push(grow(row, heightOf(row) / 8));
  return samples.slice(0, SAMPLES.read);
}

/** Reads samples of the page each way up, and gives the turn at which they read best. */
export async function findUprightTurn({ even, isSideways }: FlatPage, ocr: Ocr): Promise<Rotation> {
  const legibility: Record<Rotation, number> = { 0: 0, 90: 0, 180: 0, 270: 0 };
  for (const axis of [0, 90] as const) {
    const image = await toRaster(toSharp(await channelOf(even, 'green')).rotate(axis), 1);
    const strips = samplesOf(image).map((sample) => cutStrip(image, sample, 1, 32));
    for (const rotation of [axis, addRotation(axis, 180)]) {
      const read = await Promise.all(strips.map((strip) => ocr.recognise(strip, toRect(WHOLE_BOX, strip))));
      legibility[rotation] = sum(read.flat(), legibilityOf);
      for (const strip of strips) strip.data.reverse();
    }
  }
  // Most photos are upright, so another turn has to read clearly better.
  const best = cheapest([90, 180, 270] as const, (rotation) => -legibility[rotation])!;
  return legibility[best] > (isSideways ? 1 : 1.5) * Math.max(0, legibility[0]) + 1 ? best : 0;
}
