import { gunzipSync, gzipSync } from 'node:zlib';
import { sum } from '../../lists.ts';
import { FEATURE_ROWS } from './features.ts';

/** Softmax regression with no bias: `FEATURE_ROWS` rows of one weight a class, each to be multiplied by `scale`. */
export interface LinearModel {
  weights: Int8Array | Float32Array;
  scale: number;
}

export function predict({ weights, scale }: LinearModel, features: readonly number[]): number[] {
  const classes = weights.length / FEATURE_ROWS;
  const sums = Array.from({ length: classes }, (_, at) => sum(features, (row) => weights[row * classes + at]!));
  const top = Math.max(...sums);
  const odds = sums.map((each) => Math.exp(((each - top) * scale) / Math.sqrt(features.length || 1)));
  return odds.map((each) => each / sum(odds, Number));
}

/** The file is gzip round a little-endian float32 scale and a signed byte for each weight. */
export function packModel({ weights, scale }: LinearModel): Buffer {
  let largest = 0;
  for (const weight of weights) largest = Math.max(largest, Math.abs(weight));
  const bytes = Buffer.alloc(4 + weights.length);
  bytes.writeFloatLE((scale * largest) / 127);
  for (const [at, weight] of weights.entries()) bytes.writeInt8(Math.round((127 * weight) / largest), 4 + at);
  return gzipSync(bytes, { level: 9 });
}

export function unpackModel(file: Uint8Array): LinearModel {
  const bytes = gunzipSync(file);
  return { scale: bytes.readFloatLE(), weights: new Int8Array(bytes.buffer, bytes.byteOffset + 4, bytes.length - 4) };
}
