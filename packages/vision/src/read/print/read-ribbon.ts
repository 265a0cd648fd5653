import type { Ocr } from '../ocr/index.ts';
import { COVER_CLOSING, isMark, OTHER, WRITTEN } from './alphabet.ts';
import { combine } from './combine.ts';
import { stacked, withFormulas } from './formulas.ts';
import { type Glyph, isSeen, type MathsReader } from './maths-reader.ts';
import { recognise } from './recognise.ts';
import type { Ribbon } from './ribbon.ts';
import { findStacks, type Stack, type Surroundings } from './stacks.ts';

export interface PrintReaders {
  ocr: Ocr;
  maths: MathsReader;
}

/** A sum that the maths reader is this sure of is not shown to the general recogniser, which takes far longer. */
const NEEDS_NO_CHECK = 0.95;

const isPlain = ({ text, probability }: Glyph): boolean =>
  isMark(text) ||
  text === ' ' ||
  probability < 0.1 ||
  (![OTHER, WRITTEN].includes(text) && probability >= NEEDS_NO_CHECK);

/** Completes what the maths reader has `seen` on a ribbon: with the general recogniser, and by reading its stacks. */
export async function readRibbon(
  ribbon: Ribbon,
  seen: readonly Glyph[],
  readers: PrintReaders,
  surroundings: Surroundings = () => ribbon,
): Promise<Glyph[]> {
  const readRow = async (row: Ribbon): Promise<Glyph[]> => readRibbon(row, await readers.maths(row), readers);
  const readStack = async (stack: Stack): Promise<Glyph[]> =>
    stacked(stack, await Promise.all(stack.rows.map(readRow)));
  const stacks = (await Promise.all(findStacks(seen, ribbon, surroundings).map(readStack))).flat();
  const hidden = stacks.map(({ x, reach = 0 }) => ({ from: x - reach, to: x + reach }));
  const flat = seen.filter(
    ({ x, text }) => text === COVER_CLOSING || hidden.every(({ from, to }) => x < from || x > to),
  );
  const glyphs = flat.every(isPlain)
    ? flat.filter(isSeen)
    : combine(await recognise(ribbon, flat, hidden, readers.ocr), flat, ribbon.emPx);
  return withFormulas([...glyphs, ...stacks].sort((a, b) => a.x - b.x));
}
