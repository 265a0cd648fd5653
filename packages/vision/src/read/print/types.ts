import type { Character } from '../ocr/index.ts';
import type { MathsTrack } from './alphabet.ts';

/** A character or a LaTeX construct. `x` is the column of its ribbon where it was seen. */
export interface Glyph extends Character {
  track: MathsTrack;
  /** How far a construct is known to extend on either side of `x`. */
  reach?: number;
}
