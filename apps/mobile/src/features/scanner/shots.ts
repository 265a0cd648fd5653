import {
  type CaptureFailure,
  type CaptureMode,
  type Crop,
  type Limit,
  PHOTO,
  PhotoError,
  type Quad,
  WHOLE_FRAME,
} from '@notebook/domain';
import { findPage } from '@notebook/domain/page-finder';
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

async function prepareShot(images: Images, uri: string): Promise<Shot> {
  const { width, height } = await images.measure(uri);
  if (Math.min(width, height) < PHOTO.minShortSidePx) {
    throw new PhotoError('image-too-small', `The photo is only ${width} by ${height} pixels`);
  }
  const image = await images.compress(uri);
  const found = findPage(await images.greyGrid(image.uri));
  return { image, found, crop: { corners: found ?? WHOLE_FRAME, rotation: 0, boxes: [] } };
}

/** One at a time, since a decoded photo is large. A photo that is refused costs none of the others. */
export async function prepareShots(
  images: Images,
  uris: readonly string[],
  onShot: (shot: Shot) => void,
): Promise<Refusal[]> {
  const refusals: Refusal[] = [];
  for (const [index, uri] of uris.entries()) {
    await prepareShot(images, uri).then(onShot, (error: unknown) => {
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
