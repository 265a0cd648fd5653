import { widthOf } from '../image/rects.ts';
import { splitWhere, sum } from '../lists.ts';
import type { Character, Reading, Region, Steps } from './types.ts';

/** Symbols just as they stand, each with the step at which it most likely begins. */
export interface Transcript extends Reading {
  spikes: { text: string; step: number }[];
}

interface Path extends Transcript {
  /** The part of its probability in which the last step was a gap. */
  afterGap: number;
}

const LEAST_PROBABILITY = 0.0002;
/** The class that stands between characters. */
const GAP = 0;
const LEAST_ALTERNATIVE = 0.001;
const MAX_ALTERNATIVES = 8;
/** A step with less than this outside the gap is not looked into. */
const LEAST_PRESENCE = 0.05;

/** CTC prefix search: the likeliest sequences of symbols, likeliest first, each with all its alignments added up. */
export function search({ count, labels, probabilities }: Steps, beamWidth: number): Transcript[] {
  let paths: Path[] = [{ text: '', spikes: [], probability: 1, afterGap: 1 }];
  for (let step = 0; step < count; step++) {
    const next = new Map<string, Path>();
    const add = (text: string, spikes: Path['spikes'], probability: number, afterGap = 0): void => {
      const path = next.get(text) ?? { text, spikes, probability: 0, afterGap: 0 };
      if (probability > path.probability) path.spikes = spikes;
      path.probability += probability;
      path.afterGap += afterGap;
      if (probability > 0) next.set(text, path);
    };
    for (let index = 0; index < labels.length; index++) {
      const chance = probabilities[step * labels.length + index]!;
      if (chance < LEAST_PROBABILITY) continue;
      const spike = { text: labels[index]!, step };
      for (const { text, spikes, probability, afterGap } of paths) {
        if (probability * chance < LEAST_PROBABILITY * paths[0]!.probability) break;
        // With no gap between, the same symbol is only going on.
        const held = spike.text === spikes.at(-1)?.text ? probability - afterGap : 0;
        if (held > 0) add(text, spikes, held * chance);
        if (index === GAP) add(text, spikes, probability * chance, probability * chance);
        else add(text + spike.text, [...spikes, spike], (probability - held) * chance);
      }
    }
    paths = [...next.values()].sort((a, b) => b.probability - a.probability).slice(0, beamWidth);
  }
  return paths;
}

interface Step {
  at: number;
  probabilities: Float32Array;
  /** Its classes other than the gap, likeliest first. */
  classes: number[];
  isFaint: boolean;
}

/** Collapses a CTC model's steps into characters. Faint ones are those that are likelier to be nothing. */
export function decodeLine({ count, labels, probabilities }: Steps, region: Region, keepsFaint = false): Character[] {
  const steps: Step[] = [];
  for (let at = 0; at < count; at++) {
    if (1 - probabilities[at * labels.length + GAP]! < LEAST_PRESENCE) continue;
    const own = probabilities.subarray(at * labels.length, (at + 1) * labels.length);
    const likely: number[] = [];
    for (let index = GAP + 1; index < own.length; index++) if (own[index]! >= LEAST_ALTERNATIVE) likely.push(index);
    const classes = likely.sort((a, b) => own[b]! - own[a]!).slice(0, 1 + MAX_ALTERNATIVES);
    if (classes.length > 0) steps.push({ at, probabilities: own, classes, isFaint: own[classes[0]!]! < own[GAP]! });
  }
  return splitWhere(steps, isNextCharacter)
    .filter((run) => keepsFaint || run.some(({ isFaint }) => !isFaint))
    .map((run) => {
      // A character that falls between two steps is shared between them, and is no less sure for that.
      const presence = sum(run, (step) => 1 - step.probabilities[GAP]!);
      const chanceOf = (index: number) => sum(run, (step) => step.probabilities[index]!) / Math.max(1, presence);
      const [best, ...alternatives] = [...new Set(run.flatMap(({ classes }) => classes))]
        .map((index) => ({ text: labels[index]!, probability: chanceOf(index) }))
        .sort((a, b) => b.probability - a.probability);
      const middle = sum(run, (step) => (step.at + 0.5) * (1 - step.probabilities[GAP]!)) / presence;
      return { ...best!, alternatives, x: region.left + (widthOf(region) * middle) / count };
    });
}

function isNextCharacter(run: readonly Step[], next: Step): boolean {
  const last = run.at(-1)!;
  const isRepeat = last.isFaint && !next.isFaint && run.some(({ isFaint }) => !isFaint);
  return next.at > last.at + 1 || next.classes[0] !== last.classes[0] || isRepeat;
}
