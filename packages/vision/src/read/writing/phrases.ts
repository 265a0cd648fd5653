import { type Blob, darkestOf, darknessOf } from '../../image/blobs.ts';
import type { Rect } from '../../image/rects.ts';
import { byLeft, centredIn, centreX, grow, heightOf, overlapX, overlapY, unite, widthOf } from '../../image/rects.ts';
import { percentile, splitWhere, without } from '../../lists.ts';
import type { Line } from '../../segment/types.ts';
import type { Token } from '../types.ts';
import { equalsBefore, isLevel, spaceOf } from './places.ts';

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

/** A line's strokes and the dots among them, in runs between print. Specks and show-through are left out. */
function runsOf(line: Line, print: readonly Token[], emPx: number): Blob[][] {
  const darkest = darkestOf(line.blobs);
  const firm = line.blobs.filter((blob) => darknessOf(blob) > FAINT * darkest);
  const strokes = firm.filter((blob) => Math.max(widthOf(blob), heightOf(blob)) > 0.3 * emPx);
  const amid = print.filter((token) => !token.shape && overlapX(token, line) > 0 && isLevel(token, line));
  return splitWhere(centredIn(grow(unite(strokes), emPx / 3, emPx / 6), firm).sort(byLeft), (run, next) => {
    const gap = { ...line, left: unite(run).right, right: next.left };
    const hasPrint = amid.some((token) => overlapX(token, gap) > 0.8 * widthOf(token));
    return hasPrint || widthOf(gap) > 1.5 * Math.max(emPx, heightOf(line));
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
  const tones = lines.map(({ blobs }) => darkestOf(blobs));
  const penDarkness = percentile(tones, 0.6);
  const places = print.tokens.filter(({ shape, text }) => shape || /^[=≈]$/.test(text));
  let phrases: Phrase[] = [];
  const add = (blobs: Blob[], slope: number, mayStandAlone: boolean): void => {
    if (darkestOf(blobs) < FAINT * penDarkness) return;
    const rect = unite(blobs);
    const piece = { ...rect, blobs, slope, place: spaceOf(rect, places, emPx) ?? equalsBefore(rect, places, 3 * emPx) };
    const kin = phrases.filter((phrase) => areKin(phrase, piece, emPx));
    if (!mayStandAlone && kin.length === 0 && !piece.place) return;
    const all = [piece, ...kin].sort((a, b) => widthOf(b) - widthOf(a));
    const [inks, place] = [all.flatMap((each) => each.blobs), all.find((each) => each.place)?.place];
    phrases = [...without(phrases, kin), { ...unite(all), slope: all[0]!.slope, blobs: inks, place }];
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
