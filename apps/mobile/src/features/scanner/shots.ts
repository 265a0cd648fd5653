import {
  type CaptureFailure,
  type CaptureMode,
  type Crop,
  type Limit,
  MAX,
  PHOTO,
  PhotoError,
  type Quad,
  type Size,
} from '@notebook/domain';
import { findPage, flawOf, isLongScreenshot, type PhotoFlaw, pagesOfScreenshot } from '@notebook/domain/page-finder';
import type { Shot } from '../../data/index.ts';
import type { Images, LocalImage } from '../../ports/index.ts';

export interface Photo extends LocalImage {
  /** Where the page finder saw the page. */
  found: Quad | null;
  flaw: PhotoFlaw | null;
}

export interface Refusal {
  /** From 1, in the order chosen. */
  position: number;
  failure: CaptureFailure | PhotoFlaw;
  /** Set for a flaw, which the user may overrule. */
  shot?: Shot;
}

/** Shrunk whole, a long screenshot would be too narrow to read. */
async function slicesOf(images: Images, uri: string, size: Size): Promise<Photo[]> {
  const pages = await pagesOfScreenshot(size, async (box) => images.greyGrid((await images.cut(uri, { box })).uri));
  const photos: Photo[] = [];
  for (const box of pages)
    photos.push({ ...(await images.cut(uri, { box, longestSidePx: PHOTO.longestSidePx })), found: null, flaw: null });
  return photos;
}

async function photosOf(images: Images, uri: string): Promise<Photo[]> {
  const size = await images.measure(uri);
  const { width, height } = size;
  if (Math.min(width, height) < PHOTO.minShortSidePx) {
    throw new PhotoError('image-too-small', `The photo is only ${width} by ${height} pixels`);
  }
  if (isLongScreenshot(size)) {
    if (width * height > MAX.photoPixels) throw new PhotoError('image-too-large', 'The screenshot is too long');
    return slicesOf(images, uri, size);
  }
  const image = await images.compress(uri);
  const grid = await images.greyGrid(image.uri);
  const flaw = await flawOf(grid, async (box) => images.greyGrid((await images.cut(image.uri, { box })).uri));
  return [{ ...image, found: findPage(grid), flaw }];
}

/** One at a time, since a decoded photo is large. A photo that is refused costs none of the others. */
export async function prepareShots(
  images: Images,
  uris: readonly string[],
  keep: (photo: Photo) => Promise<Shot>,
): Promise<Refusal[]> {
  const refusals: Refusal[] = [];
  for (const [index, uri] of uris.entries()) {
    const position = index + 1;
    const photos = await photosOf(images, uri).catch((error: unknown) => {
      refusals.push({ position, failure: error instanceof PhotoError ? error.failure : 'not-an-image' });
      return [];
    });
    for (const photo of photos) {
      const shot = await keep(photo);
      if (photo.flaw) refusals.push({ position, failure: photo.flaw, shot });
    }
  }
  return refusals;
}

/** Boxes belong to Mistake mode, and wait unseen while another mode is chosen. */
export function cropIn(mode: CaptureMode, { crop }: Shot): Crop {
  return mode === 'mistake' ? crop : { ...crop, boxes: [] };
}

/** The free limit that stands in a capture's way, if any. */
export function blockingLimit(left: Record<Limit, number>, mode: CaptureMode, paperId?: string): Limit | null {
  if (left.scans <= 0) return 'scans';
  if (mode === 'mistake' && left.questions <= 0) return 'questions';
  return mode === 'paper' && !paperId && left.papers <= 0 ? 'papers' : null;
}
