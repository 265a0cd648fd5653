import { HANDWRITING, type Look, PRINT } from './network.ts';

export const VISIBLE = 28;
/** Handwriting to print, on a usual page. */
const USUAL_ODDS = 0.3;

/** How many times likelier than usual handwriting is, given these votes and `start` imagined ones. */
export const surprise = (written: number, printed: number, start: number): number =>
  (written / USUAL_ODDS + start) / (printed + start);

/** A page's visible pixels, with the odds that each is handwriting alone rather than print alone. */
export class Doubts {
  readonly darkness: Uint8Array;
  readonly pixels: Int32Array;
  readonly odds: Float32Array;

  constructor(private readonly look: Look) {
    const { page, ink, inked } = look;
    const { data, width } = page;
    this.darkness = new Uint8Array(width * page.height);
    const [pixels, odds] = [new Int32Array(inked.length), new Float32Array(inked.length)];
    let count = 0;
    for (let i = 0; i < inked.length; i++) {
      const at = inked[i]!;
      this.darkness[at] = 255 - Math.min(data[at * 3]!, data[at * 3 + 1]!, data[at * 3 + 2]!);
      if (this.darkness[at]! <= VISIBLE || at <= width || at + width + 1 >= this.darkness.length) continue;
      const both = this.bothAt(at);
      odds[count] = (ink.data[at * 3 + HANDWRITING]! - both + 0.5) / (ink.data[at * 3 + PRINT]! - both + 0.5);
      pixels[count++] = at;
    }
    this.pixels = pixels.subarray(0, count);
    this.odds = odds.subarray(0, count);
  }

  /** The chance of print under a pen stroke, which no vote changes. */
  private bothAt(at: number): number {
    const { data } = this.look.ink;
    return Math.max(0, data[at * 3 + HANDWRITING]! + data[at * 3 + PRINT]! - 255);
  }

  /** Sways each pixel by the others of its group. `swayOf` is given how many of them are surely written and printed. */
  vote(groups: Int32Array, count: number, swayOf: (written: number, printed: number) => number): void {
    const { odds } = this;
    const [written, printed] = [new Float32Array(count), new Float32Array(count)];
    for (let i = 0; i < odds.length; i++) {
      const print = 1 / (1 + odds[i]!);
      written[groups[i]!]! += (1 - print) * (1 - print);
      printed[groups[i]!]! += print * print;
    }
    const sways = written.map((votes, group) => swayOf(votes, printed[group]!));
    for (let i = 0; i < odds.length; i++) odds[i]! *= sways[groups[i]!]!;
  }

  settle(): void {
    const { data } = this.look.ink;
    for (let i = 0; i < this.pixels.length; i++) {
      const at = this.pixels[i]!;
      const both = this.bothAt(at);
      const either = data[at * 3 + HANDWRITING]! + data[at * 3 + PRINT]! - 2 * both;
      const print = Math.round(either / (1 + this.odds[i]!));
      data[at * 3 + PRINT] = both + print;
      data[at * 3 + HANDWRITING] = both + either - print;
    }
  }
}
