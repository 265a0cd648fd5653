import type { GradeItem, GradeResult } from '@notebook/domain';
import type { Undo } from './live.ts';

export type ItemReading = Pick<GradeItem, 'question' | 'detected'>;

export type GradeChange =
  | { kind: 'verdict'; indexes: number[]; correct: boolean }
  | ({ kind: 'reading'; index: number } & ItemReading)
  | { kind: 'key'; text: string };

export interface ChangedGrade {
  /** Of the questions made from items that are now right: how many left the notebook. */
  withdrawn: number;
  /** And how many stay, because the user has typed on them or redone them. */
  kept: number;
  undo: Undo;
}

export interface GradeService {
  /** The marks as this phone last saw them, with the user's changes; null if it never has. */
  get(captureId: string): Promise<GradeResult | null>;
  /** Needs no network, and is sent once its undo is over. The questions that were made from the items follow. */
  change(captureId: string, change: GradeChange): Promise<ChangedGrade>;
  /** The text on a compressed photo of a key, as the server reads it. No mark changes. */
  readKeyPhoto(captureId: string, uri: string): Promise<string>;
}
