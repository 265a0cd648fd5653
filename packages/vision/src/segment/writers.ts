import { forEachBlob } from '../image/plane.ts';
import { HANDWRITING, LIKELY, type Look } from './network.ts';

/** A pen is red or blue where one colour of light gets through it this much more than the others. */
const LEAST_TINGE = 0.25;
/** How much the other strokes of a pen count beside a stroke's own look. */
const PEN_WEIGHT = 0.7;
const [BLACK, RED, BLUE] = [1, 2, 3];

const logOdds = (votes: number, pixels: number): number => Math.log((votes + 2 * pixels) / (257 * pixels - votes));

/** Gives each whole stroke to the pupil or the marker. Each of them mostly keeps to a pen of their own. */
export function settleWriters({ page: { data, width }, ink, inked, byMarker }: Look): void {
  const written = inked.filter((at) => ink.data[at * 3 + HANDWRITING]! > LIKELY / 2);
  // A camera keeps colour at half its resolution, so a pixel is judged with the four beside it.
  const row = width * 3;
  const darkness = (at: number): number =>
    at < row || at + row >= data.length
      ? 255 - data[at]!
      : 255 - (data[at]! + data[at - 3]! + data[at + 3]! + data[at - row]! + data[at + row]!) / 5;
  const pens = written.map((at) => {
    const red = darkness(at * 3);
    const green = darkness(at * 3 + 1);
    if (red < (1 - LEAST_TINGE) * green) return RED;
    return darkness(at * 3 + 2) < (1 - LEAST_TINGE) * red ? BLUE : BLACK;
  });

  const mask = new Uint8Array(byMarker.length);
  for (const pen of [BLACK, BLUE, RED]) {
    const own = written.filter((_, i) => pens[i] === pen);
    const votesOf = (pixels: Int32Array): number => pixels.reduce((total, at) => total + byMarker[at]!, 0);
    const lean = PEN_WEIGHT * logOdds(votesOf(own), own.length);
    for (let i = 0; i < own.length; i++) mask[own[i]!] = 1;
    const settle = (stroke: Int32Array): void => {
      const writer = lean + logOdds(votesOf(stroke), stroke.length) > 0 ? 255 : 0;
      for (let i = 0; i < stroke.length; i++) byMarker[stroke[i]!] = writer;
    };
    forEachBlob(mask, width, settle, own);
  }
}
