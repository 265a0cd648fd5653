import type { InferenceSession } from 'onnxruntime-node';
import type { Raster } from '../raster.ts';
import { ort } from '../runtime.ts';

export interface ModelOutput {
  data: Float32Array;
  dims: readonly number[];
}

/** Both PP-OCR models take three planes scaled to -1..1 and give one tensor. */
export async function runOnGrey(session: InferenceSession, { data, width, height }: Raster): Promise<ModelOutput> {
  const planes = new Float32Array(3 * data.length);
  for (let at = 0; at < data.length; at++) planes[at] = data[at]! / 127.5 - 1;
  planes.copyWithin(data.length, 0, data.length).copyWithin(2 * data.length, 0, data.length);
  const input = new ort.Tensor('float32', planes, [1, 3, height, width]);
  const output = (await session.run({ [session.inputNames[0]!]: input }))[session.outputNames[0]!]!;
  return { data: output.data as Float32Array, dims: output.dims };
}
