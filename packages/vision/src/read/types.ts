import type { Point } from '@notebook/domain';
import type { Rect } from '../image/rects.ts';
import type { Space } from '../segment/types.ts';

export interface Reading {
  text: string;
  /** The chance that `text` is what stands there. */
  probability: number;
}

/**
 * One printed character, a word gap (` `), an answer space, or one whole LaTeX construct such as `\frac{x}{2}`,
 * `^{n+1}` or `\sqrt{x+1}`.
 */
export interface Token extends Reading, Rect {
  /** Set on an answer space, whose text is `( )`, `____`, `□` or `○`; a numbered cloze blank is `__12__`. */
  shape?: Space['shape'];
  /** The split gave its ink to a pen, but it reads as print. */
  isReclaimed?: boolean;
}

/** A line of print as read, left to right. */
export interface TextLine extends Rect {
  spine: Point[];
  /** The height of its characters. */
  emPx: number;
  tokens: Token[];
}
