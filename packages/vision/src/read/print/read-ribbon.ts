import { fill } from '../../image/raster.ts';
import type { Character, Ocr, Readers } from '../types.ts';
import { COVER_CLOSING, isCharacter, OTHER, WRITTEN } from './alphabet.ts';
import { combine } from './combine.ts';
import { stacked, withFormulas } from './formulas.ts';
import { type Glyph, isSeen } from './maths-reader.ts';
import { crop, type Ribbon, readParts, regionOf, type Span } from './ribbon.ts';
import { findStacks, type Stack } from './stacks.ts';
import { spelt } from './tokens.ts';

/** A sum that the maths reader is this sure of is not shown to the general recogniser, which takes far longer. */
const NEEDS_NO_CHECK = 0.95;
const STRIP_EMS = 1.6;
/** Chinese reads as well when narrowed by this share, but a run of one digit needs two steps for each to be counted. */
const [NARROWING, WIDENED] = [0.35, 1.5];

const needsCheck = ({ text, probability }: Glyph): boolean =>
  probability > 0.1 && (probability < NEEDS_NO_CHECK || text === OTHER || text === WRITTEN);

/** Completes what the maths reader has `seen` on a ribbon: with the general recogniser, and by reading its stacks. */
export async function readRibbon(ribbon: Ribbon, seen: Glyph[], readers: Readers, all = ribbon): Promise<Glyph[]> {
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

/** The general recogniser takes time by the width, so it is shown only where the maths reader has `seen` something. */
export function recognise(ribbon: Ribbon, seen: readonly Glyph[], hidden: readonly Span[], ocr: Ocr): Promise<Glyph[]> {
  const shown = crop(ribbon, regionOf(ribbon, 1.2 * STRIP_EMS));
  for (const { from, to } of hidden) fill(shown, { left: from, right: to, top: 0, bottom: shown.height }, 255);
  const places = seen.filter(isCharacter).map(({ x }) => ({ from: x, to: x }));
  const repeats = /(\d)\1\1/.test(spelt(seen));
  const stretch = repeats ? WIDENED : 1 - (NARROWING * seen.filter(({ text }) => text === OTHER).length) / seen.length;
  return readParts(shown, places, async (parts) =>
    respelt(await ocr.recognise(parts, regionOf(parts, STRIP_EMS), { stretch, keepsFaint: true })),
  );
}

/** Full-width forms, ², ℃ and // are spelt as the maths reader spells them. Chinese punctuation stays. */
function respelt(characters: readonly Character[]): Glyph[] {
  const isParallel = (at: number): boolean => /^[∥/]\/$/.test(`${characters[at]?.text}${characters[at + 1]?.text}`);
  return characters.flatMap(({ text: form, ...character }, at) => {
    if (isParallel(at - 1)) return [];
    const plain = isParallel(at) ? '∥' : /[，？！：；…①-⑳Ⅰ-ⅹ]/.test(form) ? form : form.normalize('NFKC');
    const track = /[⁰¹²³⁴-⁻]/.test(form) ? 'raised' : /[₀-₉]/.test(form) ? 'lowered' : 'line';
    return [...plain.replace('_', '')].map((text) => ({ ...character, text, track }));
  });
}
