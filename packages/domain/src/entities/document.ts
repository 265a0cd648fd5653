import { z } from 'zod';
import { type Size, sizeSchema } from '../geometry.ts';
import { type MediaKey, mediaKey, mediaKeySchema } from '../primitives.ts';

export const documentFailureSchema = z.enum(['locked', 'damaged', 'too-many-pages', 'timed-out', 'processing-error']);
export type DocumentFailure = z.infer<typeof documentFailureSchema>;

/** A fault in the PDF itself, which trying again cannot mend. */
export class DocumentError extends Error {
  readonly failure: DocumentFailure;

  constructor(failure: DocumentFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** A PDF being turned into pictures, which the phone then treats as photos. */
export const documentSchema = z.object({
  status: z.enum(['rendering', 'done', 'failed']),
  failure: documentFailureSchema.nullable(),
  /** 0 until the first page is drawn. */
  pageCount: z.int().min(0),
  /** Grows as pages are drawn. */
  pages: z.array(z.object({ imageKey: mediaKeySchema, thumbnailKey: mediaKeySchema, size: sizeSchema })),
});
export type ImportedDocument = z.infer<typeof documentSchema>;

/** Where the phone uploads the PDF. */
export function documentKey(documentId: string): MediaKey {
  return mediaKey(documentId, 'document', 'pdf');
}

/** JPEGs of one page of a PDF. */
export interface RenderedPage {
  image: Uint8Array;
  thumbnail: Uint8Array;
  size: Size;
  /** Of the whole PDF. */
  pageCount: number;
}
