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
  /** Whether the key follows the questions. */
  answers: boolean;
}

export const DEFAULT_OPTIONS: SheetOptions = { face: 'image', workingSpace: 'medium', similar: 0, answers: true };
