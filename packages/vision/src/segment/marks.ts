import { type Blob, forEachPixel, groupsIn, massOf, piecesOf } from '../image/blobs.ts';
import type { Raster } from '../image/raster.ts';
import { centreX, contains, distanceBetween, grow, heightOf, type Rect, unite, widthOf } from '../image/rects.ts';
import { cheapest, without } from '../lists.ts';
import type { Maps, Mark } from './types.ts';

/** A map shows its kind where it is above this. */
const SHOWS = 100;
/** The grey below which a pixel is written. Pencil is paler than print. */
export const PEN_BELOW = 210;

type Cluster = Rect & { strokes: Blob[] };

const spanOf = (rect: Rect): number => Math.max(widthOf(rect), heightOf(rect));

/** The pieces of some strokes that any of the maps shows. */
function shownBy(maps: readonly Raster[], strokes: readonly Blob[]): Blob[] {
  const { width, height } = maps[0]!;
  const shows = (cell: number): boolean => maps.some(({ data }) => data[cell]! > SHOWS);
  return strokes.flatMap((stroke) => {
    const [across, down] = [width / stroke.source.width, height / stroke.source.height];
    return piecesOf(stroke, (x, y) => shows(((y * down) | 0) * width + ((x * across) | 0)));
  });
}

const isMostly = (maps: readonly Raster[], strokes: readonly Blob[]): boolean =>
  massOf(shownBy(maps, strokes)) > massOf(strokes) / 2;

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
  const [groups, clusterAt] = [groupsIn(inked, columns), new Int32Array(inked.length)];
  for (const [cluster, cells] of groups.entries()) for (const cell of cells) clusterAt[cell] = cluster;
  const clusters = groups.map((): Blob[] => []);
  for (const stroke of strokes) clusters[clusterAt[cellAt(stroke.pixels[0]!)]!]!.push(stroke);
  return clusters.map((own) => ({ ...unite(own), strokes: own }));
}

/** For how far some strokes lie over one another, as those of a cross, a ring or writing do and a tick does not. */
function doubledPx({ strokes, left, right }: Cluster, emPx: number): number {
  const columns = Array.from({ length: right - left }, (): number[] => []);
  for (const stroke of strokes) forEachPixel(stroke, (x, y) => columns[x - left]!.push(y));
  return columns.filter((ys) => Math.max(...ys) - Math.min(...ys) - ys.length > emPx / 8).length;
}

/** Whether a falling and a rising line pass through one of its pixels, and go on so far each way. */
function hasCrossing({ strokes }: Cluster, reachPx: number): boolean {
  const [{ data, width }, count] = [strokes[0]!.source, Math.ceil(3 * reachPx)];
  const slants = Array.from({ length: count }, (_, at) => (at * Math.PI) / count);
  const steps = slants.map((by) => Math.round(Math.sin(by) * reachPx) * width + Math.round(Math.cos(by) * reachPx));
  const crossesAt = (at: number): boolean => {
    const inked = steps.map((step) => Number(data[at + step]! < PEN_BELOW) + Number(data[at - step]! < PEN_BELOW));
    if (inked.indexOf(2) > count / 2 || inked.lastIndexOf(2) < count / 2) return false;
    return inked.filter((ends) => ends !== 1).filter((ends, i, all) => ends > all.at(i - 1)!).length > 1;
  };
  return strokes.some(({ pixels }) => pixels.some(crossesAt));
}

function lowestX({ strokes }: Cluster): number {
  const { pixels, source } = cheapest(strokes, ({ bottom }) => -bottom)!;
  return pixels.reduce((last, at) => Math.max(last, at)) % source.width;
}

