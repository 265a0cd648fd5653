import { type Blob, massOf } from '../image/blobs.ts';
import {
  byLeft,
  centredIn,
  centreX,
  centreY,
  distanceBetween,
  grow,
  heightOf,
  overlapX,
  unite,
  widthOf,
} from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import { findPatches } from './patches.ts';
import { spineAt } from './spines.ts';
import { type Layers, type Line, type Maps, type PrintLine, SPACE_SHAPES, type Space } from './types.ts';

/** A space is printed, and has no print inside it: `(4分)` is none. */
export function findSpaces(
  maps: Maps,
  print: readonly Blob[],
  written: readonly Blob[],
  { even, textHeightPx }: Layers,
): Space[] {
  return findPatches(maps, SPACE_SHAPES, even).flatMap(({ kind, ...rect }) => {
    const near = print.filter((blob) => distanceBetween(blob, rect) < textHeightPx / 2);
    const inside = grow(rect, -0.4 * textHeightPx, kind === 'rule' ? 0 : textHeightPx / 2);
    const glyphs = centredIn(inside, near).filter(
      (blob) => heightOf(blob) > textHeightPx / 3 && widthOf(blob) < widthOf(inside),
    );
    const isFilled = kind === 'bracket' && massOf(glyphs) > massOf(centredIn(inside, written)) + textHeightPx ** 2 / 12;
    return widthOf(rect) > 0.6 * textHeightPx && near.length > 0 && !isFilled ? { ...rect, shape: kind } : [];
  });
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
    else {
      const spine = [space.left, space.right].map((x) => ({ x, y: centreY(space) }));
      all.push({ ...unite([space]), spine, blobs: [], spaces: [space] });
    }
  }
  return all;
}
