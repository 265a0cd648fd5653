import { sum } from '../../lists.ts';
import type { Character, Ocr } from '../ocr/index.ts';
import { crop, inkByColumn, inkedSpans, paste, type Ribbon, regionOf, type Span } from './ribbon.ts';

const STRIP_EMS = 1.6;
/** The recogniser takes time by the width, so it is shown only this many ems of paper on either side of the ink. */
const MARGIN_EMS = 0.5;

/** What the general recogniser reads on a ribbon, outside some of its columns. */
export async function recognise(
  ribbon: Ribbon,
  skipped: readonly Span[],
  stretch: number,
  ocr: Ocr,
): Promise<Character[]> {
  const margin = Math.round(MARGIN_EMS * ribbon.emPx);
  const cleared = crop(ribbon, {});
  for (const { from, to } of skipped) {
    const piece = crop(ribbon, { left: Math.max(0, from), right: Math.min(ribbon.width, to) });
    paste(cleared, { ...piece, data: piece.data.fill(255) });
  }
  const pieces = inkedSpans(inkByColumn(cleared), 2 * margin).map(({ from, to }) =>
    crop(cleared, { left: from - margin, right: to + margin }),
  );
  const closed = crop(ribbon, { right: sum(pieces, ({ width }) => width) });
  const columns: number[] = [];
  for (const piece of pieces) {
    paste(closed, { ...piece, pageLeft: ribbon.pageLeft + columns.length });
    for (let x = 0; x < piece.width; x++) columns.push(piece.pageLeft - ribbon.pageLeft + x);
  }
  const read = await ocr.recognise(closed, regionOf(closed, STRIP_EMS), { stretch, keepsFaint: true });
  return respelt(read).map((character) => ({ ...character, x: columns[Math.floor(character.x)]! }));
}

/** Full-width forms, ², ℃ and // are spelt as the maths reader spells them. Chinese punctuation stays. */
function respelt(characters: readonly Character[]): Character[] {
  const isParallel = (at: number): boolean => /^[∥/]\/$/.test(`${characters[at]?.text}${characters[at + 1]?.text}`);
  return characters.flatMap((character, at) => {
    if (isParallel(at - 1)) return [];
    const spelt = isParallel(at)
      ? '∥'
      : character.text.replace(/[^，？！：；…①-⑳Ⅰ-ⅹ]/u, (form) => form.normalize('NFKC'));
    return [...spelt.replace('_', '')].map((text) => ({ ...character, text }));
  });
}
