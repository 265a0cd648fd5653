import type { Ocr } from '../ocr/index.ts';
import { COVER_CLOSING, isCharacter, OTHER, WRITTEN } from './alphabet.ts';
import { combine } from './combine.ts';
import { stacked, withFormulas } from './formulas.ts';
import { type Glyph, isSeen, type MathsReader } from './maths-reader.ts';
import { recognise } from './recognise.ts';
import type { Ribbon } from './ribbon.ts';
import { findStacks, type Stack } from './stacks.ts';

export interface PrintReaders {
  ocr: Ocr;
  maths: MathsReader;
}

/** A sum that the maths reader is this sure of is not shown to the general recogniser, which takes far longer. */
const NEEDS_NO_CHECK = 0.95;

const needsCheck = ({ text, probability }: Glyph): boolean =>
  probability > 0.1 && (probability < NEEDS_NO_CHECK || text === OTHER || text === WRITTEN);

/** Completes what the maths reader has `seen` on a ribbon: with the general recogniser, and by reading its stacks. */
export async function readRibbon(ribbon: Ribbon, seen: Glyph[], readers: PrintReaders, all = ribbon): Promise<Glyph[]> {
  const readRow = async (row: Ribbon): Promise<Glyph[]> => readRibbon(row, await readers.maths(row), readers);
  const read = async (stack: Stack): Promise<Glyph[]> => stacked(stack, await Promise.all(stack.rows.map(readRow)));
  const stacks = (await Promise.all(findStacks(seen, ribbon, all).map(read))).flat();
  const hidden = stacks.map(({ x, reach = 0 }) => ({ from: x - reach, to: x + reach }));
  const isShown = ({ x }: Glyph): boolean => hidden.every(({ from, to }) => x < from || x > to);
  const flat = seen.filter((glyph) => glyph.text === COVER_CLOSING || isShown(glyph));
  const recognised = flat.filter(isCharacter).some(needsCheck) && (await recognise(ribbon, flat, hidden, readers.ocr));
  const glyphs = recognised ? combine(recognised, flat, ribbon.emPx) : flat.filter(isSeen);
  return withFormulas([...glyphs, ...stacks].sort((a, b) => a.x - b.x));
}
