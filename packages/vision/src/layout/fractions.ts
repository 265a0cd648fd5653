import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import { type Blob, forEachPixel, piecesOf } from './blobs.ts';
import { without } from './lists.ts';
import { indexByPlace, type Neighbours } from './neighbours.ts';
import { centredIn, centreX, centreY, contains, grow, overlapY, unite } from './rects.ts';
import type { Glyph } from './types.ts';

type Side = -1 | 1;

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
function partOf(bar: Rect, side: Side, near: Neighbours<Blob>, textHeightPx: number): Blob[] | undefined {
  const edge = side < 0 ? bar.top : bar.bottom;
  const reach = edge + side * 0.62 * textHeightPx;
  const zone = { left: bar.left, right: bar.right, top: Math.min(edge, reach), bottom: Math.max(edge, reach) };
  const seeds = near(zone).filter(
    (blob) =>
      side * (centreY(blob) - edge) > 0 &&
      heightOf(blob) > 0.33 * textHeightPx &&
      contains(zone, centreX(blob), zone.top),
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

/**
 * Working often starts on top of a denominator, which then goes into the handwriting layer with it. A short bar
 * in a sum, with a numerator, has its denominator in the mirrored place, whatever layer that ink is in.
 */
function mirrored(
  bar: Rect,
  above: readonly Blob[],
  marksNear: Neighbours<Blob>,
  pageNear: Neighbours<Blob>,
): Blob[] | undefined {
  const numerator = unite(above);
  const height = heightOf(numerator);
  const isInSum = marksNear(grow(bar, 1.3 * height, 0.2 * height)).some(
    (other) =>
      (other.left >= bar.right || other.right <= bar.left) && Math.abs(centreY(other) - centreY(bar)) < 0.25 * height,
  );
  if (!isInSum || widthOf(bar) > 2.4 * height || bar.top - numerator.bottom < 0.08 * height) return undefined;
  const top = 2 * centreY(bar) - numerator.bottom;
  const place = { left: bar.left, right: bar.right, top: top - 0.1 * height, bottom: top + 1.15 * height };
  const blobs = pageNear(place).flatMap((blob) => piecesOf(blob, (x, y) => contains(place, x, y)));
  return heightOf(unite(blobs)) > 0.8 * height ? blobs : undefined;
}

/** Finds stacked fractions by their bars. `page` is all the ink, of either layer, for finding covered denominators. */
export function findFractions(
  marks: readonly Blob[],
  rules: readonly Blob[],
  page: readonly Blob[],
  textHeightPx: number,
): Glyph[] {
  const marksNear = indexByPlace(marks, 2 * textHeightPx);
  const pageNear = indexByPlace(page, 2 * textHeightPx);
  const printed = new Set(marks);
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
    if (!above) continue;
    const under = { ...unite([bar]), top: bar.bottom, bottom: bar.bottom + heightOf(unite(above)) };
    const isCovered =
      bar === blob && pageNear(under).some((other) => !printed.has(other) && heightOf(other) > 0.5 * heightOf(under));
    const below = (isCovered && mirrored(bar, above, near, pageNear)) || partOf(bar, 1, near, textHeightPx);
    if (!below) continue;

    const rect = unite([bar, ...above, ...below]);
    const [upper, lower] = [heightOf(unite(above)), heightOf(unite(below))];
    const isBalanced = Math.max(upper, lower) <= (bar === blob ? 2 : 1.35) * Math.min(upper, lower);
    // A large 卷 or 亲 has a bar too, but is no taller than the characters beside it.
    const isCharacter = without(near(grow(rect, 0.6 * heightOf(rect), 0)), joined).some(
      (other) => overlapY(other, rect) > 0.8 * heightOf(rect) && widthOf(other) > 0.55 * heightOf(rect),
    );
    const isSnug = widthOf(bar) <= widthOf(unite([...above, ...below])) + textHeightPx;
    if (heightOf(rect) < 1.4 * textHeightPx || !isBalanced || !isSnug || isCharacter) continue;
    const blobs = [...new Set([blob, ...without([...above, ...below, ...centredIn(rect, near(rect))], joined)])];
    for (const each of blobs) taken.add(each);
    fractions.push({ ...rect, kind: 'fraction', blobs, parts: [above, below], axis: centreY(bar), sizePx: upper });
  }
  return fractions;
}
