import { fill } from '../../image/raster.ts';
import type { Character, Ocr } from '../ocr/index.ts';
import { isCharacter, OTHER } from './alphabet.ts';
import type { Glyph } from './maths-reader.ts';
import { crop, type Ribbon, readParts, regionOf, type Span } from './ribbon.ts';
import { spelt } from './tokens.ts';

const STRIP_EMS = 1.6;
/** Chinese reads as well when narrowed by this share, but a run of one digit needs two steps for each to be counted. */
const [NARROWING, WIDENED] = [0.35, 1.5];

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
