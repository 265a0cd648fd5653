import { compareText, type Question, SUBJECTS } from '@notebook/domain';
import type { Face } from '../question/face.ts';

export const MAX_SHEET_QUESTIONS = 100;

export const FACES: readonly Face[] = ['image', 'text'];
export const WORKING_SPACES = ['small', 'medium', 'large'] as const;
export const SIMILAR_COUNTS = [0, 1, 2] as const;

export interface SheetOptions {
  face: Face;
  workingSpace: (typeof WORKING_SPACES)[number];
  /** How many follow each question that has any. */
  similar: (typeof SIMILAR_COUNTS)[number];
}

export const DEFAULT_OPTIONS: SheetOptions = { face: 'image', workingSpace: 'medium', similar: 0 };

/** By subject, and within one from easy to hard, as a teacher sets a paper. */
export function inSheetOrder<Item extends Pick<Question, 'subject' | 'difficulty' | 'createdAt'>>(
  questions: readonly Item[],
): Item[] {
  return [...questions].sort(
    (a, b) =>
      SUBJECTS.indexOf(a.subject) - SUBJECTS.indexOf(b.subject) ||
      a.difficulty - b.difficulty ||
      compareText(a.createdAt, b.createdAt),
  );
}
