import type { Steps } from './ocr/types.ts';
import type { Reading } from './types.ts';

/** Symbols just as they stand, each with the step at which it most likely begins. */
export interface Transcript extends Reading {
  spikes: { text: string; step: number }[];
}

interface Path extends Transcript {
  /** The part of its probability in which the last step was a gap. */
  afterGap: number;
}

const LEAST_PROBABILITY = 0.0002;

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
        if (index === 0) add(text, spikes, probability * chance, probability * chance);
        else add(text + spike.text, [...spikes, spike], (probability - held) * chance);
      }
    }
    paths = [...next.values()].sort((a, b) => b.probability - a.probability).slice(0, beamWidth);
  }
  return paths;
}
