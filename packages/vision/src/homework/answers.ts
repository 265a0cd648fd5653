import { TRUSTED } from '../handwriting/read-writing.ts';
import type { Cell } from '../layout/cells.ts';
import { centredIn, grow, overlapX, unite } from '../layout/rects.ts';
import type { Rect } from '../ocr/index.ts';
import type { ColumnSum } from './column-work.ts';
import type { Answer, Desk } from './desk.ts';
import type { Exercise } from './exercises.ts';
import { readFreeRows } from './free-answer.ts';
import { blankSlots, openSlot, readSlot, type Slot } from './slots.ts';
import { readColumnResult, readWorking } from './working.ts';

export function slotsOf(exercise: Exercise): Slot[] {
  if (exercise.kind === 'columns') return [exercise.sum.slot];
  if (exercise.kind === 'prose') return exercise.cells.flatMap(blankSlots);
  const { cell } = exercise;
  return /^[^xy]*[=≈]$/i.test(cell.text.replace(/\dx\d/g, ''))
    ? [...blankSlots(cell), openSlot(cell)]
    : blankSlots(cell);
}

/** The paper that belongs to a question in words. */
export function roomOf(cells: readonly Cell[]): Rect {
  return { ...cells[0]!.line.column, top: cells[0]!.top, bottom: cells.at(-1)!.room.bottom };
}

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

/** A sum printed without a place for its answer is answered beside it or worked out under it. */
async function answerToSum(cell: Cell, slots: readonly Slot[], desk: Desk): Promise<Answer | undefined> {
  const { heightPx, column } = cell.line;
  const right = cell.room.right < column.right ? cell.room.right - 1.6 * heightPx : column.right;
  const workspace = { question: cell, room: { ...cell.room, right }, textHeightPx: heightPx };
  if (slots.some((slot) => slot.bounds !== 'open')) return readSlots(slots, desk);
  if (slots.length === 0 && /[=<>]/.test(cell.text))
    return /[xy]/i.test(cell.text) ? readWorking(workspace, desk) : undefined;

  const beside = await readSlot(openSlot(cell), desk);
  if (beside && beside.probability >= TRUSTED) return beside;
  const inColumns = /^[\d.]+[-+×][\d.]+=?$/.test(cell.text) ? await readColumnResult(workspace, desk) : undefined;
  // What is written beside the sum is the answer. The column work can only confirm how it was read.
  if (beside?.text && inColumns)
    return inColumns.text === beside.text
      ? { ...beside, probability: 1 - (1 - beside.probability) * (1 - inColumns.probability) }
      : beside;
  return inColumns ?? (slots.length === 0 ? await readWorking(workspace, desk) : undefined) ?? beside;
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

async function answerToProse(cells: readonly Cell[], { layout, readers }: Desk): Promise<Answer | undefined> {
  const rows = await readFreeRows(centredIn(roomOf(cells), layout.ink.pupil), layout.textHeightPx, readers);
  if (rows.length === 0) return undefined;
  // The last row holds the answer. The others are working, and are left out where they cannot be read.
  const kept = rows.filter((row) => row.probability >= TRUSTED || row === rows.at(-1));
  return { ...joinAnswers(kept, '\n'), blobs: rows.flatMap((row) => row.blobs) };
}

/** Undefined where the pupil wrote nothing. */
export async function answerTo(exercise: Exercise, question: string, desk: Desk): Promise<Answer | undefined> {
  if (exercise.kind === 'columns') return answerToColumns(exercise.sum, question, desk);
  if (exercise.kind === 'sum') return answerToSum(exercise.cell, slotsOf(exercise), desk);
  return (await readSlots(slotsOf(exercise), desk)) ?? answerToProse(exercise.cells, desk);
}
