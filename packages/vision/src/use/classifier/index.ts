import { readFile } from 'node:fs/promises';
import { DIFFICULTIES, type Difficulty, type Guess, SUBJECTS, type Subject, UNCLASSIFIED } from '@notebook/domain';
import { featuresOf } from './features.ts';
import { predict, unpackModel } from './linear-model.ts';

export const SUBJECT_MODEL_URL = new URL('../../../models/subject.bin.gz', import.meta.url);
export const DIFFICULTY_MODEL_URL = new URL('../../../models/difficulty.bin.gz', import.meta.url);

export type Classifier = (text: string) => { subject: Guess<Subject>; difficulty: Guess<Difficulty> };

export async function loadClassifier(): Promise<Classifier> {
  const subjectModel = unpackModel(await readFile(SUBJECT_MODEL_URL));
  const difficultyModel = unpackModel(await readFile(DIFFICULTY_MODEL_URL));
  return (text) => {
    const features = featuresOf(text);
    const subject = likeliest(SUBJECTS, predict(subjectModel, features));
    // Only maths questions come with graded difficulties to learn from.
    if (subject.value !== 'math') return { subject, difficulty: { value: UNCLASSIFIED.difficulty, confidence: 0 } };
    return { subject, difficulty: likeliest(DIFFICULTIES, predict(difficultyModel, features)) };
  };
}

export function likeliest<Value>(values: readonly Value[], probabilities: readonly number[]): Guess<Value> {
  const confidence = Math.max(...probabilities);
  return { value: values[probabilities.indexOf(confidence)]!, confidence };
}
