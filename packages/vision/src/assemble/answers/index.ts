import { unite } from '../../image/rects.ts';
import type { Writing } from '../../read/writing/index.ts';
import { indexByHeight } from '../nearby.ts';
import type { Answer, Part, Prompt } from '../types.ts';
import { doubted, NO_FEEDBACK } from './answer.ts';
import { type Exercise, exercisesOf, HAS_OPTIONS, readingOf } from './exercises.ts';
import { answerToChoice, freeAnswer } from './free-answer.ts';
import { type Share, shareWriting } from './share.ts';
import { answerInSpaces } from './spaces.ts';
import { answerToSum, answerUnderColumns, withoutAsides } from './working.ts';

/** Null where the pupil wrote nothing. */
function answerTo(exercise: Exercise, share: Share): Answer | null {
  const [{ kind, text, tokens, emPx }, { filled, beside }] = [exercise, share];
  if (filled.length > 0) return answerInSpaces(exercise, filled);
  if (HAS_OPTIONS.test(text)) return answerToChoice(text, share.below);
  if (kind === 'words') return freeAnswer(beside.length > 0 ? beside : share.below);
  const below = withoutAsides(share.below, emPx);
  if (kind === 'columns') return below.length > 0 ? answerUnderColumns(text, below) : null;
  return beside.length === 0 && tokens.some(({ shape }) => shape) ? null : answerToSum(text, { ...share, below });
}

function partOf(exercise: Exercise, share: Share): Part {
  const { number, numberRect = null, instruction, tail } = exercise;
  const answer = answerTo(exercise, share);
  const isPassedOver = tail.some((token) => /\w/.test(token.text) && answer && token.right < answer.rect.left);
  const asked = { ...readingOf(exercise, share.beside[0]), number, numberRect, instruction, rect: unite([exercise]) };
  return { ...asked, answer: answer && doubted(answer, !isPassedOver), feedback: NO_FEEDBACK };
}

/** Cuts each of a page's prompts into its parts, and gives each part what the pupil wrote for it. */
export function answerParts(prompts: readonly Prompt[], writing: Writing): Part[][] {
  const writtenAt = indexByHeight(writing.pupil, (line) => unite([line, line.space ?? line]));
  const exercises = prompts.map((prompt) => exercisesOf(prompt, writtenAt));
  const shares = shareWriting(exercises.flat(), writing.pupil, writtenAt);
  return exercises.map((own) => own.map((exercise) => partOf(exercise, shares.get(exercise)!)));
}
