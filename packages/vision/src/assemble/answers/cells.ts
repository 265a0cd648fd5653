import { distanceBetween, overlapX, type Rect, unite } from '../../image/rects.ts';
import { splitWhere } from '../../lists.ts';
import { textOf } from '../../read/print/text.ts';
import type { TextLine, Token } from '../../read/types.ts';
import type { Nearby } from '../nearby.ts';

/** One of the things that stand side by side in a row: a sum, or a stretch of words. */
export interface Cell extends Rect {
  /** An example is a sum that is printed with its answer, and `columns` is one printed in columns (竖式). */
  kind: 'sum' | 'example' | 'columns' | 'words';
  text: string;
  tokens: Token[];
  emPx: number;
  row: number;
  /** Print after a sum's end. */
  tail: Token[];
}

const UNITS = '元角分时秒小钟千厘毫米克吨升平立方公顷斤里万亿年个月日天周世纪';
const SUM = new RegExp(`^[-+×÷=≈<>≤≥:/%°.…·()[\\]{}|□\\dπa-zA-Z${UNITS}]+$`);
const ASKS = /[^(][-+×÷:·][^=]|[^□]□[\d(]|[=<>≈].*□|□.*[=<>]|[\da-z%)][=≈]|\)[(\d]/i;
/** A sum or a conversion whose first number could pass for a question's: `4.5+2=`, `3千米○2970米`. */
export const OPENS_SUM = new RegExp(`^\\d+(?:\\.\\d| ?[${UNITS}])[\\d a-z%${UNITS}]{0,9}[-+×÷=≈○:]`);
const SIGN = /^[-+×÷=≈<>]$/;

/** Tokens as one character each: a fraction, root or power is a digit, and an answer space a box. */
export function shapeOf(tokens: readonly Token[]): string {
  return tokens
    .map(({ shape, text }) => (shape ? '□' : /^[\\^√]/.test(text) ? '1' : text.normalize('NFKC')[0]))
    .join('');
}

export function joinCells(cells: readonly Cell[], kind: Cell['kind'], text: string): Cell {
  const tokens = cells.flatMap((cell) => cell.tokens);
  return { ...cells[0]!, ...unite(cells), kind, text, tokens, tail: cells.at(-1)!.tail };
}

/** Whether one thing ends and the next begins between two tokens. */
function isBreak(run: readonly Token[], next: Token, emPx: number): boolean {
  const last = run.at(-1)!;
  const gap = (next.left - last.right) / emPx;
  if (/^[=≈]$/.test(last.text) && !next.shape) return gap > 1.2;
  if (/^\p{L}{2,9}[:。]$/u.test(shapeOf(run)) && /^[-\d(a-z]/i.test(shapeOf([next]))) return true;
  const isJoined = SIGN.test(last.text) || SIGN.test(next.text) || last.text === '(' || next.text === ')';
  return gap > (isJoined ? 2.6 : last.shape || next.shape ? 1.4 : 1.05);
}

/** How many of some tokens are a sum, an equation, a comparison or a conversion; 0 if they are words. */
function sumLength(tokens: readonly Token[]): number {
  // An answer may outgrow the rule after an equals sign, and the dots before a remainder may pass for one.
  const shape = shapeOf(tokens).replace(/(?<=^[^□]*=\d*)□\d?$/, textOf(tokens).includes('__') ? '' : '$&');
  const plain =
    /^[-([]*[\d.]+%?(?:[)\]]*[-+×÷][-([]*[\d.]+%?)+[)\]]*[=≈](?!.*(?:□|[xy]|\d[-+×÷]\d|\p{Script=Han}{2}))/u;
  const core = plain.exec(shape)?.[0] ?? shape.replace(/[-:/.,;。、·'"“”~!(<>[]+$/, '');
  return SUM.test(core) && ASKS.test(core) && /\d|[-+×÷].*[=(]/.test(core) && !/[a-z]{4}/i.test(core) ? core.length : 0;
}

/** Without gaps, crumbs of ink, a speck or star before a sum, or a space's edge read again as a bracket or a 1. */
function withoutSpecks(line: TextLine): Token[] {
  const tokens = line.tokens.filter(({ text }) => text !== ' ');
  const isUnpaired = shapeOf(tokens).split('(').length !== shapeOf(tokens).split(')').length;
  return tokens.filter((token, at) => {
    const isOnSpace = [tokens[at - 1], tokens[at + 1]].some((it) => it?.shape && overlapX(it, token) > -line.emPx / 3);
    const isDoubtful = (token.probability < 0.8 ? '1|()[]' : isUnpaired ? '|()[]' : '').includes(token.text);
    const isStray = /[.*★☆※]/.test(token.text) && !(at > 0 && overlapX(tokens[at - 1]!, token) > -line.emPx);
    const isCrumb = ['°', '^{-}'].includes(token.text) && token.probability < 0.9;
    return !(isOnSpace && isDoubtful) && !isStray && !isCrumb;
  });
}

export function cellsOf(rows: readonly TextLine[][], writtenAt: Nearby<Rect>): Cell[] {
  const cells: Cell[] = [];
  for (const [row, lines] of rows.entries()) {
    const all = lines.flatMap(({ tokens }) => tokens);
    const emPx = Math.max(...lines.map((line) => line.emPx));
    const inked = lines.flatMap(withoutSpecks);
    // The brackets of a choice or of true-or-false often stand far off, at either end of the row.
    const ends = [row === 0 && inked[0], inked.at(-1)].filter((token) => token && token.shape === 'bracket');
    const isHeld = (run: Token[], next: Token): boolean => ends.includes(run.at(-1)) || ends.includes(next);
    const runs = splitWhere(inked, (run, next) => !isHeld(run, next) && isBreak(run, next, emPx));
    const above = cells.at(-1);
    const rowAbove = cells.slice(cells.findLastIndex((cell) => cell.row < row - 1) + 1);
    const endsSentence =
      runs.length === 1 && above?.kind === 'words' && /^.{15,}[^。.:)?!]$/.test(shapeOf(above.tokens));
    for (const run of runs) {
      // A narrow column wraps a long sum before its equals sign.
      const start = rowAbove.find((cell) => overlapX(cell, run[0]!) > -emPx);
      if (start?.kind === 'sum' && /^[=≈]□?$/.test(shapeOf(run)) && !/[=≈]/.test(start.text)) {
        const tokens = [...start.tokens, ...run];
        Object.assign(start, unite(tokens), { tokens, text: textOf(tokens) });
        continue;
      }
      const length = endsSentence ? 0 : sumLength(run);
      const tokens = length ? run.slice(0, length) : all.slice(all.indexOf(run[0]!), all.indexOf(run.at(-1)!) + 1);
      const tail = length ? run.slice(length) : [];
      const isByPen = (it: Token): boolean => writtenAt(it).some((line) => distanceBetween(line, it) < emPx / 2);
      const kind = !length ? 'words' : /^\d/.test(shapeOf(tail)) && !isByPen(tail[0]!) ? 'example' : 'sum';
      cells.push({ ...unite(tokens), kind, text: textOf(tokens), tokens, emPx, row, tail });
    }
  }
  return cells;
}
