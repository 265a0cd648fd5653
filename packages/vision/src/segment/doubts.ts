import { clamp } from '@notebook/domain';
import { HANDWRITING, type Look, PRINT } from './network.ts';

const VISIBLE = 28;
/** Handwriting to print, on a usual page. On a fuller one, a colour's being mostly written says less. */
const USUAL_ODDS = 0.3;
export const [BLACK, RED, BLUE, PENS] = [0, 1, 2, 3];
const LEAST_TINGE = { red: 0.2, blue: 0.1 };
/** No print lies under a pen that is this red, since print would take the red light too. */
const CLEAR_RED = 0.55;

/** A page's visible pixels, with the odds that each is handwriting alone rather than print alone, and its colour. */
export class Doubts {
  readonly darkness: Uint8Array;
  readonly pixels: Int32Array;
  readonly odds: Float32Array;
  /** How much more red light gets through the ink than other light, as a share of its darkness. */
  readonly redness: Float32Array;
  /** Pencil counts as black. */
  readonly pens: Uint8Array;
  readonly pageOdds: number;

  constructor(private readonly look: Look) {
    const { page, ink, inked } = look;
    const { data, width } = page;
    const darkness = new Uint8Array(width * page.height);
    const pixels = new Int32Array(inked.length);
    let count = 0;
    for (let i = 0; i < inked.length; i++) {
      const at = inked[i]!;
      darkness[at] = 255 - Math.min(data[at * 3]!, data[at * 3 + 1]!, data[at * 3 + 2]!);
      if (darkness[at]! > VISIBLE && at > width && at + width + 1 < darkness.length) pixels[count++] = at;
    }
    [this.darkness, this.pixels, this.pens] = [darkness, pixels.subarray(0, count), new Uint8Array(count)];
    [this.odds, this.redness] = [new Float32Array(count), new Float32Array(count)];

    // A camera keeps colour at half its resolution, so a pixel is judged with the four beside it.
    const taken = (at: number): number =>
      5 * (255 + VISIBLE) - data[at]! - data[at - 3]! - data[at + 3]! - data[at - 3 * width]! - data[at + 3 * width]!;
    let printed = 1;
    for (let i = 0; i < count; i++) {
      const at = pixels[i]! * 3;
      const red = taken(at);
      const green = taken(at + 1);
      const blue = taken(at + 2);
      // Brown print and orange stains take more blue than green, as red ink does not.
      this.redness[i] = (green - red - Math.max(0, blue - green)) / Math.max(red, green, blue);
      const blueness = (red - blue) / Math.max(red, green, blue);
      if (this.redness[i]! > LEAST_TINGE.red) this.pens[i] = RED;
      else this.pens[i] = blueness > LEAST_TINGE.blue ? BLUE : BLACK;
      if (this.redness[i]! > CLEAR_RED) ink.data[at + PRINT]! -= this.bothAt(at);
      const both = this.bothAt(at);
      this.odds[i] = (ink.data[at + HANDWRITING]! - both + 0.5) / (ink.data[at + PRINT]! - both + 0.5);
      printed += 1 / (1 + this.odds[i]!);
    }
    this.pageOdds = clamp(count / printed - 1, USUAL_ODDS, 1);
  }

  /** The chance of print under a pen stroke, which no vote changes. */
  private bothAt(at: number): number {
    const { data } = this.look.ink;
    return Math.max(0, data[at + HANDWRITING]! + data[at + PRINT]! - 255);
  }

  /** Sways each pixel by its group, unless that is -1. `swayOf` is given how much of it is surely written and printed. */
  vote(groups: Int32Array, count: number, swayOf: (written: number, printed: number) => number): void {
    const { odds } = this;
    const [written, printed] = [new Float32Array(count), new Float32Array(count)];
    for (let i = 0; i < odds.length; i++) {
      if (groups[i]! < 0) continue;
      const print = 1 / (1 + odds[i]!);
      written[groups[i]!]! += (1 - print) * (1 - print);
      printed[groups[i]!]! += print * print;
    }
    const sways = written.map((votes, group) => swayOf(votes, printed[group]!));
    for (let i = 0; i < odds.length; i++) if (groups[i]! >= 0) odds[i]! *= sways[groups[i]!]!;
  }

  settle(): void {
    const { data } = this.look.ink;
    for (let i = 0; i < this.pixels.length; i++) {
      const at = this.pixels[i]! * 3;
      const both = this.bothAt(at);
      const either = data[at + HANDWRITING]! + data[at + PRINT]! - 2 * both;
      const print = Math.round(either / (1 + this.odds[i]!));
      data[at + PRINT] = both + print;
      data[at + HANDWRITING] = both + either - print;
    }
  }
}
