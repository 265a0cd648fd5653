import { type Box, type Question, splitInstruction } from '@notebook/domain';
import type { GreyGrid } from '@notebook/domain/page-finder';
import { bodyOf, labelAt } from '@notebook/marking';

/** Lengths are in heights of a character. */
const CORNER = { width: 7, height: 3.5 };
const WIDEST_SIGN = 0.8;
const LOWEST_LINE = 0.6;
const INK_BELOW = 170;

interface Span {
  from: number;
  to: number;
}

const lengthOf = ({ from, to }: Span): number => to - from;

/** The stretches of `along` in which there is ink somewhere `across`. */
function inkedSpans(along: Span, across: Span, isInk: (along: number, across: number) => boolean): Span[] {
  const spans: Span[] = [];
  for (let at = along.from; at < along.to; at++) {
    let other = across.from;
    while (other < across.to && !isInk(at, other)) other++;
    if (other === across.to) continue;
    if (spans.at(-1)?.to === at) spans.at(-1)!.to++;
    else spans.push({ from: at, to: at + 1 });
  }
  return spans;
}

/** In cells of the grid. Null unless the first line opens with ink of just the shape of `label`, such as `12.` or `(3)`. */
function findLabel({ data, width, height }: GreyGrid, label: string, character: number): { x: Span; y: Span } | null {
  const isInk = (x: number, y: number): boolean => data[y * width + x]! < INK_BELOW;
  const rowsOf = (columns: Span, rows: Span): Span[] => inkedSpans(rows, columns, (y, x) => isInk(x, y));
  const across = { from: 0, to: width };
  const line = rowsOf(across, { from: 0, to: height }).find((rows) => lengthOf(rows) >= LOWEST_LINE * character);
  if (!line) return null;
  const signs = inkedSpans(across, line, isInk)
    .slice(0, label.length)
    .map((x) => ({ x, y: { from: rowsOf(x, line)[0]!.from, to: rowsOf(x, line).at(-1)!.to } }));
  const first = signs[0]!;
  const middle = (first.y.from + first.y.to) / 2;
  const closes = /[)）]$/.test(label)
    ? ({ x, y }: typeof first, at: number) => at === label.length - 1 && 2 * lengthOf(x) < lengthOf(y)
    : ({ x, y }: typeof first) => y.from > middle && 2 * lengthOf(x) < character;
  const last = signs.find(closes);
  const isAsTall = lengthOf(first.y) > character / 2 && lengthOf(first.y) < 1.5 * character;
  if (!last || !isAsTall || last.x.to - first.x.from > WIDEST_SIGN * label.length * character) return null;
  return { x: { from: first.x.from, to: last.x.to + 1 }, y: { ...first.y, to: Math.max(first.y.to, last.y.to) } };
}

/**
 * Where a picture shows the number that opens its text. No reading has marked that on a question of the first release,
 * or on one part of a question. `gridOf` shows a part of the blank.
 */
export async function findOldNumber(
  { text, imageSize, textHeightPx }: Pick<Question, 'text' | 'imageSize' | 'textHeightPx'>,
  gridOf: (part: Box) => Promise<GreyGrid>,
): Promise<Box | null> {
  const { words } = splitInstruction(text);
  const opening = labelAt(words);
  const label = words.slice(0, opening?.length ?? 0).replace(/\s/g, '');
  const stays = labelAt(bodyOf(words))?.level === opening?.level;
  if (!textHeightPx || !/^[(（]?\d+[.．、)）]$/.test(label) || stays) return null;
  const width = Math.min(1, (CORNER.width * textHeightPx) / imageSize.width);
  const height = Math.min(1, (CORNER.height * textHeightPx) / imageSize.height);
  const grid = await gridOf({ x: 0, y: 0, width, height });
  const [across, down] = [width / grid.width, height / grid.height];
  const found = findLabel(grid, label, textHeightPx / imageSize.height / down);
  if (!found) return null;
  const { x, y } = found;
  return { x: x.from * across, y: y.from * down, width: lengthOf(x) * across, height: lengthOf(y) * down };
}
