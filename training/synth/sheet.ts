import type { Corpus } from './corpus.ts';
import type { Coverage } from './coverage.ts';
import type { Box } from './geometry.ts';
import type { Hand } from './hand.ts';
import type { Labels } from './labels.ts';
import { AXIS_EMS, type Press } from './press.ts';
import type { Random } from './random.ts';

/** A training page while it is being filled. */
export interface Sheet {
  random: Random;
  corpus: Corpus;
  press: Press;
  pupil: Hand;
  /** The second pen: a teacher's marks, or the pupil's own corrections. */
  teacher: Hand;
  highlighter: Coverage;
  labels: Labels;
  emPx: number;
  linePitchPx: number;
  /** The second colour of the print; black on most pages. */
  accent: string;
  /** The share of answer spaces that the pupil fills in, and of answers that the teacher marks. */
  answered: number;
  marked: number;
}

/** The space left for a block: it starts at the top and takes the height that it needs. */
export type Column = Omit<Box, 'height'>;

/** Prints a drawing that fills `box`, and perhaps marks it. */
export type Figure = (sheet: Sheet, box: Box) => void;

/** Prints one exercise, answers it, and returns the height used. */
export type Block = (sheet: Sheet, column: Column) => number;

/** Labels all that `draw` prints as one line on `baseline`. */
export function printLine<T>({ labels, emPx }: Sheet, baseline: number, draw: () => T): T {
  return labels.line('printLine', baseline - emPx * AXIS_EMS, emPx, draw);
}
