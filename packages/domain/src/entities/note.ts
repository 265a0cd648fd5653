import { z } from 'zod';
import { idSchema, instantSchema } from '../primitives.ts';
import { subjectSchema } from './classification.ts';

export const noteSummarySchema = z.object({
  id: idSchema,
  subject: subjectSchema,
  title: z.string(),
  premium: z.boolean(),
  publishedAt: instantSchema,
});
export type NoteSummary = z.infer<typeof noteSummarySchema>;

export const noteSchema = noteSummarySchema.extend({ bodyHtml: z.string() });
export type Note = z.infer<typeof noteSchema>;
