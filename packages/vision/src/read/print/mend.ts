import { centreX, widthOf } from '../../image/rects.ts';
import { sum } from '../../lists.ts';
import type { Space } from '../../segment/types.ts';
import type { Token } from '../types.ts';
import { isCharacter, OTHER, WRITTEN } from './alphabet.ts';
import type { Cut } from './cut.ts';
import { type Glyph, isSeen, isSure, type MathsReader } from './maths-reader.ts';
import { crop, inkedSpans, inkOf, type Ribbon, readParts, regionOf, type Span } from './ribbon.ts';

/** Columns where a printed character is likelier, by `gain`, on the page as photographed than in the print layer. */
type Dispute = Span & { gain: number; isReclaimed: boolean };

/** Neat handwriting often reads as print, though seldom this surely throughout. */
const isPrintLike = (glyphs: Glyph[]): boolean => sum(glyphs, (each) => each.probability) > 0.8 * glyphs.length;
const isPrinted = (glyph: Glyph): boolean => isCharacter(glyph) && glyph.text !== WRITTEN;
const isSign = ({ text }: Glyph): boolean => /[-=≈+÷∠]/.test(text);
/** High enough to show whether the ink keeps to the line, as print does. */
const LOOK_EMS = 0.8;

/** Looks again wherever the split gave ink on a line to a pen, and puts back on the ribbon what proves to be print. */
export async function mend(cut: Cut, seen: Glyph[], spaces: Space[], maths: MathsReader): Promise<Dispute[]> {
  const { width, emPx, pageLeft } = cut.ribbon;
  const [printed, unread] = [seen.filter(isSeen).filter(isPrinted), cut.pen.slice()];
  const reachOf = ({ text }: Glyph): number => (text === OTHER ? 0.55 : 0.35) * emPx;
  const hasRoom = (space: Space): boolean => space.shape !== 'rule' || widthOf(space) > 1.2 * emPx;
  for (const { left, right } of spaces.filter(hasRoom)) unread.fill(0, Math.max(0, left - pageLeft), right - pageLeft);
  // A point or a colon may be the stub of a sign.
  for (const glyph of printed.filter((each) => !'.:'.includes(each.text) && isPrintLike([each])))
    unread.fill(0, Math.max(0, glyph.x - reachOf(glyph) + 1), glyph.x + reachOf(glyph) + 1);
  // What follows a closing equals sign is an answer, however neat.
  if (/[=≈]/.test(printed.at(-1)?.text ?? '')) unread.fill(0, printed.at(-1)!.x);
  const spans = inkedSpans(unread, emPx / 2)
    .filter(({ from, to }) => to - from >= emPx / 5)
    .map(({ from, to }) => ({ from: from - emPx / 5, to: to + emPx / 5 }));
  if (spans.length === 0 || !isPrintLike(printed)) return [];
  const asPhotographed = await readParts(cut.recut('even', LOOK_EMS), spans, maths);
  // A sign that lost all but a stub to the answer beside it is judged apart from that answer.
  const stubs = inkOf(crop(cut.recut('print', 0), regionOf(cut.ribbon, 0.5))).columns;
  for (const { x } of asPhotographed.filter((glyph) => isSign(glyph) && unread[Math.round(glyph.x)]))
    if (stubs.subarray(x - emPx / 3, x + emPx / 3).some(Boolean))
      spans.push({ from: x - emPx / 2, to: Math.min(x + emPx / 2, width - 1) });
  // A bracket or a bar is as likely to be the side of a ring and, in a bare sum, a Chinese character to be a blot.
  const doubtful = `()[]|${printed.some(({ text }) => text === OTHER) ? '' : OTHER}`;
  return spans.flatMap(({ from, to }) => {
    const read = asPhotographed.filter((glyph) => isSeen(glyph) && glyph.x >= from && glyph.x <= to);
    const missed = read.filter((glyph) => isPrinted(glyph) && !doubtful.includes(glyph.text));
    const before = (glyph: Glyph): number =>
      printed.find(({ text, x }) => text === glyph.text && Math.abs(x - glyph.x) < reachOf(glyph))?.probability ?? 0;
    const gain = Math.max(0, ...missed.map((glyph) => glyph.probability - before(glyph)));
    const isAlone = missed.length === read.length || read.filter(isCharacter).every(isSign);
    const isReclaimed = gain > 0.4 && to < width && isAlone && isPrintLike(missed);
    if (isReclaimed) Object.assign(cut.ribbon, cut.recut('even', LOOK_EMS, { from, to }));
    return isReclaimed || missed.some(({ text }) => text !== '=') ? { from, to, gain, isReclaimed } : [];
  });
}

/** A character that may be missing, or was taken back, casts its chance as doubt on the tokens that stand there. */
export function disputed(token: Token, disputes: readonly Dispute[], { pageLeft, emPx }: Ribbon): Token {
  const x = centreX(token) - pageLeft;
  const near = disputes.filter(({ from, to }) => !token.shape && from < x + 0.8 * emPx && to > x - 0.8 * emPx);
  const isReclaimed = isSure(token) && near.some((each) => each.isReclaimed && each.from < x && each.to > x);
  return { ...token, probability: Math.min(token.probability, ...near.map(({ gain }) => 1 - gain / 2)), isReclaimed };
}
