import { type Blob, darknessOf } from '../layout/blobs.ts';
import { findFractions } from '../layout/fractions.ts';
import { stackBlobs } from '../layout/glyphs.ts';
import { percentile, splitWhere, without } from '../layout/lists.ts';
import { centreY, overlapX, overlapY, unite } from '../layout/rects.ts';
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

/** Parts two sums that stand side by side. Where each has its equals sign, a narrower gap parts them. */
function splitAtGaps(row: Row): Row[] {
  const bars = row.glyphs.flatMap(({ blobs }) => blobs).filter((blob) => widthOf(blob) > 1.8 * heightOf(blob));
  const isEquals = (glyph: Glyph): boolean =>
    bars.filter((bar) => overlapX(bar, glyph) > 0.5 * widthOf(glyph)).length === 2;
  return splitWhere(row.glyphs, (run, next, index) => {
    const isBetweenSums =
      run.slice(0, -1).some(isEquals) && !isEquals(run.at(-1)!) && row.glyphs.slice(index + 3).some(isEquals);
    return next.left - unite(run).right > (isBetweenSums ? 1.1 : 2.2) * row.sizePx;
  }).flatMap((glyphs) => {
    const anchors = glyphs.filter((glyph) => row.anchors.includes(glyph));
    return anchors.length > 0 ? [rowOf(anchors, glyphs)] : [];
  });
}

/** Groups handwriting into rows, in reading order. */
export function findPenRows(blobs: readonly Blob[], textHeightPx: number, penHeightPx?: number): PenRow[] {
  const firm = firmInk(blobs, textHeightPx).flatMap((blob) => withoutRule(blob, 4 * textHeightPx));
  const heightPx = penHeightPx ?? penHeightOf(firm, textHeightPx);
  // A line drawn down the page falls into ones where it crosses the book's own rules.
  const uprights = firm.filter((blob) => widthOf(blob) < 0.3 * heightOf(blob) && heightOf(blob) > 0.4 * heightPx);
  const dashes = uprights.filter((blob) =>
    uprights.some((other) => overlapX(blob, other) > -3 && Math.abs(overlapY(blob, other)) < 0.22 * heightPx),
  );
  const fractions = findFractions(firm, [], [], heightPx);
  const rest = without(firm, [...dashes, ...fractions.flatMap((fraction) => fraction.blobs)]).filter(
    (blob) => !isRule(blob, heightPx) && heightOf(blob) < (widthOf(blob) > 0.3 * heightPx ? 3 : 1.6) * heightPx,
  );
  const rows = joinRows(findRows([...stackBlobs(rest, heightPx), ...fractions], heightPx, SLACK).rows, 1.5).flatMap(
    splitAtGaps,
  );
  return alignRows(rows, Infinity, Infinity)
    .sort(([a], [b]) => centreY(a!) - centreY(b!))
    .flat()
    .map((row) => ({ ...row, blobs: row.glyphs.flatMap((glyph) => glyph.blobs) }));
}
