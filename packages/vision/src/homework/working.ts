import { clamp } from '@notebook/domain';
import { HAS_FRACTION, readWriting, TRUSTED, type Writing } from '../handwriting/read-writing.ts';
import { type Blob, piecesOf } from '../layout/blobs.ts';
import { cheapest, splitWhere, without } from '../layout/lists.ts';
import { byLeft, centredIn, centreY, contains, grow, overlapX, overlapY, unite } from '../layout/rects.ts';
import { separateRules } from '../layout/rules.ts';
import { type Candidate, heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Answer, Desk } from './desk.ts';
import { findPenRows, firmInk, penHeightOf } from './pen-rows.ts';
import { readStacked } from './stacked.ts';

/** In heights of the pupil's digits: first those of a fraction, then those of a plain number. */
const CUT_HEIGHTS = [3, 2.7, 2.4, 2.1, 1.8, 1.15, 1, 0.85];

/** A printed question and the paper under it. */
export interface Workspace {
  question: Rect;
  room: Rect;
  textHeightPx: number;
}

/** The writing that starts under a question and goes on without a break. */
function inkUnder({ question, room, textHeightPx }: Workspace, { looseNear, slotsNear, layout }: Desk): Blob[] {
  if (room.bottom - question.bottom < 1.2 * textHeightPx) return [];
  const below = { ...room, top: question.bottom - 0.2 * textHeightPx, bottom: room.bottom + 0.5 * textHeightPx };
  const blobs = firmInk(centredIn(below, looseNear(below)), textHeightPx).filter(
    (blob) =>
      heightOf(blob) < 6 * textHeightPx &&
      !slotsNear(blob).some((slot) => slot.top > question.bottom && overlapY(slot, blob) > 0.4 * heightOf(blob)),
  );
  let strokes = blobs.filter((blob) => Math.max(heightOf(blob), widthOf(blob)) > 0.4 * textHeightPx);
  const block: Rect[] = [grow(question, -textHeightPx, textHeightPx)];
  for (const member of block) {
    const next = strokes.filter(
      (blob) => overlapX(blob, member) > -1.8 * textHeightPx && overlapY(blob, member) > -2 * textHeightPx,
    );
    strokes = without(strokes, next);
    block.push(...next);
  }
  const written = new Set<Rect>(layout.ink.pupil);
  return block.some((member) => written.has(member)) ? centredIn(unite(block.slice(1)), without(blobs, strokes)) : [];
}

function lastLine(blobs: readonly Blob[], penHeightPx: number): Blob[] {
  const lowest = cheapest(blobs, (blob) => (heightOf(blob) > 0.5 * penHeightPx ? -blob.bottom : Infinity));
  if (!lowest) return [];
  const band = {
    ...lowest,
    top: lowest.bottom - clamp(heightOf(lowest), 0.8 * penHeightPx, 1.2 * penHeightPx),
    bottom: Infinity,
  };
  const level = blobs.filter((blob) => blob === lowest || overlapY(blob, band) > 0.45 * heightOf(blob)).sort(byLeft);
  return splitWhere(level, (run, next) => next.left - unite(run).right > 2 * penHeightPx).find((run) =>
    run.includes(lowest),
  )!;
}

/** The number under the last rule of some column work. Undefined if the pupil drew no rule. */
export async function readColumnResult(workspace: Workspace, desk: Desk): Promise<Answer | undefined> {
  const blobs = inkUnder(workspace, desk);
  const textHeightPx = penHeightOf(blobs, workspace.textHeightPx);
  const { marks, rules } = separateRules(blobs, 0.8 * textHeightPx);
  const last = lastLine(marks, textHeightPx);
  const line = unite(last);
  const isUnderRule = rules.some(
    (rule) => overlapX(rule, line) > 0.7 * widthOf(line) && Math.abs(centreY(rule) - line.top) < 0.8 * textHeightPx,
  );
  const hasOperands = line.top - unite(blobs).top > 1.7 * textHeightPx;
  return isUnderRule && hasOperands
    ? { ...(await readWriting({ blobs: last, form: 'number', textHeightPx }, desk.readers)), blobs }
    : undefined;
}

/** A last line that has run into the line above is cut free at each likely height. Two cuts must read the same. */
async function readParted(
  last: readonly Blob[],
  place: Omit<Writing, 'blobs'>,
  { looseNear, readers }: Desk,
): Promise<Candidate | undefined> {
  const line = grow(unite(last), 0.8 * place.textHeightPx, 0);
  const readings: Candidate[] = [];
  for (const lines of CUT_HEIGHTS) {
    const kept = { ...line, top: line.bottom - lines * place.textHeightPx };
    const blobs = looseNear(kept)
      .flatMap((blob) => piecesOf(blob, (x, y) => contains(kept, x, y)))
      .filter((blob) => blob.bottom > kept.top + 0.4 * place.textHeightPx);
    if (blobs.length === 0) continue;
    const reading = await readWriting({ ...place, blobs, onlyIf: lines > 1.5 ? HAS_FRACTION : undefined }, readers);
    if (lines < 1.5 && readings.some(({ text }) => text.includes('/'))) break;
    if (reading.probability >= TRUSTED && readings.some(({ text }) => text === reading.text)) return reading;
    readings.push(reading);
  }
  return undefined;
}

/** Reads the working of an equation, or of a sum done step by step (脱式). Its last line is the answer. */
export async function readWorking(workspace: Workspace, desk: Desk): Promise<Answer | undefined> {
  const blobs = inkUnder(workspace, desk);
  const place = { form: 'result', textHeightPx: penHeightOf(blobs, workspace.textHeightPx) } as const;
  const last = lastLine(blobs, place.textHeightPx);
  if (last.length === 0) return undefined;
  const result = (await readStacked(last, place, desk)) ?? {
    ...(await readWriting({ blobs: last, ...place }, desk.readers)),
    blobs: last,
  };
  if (result.probability < TRUSTED) return { ...((await readParted(last, place, desk)) ?? result), blobs };

  const working: string[] = [];
  for (const row of findPenRows(without(blobs, result.blobs), place.textHeightPx)) {
    const step = await readWriting({ ...place, blobs: row.blobs, form: 'working' }, desk.readers);
    if (step.probability < TRUSTED || !step.text.includes('=')) return { ...result, blobs };
    working.push(step.text);
  }
  return { ...result, blobs, working };
}
