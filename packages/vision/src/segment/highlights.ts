import { groupsIn } from '../image/blobs.ts';
import { sum, without } from '../lists.ts';
import { cellOf, HANDWRITING, HIGHLIGHTER, LIKELY, type Look, PRINT } from './network.ts';

/** A highlighter lets at least this much of one colour through, and at least `LEAST_CHROMA` less of another. */
const LEAST_LIGHT = 170;
const LEAST_CHROMA = 18;
const OWN_CHROMA = 50;
const SUSPECTED = 40;
/** Thin coloured strokes are mostly pale edge, so colour that is not suspected is ink if a third of it seems so. */
const MOST_INKED = 85;
/** How far a swipe's soft edge, and the print under it, reach from its colour. */
const BLEED_PX = 7;
/** Swipes over about ten characters show that the pupil had a highlighter in hand. */
const IN_USE_PIXELS = 4000;
/** A line's map is high only along its middle, so a patch that covers words has at least this much of it. */
const ON_A_LINE = 20;

const lightestAt = (data: Uint8Array, at: number): number =>
  Math.max(data[3 * at]!, data[3 * at + 1]!, data[3 * at + 2]!);
const chromaAt = (data: Uint8Array, at: number): number =>
  lightestAt(data, at) - Math.min(data[3 * at]!, data[3 * at + 1]!, data[3 * at + 2]!);

/** Black print under a swipe has about the swipe's colour. Print with far more has its own, and keeps it. */
function markSwipe({ page: { data, width }, ink }: Look, patch: Int32Array, swiped: Uint8Array): void {
  const mostChroma = OWN_CHROMA + patch.reduce((total, at) => total + chromaAt(data, at), 0) / patch.length;
  for (const at of patch) swiped[at] = 1;
  const steps = [1, -1, width, -width];
  for (const at of patch) {
    ink.data[at * 3 + HIGHLIGHTER] = 255;
    for (const step of steps) {
      for (let px = 0, near = at + step; px < BLEED_PX && !swiped[near]; px++, near += step) {
        if (chromaAt(data, near) < mostChroma) ink.data[near * 3 + HIGHLIGHTER] = 255;
      }
    }
  }
}

/** What the network made of a patch of colour. A wash is no ink itself, as an icon, a red word or a cross is. */
function judge(look: Look, pixels: Int32Array) {
  const [{ data }, { printLine, writtenLine, figure, table }] = [look.ink, look.maps];
  let [inked, highlighter, printed, written, drawn, tabled] = [0, 0, 0, 0, 0, 0];
  for (const at of pixels) {
    const cell = cellOf(look, at);
    inked += data[at * 3 + PRINT]! + data[at * 3 + HANDWRITING]!;
    highlighter += data[at * 3 + HIGHLIGHTER]!;
    printed += printLine.data[cell]!;
    written += writtenLine.data[cell]!;
    drawn += figure.data[cell]!;
    tabled += table.data[cell]!;
  }
  const [isSuspected, isPlain] = [highlighter > SUSPECTED * pixels.length, highlighter > LIKELY * pixels.length];
  const isWash = inked < (isSuspected ? LIKELY : MOST_INKED) * pixels.length && drawn <= printed + written;
  return { pixels, isWash, isSuspected, isPlain, isBehindWords: printed - drawn - tabled > ON_A_LINE * pixels.length };
}

/**
 * The middle of a long swipe looks like a printed tint, so a patch of colour is judged whole, and by its place. The
 * network misses pale swipes, so on a page with plain ones, any wash behind words or beside a swipe is another.
 */
export function settleHighlights(look: Look): void {
  const { page, inked, ink } = look;
  const { data, width } = page;
  const [coloured, swiped] = [new Uint8Array(width * page.height), new Uint8Array(width * page.height)];
  for (let i = 0; i < inked.length; i++) {
    const at = inked[i]!;
    if (lightestAt(data, at) > LEAST_LIGHT && chromaAt(data, at) > LEAST_CHROMA) coloured[at] = 1;
  }
  const patches = groupsIn(coloured, width, BLEED_PX ** 2 + 1).map((pixels) => judge(look, pixels));
  for (const { pixels } of patches) for (const at of pixels) ink.data[at * 3 + HIGHLIGHTER] = 0;
  const washes = patches.filter(({ isWash }) => isWash);
  const suspected = washes.filter(({ isSuspected }) => isSuspected);
  for (const { pixels } of suspected) markSwipe(look, pixels, swiped);
  if (sum(suspected, ({ isPlain, pixels }) => (isPlain ? pixels.length : 0)) < IN_USE_PIXELS) return;
  for (const { pixels, isBehindWords } of without(washes, suspected)) {
    if (isBehindWords || pixels.some((at) => ink.data[at * 3 + HIGHLIGHTER])) markSwipe(look, pixels, swiped);
  }
}
