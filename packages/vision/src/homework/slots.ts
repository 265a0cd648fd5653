import type { Form } from '../handwriting/forms.ts';
import { HAS_NO_WORDS, readWords, readWriting, TRUSTED } from '../handwriting/read-writing.ts';
import type { Cell } from '../layout/cells.ts';
import { grow, unite } from '../layout/rects.ts';
import { shapeOf } from '../layout/sums.ts';
import { isBlank } from '../layout/tokens.ts';
import { BLANKS, type Token } from '../layout/types.ts';
import { heightOf, type Rect } from '../ocr/index.ts';
import type { Answer, Desk } from './desk.ts';
import { inkIn } from './slot-ink.ts';
import { readStacked } from './stacked.ts';

/** A place on a line where one answer goes. */
export interface Slot extends Rect {
  /** A ring or box holds its answer; brackets and underlines roughly do; after an equals sign it runs on. */
  bounds: 'frame' | 'blank' | 'open';
  form: Form;
  textHeightPx: number;
  /** Whether a fraction may reach into the lines above and below: not on a page of whole-number sums. */
  takesFraction: boolean;
  /** The print just before it, which the answer may run into. */
  lead?: Token;
}

const takesFraction = (cell: Cell): boolean =>
  (cell.kind === 'maths' ? /[÷/:$.%\p{Script=Han}]|[a-z].*=/u : /[$/]|分数|分之|平均|倒数|占|fraction/).test(cell.text);

function formOfBlank(cell: Cell, index: number): Form {
  const [before, after] = [shapeOf(cell.tokens.slice(0, index)), shapeOf(cell.tokens.slice(index + 1))];
  if (cell.kind !== 'maths' && !(/\d$/.test(before) && /^\d/.test(after)))
    return /\p{Script=Han}$/u.test(before) && /^\p{Script=Han}/u.test(after) ? 'amid-words' : 'short';
  if (!/[^-+×÷=≈<>(:：….·]$/.test(before) || /^[\p{L}%]/u.test(after)) return 'number';
  if (!/^[\d(□]/.test(after)) return /[=<>]/.test(before) && after === '' ? 'short' : 'number';
  if ((before.endsWith('□') || after.startsWith('□')) && cell.tokens[index]!.text !== BLANKS.ring) return 'number';
  return /[=<>]/.test(before + after) ? 'operator' : 'comparison';
}

export function blankSlots(cell: Cell): Slot[] {
  const textHeightPx = cell.line.heightPx;
  return cell.tokens.flatMap((token, index): Slot[] => {
    if (!isBlank(token)) return [];
    const form = formOfBlank(cell, index);
    const isFrame = token.text === BLANKS.ring || token.text === BLANKS.box;
    return [
      {
        ...unite([token]),
        bounds: isFrame ? 'frame' : 'blank',
        form: form === 'number' && token.text === BLANKS.brackets ? 'bracketed' : form,
        textHeightPx,
        takesFraction: takesFraction(cell),
      },
    ];
  });
}

/** The free paper after a cell's last token. */
export function openSlot(cell: Cell): Slot {
  const last = cell.tokens.at(-1)!;
  const textHeightPx = cell.line.heightPx;

  const [top, bottom] = [last.axis - textHeightPx / 2, last.axis + textHeightPx / 2];
  return {
    left: last.left,
    right: cell.room.right,
    top,
    bottom,
    bounds: 'open',
    // A sum of measures is answered with its unit.
    form: /\p{Script=Han}/u.test(cell.text) ? 'short' : 'number',
    textHeightPx,
    takesFraction: takesFraction(cell),
    lead: last,
  };
}

/** Undefined for an empty slot. */
export async function readSlot(slot: Slot, desk: Desk): Promise<Answer | undefined> {
  const blobs = inkIn(slot, desk);
  if (blobs.length === 0) return undefined;
  const { form, textHeightPx, lead } = slot;
  const rect = unite(blobs);
  const isSign = form === 'comparison' || form === 'operator';
  const mayBeWords = form === 'short' || form === 'amid-words';
  const mayBeFlat = isSign || (mayBeWords && blobs.some((blob) => desk.layout.ink.pupil.includes(blob)));
  if (!mayBeFlat && heightOf(rect) < 0.45 * textHeightPx) return undefined;

  const stacked = slot.takesFraction && !isSign ? await readStacked(blobs, slot, desk) : undefined;
  if (stacked) return stacked;
  const context = lead && rect.left - lead.right < 0.6 * textHeightPx ? [lead] : [];
  // Where no equals sign is printed, only the pupil's own makes what follows an answer.
  const isBare = lead && !/[=≈]/.test(lead.text);
  const inPlace = {
    image: desk.layout.ink.page,
    rect: unite([grow(rect, 0, 0.05 * textHeightPx), ...(isBare ? [lead] : context)]),
    form: isBare ? 'result' : form,
  };
  const reading = await readWriting(
    { blobs, form, textHeightPx, inPlace, onlyIf: mayBeWords ? HAS_NO_WORDS : undefined },
    desk.readers,
  );
  // A lone letter in running text is more often a hurried character or number.
  if (!mayBeWords || reading.probability >= (/^[A-F]/.test(reading.text) ? 0.9 : TRUSTED)) return { ...reading, blobs };
  // A number that the two readers could not settle does not become sure by asking one of them again.
  const words = await readWords(blobs, desk.readers);
  return {
    ...((form === 'short' ? /\p{Script=Han}|[a-z]{2}|^[TF]$/iu : /\p{Script=Han}/u).test(words.text)
      ? words
      : { ...reading, probability: Math.min(reading.probability, TRUSTED / 2) }),
    blobs,
  };
}
