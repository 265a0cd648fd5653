import type { Raster } from '../../image/raster.ts';
import type { Rect } from '../../image/rects.ts';
import type { Reading } from '../types.ts';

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
