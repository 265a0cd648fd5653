import type { Crop, Stage } from './entities/capture.ts';
import type { Subject } from './entities/classification.ts';
import type { MarkedItem } from './entities/grade.ts';
import type { PieceRole, QuestionContent } from './entities/question.ts';
import type { Box, Size } from './geometry.ts';
import type { Place } from './places.ts';
import type { Language } from './primitives.ts';

export interface PageJob {
  photo: Uint8Array;
  crop: Crop;
  language: Language;
  grade: number | null;
  onStage?: (stage: Stage) => void;
}

/** JPEGs of a page or a question. `original` and `blank` line up to the pixel; the thumbnail shows the blank. */
export interface Pictures {
  original: Uint8Array;
  blank: Uint8Array;
  thumbnail: Uint8Array;
  size: Size;
  textHeightPx: number;
}

export interface PageReading {
  pictures: Pictures;
  /** Left out, the pictures show the crop as it was asked for. */
  place?: Place;
  /** Where a two-page spread folds, as a share of the width. */
  gutter: number | null;
  /** Empty when the page has no heading. */
  title: string;
  subject: Subject;
}

/** Something that a question needs and that lies outside its own box. */
export interface PieceReading {
  role: PieceRole;
  /** Questions that share a passage or a figure give it the same box. */
  box: Box;
  /** Its words. A continuation's also end the question's own text. */
  text: string;
  pictures: Pictures;
}

export interface QuestionReading {
  /** The id of the box that the user drew; null for a proposed question. */
  boxId: string | null;
  box: Box;
  preselected: boolean;
  content: QuestionContent;
  /** What the marker wrote beside a wrong answer; empty if nothing could be read. */
  correction: string;
  pictures: Pictures;
  pieces: PieceReading[];
  /** Where its printed number lies within `pictures`, so that a practice sheet can leave it out. */
  numberBox?: Box | null;
  /** Whether a figure or table lies within `pictures`. */
  holdsFigure?: boolean;
}

export interface MistakeReading extends PageReading {
  questions: QuestionReading[];
}

export interface HomeworkReading extends PageReading {
  items: MarkedItem[];
}

export interface TutorJob {
  /** A blank image, and the part of it that holds the question. */
  image: Uint8Array;
  box: Box;
  content: QuestionContent;
  language: Language;
  grade: number | null;
}
