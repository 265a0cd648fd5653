import type { Raster } from '../raster.ts';

/** One page split into print and handwriting. Every raster is aligned with the input to the pixel. */
export interface InkLayers {
  /** RGB: the page with its lighting evened out and both kinds of ink still on it. */
  even: Raster;
  /** RGB: print alone, on white paper. */
  blank: Raster;
  /** RGB: handwriting alone, in its own colour, on white paper. */
  handwriting: Raster;
  /** The usual height of a printed character. */
  textHeightPx: number;
}

export interface InkSeparator {
  separate(page: Raster, signal?: AbortSignal): Promise<InkLayers>;
}
