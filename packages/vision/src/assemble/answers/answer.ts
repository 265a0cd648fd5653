import { type Rect, unite } from '../../image/rects.ts';
import type { Reading } from '../../read/types.ts';
import type { Form } from '../../read/writing/forms.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import { likeliestFirst, pool } from '../../read/writing/pool.ts';
import type { Answer, Feedback, Part } from '../types.ts';

/** A reading less likely than this is not shown as what the pupil wrote, unless calculation confirms it. */
export const LEGIBLE = 0.6;
export const NO_FEEDBACK: Feedback = { verdict: null, correction: '' };
const UNREAD: Reading = { text: '', probability: 0 };

export const isLegible = ({ probability }: Reading): boolean => probability >= LEGIBLE;

/** A part's question and answer together. */
export const extentOf = ({ rect, answer }: Part): Rect => unite([rect, answer?.rect ?? rect]);

export const bestOf = ({ looks }: WrittenLine, form: Form): Reading => pool(looks, form)[0] ?? UNREAD;

/** A line as an answer of some form, or as its words. Its ink is accounted for if the unsplit page reads the same. */
export function answerOf(line: WrittenLine, form: Form, isWords = false): Answer {
  const [best = UNREAD, ...alternatives] = isWords ? [line.words!] : pool(line.looks, form);
  const unsplit = line.looks.filter(({ isUnsplit }) => isUnsplit);
  const isAccountedFor = isWords || pool(unsplit, form)[0]?.text === best.text;
  return { ...best, alternatives, rect: unite([line]), working: [], shapes: line.shapes, isAccountedFor };
}

/** Several answers as one, which is as sure as all of them together. */
export function joinAnswers(answers: readonly Answer[], separator: string): Answer {
  const joined = (readings: readonly Reading[]): Reading => ({
    text: readings.map(({ text }) => text).join(separator),
    probability: readings.reduce((product, { probability }) => product * probability, 1),
  });
  return {
    ...joined(answers),
    alternatives: answers.flatMap(({ alternatives }, at) =>
      alternatives.map((other) => ({ ...other, ...joined(answers.map((own, place) => (place === at ? other : own))) })),
    ),
    rect: unite(answers.map(({ rect }) => rect)),
    working: [],
    shapes: answers.flatMap(({ shapes = [] }) => shapes),
    isAccountedFor: answers.every(({ isAccountedFor }) => isAccountedFor),
  };
}

/** One of two pieces of writing is the answer. The second counts for little, unless it bears out a reading of the first. */
export function eitherOf(first: Answer, second: Answer): Answer {
  const doubt = 1 - first.probability;
  const weight = 0.01 + 0.2 * doubt;
  const firsts = [first, ...first.alternatives];
  const seconds = [second, ...second.alternatives].map((each) => {
    const echo = firsts.find(({ text }) => text === each.text)?.probability ?? 0;
    return { ...each, probability: (weight + 10 * echo) * each.probability };
  });
  const [best, ...alternatives] = likeliestFirst([...firsts, ...seconds], 0.03 * doubt);
  const chosen = weight * second.probability > first.probability ? second : first;
  return { ...chosen, ...best, alternatives, isAccountedFor: chosen.isAccountedFor || first.text === second.text };
}

/** An answer that cannot be crossed, unless it is sound. */
export function doubted(answer: Answer, isSound = false): Answer {
  return { ...answer, isAccountedFor: answer.isAccountedFor && isSound };
}

/** A line with the other half of its fraction. Among sums of whole numbers, that is another answer. */
export const wholeOf = (line: WrittenLine, question: string): WrittenLine =>
  (!/^[-+×\d()[\]=□○ ]+$/.test(question) && line.stacked) || line;
