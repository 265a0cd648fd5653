import type { Point } from '@notebook/domain';
import { type Blob, forEachPixel, massOf } from '../image/blobs.ts';
import { forEachBlob } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import { centreX, centreY, heightOf, unite, widthOf } from '../image/rects.ts';
import { cheapest, sum, without } from '../lists.ts';
import { MARK_KINDS, type Maps, type Mark } from './types.ts';

/** The mean of a map along some strokes, from 0 to 1. */
function shareOf(strokes: readonly Blob[], { data, width, height }: Raster): number {
  let total = 0;
  for (const stroke of strokes) {
    const [across, down] = [width / stroke.source.width, height / stroke.source.height];
    forEachPixel(stroke, (x, y) => {
      total += data[((y * down) | 0) * width + ((x * across) | 0)]!;
    });
  }
  return total / 255 / massOf(strokes);
}

/** Strokes that all but touch. One stroke falls into pieces where it runs over darker ink. */
function clustersOf(strokes: readonly Blob[], gapPx: number): Blob[][] {
  if (strokes.length === 0) return [];
  const { width, height } = strokes[0]!.source;
  const columns = Math.ceil(width / gapPx);
  const cellAt = (at: number): number => ((at / width / gapPx) | 0) * columns + (((at % width) / gapPx) | 0);
  const inked = new Uint8Array(columns * Math.ceil(height / gapPx));
  for (const { pixels } of strokes) for (const at of pixels) inked[cellAt(at)] = 1;
  const clusterAt = new Int32Array(inked.length);
  const clusters: Blob[][] = [];
  forEachBlob(inked, columns, (cells) => {
    for (const cell of cells) clusterAt[cell] = clusters.length;
    clusters.push([]);
  });
  for (const stroke of strokes) clusters[clusterAt[cellAt(stroke.pixels[0]!)]!]!.push(stroke);
  return clusters;
}

function cornerOf(tick: readonly Blob[], textHeightPx: number): Point {
  const { pixels, source, bottom } = cheapest(tick, (stroke) => -stroke.bottom)!;
  const lowest = pixels.reduce((last, at) => Math.max(last, at));
  return { x: lowest % source.width, y: Math.max(centreY(unite(tick)), bottom - textHeightPx / 2) };
}

/** Sorts the marker's strokes into ticks, crosses and loops, and the rest, which may be writing. */
export function findMarks(ink: readonly Blob[], maps: Maps, textHeightPx: number): { marks: Mark[]; rest: Blob[] } {
  const marks: Mark[] = [];
  const taken = clustersOf(ink, Math.ceil(textHeightPx / 5)).flatMap((cluster) => {
    const strokes = cluster.filter((stroke) => sum(MARK_KINDS, (kind) => shareOf([stroke], maps[kind])) > 0.4);
    const rect = unite(strokes);
    const size = Math.max(widthOf(rect), heightOf(rect)) / textHeightPx;
    // A stroke of a character may look like a mark, but it is the lesser part of the ink around it.
    if (size < (2 * massOf(strokes) > massOf(cluster) ? 0.7 : 2.5)) return [];
    const kind = cheapest(MARK_KINDS, (each) => -shareOf(strokes, maps[each]))!;
    const anchor = kind === 'tick' ? cornerOf(strokes, textHeightPx) : { x: centreX(rect), y: centreY(rect) };
    if (kind !== 'cross' || (size > 0.9 && shareOf(strokes, maps.cross) > 0.5)) marks.push({ ...rect, kind, anchor });
    else if (size < 2.5) return [];
    // A small loop may as well be a B or a 6.
    return kind === 'loop' && size < 2 ? [] : strokes;
  });
  return { marks, rest: without(ink, taken) };
}
