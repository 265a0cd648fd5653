import type { Box } from '@notebook/domain';
import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import { type Cell, findCells } from './cells.ts';
import { findCrosses } from './crosses.ts';
import { cheapest, splitWhere } from './lists.ts';
import { centredIn, centreX, centreY, distanceBetween, grow, toBox, unite } from './rects.ts';
import type { PageLayout, Token } from './types.ts';

export interface ProposedQuestion {
  box: Box;
  /** The teacher put a cross on it. */
  crossed: boolean;
  /** Its own print. Boxes may overlap, so what lies in one can belong to a neighbour. */
  tokens: Token[];
}

const opensQuestion = (cell: Cell): boolean =>
  cell.numbering !== undefined && cell.numbering.level !== 'part' && cell.left <= cell.line.rect.left;

/** The cells of a question or of one sum in a drill, and the paper that belongs to them. */
function claims(cells: readonly Cell[], textHeightPx: number): { cells: Cell[]; room: Rect }[] {
  const isNumbered = cells.some(opensQuestion);
  const blocks = splitWhere(cells, (block, next) => {
    const last = block.at(-1)!;
    return (
      next.line.column !== last.line.column ||
      (isNumbered ? opensQuestion(next) : next.top - last.bottom > 2.5 * textHeightPx)
    );
  });
  return blocks.flatMap((block, index) => {
    const [first, next] = [block[0]!, blocks[index + 1]?.[0]];
    const sums = block.filter((cell) => cell.kind === 'maths');
    const isHeading = isNumbered && first.numbering?.level !== 'question';
    if (sums.length > 1 && (isHeading || sums.length >= block.length / 2))
      return sums.map((cell) => ({ cells: [cell], room: cell.room }));
    if (isHeading && ((index === 0 && !first.numbering) || new Set(block.map((cell) => cell.line)).size === 1))
      return [];
    const { column } = first.line;
    return [
      {
        cells: block,
        room: { ...column, top: first.top, bottom: next?.line.column === column ? next.top : column.bottom },
      },
    ];
  });
}

/** A box for each question, with its figures and the pupil's working, in reading order. */
export function proposeQuestions(layout: PageLayout): ProposedQuestion[] {
  const { textHeightPx, ink, size } = layout;
  const all = findCells(layout);
  const extras = [...layout.figures, ...ink.pupil, ...all].filter(
    (thing) =>
      heightOf(thing) > 0.5 * textHeightPx && heightOf(thing) < 0.6 * size.height && widthOf(thing) < 0.95 * size.width,
  );
  const claimed = claims(
    all.filter((cell) => cell.kind !== 'scrap' || opensQuestion(cell)),
    textHeightPx,
  );
  const rects = claimed.map(({ cells, room }) =>
    grow(unite([...cells, ...centredIn(room, extras)]), 0.5 * textHeightPx, 0.2 * textHeightPx),
  );
  const crossed = new Set(
    findCrosses(ink.teacher, textHeightPx).map((cross) => {
      const [x, y] = [centreX(cross), centreY(cross)];
      return cheapest(rects, (rect) => {
        const awayPx = distanceBetween(rect, { left: x, right: x, top: y, bottom: y });
        // A cross goes after what it condemns.
        return awayPx < 6 * textHeightPx
          ? awayPx * (x < rect.left ? 3 : 1) + Math.abs(centreY(rect) - y) / 100
          : Infinity;
      });
    }),
  );
  return claimed.map(({ cells, room }, index) => {
    const isSum = cells.length === 1 && room === cells[0]!.room;
    const own = all.filter(
      (cell) => cells.includes(cell) || (!isSum && cell.kind === 'scrap' && centredIn(room, [cell]).length > 0),
    );
    const tokens = own.flatMap((cell) => [...(cell.numbering?.tokens ?? []), ...cell.tokens]);
    return { box: toBox(rects[index]!, size), crossed: crossed.has(rects[index]), tokens };
  });
}
