import { z } from 'zod';
import { MAX } from '../bounds.ts';
import { boxSchema, sizeSchema } from '../geometry.ts';
import { derivedId } from '../ids.ts';
import { placeSchema } from '../places.ts';
import { daySchema, idSchema, instantSchema, mediaKeySchema, textSchema } from '../primitives.ts';
import { brushStrokesSchema, type Canvas } from './brush.ts';
import { classificationSchema } from './classification.ts';
import { editedAtSchema } from './record.ts';

export const MASTERIES = ['new', 'learning', 'mastered'] as const;
export const masterySchema = z.enum(MASTERIES);
export type Mastery = z.infer<typeof masterySchema>;

/** Where the correct answer came from. A tutor's is shown as a model's. */
export const answerSourceSchema = z.enum(['none', 'calculation', 'key', 'tutor', 'user']);
export type AnswerSource = z.infer<typeof answerSourceSchema>;

/** The name of a slip that marking could show, such as `missed-carry`. */
export const slipSchema = z.string().regex(/^[a-z-]{1,40}$/);

export const questionContentSchema = classificationSchema.extend({
  text: textSchema(MAX.textLength),
  myAnswer: textSchema(MAX.answerLength),
  correctAnswer: textSchema(MAX.answerLength),
  explanation: textSchema(MAX.textLength),
  answerSource: answerSourceSchema,
  slip: slipSchema.nullable(),
});
export type QuestionContent = z.infer<typeof questionContentSchema>;

/** The blank and the original share one size and line up to the pixel. */
export const questionImagesSchema = z.object({
  originalImageKey: mediaKeySchema,
  /** Null until the server has removed the handwriting, as for a guest. */
  blankImageKey: mediaKeySchema.nullable(),
  /** Cut from the blank, so it never shows an answer. */
  thumbnailKey: mediaKeySchema.nullable(),
  imageSize: sizeSchema,
  /** The height of a printed character in the images. */
  textHeightPx: z.number().positive().nullable(),
  place: placeSchema.nullable().default(null),
  /** Where the number that it had on its paper is printed. */
  numberBox: boxSchema.nullable().default(null),
  /** Whether the images show a figure or table; null if nothing has looked. */
  holdsFigure: z.boolean().nullable().default(null),
});
export type QuestionImages = z.infer<typeof questionImagesSchema>;
/** For images that no model has looked at as one question. */
export const UNEXAMINED = { numberBox: null, holdsFigure: null } as const;

export function canvasOf({ place, imageSize }: QuestionImages): Canvas {
  return { place, size: imageSize };
}

export const PIECE_ROLES = ['continuation', 'figure', 'passage'] as const;
export type PieceRole = (typeof PIECE_ROLES)[number];

/** Something that a question needs and that lies outside its own box. */
export const pieceSchema = questionImagesSchema.extend({
  /** The same in every question that shares it. A draft that was joined keeps its id. */
  id: idSchema,
  /** The capture that reads it, if any. */
  captureId: idSchema.nullable(),
  role: z.enum(PIECE_ROLES),
  text: textSchema(MAX.textLength),
  strokes: brushStrokesSchema,
});
export type Piece = z.infer<typeof pieceSchema>;

/** One that the phone cut from a restored page has a blank already, but no words. */
export function isRead({ thumbnailKey }: Piece): boolean {
  return thumbnailKey !== null;
}

export function capturesAwaitedBy(pieces: readonly Piece[]): string[] {
  return pieces.flatMap((piece) => (isRead(piece) ? [] : (piece.captureId ?? [])));
}

export const answerPictureSchema = z.object({
  imageKey: mediaKeySchema,
  size: sizeSchema,
  textHeightPx: z.number().positive().nullable(),
});
export type AnswerPicture = z.infer<typeof answerPictureSchema>;

/** What a reading suggests beside the content, whose field names the first release's `editedFields` fixes. */
export const questionExtrasSchema = z.object({
  pieces: z.array(pieceSchema).max(MAX.pieces).default([]),
  /** What the marker wrote beside the wrong answer. */
  correction: textSchema(MAX.answerLength).default(''),
  /** The exam or homework that it comes from. */
  source: textSchema(MAX.titleLength).trim().default(''),
  /** Its knowledge points. */
  tags: z.array(textSchema(MAX.nameLength).min(1)).max(MAX.tags).default([]),
});
export type QuestionExtras = z.infer<typeof questionExtrasSchema>;
export const NO_EXTRAS = questionExtrasSchema.parse({});

/** Folded from a question's attempts and never edited. */
export const progressSchema = z.object({ mastery: masterySchema, streak: z.int().min(0), nextDue: daySchema });
export type Progress = z.infer<typeof progressSchema>;

