import { z } from 'zod';
import { boxSchema } from '../geometry.ts';
import { idSchema } from '../primitives.ts';
import { classificationSchema } from './classification.ts';
import { answerSourceSchema, slipSchema } from './question.ts';

export const unscoredReasonSchema = z.enum(['not-recognised', 'not-answered', 'needs-checking']);

/** Results stored by the first release lack the optional fields. */
export const markedItemSchema = classificationSchema.extend({
  /** The item's printed number, such as `3` or `2(1)`, which an answer key refers to; empty if it has none. */
  label: z.string(),
  /** The printed number of its section, such as `二`, which an answer key refers to. */
  section: z.string().optional(),
  /** The heading that it stands under, such as `得数保留一位小数`. */
  instruction: z.string().optional(),
  question: z.string(),
  detected: z.string(),
  expected: z.string(),
  /** Null exactly when `unscored` gives a reason. */
  correct: z.boolean().nullable(),
  unscored: unscoredReasonSchema.nullable(),
  /** Unscored, but probably a mistake. */
  suspect: z.boolean().optional(),
  /** Its answer was read well enough for a key or a tutor to tick it, but not to cross it. */
  mayBeMisread: z.boolean().optional(),
  explanation: z.string(),
  answerSource: answerSourceSchema,
  slip: slipSchema.nullable(),
  /** Question and answer together, on the restored page. */
  box: boxSchema,
  answerBox: boxSchema.nullable(),
  /** Its printed number, which may lie outside `box`. */
  numberBox: boxSchema.nullish(),
});
export type MarkedItem = z.infer<typeof markedItemSchema>;

export const gradeItemSchema = markedItemSchema.extend({
  /** From 0, across all pages. */
  index: z.int().min(0),
  pageId: idSchema,
  /** The id that the item takes in the notebook, so it is added once. */
  questionId: idSchema,
  /** The user gave the verdict, so no key or tutor overrules it. */
  markedByUser: z.boolean(),
});
export type GradeItem = z.infer<typeof gradeItemSchema>;

export const gradeResultSchema = z.object({
  id: idSchema,
  captureId: idSchema,
  items: z.array(gradeItemSchema),
  score: z.int(),
  total: z.int(),
  answerKey: z.object({ status: z.enum(['reading', 'applied', 'unreadable']), text: z.string() }).nullable(),
  /** What was read on the latest photo of a key, once it has been. */
  keyPhotoText: z.string().nullish(),
});
export type GradeResult = z.infer<typeof gradeResultSchema>;

/** Unscored items count toward neither figure. */
export function scoreOf(items: readonly Pick<MarkedItem, 'correct'>[]): { score: number; total: number } {
  return {
    score: items.filter((item) => item.correct === true).length,
    total: items.filter((item) => item.correct !== null).length,
  };
}
