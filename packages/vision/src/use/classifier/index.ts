import { readFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { type Classification, classify, DIFFICULTIES, type Guess, SUBJECTS } from '@notebook/domain';
import { sum } from '../../lists.ts';
import { FEATURE_ROWS, featuresOf } from './features.ts';

export const SUBJECT_MODEL_URL = new URL('../../../models/subject.bin.gz', import.meta.url);
export const DIFFICULTY_MODEL_URL = new URL('../../../models/difficulty.bin.gz', import.meta.url);

/** A field that the text leaves in doubt has its fallback. */
export type Classifier = (text: string) => Classification;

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

export async function loadClassifier(): Promise<Classifier> {
  const subjectModel = unpackModel(await readFile(SUBJECT_MODEL_URL));
  const difficultyModel = unpackModel(await readFile(DIFFICULTY_MODEL_URL));
  return (text) => {
    const features = featuresOf(text);
    const subject = likeliest(SUBJECTS, predict(subjectModel, features));
    // Only maths questions come with graded difficulties to learn from.
    const chances = subject.value === 'math' ? predict(difficultyModel, features) : DIFFICULTIES.map(() => 0);
    const errorType = { value: 'unknown', confidence: 0 } as const;
    return classify({ subject, difficulty: likeliest(DIFFICULTIES, chances), errorType });
  };
}

export function likeliest<Value>(values: readonly Value[], probabilities: readonly number[]): Guess<Value> {
  const confidence = Math.max(...probabilities);
  return { value: values[probabilities.indexOf(confidence)]!, confidence };
}