/** A new field needs only a `.default`: it is then stored, merged, synced and archived. */
export const questionSchema = z.object({
  id: idSchema,
  captureId: idSchema,
  ...questionContentSchema.shape,
  ...questionImagesSchema.shape,
  ...questionExtrasSchema.shape,
  ...progressSchema.shape,
  pieces: z.array(pieceSchema).max(MAX.mergedPieces).default([]),
  /** A worked answer that the user boxed or photographed. */
  answerPictures: z.array(answerPictureSchema).max(MAX.mergedPieces).default([]),
  /**
   * How often the user has added or removed each piece and answer picture, so odd for those that it has. It tells a
   * removed one from one that this version has not heard of, and from one that was joined again.
   */
  pictureChanges: z
    .record(idSchema.or(mediaKeySchema), z.int().min(1))
    .refine((counts) => Object.keys(counts).length <= MAX.changedPictures)
    .default({}),
  strokes: brushStrokesSchema,
  note: textSchema(MAX.textLength),
  autoClassified: z.boolean(),
  /** The fields of the reading that the user changed. */
  editedFields: z.array(questionContentSchema.keyof()).max(20),
  editedAt: editedAtSchema,
  /** The revision of the draft that it has taken in; 0 for none. Correcting a homework item raises it. */
  draftRevision: z.int().min(0).max(MAX.readings),
  createdOn: daySchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
});
export type Question = z.infer<typeof questionSchema>;

export const PICTURE_LISTS = ['pieces', 'answerPictures'] as const;
export type PictureLists = Pick<Question, (typeof PICTURE_LISTS)[number]>;

/** The text was read before the user erased what the model had missed, so it may still hold that answer. */
export function textMayTell(
  question: Pick<Question, 'blankImageKey' | 'strokes'> & Partial<Pick<Question, 'editedFields' | 'pieces'>>,
): boolean {
  const { editedFields = [], pieces = [] } = question;
  const continuations = pieces.filter(({ role, text }) => role === 'continuation' && text);
  // Joining edits the text too, and corrects nothing.
  if (editedFields.includes('text') && continuations.length === 0) return false;
  return [question, ...continuations].some(
    ({ blankImageKey, strokes }) => blankImageKey !== null && strokes.some(({ tool }) => tool === 'erase'),
  );
}

export const attemptSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  answeredAt: instantSchema,
  /** Fixed when answered, so every phone folds the same schedule wherever it travels. */
  answeredOn: daySchema,
  correct: z.boolean(),
  typedAnswer: textSchema(MAX.answerLength).nullable(),
  /** Makes it no redo of its own, but the user's verdict on the attempt with this id. */
  overrules: idSchema.nullable().default(null),
});
export type Attempt = z.infer<typeof attemptSchema>;

/** The same attempts at another question, under new ids. */
export function moveAttempts(
  attempts: readonly Attempt[],
  questionId: string,
  idFor = (id: string): string => derivedId(questionId, id),
): Attempt[] {
  return attempts.map(({ id, overrules, ...attempt }) => ({
    ...attempt,
    id: idFor(id),
    questionId,
    overrules: overrules && idFor(overrules),
  }));
}

export const questionEditSchema = questionSchema
  .pick({
    subject: true,
    difficulty: true,
    errorType: true,
    text: true,
    myAnswer: true,
    correctAnswer: true,
    explanation: true,
    note: true,
    strokes: true,
  })
  // Without their defaults, which an edit that leaves them out would otherwise write.
  .extend({
    pieces: questionSchema.shape.pieces.unwrap(),
    correction: questionSchema.shape.correction.unwrap(),
    source: questionSchema.shape.source.unwrap(),
    tags: questionSchema.shape.tags.unwrap(),
    answerPictures: questionSchema.shape.answerPictures.unwrap(),
  })
  .partial();
export type QuestionEdit = z.infer<typeof questionEditSchema>;

const LISTS = [...PICTURE_LISTS, 'tags'] as const;

/** An edit is refused whole, so that nothing is cut off unseen. */
export class OverfullError extends Error {
  readonly part: (typeof LISTS)[number] | 'text';

  constructor(part: OverfullError['part']) {
    super(`A question has no room for more ${part}`);
    this.part = part;
  }
}

/** A list that a merge has left over its limit `before` can still be changed, but not lengthened. */
export function checkedEdit(edit: QuestionEdit, before: Partial<PictureLists> = {}): QuestionEdit {
  for (const list of PICTURE_LISTS) {
    if ((edit[list]?.length ?? 0) > Math.max(MAX.pieces, before[list]?.length ?? 0)) throw new OverfullError(list);
  }
  const { data, error } = questionEditSchema.safeParse(edit);
  if (data) return data;
  const excess = error.issues.find(({ code, path }) => code === 'too_big' && path.length === 1);
  throw excess ? new OverfullError(LISTS.find((list) => list === excess.path[0]) ?? 'text') : error;
}

/** Applies what a user changed. The caller stamps the times. */
export function editQuestion(question: Question, edit: QuestionEdit): Question {
  const edited = { ...question, ...edit };
  edited.editedFields = questionContentSchema
    .keyof()
    .options.filter((field) => edited[field] !== question[field] || question.editedFields.includes(field));
  const reclassified = classificationSchema.keyof().options.some((field) => edited[field] !== question[field]);
  if (reclassified) edited.autoClassified = false;
  if (edited.correctAnswer !== question.correctAnswer) edited.answerSource = edited.correctAnswer ? 'user' : 'none';
  return edited;
}
