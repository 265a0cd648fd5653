import { heightOf, type Rect } from '../ocr/index.ts';
import { splitWhere, sum, without } from './lists.ts';
import { type Numbering, numberingOf } from './numbering.ts';
import { centredIn, centreY, overlapX, unite } from './rects.ts';
import { shapeOf, sumIn } from './sums.ts';
import { isBlank, joinTokens } from './tokens.ts';
import { BLANKS, type Line, type PageLayout, type Token } from './types.ts';

/** One of the things that stand side by side on a line: a sum, an option, or a stretch of running text. */
export interface Cell extends Rect {
  numbering: Numbering | undefined;
  /** Without the numbering. */
  tokens: Token[];
  text: string;
  line: Line;
  /** A sum or equation, words, or what is too slight to be either, such as a page number or stray handwriting. */
  kind: 'maths' | 'prose' | 'scrap';
  /** The cell with the free paper to its right and below it. */
  room: Rect;
}

const SIGN = /^[-+×÷=≈<>]$/;

const INSTRUCTION = /^[\d().、]*(?:解方程|解比例|[计口估简]算|求未知数|solve|calculate|workout)[:：。]?$/i;

function kindOf(tokens: readonly Token[], isNumbered: boolean): Cell['kind'] {
  const shape = shapeOf(tokens);
  const isSure = sum(tokens, (token) => token.probability) > 0.8 * tokens.length;
  const isWordy = /\p{Script=Han}.*\p{Script=Han}|[a-z]{3}|^[A-F][.、]./iu.test(shape);
  return ((isSure || /^[A-F][.、]/.test(shape)) && isWordy) ||
    tokens.some((token) => isBlank(token) && (token.text !== BLANKS.underline || /[\p{L}。，]/u.test(shape))) ||
    (isNumbered && /\p{L}/u.test(shape))
    ? 'prose'
    : 'scrap';
}

function splitLine({ tokens, heightPx }: Line, { ink }: PageLayout): Token[][] {
  return splitWhere(tokens, (run, next, index) => {
    const last = run.at(-1)!;
    const gap = (next.left - last.right) / heightPx;
    if (/^[=≈]$/.test(last.text) && !isBlank(next)) {
      const between = { left: last.right, right: next.left, top: last.axis - heightPx, bottom: last.axis + heightPx };
      return (
        gap > 1.2 ||
        (gap > 0.6 &&
          centredIn(between, ink.pupil).some((blob) => heightOf(blob) > 0.7 * heightPx) &&
          !/[□xy]/i.test(shapeOf(run)))
      );
    }
    if (isBlank(next) && index === tokens.length - 1) return false;
    if (run.length < 16 && INSTRUCTION.test(shapeOf(run)) && /^[\d($xy]/i.test(next.text)) return true;
    const isJoined =
      SIGN.test(last.text) ||
      SIGN.test(next.text) ||
      last.text === '(' ||
      next.text === ')' ||
      /^\(?\d+[.、)]$/.test(shapeOf(run));
    return gap > (isJoined ? 2.6 : isBlank(last) || isBlank(next) ? 1.4 : 1.05);
  });
}

/** Cuts a page's lines into cells, in reading order. */
export function findCells(layout: PageLayout): Cell[] {
  const cells = layout.lines.flatMap((line) =>
    splitLine(line, layout).map((all): Cell => {
      const numbering = numberingOf(all, line, layout.lines);
      const unnumbered = without(all, numbering?.tokens ?? []);
      const maths = sumIn(unnumbered);
      const tokens = maths ?? unnumbered;
      const rect = unite([...(numbering?.tokens ?? []), ...tokens]);
      return {
        ...rect,
        numbering,
        tokens,
        text: joinTokens(tokens),
        line,
        kind: maths ? 'maths' : kindOf(tokens, Boolean(numbering)),
        room: rect,
      };
    }),
  );
  const solid = cells.filter((cell) => cell.kind !== 'scrap');
  return cells.map((cell) => {
    const { line } = cell;
    const margin = 1.6 * line.heightPx;
    const next = solid.find((other) => other.line === line && other.left > cell.left);
    const across = {
      ...cell.room,
      left: solid.some((other) => other.line === line && other.kind === 'maths' && other.left < cell.left)
        ? cell.left - margin
        : line.rect.left - margin,
      right: next?.left ?? line.column.right,
    };
    const span = {
      ...across,
      left: cell.left,
      right: Math.max(cell.right, Math.min(across.right - margin, cell.right + 3 * margin)),
    };
    const below = solid.filter(
      (other) => other.line !== line && other.top > centreY(cell) && other.line.column === line.column,
    );
    const blocking = below.filter(
      (other) =>
        overlapX(other, span) > 0 || (other.numbering && other.numbering.level !== 'part' && other.kind === 'prose'),
    );
    return {
      ...cell,
      room: { ...across, bottom: Math.min(line.column.bottom, ...blocking.map((other) => other.top)) },
    };
  });
}
