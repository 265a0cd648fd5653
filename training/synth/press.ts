import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { type Box, bounds, type Point, path, type Stroke } from './geometry.ts';

export interface Typeface {
  hanzi: string;
  latin: string;
  emPx: number;
  bold?: boolean;
  /** Sets Latin letters in italics, as variables are. */
  italic?: boolean;
  colour?: string;
}

export interface Rule {
  widthPx?: number;
  dash?: number[];
  colour?: string;
}

const RUNS = /[A-Za-z]+|[ -@[-~]+|[^ -~]+/gu;

/** The printed layer of a page. */
export class Press {
  readonly context: SKRSContext2D;

  constructor(
    readonly width: number,
    readonly height: number,
    public face: Typeface,
    readonly ruleWidthPx: number,
  ) {
    this.context = createCanvas(width, height).getContext('2d');
    this.context.fillStyle = 'white';
    this.context.fillRect(0, 0, width, height);
  }

  measure(text: string, face: Partial<Typeface> = {}): number {
    return (text.match(RUNS) ?? []).reduce((sum: number, run) => sum + this.load(run, face), 0);
  }

  text(text: string, [left, baseline]: Point, face: Partial<Typeface> = {}): Box {
    const { emPx, colour = 'black' } = { ...this.face, ...face };
    this.context.fillStyle = colour;
    let x = left;
    for (const run of text.match(RUNS) ?? []) {
      const width = this.load(run, face);
      this.context.fillText(run, x, baseline);
      x += width;
    }
    return { x: left, y: baseline - emPx * 0.86, width: x - left, height: emPx };
  }

  centred(text: string, [x, y]: Point, face: Partial<Typeface> = {}): Box {
    return this.text(text, [x - this.measure(text, face) / 2, y + (face.emPx ?? this.face.emPx) * 0.36], face);
  }

  line(stroke: Stroke, { widthPx = this.ruleWidthPx, dash = [], colour = 'black' }: Rule = {}): void {
    this.trace(stroke);
    this.context.lineWidth = widthPx;
    this.context.strokeStyle = colour;
    this.context.setLineDash(dash);
    this.context.stroke();
  }

  fill(shape: Stroke, colour: string): void {
    this.trace(shape);
    this.context.fillStyle = colour;
    this.context.fill();
  }

  /** Fills `shape` with parallel lines that run `slant` across for each step down. */
  hatch(shape: Stroke, gapPx: number, slant: number, rule: Rule = {}): void {
    const { x, y, width, height } = bounds([shape]);
    this.context.save();
    this.trace(shape);
    this.context.clip();
    for (let at = x - height; at < x + width + height; at += gapPx) {
      this.line(path(at, y, at + slant * height, y + height), { widthPx: this.ruleWidthPx * 0.8, ...rule });
    }
    this.context.restore();
  }

  /** RGBA, row by row. */
  pixels(): Uint8Array {
    return this.context.canvas.data();
  }

  private trace(stroke: Stroke): void {
    this.context.beginPath();
    for (const [x, y] of stroke) this.context.lineTo(x, y);
  }

  /** Selects the font for a run of one script, and returns the run's width. */
  private load(run: string, face: Partial<Typeface>): number {
    const { hanzi, latin, emPx, bold, italic } = { ...this.face, ...face };
    const families = /^[ -ɏ]/.test(run) ? `"${latin}", "${hanzi}"` : `"${hanzi}", "${latin}"`;
    const slope = italic && /^[a-z]/i.test(run) ? 'italic' : '';
    this.context.font = `${slope} ${bold ? 'bold' : ''} ${Math.round(emPx)}px ${families}, "Noto Serif CJK JP"`.trim();
    return this.context.measureText(run).width;
  }
}
