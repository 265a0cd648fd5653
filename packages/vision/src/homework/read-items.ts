import { TRUSTED } from '../handwriting/read-writing.ts';
import type { Cell } from '../layout/cells.ts';
import { without } from '../layout/lists.ts';
import { indexByPlace } from '../layout/neighbours.ts';
import { centredIn, unite } from '../layout/rects.ts';
import { joinTokens } from '../layout/tokens.ts';
import type { PageLayout, Readers } from '../layout/types.ts';
import type { Answer, Desk, ReadItem } from './desk.ts';
import { readCopiedSums } from './exercise-book.ts';
import { type Exercise, findExercises } from './exercises.ts';
import { readFreeRows } from './free-answer.ts';
import { blankSlots, openSlot, readSlot, type Slot } from './slots.ts';
import { readWorking } from './working.ts';

function joinAnswers(parts: readonly Answer[], separator: string): Answer {
  return {
    text: parts.map((part) => part.text).join(separator),
    probability: Math.min(...parts.map((part) => part.probability)),
    blobs: parts.flatMap((part) => part.blobs),
  };
}

/** A blank that seems empty beside filled ones may have been missed, so the whole answer is in doubt. */
async function readSlots(slots: readonly Slot[], desk: Desk): Promise<Answer | undefined> {
  const parts: Answer[] = [];
  for (const slot of slots) parts.push((await readSlot(slot, desk)) ?? { text: '', probability: 0, blobs: [] });
  return parts.some((part) => part.blobs.length > 0) ? joinAnswers(parts, ', ') : undefined;
}

async function answerToSum(cell: Cell, desk: Desk): Promise<Answer | undefined> {
  const blanks = blankSlots(cell);
  const isOpen = /[=≈]$/.test(cell.text);
  if (blanks.length > 0) return readSlots(isOpen ? [...blanks, openSlot(cell, 'number')] : blanks, desk);
  if (isOpen) return readSlot(openSlot(cell, 'number'), desk);
  if (/[=<>]/.test(cell.text)) return /[xy]/i.test(cell.text) ? readWorking(cell, desk) : undefined;
  const beside = await readSlot(openSlot(cell, 'result'), desk);
  return beside && beside.probability >= TRUSTED ? beside : ((await readWorking(cell, desk)) ?? beside);
}

const roomOf = (cells: readonly Cell[]): Cell['room'] => ({
  ...cells[0]!.line.column,
  top: cells[0]!.top,
  bottom: cells.at(-1)!.room.bottom,
});

async function answerToProse(cells: readonly Cell[], desk: Desk): Promise<Answer | undefined> {
  const filled = await readSlots(cells.flatMap(blankSlots), desk);
  if (filled) return filled;
  const rows = await readFreeRows(
    centredIn(roomOf(cells), desk.layout.ink.pupil),
    desk.layout.textHeightPx,
    desk.readers,
  );
  const sure = rows.filter((row) => row.probability >= TRUSTED);
  return rows.length === 0
    ? undefined
    : { ...joinAnswers(sure.length > 0 ? sure : rows, '\n'), blobs: rows.flatMap((row) => row.blobs) };
}

function textOf(exercise: Exercise): string {
  if (exercise.kind === 'prose')
    return exercise.cells
      .map((cell) => cell.text)
      .join(' ')
      .replace(/(?<=[^ -~]) (?=[^ -~])/g, '');
  const text = joinTokens(exercise.tokens.map((token) => ({ ...token, spaced: false })));
  return exercise.kind === 'columns' ? `${text.replace(/x/gi, '×')}=` : text;
}

/** Titles, instructions and passages ask nothing themselves. */
function asks(exercise: Exercise, next: Exercise | undefined): boolean {
  if (exercise.kind !== 'prose') return true;
  if (/\( \)|[?？]|A[.、].*B[.、]/.test(textOf(exercise))) return true;
  const introduces = next && (next.label === '' ? next.kind !== 'prose' : next.label.startsWith(`${exercise.label}(`));
  return exercise.label !== '' && !introduces;
}

/** Finds every question on a page and reads its answer. */
export async function readItems(layout: PageLayout, readers: Readers, signal?: AbortSignal): Promise<ReadItem[]> {
  const all = findExercises(layout);
  const { ink, textHeightPx } = layout;
  const printed = [...all.flatMap(({ tokens }) => tokens.flatMap((token) => token.blobs))];
  const loose = [...ink.pupil, ...without(layout.marks, printed)];
  const desk: Desk = { layout, readers, looseNear: indexByPlace(loose, 2 * textHeightPx) };
  const exercises = all.filter((exercise, index) => asks(exercise, all[index + 1]));

  const items: ReadItem[] = [];
  for (const exercise of exercises) {
    signal?.throwIfAborted();
    const { label, heading, tokens } = exercise;
    const numbers = tokens.filter((token) => exercise.kind !== 'prose' || /[\d×÷+=]/.test(token.text));
    const question = { text: textOf(exercise), probability: Math.min(1, ...numbers.map((token) => token.probability)) };
    const answer =
      exercise.kind === 'sum'
        ? await answerToSum(exercise.cell, desk)
        : exercise.kind === 'columns'
          ? await readSlot(exercise.sum.slot, desk)
          : await answerToProse(exercise.cells, desk);
    items.push({ label, heading, question, rect: unite(tokens), answer });
  }
  if (items.filter((item) => item.answer).length > 2) return items;
  const rooms = exercises.flatMap((exercise) => (exercise.kind === 'prose' ? [roomOf(exercise.cells)] : []));
  const claimed = [
    ...items.flatMap((item) => item.answer?.blobs ?? []),
    ...rooms.flatMap((room) => centredIn(room, loose)),
  ];
  return [...items, ...(await readCopiedSums(without(loose, claimed), desk, signal))];
}
