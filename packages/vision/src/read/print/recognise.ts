import { whitePaper } from '../../image/blobs.ts';
import type { Character, Ocr } from '../ocr/index.ts';
import type { Glyph } from './maths-reader.ts';
import { inkByColumn, inkedSpans, type Ribbon, range, regionOf, type Span } from './ribbon.ts';

const STRIP_EMS = 1.6;
/** The recogniser takes time by the width, so it is shown only this many ems of paper on either side of the ink. */
const MARGIN_EMS = 0.5;

/** What the general recogniser reads on a ribbon, outside some of its columns. */
export async function recognise(ribbon: Ribbon, skipped: readonly Span[], stretch: number, ocr: Ocr): Promise<Glyph[]> {
  const margin = Math.round(MARGIN_EMS * ribbon.emPx);
  const isShown = (x: number): boolean =>
    x >= 0 && x < ribbon.width && !skipped.some(({ from, to }) => x >= Math.round(from) && x < Math.round(to));
  const ink = inkByColumn(ribbon).map((count, x) => (isShown(x) ? count : 0));
  const columns = inkedSpans(ink, 2 * margin).flatMap(({ from, to }) => range(from - margin, to + margin));
  const closed = { ...ribbon, ...whitePaper(columns.length, ribbon.height) };
  const sources = Int32Array.from(columns, (x) => (isShown(x) ? x : -1));
  for (let row = 0, at = 0; row < ribbon.data.length; row += ribbon.width) {
    for (let x = 0; x < sources.length; x++, at++)
      if (sources[x]! >= 0) closed.data[at] = ribbon.data[row + sources[x]!]!;
  }
  const read = await ocr.recognise(closed, regionOf(closed, STRIP_EMS), { stretch, keepsFaint: true });
  return respelt(read).map((glyph) => ({ ...glyph, x: columns[Math.floor(glyph.x)]! }));
}

/** Full-width forms, ², ℃ and // are spelt as the maths reader spells them. Chinese punctuation stays. */
function respelt(characters: readonly Character[]): Glyph[] {
  const isParallel = (at: number): boolean => /^[∥/]\/$/.test(`${characters[at]?.text}${characters[at + 1]?.text}`);
  return characters.flatMap(({ text: form, ...character }, at) => {
    if (isParallel(at - 1)) return [];
    const spelt = isParallel(at) ? '∥' : /[，？！：；…①-⑳Ⅰ-ⅹ]/.test(form) ? form : form.normalize('NFKC');
    const track = /[⁰¹²³⁴-⁻]/.test(form) ? 'raised' : /[₀-₉]/.test(form) ? 'lowered' : 'line';
    return [...spelt.replace('_', '')].map((text) => ({ ...character, text, track }));
  });
}
