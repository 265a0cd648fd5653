import { type Box, type Point, resample, type Stroke } from './geometry.ts';

/** In the order of the network's maps, which packages/vision/src/segment/types.ts repeats. */
// biome-ignore format: a table
const NAMES = [
  'printLine', 'writtenLine', 'figure', 'table', 'bracket', 'rule', 'box', 'ring', 'tick', 'cross', 'loop',
] as const;

type Name = (typeof NAMES)[number];
type LineName = Extract<Name, 'printLine' | 'writtenLine'>;
export type SpaceName = Extract<Name, 'bracket' | 'rule' | 'box' | 'ring'>;
export type MarkName = Extract<Name, 'tick' | 'cross' | 'loop'>;

/** A band's thickness as a share of its text's size: thin, so that crowded lines stay apart. */
const BAND_EMS = { printLine: 0.45, writtenLine: 0.36 };

const bitOf = (name: Name): number => 1 << NAMES.indexOf(name);

/** Where the synthesiser drew each kind of thing: one bit of every pixel for each kind. */
export class Labels {
  readonly data: Uint16Array;
  /** The right end of the widest printed line since this was last set. */
  reachPx = 0;
  private readonly gathered: Partial<Record<LineName, number[]>> = {};

  constructor(private readonly side: number) {
    this.data = new Uint16Array(side * side);
  }

  has(name: Name, at: number): boolean {
    return (this.data[at]! & bitOf(name)) > 0;
  }

  /** Whether a line, an answer space or a mark is at a pixel. */
  isTaken(at: number): boolean {
    return (this.data[at]! & ~(bitOf('figure') | bitOf('table'))) > 0;
  }

  area(name: Name, { x, y, width, height }: Box): void {
    const { data, side } = this;
    const bit = bitOf(name);
    const [left, right] = [Math.max(0, Math.round(x)), Math.min(side, Math.round(x + width))];
    for (let row = Math.max(0, Math.round(y)); row < Math.min(side, Math.round(y + height)); row++) {
      for (let at = row * side + left; at < row * side + right; at++) data[at]! |= bit;
    }
  }

  stroke(name: Name, stroke: Stroke, widthPx: number): void {
    for (const [x, y] of resample(stroke, 2)) {
      this.area(name, { x: x - widthPx / 2, y: y - widthPx / 2, width: widthPx, height: widthPx });
    }
  }

  /** Text along an axis. It is a line of its own, unless `line` is gathering one. */
  text(name: LineName, from: Point, to: Point, sizePx: number): void {
    const ends = this.gathered[name];
    if (ends) {
      ends.push(from[0], to[0]);
      return;
    }
    const height = sizePx * BAND_EMS[name];
    for (let x = from[0]; x < to[0]; x += 2) {
      const y = from[1] + ((to[1] - from[1]) * (x - from[0])) / (to[0] - from[0]);
      this.area(name, { x, y: y - height / 2, width: 2, height });
    }
    if (name === 'printLine') this.reachPx = Math.max(this.reachPx, to[0]);
  }

  /** An answer space, drawn smaller than it is so that neighbours stay apart. A line being gathered runs through it. */
  space(name: SpaceName, { x, y, width, height }: Box, emPx: number): void {
    const inset = Math.min(width * 0.14, emPx * (name === 'box' || name === 'ring' ? 0.22 : 0.1));
    this.area(name, { x: x + inset, y: y + height / 2 - emPx * 0.35, width: width - 2 * inset, height: emPx * 0.7 });
    this.gathered.printLine?.push(x, x + width);
  }

  /** Makes one line, level at `axisY`, of all the text that `draw` sets down. */
  line<T>(name: LineName, axisY: number, sizePx: number, draw: () => T): T {
    if (this.gathered[name]) return draw();
    const ends: number[] = [];
    this.gathered[name] = ends;
    const result = draw();
    delete this.gathered[name];
    if (ends.length) this.text(name, [Math.min(...ends), axisY], [Math.max(...ends), axisY], sizePx);
    return result;
  }
}
