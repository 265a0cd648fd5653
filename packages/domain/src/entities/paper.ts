import { z } from 'zod';
import { MAX } from '../bounds.ts';
import { rotationSchema, sizeSchema } from '../geometry.ts';
import { placeSchema } from '../places.ts';
import { idSchema, instantSchema, mediaKeySchema, textSchema } from '../primitives.ts';
import { brushStrokesSchema } from './brush.ts';
import { subjectSchema } from './classification.ts';
import { editedAtSchema } from './record.ts';

/** A photo cropped, flattened and turned upright, with and without its handwriting. The two line up to the pixel. */
export const restoredPageSchema = z.object({
  /** The id of the photo that it was made from. */
  id: idSchema,
  pageKey: mediaKeySchema,
  restoredPageKey: mediaKeySchema,
  thumbnailKey: mediaKeySchema,
  size: sizeSchema,
  textHeightPx: z.number().positive(),
  /** Where a two-page spread folds, as a share of the width. */
  gutter: z.number().gt(0).lt(1).nullable(),
  place: placeSchema.nullable().default(null),
});
export type RestoredPage = z.infer<typeof restoredPageSchema>;

export const paperPageSchema = restoredPageSchema.omit({ textHeightPx: true }).extend({
  captureId: idSchema,
  /** Null while the page waits for the server; `pageKey` and `thumbnailKey` then show the photo. */
  restoredPageKey: mediaKeySchema.nullable(),
  /** Applied after the strokes, which are placed on the image as stored. */
  rotation: rotationSchema,
  /** Printed as two sheets, cut at the gutter or else in the middle. */
  split: z.boolean(),
  strokes: brushStrokesSchema,
  editedAt: editedAtSchema,
});
export type PaperPage = z.infer<typeof paperPageSchema>;

export const paperSchema = z.object({
  id: idSchema,
  /** Empty until the user or the first page supplies one. */
  title: textSchema(MAX.titleLength),
  subject: subjectSchema,
  pages: z.array(paperPageSchema).max(MAX.pages),
  /** Oldest first. It tells a page that the user removed from one that this version has not heard of. */
  removedPageIds: z.array(idSchema).max(MAX.removedPages),
  /** Cleared by every edit that changes what would be printed. */
  pdfKey: mediaKeySchema.nullable(),
  editedAt: editedAtSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
});
export type Paper = z.infer<typeof paperSchema>;
