import { MAX, PHOTO, PhotoError, type Size } from '@notebook/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { stripJpeg } from './strip-jpeg.ts';

const CONVERTED_QUALITY = 92;

/** A conversion can hold a whole decoded photo. Phones send upright JPEGs, which need none. */
const oneAtATime = pLimit(1);

/** By content, before any decoder sees it: sharp would also open SVG, TIFF and more. */
function checkFormat(upload: Buffer): void {
  const head = upload.toString('latin1', 0, 32);
  if (/^.{4}ftyp(?!avi).*(hei[cxms]|hev[cx]|mif1|msf1)/s.test(head)) {
    throw new PhotoError('heic-image', 'HEIC photos are not accepted: convert it to JPEG');
  }
  if (!/^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s.test(head)) {
    throw new PhotoError('not-an-image', 'The file is not a JPEG, PNG or WebP image');
  }
}

function damaged(): never {
  throw new PhotoError('truncated-image', 'The image is cut short or damaged');
}

/** An upright JPEG that holds the picture and nothing else, so no location. */
export async function cleanPhoto(upload: Buffer): Promise<{ jpeg: Buffer; size: Size }> {
  checkFormat(upload);
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(damaged);
  const size = header.autoOrient;
  if (size.width * size.height > MAX.photoPixels) {
    throw new PhotoError('image-too-large', `The image has more than ${MAX.photoPixels / 1e6} million pixels`);
  }
  if (header.format === 'jpeg' && (header.orientation ?? 1) === 1 && header.space !== 'cmyk') {
    return { jpeg: stripJpeg(upload) ?? damaged(), size };
  }
  const upright = sharp(upload, { autoOrient: true, failOn: 'error' }).flatten({ background: 'white' });
  return { jpeg: await oneAtATime(() => upright.jpeg({ quality: CONVERTED_QUALITY }).toBuffer()).catch(damaged), size };
}

/** The rule is about the photo as taken. A long screenshot falls under it only by the phone's own compression. */
export function isTooSmall({ width, height }: Size): boolean {
  const wasScaledDown = Math.abs(Math.max(width, height) - PHOTO.longestSidePx) <= 2;
  return Math.min(width, height) < PHOTO.minShortSidePx && !wasScaledDown;
}
