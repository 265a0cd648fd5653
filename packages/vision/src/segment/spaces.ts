import type { Blob } from '../image/blobs.ts';
import { byLeft, centredIn, centreX, centreY, distanceBetween, overlapX, unite, widthOf } from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import { levelLine } from './lines.ts';
import { findPatches, spineAt } from './maps.ts';
import { type Layers, type Line, type Maps, type PrintLine, SPACE_SHAPES, type Space } from './types.ts';

/** A space is printed, and has room for a character. */
export function findSpaces(maps: Maps, print: readonly Blob[], { even, textHeightPx }: Layers): Space[] {
  return findPatches(maps, SPACE_SHAPES, even)
    .filter((patch) => widthOf(patch) > 0.6 * textHeightPx)
    .filter((patch) => print.some((blob) => distanceBetween(blob, patch) < textHeightPx / 2))
    .map(({ kind, ...rect }) => ({ ...rect, shape: kind }));
}

/** Puts each space in the line that runs through it. One that is in none is a line by itself. */
export function withSpaces(lines: readonly Line[], spaces: readonly Space[], textHeightPx: number): PrintLine[] {
  const all: PrintLine[] = lines.map((line) => ({ ...line, spaces: [] }));
  for (const space of spaces.toSorted(byLeft)) {
    const line = cheapest(all, (each) => {
      const gapPx = Math.max(0, -overlapX(each, space));
      if (gapPx > (space.left < each.left ? 0.5 : 1) * textHeightPx) return Infinity;
      const offPx = Math.abs(spineAt(each.spine, centreX(space)) - centreY(space));
      return offPx < 0.7 * textHeightPx || centredIn(each, [space]).length > 0 ? offPx + gapPx : Infinity;
    });
    if (line) Object.assign(line, unite([line, space])).spaces.push(space);
    else all.push({ ...levelLine([], space), spaces: [space] });
  }
  return all;
}
