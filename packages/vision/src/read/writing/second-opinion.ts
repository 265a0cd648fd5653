import type { Raster } from '../../image/raster.ts';
import type { Ocr, Region } from '../ocr/index.ts';
import { type Transcript, transcripts } from './symbol-reader.ts';
import { SYMBOLS, WORD } from './symbol-strip.ts';

/** What the text recogniser calls each symbol when a pupil writes it. */
// biome-ignore format: a table
const LOOKALIKES: Readonly<Record<string, string>> = {
  '': ' ', '0': 'oO〇。°', '1': 'lI|/丨!', z: 'Z', s: 'S', '+': '十＋', '-': '一—－',
  '×': '*', x: 'X', '=': '二＝', '<': '＜', '>': '＞', '(': '（', ')': '）', '.': '·,，、', ':': '：', '√': 'V✓',
};

const foldings = new WeakMap<readonly string[], [label: number, symbol: number][]>();

function foldingOf(labels: readonly string[]): [label: number, symbol: number][] {
  if (!foldings.has(labels)) {
    const symbolOf = new Map(SYMBOLS.map((symbol, index) => [symbol, index]));
    for (const [symbol, others] of Object.entries(LOOKALIKES))
      for (const other of others) symbolOf.set(other, SYMBOLS.indexOf(symbol));
    foldings.set(
      labels,
      labels.flatMap((label, index) => (symbolOf.has(label) ? [[index, symbolOf.get(label)!]] : [])),
    );
  }
  return foldings.get(labels)!;
}

/** The text recogniser's likely readings of a region, in the symbol reader's alphabet. */
export async function secondOpinion(ocr: Ocr, image: Raster, region: Region): Promise<Transcript[]> {
  const { count, labels, probabilities } = await ocr.steps(image, region, 1.3);
  const track = new Float32Array(count * SYMBOLS.length);
  for (let step = 0; step < count; step++) {
    let rest = 1;
    for (const [label, symbol] of foldingOf(labels)) {
      track[step * SYMBOLS.length + symbol]! += probabilities[step * labels.length + label]!;
      rest -= probabilities[step * labels.length + label]!;
    }
    track[step * SYMBOLS.length + SYMBOLS.indexOf(WORD)]! += rest;
  }
  return transcripts([{ count, labels: SYMBOLS, probabilities: track }]);
}
