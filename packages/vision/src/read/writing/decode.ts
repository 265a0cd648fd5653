import { cheapest } from '../layout/lists.ts';
import { type Candidate, widthOf } from '../ocr/index.ts';
import type { SymbolSteps } from './symbol-reader.ts';
import { FRACTION, SYMBOLS } from './symbol-strip.ts';

/** How a stacked fraction is spelt in a transcript: `{3|4}`. */
export const STACKED = /\{([^|]*)\|([^}]*)\}/g;

const LEAST_PROBABILITY = 0.0005;
const BEAM_WIDTH = 10;

interface Spike extends Candidate {
  step: number;
}

interface Path {
  spikes: Spike[];
  /** The probability of these symbols so far, by whether the last step was a gap. */
  afterGap: number;
  afterSymbol: number;
}

const probabilityOf = (path: Path): number => path.afterGap + path.afterSymbol;

/** CTC prefix search: the likeliest symbol sequences of one track, likeliest first. */
function search(track: Float32Array, width: number): Path[] {
  let paths = new Map<string, Path>([['', { spikes: [], afterGap: 1, afterSymbol: 0 }]]);
  for (let step = 0; step * SYMBOLS.length < track.length; step++) {
    if (track[step * SYMBOLS.length]! > 1 - LEAST_PROBABILITY) {
      for (const path of paths.values()) [path.afterGap, path.afterSymbol] = [probabilityOf(path), 0];
      continue;
    }
    const next = new Map<string, Path>();
    const extend = (key: string, spikes: Spike[]): Path => {
      if (!next.has(key)) next.set(key, { spikes, afterGap: 0, afterSymbol: 0 });
      return next.get(key)!;
    };
    const likely = SYMBOLS.flatMap((text, index) => {
      const probability = track[step * SYMBOLS.length + index]!;
      return probability < LEAST_PROBABILITY ? [] : [{ text, probability, step }];
    });
    for (const [key, path] of paths) {
      for (const spike of likely) {
        const repeats = spike.text === path.spikes.at(-1)?.text;
        if (repeats) extend(key, path.spikes).afterSymbol += path.afterSymbol * spike.probability;
        if (spike.text === '') extend(key, path.spikes).afterGap += probabilityOf(path) * spike.probability;
        else
          extend(key + spike.text, [...path.spikes, spike]).afterSymbol +=
            (repeats ? path.afterGap : probabilityOf(path)) * spike.probability;
      }
    }
    paths = new Map(
      [...next]
        .filter(([, path]) => probabilityOf(path) > 0)
        .sort(([, a], [, b]) => probabilityOf(b) - probabilityOf(a))
        .slice(0, width),
    );
  }
  return [...paths.values()];
}

/** The likeliest symbol of each step, with runs of one symbol made into one. */
function peaks(track: Float32Array): Spike[] {
  const spikes: Spike[] = [];
  for (let step = 0, previous = 0; step * SYMBOLS.length < track.length; step++) {
    const probabilities = track.subarray(step * SYMBOLS.length, (step + 1) * SYMBOLS.length);
    let best = 0;
    for (let index = 1; index < SYMBOLS.length; index++) if (probabilities[index]! > probabilities[best]!) best = index;
    if (best !== 0) {
      // A symbol that falls between two steps is shared by them.
      const absence = [-1, 0, 1].map((offset) => 1 - (track[(step + offset) * SYMBOLS.length + best] ?? 0));
      const probability = Math.min(
        1 - absence[0]! * absence[1]! * absence[2]!,
        probabilities[best]! / (1 - probabilities[0]!),
      );
      const spike = { text: SYMBOLS[best]!, probability, step };
      if (best !== previous) spikes.push(spike);
      else if (probability > spikes.at(-1)!.probability) spikes[spikes.length - 1] = spike;
    }
    // A symbol that was nearly seen after the last one may have been missed.
    if (best === 0 && spikes.length > 0) {
      const last = spikes.at(-1)!;
      const coming = track.subarray((step + 1) * SYMBOLS.length, (step + 2) * SYMBOLS.length);
      const missed = probabilities.reduce(
        (total, probability, index) =>
          index === 0 || index === previous || coming[index]! > 0.5 ? total : total + probability,
        0,
      );
      last.probability = Math.min(last.probability, 1 - missed);
    }
    previous = best;
  }
  return spikes;
}

/** Gives each numerator and denominator symbol to the nearest fraction bar. */
function withFractions(line: Spike[], above: Spike[], below: Spike[]): Spike[] {
  const bars = line.filter(({ text }) => text === FRACTION);
  return line.map((spike) => {
    if (spike.text !== FRACTION) return spike;
    const parts = [above, below].map((track) =>
      track.filter(({ step }) => cheapest(bars, (bar) => Math.abs(bar.step - step)) === spike),
    );
    const text = `{${parts.map((part) => part.map((each) => each.text).join('')).join('|')}}`;
    const isWhole = parts.every((part) => part.length > 0);
    return {
      ...spike,
      text,
      probability: isWhole ? Math.min(...[spike, ...parts.flat()].map((each) => each.probability)) : 0,
    };
  });
}

/** The one likeliest reading, symbol by symbol, with where each was seen. */
export function likeliestSymbols({ region, tracks }: SymbolSteps): (Candidate & { x: number })[] {
  const [line = [], above = [], below = []] = tracks.map(peaks);
  const stepPx = (widthOf(region) * SYMBOLS.length) / tracks[0]!.length;
  return withFractions(line, above, below).map(({ text, probability, step }) => ({
    text,
    probability,
    x: region.left + (step + 0.5) * stepPx,
  }));
}

/** The likely readings of a short strip as a whole. A reader without fraction tracks leaves them out. */
export function transcripts([line, above, below]: readonly Float32Array[]): Candidate[] {
  const none = new Float32Array();
  const [numerators, denominators] = [search(above ?? none, 3), search(below ?? none, 3)];
  const spell = (spikes: Spike[]): string => spikes.map(({ text }) => text).join('');
  return search(line!, BEAM_WIDTH).flatMap((path) => {
    if (!spell(path.spikes).includes(FRACTION)) return [{ text: spell(path.spikes), probability: probabilityOf(path) }];
    return numerators.flatMap((top) =>
      denominators.map((bottom) => ({
        text: spell(withFractions(path.spikes, top.spikes, bottom.spikes)),
        probability: probabilityOf(path) * probabilityOf(top) * probabilityOf(bottom),
      })),
    );
  });
}
