import { clamp } from '@notebook/domain';
import { cheapest, quantile, range } from '../../lists.ts';
import { BRACE, FRACTION, OTHER } from './alphabet.ts';
import type { Glyph } from './maths-reader.ts';
import { crop, inkedSpans, inkOf, PAPER, type Ribbon, regionOf, type Span } from './ribbon.ts';

/** A fraction or a system of equations: rows one over another, each of which is read on its own. */
export interface Stack extends Span {
  kind: 'fraction' | 'negative' | 'system';
  rows: Ribbon[];
  probability: number;
}

/** A mark this faint is still followed up, since the ink then has to bear it out. */
const WORTH_A_LOOK = 0.25;
export const isBarEnd = ({ text }: Glyph): boolean => text === FRACTION.opening || text === FRACTION.closing;

/** The maths reader says where a stack is, and its ink where to cut it. `all` has other lines' print near it too. */
export function findStacks(glyphs: readonly Glyph[], ribbon: Ribbon, all: Ribbon): Stack[] {
  const likely = glyphs.filter(({ probability }) => probability > WORTH_A_LOOK);
  const stacks: Stack[] = [];
  for (const [at, glyph] of likely.entries()) {
    if (glyph.x < (stacks.at(-1)?.to ?? 0) || !(isBarEnd(glyph) || glyph.text === BRACE)) continue;
    const stack = (isBarEnd(glyph) ? fractionAt : systemAt)(glyph, likely.slice(at + 1), ribbon, all);
    if (stack.rows.length < 2) continue;
    // One bar may be seen to end twice.
    if (stack.from < (stacks.at(-1)?.to ?? 0) - ribbon.emPx / 2) stacks.pop();
    stacks.push({ ...stack, rows: stack.rows.map(alone) });
  }
  return stacks;
}

function fractionAt(end: Glyph, rest: readonly Glyph[], ribbon: Ribbon, all: Ribbon): Stack {
  const { emPx, middle, width } = ribbon;
  const opening = end.text === FRACTION.opening ? end : undefined;
  const closing = [end, rest.find(isBarEnd)].find((glyph) => glyph?.text === FRACTION.closing);
  const [first, last] = [opening?.x ?? end.x - emPx / 2, closing?.x ?? end.x + emPx / 2];
  const ink = inkOf(crop(ribbon, { left: first - emPx / 6, right: last + emPx / 6 })).rows;
  const bar = cheapest(range(middle - emPx / 2, middle + emPx / 2), (y) => Math.abs(y - middle) / 3 - ink[y]!)!;

  // A bar may run into its neighbour, so it is followed only a little past an end that was seen.
  const isOnBar = (x: number): boolean => [-1, 0, 1].some((down) => ribbon.data[(bar + down) * width + x]! < PAPER);
  let [from, to] = [Math.round(first), Math.round(last)];
  while (from > (opening ? first - emPx / 5 : 0) && isOnBar(from - 1)) from--;
  while (to < (closing ? last + emPx / 5 : width) && isOnBar(to)) to++;

  const rows = [-1, 1].flatMap((side) => {
    const clear = bar + side * (cheapest(range(1, 2 + emPx / 5), (step) => ink[bar + side * step]! + step / 2) ?? 1);
    const half = { left: from, right: to, ...(side < 0 ? { bottom: clear + 1 } : { top: clear }) };
    // A part is often taken for a line of its own, so it has whatever row of the page stands by the bar.
    const beside = rowsIn(crop(all, half)).filter((row) => (side < 0 ? clear - row.to : row.from) < 0.9 * emPx);
    const edges = [...beside, ...rowsIn(crop(ribbon, half))].flatMap((row) => [row.from - 1, row.to + 1]);
    return edges.length > 0 ? crop(crop(all, half), { top: Math.min(...edges), bottom: Math.max(...edges) }) : [];
  });
  // The parts are centred on the bar, so what it has too much on their left is a minus sign.
  const inked = rows.flatMap((row) => inkedSpans(inkOf(row).columns)).flatMap((span) => [span.from, span.to]);
  const kind = !isOnBar(to) && Math.min(...inked) + Math.max(...inked) > to - from + emPx / 3 ? 'negative' : 'fraction';
  while (kind === 'negative' && isOnBar(from - 1)) from--;
  const probability = opening && closing ? Math.max(opening.probability, closing.probability) : end.probability / 2;
  return { kind, from: from - 1, to: to + 1, rows, probability };
}

function systemAt(brace: Glyph, rest: readonly Glyph[], ribbon: Ribbon): Stack {
  const { emPx, width } = ribbon;
  const [ink, onLine] = [inkOf(ribbon).columns, inkOf(crop(ribbon, regionOf(ribbon, 1.4))).columns];
  const left = cheapest(range(brace.x, brace.x + 0.6 * emPx), (x) => ink[x]!) ?? width;
  const next = rest.find(({ text, probability }) => (text === BRACE || text === OTHER) && probability > 0.9);
  const offLine = ink.map((count, x) => count - onLine[x]!).subarray(left, next ? next.x - emPx / 2 : width);
  const body = crop(ribbon, { left, right: left + (inkedSpans(offLine, 3 * emPx)[0]?.to ?? 0) });
  const rows = rowsIn(body, emPx / 2).map(({ from, to }) => crop(body, { top: from - 1, bottom: to + 1 }));
  return { kind: 'system', from: brace.x - emPx / 3, to: left + body.width, rows, probability: brace.probability };
}

/** Leaves out a root's bar or a table's rule. */
const rowsIn = (ribbon: Ribbon, leastPx = ribbon.emPx / 4): Span[] =>
  inkedSpans(inkOf(ribbon).rows, ribbon.emPx / 8).filter(({ from, to }) => to - from > leastPx);

/** Gives a row a size of its own, and a middle that a speck does not move. */
function alone(row: Ribbon): Ribbon {
  const [emPx, ink] = [clamp(1.1 * row.height, 0.75 * row.emPx, row.emPx), Float64Array.from(inkOf(row).rows)];
  const middle = (quantile(ink, 0.1) + quantile(ink, 0.9) + 1) >> 1;
  return { ...crop(row, { left: -emPx / 2, right: row.width + emPx / 2 }), middle, emPx };
}
