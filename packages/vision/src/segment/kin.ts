import { clamp } from '@notebook/domain';
import { forEachBlob } from '../image/plane.ts';
import { type Doubts, RED } from './doubts.ts';
import { cellOf, LIKELY, type Look } from './network.ts';

const SOLID = 80;
const FEWEST_PIXELS = 10;
/** A stroke of this many pixels has a whole vote. */
const FULL_PIXELS = 60;
const MOST_VOTERS = 800;
/** How far strokes of one ink differ: in tinge, in darkness, and in the logarithm of their width. */
const SPREAD = { tinge: 0.025, darkness: 10, width: 0.1 };
const WEIGHTS = { kin: 0.8, own: 0.5 };
/** So that a plain answer stays one where it touches a table, and a plain rule where it is written on. */
const MOST_SWAY = 20;

interface Stroke {
  pixels: Int32Array;
  /** Redness, blueness, darkness and width, each counted in its spread. */
  traits: number[];
  /** The share of it that seems printed. */
  print: number;
}

function findStrokes({ darkness, pixels, odds, pens }: Doubts, { page: { data, width } }: Look): Stroke[] {
  const [solid, printed] = [new Uint8Array(darkness.length), new Uint8Array(darkness.length)];
  for (let i = 0; i < pixels.length; i++) {
    const at = pixels[i]!;
    printed[at] = 255.5 / (1 + odds[i]!);
    // Red is settled by its colour, and crosses everything.
    if (darkness[at]! > SOLID && pens[i] !== RED) solid[at] = 1;
  }
  const strokes: Stroke[] = [];
  const measure = (stroke: Int32Array): void => {
    if (stroke.length < FEWEST_PIXELS) return;
    let [redness, blueness, mass, squares, outline, print] = [0, 0, 0, 0, 0, 0];
    for (let i = 0; i < stroke.length; i++) {
      const at = stroke[i]!;
      const dark = darkness[at]!;
      redness += data[at * 3]! - data[at * 3 + 1]!;
      blueness += data[at * 3 + 2]! - data[at * 3]!;
      mass += dark;
      squares += dark * dark;
      outline += Math.abs(darkness[at - 1]! - dark) + Math.abs(darkness[at + 1]! - dark);
      outline += Math.abs(darkness[at - width]! - dark) + Math.abs(darkness[at + width]! - dark);
      print += printed[at]!;
    }
    const tinges = [redness, blueness].map((tinge) => tinge / mass / SPREAD.tinge);
    const traits = [...tinges, squares / mass / SPREAD.darkness, Math.log(mass / (outline + 1)) / SPREAD.width];
    strokes.push({ pixels: stroke.slice(), traits, print: print / 255 / stroke.length });
  };
  forEachBlob(solid, width, measure, pixels);
  return strokes;
}

/** A connected stroke is usually all of one kind, and of the same kind as the others of its colour and width. */
export function voteByKin(doubts: Doubts, look: Look): void {
  const { darkness, pixels, odds } = doubts;
  const { width } = look.page;
  const strokes = findStrokes(doubts, look);
  const voters = strokes.filter((_, i) => i % Math.ceil(strokes.length / MOST_VOTERS) === 0);
  const sways = new Float32Array(darkness.length);
  for (const stroke of strokes.filter(({ print }) => print < 0.99)) {
    let [written, printed] = [0, 0];
    for (const other of voters) {
      let apart = 0;
      for (let i = 0; i < stroke.traits.length; i++) {
        const difference = stroke.traits[i]! - other.traits[i]!;
        apart += difference * difference;
      }
      if (apart > 9 || other === stroke) continue;
      const say = Math.min(1, other.pixels.length / FULL_PIXELS) * Math.exp(-apart / 2);
      written += say * (1 - other.print) * (1 - other.print);
      printed += say * other.print * other.print;
    }
    const own = (1.02 - stroke.print) / (0.02 + stroke.print);
    const sway = clamp(
      doubts.surprise(written, printed, 0.3) ** WEIGHTS.kin * own ** WEIGHTS.own,
      1 / MOST_SWAY,
      MOST_SWAY,
    );
    for (let i = 0; i < stroke.pixels.length; i++) sways[stroke.pixels[i]!] = sway;
  }
  for (let i = 0; i < pixels.length; i++) {
    const at = pixels[i]!;
    // A stroke's soft edge goes with it.
    const sway =
      darkness[at]! > SOLID ? sways[at] : sways[at - 1] || sways[at + 1] || sways[at - width] || sways[at + width];
    // What is drawn on a figure touches it, so there a stroke's being mostly print says nothing of its parts.
    if (sway && (sway > 1 || look.maps.figure.data[cellOf(look, at)]! < LIKELY)) odds[i]! *= sway;
  }
}
