import { randomUUID } from 'node:crypto';
import {
  type Attempt,
  type Capture,
  mediaKey,
  type Paper,
  type PaperPage,
  type Piece,
  paperSchema,
  pieceSchema,
  type Question,
  questionSchema,
} from '@notebook/domain';
import sharp from 'sharp';
import { SAMPLE_QUESTION } from '../../dev/sample-vision.ts';

const CREATED = '2025-03-01T08:00:00.000Z';
const STAMPS = { createdAt: CREATED, updatedAt: CREATED, deleted: false };

/** So many minutes after the records below were made. */
export const minute = (minutes: number) => new Date(Date.parse(CREATED) + minutes * 60_000).toISOString();

export const aKey = (extension?: 'pdf') => mediaKey(randomUUID(), 'file', extension);
export const aBox = (y = 0.1) => ({ id: randomUUID(), box: { x: 0.1, y, width: 0.8, height: 0.2 } });

export function aQuestion(fields: Partial<Question> = {}): Question {
  const question = questionSchema.parse({
    id: randomUUID(),
    captureId: randomUUID(),
    ...SAMPLE_QUESTION,
    originalImageKey: aKey(),
    blankImageKey: null,
    thumbnailKey: null,
    imageSize: { width: 800, height: 200 },
    textHeightPx: 27.5,
    mastery: 'new',
    streak: 0,
    nextDue: '2025-03-01',
    strokes: [],
    note: '',
    autoClassified: true,
    editedFields: [],
    draftRevision: 1,
    createdOn: '2025-03-01',
    ...STAMPS,
  });
  return { ...question, ...fields };
}

export function aPiece(fields: Partial<Piece> = {}): Piece {
  return pieceSchema.parse({ ...aQuestion({ text: '', blankImageKey: aKey() }), role: 'figure', ...fields });
}

export function anAttempt(questionId: string, fields: Partial<Attempt> = {}): Attempt {
  const when = { answeredAt: minute(1), answeredOn: '2025-03-01' };
  return { id: randomUUID(), questionId, ...when, correct: true, typedAnswer: null, overrules: null, ...fields };
}

export function aPaper(fields: Partial<Paper> = {}): Paper {
  const empty = { pages: [], removedPageIds: [], pdfKey: null };
  return {
    ...paperSchema.parse({ id: randomUUID(), title: '期中试卷', subject: 'math', ...empty, ...STAMPS }),
    ...fields,
  };
}

export function pagesOf({ id, pages }: Capture): PaperPage[] {
  return pages.map(({ textHeightPx: _, ...page }) => ({
    ...page,
    captureId: id,
    rotation: 0,
    split: false,
    strokes: [],
    editedAt: {},
  }));
}

/** A white page with a black block at its top left, by which its way up is told. */
export function aPage(width = 600, height = 800) {
  const pixels = Buffer.alloc(width * height, 255);
  for (let y = 0; y < height / 4; y++) pixels.fill(0, y * width, y * width + Math.floor(width / 4));
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export const PHOTO = await aPage().jpeg().toBuffer();
export const PDF = Buffer.from(`%PDF-1.7\n${'page '.repeat(50_000)}\n%%EOF`);
