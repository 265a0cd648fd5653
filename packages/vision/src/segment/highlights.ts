import { groupsIn } from '../image/blobs.ts';
import { cellOf, HIGHLIGHTER, type Look } from './network.ts';

/** A highlighter lets at least this much of one colour through, and at least `LEAST_CHROMA` less of another. */
const LEAST_LIGHT = 170;
const LEAST_CHROMA = 18;
const SUSPECTED = 40;
/** How far a swipe's soft edge, and the print under it, reach from its colour. */
const BLEED_PX = 7;

/** The middle of a long swipe looks like a printed tint, so a patch of colour is judged whole, and by its place. */
export function settleHighlights(look: Look): void {
  const { page, inked, ink } = look;
  const [{ data, width }, { printLine, writtenLine, figure }] = [page, look.maps];
  const coloured = new Uint8Array(width * page.height);
  for (let i = 0; i < inked.length; i++) {
    const at = inked[i]! * 3;
    const lightest = Math.max(data[at]!, data[at + 1]!, data[at + 2]!);
    const chroma = lightest - Math.min(data[at]!, data[at + 1]!, data[at + 2]!);
    if (lightest > LEAST_LIGHT && chroma > LEAST_CHROMA) coloured[inked[i]!] = 1;
  }
  for (const patch of groupsIn(coloured, width, BLEED_PX ** 2 + 1)) {
    const mean = (value: (at: number) => number): number =>
      patch.reduce((total, at) => total + value(at), 0) / patch.length;
    const onWords = (cell: number): number => printLine.data[cell]! + writtenLine.data[cell]! - figure.data[cell]!;
    const isSwipe =
      mean((at) => ink.data[at * 3 + HIGHLIGHTER]!) > SUSPECTED && mean((at) => onWords(cellOf(look, at))) >= 0;
    const reach = isSwipe ? BLEED_PX * width : 0;
    for (const at of patch) {
      for (let near = at - reach; near <= at + reach; near += width)
        ink.data[near * 3 + HIGHLIGHTER] = isSwipe ? 255 : 0;
    }
  }
}
