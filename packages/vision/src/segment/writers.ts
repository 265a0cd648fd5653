import { clamp } from '@notebook/domain';
import { forEachBlob } from '../image/plane.ts';
import { sum } from '../lists.ts';
import { type Doubts, RED } from './doubts.ts';
import { HANDWRITING, LIKELY, type Look } from './network.ts';

/** How much the other strokes of a pen count beside a stroke's own look. */
const PEN_WEIGHT = 0.7;
/** A thin or dull red stroke is never plainly red at one pixel, but is at least this red on the whole. */
const DULL_RED = 0.09;

const logOdds = (votes: number, pixels: number): number => Math.log((votes + 2 * pixels) / (257 * pixels - votes));

/** Gives each whole stroke to the pupil or the marker. Each of them mostly keeps to a pen of their own. */
export function settleWriters({ pixels, pens, redness }: Doubts, { page: { width }, ink, byMarker }: Look): void {
  const [mask, tinges] = [new Uint8Array(byMarker.length), new Int8Array(byMarker.length)];
  const strokes: { pixels: Int32Array; votes: number; isRed: boolean }[] = [];
  const measure = (stroke: Int32Array): void => {
    let [votes, tinge] = [0, 0];
    for (let i = 0; i < stroke.length; i++) {
      votes += byMarker[stroke[i]!]!;
      tinge += tinges[stroke[i]!]!;
    }
    strokes.push({ pixels: stroke.slice(), votes, isRed: tinge > 100 * DULL_RED * stroke.length });
  };
  // Plain red is taken apart from the rest first, since marks cross answers.
  for (const isRed of [true, false]) {
    for (let i = 0; i < pixels.length; i++) {
      if ((pens[i] === RED) !== isRed || ink.data[pixels[i]! * 3 + HANDWRITING]! <= LIKELY / 2) continue;
      mask[pixels[i]!] = 1;
      tinges[pixels[i]!] = 100 * clamp(redness[i]!, -1, 1);
    }
    forEachBlob(mask, width, measure, pixels);
  }
  for (const isRed of [true, false]) {
    const pen = strokes.filter((stroke) => stroke.isRed === isRed);
    const lean =
      PEN_WEIGHT *
      logOdds(
        sum(pen, ({ votes }) => votes),
        sum(pen, ({ pixels }) => pixels.length),
      );
    for (const { pixels, votes } of pen) {
      const writer = lean + logOdds(votes, pixels.length) > 0 ? 255 : 0;
      for (let i = 0; i < pixels.length; i++) byMarker[pixels[i]!] = writer;
    }
  }
}
