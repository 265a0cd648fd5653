import { MAX, PHOTO, PhotoError, type Size } from '@notebook/domain';
import sharp from 'sharp';
import { type Raster, toRaster } from '../image/raster.ts';

/** By their first bytes, so that no other decoder (SVG, PDF, TIFF) ever sees an upload. */
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi[fs])/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cmsx]|hev[cmsx]|m[is]f1)/s;
const LEAST_SIDE_PX = 16;
/** The results are JPEGs, which cannot be much longer. */
const MAX_SIDE_PX = 60_000;
const WORKING_PIXELS = PHOTO.longestSidePx ** 2;
/** A long screenshot keeps this width, or its text could not be read, up to a bound on memory. */
const LEGIBLE_SIDE_PX = 1080;
const MAX_WORKING_PIXELS = 10_000_000;

/** The pixels are RGB, the way up that the EXIF says, on white, and no more than reading needs. */
export async function decodePhoto(bytes: Uint8Array): Promise<{ pixels: Raster; fullSize: Size }> {
  const opening = Buffer.from(bytes.subarray(0, 12)).toString('latin1');
  if (HEIC_SIGNATURE.test(opening)) throw new PhotoError('heic-image', 'This is a HEIC photo. Save it as JPEG first.');
  if (!PHOTO_SIGNATURE.test(opening)) throw new PhotoError('not-an-image', 'This is not a JPEG, PNG or WebP image.');
  checkPhotoBytes(bytes.length);

  // Phones write JPEGs that draw harmless warnings from the decoder, so only errors count.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const fullSize = (await image.metadata().catch(damaged)).autoOrient;
  const [area, shortSide] = [fullSize.width * fullSize.height, Math.min(fullSize.width, fullSize.height)];
  if (area > MAX.photoPixels) throw tooLarge(`The photo has more than ${MAX.photoPixels / 1e6} million pixels.`);
  if (area / shortSide > MAX_SIDE_PX) throw tooLarge(`The image is over ${MAX_SIDE_PX} pixels long.`);
  if (shortSide < LEAST_SIDE_PX) throw new PhotoError('image-too-small', 'The photo is too small to hold any text.');

  const wanted = Math.max(Math.sqrt(WORKING_PIXELS / area), LEGIBLE_SIDE_PX / shortSide);
  const scale = Math.min(wanted, Math.sqrt(MAX_WORKING_PIXELS / area));
  if (scale < 1) image.resize(Math.round(fullSize.width * scale));
  return { pixels: await toRaster(image.flatten({ background: 'white' }), 3).catch(damaged), fullSize };
}

export function checkPhotoBytes(count: number): void {
  if (count > MAX.photoBytes) throw tooLarge(`The photo is larger than ${MAX.photoBytes / 2 ** 20} MB.`);
}

const tooLarge = (why: string): PhotoError => new PhotoError('image-too-large', why);

function damaged(): never {
  throw new PhotoError('truncated-image', 'The photo is cut short or damaged.');
}
