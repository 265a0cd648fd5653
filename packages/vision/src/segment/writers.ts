import { clamp } from '@notebook/domain';
import { groupsIn } from '../image/blobs.ts';
import { type Doubts, RED } from './doubts.ts';
import { HANDWRITING, LIKELY, type Look } from './network.ts';

/** How much the other strokes of a pen count beside a stroke's own look. */
const PEN_WEIGHT = 0.7;
/** The network is unsure of red in a dim photo, so redness adds this many times itself to the log odds. */
const RED_WEIGHT = 30;
/** A thin or dull red stroke is never plainly red at one pixel, but is at least this red on the whole. */
const DULL_RED = 0.06;

const logOdds = (votes: number, pixels: number): number => Math.log((votes + 2 * pixels) / (257 * pixels - votes));

/** Gives each whole stroke to the pupil or the marker. Each of them mostly keeps to a pen of their own. */
export function settleWriters({ pixels, pens, redness }: Doubts, { page: { width }, ink, byMarker }: Look): void {
  const [mask, tinges] = [new Uint8Array(byMarker.length), new Int8Array(byMarker.length)];
  const red = { votes: 0, count: 0 };
  const other = { ...red };
  const strokes: { pixels: Int32Array; look: number; pen: typeof red }[] = [];
  for (let i = 0; i < pixels.length; i++) tinges[pixels[i]!] = 100 * clamp(redness[i]!, -1, 1);
  // Red is taken apart from the rest first, since marks cross answers.
  for (const takesRed of [true, false]) {
    for (let i = 0; i < pixels.length; i++) {
      const at = pixels[i]!;
      const isRed = pens[i] === RED || (redness[i]! > DULL_RED && byMarker[at]! > LIKELY);
      if (isRed === takesRed && ink.data[at * 3 + HANDWRITING]! > LIKELY / 2) mask[at] = 1;
    }
    for (const stroke of groupsIn(mask, width)) {
      const total = (values: Uint8Array | Int8Array): number => stroke.reduce((sum, at) => sum + values[at]!, 0);
      const [votes, redder] = [total(byMarker), Math.max(0, total(tinges) / stroke.length / 100 - DULL_RED)];
      const pen = redder ? red : other;
      pen.votes += votes;
      pen.count += stroke.length;
      strokes.push({ pixels: stroke, look: logOdds(votes, stroke.length) + RED_WEIGHT * redder, pen });
    }
  }
  for (const { pixels, look, pen } of strokes) {
    const writer = PEN_WEIGHT * logOdds(pen.votes, pen.count) + look > 0 ? 255 : 0;
    for (let i = 0; i < pixels.length; i++) byMarker[pixels[i]!] = writer;
  }
}
