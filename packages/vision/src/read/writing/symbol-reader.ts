import { cheapest } from '../../lists.ts';
import { search, type Transcript } from '../ctc.ts';
import { type LineReader, type LineSteps, openLineReader } from '../line-reader.ts';
import type { Steps } from '../ocr/types.ts';
import { FRACTION, SYMBOLS } from './symbol-strip.ts';

const BEAM_WIDTH = 12;
const FRACTION_BEAM_WIDTH = 4;

/** Our own small model: digits, signs, letters and stacked fractions, handwritten or printed. */
export function openSymbolReader(threads: number): Promise<LineReader> {
  return openLineReader(new URL('../../../models/reader.onnx', import.meta.url), SYMBOLS, threads);
}

const join = (spikes: Transcript['spikes']): string => spikes.map(({ text }) => text).join('');

/** Gives each numerator and denominator symbol to the nearest fraction bar, which is then spelt as in `{3|4}`. */
function withFractions(line: Transcript, above: Transcript, below: Transcript): Transcript {
  const bars = line.spikes.filter(({ text }) => text === FRACTION);
  const spikes = line.spikes.map((spike) => {
    const shareOf = (half: Transcript): string =>
      join(half.spikes.filter(({ step }) => cheapest(bars, (bar) => Math.abs(bar.step - step)) === spike));
    return spike.text === FRACTION ? { ...spike, text: `{${shareOf(above)}|${shareOf(below)}}` } : spike;
  });
  return { spikes, text: join(spikes), probability: line.probability * above.probability * below.probability };
}

/** The likely transcripts of a strip, likeliest first. A reader without fraction tracks leaves them out. */
export function transcripts([line, ...fractionTracks]: readonly Steps[]): Transcript[] {
  const [numerators = [], denominators = []] = fractionTracks.map((track) => search(track, FRACTION_BEAM_WIDTH));
  const spelt = (bare: Transcript): Transcript[] =>
    numerators.flatMap((above) => denominators.map((below) => withFractions(bare, above, below)));
  return search(line!, BEAM_WIDTH)
    .flatMap((bare) => (bare.text.includes(FRACTION) ? spelt(bare) : bare))
    .sort((a, b) => b.probability - a.probability)
    .slice(0, 2 * BEAM_WIDTH);
}

/** What each digit after a transcript's last equals sign looks like. */
export function shapesOf({ spikes }: Transcript, { shapes }: LineSteps): Float32Array[] {
  const result = spikes.slice(spikes.findLastIndex(({ text }) => text === '=') + 1);
  return result.filter(({ text }) => /^\d/.test(text)).map(({ step }) => shapes[step]!);
}
