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
import { cheapest, percentile, splitWhere, without } from '../../lists.ts';
import type { Line } from '../../segment/types.ts';
import type { Token } from '../types.ts';

/** The print of a page, and what only passed for print. */
export interface SiftedPrint {
  tokens: Token[];
  leaks: Blob[];
}

/** Handwriting that is read in one go: all that is in one answer space, or a line as far as the next print. */
export interface Phrase extends Rect {
  blobs: Blob[];
  slope: number;
  /** The answer space that it fills, or the equals sign that it follows. */
  place?: Token | undefined;
}

/** Ink with less than this share of the pen's darkness was rubbed out, or shows through from the other side. */
const FAINT = 0.4;

export const isLevel = (a: Rect, b: Rect): boolean => overlapY(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));

/** The printed equals sign that some writing follows within `gapPx`. */
export function equalsBefore(rect: Rect, print: readonly Token[], gapPx: number): Token | undefined {
  return cheapest(print, (token) => {
    const follows = Math.abs(rect.left - token.right) < gapPx && centreX(rect) > token.right && isLevel(token, rect);
    return follows && /^[=≈]$/.test(token.text) ? Math.abs(centreY(rect) - centreY(token)) : Infinity;
  });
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

function areKin(a: Phrase, b: Phrase, emPx: number): boolean {
  if (a.place && b.place) return a.place === b.place && (a.place.shape !== undefined || overlapX(a, b) > -1.3 * emPx);
  const place = a.place ?? b.place;
  if (place && !place.shape && Math.min(centreX(a), centreX(b)) < place.right) return false;
  const isBeside = overlapX(a, b) < emPx || Math.min(widthOf(a), widthOf(b)) < 2 * emPx;
  return isBeside && overlapY(a, b) > 0.7 * Math.min(heightOf(a), heightOf(b)) && overlapX(a, b) > -0.8 * emPx;
}

/** Mends the lines that were found: it cuts them at print, and joins the pieces that one line fell into. */
export function phrasesOf(lines: readonly Line[], strays: readonly Blob[], print: SiftedPrint, emPx: number): Phrase[] {
  const penDarkness = percentile(
    lines.map(({ blobs }) => Math.max(...blobs.map(darknessOf))),
    0.6,
  );
  const places = print.tokens.filter(({ shape, text }) => shape || /^[=≈]$/.test(text));
  let phrases: Phrase[] = [];
  const add = (blobs: Blob[], slope: number, mayStandAlone: boolean): void => {
    if (Math.max(...blobs.map(darknessOf)) < FAINT * penDarkness) return;
    const rect = unite(blobs);
    const piece = { ...rect, blobs, slope, place: spaceOf(rect, places, emPx) ?? equalsBefore(rect, places, 3 * emPx) };
    const kin = phrases.filter((phrase) => areKin(phrase, piece, emPx));
    if (!mayStandAlone && kin.length === 0 && !piece.place) return;
    const all = [piece, ...kin].sort((a, b) => widthOf(b) - widthOf(a));
    const whole = {
      ...all[0]!,
      ...unite(all),
      blobs: all.flatMap((each) => each.blobs),
      place: all.find(({ place }) => place)?.place,
    };
    phrases = [...without(phrases, kin), whole];
  };

  for (const line of lines) {
    const [first, last] = [line.spine[0]!, line.spine.at(-1)!];
    for (const run of runsOf(line, print.tokens, emPx)) {
      const isLong = widthOf(unite(run)) > 3 * heightOf(unite(run));
      add(run, isLong ? (last.y - first.y) / (last.x - first.x) : 0, true);
    }
  }
  const isSmall = (blob: Blob): boolean => Math.max(widthOf(blob), heightOf(blob)) < 2.5 * emPx;
  const isCharacter = (blob: Blob): boolean => isSmall(blob) && heightOf(blob) > 0.3 * emPx;
  for (const blob of strays.filter(isCharacter)) add([blob], 0, true);
  for (const blob of print.leaks.filter(isCharacter).sort(byLeft)) add([blob], 0, false);
  // A minus sign, a fraction's bar, or a stroke of the sign in a ring.
  for (const dash of [...strays, ...print.leaks].filter((blob) => isSmall(blob) && !isCharacter(blob))) {
    const isAmid = (rect: Rect, reachPx: number): boolean =>
      centredIn(grow(rect, reachPx, -heightOf(rect) / 5), [dash]).length > 0;
    const isPart =
      phrases.some((phrase) => !phrase.place?.shape && isAmid(phrase, emPx / 2)) ||
      places.some((place) => place.shape && place.shape !== 'rule' && isAmid(place, -emPx / 4));
    if (widthOf(dash) > 0.25 * emPx && isPart) add([dash], 0, false);
  }
  return phrases;
}

/** The phrase that stands on this one as a numerator would. */
export function numeratorOver(lower: Phrase, phrases: readonly Phrase[], emPx: number): Phrase | undefined {
  return cheapest(phrases, (upper) => {
    // A mixed number's whole part widens whichever half it was found with.
    const narrowerPx = Math.min(widthOf(upper), widthOf(lower));
    const isOver = overlapX(upper, lower) > 0.3 * narrowerPx && centreY(upper) < lower.top + emPx / 4;
    const isClose = lower.top - upper.bottom < emPx && widthOf(upper) < 4 * emPx;
    return upper !== lower && isOver && isClose && !(upper.place && lower.place) ? -upper.bottom : Infinity;
  });
}
