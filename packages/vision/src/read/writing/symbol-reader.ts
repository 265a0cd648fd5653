import type { Raster } from '../../image/raster.ts';
import { cheapest } from '../../lists.ts';
import { search, type Transcript } from '../ctc.ts';
import { type LineReader, type LineSteps, openLineReader } from '../line-reader.ts';
import { spelt } from '../print/tokens.ts';
import type { Ocr, Region, Steps } from '../types.ts';
import { FRACTION, SYMBOLS, WORD } from './alphabet.ts';
import type { Glance } from './pool.ts';

const BEAM_WIDTH = 12;
const FRACTION_BEAM_WIDTH = 4;
/** What the text recogniser calls each symbol when a pupil writes it. */
// biome-ignore format: a table
const LOOKALIKES: Readonly<Record<string, string>> = {
  '': ' ', '0': 'oO〇。°', '1': 'lI|/丨!', z: 'Z', s: 'S', '+': '十＋', '-': '一—－',
  '×': '*', x: 'X', '=': '二＝', '<': '＜', '>': '＞', '(': '（', ')': '）', '.': '·,，、', ':': '：', '√': 'V✓',
};
/** The text recogniser errs in other ways than the symbol reader, whose looks err together. */
const SECOND_WEIGHT = 1.7;

/** Our own small model: digits, signs, letters and stacked fractions, handwritten or printed. */
export function openSymbolReader(threads: number): Promise<LineReader> {
  return openLineReader(new URL('../../../models/reader.onnx', import.meta.url), SYMBOLS, threads);
}

/** Gives each numerator and denominator symbol to the nearest fraction bar, which is then spelt as in `{3|4}`. */
function withFractions(line: Transcript, above: Transcript, below: Transcript): Transcript {
  const bars = line.spikes.filter(({ text }) => text === FRACTION);
  const spikes = line.spikes.map((spike) => {
    const shareOf = (half: Transcript): string =>
      spelt(half.spikes.filter(({ step }) => cheapest(bars, (bar) => Math.abs(bar.step - step)) === spike));
    return spike.text === FRACTION ? { ...spike, text: `{${shareOf(above)}|${shareOf(below)}}` } : spike;
  });
  return { spikes, text: spelt(spikes), probability: line.probability * above.probability * below.probability };
}

/** The likely transcripts of a strip, likeliest first. A reader without fraction tracks leaves them out. */
export function transcripts([line, ...fractionTracks]: readonly Steps[]): Transcript[] {
  const [numerators = [], denominators = []] = fractionTracks.map((track) => search(track, FRACTION_BEAM_WIDTH));
  const stacked = (bare: Transcript): Transcript[] =>
    numerators.flatMap((above) => denominators.map((below) => withFractions(bare, above, below)));
  return search(line!, BEAM_WIDTH)
    .flatMap((bare) => (bare.text.includes(FRACTION) ? stacked(bare) : bare))
    .sort((a, b) => b.probability - a.probability)
    .slice(0, 2 * BEAM_WIDTH);
}

/** What each digit after a transcript's last equals sign looks like. */
export function shapesOf({ spikes }: Transcript, { shapes }: LineSteps): Float32Array[] {
  const result = spikes.slice(spikes.findLastIndex(({ text }) => text === '=') + 1);
  return result.filter(({ text }) => /^\d/.test(text)).map(({ step }) => shapes[step]!);
}

/** The text recogniser's look at a region of the page, in the symbol reader's alphabet. */
export async function secondOpinion(ocr: Ocr, image: Raster, region: Region): Promise<Glance> {
  const { count, labels, probabilities } = await ocr.steps(image, region, 1.5);
  const track = new Float32Array(count * SYMBOLS.length);
  for (const [index, label] of labels.entries()) {
    const name = label && (Object.keys(LOOKALIKES).find((symbol) => LOOKALIKES[symbol]!.includes(label)) ?? label);
    const symbol = SYMBOLS.indexOf(SYMBOLS.includes(name) ? name : WORD);
    for (let step = 0; step < count; step++)
      track[step * SYMBOLS.length + symbol]! += probabilities[step * labels.length + index]!;
  }
  const seen = transcripts([{ count, labels: SYMBOLS, probabilities: track }]);
  return { transcripts: seen, weight: SECOND_WEIGHT, isUnsplit: true };
}
