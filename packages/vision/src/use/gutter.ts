import type { InkLayers } from '../ink/layers.ts';
import { INK_BELOW } from './cut.ts';

const LEAST_ASPECT = 1.2;
/** A whole sheet is many characters high; a close-up or a drill in two wide columns is not. */
const LEAST_HEIGHT_IN_CHARACTERS = 36;
const MAX_OFF_CENTRE = 0.09;
/** The share of a usual column's ink that the gutter may hold: a footer or a title may cross it. */
const MAX_CROSSING = 0.12;

/** Where a spread of two pages folds, as a share of its width, or null if it is one page. */
export function findGutter({ blank: { data, width, height }, textHeightPx }: InkLayers): number | null {
  if (width < LEAST_ASPECT * height || height < LEAST_HEIGHT_IN_CHARACTERS * textHeightPx) return null;
  // Strokes are counted, not pixels, so that a fold or a rule down the gutter counts as one.
  const strokes = new Float64Array(width + 1);
  for (let y = 2; y < height; y += 2) {
    for (let x = 0, at = y * width * 3 + 1; x < width; x++, at += 3) {
      if (data[at]! < INK_BELOW && data[at - 6 * width]! >= INK_BELOW) strokes[x + 1]!++;
    }
  }
  for (let x = 1; x <= width; x++) strokes[x]! += strokes[x - 1]!;

  const half = Math.max(1, Math.round(0.7 * textHeightPx));
  const first = Math.round(width * (0.5 - MAX_OFF_CENTRE));
  const crossings = Array.from(
    { length: width - 2 * first },
    (_, step) =>
      ((strokes[first + step + half]! - strokes[first + step - half]!) * width) / (2 * half * strokes[width]!),
  );
  const fewest = Math.min(...crossings);
  if (!(fewest <= MAX_CROSSING)) return null;
  const clear = crossings.flatMap((share, step) => (share <= fewest + 0.02 ? [first + step] : []));
  const x = clear.reduce((best, place) => (Math.abs(place - width / 2) < Math.abs(best - width / 2) ? place : best));
  return Math.abs(strokes[x]! / strokes[width]! - 0.5) < 0.42 ? x / width : null;
}
