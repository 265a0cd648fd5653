import type { Blob } from '../layout/blobs.ts';
import type { Neighbours } from '../layout/neighbours.ts';
import type { PageLayout, Readers, Token } from '../layout/types.ts';
import type { Candidate, Rect } from '../ocr/index.ts';

/** What reading any item of a page needs. */
export interface Desk {
  layout: PageLayout;
  readers: Readers;
  /** Ink that may be an answer: the pupil's, and print that is part of no question, as neat writing can seem. */
  looseNear: Neighbours<Blob>;
  /** The places for answers, which compete for the ink between them. */
  slotsNear: Neighbours<Rect>;
}

/** What the pupil wrote, and how sure the reading is. */
export interface Answer extends Candidate {
  blobs: Blob[];
  /** The lines that lead up to it, if all of them could be read. */
  working?: string[];
}

/** A question and its answer as they stand on the page, before any marking. */
export interface ReadItem {
  label: string;
  /** The instruction that the question stands under. */
  heading: string;
  question: Candidate;
  /** The question's print; none where it is handwritten. */
  tokens: Token[];
  rect: Rect;
  answer: Answer | undefined;
}

export function joinAnswers(parts: readonly Answer[], separator: string): Answer {
  return {
    text: parts.map((part) => part.text).join(separator),
    probability: Math.min(...parts.map((part) => part.probability)),
    blobs: parts.flatMap((part) => part.blobs),
  };
}
