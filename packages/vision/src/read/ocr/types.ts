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

export interface OcrLine {
  region: Region;
  text: string;
  /** The mean probability of the characters; 0 with none. */
  confidence: number;
  characters: Character[];
}

export interface RecogniseOptions {
  /** Also gives characters that are likelier to be nothing, for a caller with other evidence. */
  keepsFaint?: boolean;
  /** Scales the line's width. Time falls with it, and wide Chinese characters read as well at 0.7. */
  stretch?: number;
  signal?: AbortSignal;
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
  /** Finds the lines of text, top to bottom. `textHeightPx` sets the resolution, and so the time. */
  detect(image: Raster, textHeightPx: number, signal?: AbortSignal): Promise<Region[]>;
  /** Reads each region as one line. Time grows with width over height. Past the image's edge is white. */
  recognise(image: Raster, regions: readonly Region[], options?: RecogniseOptions): Promise<OcrLine[]>;
  /** For callers that decode a region themselves. A strip of 32 px takes under half the time of one of 48. */
  steps(image: Raster, region: Region, stretch?: number, heightPx?: 32 | 48): Promise<Steps>;
}
