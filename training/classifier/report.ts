import { DIFFICULTIES, MIN_CONFIDENCE, SUBJECTS, UNCLASSIFIED } from '@notebook/domain';
import { featuresOf } from '../../packages/vision/src/use/classifier/features.ts';
import { type LinearModel, likeliest, predict } from '../../packages/vision/src/use/classifier/index.ts';
import type { LabelledQuestion } from './questions.ts';

type Figures = Record<string, number>;

const mean = (values: readonly (number | boolean)[]): number =>
  Number((values.reduce<number>((sum, value) => sum + Number(value), 0) / values.length).toFixed(3));

export function subjectFigures(model: LinearModel, questions: readonly LabelledQuestion[]): Figures {
  const guesses = questions.map(({ text }) => likeliest(SUBJECTS, predict(model, featuresOf(text))));
  const settled = guesses.map(({ value, confidence }) => (confidence >= MIN_CONFIDENCE ? value : UNCLASSIFIED.subject));
  return {
    questions: questions.length,
    accuracy: mean(questions.map(({ subject }, at) => settled[at] === subject)),
    'before fallback': mean(questions.map(({ subject }, at) => guesses[at]!.value === subject)),
    'mean confidence': mean(guesses.map((guess) => guess.confidence)),
  };
}

export function difficultyFigures(model: LinearModel, questions: readonly LabelledQuestion[]): Figures {
  const predictions = questions.map(({ text }) => predict(model, featuresOf(text)));
  const settled = predictions
    .map((probabilities) => likeliest(DIFFICULTIES, probabilities))
    .map(({ value, confidence }) => (confidence >= MIN_CONFIDENCE ? value : UNCLASSIFIED.difficulty));
  const ours = standardRanks(predictions.map(([easy, , hard]) => hard! - easy!));
  const theirs = standardRanks(questions.map(({ grade }) => grade!));
  return {
    questions: questions.length,
    accuracy: mean(questions.map(({ difficulty }, at) => settled[at] === difficulty)),
    'always 2': mean(questions.map(({ difficulty }) => difficulty === UNCLASSIFIED.difficulty)),
    'rank correlation': mean(ours.map((rank, at) => rank * theirs[at]!)),
  };
}

/** Ranks, with ties sharing theirs, scaled to a mean of 0 and a deviation of 1. */
function standardRanks(values: readonly number[]): number[] {
  const sorted = values.toSorted((a, b) => a - b);
  const ranks = values.map((value) => (sorted.indexOf(value) + sorted.lastIndexOf(value) - values.length + 1) / 2);
  const deviation = Math.sqrt(mean(ranks.map((rank) => rank * rank)));
  return ranks.map((rank) => rank / deviation);
}
