import { randomBytes, randomUUID } from 'node:crypto';
import {
  type Box,
  type Capture,
  type CaptureMode,
  type CapturePhoto,
  clamp,
  type Draft,
  draftSchema,
  type GradeItem,
  type HomeworkReading,
  MAX,
  type MistakeReading,
  markedItemSchema,
  mediaKey,
  type PageJob,
  type PageReading,
  type Pictures,
  type Place,
  placeOfBox,
  placeSchema,
  type QuestionContent,
  questionContentSchema,
  type RestoredPage,
  restoredPageSchema,
  turnPlace,
} from '@notebook/domain';
import type { VisionService } from '../../ports/vision-service.ts';
import type { NewFile } from '../media/stored-files.ts';

export type Reading = PageReading & Partial<MistakeReading & HomeworkReading>;

export interface PhotoResult {
  files: NewFile[];
  page: RestoredPage;
  suggestion: Capture['suggestion'];
  drafts: Draft[];
  items: Omit<GradeItem, 'index'>[];
}

export function readPhoto(
  vision: VisionService,
  mode: CaptureMode,
  job: PageJob,
  signal: AbortSignal,
): Promise<Reading> {
  if (mode === 'mistake') return vision.readMistakes(job, signal);
  return mode === 'homework' ? vision.gradeHomework(job, signal) : vision.restorePage(job, signal);
}

export function fitText(text: string, maxLength: number): string {
  return text.replaceAll('\0', '').slice(0, maxLength);
}

/** What a model read must be fit to come back in a push, or its question could never be stored. */
export function fitContent(content: QuestionContent): QuestionContent {
  return questionContentSchema.parse({
    ...content,
    text: fitText(content.text, MAX.textLength),
    myAnswer: fitText(content.myAnswer, MAX.answerLength),
    correctAnswer: fitText(content.correctAnswer, MAX.answerLength),
    explanation: fitText(content.explanation, MAX.textLength),
  });
}

const MIN_BOX_SIDE = 0.0001;

function fitBox({ x, y, width, height }: Box): Box {
  return { x: clamp(x), y: clamp(y), width: clamp(width, MIN_BOX_SIDE), height: clamp(height, MIN_BOX_SIDE) };
}

/** Corners that enclose nothing, or cross over, give no place. */
function fitPlace(place: Place): Place | null {
  return placeSchema.safeParse(place).data ?? null;
}

/** Turns a reading into records and the files that they name. Each try makes keys of its own. */
export function resultOf(captureId: string, photo: CapturePhoto, reading: Reading): PhotoResult {
  const pageId = photo.id;
  const place = reading.place ?? turnPlace(photo.corners, photo.rotation);
  const files: NewFile[] = [];
  function keep(pictures: Pictures): Record<'original' | 'blank' | 'thumbnail', string> {
    const name = randomBytes(8).toString('hex');
    const add = (part: 'original' | 'blank' | 'thumbnail'): string => {
      const key = mediaKey(captureId, `${name}-${part}`);
      files.push({ key, fault: null, content: pictures[part] });
      return key;
    };
    return { original: add('original'), blank: add('blank'), thumbnail: add('thumbnail') };
  }

  const pageKeys = keep(reading.pictures);
  const page = restoredPageSchema.parse({
    id: pageId,
    pageKey: pageKeys.original,
    restoredPageKey: pageKeys.blank,
    thumbnailKey: pageKeys.thumbnail,
    size: reading.pictures.size,
    textHeightPx: reading.pictures.textHeightPx,
    gutter: reading.gutter,
    place: fitPlace(place),
  });
  const drafts = (reading.questions ?? []).map(({ boxId, box, preselected, content, pictures }) => {
    const { original, blank, thumbnail } = keep(pictures);
    return draftSchema.parse({
      id: boxId ?? randomUUID(),
      pageId,
      box: fitBox(box),
      preselected,
      revision: 1,
      content: fitContent(content),
      images: {
        originalImageKey: original,
        blankImageKey: blank,
        thumbnailKey: thumbnail,
        imageSize: pictures.size,
        textHeightPx: pictures.textHeightPx,
        place: fitPlace(placeOfBox(place, fitBox(box))),
      },
    });
  });
  const items = (reading.items ?? []).map((item) => ({
    ...markedItemSchema.parse({ ...item, box: fitBox(item.box), answerBox: item.answerBox && fitBox(item.answerBox) }),
    pageId,
    questionId: randomUUID(),
    markedByUser: false,
  }));
  const suggestion = { title: fitText(reading.title, MAX.titleLength), subject: reading.subject };
  return { files, page, suggestion, drafts, items };
}
