import { clamp } from '@notebook/domain';
import { cheapest } from '../../lists.ts';
import { BRACE, FRACTION, OTHER } from './alphabet.ts';
import type { Glyph } from './maths-reader.ts';
import { crop, inkByColumn, inkByRow, inkedSpans, PAPER, type Ribbon, range, type Span } from './ribbon.ts';

/** A fraction or a system of equations: rows one over another, each of which is read on its own. */
export interface Stack extends Span {
  kind: 'fraction' | 'system';
  rows: Ribbon[];
  probability: number;
}

/** All the print over and under some of a ribbon's columns, whichever line it was given to. */
export type Surroundings = (columns: Span) => Ribbon;

/** A mark this faint is still followed up, since the ink then has to bear it out. */
const WORTH_A_LOOK = 0.25;

/** The maths reader says where a stack is, and its ink says where to cut it. */
export function findStacks(glyphs: readonly Glyph[], ribbon: Ribbon, surroundings?: Surroundings): Stack[] {
  const likely = glyphs.filter(({ probability }) => probability > WORTH_A_LOOK);
  const stacks: Stack[] = [];
  for (const [at, glyph] of likely.entries()) {
    if (glyph.x < (stacks.at(-1)?.to ?? 0) || !(isBarEnd(glyph) || glyph.text === BRACE)) continue;
    const rest = likely.slice(at + 1);
    const stack = isBarEnd(glyph) ? fractionAt(glyph, rest, ribbon, surroundings) : systemAt(glyph, rest, ribbon);
    if (stack.rows.length >= 2) stacks.push(stack);
  }
  return stacks;
}

const isBarEnd = ({ text }: Glyph): boolean => text === FRACTION.opening || text === FRACTION.closing;

function fractionAt(end: Glyph, rest: readonly Glyph[], ribbon: Ribbon, surroundings?: Surroundings): Stack {
  const { emPx, middle, width } = ribbon;
  const opening = end.text === FRACTION.opening ? end : undefined;
  const closing = [end, rest.find(isBarEnd)].find((glyph) => glyph?.text === FRACTION.closing);
  const [first, last] = [opening?.x ?? end.x - emPx / 2, closing?.x ?? end.x + emPx / 2];
  const ink = inkByRow(crop(ribbon, { left: first - emPx / 6, right: last + emPx / 6 }));
  const bar = cheapest(range(middle - emPx / 2, middle + emPx / 2), (y) => Math.abs(y - middle) / 3 - ink[y]!)!;

  // A bar may run into a minus sign, so it is followed only a little past an end that was seen.
  const isOnBar = (x: number): boolean => [-1, 0, 1].some((down) => ribbon.data[(bar + down) * width + x]! < PAPER);
  const inset = Math.min(emPx / 4, (last - first) / 2);
  let [from, to] = [Math.round(first + inset), Math.round(last - inset)];
  while (from > (opening ? first - emPx / 4 : 0) && isOnBar(from - 1)) from--;
  while (to < (closing ? last + emPx / 4 : width) && isOnBar(to)) to++;
  // It does go on where ink stands over or under it, too far off for the maths reader to have seen.
  const [anywhere, near] = [ribbon, crop(ribbon, { top: bar - 0.6 * emPx, bottom: bar + 0.6 * emPx })].map(inkByColumn);
  const endBeyond = (seen: number, side: number): number => {
    let end = Math.round(seen);
    for (let x = end; isOnBar(x) && near![x]! < emPx / 4; x += side) if (anywhere![x]! > near![x]!) end = x;
    return end + 3 * side;
  };
  if (closing && isOnBar(to)) to = endBeyond(last - 2, 1);
  if (opening && isOnBar(from - 1)) from = endBeyond(first + 2, -1);

  const [own, all] = [crop(ribbon, { left: from - 1, right: to + 1 }), surroundings?.({ from: from - 1, to: to + 1 })];
  const rows = [-1, 1].flatMap((side) => {
    const clear = bar + side * (cheapest(range(1, 2 + emPx / 5), (step) => ink[bar + side * step]! + step / 2) ?? 1);
    const sideOf = (source: Ribbon): Ribbon => {
      const row = clear - middle + source.middle;
      return crop(source, side < 0 ? { bottom: row + 1 } : { top: row });
    };
    const ownRows = rowsIn(sideOf(own));
    const whole = ownRows.length > 0 ? { from: ownRows[0]!.from, to: ownRows.at(-1)!.to } : undefined;
    // A part is often taken for a line of its own, and then has to be fetched from the page.
    const nearest = all && rowsIn(sideOf(all)).at(side < 0 ? -1 : 0);
    if (nearest && lengthOf(nearest) > lengthOf(whole) + 2) return ribbonOf(sideOf(all), nearest);
    return whole ? ribbonOf(sideOf(own), whole) : [];
  });
  const probability = opening && closing ? Math.max(opening.probability, closing.probability) : end.probability / 2;
  return { kind: 'fraction', from: Math.min(from, first) - 1, to: Math.max(to, last) + 1, rows, probability };
}

function systemAt(brace: Glyph, rest: readonly Glyph[], ribbon: Ribbon): Stack {
  const { emPx, middle, width } = ribbon;
  const ink = inkByColumn(ribbon);
  const onLine = inkByColumn(crop(ribbon, { top: middle - 0.7 * emPx, bottom: middle + 0.7 * emPx }));
  const left = cheapest(range(brace.x, brace.x + 0.6 * emPx), (x) => ink[x]!) ?? width;
  const next = rest.find(({ text, probability }) => (text === BRACE || text === OTHER) && probability > 0.9);
  const offLine = ink.map((count, x) => count - onLine[x]!).subarray(left, next ? next.x - emPx / 2 : width);
  const body = crop(ribbon, { left, right: left + (inkedSpans(offLine, 3 * emPx)[0]?.to ?? 0) });
  const rows = rowsIn(body)
    .filter((row) => lengthOf(row) > emPx / 2)
    .flatMap((row) => ribbonOf(body, row));
  return { kind: 'system', from: brace.x - emPx / 3, to: left + body.width, rows, probability: brace.probability };
}

const lengthOf = (rows?: Span): number => (rows ? rows.to - rows.from : 0);

/** Leaves out a root's bar or a table's rule. */
function rowsIn(ribbon: Ribbon): Span[] {
  return inkedSpans(inkByRow(ribbon)).filter((row) => lengthOf(row) > ribbon.emPx / 4);
}

/** Gives a row a middle and a size of its own, and leaves out what its neighbours poke into its ends. */
function ribbonOf(ribbon: Ribbon, rows: Span): Ribbon[] {
  const row = crop(ribbon, { top: rows.from - 1, bottom: rows.to + 1 });
  const emPx = clamp(1.1 * row.height, 0.75 * ribbon.emPx, ribbon.emPx);
  const spans = inkedSpans(inkByColumn(row)).filter(
    ({ from, to }) => to - from > emPx / 5 || (from > 0 && to < row.width),
  );
  if (spans.length === 0) return [];
  const ink = crop(row, { left: spans[0]!.from - 1, right: spans.at(-1)!.to + 1 });
  return [{ ...crop(ink, { left: -emPx / 2, right: ink.width + emPx / 2 }), middle: row.height >> 1, emPx }];
}
