import type { Size } from '@notebook/domain';
import { type Rect, widthOf } from '../ocr/index.ts';
import { cheapest, splitWhere } from './lists.ts';
import { centreX } from './rects.ts';
import type { Row } from './rows.ts';

/** Running text has rows at least this many character heights long. A grid of sums has not, and is read across. */
const PROSE_LENGTH = 15;

function split(area: Rect, rows: readonly Row[], textHeightPx: number): Rect[] {
  const prose = rows.filter((row) => widthOf(row) > PROSE_LENGTH * row.sizePx);
  const places = Array.from({ length: Math.floor((2 * widthOf(area)) / textHeightPx) }, (_, step) => {
    const x = area.left + (step * textHeightPx) / 2;
    const isBetween =
      prose.filter((row) => row.right <= x).length > 1 && prose.filter((row) => row.left >= x).length > 1;
    return { x, crossings: isBetween ? rows.filter((row) => row.left < x && row.right > x).length : Infinity };
  });
  const fewest = Math.min(...places.map((place) => place.crossings));
  // A title or a footer may run across the gutter.
  if (fewest > prose.length / 8) return [area];
  const gutters = splitWhere(places, (run, next) => run[0]!.crossings !== next.crossings);
  const gutter = cheapest(gutters, (run) => (run[0]!.crossings === fewest ? -run.length : Infinity))!;
  // Answers spill to the right of their questions, so the left column gets most of the gutter.
  const x = Math.max((gutter[0]!.x + gutter.at(-1)!.x) / 2, gutter.at(-1)!.x - 2 * textHeightPx);
  return [
    ...split(
      { ...area, right: x },
      rows.filter((row) => centreX(row) < x),
      textHeightPx,
    ),
    ...split(
      { ...area, left: x },
      rows.filter((row) => centreX(row) >= x),
      textHeightPx,
    ),
  ];
}

/** The columns of a page, left to right. */
export function findColumns(rows: readonly Row[], { width, height }: Size, textHeightPx: number): Rect[] {
  const text = rows.filter((row) => row.anchors.length > 2);
  return split({ left: 0, top: 0, right: width, bottom: height }, text, textHeightPx);
}
