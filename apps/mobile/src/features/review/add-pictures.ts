import {
  ADDED_CUT_PREFIX,
  type Crop,
  changePieces,
  cornersOf,
  type Language,
  type MediaKey,
  mediaKey,
  type PieceRole,
  type Size,
  turnPlace,
  UNEXAMINED,
} from '@notebook/domain';
import { newId } from '../../data/ids.ts';
import type { NotebookServices } from '../../data/services/index.ts';
import type { Cut, Images } from '../../ports/index.ts';
import type { Editable } from './with-target.tsx';

/** What can be boxed: a page of the question's capture, or a new photo. */
export interface Page {
  id: string;
  originalKey: MediaKey;
  blankKey: MediaKey | null;
  size: Size;
  textHeightPx: number | null;
}

export interface Adding extends Pick<Editable, 'question' | 'edit'> {
  role: PieceRole | 'answer';
}

interface Means extends Pick<NotebookServices, 'media' | 'captures'> {
  images: Pick<Images, 'cut'>;
  language: Language;
}

/** Cuts the boxes on the phone, so they show at once. Pieces are then erased and read like any capture. */
export async function addPictures(
  { question, edit, role }: Adding,
  pages: readonly (Page & { crop: Crop })[],
  { images, media, captures, language }: Means,
): Promise<void> {
  /** In the capture's folder, which keeps it while a draft is unsaved. */
  async function cutOut(from: MediaKey, cut: Cut): Promise<{ imageKey: MediaKey; size: Size }> {
    const { uri, size } = await images.cut(await media.uri(from), cut);
    const imageKey = mediaKey(question.captureId, ADDED_CUT_PREFIX + newId());
    await media.keep(uri, imageKey);
    return { imageKey, size };
  }

  const [answerPictures, pieces] = [[...question.answerPictures], [...question.pieces]];
  const boxed = pages.filter(({ crop }) => crop.boxes.length > 0).map((page) => ({ ...page, captureId: newId() }));
  for (const { originalKey, blankKey, textHeightPx, crop, captureId } of boxed) {
    const { boxes, rotation } = crop;
    for (const { id, box } of boxes) {
      const { imageKey, size } = await cutOut(originalKey, { box, rotation });
      if (role === 'answer') {
        answerPictures.push({ imageKey, size, textHeightPx });
        continue;
      }
      // Offline, the blank page may not have reached this phone. The reading brings the blank then.
      const blank = blankKey ? await cutOut(blankKey, { box, rotation }).catch(() => null) : null;
      pieces.push({
        ...{ ...UNEXAMINED, id, captureId, role, textHeightPx, text: '', strokes: [] },
        originalImageKey: imageKey,
        blankImageKey: blank?.imageKey ?? null,
        thumbnailKey: null,
        imageSize: size,
        place: turnPlace(cornersOf(box), rotation),
      });
    }
  }
  if (role === 'answer') return edit({ answerPictures });
  await edit(changePieces(question, pieces));
  for (const { captureId, originalKey, size, crop } of boxed) {
    await captures.readPieces({ ...crop, id: captureId, imageKey: originalKey, size }, language);
  }
}
