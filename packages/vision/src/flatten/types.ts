import type { Point } from '@notebook/domain';
import type { Raster } from '../image/raster.ts';

/** An upright, flat, evenly lit page. Every later step counts in its pixels. */
export interface FlatPage {
  /** RGB, with all of the ink still on it. */
  even: Raster;
  /** The usual height of a printed character. */
  textHeightPx: number;
  /** From shares of the photo to pixels of the page. */
  fromPhoto(point: Point): Point;
  toPhoto(point: Point): Point;
}
