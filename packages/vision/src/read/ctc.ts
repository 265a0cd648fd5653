import type { Steps } from './ocr/types.ts';

/** A symbol, and the step at which it was first seen. */
export interface Spike {
  text: string;
  step: number;
}

export interface Sequence {
  spikes: Spike[];
  probability: number;
}

interface Path {
  spikes: Spike[];
  /** The probability of these symbols so far, by whether the last step was a gap. */
  afterGap: number;
  afterSymbol: number;
}

const LEAST_PROBABILITY = 0.0002;

const probabilityOf = (path: Path): number => path.afterGap + path.afterSymbol;

/** CTC prefix search: the likeliest sequences of symbols, likeliest first, each with all its alignments added up. */
export function search({ count, labels, probabilities }: Steps, beamWidth: number): Sequence[] {
  let paths = new Map<string, Path>([['', { spikes: [], afterGap: 1, afterSymbol: 0 }]]);
  for (let step = 0; step < count; step++) {
    if (probabilities[step * labels.length]! > 1 - LEAST_PROBABILITY) {
      for (const path of paths.values()) [path.afterGap, path.afterSymbol] = [probabilityOf(path), 0];
      continue;
    }
    const next = new Map<string, Path>();
    const least = LEAST_PROBABILITY * Math.max(...[...paths.values()].map(probabilityOf));
    const extend = (key: string, spikes: Spike[]): Path => {
      if (!next.has(key)) next.set(key, { spikes, afterGap: 0, afterSymbol: 0 });
      return next.get(key)!;
    };
    for (let index = 0; index < labels.length; index++) {
      const probability = probabilities[step * labels.length + index]!;
      if (probability < LEAST_PROBABILITY) continue;
      const text = labels[index]!;
      for (const [key, path] of paths) {
        if (probabilityOf(path) * probability < least) continue;
        const repeats = text === path.spikes.at(-1)?.text;
        if (repeats) extend(key, path.spikes).afterSymbol += path.afterSymbol * probability;
        if (text === '') extend(key, path.spikes).afterGap += probabilityOf(path) * probability;
        else
          extend(key + text, [...path.spikes, { text, step }]).afterSymbol +=
            (repeats ? path.afterGap : probabilityOf(path)) * probability;
      }
    }
    paths = new Map(
      [...next]
        .filter(([, path]) => probabilityOf(path) > 0)
        .sort(([, a], [, b]) => probabilityOf(b) - probabilityOf(a))
        .slice(0, beamWidth),
    );
  }
  return [...paths.values()].map((path) => ({ spikes: path.spikes, probability: probabilityOf(path) }));
}
