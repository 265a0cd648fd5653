import type { Point } from '@notebook/domain';

const ROWS_PER_CHARACTER = 10;

/** Dots of ink, which fall into sharp rows when seen along their lines. */
export class Rows {
  private readonly xs: Float32Array;
  private readonly ys: Float32Array;
  private readonly counts: Float32Array;
  private readonly length: number;
  readonly centre: Point = { x: 0, y: 0 };

  constructor(
    dots: readonly Point[],
    characterPx: number,
    private readonly mostSlope: number,
  ) {
    const rowPx = characterPx / ROWS_PER_CHARACTER;
    for (const { x, y } of dots) {
      this.centre.x += x / dots.length;
      this.centre.y += y / dots.length;
    }
    this.xs = new Float32Array(dots.length);
    this.ys = new Float32Array(dots.length);
    let [across, down] = [1, 1];
    for (let i = 0; i < dots.length; i++) {
      this.xs[i] = (dots[i]!.x - this.centre.x) / rowPx;
      this.ys[i] = (dots[i]!.y - this.centre.y) / rowPx;
      across = Math.max(across, Math.abs(this.xs[i]!));
      down = Math.max(down, Math.abs(this.ys[i]!));
    }
    this.length = 2 * across;
    this.counts = new Float32Array(2 * Math.ceil(down + this.mostSlope * across) + 12);
  }

  sharpness(slope: number): number {
    const { xs, ys, counts } = this;
    counts.fill(0);
    for (let i = 0, middle = counts.length / 2; i < xs.length; i++) {
      const y = ys[i]! - slope * xs[i]! + middle;
      const row = y | 0;
      counts[row]! += row + 1 - y;
      counts[row + 1]! += y - row;
    }
    let total = 0;
    for (let y = 3; y < counts.length; y++) {
      const step = counts[y]! + counts[y - 1]! - counts[y - 2]! - counts[y - 3]!;
      total += step * step;
    }
    return total;
  }

  /** The slope along which the rows are sharpest, and how many times sharper they are there than on average. */
  sharpest(): { slope: number; prominence: number } {
    const steps = Math.max(4, Math.ceil((this.mostSlope * this.length) / 3));
    const found = Array.from({ length: 2 * steps + 1 }, (_, i) => this.sharpness(this.mostSlope * (i / steps - 1)));
    const peak = Math.max(...found);
    const best = found.indexOf(peak);
    const [before, after] = [found[best - 1], found[best + 1]];
    if (before === undefined || after === undefined) return { slope: 0, prominence: 1 };
    const between = (after - before) / (2 * (2 * peak - before - after));
    const mean = found.reduce((total, one) => total + one) / found.length;
    return { slope: this.mostSlope * ((best + between) / steps - 1), prominence: peak / mean };
  }
}
