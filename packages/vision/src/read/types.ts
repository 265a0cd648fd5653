import type { Point } from '@notebook/domain';
import type { Raster } from '../image/raster.ts';
import type { Rect } from '../image/rects.ts';
import type { Space } from '../segment/types.ts';
import type { LineReader } from './line-reader.ts';
import type { MathsReader } from './print/maths-reader.ts';

export interface Reading {
  text: string;
  /** The chance that `text` is what stands there. */
  probability: number;
}

/**
 * One printed character, a word gap (` `), an answer space, or one whole LaTeX construct such as `\frac{x}{2}`,
 * `^{n+1}` or `\sqrt{x+1}`.
 */
export interface Token extends Reading, Rect {
  /** Set on an answer space, whose text is `( )`, `____`, `□` or `○`; a numbered cloze blank is `__12__`. */
  shape?: Space['shape'];
  /** The split gave its ink to a pen, but it reads as print. */
  isReclaimed?: boolean;
}

/** A line of print as read, left to right. */
export interface TextLine extends Rect {
  spine: Point[];
  /** The height of its characters. */
  emPx: number;
  tokens: Token[];
}

/** A strip that holds one line of text. `top` and `bottom` are measured halfway along it. */
export interface Region extends Rect {
  /** How far the line drops for each pixel to the right. */
  slope?: number;
}

export interface Character extends Reading {
  /** Where the recogniser saw the character, in the image: within a third of the line's height of its middle. */
  x: number;
  /** What else it may be, likeliest first. */
  alternatives: Reading[];
}

interface RecogniseOptions {
  /** Also gives characters that are likelier to be nothing, for a caller with other evidence. */
  keepsFaint?: boolean;
  /** Scales the line's width. Time falls with it, and wide Chinese characters read as well at 0.7. */
  stretch?: number;
}

/** The recogniser's own output: for each even step along a region, the probability of every label. */
export interface Steps {
  count: number;
  /** The first, which is empty, is the gap between characters. */
  labels: readonly string[];
  /** `count` rows of `labels.length`. */
  probabilities: Float32Array;
}

export interface Ocr {
  /** Reads a region as one line. Time grows with width over height. Past the image's edge is white. */
  recognise(image: Raster, region: Region, options?: RecogniseOptions): Promise<Character[]>;
  /** For callers that decode a region themselves. */
  steps(image: Raster, region: Region, stretch?: number): Promise<Steps>;
}

/** The general recogniser, our own models for printed maths and for handwriting, and what calls a reading off. */
export type Readers = { ocr: Ocr; maths: MathsReader; symbols: LineReader; signal?: AbortSignal };
