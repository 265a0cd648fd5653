import type { Point } from '@notebook/domain';
import type { Raster } from '../image/raster.ts';

/** An upright, flat, evenly lit page. Every later step counts in its pixels. */
export interface FlatPage {
  /** RGB, with all of the ink still on it. */
  even: Raster;
  /** RGB and coarse: the photo's colour under the ink, with shadows, folds and desk. Null if nothing is to be cut. */
  ground: Raster | null;
  /** The usual height of a printed character. */
  textHeightPx: number;
  /** Its lines seem to run up or down, so it still needs a quarter turn. */
  isSideways: boolean;
  /** From shares of the photo to pixels of the page. */
  fromPhoto(point: Point): Point;
  toPhoto(point: Point): Point;
}
