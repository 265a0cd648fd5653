import { mark } from '@notebook/marking';
import type { Answer, Page } from '../assemble/types.ts';
import { sum } from '../lists.ts';

/** How this pupil forms digits. Only confirmed answers show it: a hand's 5s may all be surely read as 3s. */
export type Hand = readonly { digit: string; shape: Float32Array }[];

/** Likeness runs up to 1. Below this it says nothing, since a pupil may form a digit in more than one way. */
const UNLIKE = 0.55;
/** The logarithm of a digit's odds grows by this for each unit of likeness. */
const TRUST = 10;

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** The digits of an answer, if a likely reading of it is what calculation gives. */
export function samplesIn({ shapes = [], alternatives, ...best }: Answer, expected: string): Hand {
  const digits = digitsOf(expected);
  const likely = [best, ...alternatives].filter(({ probability }) => probability > 0.1);
  const isConfirmed = digits.length === shapes.length && likely.some(({ text }) => digitsOf(text) === digits);
  return isConfirmed ? shapes.map((shape, at) => ({ digit: digits[at]!, shape })) : [];
}

export function handOn({ sections }: Page): Hand {
  const parts = sections.flatMap(({ questions }) => questions.flatMap((question) => question.parts));
  return parts.flatMap(({ text: question, answer }) =>
    answer?.shapes?.length ? samplesIn(answer, mark({ question, answer: '', language: 'en' }).expected) : [],
  );
}

/** How many times more an answer's digits look like this hand's `other` than like what they were read as. */
export function leaningTo(other: string, { text, shapes = [] }: Answer, hand: Hand): number {
  const [seen, meant] = [digitsOf(text), digitsOf(other)];
  if (seen.length !== shapes.length || meant.length !== shapes.length) return 1;
  const likeness = (digits: string, at: number): number => {
    const samples = hand.filter(({ digit, shape }) => digit === digits[at] && !shapes.includes(shape));
    return Math.max(UNLIKE, ...samples.map(({ shape }) => shape.reduce((dot, a, i) => dot + a * shapes[at]![i]!, 0)));
  };
  const disputed = [...shapes.keys()].filter((at) => seen[at] !== meant[at]);
  return Math.exp(TRUST * sum(disputed, (at) => likeness(meant, at) - likeness(seen, at)));
}
