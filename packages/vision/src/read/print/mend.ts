import type { Raster } from '../../image/raster.ts';
import { sum } from '../../lists.ts';
import { isMark, OTHER, WRITTEN } from './alphabet.ts';
import type { Cut } from './cut.ts';
import { type Glyph, isSeen, type MathsReader } from './maths-reader.ts';
import { inkedSpans, paste, range, type Span } from './ribbon.ts';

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
  const chanceAt = (x: number): number =>
    Math.max(0, ...printed.map((glyph) => (Math.abs(glyph.x - x) < halfWidthOf(glyph) * emPx ? glyph.probability : 0)));

  const isUnread = pen.map((count, x) => Number(count > 0 && chanceAt(x) < PRINT_LIKE));
  const spans = inkedSpans(pen, emPx / 2).filter(
    ({ from, to }) => sum(range(from, to), (x) => isUnread[x]!) >= emPx / 5,
  );
  const asPhotographed = spans.length > 0 ? await maths(recut(even, { from: 0, to: width }, REACH_EMS)) : [];
  return spans.flatMap((span) => {
    const [from, to] = [Math.max(0, span.from - 2), Math.min(width, span.to + 2)];
    const read = asPhotographed.filter((glyph) => isSeen(glyph) && glyph.x >= from && glyph.x <= to);
    // A bracket or a bar is as likely to be the side of a ring.
    const missed = read.filter((glyph) => isPrinted(glyph) && !/[()[\]|]/.test(glyph.text));
    const gain = Math.max(0, ...missed.map(({ x, probability }) => probability - chanceAt(x)));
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
