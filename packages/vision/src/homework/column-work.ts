import { cheapest, splitWhere } from '../layout/lists.ts';
import { centredIn, overlapX, unite } from '../layout/rects.ts';
import { shapeOf } from '../layout/sums.ts';
import { BLANKS, type Line, type PageLayout, type Token } from '../layout/types.ts';
import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Slot } from './slots.ts';

/** A printed sum in columns (竖式), with the place for its answer under the rule. */
export interface ColumnSum {
  rows: Token[][];
  /** Where the sign stands, if it is not among the print: alone and thin, it is easily taken for handwriting. */
  sign: Slot | undefined;
  /** The box that the answer goes in, where one is printed. */
  box: Token | undefined;
  slot: Slot;
}

interface Operand extends Rect {
  tokens: Token[];
  isSigned: boolean;
}

const SIGN = /^[-+×x]$/i;

function operandsOf({ tokens, heightPx }: Line): Operand[] {
  const isDigit = (index: number): boolean => /^\d$/.test(tokens[index]?.text ?? '');
  const printed = tokens.filter(
    ({ text }, index) =>
      /^[-+×÷=$(□○\p{L}\d]/u.test(text) ||
      (isDigit(index - 1) && (text === ')' || (text === '.' && isDigit(index + 1)))),
  );
  return splitWhere(
    printed,
    (run, next) => next.left - run.at(-1)!.right > (SIGN.test(shapeOf(run)) ? 4.5 : 1.7) * heightPx,
  )
    .filter((run) => /^[-+×x]?\d+(\.\d+)?$/i.test(run.map(({ text }) => text).join('')))
    .map((run) => ({ ...unite(run), tokens: run, isSigned: SIGN.test(run[0]!.text) }));
}

function standsOn(upper: Operand, lower: Operand): boolean {
  const heightPx = heightOf(upper);
  const gap = (lower.top - upper.bottom) / heightPx;
  // Decimals line up at the point, and the zeros at the end of a factor stand out.
  const mayStandOut =
    lower.isSigned && overlapX(upper, lower) > 0 && /\.|0\b/.test(`${shapeOf(upper.tokens)} ${shapeOf(lower.tokens)}`);
  const isAligned = Math.abs(upper.right - lower.right) < 0.6 * heightPx || mayStandOut;
  return isAligned && gap > -0.1 && gap < 1.8 && Math.abs(Math.log(heightOf(lower) / heightPx)) < 0.3;
}

export function findColumnSums({ lines, ink }: PageLayout): ColumnSum[] {
  const operands = lines.flatMap(operandsOf);
  const boxes = lines.flatMap((line) => line.tokens.filter((token) => token.text === BLANKS.box));
  const under = (upper: Operand): Operand | undefined =>
    cheapest(operands, (lower) => (standsOn(upper, lower) ? lower.top : Infinity));
  const lower = new Set(operands.map(under));

  return operands.flatMap((first): ColumnSum[] => {
    const second = !first.isSigned && under(first);
    if (!second || (lower.has(first) && !second.isSigned)) return [];
    const rows = [first, second];
    for (let next = under(second); next?.isSigned; next = under(next)) rows.push(next);
    const [last, textHeightPx, { left, right }] = [rows.at(-1)!, heightOf(first), unite(rows)];
    const place = { bounds: 'frame', textHeightPx, takesFraction: false } as const;
    const before = { ...unite([second]), left: left - 2.5 * textHeightPx, right: second.left };
    const isRuled = ink.whole.some(
      (blob) =>
        overlapX(blob, first) > 0.8 * widthOf(first) &&
        widthOf(blob) > 2.5 * textHeightPx &&
        Math.abs(blob.top - last.bottom) < textHeightPx &&
        heightOf(blob) < 4 * textHeightPx,
    );
    if (!second.isSigned && (rows.length > 2 || !isRuled || centredIn(before, ink.whole).length === 0)) return [];

    const box = boxes.find(
      (token) => overlapX(token, last) > 0 && Math.abs(token.top - last.bottom) < 1.5 * textHeightPx,
    );
    const below = {
      left: left - 2 * textHeightPx,
      right: right + textHeightPx,
      top: last.bottom + 0.6 * textHeightPx,
      bottom: last.bottom + 2.2 * textHeightPx,
    };
    return [
      {
        rows: rows.map((row) => row.tokens),
        sign: second.isSigned ? undefined : { ...before, ...place, form: 'operator' },
        box,
        slot: { ...unite([box ?? below]), ...place, form: 'number' },
      },
    ];
  });
}
