import { centredIn, distanceBetween, grow, overlapX, overlapY, type Rect, unite, widthOf } from '../../image/rects.ts';
import { splitWhere } from '../../lists.ts';
import type { TextLine, Token } from '../../read/types.ts';
import type { Nearby } from '../nearby.ts';

/** One of the things that stand side by side in a row: a sum, or a stretch of words. */
export interface Cell extends Rect {
  tokens: Token[];
  emPx: number;
  row: number;
  isSum: boolean;
  /** A sum that is printed with its answer. */
  isExample: boolean;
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

/** Whether one thing ends and the next begins between two tokens. */
function isBreak(run: readonly Token[], next: Token, emPx: number, writtenAt: Nearby<Rect>): boolean {
  const last = run.at(-1)!;
  const gap = { ...last, left: last.right, right: next.left };
  if (/^[=≈]$/.test(last.text) && !next.shape) {
    const isWrittenIn = writtenAt(gap).some((line) => Math.min(overlapX(line, gap), overlapY(line, gap)) > 0.5 * emPx);
    return widthOf(gap) > 1.2 * emPx || (isWrittenIn && !/[□a-z]/i.test(shapeOf(run)));
  }
  if (/^\p{L}{2,9}[:。]$/u.test(shapeOf(run)) && /^[-\d(a-z]/i.test(shapeOf([next]))) return true;
  const isJoined = SIGN.test(last.text) || SIGN.test(next.text) || last.text === '(' || next.text === ')';
  return widthOf(gap) > (isJoined ? 2.6 : last.shape || next.shape ? 1.4 : 1.05) * emPx;
}

/** How many of some tokens are a sum, an equation, a comparison or a conversion; 0 if they are words. */
function sumLength(tokens: readonly Token[]): number {
  const shape = shapeOf(tokens);
  const plain =
    /^[-([]*[\d.]+%?(?:[)\]]*[-+×÷][-([]*[\d.]+%?)+[)\]]*[=≈](?!.*(?:□|[xy]|\d[-+×÷]\d|\p{Script=Han}{2}))/u;
  const core = plain.exec(shape)?.[0] ?? shape.replace(/[-:/.,;。·(<>[]+$/, '');
  return SUM.test(core) && ASKS.test(core) && /\d|[-+×÷].*[=(]/.test(core) && !/[a-z]{4}/i.test(core) ? core.length : 0;
}

/** An answer may have been read as print too. */
function withoutAnswer(run: readonly Token[], writtenAt: Nearby<Rect>): readonly Token[] {
  const end = /^[^□=]+=(?=[\w.…]+□?\w?$)/.exec(shapeOf(run))?.[0].length;
  const first = end && !/[a-z]/i.test(shapeOf(run.slice(0, end))) && run[end];
  return first && writtenAt(first).some((line) => centredIn(line, [first])[0]) ? run.slice(0, end) : run;
}

/** Without a speck at the start, or the edge of an answer space that was read a second time as a bracket or a 1. */
function withoutSpecks(tokens: readonly Token[], emPx: number): Token[] {
  const isUnpaired = shapeOf(tokens).split('(').length !== shapeOf(tokens).split(')').length;
  return tokens.filter((token, at) => {
    const isOnSpace = [tokens[at - 1], tokens[at + 1]].some(
      (space) => space?.shape && overlapX(space, token) > -emPx / 3,
    );
    const isDoubtful =
      /^[1|()[\]]$/.test(token.text) && (token.probability < 0.8 || (isUnpaired && token.text !== '1'));
    return !(isOnSpace && isDoubtful) && (at > 0 || token.text !== '.');
  });
}

export function cellsOf(rows: readonly TextLine[][], writtenAt: Nearby<Rect>): Cell[] {
  const cells: Cell[] = [];
  for (const [row, lines] of rows.entries()) {
    const all = lines.flatMap(({ tokens }) => tokens);
    const emPx = Math.max(...lines.map((line) => line.emPx));
    const inked = lines.flatMap((line) =>
      withoutSpecks(
        line.tokens.filter(({ text }) => text !== ' '),
        emPx,
      ),
    );
    // The brackets of a choice or of true-or-false often stand far off, at the end of the row.
    const isAtEnd = (token: Token): boolean => token === inked.at(-1) && token.shape === 'bracket';
    const runs = splitWhere(inked, (run, next) => !isAtEnd(next) && isBreak(run, next, emPx, writtenAt));
    const above = cells.at(-1);
    const rowAbove = cells.slice(cells.findLastIndex((cell) => cell.row < row - 1) + 1);
    const endsSentence =
      runs.length === 1 && above?.isSum === false && /^.{15,}[^。.:)?!]$/.test(shapeOf(above.tokens));
    for (const run of runs) {
      // A narrow column wraps a long sum before its equals sign.
      const start = rowAbove.find((cell) => overlapX(cell, run[0]!) > -emPx);
      if (start?.isSum && /^[=≈]□?$/.test(shapeOf(run)) && !/[=≈]/.test(shapeOf(start.tokens))) {
        Object.assign(start, unite([start, ...run]), { tokens: [...start.tokens, ...run] });
        continue;
      }
      const length = endsSentence ? 0 : sumLength(withoutAnswer(run, writtenAt));
      const tokens = length ? run.slice(0, length) : all.slice(all.indexOf(run[0]!), all.indexOf(run.at(-1)!) + 1);
      const tail = length ? run.slice(length) : [];
      const isExample =
        /^\d/.test(shapeOf(tail)) &&
        !writtenAt(grow(tail[0]!, emPx)).some((line) => distanceBetween(line, tail[0]!) < emPx / 2);
      cells.push({ ...unite(tokens), tokens, emPx, row, isSum: length > 0, isExample, tail });
    }
  }
  return cells;
}
