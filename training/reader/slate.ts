import type { Track } from '../../packages/vision/src/read/writing/alphabet.ts';
import { Coverage } from '../synth/coverage.ts';
import type { Point } from '../synth/geometry.ts';

const SLATE_WIDTH_PX = 640;
const SLATE_HEIGHT_PX = 200;
export const MIDDLE_PX = SLATE_HEIGHT_PX / 2 + 10;

export interface Label {
  symbol: string;
  track: Track;
  x: number;
}

/** A character of a font, with its top left measured from where it stands on the baseline. */
export interface Stamp {
  ink: Uint8Array;
  width: number;
  height: number;
  left: number;
  top: number;
  advance: number;
}

/** The paper of one training line. It knows what was written on it, and how far the ink reaches. */
export class Slate extends Coverage {
  labels: Label[] = [];
  /** Scales the darkness of pen strokes. */
  strength = 1;
  /** Scales their width. */
  boldness = 1;
  inked = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  constructor() {
    super(SLATE_WIDTH_PX, SLATE_HEIGHT_PX);
  }

  wipe(): void {
    this.data.fill(0);
    this.labels = [];
    this.inked = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  }

  override segment(from: Point, to: Point, radiusPx: number, pressure: number): void {
    super.segment(from, to, radiusPx * this.boldness, pressure * this.strength);
    this.reach(from[0] - radiusPx, from[1] - radiusPx, from[0] + radiusPx, from[1] + radiusPx);
  }

  stamp({ ink, width, height, ...offset }: Stamp, [x, baseline]: Point): void {
    const [left, top] = [Math.round(x + offset.left), Math.round(baseline + offset.top)];
    if (left < 0 || left + width > this.width) return;
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        const at = (top + row) * this.width + left + column;
        this.data[at] = Math.max(this.data[at]!, ink[row * width + column]!);
      }
    }
    this.reach(left, top, left + width, top + height);
  }

  private reach(left: number, top: number, right: number, bottom: number): void {
    const { inked } = this;
    inked.left = Math.min(inked.left, left);
    inked.top = Math.min(inked.top, top);
    inked.right = Math.max(inked.right, right);
    inked.bottom = Math.max(inked.bottom, bottom);
  }
}
