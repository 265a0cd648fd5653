import type { Rect } from '../image/rects.ts';
import type { Reading, TextLine, Token } from '../read/types.ts';
import type { Candidate } from '../read/writing/pool.ts';

/** The lines that stand side by side in a column. */
export interface Row extends Rect {
  lines: TextLine[];
  /** Of all its lines, with a gap between each two. */
  tokens: Token[];
  emPx: number;
  column: number;
}

/** Paper within one column. */
export type Room = Rect & { column: number };

export interface Page {
  /** Empty when the page has none. */
  title: string;
  /** The title, running heads and footers. */
  heads: string[];
  sections: Section[];
  /** All of its print, in reading order. */
  rows: Row[];
  /** Its questions are printed, whatever the handwriting says. */
  isPrinted: boolean;
  /** Where the photo has cut through a facing page. */
  facing: Rect[];
  /** Tables too. */
  figures: Rect[];
}

/** Questions under one heading. What stands before the first heading is a section with no number or instruction. */
export interface Section {
  number: string;
  instruction: string;
  passage: { text: string; rects: Rect[] } | null;
  questions: Question[];
}

export type QuestionRect = Rect & { role: 'stem' | 'figure' | 'continuation' };

/** What the marker made of a question or a part. */
export interface Feedback {
  verdict: 'right' | 'wrong' | null;
  correction: string;
}

export interface Question {
  /** As printed, without its punctuation; empty if it has none. */
  number: string;
  numberRect: Rect | null;
  /** With its options and parts, and without its number. */
  text: string;
  /** The stem's comes first, and covers the room for answering. */
  rects: QuestionRect[];
  /** The pupil copied it by hand. */
  isCopied: boolean;
  /** At least one. */
  parts: Part[];
  feedback: Feedback;
}

/** The smallest thing that is answered and marked: a sum of a drill, a sub-question, or a whole plain question. */
export interface Part extends Reading {
  /** What else the question may say. */
  alternatives: Reading[];
  /** `(2)`; empty if it has none. */
  number: string;
  numberRect?: Rect | null;
  /** The words of its question that say what to do with it, such as 用竖式计算. */
  instruction: string;
  /** Its print, or the pupil's own copy of it. */
  rect: Rect;
  /** In a question that was copied by hand, the characters that fill its gaps. */
  fillings?: Rect[];
  answer: Answer | null;
  feedback: Feedback;
}

export interface Answer extends Reading {
  /** What else it may say. */
  alternatives: Candidate[];
  rect: Rect;
  working: string[];
  /** What each of its digits looks like. */
  shapes?: Float32Array[];
  /** Every stroke of the question and the answer went into their readings. */
  isAccountedFor: boolean;
}

/** The print of a plain question or of one sub-question, before any writing is given to it. */
export interface Prompt extends Pick<Part, 'number' | 'numberRect' | 'instruction'> {
  /** In reading order, without the number. A row holds the lines that stand side by side, as options and sums do. */
  rows: TextLine[][];
  /** Where its answer may be: as wide as its column, or its share of a row, and down to whatever comes next. */
  room: Rect[];
}
