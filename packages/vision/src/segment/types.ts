import type { Point } from '@notebook/domain';
import type { Blob } from '../image/blobs.ts';
import type { Raster } from '../image/raster.ts';
import type { Rect } from '../image/rects.ts';

export const SPACE_SHAPES = ['bracket', 'rule', 'box', 'ring'] as const;
export const MARK_KINDS = ['tick', 'cross', 'loop'] as const;
/** What the network finds, in the order that its weights were trained with. */
export const MAP_NAMES = ['printLine', 'writtenLine', 'figure', 'table', ...SPACE_SHAPES, ...MARK_KINDS] as const;

/** Grey and coarser than the page, which each covers exactly. 255 is certain. */
export type Maps = Record<(typeof MAP_NAMES)[number], Raster>;

/** One page split by who made each stroke. Every raster lines up with `even` to the pixel. */
export interface Layers {
  /** RGB: the page with all of its ink. */
  even: Raster;
  /** RGB: print alone, on white paper. */
  blank: Raster;
  /** Grey, on white paper: the ink of `blank`, and each writer's. */
  print: Raster;
  pupil: Raster;
  marker: Raster;
  textHeightPx: number;
}

/** A run of text that belongs together: a line of prose, one option, one sum of a drill, one cell. */
export interface Line extends Rect {
  blobs: Blob[];
  /** The middle of the line from its left end to its right, through any fraction bars. At least two points. */
  spine: Point[];
}

/** A printed place for an answer: `(  )`, `____`, `□` or `○`. */
export interface Space extends Rect {
  shape: (typeof SPACE_SHAPES)[number];
}

/** A line runs through its answer spaces. */
export interface PrintLine extends Line {
  spaces: Space[];
}

/** What the marker drew. A `tick` is its corner alone, and a `slash` is any other lone stroke. */
export interface Mark extends Rect {
  kind: (typeof MARK_KINDS)[number] | 'slash';
}

export interface Regions {
  printLines: PrintLine[];
  /** Print that is in no line. */
  printStrays: Blob[];
  pupilLines: Line[];
  /** The pupil's ink that is in no line: rules, drawings, strikes and specks. */
  pupilStrays: Blob[];
  /** The marker's words and numbers. */
  markerLines: Line[];
  marks: Mark[];
  figures: Rect[];
  tables: Rect[];
}
