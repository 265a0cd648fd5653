import { type Canvas, createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { type Box, bounds, outline, type Point, path, type Stroke } from './geometry.ts';
import type { Labels } from './labels.ts';

export interface Typeface {
  hanzi: string;
  latin: string;
  emPx: number;
  bold?: boolean;
  /** Sets Latin letters in italics, as variables are. */
  italic?: boolean;
  colour?: string;
  /** Extra room after each Chinese character, and half as much after others. */
  trackingEms?: number;
  /** Makes every stroke this much wider, or narrower: printers have many more weights than our fonts do. */
  swellEms?: number;
}

export interface Rule {
  widthPx?: number;
  dash?: number[];
  colour?: string;
}

const RUNS = /[A-Za-zα-ω]+|[ -@[-~−]+|[^ -~−α-ω]+/gu;

/** The middle of a line of print, where fraction bars lie, is this far above its baseline. */
export const AXIS_EMS = 0.34;

/** The printed layer of a page. */
export class Press {
  readonly context: SKRSContext2D;
  private figureInk?: Stroke[];

  constructor(
    readonly width: number,
    readonly height: number,
    public face: Typeface,
    readonly ruleWidthPx: number,
    private readonly labels?: Labels,
  ) {
    this.context = createCanvas(width, height).getContext('2d');
    this.context.fillStyle = 'white';
    this.context.fillRect(0, 0, width, height);
  }

  measure(text: string, face: Partial<Typeface> = {}): number {
    return (text.match(RUNS) ?? []).reduce((sum: number, run) => sum + this.load(run, face), 0);
  }

  text(text: string, [left, baseline]: Point, face: Partial<Typeface> = {}): Box {
    const { emPx, colour = 'black', swellEms = 0 } = { ...this.face, ...face };
    this.context.fillStyle = colour;
    let x = left;
    for (const run of text.match(RUNS) ?? []) {
      const width = this.load(run, face);
      this.context.fillText(run, x, baseline);
      if (swellEms) this.edge(run, [x, baseline], Math.abs(swellEms) * emPx, swellEms > 0 ? colour : 'white');
      x += width;
    }
    const box = { x: left, y: baseline - emPx * 0.86, width: x - left, height: emPx };
    this.label(text, [left, baseline], x, face);
    this.figureInk?.push(this.onPage(outline(box)));
    return box;
  }

  centred(text: string, [x, y]: Point, face: Partial<Typeface> = {}): Box {
    return this.text(text, [x - this.measure(text, face) / 2, y + (face.emPx ?? this.face.emPx) * 0.36], face);
  }

  /** Turns all that `draw` prints round a point. */
  turned<T>([x, y]: Point, turns: number, draw: () => T): T {
    this.context.save();
    this.context.translate(x, y);
    this.context.rotate(2 * Math.PI * turns);
    this.context.translate(-x, -y);
    const result = draw();
    this.context.restore();
    return result;
  }

  /** Leans all that `draw` prints forward, about the level `y`. */
  slanted<T>(y: number, draw: () => T): T {
    this.context.save();
    this.context.transform(1, 0, -0.25, 1, 0.25 * y, 0);
    const result = draw();
    this.context.restore();
    return result;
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
    const traced = this.figureInk?.length ?? 0;
    for (let at = x - height; at < x + width + height; at += gapPx) {
      this.line(path(at, y, at + slant * height, y + height), { widthPx: this.ruleWidthPx * 0.8, ...rule });
    }
    this.figureInk?.splice(traced);
    this.context.restore();
  }

  /** A picture, whose ink leaves a tenth of `box` free on each side. */
  picture(image: Canvas, { x, y, width, height }: Box): void {
    this.context.drawImage(image, x, y, width, height);
    this.figure(() => this.figureInk?.push(path(x + width * 0.1, y + height * 0.1, x + width * 0.9, y + height * 0.9)));
  }

  /** Labels the box round all that `draw` prints as one figure. */
  figure(draw: () => void): void {
    const outermost = !this.figureInk;
    this.figureInk ??= [];
    draw();
    if (!outermost) return;
    this.labels?.area('figure', bounds(this.figureInk));
    this.figureInk = undefined;
  }

  /** RGBA, row by row. */
  pixels(): Uint8Array {
    return this.context.canvas.data();
  }

  private edge(run: string, [x, baseline]: Point, lineWidth: number, strokeStyle: string): void {
    this.context.save();
    Object.assign(this.context, { lineWidth, strokeStyle, lineJoin: 'round' }).setLineDash([]);
    this.context.strokeText(run, x, baseline);
    this.context.restore();
  }

  /** Spaces, and the empty half of a full-width stop or bracket, are no part of a line. */
  private label(text: string, [left, baseline]: Point, right: number, face: Partial<Typeface>): void {
    if (!this.labels || !text.trim()) return;
    const emPx = face.emPx ?? this.face.emPx;
    const before = this.measure(/^\s*/.exec(text)![0], face) + (/^\s*[（《]/.test(text) ? emPx / 2 : 0);
    const after = this.measure(/\s*$/.exec(text)![0], face) + (/[，。、；：？！）》．]\s*$/.test(text) ? emPx / 2 : 0);
    const y = baseline - emPx * AXIS_EMS;
    const [from, to] = this.onPage(path(left + before, y, right - after, y)) as [Point, Point];
    if (to[0] - from[0] > Math.abs(to[1] - from[1])) this.labels.text('printLine', from, to, emPx);
  }

  private onPage(stroke: Stroke): Stroke {
    const { a, b, c, d, e, f } = this.context.getTransform();
    return stroke.map(([x, y]) => [a * x + c * y + e, b * x + d * y + f]);
  }

  private trace(stroke: Stroke): void {
    this.figureInk?.push(this.onPage(stroke));
    this.context.beginPath();
    for (const [x, y] of stroke) this.context.lineTo(x, y);
  }

  /** Selects the font for a run of one script, and returns the run's width. */
  private load(run: string, face: Partial<Typeface>): number {
    const { hanzi, latin, emPx, bold, italic, trackingEms = 0 } = { ...this.face, ...face };
    const isLatin = /^[ -ɏ−α-ω]/.test(run);
    this.context.letterSpacing = `${(trackingEms * emPx * (isLatin ? 0.5 : 1)).toFixed(1)}px`;
    const families = isLatin ? `"${latin}", "${hanzi}"` : `"${hanzi}", "${latin}"`;
    const slope = italic && /^[a-zα-ω]/i.test(run) ? 'italic' : '';
    this.context.font = `${slope} ${bold ? 'bold' : ''} ${Math.round(emPx)}px ${families}, "Noto Serif CJK JP"`.trim();
    return this.context.measureText(run).width;
  }
}
