import {
  attemptSchema,
  captureRequestSchema,
  idSchema,
  instantSchema,
  paperSchema,
  questionSchema,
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

/** Each is a file `{name}.jsonl`, with one record a line. */
export const RECORD_SCHEMAS = {
  questions: questionSchema,
  attempts: attemptSchema,
  papers: paperSchema,
  captures: captureRequestSchema.extend({ id: idSchema }),
};
export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type Records = { [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]>[] };

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export function recordFile(kind: RecordKind): string {
  return `${kind}.jsonl`;
}
