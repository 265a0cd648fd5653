import { widthOf } from '../../image/rects.ts';
import type { Character, OcrLine, Region, Steps } from './types.ts';

/** The class that stands between characters. */
export const GAP = 0;
const LEAST_ALTERNATIVE = 0.001;
const MAX_ALTERNATIVES = 8;

/** Collapses the recogniser's steps into characters, choosing only among `classes`, which start with `GAP`. */
export function decodeLine(
  { count: steps, labels, probabilities }: Steps,
  region: Region,
  classes: Int32Array,
): OcrLine {
  const stepAt = (step: number): Float32Array =>
    probabilities.subarray(step * labels.length, (step + 1) * labels.length);
  const best = Array.from({ length: steps }, (_, step) => likeliest(stepAt(step), classes));
  const characters: Character[] = [];
  for (let first = 0, end = 0; first < steps; first = end) {
    const chosen = best[first]!;
    let peak = stepAt(first);
    for (end = first + 1; best[end] === chosen; end++) if (stepAt(end)[chosen]! > peak[chosen]!) peak = stepAt(end);
    if (chosen === GAP) continue;
    characters.push({
      text: labels[chosen]!,
      probability: peak[chosen]!,
      x: region.left + (widthOf(region) * (first + end)) / (2 * steps),
      alternatives: runnersUp(peak, chosen, classes).map((other) => ({
        text: labels[other]!,
        probability: peak[other]!,
      })),
    });
  }
  return lineOf(region, characters);
}

export function lineOf(region: Region, characters: Character[]): OcrLine {
  const total = characters.reduce((sum, { probability }) => sum + probability, 0);
  const text = characters.map((character) => character.text).join('');
  return { region, text, confidence: total / Math.max(1, characters.length), characters };
}

function likeliest(probabilities: Float32Array, classes: Int32Array): number {
  let best = GAP;
  // Probabilities sum to 1, so the search ends at one above a half: for most steps, at the gap.
  for (let at = 1; at < classes.length && probabilities[best]! <= 0.5; at++) {
    if (probabilities[classes[at]!]! > probabilities[best]!) best = classes[at]!;
  }
  return best;
}

function runnersUp(probabilities: Float32Array, chosen: number, classes: Int32Array): number[] {
  const found: number[] = [];
  if (1 - probabilities[chosen]! - probabilities[GAP]! < LEAST_ALTERNATIVE) return found;
  for (let at = 1; at < classes.length; at++) {
    const other = classes[at]!;
    if (probabilities[other]! >= LEAST_ALTERNATIVE && other !== chosen) found.push(other);
  }
  return found.sort((a, b) => probabilities[b]! - probabilities[a]!).slice(0, MAX_ALTERNATIVES);
}
