import {
  type CapturePhoto,
  type CaptureRequest,
  captureRequestSchema,
  derivedId,
  type Instant,
  type Language,
  mediaKey,
  type Paper,
  type Question,
  WHOLE_BOX,
  WHOLE_FRAME,
} from '@notebook/domain';
import type { z } from 'zod';
import { PHOTO_PREFIX } from '../media/uploads.ts';
import type { NewCapture } from '../services/index.ts';
import type { Store } from '../store/store.ts';

const request = (fields: z.input<typeof captureRequestSchema>): CaptureRequest => captureRequestSchema.parse(fields);

/** The paper whose pages are being boxed, now or by the capture that this one replaces. */
function boxedPaperId({ papers, captures }: Store, { photos: [photo], replaces }: NewCapture): string | null {
  if (replaces) return captures.summaries.get(replaces)?.boxedPaperId ?? null;
  if (!photo || !('pageKey' in photo)) return null;
  return papers.where(({ paper }) => paper.pages.some(({ pageKey }) => pageKey === photo.pageKey))[0]?.id ?? null;
}

export function requestFor(store: Store, capture: NewCapture, createdAt: Instant): CaptureRequest {
  const { id, mode, photos, paperId, language } = capture;
  return request({
    mode,
    photos: photos.map((photo, index) => {
      const photoId = derivedId(id, `photo ${index}`);
      return 'image' in photo
        ? { ...photo.crop, id: photoId, imageKey: mediaKey(id, PHOTO_PREFIX + photoId), size: photo.image.size }
        : { ...photo.crop, id: photoId, imageKey: photo.pageKey, size: photo.size };
    }),
    paperId: mode === 'paper' ? (paperId ?? derivedId(id, 'paper')) : boxedPaperId(store, capture),
    fromStoredPages: photos.some((photo) => 'pageKey' in photo),
    language,
    createdAt,
  });
}

/** The picture of a question or piece, boxed whole. */
export function ownPhotoOf({
  id,
  originalImageKey: imageKey,
  imageSize: size,
}: Pick<Question, 'id' | 'originalImageKey' | 'imageSize'>): CapturePhoto {
  return { id, imageKey, size, corners: WHOLE_FRAME, rotation: 0, boxes: [{ id, box: WHOLE_BOX }] };
}

export function requestForBoxes(photo: CapturePhoto, language: Language, createdAt: Instant): CaptureRequest {
  return request({ mode: 'mistake', photos: [photo], paperId: null, fromStoredPages: true, language, createdAt });
}

/** Restores pages from the photos that they show while they wait. */
export function requestForPages(
  { id: paperId, pages }: Pick<Paper, 'id' | 'pages'>,
  language: Language,
  createdAt: Instant,
): CaptureRequest {
  const photos = pages.map(({ id, pageKey, size, rotation }) => ({
    id,
    imageKey: pageKey,
    size,
    corners: WHOLE_FRAME,
    rotation,
    boxes: [],
  }));
  return request({ mode: 'paper', photos, paperId, fromStoredPages: true, language, createdAt });
}
