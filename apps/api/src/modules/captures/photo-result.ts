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
  type Language,
  MAX,
  type MistakeReading,
  markedItemSchema,
  mediaKey,
  type PageJob,
  type PageReading,
  type Pictures,
  type Piece,
  type PieceReading,
  type Place,
  placeOfBox,
  placeSchema,
  type QuestionContent,
  type QuestionImages,
  questionContentSchema,
  type RestoredPage,
  restoredPageSchema,
  turnPlace,
} from '@notebook/domain';
import { topicsOf } from '@notebook/marking';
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
export function resultOf(captureId: string, photo: CapturePhoto, reading: Reading, language: Language): PhotoResult {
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
  function imagesOf({ pictures, box }: Pick<PieceReading, 'pictures' | 'box'>): Partial<QuestionImages> {
    const { original, blank, thumbnail } = keep(pictures);
    return {
      originalImageKey: original,
      blankImageKey: blank,
      thumbnailKey: thumbnail,
      imageSize: pictures.size,
      textHeightPx: pictures.textHeightPx,
      place: fitPlace(placeOfBox(place, fitBox(box))),
    };
  }

  /** A piece that questions share is stored once. */
  const pieces = new Map<string, Partial<Piece>>();
  function pieceOf(read: PieceReading): Partial<Piece> {
    const where = JSON.stringify(fitBox(read.box));
    if (!pieces.has(where)) pieces.set(where, { id: randomUUID(), captureId, strokes: [], ...imagesOf(read) });
    return { ...pieces.get(where), role: read.role, text: fitText(read.text, MAX.textLength) };
  }

  const drafts = (reading.questions ?? []).map((question) => {
    const { boxId, box, preselected, numberBox, holdsFigure } = question;
    const content = fitContent(question.content);
    return draftSchema.parse({
      id: boxId ?? randomUUID(),
      pageId,
      box: fitBox(box),
      preselected,
      revision: 1,
      content,
      images: { ...imagesOf(question), numberBox: numberBox && fitBox(numberBox), holdsFigure },
      extras: {
        pieces: question.pieces.slice(0, MAX.pieces).map(pieceOf),
        correction: fitText(question.correction, MAX.answerLength),
        tags: content.subject === 'math' ? topicsOf(content.text, language) : [],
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
