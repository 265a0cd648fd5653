import { type Blob, darknessOf, findBlobs, massOf } from '../image/blobs.ts';
import { centredIn, coincide, distanceBetween, grow, heightOf, type Rect, unite, widthOf } from '../image/rects.ts';
import { percentile, without } from '../lists.ts';
import { gatherLines, levelLine, loneLines } from './lines.ts';
import { findBands, findPatches } from './maps.ts';
import { findMarks, PEN_BELOW } from './marks.ts';
import { findSpaces, withSpaces } from './spaces.ts';
import type { Layers, Line, Maps, Regions } from './types.ts';

/** The grey below which a pixel is print. */
const PRINT_BELOW = 180;

const blobsIn = (lines: readonly Line[]): Blob[] => lines.flatMap(({ blobs }) => blobs);

/** The back of the sheet shows through as lines that are much paler than the page's own print. */
function withoutGhosts(lines: readonly Line[]): Line[] {
  const tones = lines.map(({ blobs }) => blobs.map(darknessOf));
  const usual = percentile(tones.flat(), 0.75);
  return lines.filter((_, at) => percentile(tones[at]!, 0.8) > usual / 2);
}

/** The network says roughly where a drawing is, and the print there that is no text says exactly. */
function fitted(patches: readonly Rect[], drawn: readonly Blob[], textHeightPx: number): Rect[] {
  const rects: Rect[] = [];
  for (const patch of patches) {
    const reach = grow(patch, Math.max(widthOf(patch), heightOf(patch)) / 2 + textHeightPx);
    const fits = (blob: Blob): boolean => widthOf(blob) < widthOf(reach) && heightOf(blob) < heightOf(reach);
    const ink = drawn.filter((blob) => distanceBetween(blob, patch) === 0 && fits(blob));
    if (massOf(ink) < 0.15 * textHeightPx ** 2) continue;
    const rect = unite([patch, ...ink]);
    const twin = rects.find((other) => coincide(other, rect));
    if (twin) Object.assign(twin, unite([twin, rect]));
    else rects.push(rect);
  }
  return rects;
}

/** Turns the network's maps into the lines, spaces, figures and marks of a page. */
export function findRegions(layers: Layers, maps: Maps): Regions {
  const { even: page, textHeightPx } = layers;
  const fullStop = (textHeightPx / 16) ** 2;
  const written = findBands(maps.writtenLine, layers);
  const printInk = findBlobs(layers.print, PRINT_BELOW, fullStop);
  const print = gatherLines(findBands(maps.printLine, layers), printInk, layers);
  const pupil = gatherLines(written, findBlobs(layers.pupil, PEN_BELOW, fullStop), layers);
  const marker = findMarks(findBlobs(layers.marker, PEN_BELOW, fullStop), maps, textHeightPx);
  // A short note is one line, even where the network saw none, as happens among marks.
  const notes = marker.notes.map((blobs) => levelLine(blobs));
  const long = notes.filter((note) => Math.min(widthOf(note) / 2, heightOf(note)) > 2.2 * textHeightPx);
  const spaces = findSpaces(maps, printInk, layers);
  const figures = fitted(findPatches(maps, ['figure'], page), print.strays, textHeightPx);
  const lettering = figures
    .flatMap((figure) => centredIn(grow(figure, -textHeightPx), print.lines))
    .filter((line) => widthOf(line) < 2 * textHeightPx);
  const drawn = figures.flatMap((figure) => centredIn(grow(figure, textHeightPx), print.strays));
  const lone = loneLines(without(print.strays, drawn), textHeightPx);
  return {
    printLines: withSpaces(withoutGhosts([...without(print.lines, lettering), ...lone]), spaces, textHeightPx),
    printStrays: without(print.strays, blobsIn(lone)),
    pupilLines: pupil.lines,
    pupilStrays: pupil.strays,
    markerLines: [...gatherLines(written, blobsIn(long), layers).lines, ...without(notes, long)],
    marks: marker.marks,
    figures,
    tables: fitted(findPatches(maps, ['table'], page), print.strays, textHeightPx),
  };
}
