import type { Coverage } from './coverage.ts';
import { arc, type Box, distance, mix, type Point, resample, type Stroke, smooth, straighten } from './geometry.ts';
import { type Glyph, isHanzi, type Script } from './glyphs.ts';
import type { Labels, MarkName } from './labels.ts';
import type { Random } from './random.ts';

export interface HandStyle {
  /** The height of a Chinese character. */
  sizePx: number;
  penWidthPx: number;
  /** 0 copies each glyph exactly; 1 is a careless child. */
  mess: number;
  /** How often the pen stays down between two strokes of a character. */
  joining: number;
  /** Forward lean of upright strokes, and climb of level ones, as slopes. */
  lean: number;
  climb: number;
  stretch: number;
  gapEms: number;
  /** How much a stroke thins and fades as the pen lifts, from 0 to 1. */
  taper: number;
  /** Draws Chinese characters in straight strokes with sharp corners. */
  angular?: boolean;
}

/** A careful hand no larger than print, such as a teacher's or a good pupil's. */
export function neatStyle(random: Random, printEmPx: number): HandStyle {
  return {
    ...randomStyle(random, printEmPx),
    sizePx: printEmPx * random.between(0.75, 1.25),
    penWidthPx: printEmPx * random.between(0.045, 0.09),
    mess: random.between(0.4, 0.9),
    angular: random.chance(0.6),
    stretch: random.between(0.75, 1.05),
    gapEms: random.between(0, 0.3),
  };
}

/** Upright, evenly spaced and as large as the print: a fair copy, which only its glyphs tell from print. */
export function copybookStyle(random: Random, printEmPx: number): HandStyle {
  return {
    ...neatStyle(random, printEmPx),
    sizePx: printEmPx * random.between(0.85, 1.4),
    penWidthPx: printEmPx * random.between(0.06, 0.105),
    mess: random.between(0.3, 0.7),
    joining: random.pick([0, 0, 0.15]),
    lean: random.jitter(0.03),
    climb: random.between(-0.01, 0.08),
    gapEms: random.between(0, 0.15),
    taper: random.between(0, 0.35),
  };
}

/** An older pupil's working and notes, smaller than the print. */
export function smallStyle(random: Random, printEmPx: number): HandStyle {
  const sizePx = printEmPx * random.between(0.58, 0.95);
  return {
    ...randomStyle(random, printEmPx),
    sizePx,
    penWidthPx: sizePx * random.between(0.055, 0.11),
    stretch: random.between(0.8, 1.25),
  };
}

/** Tall, narrow characters that run into one another, as most children write with a gel pen. */
export function crampedStyle(random: Random, printEmPx: number): HandStyle {
  return {
    ...randomStyle(random, printEmPx),
    sizePx: printEmPx * random.between(1.1, 1.9),
    penWidthPx: printEmPx * random.between(0.055, 0.12),
    stretch: random.between(0.6, 0.95),
    gapEms: random.between(-0.1, 0.02),
    taper: random.between(0, 0.6),
    angular: random.chance(0.6),
  };
}

export function randomStyle(random: Random, printEmPx: number): HandStyle {
  // Young children write upright, which brings them nearest to print.
  const slant = random.pick([0, 0.4, 1, 1.3]);
  return {
    sizePx: printEmPx * random.between(0.9, 1.3) * random.pick([0.9, 1, 1.2, 1.35, 1.6]),
    penWidthPx: printEmPx * 0.045 * 2.6 ** random.between(0, 1),
    mess: random.between(0.4, 1.35),
    joining: random.pick([0, 0, 0.1, 0.3, 0.6]),
    lean: slant * (0.08 + random.jitter(0.11)),
    climb: slant * (0.07 + random.jitter(0.07)),
    stretch: random.between(0.58, 1.1),
    gapEms: random.between(-0.03, 0.17),
    taper: random.between(0.05, 0.8),
  };
}

const MARK_LABEL_PX = 12;
const VERDICTS: Readonly<Record<string, MarkName>> = { '√': 'tick', '×': 'cross' };

/** One person with one pen. */
export class Hand {
  private marking?: MarkName;

  constructor(
    readonly random: Random,
    private readonly coverage: Coverage,
    private readonly script: Script,
    readonly style: HandStyle,
    private readonly labels?: Labels,
    private readonly isMarker = false,
  ) {}

  /** Labels the strokes that `draw` makes as a verdict, if this is the marker's hand. */
  mark<T>(name: MarkName, draw: () => T): T {
    const outer = this.marking;
    if (this.isMarker) this.marking ??= name;
    const result = draw();
    this.marking = outer;
    return result;
  }

  /** Labels all that `draw` writes as one line on `baseline`. */
  line<T>(baseline: number, draw: () => T): T {
    const { sizePx } = this.style;
    return this.labels ? this.labels.line('writtenLine', baseline - sizePx * 0.36, sizePx, draw) : draw();
  }

  /** Follows `stroke` exactly, as along a ruler, with the pressure of a real pen. */
  draw(stroke: Stroke, taper = this.style.taper): void {
    const { random, style } = this;
    const points = resample(stroke, 2);
    if (this.marking) this.labels?.stroke(this.marking, points, MARK_LABEL_PX);
    const sway = random.wave(style.sizePx * 0.6);
    const weight = 1 + random.jitter(0.08);
    const tail = Math.max(2, points.length * random.between(0.15, 0.5));
    for (let i = 1; i < points.length; i++) {
      const lift = taper * Math.max(0, 1 - (points.length - i) / tail);
      const force = sway(i) * (0.06 + 0.2 * style.taper);
      const radiusPx = (style.penWidthPx / 2) * weight * (1 + force) * (1 - 0.65 * lift);
      this.coverage.segment(points[i - 1]!, points[i]!, radiusPx, Math.min(1, 0.95 + 0.7 * force - 0.4 * lift));
    }
  }

