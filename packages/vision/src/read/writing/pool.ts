import { cheapest, sum } from '../../lists.ts';
import type { Reading } from '../types.ts';
import type { Form } from './forms.ts';

/** What one reader made of one picture of some writing. */
export interface Glance {
  transcripts: Reading[];
  weight: number;
  /** It saw the page with all its ink, and not only the strokes that were given to this writing. */
  isUnsplit: boolean;
}

export interface Candidate extends Reading {
  /** It was the first choice of some look. */
  isPreferred?: boolean | undefined;
}

/** No one look can rule a reading out altogether. */
const FLOOR = 0.002;
/** A reading of the wrong form counts this much against those of the right one. */
const MISFIT_WEIGHT = 0.05;
/** Looks that agree are right more often than any one of them claims, so each further look sharpens their mean. */
const SHARPENING = 0.2;

function opinionOf(look: Glance, form: Form): { of: Map<string, number>; fit: number; weight: number } {
  const of = new Map<string, number>();
  for (const { text, probability } of look.transcripts) {
    const spelt = form(text);
    if (spelt) of.set(spelt, (of.get(spelt) ?? 0) + probability);
  }
  const fit = sum([...of.values()], (probability) => probability);
  // A look that sees little of the right form has little to say.
  return { of, fit, weight: look.weight * Math.sqrt(fit) };
}

/** The readings of a form, likeliest first: the geometric mean of the looks, so each must be plausible to all. */
export function pool(looks: readonly Glance[], form: Form): Candidate[] {
  const opinions = looks.map((look) => opinionOf(look, form));
  const totalWeight = sum(opinions, ({ weight }) => weight);
  const meanOf = (text: string): number =>
    Math.exp(sum(opinions, ({ of, weight }) => weight * Math.log(FLOOR + (of.get(text) ?? 0))) / totalWeight);
  const texts = [...new Set(opinions.flatMap(({ of }) => [...of.keys()]))];
  const firsts = opinions.map(({ of }) => cheapest(of, ([, probability]) => -probability)?.[0]);
  const misfit = (MISFIT_WEIGHT * sum(opinions, ({ fit }) => Math.max(0, 1 - fit))) / opinions.length;
  const sharpness = 1 + SHARPENING * (looks.length - 1);
  const weightOf = (text: string): number => Math.max(0, meanOf(text) - FLOOR) ** sharpness;
  const weighed = texts.map((text) => ({ text, probability: weightOf(text), isPreferred: firsts.includes(text) }));
  return likeliestFirst(weighed, misfit ** sharpness);
}

/** Turns weights into probabilities, adding up those of one text. `unread` is the weight of no reading at all. */
export function likeliestFirst(weighed: readonly Candidate[], unread: number): Candidate[] {
  const total = unread + sum(weighed, ({ probability }) => probability) || 1;
  const candidates = [...new Set(weighed.map(({ text }) => text))].map((text) => {
    const same = weighed.filter((each) => each.text === text);
    const probability = sum(same, (each) => each.probability) / total;
    return { text, probability, isPreferred: same.some(({ isPreferred }) => isPreferred) };
  });
  return candidates.sort((a, b) => b.probability - a.probability);
}
