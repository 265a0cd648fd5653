import { readFile } from 'node:fs/promises';
import type { Raster } from '../image/raster.ts';
import { openModel } from '../runtime.ts';
import type { Steps } from './ocr/types.ts';

/** One of our own line models. It takes a strip in which 0 is paper, and gives the steps of each of its tracks. */
export type LineReader = (strip: Raster) => Promise<Steps[]>;

/** `labels` are the model's classes, in the order that it was trained with. */
export async function openLineReader(model: URL, labels: readonly string[], threads: number): Promise<LineReader> {
  const run = await openModel(await readFile(model), { copies: threads });
  return async ({ data, width, height }) => {
    const darkness = new Float32Array(data.length);
    for (let at = 0; at < data.length; at++) darkness[at] = data[at]! / 255;
    const [symbols] = await run({ data: darkness, dims: [1, 1, height, width] });
    const [, tracks = 0, count = 0, classes] = symbols!.dims;
    if (classes !== labels.length) throw new Error(`${model.pathname} was trained with another alphabet.`);
    return Array.from({ length: tracks }, (_, track) => ({
      count,
      labels,
      probabilities: symbols!.data.subarray(track * count * classes, (track + 1) * count * classes),
    }));
  };
}
