import { TRUSTED } from '../handwriting/read-writing.ts';
import type { PageLayout, Readers, Token } from '../layout/types.ts';
import type { Answer } from './desk.ts';
import { readFreeAnswer } from './free-answer.ts';
import { readItems } from './read-items.ts';

/** What the pupil answered to the question that some tokens spell, a line for each part. Empty if it is doubtful. */
export type AnswerLookup = (question: readonly Token[]) => string;

function linesOf({ text, probability, working = [] }: Answer): string[] {
  return probability < TRUSTED ? [] : [...working, (working[0]?.startsWith('=') ? '=' : '') + text];
}

/** Reads a page's answers together, since only its neighbours show where one answer ends and the next begins. */
export async function readAnswers(layout: PageLayout, readers: Readers, signal?: AbortSignal): Promise<AnswerLookup> {
  const items = await readItems(layout, readers, signal);
  const printed = layout.lines.flatMap((line) => line.tokens).length;
  const unplaced = items.some((item) => item.answer)
    ? undefined
    : await readFreeAnswer(layout.ink.pupil, layout.textHeightPx, readers);
  return (question) => {
    const isWholePage = question.length === printed;
    const own = items.filter((item) => isWholePage || question.includes(item.tokens[0]!));
    return [...own.map((item) => item.answer), isWholePage ? unplaced : undefined]
      .flatMap((answer) => (answer ? linesOf(answer) : []))
      .join('\n');
  };
}
