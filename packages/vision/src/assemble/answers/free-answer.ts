import { unite, widthOf } from '../../image/rects.ts';
import { cheapest, sum } from '../../lists.ts';
import { anyMaths, option } from '../../read/writing/forms.ts';
import type { WrittenLine } from '../../read/writing/index.ts';
import type { Answer } from '../types.ts';
import { answerOf, isLegible, joinAnswers } from './answer.ts';

/** What an underlining or a piece of a drawing is read as. */
const STRAY_STROKE = /^[-17=一丨/()]?$/;

/** An option's letter that is written in the margin or beside the question. Two that differ leave it open. */
export function answerToChoice(question: string, lines: readonly WrittenLine[]): Answer | null {
  const letters = lines.map((line) => answerOf(line, option(question))).filter(isLegible);
  const surest = cheapest(letters, ({ probability }) => -probability);
  if (!surest) return null;
  return letters.every(({ text }) => text === surest.text) ? surest : { ...surest, probability: 0 };
}

/** Handwriting that stands in no set place. The last line holds the answer, so only others may be left unread. */
export function freeAnswer(written: readonly WrittenLine[]): Answer | null {
  const lines = written
    .filter(({ symbols }) => !STRAY_STROKE.test(symbols.map(({ text }) => text).join('')))
    .map((line) => answerOf(line, anyMaths, line.readings[0] === line.words));
  if (lines.length === 0) return null;
  // A closing sentence only repeats the result of the sum before it.
  const lastSum = lines.findLastIndex(({ text }) => /=-?\d/.test(text));
  const end = lastSum >= 0 ? lastSum : lines.length - 1;
  const kept = lines.filter((line, at) => at === end || (at < end && isLegible(line)));
  const lengthOf = (answers: readonly Answer[]): number => sum(answers, ({ rect }) => widthOf(rect));
  const isFragment = lastSum < 0 && lengthOf(kept) < 0.7 * lengthOf(lines);
  const answer = { ...joinAnswers(kept, '\n'), rect: unite(lines.map(({ rect }) => rect)) };
  return isFragment ? { ...answer, probability: 0 } : answer;
}
