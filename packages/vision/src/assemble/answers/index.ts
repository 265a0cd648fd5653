import { byLeft, type Rect, unite } from '../../image/rects.ts';
import { value } from '../../read/writing/forms.ts';
import type { Writing } from '../../read/writing/index.ts';
import { indexByHeight } from '../nearby.ts';
import type { Answer, Part, Prompt } from '../types.ts';
import { answerOf } from './answer.ts';
import { type Exercise, exercisesOf, HAS_OPTIONS } from './exercises.ts';
import { answerToChoice, freeAnswer } from './free-answer.ts';
import { readingOf } from './misprints.ts';
import { type Share, shareWriting } from './share.ts';
import { answerInSpaces } from './spaces.ts';
import { answerToSum, chainUnder, hasPartialProducts } from './working.ts';

export { copiedParts, isExerciseBook, isPlainlyPrinted } from './copied.ts';

/** Null where the pupil wrote nothing. */
function answerTo(exercise: Exercise, { filled, beside, below }: Share): Answer | null {
  const { kind, text, emPx } = exercise;
  if (filled.length > 0) return answerInSpaces(exercise, filled);
  if (kind === 'words')
    return HAS_OPTIONS.test(text) ? answerToChoice(text, below) : freeAnswer(beside.length > 0 ? beside : below);
  const chain = chainUnder(exercise, below, emPx);
  if (kind === 'sum')
    return beside.length === 0 && exercise.tokens.some(({ shape }) => shape) ? null : answerToSum(text, beside, chain);
  if (chain.length === 0) return null;
  // Long multiplication has its partial products under the printed rule, and the result under the pupil's own.
  const answer = answerOf(hasPartialProducts(text) ? chain.at(-1)! : chain[0]!, value(text));
  return hasPartialProducts(text) && chain.length < 3 ? { ...answer, isAccountedFor: false } : answer;
}

function partOf(exercise: Exercise, share: Share, bounds: Rect): Omit<Part, 'number'> {
  const { kind, text, tokens, instruction, emPx } = exercise;
  // An answer may outgrow its rule, and the dots before a remainder may pass for one.
  if (kind === 'sum' && /^[^_(□]*=_+$/.test(text) && share.beside.length > 0) {
    const bare = { ...exercise, text: text.slice(0, text.indexOf('_')), tokens: tokens.slice(0, -1) };
    return partOf(bare, { ...share, filled: [], beside: [...share.filled, ...share.beside].sort(byLeft) }, bounds);
  }
  const answer = answerTo(exercise, share);
  const { left, right, bottom } = unite([exercise, answer?.rect ?? exercise]);
  const isCutOff = Math.min(left - bounds.left, bounds.right - right, bounds.bottom - bottom) < emPx / 4;
  const isPassedOver = exercise.tail.some((token) => /\w/.test(token.text) && answer && token.right < answer.rect.left);
  return {
    ...readingOf(exercise, share.beside[0]),
    instruction,
    rect: unite([exercise]),
    answer: answer && { ...answer, isAccountedFor: answer.isAccountedFor && !isCutOff && !isPassedOver },
    feedback: { verdict: null, correction: '' },
  };
}

/** Cuts each of a page's prompts into its parts, and gives each part what the pupil wrote for it. */
export function answerParts(prompts: readonly Prompt[], writing: Writing): Part[][] {
  const writtenAt = indexByHeight(writing.pupil, (line) => unite([line, line.space ?? line]));
  const exercises = prompts.map((prompt) => exercisesOf(prompt, writtenAt));
  const shares = shareWriting(exercises.flat(), writing.pupil, writtenAt);
  return exercises.map((own, at) =>
    own.map((exercise) => ({
      ...partOf(exercise, shares.get(exercise)!, writing.bounds),
      number: prompts[at]!.number,
    })),
  );
}
