import { shapeOf } from '../layout/cells.ts';
import { splitWhere } from '../layout/lists.ts';
import { overlapX, unite } from '../layout/rects.ts';
import { BLANKS, type Line, type Token } from '../layout/types.ts';
import { heightOf, type Rect } from '../ocr/index.ts';
import type { Slot } from './slots.ts';

/** A printed sum in columns (竖式), with the place for its answer under the rule. */
export interface ColumnSum {
  tokens: Token[];
  /** The box that the answer goes in, where one is printed. */
  box: Token | undefined;
  slot: Slot;
}

interface Operand extends Rect {
  tokens: Token[];
  shape: string;
}

function operandsOf({ tokens, heightPx }: Line): Operand[] {
  return splitWhere(tokens, (run, next) => {
    const last = run.at(-1)!;
    return next.left - last.right > (run.length === 1 && /^[-+×x]$/i.test(last.text) ? 4.5 : 1.7) * heightPx;
  }).map((run) => ({ ...unite(run), tokens: run, shape: shapeOf(run) }));
}

export function findColumnSums(lines: readonly Line[]): ColumnSum[] {
  const operands = lines.flatMap(operandsOf);
  const isSigned = (operand: Operand): boolean => /^[-+×x][\d.]+$/i.test(operand.shape);
  const above = (lower: Operand): Operand | undefined =>
    operands.find((upper) => {
      const gap = (lower.top - upper.bottom) / heightOf(lower);
      const isAligned =
        Math.abs(upper.right - lower.right) < heightOf(lower) ||
        (overlapX(upper, lower) > 0 && /[.0]/.test(upper.shape + lower.shape));
      return /^[-+×x]?[\d.]+$/i.test(upper.shape) && gap > -0.1 && gap < 1.5 && isAligned;
    });
  const covered = new Set(operands.filter(isSigned).map(above));

  return operands
    .filter((operand) => isSigned(operand) && !covered.has(operand))
    .flatMap((last): ColumnSum[] => {
      const rows = [last];
      for (let next = above(last); next; next = above(next)) rows.unshift(next);
      // Three numbers under one plus sign would need a sign that is not printed.
      if (isSigned(rows[0]!) || rows.length < 2 || !rows.slice(1).every(isSigned)) return [];
      const textHeightPx = heightOf(rows[0]!);
      const { left, right } = unite(rows);
      const below = {
        left: left - textHeightPx,
        right: right + textHeightPx,
        top: last.bottom + 0.6 * textHeightPx,
        bottom: last.bottom + 2.2 * textHeightPx,
      };
      const box = lines
        .flatMap((line) => line.tokens)
        .find(
          (token) =>
            token.text === BLANKS.box &&
            overlapX(token, last) > 0 &&
            Math.abs(token.top - last.bottom) < 1.5 * textHeightPx,
        );
      return [
        {
          tokens: rows.flatMap((row) => row.tokens),
          box,
          slot: { ...unite([box ?? below]), bounds: 'frame', form: 'number', textHeightPx },
        },
      ];
    });
}
