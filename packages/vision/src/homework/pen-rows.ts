import { type Blob, darknessOf } from '../layout/blobs.ts';
import { findFractions } from '../layout/fractions.ts';
import { stackBlobs } from '../layout/glyphs.ts';
import { percentile, splitWhere, without } from '../layout/lists.ts';
import { centreY, unite } from '../layout/rects.ts';
import { alignRows, findRows, joinRows, type Row, rowOf } from '../layout/rows.ts';
import { isRule, withoutRule } from '../layout/rules.ts';
import type { Glyph } from '../layout/types.ts';
import { heightOf, widthOf } from '../ocr/index.ts';

export interface PenRow extends Row {
  blobs: Blob[];
}

/** Handwriting strays further from its line than print does. */
const SLACK = 0.55;

/** Leaves out what is much fainter than the writing around it: rubbed-out pencil and show-through. */
export function firmInk(blobs: readonly Blob[], textHeightPx: number): Blob[] {
  const usual = percentile(blobs.filter((blob) => heightOf(blob) > 0.5 * textHeightPx).map(darknessOf), 0.75);
  return usual ? blobs.filter((blob) => darknessOf(blob) > 0.5 * usual) : [];
}

/** How tall the characters of some handwriting are. */
export function penHeightOf(blobs: readonly Blob[], textHeightPx: number): number {
  return (
    percentile(
      blobs.map(heightOf).filter((height) => height > 0.5 * textHeightPx),
      0.5,
    ) || textHeightPx
  );
}

/** Parts two sums that stand side by side. A gap next to a sign is within a sum, however wide. */
function splitAtGaps(row: Row): Row[] {
  const isTall = (glyph: Glyph): boolean => heightOf(glyph) > Math.max(0.6 * row.sizePx, 0.5 * widthOf(glyph));
  return splitWhere(row.glyphs, (run, next, index) => {
    const isInside = run.length < 3 || row.glyphs.length - index < 3 || !isTall(run.at(-1)!) || !isTall(next);
    return next.left - unite(run).right > (isInside ? 2.2 : 1.1) * row.sizePx;
  }).flatMap((glyphs) => {
    const anchors = glyphs.filter((glyph) => row.anchors.includes(glyph));
    return anchors.length > 0 ? [rowOf(anchors, glyphs)] : [];
  });
}

/** Groups handwriting into rows, in reading order. */
export function findPenRows(blobs: readonly Blob[], textHeightPx: number): PenRow[] {
  const firm = firmInk(blobs, textHeightPx).flatMap((blob) => withoutRule(blob, 4 * textHeightPx));
  const heightPx = penHeightOf(firm, textHeightPx);
  const fractions = findFractions(firm, [], heightPx);
  const rest = without(
    firm,
    fractions.flatMap((fraction) => fraction.blobs),
  ).filter((blob) => !isRule(blob, heightPx) && heightOf(blob) < (widthOf(blob) > 0.3 * heightPx ? 3 : 1.9) * heightPx);
  const rows = joinRows(findRows([...stackBlobs(rest, heightPx), ...fractions], heightPx, SLACK).rows, 1.5).flatMap(
    splitAtGaps,
  );
  return alignRows(rows, Infinity, Infinity)
    .sort(([a], [b]) => centreY(a!) - centreY(b!))
    .flat()
    .map((row) => ({ ...row, blobs: row.glyphs.flatMap((glyph) => glyph.blobs) }));
}
