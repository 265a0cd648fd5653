import { cheapest } from '../../lists.ts';
import { type Sequence, type Spike, search } from '../ctc.ts';
import { type LineReader, openLineReader } from '../line-reader.ts';
import type { Steps } from '../ocr/types.ts';
import type { Reading } from '../types.ts';
import { FRACTION, SYMBOLS } from './symbol-strip.ts';

const BEAM_WIDTH = 12;
const FRACTION_BEAM_WIDTH = 4;
const NOTHING: Sequence = { spikes: [], probability: 1 };

/** Our own small model: digits, signs, letters and stacked fractions, handwritten or printed. */
export function openSymbolReader(threads: number): Promise<LineReader> {
  return openLineReader(new URL('../../../models/reader.onnx', import.meta.url), SYMBOLS, threads);
}

/** Symbols just as they stand, with `{3|4}` for a stacked fraction. */
export interface Transcript extends Reading, Sequence {}

const join = (spikes: readonly Spike[]): string => spikes.map(({ text }) => text).join('');

/** Gives each numerator and denominator symbol to the nearest fraction bar. */
function withFractions(line: Sequence, above: Sequence, below: Sequence): Transcript {
  const bars = line.spikes.filter(({ text }) => text === FRACTION);
  const shareOf = (bar: Spike, { spikes }: Sequence): string =>
    join(spikes.filter(({ step }) => cheapest(bars, (each) => Math.abs(each.step - step)) === bar));
  const spikes = line.spikes.map((spike) =>
    spike.text === FRACTION ? { ...spike, text: `{${shareOf(spike, above)}|${shareOf(spike, below)}}` } : spike,
  );
  return { spikes, text: join(spikes), probability: line.probability * above.probability * below.probability };
}

/** The likely transcripts of a strip, likeliest first. A reader without fraction tracks leaves them out. */
export function transcripts([line, ...fractionTracks]: readonly Steps[]): Transcript[] {
  const [numerators = [], denominators = []] = fractionTracks.map((track) => search(track, FRACTION_BEAM_WIDTH));
  return search(line!, BEAM_WIDTH)
    .flatMap((sequence) =>
      sequence.spikes.some(({ text }) => text === FRACTION)
        ? numerators.flatMap((above) => denominators.map((below) => withFractions(sequence, above, below)))
        : withFractions(sequence, NOTHING, NOTHING),
    )
    .sort((a, b) => b.probability - a.probability)
    .slice(0, 2 * BEAM_WIDTH);
}
