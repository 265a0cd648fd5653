import type { Raster } from '../../image/raster.ts';
import type { Ocr, Region } from '../ocr/index.ts';
import type { Glance } from './pool.ts';
import { transcripts } from './symbol-reader.ts';
import { SYMBOLS, WORD } from './symbol-strip.ts';

/** What the text recogniser calls each symbol when a pupil writes it. */
// biome-ignore format: a table
const LOOKALIKES: Readonly<Record<string, string>> = {
  '': ' ', '0': 'oO〇。°', '1': 'lI|/丨!', z: 'Z', s: 'S', '+': '十＋', '-': '一—－',
  '×': '*', x: 'X', '=': '二＝', '<': '＜', '>': '＞', '(': '（', ')': '）', '.': '·,，、', ':': '：', '√': 'V✓',
};

/** It errs in other ways than the symbol reader, whose looks err together. */
const WEIGHT = 1.7;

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
  return { transcripts: seen, weight: WEIGHT, isUnsplit: true };
}
