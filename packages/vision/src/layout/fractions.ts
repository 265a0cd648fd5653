import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import { type Blob, forEachPixel, piecesOf } from './blobs.ts';
import { without } from './lists.ts';
import { indexByPlace, type Neighbours } from './neighbours.ts';
import { centredIn, centreX, centreY, grow, overlapY, unite } from './rects.ts';
import type { Glyph } from './types.ts';

/** The band of a blob that spans its whole width: all of a lone bar, or the bar that a digit has run into. */
function barOf(blob: Blob, textHeightPx: number): Rect | undefined {
  const [width, height] = [widthOf(blob), heightOf(blob)];
  if (width < 0.36 * textHeightPx) return undefined;
  if (height <= Math.min(0.36 * width, 0.25 * textHeightPx + 0.05 * width)) return blob;
  if (height < 0.6 * textHeightPx) return undefined;
  const counts = new Array<number>(height).fill(0);
  forEachPixel(blob, (_, y) => counts[y - blob.top]!++);
  const isFull = (count: number): boolean => count >= 0.92 * width;
  const [first, last] = [counts.findIndex(isFull), counts.findLastIndex(isFull)];
  if (first < 0 || last - first > 0.25 * textHeightPx) return undefined;
  return { left: blob.left, right: blob.right, top: blob.top + first - 1, bottom: blob.top + last + 2 };
}

/** What stands on one side of a bar, provided that it is centred on the bar and is no part of a longer line. */
function partOf(bar: Rect, side: -1 | 1, near: Neighbours<Blob>, textHeightPx: number): Blob[] | undefined {
  const edge = side < 0 ? bar.top : bar.bottom;
  const reach = edge + side * 0.62 * textHeightPx;
  const zone = { left: bar.left, right: bar.right, top: Math.min(edge, reach), bottom: Math.max(edge, reach) };
  const seeds = near(zone).filter(
    (blob) =>
      side * (centreY(blob) - edge) > 0 &&
      heightOf(blob) > 0.33 * textHeightPx &&
      centreX(blob) > bar.left &&
      centreX(blob) < bar.right,
  );
  if (seeds.length === 0) return undefined;
  const band = { ...unite(seeds), left: bar.left, right: bar.right };
  const blobs = centredIn(band, near(band));
  const part = unite(blobs);
  const height = heightOf(part);
  const isCentred = Math.abs(centreX(part) - centreX(bar)) < 0.12 * textHeightPx + 0.1 * widthOf(bar);
  if (!isCentred || widthOf(part) > widthOf(bar) + 0.2 * textHeightPx || height > 1.6 * textHeightPx) return undefined;
  const continues = without(near(grow(part, 0.45 * height, 0)), blobs).some(
    (other) => overlapY(other, part) > 0.75 * height && side * (centreY(other) - edge) > 0.35 * height,
  );
  return continues ? undefined : blobs;
}

/** Finds printed stacked fractions by their bars. */
export function findFractions(marks: readonly Blob[], rules: readonly Blob[], textHeightPx: number): Glyph[] {
  const marksNear = indexByPlace(marks, 2 * textHeightPx);
  const taken = new Set<Blob>();
  const fractions: Glyph[] = [];
  for (const blob of [...marks, ...rules].sort((a, b) => heightOf(a) - heightOf(b))) {
    const bar = !taken.has(blob) && barOf(blob, textHeightPx);
    if (!bar) continue;
    const joined = bar === blob ? [] : piecesOf(blob, (_, y) => y < bar.top || y >= bar.bottom);
    const joinedNear = indexByPlace(joined, 2 * textHeightPx);
    const near: Neighbours<Blob> = (area) => [
      ...marksNear(area).filter((other) => other !== blob && !taken.has(other)),
      ...joinedNear(area),
    ];
    const above = partOf(bar, -1, near, textHeightPx);
    const below = above && partOf(bar, 1, near, textHeightPx);
    if (!above || !below) continue;
    const rect = unite([bar, ...above, ...below]);
    const [upper, lower] = [heightOf(unite(above)), heightOf(unite(below))];
    if (
      heightOf(rect) < 1.4 * textHeightPx ||
      Math.max(upper, lower) > (bar === blob ? 2 : 1.35) * Math.min(upper, lower)
    )
      continue;
    const blobs = [blob, ...without([...above, ...below], joined)];
    for (const each of blobs) taken.add(each);
    fractions.push({
      ...rect,
      kind: 'fraction',
      blobs,
      parts: [above, below],
      axis: centreY(bar),
      sizePx: Math.max(upper, lower),
    });
  }
  return fractions;
}
