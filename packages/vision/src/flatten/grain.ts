import { PhotoError } from '@notebook/domain';
import { cut, type Raster, toRaster, toSharp } from '../image/raster.ts';
import { percentile } from '../lists.ts';

const PATCHES_ACROSS = 24;
const PATCH_PX = 6;
/** Paper that varies by more than this share of its light would pass for faint ink. */
const TOLERABLE_GRAIN = 0.1;
/** With this much, all of it passes for ink, and hides what is written. */
const HOPELESS_GRAIN = 0.25;
const BLUR_SIGMA_PX = 1;
const MOST_BLURS = 3;

/** How far the light varies within the smoother patches of a photo, which are its bare paper. */
function grainOf(photo: Raster): number {
  const ranges: number[] = [];
  for (let top = 0; top + PATCH_PX <= photo.height; top += Math.ceil(photo.height / PATCHES_ACROSS)) {
    for (let left = 0; left + PATCH_PX <= photo.width; left += Math.ceil(photo.width / PATCHES_ACROSS)) {
      const patch = cut(photo, { left, top, right: left + PATCH_PX, bottom: top + PATCH_PX });
      const greens = patch.data.filter((_, at) => at % 3 === 1);
      ranges.push(1 - (Math.min(...greens) + 1) / (Math.max(...greens) + 1));
    }
  }
  return percentile(ranges, 0.15);
}

/** Blurs away the pixel grid of a photographed screen, or the noise of a dark room. Other photos stay as they are. */
export async function withoutGrain(photo: Raster, blurs = 0): Promise<Raster> {
  const grain = grainOf(photo);
  if (grain <= (blurs < MOST_BLURS ? TOLERABLE_GRAIN : HOPELESS_GRAIN)) return photo;
  if (blurs === MOST_BLURS) throw new PhotoError('nothing-readable', 'The photo is too dark and grainy to be read.');
  return withoutGrain(await toRaster(toSharp(photo).blur({ sigma: BLUR_SIGMA_PX, minAmplitude: 0.1 }), 3), blurs + 1);
}
