import type { Quad } from '@notebook/domain';
import type { Raster } from '../image/raster.ts';
import { evenLighting } from './lighting.ts';
import { flatSize, inverseOf, levelQuad, perspectiveOf, project } from './perspective.ts';
import { resample } from './resample.ts';
import { findSlope } from './skew.ts';
import { estimateTextHeightPx } from './text-height.ts';
import type { FlatPage } from './types.ts';

export { turn } from '../image/raster.ts';
export { decodePhoto } from './decode.ts';
export { quadOfCrop, turnQuad } from './perspective.ts';

/** Assumed for a page with nothing on it to measure. */
const USUAL_TEXT_HEIGHT_PX = 28;

/** The part of a photo inside `quad`. `inPlace` leaves its tilt and curl in, so that it still lines up with the photo. */
export async function flattenPage(photo: Raster, quad: Quad, { inPlace = false } = {}): Promise<FlatPage> {
  const slope = inPlace ? 0 : findSlope(photo, quad);
  const level = slope ? levelQuad(quad, flatSize(quad, photo), slope) : quad;
  const flat = resample(photo, level);
  const textHeightPx = (await estimateTextHeightPx(flat)) ?? USUAL_TEXT_HEIGHT_PX;
  const perspective = perspectiveOf(level);
  return {
    even: await evenLighting(flat, textHeightPx),
    textHeightPx,
    fromPhoto(point) {
      const { x, y } = project(inverseOf(perspective), point);
      return { x: x * flat.width, y: y * flat.height };
    },
    toPhoto: ({ x, y }) => project(perspective, { x: x / flat.width, y: y / flat.height }),
  };
}
