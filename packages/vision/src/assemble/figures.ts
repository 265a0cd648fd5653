import { centreX, distanceBetween, heightOf, overlapY, type Rect, unite } from '../image/rects.ts';
import { cheapest, sum } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import type { Block } from './blocks.ts';
import { CAPTION } from './furniture.ts';
import { spell } from './words.ts';

const MENTIONS_FIGURE = /[如看下上左右计意]图|图[中形示\d]|[如下右]表|表[中格]|figure|diagram|picture|table/i;

function byCaption(caption: TextLine, blocks: readonly Block[], figure: Rect): Block | undefined {
  const [, number, name] = CAPTION.exec(spell(caption))!;
  const mention = new RegExp(`${name?.replace(' ', '')}(?!\\d)`);
  return cheapest(blocks, ({ opening, rows, room }) =>
    (number ? opening?.number === number : mention.test(rows.map(spell).join('').replaceAll(' ', '')))
      ? Math.min(...room.map((rect) => distanceBetween(rect, figure)))
      : Infinity,
  );
}

/** The block beside which most of the figure lies. One that speaks of a figure needs less of it. */
function byPlace(blocks: readonly Block[], figure: Rect): Block | undefined {
  return cheapest(blocks, ({ rows, room }) => {
    const beside = room.filter(({ left, right }) => left <= centreX(figure) && centreX(figure) < right);
    const share = sum(beside, (rect) => Math.max(0, overlapY(rect, figure))) / heightOf(figure);
    return share > 0 ? -share * (MENTIONS_FIGURE.test(rows.map(spell).join('')) ? 5 : 1) : Infinity;
  });
}

/** Gives each figure, with its caption, to the question or passage that it belongs to. */
export function shareFigures(
  figures: readonly Rect[],
  lines: readonly TextLine[],
  blocks: readonly Block[],
): Map<Block, Rect[]> {
  const captions = lines.filter((line) => CAPTION.test(spell(line)));
  const shares = new Map<Block, Rect[]>(blocks.map((block) => [block, []]));
  for (const figure of figures) {
    // Figures set in a row may have been found as one, which then belongs to each caption's question.
    const own = captions.filter(
      (line) =>
        figure ===
        cheapest(figures, (each) =>
          each.top < line.top && distanceBetween(each, line) < 2 * line.emPx ? distanceBetween(each, line) : Infinity,
        ),
    );
    const named = own.flatMap((caption) => byCaption(caption, blocks, figure) ?? []);
    for (const owner of new Set(named.length > 0 ? named : [byPlace(blocks, figure)]))
      if (owner) shares.get(owner)!.push(unite([figure, ...own]));
  }
  return shares;
}
