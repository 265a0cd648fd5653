import { type Blob, forEachPixel, massOf, piecesOf } from '../image/blobs.ts';
import { forEachBlob } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import { contains, distanceBetween, grow, heightOf, type Rect, unite, widthOf } from '../image/rects.ts';
import { cheapest, splitWhere, without } from '../lists.ts';
import type { Maps, Mark } from './types.ts';

/** A map shows its kind where it is above this. */
const SHOWS = 0.4;

type Cluster = Rect & { strokes: Blob[] };

const spanOf = (rect: Rect): number => Math.max(widthOf(rect), heightOf(rect));

/** The pieces of some strokes that a map shows. */
function shownBy({ data, width, height }: Raster, strokes: readonly Blob[]): Blob[] {
  return strokes.flatMap((stroke) => {
    const [across, down] = [width / stroke.source.width, height / stroke.source.height];
    return piecesOf(stroke, (x, y) => data[((y * down) | 0) * width + ((x * across) | 0)]! > 255 * SHOWS);
  });
}

const clippedTo = (rect: Rect, strokes: readonly Blob[]): Blob[] =>
  strokes.flatMap((stroke) => (distanceBetween(rect, stroke) ? [] : piecesOf(stroke, (x, y) => contains(rect, x, y))));

/** Strokes that all but touch. One stroke falls into pieces where it runs over darker ink. */
function clustersOf(strokes: readonly Blob[], acrossPx: number, downPx = acrossPx): Cluster[] {
  if (strokes.length === 0) return [];
  const [{ width }, area] = [strokes[0]!.source, unite(strokes)];
  const columns = Math.ceil(widthOf(area) / acrossPx);
  const cellAt = (at: number): number =>
    (((((at / width) | 0) - area.top) / downPx) | 0) * columns + ((((at % width) - area.left) / acrossPx) | 0);
  const inked = new Uint8Array(columns * Math.ceil(heightOf(area) / downPx));
  for (const { pixels } of strokes) for (const at of pixels) inked[cellAt(at)] = 1;
  const clusterAt = new Int32Array(inked.length);
  const clusters: Blob[][] = [];
  forEachBlob(inked, columns, (cells) => {
    for (const cell of cells) clusterAt[cell] = clusters.length;
    clusters.push([]);
  });
  for (const stroke of strokes) clusters[clusterAt[cellAt(stroke.pixels[0]!)]!]!.push(stroke);
  return clusters.map((own) => ({ ...unite(own), strokes: own }));
}

/** How much bare paper lies between the strokes, in each of their columns or rows. */
function hollowsOf(strokes: readonly Blob[], along: 'columns' | 'rows'): number[] {
  const lines: number[][] = [];
  const add = (line: number, place: number): void => {
    lines[line] ??= [];
    lines[line].push(place);
  };
  for (const stroke of strokes) forEachPixel(stroke, (x, y) => (along === 'columns' ? add(x, y) : add(y, x)));
  return lines.flatMap((places) => Math.max(...places) - Math.min(...places) - places.length);
}

/** A tick, a slash or an underline passes each place on its way once. A cross, a ring and writing lie over themselves. */
const isOneSweep = (strokes: readonly Blob[], emPx: number, along: 'columns' | 'rows' = 'columns'): boolean =>
  hollowsOf(strokes, along).filter((px) => px > emPx / 8).length < emPx / 3;

/** The network sees too little of a large cross to tell it from a tick. It is two lines that part both ways. */
function isLargeCross(strokes: readonly Blob[], emPx: number): boolean {
  const rows = hollowsOf(strokes, 'rows');
  const runs = splitWhere(rows, (_, px) => px < 1).filter((run) => run.length > 1 + emPx / 3);
  if (runs.length < 2 || rows.length < 1.5 * emPx || massOf(strokes) > (rows.length * emPx) / 2) return false;
  const [upper, lower] = [runs[0]!, runs.at(-1)!];
  return Math.min(upper[1]! - upper.at(-1)!, lower.at(-1)! - lower[1]!) > emPx / 3;
}

