import type { Size } from '@notebook/domain';
import type { SymbolReader } from '../handwriting/symbol-reader.ts';
import type { Ocr, Rect } from '../ocr/index.ts';
import type { Blob } from './blobs.ts';
import type { PageInk } from './page-ink.ts';

export interface Readers {
  ocr: Ocr;
  symbols: SymbolReader;
}

export const BLANKS = { brackets: '( )', box: '□', ring: '○', underline: '____' } as const;

/** Ink that takes one place on a line: a character or part of one, a stacked fraction, or a blank to fill in. */
export interface Glyph extends Rect {
  kind: 'mark' | 'fraction' | 'box' | 'ring' | 'underline';
  blobs: Blob[];
  /** A fraction's numerator and denominator. */
  parts?: [Blob[], Blob[]];
  /** Where the middle of its line passes through it, and how tall it says that line's characters are. */
  axis: number;
  sizePx: number;
}

/** A character, fraction or blank that has been read. */
export interface Token extends Rect {
  text: string;
  probability: number;
  /** A space stands before it. */
  spaced: boolean;
  /** Where the middle of its line passes through it. */
  axis: number;
  blobs: Blob[];
}

/** All the print that stands side by side in one column of the page. */
export interface Line {
  tokens: Token[];
  text: string;
  rect: Rect;
  heightPx: number;
  column: Rect;
}

export interface PageLayout {
  size: Size;
  textHeightPx: number;
  ink: PageInk;
  /** In reading order. */
  lines: Line[];
  /** Print of the size of text, whether or not it could be read. */
  marks: Blob[];
  /** Print that is too large to be text. */
  figures: Blob[];
}
