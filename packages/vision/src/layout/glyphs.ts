import { heightOf, widthOf } from '../ocr/index.ts';
import type { Blob } from './blobs.ts';
import { indexByPlace } from './neighbours.ts';
import { centreY, grow, overlapX, unite } from './rects.ts';
import type { Glyph } from './types.ts';

export function glyphOf(blobs: Blob[]): Glyph {
  const rect = unite(blobs);
  return { ...rect, kind: 'mark', blobs, axis: centreY(rect), sizePx: heightOf(rect) };
}

/** Joins the pieces that stand one above another in a character, as in 三, ÷, i or a broken digit. */
export function stackBlobs(blobs: readonly Blob[], textHeightPx: number): Glyph[] {
  const near = indexByPlace(blobs, 2 * textHeightPx);
  const taken = new Set<Blob>();
  const glyphs: Glyph[] = [];
  for (const seed of blobs.toSorted((a, b) => b.pixels.length - a.pixels.length)) {
    if (taken.has(seed)) continue;
    taken.add(seed);
    const stack = [seed];
    let rect = unite(stack);
    for (const member of stack) {
      for (const other of near(grow(member, 0, 0.36 * textHeightPx))) {
        if (taken.has(other) || overlapX(other, rect) < 0.5 * Math.min(widthOf(other), widthOf(rect))) continue;
        const joined = unite([rect, other]);
        if (heightOf(joined) > Math.max(1.2 * textHeightPx, heightOf(seed))) continue;
        taken.add(other);
        stack.push(other);
        rect = joined;
      }
    }
    glyphs.push(glyphOf(stack));
  }
  return glyphs;
}
