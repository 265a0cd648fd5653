import { sum } from '../../lists.ts';
import { decodeLine } from '../ctc.ts';
import { openLineReader } from '../line-reader.ts';
import { cutSymbolStrip } from '../strip.ts';
import type { Character, Reading } from '../types.ts';
import { MATHS_SYMBOLS, MATHS_TRACKS, type MathsTrack } from './alphabet.ts';
import { type Ribbon, regionOf } from './ribbon.ts';

/** High enough for powers and indices, and for the near half of a fraction's parts. */
const STRIP_EMS = 2.15;

/** A character or a LaTeX construct. `x` is the column of its ribbon where it was seen. */
export interface Glyph extends Character {
  track: MathsTrack;
  /** How far a construct is known to extend on either side of `x`. */
  reach?: number;
}

/** Our own small model for print: what stands on, over and under a line, from left to right. */
export type MathsReader = (ribbon: Ribbon) => Promise<Glyph[]>;

export async function openMathsReader(threads: number): Promise<MathsReader> {
  const read = await openLineReader(new URL('../../../models/maths.onnx', import.meta.url), MATHS_SYMBOLS, threads);
  return async (ribbon) => {
    const region = regionOf(ribbon, STRIP_EMS);
    const tracks = await read(cutSymbolStrip(ribbon, region));
    return MATHS_TRACKS.flatMap((track, at) =>
      decodeLine(tracks[at]!, region, true).map((character) => ({ ...character, track })),
    ).sort((a, b) => a.x - b.x);
  };
}

export const presenceOf = (character: Character): number =>
  sum([character, ...character.alternatives], ({ probability }) => probability);
export const isSeen = (character: Character): boolean => presenceOf(character) > 0.5;
export const isSure = ({ probability }: Reading): boolean => probability > 0.9;
