import { FEATURE_ROWS } from '../../packages/vision/src/use/classifier/features.ts';
import { type LinearModel, predict } from '../../packages/vision/src/use/classifier/index.ts';
import { type Random, times } from '../synth/random.ts';

export interface Example {
  features: number[];
  label: number;
}

/** Examples of one kind, and how often the kind is drawn. */
export type Group = readonly [weight: number, examples: readonly Example[]];

export interface Recipe {
  classes: number;
  steps: number;
  learningRate: number;
  /** Each step sees a random share of an example's features, from this up, so that every telling word gains weight. */
  leastKept: number;
}

/** AdaGrad on the cross-entropy. */
export function fit(groups: readonly Group[], recipe: Recipe, random: Random): LinearModel {
  const { classes, steps, learningRate, leastKept } = recipe;
  const weights = new Float32Array(FEATURE_ROWS * classes);
  const squares = new Float32Array(FEATURE_ROWS).fill(0.002);
  const telling = tellingness(groups, classes);
  const model = { weights, scale: 1 };
  for (let step = 0; step < steps; step++) {
    const { features, label } = random.pick(random.weighted(groups));
    const share = leastKept ** random.between(0.2, 1);
    const kept = features.filter(() => random.chance(Math.max(share, 4 / features.length)));
    const errors = predict(model, kept).map((p, column) => (p - Number(column === label)) / Math.sqrt(kept.length));
    const square = errors.reduce((sum, error) => sum + error * error, 0);
    for (const row of kept) {
      squares[row]! += square;
      const rate = (learningRate * telling[row]! * (1 - step / steps)) / Math.sqrt(squares[row]!);
      for (let column = 0; column < classes; column++) weights[row * classes + column]! -= rate * errors[column]!;
    }
  }
  return model;
}

/**
 * For each feature, from 0 to 1, how far it belongs to one class: near 1 for a term that a subject uses often and
 * alone, near 0 for a common word and for one seen too seldom to tell.
 */
function tellingness(groups: readonly Group[], classes: number): Float32Array {
  const shares = new Float32Array(FEATURE_ROWS * classes);
  const sightings = new Float32Array(FEATURE_ROWS);
  const totals = new Float64Array(classes);
  for (const [weight, examples] of groups) {
    for (const { features, label } of examples) {
      totals[label]! += (weight / examples.length) * features.length;
      for (const row of features) {
        shares[row * classes + label]! += weight / examples.length;
        sightings[row]!++;
      }
    }
  }
  return sightings.map((seen, row) => {
    const rates = times(classes, (column) => shares[row * classes + column]! / totals[column]!);
    const total = rates.reduce((sum, rate) => sum + rate);
    const entropy = rates.reduce((sum, rate) => (rate ? sum - (rate / total) * Math.log(rate / total) : sum), 0);
    return ((1 - entropy / Math.log(classes)) ** 1.5 * seen) / (seen + 6);
  });
}

/** Temperature scaling: the scale at which examples left out of training are likeliest. */
export function calibrate({ weights }: LinearModel, groups: readonly Group[]): LinearModel {
  const candidates = times(24, (index) => ({ weights, scale: 0.3 * 1.12 ** index }));
  const losses = candidates.map((model) => {
    let loss = 0;
    for (const [weight, examples] of groups) {
      for (const { features, label } of examples) {
        loss -= (weight / examples.length) * Math.log(predict(model, features)[label]! + 1e-3);
      }
    }
    return loss;
  });
  return candidates[losses.indexOf(Math.min(...losses))]!;
}
