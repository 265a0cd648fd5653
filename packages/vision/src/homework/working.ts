import { readWriting, TRUSTED } from '../handwriting/read-writing.ts';
import type { Blob } from '../layout/blobs.ts';
import type { Cell } from '../layout/cells.ts';
import { cheapest, splitWhere, without } from '../layout/lists.ts';
import { byLeft, centredIn, centreY, overlapY, unite } from '../layout/rects.ts';
import { isRule } from '../layout/rules.ts';
import { heightOf, widthOf } from '../ocr/index.ts';
import type { Answer, Desk } from './desk.ts';
import { findPenRows, firmInk, penHeightOf } from './pen-rows.ts';
import { readStacked } from './stacked.ts';

/** The writing that starts under a question and goes on without a break. */
function inkUnder(cell: Cell, { looseNear }: Desk): Blob[] {
  const { heightPx, column } = cell.line;
  const right = cell.room.right < column.right ? cell.room.right - 1.6 * heightPx : column.right;
  const room = { ...cell.room, right, top: cell.bottom - 0.2 * heightPx, bottom: cell.room.bottom + 0.3 * heightPx };
  const blobs = firmInk(centredIn(room, looseNear(room)), heightPx);
  const strokes = blobs
    .filter((blob) => Math.max(heightOf(blob), widthOf(blob)) > 0.4 * heightPx)
    .sort((a, b) => a.top - b.top);
  const [block = []] = splitWhere(strokes, (run, next) => next.top - unite(run).bottom > 2.2 * heightPx);
  return block[0] && block[0].top - cell.bottom < 3 * heightPx ? centredIn(unite(block), blobs) : [];
}

function lastLine(blobs: readonly Blob[], penHeightPx: number): Blob[] {
  const lowest = cheapest(blobs, (blob) => (heightOf(blob) > 0.5 * penHeightPx ? -blob.bottom : Infinity));
  if (!lowest) return [];
  const band = { ...lowest, top: Math.min(lowest.top, lowest.bottom - penHeightPx), bottom: Infinity };
  const level = blobs.filter((blob) => overlapY(blob, band) > 0.4 * heightOf(blob)).sort(byLeft);
  return splitWhere(level, (run, next) => next.left - unite(run).right > 2 * penHeightPx).find((run) =>
    run.includes(lowest),
  )!;
}

/** Reads the working under a question, step by step (脱式), of an equation, or in columns: its last line answers. */
export async function readWorking(cell: Cell, desk: Desk): Promise<Answer | undefined> {
  const blobs = inkUnder(cell, desk);
  const textHeightPx = penHeightOf(blobs, cell.line.heightPx);
  const last = lastLine(blobs, textHeightPx);
  if (!blobs.some((blob) => desk.layout.ink.pupil.includes(blob)) || last.length === 0) return undefined;

  const line = unite(last);
  const isColumnWork =
    /^[\d.]+[-+×][\d.]+=?$/.test(cell.text) &&
    blobs.some((blob) => isRule(blob, textHeightPx) && Math.abs(centreY(blob) - line.top) < 0.8 * textHeightPx);
  const place = { form: isColumnWork ? 'number' : 'result', textHeightPx } as const;
  const result = (isColumnWork ? undefined : await readStacked(last, place, desk)) ?? {
    ...(await readWriting({ blobs: last, ...place }, desk.readers)),
    blobs: last,
  };
  if (isColumnWork || result.probability < TRUSTED) return { ...result, blobs };

  const working: string[] = [];
  for (const row of findPenRows(without(blobs, result.blobs), textHeightPx)) {
    const step = await readWriting({ blobs: row.blobs, form: 'working', textHeightPx }, desk.readers);
    if (step.probability < TRUSTED || !step.text.includes('=')) return { ...result, blobs };
    working.push(step.text);
  }
  return { ...result, blobs, working };
}
