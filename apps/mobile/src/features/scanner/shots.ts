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
  WHOLE_FRAME,
} from '@notebook/domain';
import { findPage, isLongScreenshot, pagesOfScreenshot } from '@notebook/domain/page-finder';
import type { Images, LocalImage } from '../../ports/index.ts';

export interface Shot {
  image: LocalImage;
  crop: Crop;
  /** Where the page finder saw the page. */
  found: Quad | null;
}

export interface Refusal {
  /** From 1, in the order chosen. */
  position: number;
  failure: CaptureFailure;
}

function shotOf(image: LocalImage, found: Quad | null): Shot {
  return { image, found, crop: { corners: found ?? WHOLE_FRAME, rotation: 0, boxes: [] } };
}

/** Shrunk whole, a long screenshot would be too narrow to read. */
async function slicesOf(images: Images, uri: string, size: Size): Promise<Shot[]> {
  const pages = await pagesOfScreenshot(size, async (box) => images.greyGrid((await images.cut(uri, { box })).uri));
  const shots: Shot[] = [];
  for (const box of pages) shots.push(shotOf(await images.cut(uri, { box, longestSidePx: PHOTO.longestSidePx }), null));
  return shots;
}

async function shotsOf(images: Images, uri: string): Promise<Shot[]> {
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
  return [shotOf(image, findPage(await images.greyGrid(image.uri)))];
}

/** One at a time, since a decoded photo is large. A photo that is refused costs none of the others. */
export async function prepareShots(
  images: Images,
  uris: readonly string[],
  onShots: (shots: Shot[]) => void,
): Promise<Refusal[]> {
  const refusals: Refusal[] = [];
  for (const [index, uri] of uris.entries()) {
    await shotsOf(images, uri).then(onShots, (error: unknown) => {
      refusals.push({ position: index + 1, failure: error instanceof PhotoError ? error.failure : 'not-an-image' });
    });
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
