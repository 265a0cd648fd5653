import { z } from 'zod';
import { MAX } from '../bounds.ts';
import { captureSchema, draftSchema } from './capture.ts';
import { gradeItemSchema, gradeResultSchema } from './grade.ts';

/** A Mistake or Homework capture with all its results, as a phone can give it back to a server that lacks it. */
export const finishedCaptureSchema = captureSchema
  .extend({
    mode: z.enum(['mistake', 'homework']),
    status: z.literal('done'),
    drafts: z.array(draftSchema).max(MAX.questionsPerCapture),
    grade: gradeResultSchema.extend({ items: z.array(gradeItemSchema).max(MAX.questionsPerCapture) }).nullable(),
  })
  .refine(({ mode, grade }) => (mode === 'homework') === (grade !== null), 'Homework, and nothing else, has marks')
  .refine(({ photos, pages, drafts, grade }) => {
    const ids = new Set(photos.map(({ id }) => id));
    const isOnPages = [...drafts, ...(grade?.items ?? [])].every(({ pageId }) => ids.has(pageId));
    return isOnPages && ids.size === pages.length && photos.every(({ id }, at) => id === pages[at]?.id);
  }, 'Each photo has one page, and each question lies on one');
export type FinishedCapture = z.infer<typeof finishedCaptureSchema>;
