import type { Ocr } from '../ocr/index.ts';
import { COVER_CLOSING, isMark, OTHER, WRITTEN } from './alphabet.ts';
import { combine } from './combine.ts';
import { stacked, withFormulas } from './formulas.ts';
import { type Glyph, isSeen, type MathsReader } from './maths-reader.ts';
import { recognise } from './recognise.ts';
import type { Ribbon } from './ribbon.ts';
import { findStacks, type Surroundings } from './stacks.ts';

export interface PrintReaders {
  ocr: Ocr;
  maths: MathsReader;
}

/** A sum that the maths reader is this sure of is not shown to the general recogniser, which takes far longer. */
const NEEDS_NO_CHECK = 0.97;

const isPlain = ({ text, probability }: Glyph): boolean =>
  isMark(text) || (text !== OTHER && text !== WRITTEN && probability >= NEEDS_NO_CHECK);

/** The recogniser takes time by the width, and Chinese characters read as well when they are narrowed. */
const stretchFor = (glyphs: readonly Glyph[]): number =>
  1 - (0.35 * glyphs.filter(({ text }) => text === OTHER).length) / glyphs.length;

/** Completes what the maths reader has `seen` on a ribbon: with the general recogniser, and by reading its stacks. */
export async function readRibbon(
  ribbon: Ribbon,
  seen: readonly Glyph[],
  readers: PrintReaders,
  surroundings?: Surroundings,
): Promise<Glyph[]> {
  const stacks = findStacks(seen, ribbon, surroundings);
  const flat = seen.filter(
    ({ x, text }) => text === COVER_CLOSING || !stacks.some(({ from, to }) => x >= from && x <= to),
  );
  const glyphs = flat.every(isPlain)
    ? flat.filter(isSeen)
    : combine(await recognise(ribbon, stacks, stretchFor(flat), readers.ocr), flat, ribbon.emPx);
  for (const stack of stacks) {
    const rows: Glyph[][] = [];
    for (const row of stack.rows) rows.push(await readRibbon(row, await readers.maths(row), readers));
    if (rows.flat().length === 0) continue;
    const glyph = stacked(stack, rows);
    glyphs.splice(glyphs.findLastIndex(({ x }) => x < glyph.x) + 1, 0, glyph);
  }
  return withFormulas(glyphs);
}
