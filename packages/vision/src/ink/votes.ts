import { HANDWRITING, PRINT, type Reading } from './network.ts';
import { dilate, forEachBlob } from './plane.ts';

const VISIBLE = 28;
const SOLID = 80;
const HUE_STEPS = 7;
const GREY_HUE = (HUE_STEPS ** 2 - 1) / 2;
const DARKNESS_STEPS = 6;
/** A colour seen on fewer pixels than this says little. */
const FEW_PIXELS = 60;
/** Handwriting to print, on a usual page. */
const USUAL_ODDS = 0.3;
/** Votes come from the network's own answers, so they count for only a fraction of independent evidence. */
const COLOUR_WEIGHT = 0.33;
const STROKE_WEIGHT = 0.4;
/** Real handwriting is a little further from the training pages than real print is. */
const LEAN_TO_HANDWRITING = 1.5;

/** How much of a group of pixels the network took for handwriting alone, and how much for print. */
class Tally {
  private readonly written: Float32Array;
  private readonly printed: Float32Array;

  constructor(
    private readonly ink: Uint8Array,
    groups: number,
  ) {
    this.written = new Float32Array(groups);
    this.printed = new Float32Array(groups);
  }

  add(group: number, pixel: number): void {
    const print = this.ink[pixel * 3 + PRINT]! / 255;
    this.written[group]! += (this.ink[pixel * 3 + HANDWRITING]! / 255) * (1 - print);
    this.printed[group]! += print;
  }

  /** The odds on handwriting in `group`, each side given a start. */
  odds(group: number, writtenStart: number, printedStart: number): number {
    return (writtenStart + this.written[group]!) / (printedStart + this.printed[group]!);
  }
}

/** Multiplies a pixel's odds of being handwriting rather than print. Its chance of being both stays as it is. */
function sway(ink: Uint8Array, pixel: number, factor: number): void {
  const at = pixel * 3;
  const both = Math.max(0, ink[at + HANDWRITING]! + ink[at + PRINT]! - 255);
  const written = ink[at + HANDWRITING]! - both;
  const printed = ink[at + PRINT]! - both;
  const print = Math.round((written + printed) / (1 + (factor * (written + 0.3)) / (printed + 0.3)));
  ink[at + PRINT] = both + print;
  ink[at + HANDWRITING] = both + written + printed - print;
}

/** A page has few inks: if nearly all its blue or pale grey is handwriting, so is the rest. */
function voteByColour({ page: { data }, darkness, ink }: Reading, visible: Int32Array): void {
  const cores = dilate(darkness, 1).data;
  const step = (tinge: number): number => Math.max(0, Math.min(HUE_STEPS - 1, Math.floor(HUE_STEPS * (0.5 + tinge))));
  const colours = visible.map((pixel) => {
    const green = data[pixel * 3 + 1]!;
    const depth = darkness.data[pixel]! + 20;
    const hue = step((data[pixel * 3]! - green) / depth) * HUE_STEPS + step((data[pixel * 3 + 2]! - green) / depth);
    return hue * DARKNESS_STEPS + ((cores[pixel]! * DARKNESS_STEPS) >> 8);
  });
  const length = HUE_STEPS ** 2 * DARKNESS_STEPS;
  const tally = new Tally(ink.data, length);
  for (let i = 0; i < visible.length; i++) tally.add(colours[i]!, visible[i]!);
  const factors = Float32Array.from({ length }, (_, colour) => {
    const surprise = tally.odds(colour, FEW_PIXELS * USUAL_ODDS, FEW_PIXELS) / USUAL_ODDS;
    const isColouredPen = surprise > 1 && Math.floor(colour / DARKNESS_STEPS) !== GREY_HUE;
    return surprise ** (COLOUR_WEIGHT * (isColouredPen ? 2 : 1)) * LEAN_TO_HANDWRITING;
  });
  for (let i = 0; i < visible.length; i++) sway(ink.data, visible[i]!, factors[colours[i]!]!);
}

/** Connected ink is usually all of one kind. */
function voteByStroke({ darkness, ink }: Reading, visible: Int32Array): void {
  const solid = new Uint8Array(darkness.data.length);
  for (const pixel of visible) if (darkness.data[pixel]! > SOLID) solid[pixel] = 1;
  const tally = new Tally(ink.data, visible.length);
  let stroke = 0;
  forEachBlob(solid, darkness.width, (pixels) => {
    for (const pixel of pixels) tally.add(stroke, pixel);
    const factor = Math.max(0.02, Math.min(50, tally.odds(stroke++, 1, 1))) ** STROKE_WEIGHT;
    for (const pixel of pixels) sway(ink.data, pixel, factor);
  });
}

/** Lets what the network is sure of decide what it is not. It sees a few characters at a time; this sees the page. */
export function settleDoubts(reading: Reading): void {
  const { data } = reading.darkness;
  const visible = new Int32Array(data.length);
  let count = 0;
  for (let pixel = 0; pixel < data.length; pixel++) if (data[pixel]! >= VISIBLE) visible[count++] = pixel;
  for (const vote of [voteByColour, voteByStroke]) vote(reading, visible.subarray(0, count));
}