/** A tick is about the place where it turns, however far its tail runs. A barb across the tail makes it half a cross. */
function tickOf({ strokes, top }: Cluster, barbs: readonly Cluster[], emPx: number): Mark {
  const { pixels, source, bottom } = cheapest(strokes, (stroke) => -stroke.bottom)!;
  const x = pixels.reduce((last, at) => Math.max(last, at)) % source.width;
  const cuts = (barb: Cluster): boolean => !isOneSweep([...barb.strokes, ...clippedTo(barb, strokes)], emPx);
  const isHalf = barbs.some((barb) => barb.left + barb.right > 2 * x && cuts(barb));
  return { left: x, right: x, top: Math.max(top, bottom - emPx), bottom, kind: isHalf ? 'cross' : 'tick' };
}

/** Sorts the marker's ink into marks, each known by its own pixels since they run into one another, and notes. */
export function findMarks(all: readonly Blob[], maps: Maps, emPx: number): { marks: Mark[]; notes: Blob[][] } {
  // Ink that came through from the other side is all specks.
  const firmIn = ({ strokes }: Cluster): number => strokes.filter((stroke) => spanOf(stroke) > 0.6 * emPx).length;
  const ink = clustersOf(all, emPx / 2).flatMap((cluster) => (firmIn(cluster) ? cluster.strokes : []));
  const find = (strokes: readonly Blob[], gapPx = emPx / 5): Cluster[] =>
    clustersOf(strokes, gapPx).filter((cluster) => spanOf(cluster) > 0.7 * emPx);
  const isSweep = ({ strokes }: Cluster): boolean => isOneSweep(strokes, emPx);
  const [ticked, crossed] = [shownBy(maps.tick, ink), shownBy(maps.cross, ink)];
  // A stroke of a character may look like a mark, but it is small, and the lesser part of the ink around it.
  const standsOut = (mark: Cluster, ems: number): boolean => {
    const [marked, around] = [[...ticked, ...crossed], grow(mark, emPx / 2)];
    return spanOf(mark) > ems * emPx || massOf(clippedTo(around, marked)) > 0.7 * massOf(clippedTo(around, ink));
  };
  const ticks = find(ticked).filter((tick) => standsOut(tick, 2.5) && widthOf(tick) < 5 * heightOf(tick));
  const small = find(crossed).filter((cross) => standsOut(cross, 1.2));
  const [barbs, large] = [small.filter(isSweep), find(ink).filter(({ strokes }) => isLargeCross(strokes, emPx))];
  const crosses = [...without(small, barbs).filter(({ strokes }) => !isOneSweep(strokes, emPx, 'rows')), ...large];
  // A smaller loop may as well be a B or a 6.
  const isRing = (loop: Cluster): boolean => widthOf(loop) > emPx && spanOf(loop) > 1.5 * emPx && !isSweep(loop);
  const loops = find(shownBy(maps.loop, ink), emPx / 2).filter(isRing);

  const drawn = [...ticks, ...crosses, ...loops].flatMap(({ strokes }) => strokes);
  const taken = new Set(drawn.flatMap(({ pixels }) => [...pixels]));
  const free = ink.filter(({ pixels }) => pixels.filter((at) => taken.has(at)).length < SHOWS * pixels.length);
  const rest = clustersOf(free, emPx / 2, emPx / 8).filter(firmIn);
  const lone = rest.filter((cluster) => firmIn(cluster) === 1 && isSweep(cluster));
  const isPieceOf = (tick: Rect, stroke: Rect): boolean => distanceBetween(tick, stroke) < spanOf(tick) / 2;
  const isLong = ({ strokes }: Cluster): boolean => strokes.some((stroke) => spanOf(stroke) > 0.8 * emPx);
  const slashes = lone.filter((slash) => isLong(slash) && !ticks.some((tick) => isPieceOf(tick, slash)));
  const named = (kind: Mark['kind'], found: Rect[]): Mark[] => found.map((rect) => ({ ...unite([rect]), kind }));
  const own = ticks.filter((tick) => large.every((cross) => distanceBetween(cross, tick) > 0));
  const marks = [own.map((tick) => tickOf(tick, barbs, emPx)), named('cross', crosses), named('loop', loops)].flat();
  return { marks: [...marks, ...named('slash', slashes)], notes: without(rest, lone).map(({ strokes }) => strokes) };
}
