import { type Blob, darknessOf } from '../../image/blobs.ts';
import {
  byLeft,
  centredIn,
  centreX,
  centreY,
  grow,
  heightOf,
  overlapX,
  overlapY,
  type Rect,
  unite,
  widthOf,
} from '../../image/rects.ts';
import { cheapest, percentile, splitWhere } from '../../lists.ts';
import type { Line } from '../../segment/types.ts';
import type { Token } from '../types.ts';
import type { SiftedPrint } from './leaks.ts';

/** Handwriting that is read in one go: all that is in one answer space, or a line as far as the next print. */
export interface Phrase extends Rect {
  blobs: Blob[];
  slope: number;
  space: Token | undefined;
}

/** Ink with less than this share of the pen's darkness was rubbed out, or shows through from the other side. */
const FAINT = 0.4;

export const isLevel = (a: Rect, b: Rect): boolean => overlapY(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));

/** The printed equals sign that some writing follows within `gapPx`. */
export function equalsBefore(rect: Rect, print: readonly Token[], gapPx: number): Token | undefined {
  return print.find(
    (token) =>
      /^[=≈]$/.test(token.text) &&
      isLevel(token, rect) &&
      Math.abs(rect.left - token.right) < gapPx &&
      centreX(rect) > token.right,
  );
}

/** Whether two rows of printed digits stand over some writing. */
export function isUnderColumnSum(rect: Rect, print: readonly Token[], emPx: number): boolean {
  const over = centredIn({ ...rect, top: rect.top - 4 * emPx, bottom: rect.top }, print);
  return over.every(({ text }) => /^[-+×.\d]$/.test(text)) && heightOf(unite(over)) > 1.5 * emPx;
}

/** The space that some writing fills, though it may spill over the edges. */
function spaceOf(rect: Rect, print: readonly Token[], emPx: number): Token | undefined {
  return cheapest(print, (space) => {
    if (!space.shape) return Infinity;
    const paper = { ...space, top: Math.min(space.top, space.bottom - emPx) };
    const fills = overlapX(rect, paper) > 0.4 * Math.min(widthOf(rect), widthOf(paper)) && isLevel(rect, paper);
    return fills ? Math.hypot(centreX(rect) - centreX(paper), 2 * (centreY(rect) - centreY(paper))) : Infinity;
  });
}

/** A line's strokes and the dots among them, in runs between print. Specks and show-through are left out. */
function runsOf(line: Line, print: readonly Token[], emPx: number): Blob[][] {
  const darkest = Math.max(...line.blobs.map(darknessOf));
  const firm = line.blobs.filter((blob) => darknessOf(blob) > FAINT * darkest);
  const strokes = firm.filter((blob) => Math.max(widthOf(blob), heightOf(blob)) > 0.3 * emPx);
  const amid = print.filter((token) => !token.shape && overlapX(token, line) > 0 && isLevel(token, line));
  return splitWhere(centredIn(grow(unite(strokes), emPx / 3, emPx / 6), firm).sort(byLeft), (run, next) => {
    const gap = { ...line, left: unite(run).right, right: next.left };
    return (
      widthOf(gap) > 1.5 * Math.max(emPx, heightOf(line)) ||
      amid.some((token) => overlapX(token, gap) > 0.8 * widthOf(token))
    );
  }).filter((run) => run.some((blob) => strokes.includes(blob)));
}

/** Mends the lines that were found: it cuts them at print, and joins the pieces that one line fell into. */
export function phrasesOf(lines: readonly Line[], strays: readonly Blob[], print: SiftedPrint, emPx: number): Phrase[] {
  const penDarkness = percentile(
    lines.map(({ blobs }) => Math.max(...blobs.map(darknessOf))),
    0.6,
  );
  let phrases: Phrase[] = [];
  const add = (blobs: Blob[], slope: number, mayStandAlone: boolean): void => {
    if (Math.max(...blobs.map(darknessOf)) < FAINT * penDarkness) return;
    const piece = { ...unite(blobs), blobs, slope, space: spaceOf(unite(blobs), print.tokens, emPx) };
    const kin = phrases.filter((phrase) => {
      if (phrase.space && piece.space) return phrase.space === piece.space;
      const lower = Math.min(heightOf(phrase), heightOf(piece));
      const isBeside = overlapX(phrase, piece) < emPx || Math.min(widthOf(phrase), widthOf(piece)) < 2 * emPx;
      return isBeside && overlapY(phrase, piece) > 0.7 * lower && overlapX(phrase, piece) > -emPx / 2;
    });
    if (!mayStandAlone && kin.length === 0 && !piece.space && !equalsBefore(piece, print.tokens, 1.5 * emPx)) return;
    const all = [piece, ...kin].sort((a, b) => widthOf(b) - widthOf(a));
    const whole = {
      ...all[0]!,
      ...unite(all),
      blobs: all.flatMap((each) => each.blobs),
      space: all.find(({ space }) => space)?.space,
    };
    phrases = [...phrases.filter((phrase) => !kin.includes(phrase)), whole];
  };

  for (const line of lines) {
    const [first, last] = [line.spine[0]!, line.spine.at(-1)!];
    const slope = widthOf(line) > 3 * heightOf(line) ? (last.y - first.y) / (last.x - first.x) : 0;
    for (const run of runsOf(line, print.tokens, emPx)) add(run, slope, true);
  }
  const isCharacter = (blob: Blob): boolean =>
    heightOf(blob) > 0.3 * emPx && Math.max(widthOf(blob), heightOf(blob)) < 2.5 * emPx;
  for (const blob of strays.filter(isCharacter)) add([blob], 0, true);
  for (const blob of print.leaks.filter(isCharacter).sort(byLeft)) add([blob], 0, false);
  // A minus sign or a fraction's bar.
  for (const dash of print.leaks.filter((blob) => heightOf(blob) <= 0.3 * emPx && widthOf(blob) > 0.3 * emPx)) {
    const isAmid = (phrase: Phrase): boolean =>
      !phrase.space && centredIn(grow(phrase, emPx / 2, -heightOf(phrase) / 4), [dash]).length > 0;
    if (widthOf(dash) < 2.5 * emPx && phrases.some(isAmid)) add([dash], 0, false);
  }
  return phrases;
}

/** The phrase that stands on this one as a numerator would. */
export function numeratorOver(lower: Phrase, phrases: readonly Phrase[], emPx: number): Phrase | undefined {
  return cheapest(phrases, (upper) => {
    const isOver = overlapX(upper, lower) > 0.3 * widthOf(upper) && centreY(upper) < lower.top + emPx / 4;
    const isClose = lower.top - upper.bottom < 0.7 * emPx && widthOf(upper) < 4 * emPx;
    return upper !== lower && isOver && isClose && !(upper.space && lower.space) ? -upper.bottom : Infinity;
  });
}
