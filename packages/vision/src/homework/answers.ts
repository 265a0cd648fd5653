import { TRUSTED } from '../handwriting/read-writing.ts';
import type { Cell } from '../layout/cells.ts';
import { centredIn, grow, overlapX, unite } from '../layout/rects.ts';
import { joinTokens } from '../layout/tokens.ts';
import type { Rect } from '../ocr/index.ts';
import type { ColumnSum } from './column-work.ts';
import { type Answer, type Desk, joinAnswers } from './desk.ts';
import type { Exercise } from './exercises.ts';
import { readFreeAnswer } from './free-answer.ts';
import { blankSlots, openSlot, readSlot, type Slot } from './slots.ts';
import { readColumnResult, readWorking } from './working.ts';

export function slotsOf(exercise: Exercise): Slot[] {
  if (exercise.kind === 'columns') return [exercise.sum.slot];
  if (exercise.kind === 'prose') {
    const text = joinTokens(exercise.tokens);
    const form = /A[.、].*B[.、]/.test(text) ? 'letter' : /①.*[②③]/.test(text) ? 'ringed' : undefined;
    const slots = exercise.cells
      .flatMap(blankSlots)
      .map((slot): Slot => (form ? { ...slot, form, takesFraction: false } : slot));
    // Beside brackets or an underline, a box is something that the question talks about.
    return slots.some((slot) => slot.bounds === 'blank') ? slots.filter((slot) => slot.bounds === 'blank') : slots;
  }
  const { cell } = exercise;
  return /^[^xy]*[=≈]$/i.test(cell.text.replace(/\dx\d/g, ''))
    ? [...blankSlots(cell), openSlot(cell)]
    : blankSlots(cell);
}

/** The paper that belongs to a question in words. */
export function roomOf(cells: readonly Cell[]): Rect {
  return { ...cells[0]!.line.column, top: cells[0]!.top, bottom: cells.at(-1)!.room.bottom };
}

/** A blank that seems empty beside filled ones may have been missed, so the whole answer is in doubt. */
async function readSlots(slots: readonly Slot[], desk: Desk): Promise<Answer | undefined> {
  const parts: Answer[] = [];
  for (const slot of slots) parts.push((await readSlot(slot, desk)) ?? { text: '', probability: 0, blobs: [] });
  const filled = parts.filter((part) => part.blobs.length > 0);
  // The other blanks of a choice are filled by the option, and not by the pupil.
  const isChoice = filled.length === 1 && /^[A-F]+$/.test(filled[0]!.text);
  return filled.length === 0 || isChoice ? filled[0] : joinAnswers(parts, ', ');
}

/** A sum printed without a place for its answer is answered beside it or worked out under it. */
async function answerToSum(
  cell: Cell,
  question: string,
  slots: readonly Slot[],
  desk: Desk,
): Promise<Answer | undefined> {
  const { heightPx, column } = cell.line;
  const right = cell.room.right < column.right ? cell.room.right - 1.6 * heightPx : column.right;
  const workspace = {
    question: cell,
    room: { ...cell.room, left: cell.room.left - heightPx, right },
    textHeightPx: heightPx,
  };
  if (slots.some((slot) => slot.bounds !== 'open')) return readSlots(slots, desk);
  if (slots.length === 0 && /[=<>]/.test(question)) {
    const unknown = /[xy]/i.exec(question)?.[0];
    const root = unknown && (await readWorking(workspace, desk));
    return root ? { ...root, text: `${unknown.toLowerCase()}=${root.text}` } : undefined;
  }

  const beside = /[-+×÷]$/.test(cell.text) ? undefined : await readSlot(openSlot(cell), desk);
  if (beside && beside.probability >= TRUSTED) return beside;
  const inColumns = /^[\d.]+[-+×][\d.]+\D?$/.test(question) ? await readColumnResult(workspace, desk) : undefined;
  // What is written beside the sum is the answer. The column work can only confirm how it was read.
  if (beside?.text && inColumns)
    return inColumns.text === beside.text
      ? { ...beside, probability: 1 - (1 - beside.probability) * (1 - inColumns.probability) }
      : beside;
  const hasRoom = slots.length === 0 || cell.room.bottom - cell.bottom > 3 * heightPx;
  const below = inColumns ?? (hasRoom ? await readWorking(workspace, desk) : undefined);
  return below && (below.probability >= TRUSTED || slots.length === 0) ? below : beside;
}

/** Long multiplication has its partial products under the printed rule, and the result under the pupil's own. */
async function answerToColumns(
  { rows, slot, box }: ColumnSum,
  question: string,
  desk: Desk,
): Promise<Answer | undefined> {
  const first = await readSlot(slot, desk);
  if (!first || box || !/×[0.]*[1-9][0.]*[1-9]/.test(question)) return first;
  const rect = unite(rows.flat());
  const printBelow = desk.layout.lines.filter(
    (line) => line.tokens.length > 5 && line.rect.top > slot.bottom && overlapX(line.rect, rect) > 0,
  );
  const room = {
    ...grow(slot, slot.textHeightPx),
    bottom: Math.min(slot.bottom + 8 * slot.textHeightPx, ...printBelow.map((line) => line.rect.top)),
  };
  return (
    (await readColumnResult({ question: rect, room, textHeightPx: slot.textHeightPx }, desk)) ?? {
      ...first,
      probability: 0,
    }
  );
}

/** Undefined where the pupil wrote nothing. */
export async function answerTo(exercise: Exercise, question: string, desk: Desk): Promise<Answer | undefined> {
  if (exercise.kind === 'columns') return answerToColumns(exercise.sum, question, desk);
  if (exercise.kind === 'sum') return answerToSum(exercise.cell, question, slotsOf(exercise), desk);
  const { ink, textHeightPx } = desk.layout;
  return (
    (await readSlots(slotsOf(exercise), desk)) ??
    readFreeAnswer(centredIn(roomOf(exercise.cells), ink.pupil), textHeightPx, desk.readers)
  );
}
