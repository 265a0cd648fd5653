import { z } from 'zod';

export const SUBJECTS = [
  'math',
  'chinese',
  'english',
  'physics',
  'chemistry',
  'biology',
  'history',
  'geography',
  'politics',
  'other',
] as const;
export const subjectSchema = z.enum(SUBJECTS);
export type Subject = z.infer<typeof subjectSchema>;

export const DIFFICULTIES = [1, 2, 3] as const;
export const difficultySchema = z.literal(DIFFICULTIES);
export type Difficulty = z.infer<typeof difficultySchema>;

export const ERROR_TYPES = ['concept', 'calculation', 'careless', 'misread', 'unknown'] as const;
export const errorTypeSchema = z.enum(ERROR_TYPES);
export type ErrorType = z.infer<typeof errorTypeSchema>;

export const classificationSchema = z.object({
  subject: subjectSchema,
  difficulty: difficultySchema,
  errorType: errorTypeSchema,
});
export type Classification = z.infer<typeof classificationSchema>;

export interface Guess<Value> {
  value: Value;
  confidence: number;
}

export const MIN_CONFIDENCE = 0.6;
export const UNCLASSIFIED: Classification = { subject: 'other', difficulty: 2, errorType: 'unknown' };

/** Each field falls back on its own when its guess is unsure. */
export function classify(guesses: { [Field in keyof Classification]: Guess<Classification[Field]> }): Classification {
  const settle = <Value>({ value, confidence }: Guess<Value>, fallback: Value): Value =>
    confidence >= MIN_CONFIDENCE ? value : fallback;
  return {
    subject: settle(guesses.subject, UNCLASSIFIED.subject),
    difficulty: settle(guesses.difficulty, UNCLASSIFIED.difficulty),
    errorType: settle(guesses.errorType, UNCLASSIFIED.errorType),
  };
}
