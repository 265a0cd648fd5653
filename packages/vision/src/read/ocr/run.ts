import type { InferenceSession } from 'onnxruntime-node';
import type { Raster } from '../../image/raster.ts';
import { ort } from '../../runtime.ts';

interface ModelOutput {
  data: Float32Array;
  dims: readonly number[];
}

/** For each of a model's three planes, the brightness from 0 to 1 that it was trained to expect. */
export type Normalisation = readonly { mean: number; deviation: number }[];

/** Both PP-OCR models take three planes and give one tensor. */
export async function runOnGrey(
  session: InferenceSession,
  { data, width, height }: Raster,
  normalisation: Normalisation,
): Promise<ModelOutput> {
  const planes = new Float32Array(3 * data.length);
  for (const [index, { mean, deviation }] of normalisation.entries()) {
    const plane = planes.subarray(index * data.length);
    const [scale, offset] = [1 / (255 * deviation), mean / deviation];
    for (let at = 0; at < data.length; at++) plane[at] = data[at]! * scale - offset;
  }
  const input = new ort.Tensor('float32', planes, [1, 3, height, width]);
  const output = (await session.run({ [session.inputNames[0]!]: input }))[session.outputNames[0]!]!;
  return { data: output.data as Float32Array, dims: output.dims };
}
