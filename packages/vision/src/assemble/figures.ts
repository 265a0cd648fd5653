import { centreX, centreY, distanceBetween, heightOf, overlapY, type Rect, unite } from '../image/rects.ts';
import { cheapest, sum } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import type { Block } from './blocks.ts';
import { CAPTION } from './furniture.ts';
import { spell } from './words.ts';

const MENTIONS_FIGURE = /[如看下上左右计意面列]图|图[中示\d]|[如下右计]表|表[中格]|figure|diagram|picture|table/i;

export const mentionsFigure = ({ rows }: Block): boolean => MENTIONS_FIGURE.test(rows.map(spell).join(''));

const awayFrom = ({ room }: Block, figure: Rect): number =>
  Math.min(...room.map((rect) => distanceBetween(rect, figure)));

function byCaption(caption: TextLine, blocks: readonly Block[], figure: Rect): Block | undefined {
  const [, number, name] = CAPTION.exec(spell(caption))!;
  const mention = new RegExp(`${name?.replace(' ', '')}(?!\\d)`);
  const named = blocks.filter(({ opening, rows }) =>
    number ? opening?.number === number : mention.test(rows.map(spell).join('').replaceAll(' ', '')),
  );
  return cheapest(named, (block) => awayFrom(block, figure));
}

function figureOver(caption: TextLine, figures: readonly Rect[]): Rect | undefined {
  const near = figures.filter((each) => each.top < caption.top && distanceBetween(each, caption) < 2 * caption.emPx);
  return cheapest(near, (figure) => distanceBetween(figure, caption));
}

/** How much of a figure's height lies beside a block. */
function shareBeside({ room }: Block, figure: Rect): number {
  const beside = room.filter(({ left, right }) => left <= centreX(figure) && centreX(figure) < right);
  return sum(beside, (rect) => Math.max(0, overlapY(rect, figure))) / heightOf(figure);
}

/** Gives each figure, with its caption, to the question or passage that it belongs to. */
export function shareFigures(figures: Rect[], lines: TextLine[], blocks: Block[], widthPx: number): Map<Block, Rect[]> {
  const captions = lines.filter((line) => CAPTION.test(spell(line)));
  const shares = new Map<Block, Rect[]>(blocks.map((block) => [block, []]));
  const print = unite(blocks.flatMap(({ rows, opening }) => [...rows, ...(opening?.spelt ?? [])]));
  const wanting = new Set(blocks.filter(mentionsFigure));
  const unnamed: Rect[] = [];
  for (const figure of figures) {
    // Figures set in a row may have been found as one, which then belongs to each caption's question.
    const own = captions.filter((caption) => figureOver(caption, figures) === figure);
    const named = own.flatMap((caption) => byCaption(caption, blocks, figure) ?? []);
    if (named.length === 0) unnamed.push(figure);
    // What is left of the numbers, or runs off the page beside the print, is a stamp unless it is spoken of.
    const isAside = centreX(figure) < print.left || (centreX(figure) > print.right && figure.right >= widthPx);
    const beside = cheapest(isAside ? wanting : blocks, (block) => {
      const share = shareBeside(block, figure);
      const isUnder = share > 0.6 && centreY(unite(block.rows.slice(-1))) < figure.top;
      return -share * (isUnder || wanting.has(block) ? 5 : 1) || Infinity;
    });
    for (const owner of new Set(named.length > 0 ? named : [beside]))
      if (owner) shares.get(owner)!.push(unite([figure, ...own]));
  }
  // Neighbours' figures stand together, and one may serve two questions.
  for (const block of wanting) {
    const nearest = cheapest(unnamed, (figure) => awayFrom(block, figure));
    if (shares.get(block)!.length === 0 && nearest && awayFrom(block, nearest) < block.rows[0]!.emPx)
      shares.set(block, [nearest]);
  }
  return shares;
}
