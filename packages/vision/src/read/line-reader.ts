import { readFile } from 'node:fs/promises';
import type { Raster } from '../image/raster.ts';
import { openModel, type Tensor } from '../runtime.ts';
import type { Steps } from './types.ts';

export interface LineSteps extends Steps {
  /** What the ink looks like at each step, as unit vectors. Empty if the model does not say. */
  shapes: Float32Array[];
}

/** One of our own line models. It takes a strip in which 0 is paper, and gives the steps of each of its tracks. */
export type LineReader = (strip: Raster) => Promise<LineSteps[]>;

const rowsOf = ({ data, dims: [, rows = 0] }: Tensor): Float32Array[] =>
  Array.from({ length: rows }, (_, row) => data.subarray((row * data.length) / rows, ((row + 1) * data.length) / rows));

/** `labels` are the model's classes, in the order that it was trained with. */
export async function openLineReader(model: URL, labels: readonly string[], threads: number): Promise<LineReader> {
  const run = await openModel(await readFile(model), { copies: threads });
  const levels = new Float32Array(256).map((_, darkness) => darkness / 255);
  return async ({ data, width, height }) => {
    const [symbols, features] = await run({ data, dims: [1, 1, height, width], levels });
    const [, , count = 0, classes] = symbols!.dims;
    if (classes !== labels.length) throw new Error(`${model.pathname} was trained with another alphabet.`);
    const shapes = features ? rowsOf(features) : [];
    return rowsOf(symbols!).map((probabilities) => ({ count, labels, probabilities, shapes }));
  };
}
