import { fileURLToPath } from 'node:url';
import type { Region } from '../ocr/index.ts';
import type { Raster } from '../raster.ts';
import { openModel, ort } from '../runtime.ts';
import { cutSymbolStrip, TRACKS } from './symbol-strip.ts';

const MODEL = fileURLToPath(new URL('../../models/reader.onnx', import.meta.url));

export interface SymbolSteps {
  region: Region;
  /** For each of `TRACKS`, and each even step along the region, the probability of every one of `SYMBOLS`. */
  tracks: Float32Array[];
}

/** Our own small model: digits, signs, option letters and stacked fractions, handwritten or printed. */
export interface SymbolReader {
  read(image: Raster, region: Region, stretch?: number): Promise<SymbolSteps>;
}

export async function openSymbolReader(threads: number): Promise<SymbolReader> {
  const session = await openModel(MODEL, threads);
  return {
    async read(image, region, stretch) {
      const { data, width, height } = cutSymbolStrip(image, region, stretch);
      const darkness = new Float32Array(data.length);
      for (let at = 0; at < data.length; at++) darkness[at] = data[at]! / 255;
      const answer = await session.run({ darkness: new ort.Tensor(darkness, [1, 1, height, width]) });
      const all = answer.symbols!.data as Float32Array;
      const length = all.length / TRACKS.length;
      return { region, tracks: TRACKS.map((_, track) => all.subarray(track * length, (track + 1) * length)) };
    },
  };
}
