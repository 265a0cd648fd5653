import { z } from 'zod';
import { MAX } from '../bounds.ts';
import { boxSchema, quadSchema, rotationSchema, sizeSchema } from '../geometry.ts';
import { idSchema, instantSchema, languageSchema, mediaKeySchema, textSchema } from '../primitives.ts';
import { subjectSchema } from './classification.ts';
import { restoredPageSchema } from './paper.ts';
import { NO_EXTRAS, questionContentSchema, questionExtrasSchema, questionImagesSchema } from './question.ts';

export const CAPTURE_MODES = ['mistake', 'homework', 'paper'] as const;
export const captureModeSchema = z.enum(CAPTURE_MODES);
export type CaptureMode = z.infer<typeof captureModeSchema>;

/** A box's id becomes the id of its draft and then of its question, so saving twice makes one question. */
export const questionBoxSchema = z.object({ id: idSchema, box: boxSchema });
export type QuestionBox = z.infer<typeof questionBoxSchema>;

/** Corners and boxes are placed on the photo as stored; the rotation is applied after them. */
export const cropSchema = z.object({
  corners: quadSchema,
  rotation: rotationSchema,
  /** With none in Mistake mode, the server proposes a box for each question. */
  boxes: z.array(questionBoxSchema).max(MAX.boxesPerPhoto),
});
export type Crop = z.infer<typeof cropSchema>;

export const capturePhotoSchema = cropSchema.extend({ id: idSchema, imageKey: mediaKeySchema, size: sizeSchema });
export type CapturePhoto = z.infer<typeof capturePhotoSchema>;

export const captureRequestSchema = z.object({
  mode: captureModeSchema,
  photos: z.array(capturePhotoSchema).min(1).max(MAX.pages),
  /** The paper that the pages belong to, in Paper mode; in Mistake mode, the one whose pages are boxed. */
  paperId: idSchema.nullable(),
  /** Its pictures are not its own photos: mostly pages that the server has already restored (`pageKey`s). */
  fromStoredPages: z.boolean(),
  language: languageSchema,
  createdAt: instantSchema,
});
export type CaptureRequest = z.infer<typeof captureRequestSchema>;

/** A capture that bears its photo's id only reads pieces of a question. Its phone deletes it once they are in place. */
export function readsPieces({ id, photos }: Pick<CaptureRequest, 'photos'> & { id: string }): boolean {
  return photos[0]?.id === id;
}

/** The file names of a photo that is taken for a question, and of what is cut out to be added to it. */
export const ADDED_PHOTO_NAME = 'whole';
export const ADDED_CUT_PREFIX = 'added-';

/** Boxing is free on a picture that came from a scan, which one that was added to a question need not have. */
export function costsScan({ mode, fromStoredPages, photos }: CaptureRequest): boolean {
  const isAdded = ({ imageKey }: CapturePhoto): boolean =>
    [ADDED_PHOTO_NAME, ADDED_CUT_PREFIX].some((name) => imageKey.includes(`/${name}`));
  return mode !== 'mistake' || !fromStoredPages || photos.some(isAdded);
}

/** A question as read from a photo, waiting for the user to review and save it. */
export const draftSchema = z.object({
  id: idSchema,
  pageId: idSchema,
  /** On the restored page. */
  box: boxSchema,
  /** Drawn by the user, or proposed and seen to be wrong. */
  preselected: z.boolean(),
  /** 1 as first read; higher once the tutor has added to it; 0 when cut on the phone and not read yet. */
  revision: z.int().min(0),
  content: questionContentSchema,
  images: questionImagesSchema,
  extras: questionExtrasSchema.default(NO_EXTRAS),
});
export type Draft = z.infer<typeof draftSchema>;

export const stageSchema = z.enum(['flattening', 'erasing', 'reading', 'marking']);
export type Stage = z.infer<typeof stageSchema>;

export const captureFailureSchema = z.enum([
  'not-an-image',
  'truncated-image',
  'heic-image',
  'image-too-small',
  'image-too-large',
  'photo-missing',
  'nothing-readable',
  'timed-out',
  'processing-error',
]);
export type CaptureFailure = z.infer<typeof captureFailureSchema>;

/** A fault in the photo itself, which trying again cannot mend. */
export class PhotoError extends Error {
  readonly failure: CaptureFailure;

  constructor(failure: CaptureFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export const captureSchema = captureRequestSchema.extend({
  id: idSchema,
  status: z.enum(['pending', 'processing', 'done', 'failed']),
  /** What is being done to the first photo that has no page yet. */
  stage: stageSchema.nullable(),
  failure: captureFailureSchema.nullable(),
  failedPhotoId: idSchema.nullable(),
  errorMsg: z.string().nullable(),
  /** Grows as photos finish. */
  pages: z.array(restoredPageSchema),
  drafts: z.array(draftSchema),
  /** Read from the first page. */
  suggestion: z.object({ title: textSchema(MAX.titleLength), subject: subjectSchema }).nullable(),
  tutorPending: z.boolean(),
  updatedAt: instantSchema,
  deleted: z.boolean(),
});
export type Capture = z.infer<typeof captureSchema>;

/** How many of a capture's questions must have been saved and deleted, with none left, for it to go with them. */
export function deletionsToSpend({ mode, photos }: Pick<CaptureRequest, 'mode' | 'photos'>): number | null {
  return mode === 'mistake' ? photos.reduce((sum, { boxes }) => sum + Math.max(1, boxes.length), 0) : null;
}
