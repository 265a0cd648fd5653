import { type Blob, blobOf, massOf } from '../image/blobs.ts';
import { forEachBlob } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import {
  byLeft,
  centredIn,
  centreX,
  centreY,
  distanceBetween,
  grow,
  heightOf,
  overlapX,
  type Rect,
  unite,
  widthOf,
} from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import { gatherLines } from './lines.ts';
import { findMarks } from './marks.ts';
import { findPatches } from './patches.ts';
import { findBands, spineAt } from './spines.ts';
import { type Layers, type Line, type Maps, type PrintLine, type Regions, SPACE_SHAPES, type Space } from './types.ts';

/** The grey below which a pixel is ink. Pencil is paler than print. */
const PRINT_BELOW = 180;
const PEN_BELOW = 210;

function blobsOf(layer: Raster, inkBelow: number, textHeightPx: number): Blob[] {
  const { data } = layer;
  const mask = new Uint8Array(data.length);
  for (let at = 0; at < data.length; at++) if (data[at]! < inkBelow) mask[at] = 1;
  const fullStop = (textHeightPx / 16) ** 2;
  const blobs: Blob[] = [];
  forEachBlob(mask, layer.width, (pixels) => {
    if (pixels.length >= fullStop) blobs.push(blobOf(pixels.slice(), layer));
  });
  return blobs;
}

/** Puts each space in the line that runs through it. One that is in none is a line by itself. */
function withSpaces(lines: readonly Line[], spaces: readonly Space[], textHeightPx: number): PrintLine[] {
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

/** The network says roughly where a drawing is, and the print there that is no text says exactly. */
function fitted(patches: readonly Rect[], drawn: readonly Blob[], textHeightPx: number): Rect[] {
  const rects: Rect[] = [];
  for (const patch of patches) {
    const reach = grow(patch, Math.max(widthOf(patch), heightOf(patch)));
    const ink = drawn.filter(
      (blob) =>
        distanceBetween(blob, patch) === 0 && widthOf(blob) < widthOf(reach) && heightOf(blob) < heightOf(reach),
    );
    if (massOf(ink) < 0.15 * textHeightPx ** 2) continue;
    const rect = unite([patch, ...ink]);
    const twin = rects.find((other) => centredIn(other, [rect]).length + centredIn(rect, [other]).length > 0);
    if (twin) Object.assign(twin, unite([twin, rect]));
    else rects.push(rect);
  }
  return rects;
}

/** Turns the network's maps into the lines, spaces, figures and marks of a page. */
export function findRegions(layers: Layers, maps: Maps): Regions {
  const { even: page, textHeightPx } = layers;
  const written = findBands(maps.writtenLine, page, textHeightPx);
  const printed = findBands(maps.printLine, page, textHeightPx);
  const printInk = blobsOf(layers.print, PRINT_BELOW, textHeightPx);
  const print = gatherLines(printed, printInk, page, textHeightPx);
  const pupil = gatherLines(written, blobsOf(layers.pupil, PEN_BELOW, textHeightPx), page, textHeightPx);
  const marker = findMarks(blobsOf(layers.marker, PEN_BELOW, textHeightPx), maps, textHeightPx);
  const spaces = findPatches(maps, SPACE_SHAPES, page)
    .filter((patch) => widthOf(patch) > 0.6 * textHeightPx)
    .filter((patch) => printInk.some((blob) => distanceBetween(blob, patch) < textHeightPx / 2))
    .map(({ kind, ...rect }) => ({ ...rect, shape: kind }));
  return {
    printLines: withSpaces(print.lines, spaces, textHeightPx),
    printStrays: print.strays,
    pupilLines: pupil.lines,
    pupilStrays: pupil.strays,
    markerLines: gatherLines(written, marker.rest, page, textHeightPx).lines,
    marks: marker.marks,
    figures: fitted(findPatches(maps, ['figure'], page), print.strays, textHeightPx),
    tables: fitted(findPatches(maps, ['table'], page), print.strays, textHeightPx),
  };
}
