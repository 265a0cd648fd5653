import { without } from '../layout/lists.ts';
import { indexByPlace } from '../layout/neighbours.ts';
import { centredIn, unite } from '../layout/rects.ts';
import { joinTokens } from '../layout/tokens.ts';
import type { PageLayout, Readers } from '../layout/types.ts';
import { type Candidate, heightOf, widthOf } from '../ocr/index.ts';
import { answerTo, roomOf, slotsOf } from './answers.ts';
import { isCutOff, isMidSum, isPrinted } from './checks.ts';
import type { Desk, ReadItem } from './desk.ts';
import { readCopiedSums } from './exercise-book.ts';
import { type Exercise, findExercises } from './exercises.ts';
import { proofread } from './proofread.ts';
import { openSlot, readSlot } from './slots.ts';

/** With more printed questions answered than this, other handwritten sums on the page are rough work. */
const MOST_PRINTED_IN_EXERCISE_BOOK = 2;

async function questionOf(exercise: Exercise, desk: Desk): Promise<Candidate> {
  const numbers = exercise.tokens.filter((token) => exercise.kind !== 'prose' || /[\d×÷+=]/.test(token.text));
  const probability = Math.min(1, ...numbers.map((token) => token.probability));
  if (exercise.kind === 'prose') {
    return {
      text: exercise.cells
        .map((cell) => cell.text)
        .join(' ')
        .replace(/(?<=[^ -~]) (?=\p{Script=Han})/gu, ''),
      probability,
    };
  }
  if (exercise.kind === 'sum') {
    return exercise.cell.tokens === exercise.tokens
      ? proofread(exercise.cell, desk)
      : { text: joinTokens(exercise.tokens).replaceAll(' ', ''), probability };
  }
  const [first, ...rest] = exercise.sum.rows.map((row) => row.map(({ text }) => text.replace(/x/i, '×')).join(''));
  const sign = exercise.sum.sign ? await readSlot(exercise.sum.sign, desk) : { text: '', probability: 1 };
  return {
    text: `${first}${sign?.text ?? '○'}${rest.join('')}=`,
    probability: Math.min(probability, sign?.probability ?? 0),
  };
}

/** Titles, instructions and passages ask nothing themselves. */
function asks(exercise: Exercise, next: Exercise | undefined): boolean {
  if (exercise.kind !== 'prose' || /\( \)|[?？]|\d=|A[.、].*B[.、]/.test(joinTokens(exercise.tokens))) return true;
  const introduces =
    next && (next.label === '' ? next.kind !== 'prose' : next.label.replace(/\(.*/, '') === exercise.label);
  return exercise.label !== '' && !introduces;
}

/** Finds every question on a page and reads its answer. */
export async function readItems(layout: PageLayout, readers: Readers, signal?: AbortSignal): Promise<ReadItem[]> {
  const all = findExercises(layout);
  const exercises = all.filter((exercise, index) => asks(exercise, all[index + 1]));
  const printed = all.flatMap(({ tokens }) => tokens.flatMap((token) => token.blobs));
  const loose = [...layout.ink.pupil, ...without(layout.marks, printed)];
  const desk: Desk = {
    layout,
    readers,
    looseNear: indexByPlace(loose, 2 * layout.textHeightPx),
    slotsNear: indexByPlace(
      exercises.flatMap((each) =>
        each.kind === 'sum' && slotsOf(each).length === 0 ? [openSlot(each.cell)] : slotsOf(each),
      ),
      4 * layout.textHeightPx,
    ),
  };

  const items: ReadItem[] = [];
  for (const exercise of exercises) {
    signal?.throwIfAborted();
    const { label, heading, tokens } = exercise;
    const question = await questionOf(exercise, desk);
    const answer = await answerTo(exercise, question.text, desk);
    if (answer && isPrinted(answer.blobs, tokens, layout)) continue;
    const rect = unite(tokens);
    if (exercise.kind !== 'prose') {
      const isPartial = isCutOff(unite([rect, ...(answer?.blobs ?? [])]), layout) && slotsOf(exercise).length > 0;
      if (isPartial || isCutOff(rect, layout) || (answer && isMidSum(answer.blobs, tokens, layout)))
        question.probability = 0;
    }
    items.push({ label, heading, question, tokens, rect, answer });
  }
  if (items.filter((item) => item.answer).length > MOST_PRINTED_IN_EXERCISE_BOOK) return items;
  const claimed = [
    ...items.flatMap((item) => item.answer?.blobs ?? []),
    ...exercises.flatMap((exercise) => (exercise.kind === 'prose' ? centredIn(roomOf(exercise.cells), loose) : [])),
  ];
  // Small loose print is what remains of the book's ruled lines.
  const crumbs = layout.marks.filter(
    (blob) => heightOf(blob) < 0.4 * layout.textHeightPx || widthOf(blob) > 2 * heightOf(blob),
  );
  return [...items, ...(await readCopiedSums(without(loose, [...claimed, ...crumbs]), desk, signal))];
}
