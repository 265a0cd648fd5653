import type { Form } from '../handwriting/forms.ts';
import { HAS_NO_WORDS, readWords, readWriting, TRUSTED } from '../handwriting/read-writing.ts';
import { type Blob, darknessOf, piecesOf } from '../layout/blobs.ts';
import { type Cell, shapeOf } from '../layout/cells.ts';
import { splitWhere, without } from '../layout/lists.ts';
import { byLeft, centredIn, centreX, grow, overlapX, overlapY, unite } from '../layout/rects.ts';
import { isBlank } from '../layout/tokens.ts';
import { BLANKS, type Token } from '../layout/types.ts';
import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Answer, Desk } from './desk.ts';
import { readStacked } from './stacked.ts';

/** A place on a line where one answer goes. */
export interface Slot extends Rect {
  /** A ring or box holds its answer; brackets and underlines roughly do; after an equals sign it runs on. */
  bounds: 'frame' | 'blank' | 'open';
  form: Form;
  textHeightPx: number;
  /** The printed equals sign before it. */
  lead?: Token;
}

function formOfBlank(cell: Cell, index: number): Form {
  if (cell.kind !== 'maths') return 'short';
  const [before, after] = [shapeOf(cell.tokens.slice(0, index)), shapeOf(cell.tokens.slice(index + 1))];
  if (!/[^-+×÷=≈<>(:：….·]$/.test(before) || /^[\p{L}%]/u.test(after)) return 'number';
  if (!/^[\d(□]/.test(after)) return /[=<>]/.test(before) && after === '' ? 'short' : 'number';
  if ((before.endsWith('□') || after.startsWith('□')) && cell.tokens[index]!.text !== BLANKS.ring) return 'number';
  return /[=<>]/.test(before + after) ? 'operator' : 'comparison';
}

export function blankSlots(cell: Cell): Slot[] {
  const textHeightPx = cell.line.heightPx;
  return cell.tokens.flatMap((token, index): Slot[] => {
    if (!isBlank(token)) return [];
    const isFrame = token.text === BLANKS.ring || token.text === BLANKS.box;
    return [{ ...unite([token]), bounds: isFrame ? 'frame' : 'blank', form: formOfBlank(cell, index), textHeightPx }];
  });
}

/** The free paper after a cell's last token. */
export function openSlot(cell: Cell, form: Form): Slot {
  const last = cell.tokens.at(-1)!;
  const textHeightPx = cell.line.heightPx;
  const lead = /[=≈]/.test(last.text) ? last : undefined;
  const [top, bottom] = [last.axis - textHeightPx / 2, last.axis + textHeightPx / 2];
  return {
    left: lead?.left ?? last.right - 0.3 * textHeightPx,
    right: cell.room.right,
    top,
    bottom,
    bounds: 'open',
    form,
    textHeightPx,
    lead,
  };
}

/** A stroke that runs on into the line above or below is cut off where this line's writing could end. */
function clipped(blob: Blob, slot: Slot): Blob[] {
  const reach = grow(slot, 0, 1.5 * slot.textHeightPx);
  if (blob.top > reach.top && blob.bottom < reach.bottom) return [blob];
  const kept = grow(slot, 0, 0.75 * slot.textHeightPx);
  const [top, bottom] = [
    blob.top > reach.top ? blob.top : kept.top,
    blob.bottom < reach.bottom ? blob.bottom : kept.bottom,
  ];
  return piecesOf(blob, (_, y) => y >= top && y < bottom);
}

/** The strokes of the answer in a slot, without the notes, specks and show-through around it. */
export function inkIn(slot: Slot, { looseNear }: Desk): Blob[] {
  const { textHeightPx } = slot;
  const near = looseNear(grow(slot, textHeightPx, 1.5 * textHeightPx)).flatMap((blob) => clipped(blob, slot));
  const strokes = near.filter((blob) => {
    if (Math.max(heightOf(blob), widthOf(blob)) < 0.33 * textHeightPx) return false;
    const isLevel = overlapY(blob, slot) > 0.3 * Math.min(heightOf(blob), 1.3 * heightOf(slot));
    return (
      isLevel && overlapX(blob, slot) > (slot.bounds === 'open' ? 0.5 : 0.3) * Math.min(widthOf(blob), widthOf(slot))
    );
  });
  const darkest = Math.max(...strokes.map(darknessOf));
  const isFirm = (blob: Blob): boolean => darknessOf(blob) > 0.42 * darkest;
  let main = strokes.filter(isFirm).sort(byLeft);
  if (slot.bounds === 'open') {
    main =
      splitWhere(main, (run, next) => next.left - unite(run).right > 1.5 * Math.max(textHeightPx, heightOf(next)))[0] ??
      [];
    if (main[0] && main[0].left - (slot.lead?.right ?? slot.left) > (slot.lead ? 4 : 2) * textHeightPx) return [];
  }
  if (main.length === 0) return [];
  const reach = grow(unite(main), 0.35 * textHeightPx, 0.2 * textHeightPx);
  const crumbs = centredIn(reach, without(near, main)).filter(
    (blob) =>
      overlapY(blob, reach) > 0.75 * heightOf(blob) &&
      centreX(blob) > slot.left &&
      centreX(blob) < slot.right &&
      darknessOf(blob) > 0.3 * darkest,
  );
  return [...main, ...crumbs];
}

/** Undefined for an empty slot. */
export async function readSlot(slot: Slot, desk: Desk): Promise<Answer | undefined> {
  const blobs = inkIn(slot, desk);
  if (blobs.length === 0) return undefined;
  const { form, textHeightPx, lead } = slot;
  const rect = unite(blobs);
  const isSign = form === 'comparison' || form === 'operator';
  if (!isSign && form !== 'short' && heightOf(rect) < 0.45 * textHeightPx) return undefined;

  const stacked = isSign ? undefined : await readStacked(blobs, slot, desk);
  if (stacked) return stacked;
  const context =
    lead && rect.left - lead.right < 0.6 * textHeightPx ? [lead] : isSign && slot.bounds === 'frame' ? [slot] : [];
  const inPlace = { image: desk.layout.ink.page, rect: unite([rect, ...context]) };
  const reading = await readWriting(
    { blobs, form, textHeightPx, inPlace, onlyIf: form === 'short' ? HAS_NO_WORDS : undefined },
    desk.readers,
  );
  if (form !== 'short' || reading.probability >= TRUSTED) return { ...reading, blobs };
  return { ...(await readWords(blobs, desk.readers)), blobs };
}
