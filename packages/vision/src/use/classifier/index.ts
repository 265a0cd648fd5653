import { readFile } from 'node:fs/promises';
import { type Classification, classify, DIFFICULTIES, type Guess, SUBJECTS } from '@notebook/domain';
import { featuresOf } from './features.ts';
import { predict, unpackModel } from './linear-model.ts';

export const SUBJECT_MODEL_URL = new URL('../../../models/subject.bin.gz', import.meta.url);
export const DIFFICULTY_MODEL_URL = new URL('../../../models/difficulty.bin.gz', import.meta.url);

/** A field that the text leaves in doubt has its fallback. */
export type Classifier = (text: string) => Classification;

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
