import type { Raster } from '../../image/raster.ts';
import { sum } from '../../lists.ts';
import { isMark, OTHER, WRITTEN } from './alphabet.ts';
import type { Cut } from './cut.ts';
import { type Glyph, isSeen, type MathsReader } from './maths-reader.ts';
import { inkedSpans, paste, type Span } from './ribbon.ts';

/** Columns where a printed character is read from the page as photographed, though not from the print layer. */
export interface Dispute extends Span {
  /** How much likelier the character is with the pen's ink than without. */
  gain: number;
  isReclaimed: boolean;
}

/** Neat handwriting often reads as print, though seldom this surely throughout. */
const PRINT_LIKE = 0.8;
/** High enough to show whether the ink keeps to the line, as print does. */
const REACH_EMS = 0.8;

/** Looks again wherever the split gave ink on a line to a pen, and pastes onto the ribbon what proves to be print. */
export async function mend(
  { ribbon, pen, recut }: Cut,
  glyphs: readonly Glyph[],
  even: Raster,
  maths: MathsReader,
): Promise<Dispute[]> {
  const { width, emPx } = ribbon;
  const printed = glyphs.filter(isPrinted);
  // What follows a closing equals sign is an answer, however neat.
  if (/[=≈]/.test(printed.at(-1)?.text ?? '')) pen.fill(0, printed.at(-1)!.x);
  const chanceAt = (x: number, among: readonly Glyph[]): number =>
    among.find((glyph) => Math.abs(glyph.x - x) < halfWidthOf(glyph) * emPx)?.probability ?? 0;
  const sure = printed.filter(({ text, probability }) => probability >= PRINT_LIKE && text !== '.');
  const isUnread = pen.map((count, x) => Number(count > 0 && chanceAt(x, sure) === 0));
  const spans = inkedSpans(isUnread, emPx / 2).filter(({ from, to }) => to - from >= emPx / 5);
  const asPhotographed = spans.length > 0 ? await maths(recut(even, { from: 0, to: width }, REACH_EMS)) : [];
  return spans.flatMap((span) => {
    const [from, to] = [Math.max(0, span.from - emPx / 5), Math.min(width, span.to + emPx / 5)];
    const read = asPhotographed.filter((glyph) => isSeen(glyph) && glyph.x >= from && glyph.x <= to);
    // A bracket or a bar is as likely to be the side of a ring.
    const missed = read.filter((glyph) => isPrinted(glyph) && !/[()[\]|]/.test(glyph.text));
    const sameAs = (text: string): Glyph[] => printed.filter((glyph) => glyph.text === text);
    const gain = Math.max(0, ...missed.map(({ x, text, probability }) => probability - chanceAt(x, sameAs(text))));
    const around = printed.filter(({ x }) => x < from || x > to);
    const isReclaimed =
      gain > 0.4 && to < width && missed.length === read.length && [missed, around].every(isSurelyPrint);
    if (isReclaimed) paste(ribbon, recut(even, { from, to }, REACH_EMS));
    return isReclaimed || missed.some(({ text }) => text !== '=') ? { from, to, gain, isReclaimed } : [];
  });
}

const halfWidthOf = ({ text }: Glyph): number => (text === OTHER ? 0.55 : 0.35);

const isPrinted = (glyph: Glyph): boolean =>
  isSeen(glyph) && glyph.text !== WRITTEN && glyph.text !== ' ' && !isMark(glyph.text);

const isSurelyPrint = (glyphs: readonly Glyph[]): boolean =>
  sum(glyphs, ({ probability }) => probability) > PRINT_LIKE * glyphs.length;