  /** Follows `stroke` freehand. */
  sketch(stroke: Stroke, taper = this.style.taper): void {
    const { random, style } = this;
    const points = smooth(resample(stroke, 3), random.integer(0, 3));
    const reach = Math.min(points.length * 0.12, style.sizePx * 0.09) * style.mess;
    const wavelength = style.sizePx * random.between(0.8, 2.5);
    const [driftX, driftY] = [random.wave(wavelength), random.wave(wavelength)];
    const drifted = points.map(([x, y], i): Point => [x + driftX(i) * reach, y + driftY(i) * reach]);
    this.draw(drifted, taper);
  }

  /** Writes one line, skipping what the script lacks and stopping past `rightPx`. */
  write(text: string, at: Point, sizePx = this.style.sizePx, rightPx = Infinity): Box {
    const verdict = this.isMarker && VERDICTS[text];
    return verdict
      ? this.mark(verdict, () => this.spell(text, at, sizePx, rightPx))
      : this.spell(text, at, sizePx, rightPx);
  }

  private spell(text: string, [left, baseline]: Point, sizePx: number, rightPx: number): Box {
    const { random, style } = this;
    const slope = random.jitter(0.025 * style.mess);
    const zeroSize = 1 - Math.min(0.45, Math.abs(slope) * 9);
    let x = left;
    const ends: number[] = [];
    for (const character of text.replace(/[^①-⑨]/gu, (each) => each.normalize('NFKC'))) {
      if (x > rightPx) break;
      const glyph = this.glyph(character);
      if (!glyph) {
        x += sizePx * 0.3;
        continue;
      }
      const size = sizePx * (1 + random.jitter(0.1 * style.mess));
      const height = character === '0' ? size * zeroSize : size;
      const width = size * style.stretch * (1 + random.jitter(0.08 * style.mess));
      const y = baseline + (x - left) * slope + random.jitter(0.05 * style.mess * sizePx);
      const lean = style.lean + random.jitter(0.07 * style.mess);
      const climb = style.climb + random.jitter(0.06 * style.mess);
      for (const stroke of this.vary(glyph, isHanzi(character))) {
        this.draw(stroke.map(([u, v]) => [x + (u - (v + 0.4) * lean) * width, y + (v - (u - 0.3) * climb) * height]));
      }
      ends.push(x, x + Math.max(glyph.width * width, sizePx * 0.2));
      x += Math.max(glyph.width, 0.12) * width + sizePx * (style.gapEms + 0.04 + random.jitter(0.04 * style.mess));
    }
    const onAxis = (at: number): Point => [at, baseline - sizePx * 0.38 + (at - left) * slope];
    if (ends.length && !this.marking)
      this.labels?.text('writtenLine', onAxis(ends[0]! - sizePx * 0.1), onAxis(ends.at(-1)!), sizePx);
    return { x: left, y: baseline - sizePx * 0.9, width: x - left, height: sizePx * 1.05 };
  }

  private glyph(character: string): Glyph | undefined {
    const plain = character.normalize('NFKC');
    const glyph = this.script(plain);
    if (!glyph || plain === character) return glyph;
    const digit = glyph.strokes.map((stroke) =>
      stroke.map(([x, y]): Point => [0.5 + (x - glyph.width / 2) * 0.75, y * 0.75 - 0.1]),
    );
    return {
      strokes: [...digit, arc([0.5, -0.38], 0.5, 0.46, 0.75, this.random.between(-0.33, -0.2))],
      width: 1,
      ordered: false,
    };
  }

  /** Nobody writes a character the same way twice. */
  private vary(glyph: Glyph, hanzi: boolean): Stroke[] {
    const { random } = this;
    const { mess, joining, angular } = this.style;
    const strokes: Point[][] = [];
    for (const template of glyph.strokes) {
      const stroke = angular ? straighten(template, hanzi ? 0.045 : 0.012) : template;
      const moved = glyph.ordered ? this.displace(stroke, hanzi ? mess : mess * 0.6) : [...stroke];
      const last = strokes.at(-1);
      const joins = glyph.ordered && random.chance(hanzi ? joining : joining / 4);
      if (last && joins && distance(last.at(-1)!, moved[0]!) < 0.5) last.push(...moved);
      else strokes.push(moved);
    }
    const [alongX, acrossX] = [random.wave(1.3), random.wave(1.1)];
    const [alongY, acrossY] = [random.wave(1.3), random.wave(1.1)];
    const bend = (angular ? 0.014 : 0.032) * mess;
    const rounding = glyph.ordered && !angular ? 1 + Math.round(joining * (hanzi ? 8 : 2)) : 0;
    return strokes.map((stroke) =>
      smooth(resample(stroke, 0.04), rounding).map(([x, y]) => [
        x + bend * (alongX(x) + acrossX(y)),
        y + bend * (alongY(y) + acrossY(x)),
      ]),
    );
  }

  private displace(stroke: Stroke, mess: number): Point[] {
    const { random } = this;
    const [midX, midY] = mix(stroke[0]!, stroke.at(-1)!, 0.5);
    const [toX, toY] = [midX + random.jitter(0.025 * mess), midY + random.jitter(0.025 * mess)];
    const scale = 1 + random.jitter(0.12 * mess);
    const turn = random.jitter(0.09 * mess);
    return stroke.map(([x, y]) => [
      toX + (x - midX) * scale - (y - midY) * turn,
      toY + (y - midY) * scale + (x - midX) * turn,
    ]);
  }
}
