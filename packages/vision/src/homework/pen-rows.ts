import { type Blob, darknessOf } from '../layout/blobs.ts';
import { stackBlobs } from '../layout/glyphs.ts';
import { percentile } from '../layout/lists.ts';
import { centreY } from '../layout/rects.ts';
import { alignRows, findRows, joinRows, type Row } from '../layout/rows.ts';
import { heightOf } from '../ocr/index.ts';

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

/** Groups handwriting into rows, in reading order. */
export function findPenRows(blobs: readonly Blob[], textHeightPx: number): PenRow[] {
  const firm = firmInk(blobs, textHeightPx);
  const heightPx = penHeightOf(firm, textHeightPx);
  const rows = joinRows(findRows(stackBlobs(firm, heightPx), heightPx, SLACK).rows, 1.2);
  return alignRows(rows, Infinity, Infinity)
    .sort(([a], [b]) => centreY(a!) - centreY(b!))
    .flat()
    .map((row) => ({ ...row, blobs: row.glyphs.flatMap((glyph) => glyph.blobs) }));
}
