import {
  attemptSchema,
  captureModeSchema,
  captureRequestSchema,
  cropSchema,
  draftSchema,
  editedAtSchema,
  finishedCaptureSchema,
  idSchema,
  instantSchema,
  mediaKeySchema,
  paperSchema,
  quadSchema,
  questionEditSchema,
  questionSchema,
  sizeSchema,
} from '@notebook/domain';
import { z } from 'zod';

export const FORMAT = 'scanned-mistake-notebook';
export const VERSION = 2;

export const MANIFEST = 'manifest.json';
export const FILES_FOLDER = 'files/';

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int().min(1),
  exportedAt: instantSchema,
});
export type Manifest = z.infer<typeof manifestSchema>;

const shotSchema = z.object({
  imageKey: mediaKeySchema,
  size: sizeSchema,
  crop: cropSchema,
  found: quadSchema.nullable(),
});

/** Each is a file `{name}.jsonl`, with one record a line. */
export const RECORD_SCHEMAS = {
  questions: questionSchema,
  attempts: attemptSchema,
  papers: paperSchema,
  captures: captureRequestSchema.extend({ id: idSchema }),
  results: finishedCaptureSchema,
  reviews: z.object({
    captureId: idSchema,
    drafts: z.array(
      z.object({
        draft: draftSchema,
        chosen: z.boolean(),
        edit: questionEditSchema,
        editedAt: editedAtSchema.optional(),
      }),
    ),
    source: questionEditSchema.shape.source,
  }),
  scans: z.object({ id: idSchema, mode: captureModeSchema, shots: z.array(shotSchema), paperId: idSchema.optional() }),
  sheets: z.object({
    id: idSchema,
    title: z.string(),
    createdAt: instantSchema,
    questionIds: z.array(idSchema),
    options: z.custom<unknown>((options) => z.looseObject({}).safeParse(options).success),
    pdfKey: mediaKeySchema,
    ticks: z.record(idSchema, z.boolean()),
  }),
};
export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type Records = { [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]>[] };

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export function recordFile(kind: RecordKind): string {
  return `${kind}.jsonl`;
}
