import { unite } from '../../image/rects.ts';
import type { Reading } from '../../read/types.ts';
import type { Form } from '../../read/writing/forms.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import { pool } from '../../read/writing/pool.ts';
import type { Answer } from '../types.ts';

/** A reading less likely than this is not shown as what the pupil wrote, unless calculation confirms it. */
export const LEGIBLE = 0.6;
export const UNREAD: Reading = { text: '', probability: 0 };

export const bestOf = ({ looks }: WrittenLine, form: Form): Reading => pool(looks, form)[0] ?? UNREAD;

/** A line as an answer of some form. Its ink is accounted for if the unsplit page reads the same. */
export function answerOf(line: WrittenLine, form: Form): Answer {
  const [best = UNREAD, ...alternatives] = pool(line.looks, form);
  const [unsplit] = pool(
    line.looks.filter(({ isUnsplit }) => isUnsplit),
    form,
  );
  const isAccountedFor = unsplit?.text === best.text && unsplit.probability >= LEGIBLE && !line.isCrowded;
  return { ...best, alternatives, rect: unite([line]), working: [], isAccountedFor };
}

/** Several answers as one, which is as sure as all of them together. */
export function joinAnswers(answers: readonly Answer[], separator: string): Answer {
  const texts = answers.map(({ text }) => text);
  return {
    text: texts.join(separator),
    probability: answers.reduce((product, { probability }) => product * probability, 1),
    alternatives: answers.flatMap(({ alternatives }, at) =>
      alternatives.map(({ text, probability }) => ({ text: texts.with(at, text).join(separator), probability })),
    ),
    rect: unite(answers.map(({ rect }) => rect)),
    working: [],
    isAccountedFor: answers.every(({ isAccountedFor }) => isAccountedFor),
  };
}

/** Among sums of whole numbers, what stands over an answer is another answer and no numerator. */
export const takesFraction = (question: string): boolean => !/^[-+×\d()[\]=□○ ]+$/.test(question);
