import {
  type Box,
  boxWithin,
  type Capture,
  type Draft,
  type GradeItem,
  MAX,
  type MediaKey,
  mediaKey,
  NO_EXTRAS,
  PHOTO,
  placeOfBox,
  type QuestionContent,
  type RestoredPage,
  type Size,
  UNEXAMINED,
} from '@notebook/domain';
import { bearsOnAnswer, topicsOf, contentOfItem as wholeContentOf } from '@notebook/marking';
import type { Cut, Images } from '../../ports/images.ts';
import { newId } from '../ids.ts';
import type { Media } from '../media/media.ts';

/** Empty unless the item needs it to be answered. */
export function instructionOf({ instruction = '' }: GradeItem): string {
  return bearsOnAnswer(instruction) ? instruction : '';
}

export function contentOfItem(item: GradeItem): QuestionContent {
  const content = wholeContentOf({ ...item, instruction: instructionOf(item) });
  return {
    ...content,
    text: content.text.slice(0, MAX.textLength),
    myAnswer: content.myAnswer.slice(0, MAX.answerLength),
    correctAnswer: content.correctAnswer.slice(0, MAX.answerLength),
    explanation: content.explanation.slice(0, MAX.textLength),
  };
}

/** A number on the line above may reach into the picture, and is no guide to where the item begins. */
function numberIn({ box, numberBox }: GradeItem): Box | null {
  return numberBox && numberBox.y + numberBox.height / 2 > box.y ? boxWithin(box, numberBox) : null;
}

/** A homework item as a draft, with images of its own cut from the restored page. */
export async function draftFromGradeItem(
  images: Pick<Images, 'cut'>,
  media: Media,
  page: RestoredPage,
  item: GradeItem,
  { suggestion, language }: Capture,
): Promise<Draft> {
  // Two phones encode the same cut differently, and the bytes behind a key never change.
  const cutId = newId();
  async function cut(source: MediaKey, name: string, how: Cut): Promise<{ key: MediaKey; size: Size }> {
    const { uri, size } = await images.cut(await media.uri(source), how);
    const key = mediaKey(item.questionId, `${name}-${cutId}`);
    await media.add(uri, key);
    return { key, size };
  }
  const { box } = item;
  const original = await cut(page.pageKey, 'original', { box });
  const blank = await cut(page.restoredPageKey, 'blank', { box });
  const thumbnail = await cut(blank.key, 'thumbnail', { longestSidePx: PHOTO.thumbnailSidePx });
  return {
    id: item.questionId,
    pageId: page.id,
    box,
    preselected: true,
    revision: 1,
    content: contentOfItem(item),
    extras: {
      ...NO_EXTRAS,
      source: suggestion?.title ?? '',
      tags: item.subject === 'math' ? topicsOf(item.question, language) : [],
    },
    images: {
      ...UNEXAMINED,
      originalImageKey: original.key,
      blankImageKey: blank.key,
      thumbnailKey: thumbnail.key,
      imageSize: blank.size,
      textHeightPx: page.textHeightPx,
      place: page.place && placeOfBox(page.place, box),
      numberBox: numberIn(item),
    },
  };
}