/** Sorts the marker's ink into marks, each known by its own pixels since they run into one another, and notes. */
export function findMarks(all: readonly Blob[], maps: Maps, emPx: number): { marks: Mark[]; notes: Blob[][] } {
  const { cross, loop } = maps;
  const isOver = (rect: Rect, ems: number): boolean => spanOf(rect) > ems * emPx;
  const isSweep = (mark: Cluster): boolean => doubledPx(mark, emPx) < Math.max(emPx, widthOf(mark)) / 3;
  const isSteep = (mark: Rect): boolean => widthOf(mark) < 7 * heightOf(mark);
  // Ink that came through from the other side is all specks.
  const isFirm = ({ strokes }: Cluster): boolean => strokes.some((stroke) => isOver(stroke, 0.6));
  const ink = clustersOf(all, emPx / 2).flatMap((cluster) => (isFirm(cluster) ? cluster.strokes : []));
  const swept = shownBy([maps.tick, cross], all);
  // A stroke of a character may look like a mark, but it is small, and the lesser part of the ink around it.
  const around = (mark: Rect, strokes: readonly Blob[]): number => massOf(clippedTo(grow(mark, emPx / 2), strokes));
  const standsOut = (mark: Rect): boolean => isOver(mark, 2) || around(mark, swept) > 0.7 * around(mark, all);

  const find = (strokes: Blob[], ems: number, gapPx = emPx / 5): Cluster[] =>
    clustersOf(strokes, gapPx).filter((mark) => isOver(mark, ems));
  const shapes = find(swept, 0.6).filter((mark) => isFirm(mark) && isSteep(mark) && standsOut(mark));
  // The network sees too little of a large cross to tell it from a tick.
  const large = shapes.filter((mark) => isOver(mark, 2) && !isSweep(mark) && hasCrossing(mark, spanOf(mark) / 5));
  const ticks = without(shapes, large).filter(
    (one) => !isMostly([cross], one.strokes) && (isOver(one, 2) || isSweep(one)),
  );
  const isCross = (mark: Cluster): boolean => [0.22, 0.4].some((ems) => hasCrossing(mark, ems * emPx));
  const small = find(shownBy([cross], swept), 0.5).filter((mark) => standsOut(mark) && isCross(mark));
  // A smaller loop may as well be a B or a 6.
  const isRing = (mark: Cluster): boolean => widthOf(mark) > emPx && doubledPx(mark, emPx) > emPx / 3;
  const loops = find(shownBy([loop], ink), 1.5, emPx / 2).filter(isRing);

  const drawn = [...ticks, ...small, ...large];
  const taken = new Set([...drawn, ...loops].flatMap(({ strokes }) => strokes).flatMap(({ pixels }) => [...pixels]));
  // A correction is often joined to the mark on it, but what is left of a ring is more of the ring.
  const isRinged = (one: Blob): boolean => isMostly([loop], [one]) && one.pixels.some((at) => taken.has(at));
  const free = ink.flatMap((stroke) => (isRinged(stroke) ? [] : piecesOf(stroke, (_x, _y, at) => !taken.has(at))));
  const isPieceOf = (mark: Rect, stroke: Rect): boolean =>
    distanceBetween(mark, stroke) < spanOf(mark) / 2 && stroke.bottom < mark.bottom + emPx;
  const isLoose = (stroke: Rect): boolean => isOver(stroke, 0.8) && !drawn.some((mark) => isPieceOf(mark, stroke));
  const rest = clustersOf(free, emPx / 2, emPx / 8).filter((mark) => isFirm(mark) && (!isSweep(mark) || isLoose(mark)));
  const lone = rest.filter((mark) => isSweep(mark) && isMostly([maps.tick, cross, loop], mark.strokes));
  // Among ticks, a rising stroke is another one. Elsewhere it must first fall.
  const slashes = lone.filter((mark) => {
    const turn = (lowestX(mark) - mark.left) / widthOf(mark);
    return !isSteep(mark) || isMostly([loop], mark.strokes) || turn > 0.7 || (turn < 0.12 && !ticks[0]);
  });

  const barbsOf = (tick: Cluster): Cluster[] =>
    small.filter((mark) => spanOf(mark) < spanOf(tick) / 2.5 && clippedTo(mark, tick.strokes)[0] && isSweep(mark));
  // A tick is about the place where it turns, however far its tail runs. A barb across the tail makes it half a cross.
  const turns = [...ticks, ...without(lone, slashes)].map((tick): Mark => {
    const [x, { top, bottom }] = [lowestX(tick), tick];
    const isHalf = isSweep(tick) && barbsOf(tick).some((barb) => centreX(barb) > x);
    return { left: x, right: x, top: Math.max(top, bottom - emPx), bottom, kind: isHalf ? 'cross' : 'tick' };
  });
  const named = (kind: Mark['kind'], found: Rect[]): Mark[] => found.map((rect) => ({ ...unite([rect]), kind }));
  const crosses = named('cross', [...without(small, ticks.flatMap(barbsOf)), ...large]);
  const marks = [...turns, ...crosses, ...named('loop', loops), ...named('slash', slashes)];
  return { marks, notes: without(rest, lone).map(({ strokes }) => strokes) };
}
