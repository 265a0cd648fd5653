import type { Point } from '@notebook/domain';
import type { Raster } from '../image/raster.ts';

/** An upright, flat, evenly lit page. Every later step counts in its pixels. */
export interface FlatPage {
  /** RGB, with all of the ink still on it. */
  even: Raster;
  /** RGB and coarse: the colour that the photo had under the ink, with its shadows, folds and desk. */
  ground: Raster;
  /** The usual height of a printed character. */
  textHeightPx: number;
  /** Its lines seem to run up or down, so it still needs a quarter turn. */
  isSideways: boolean;
  /** From shares of the photo to pixels of the page. */
  fromPhoto(point: Point): Point;
  toPhoto(point: Point): Point;
}
