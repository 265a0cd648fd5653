import { labelAt } from '@notebook/marking';
import { centreX, distanceBetween, heightOf, overlapX, overlapY, type Rect, unite } from '../image/rects.ts';
import { cheapest, sum } from '../lists.ts';
import type { TextLine } from '../read/types.ts';
import type { Block } from './blocks.ts';
import { isDoubtful, isOption, spell } from './words.ts';

export type Figures = Map<Block, Rect[]>;

const MENTIONS_FIGURE = /[如看下上左右计意面列]图|图[中示\d]|[如下右计]表|表[中格]|figure|diagram|picture|table/i;
/** Its small print is easily misread. */
const CAPTION =
  /^[(（]?(?:第 ?(\d{1,2}) ?(?:\(\d\))?(?:题[^.、:：]?|.?图)|(图 ?[A-Z]?[\d①-⑨甲乙丙丁][\d-]{0,5}))[)）]?$/;

export const mentionsFigure = ({ rows }: Block): boolean => MENTIONS_FIGURE.test(rows.map(spell).join(''));

/** A figure's letters, measures, title and caption are part of its picture, not of the question's words. */
export function isLettering(line: TextLine, figures: readonly Rect[]): boolean {
  const text = spell(line);
  const isShort = line.tokens.length <= 4 && !isOption(line) && !/^\d+ ?[.、)]/.test(text);
  const isWording = /[=，。？?]|\( \)/.test(text) || (!isShort && /[+×÷]/.test(text));
  const belongsTo = (figure: Rect): boolean => {
    const gap = distanceBetween(figure, line) / line.emPx;
    const beyond = (line.right - line.left - overlapX(figure, line)) / line.emPx;
    if (isWording) return isDoubtful(line) && beyond < 1 && overlapY(figure, line) > heightOf(line) / 2;
    return (isShort && gap < 1) || (gap === 0 && beyond < 4) || (/[图表]$/.test(text) && gap < 2.5 && beyond < 2);
  };
  return CAPTION.test(text) || ((isShort || !labelAt(text)?.isSure) && figures.some(belongsTo));
}

const awayFrom = ({ room }: Block, figure: Rect): number =>
  Math.min(...room.map((rect) => distanceBetween(rect, figure)));

/** The nearest of the questions that a caption names. */
function namedBy(line: TextLine, blocks: readonly Block[]): Block | undefined {
  const [, number, name] = CAPTION.exec(spell(line)) ?? [];
  const mention = name && new RegExp(`${name.replace(' ', '')}(?!\\d)`);
  const isNamed = ({ opening, rows }: Block): boolean =>
    mention ? mention.test(rows.map(spell).join('').replaceAll(' ', '')) : opening?.number === number;
  return cheapest(number || name ? blocks.filter(isNamed) : [], (block) => awayFrom(block, line));
}

/** The figure that some lettering is nearest to. A caption stands under its own. */
function figureOf(line: TextLine, figures: readonly Rect[]): Rect | undefined {
  const near = figures.filter((it) => distanceBetween(it, line) < 2.5 * line.emPx);
  const above = near.filter(({ top }) => top < line.top || !CAPTION.test(spell(line)));
  return cheapest(above, (it) => distanceBetween(it, line));
}

/** How much of a figure's height lies beside a block. */
function shareBeside({ room }: Block, figure: Rect): number {
  const beside = room.filter(({ left, right }) => left <= centreX(figure) && centreX(figure) < right);
  return sum(beside, (rect) => Math.max(0, overlapY(rect, figure))) / heightOf(figure);
}

/** Gives each figure, with its lettering, to the question or passage that it belongs to. */
export function shareFigures(figures: Rect[], lettering: TextLine[], blocks: Block[], widthPx: number): Figures {
  const owners = lettering.map((line) => figureOf(line, figures));
  const shares: Figures = new Map(blocks.map((block) => [block, []]));
  const print = unite(blocks.flatMap(({ rows, opening }) => [...rows, ...(opening?.spelt ?? [])]));
  const wanting = new Set(blocks.filter(mentionsFigure));
  const unnamed: Rect[] = [];
  for (const figure of figures) {
    // Figures set in a row may have been found as one, which then belongs to each caption's question.
    const own = lettering.filter((_, at) => owners[at] === figure);
    const [whole, named] = [unite([figure, ...own]), own.flatMap((line) => namedBy(line, blocks) ?? [])];
    if (named.length === 0) unnamed.push(whole);
    // What is left of the numbers, or runs off the page beside the print, is a stamp unless it is spoken of.
    const isAside = centreX(figure) < print.left || (centreX(figure) > print.right && figure.right >= widthPx);
    const beside = cheapest(isAside ? wanting : blocks, (block) => {
      const [share, last] = [shareBeside(block, figure), unite(block.rows.slice(-1))];
      const isUnder = share > 0.6 && last.bottom - heightOf(last) / 2 < figure.top;
      return -share * (isUnder || wanting.has(block) ? 5 : 1) || Infinity;
    });
    for (const owner of new Set(named.length > 0 ? named : [beside])) if (owner) shares.get(owner)!.push(whole);
  }
  // Neighbours' figures stand together, and one may serve two questions.
  for (const block of wanting) {
    const nearest = cheapest(unnamed, (figure) => awayFrom(block, figure));
    if (shares.get(block)!.length === 0 && nearest && awayFrom(block, nearest) < block.rows[0]!.emPx)
      shares.set(block, [nearest]);
  }
  return shares;
}
