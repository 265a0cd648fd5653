import { type Blob, forEachPixel, massOf, piecesOf } from '../image/blobs.ts';
import { forEachBlob } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import { heightOf, type Rect, unite, widthOf } from '../image/rects.ts';
import { cheapest, splitWhere, sum } from '../lists.ts';
import { MARK_KINDS, type Maps, type Mark } from './types.ts';

/** A map shows its kind where it is above this. */
const SHOWS = 0.4;
/** In characters. A smaller loop may as well be a B or a 6. */
const LEAST_SPAN = { tick: 0.7, cross: 0.7, loop: 1.5 };

const spanOf = (rect: Rect): number => Math.max(widthOf(rect), heightOf(rect));

const chanceAt = ({ data, width, height }: Raster, { source }: Blob, x: number, y: number): number =>
  data[(((y * height) / source.height) | 0) * width + (((x * width) / source.width) | 0)]! / 255;

/** The mean of a map along some strokes, from 0 to 1. */
function shareOf(strokes: readonly Blob[], map: Raster): number {
  let total = 0;
  for (const stroke of strokes) {
    forEachPixel(stroke, (x, y) => {
      total += chanceAt(map, stroke, x, y);
    });
  }
  return total / massOf(strokes);
}

/** Strokes that all but touch. One stroke falls into pieces where it runs over darker ink. */
function clustersOf(strokes: readonly Blob[], acrossPx: number, downPx = acrossPx): Blob[][] {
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
  return clusters;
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
const isOneSweep = (strokes: readonly Blob[], emPx: number): boolean =>
  hollowsOf(strokes, 'columns').filter((px) => px > emPx / 8).length < emPx / 3;

/** The network sees too little of a large cross to tell it from a tick. It is two lines that part both ways. */
function isLargeCross(strokes: readonly Blob[], emPx: number): boolean {
  const rows = hollowsOf(strokes, 'rows');
  const runs = splitWhere(rows, (_, px) => px < 1).filter((run) => run.length > 1 + emPx / 3);
  if (runs.length < 2 || rows.length < 1.5 * emPx || massOf(strokes) > (rows.length * emPx) / 2) return false;
  const [upper, lower] = [runs[0]!, runs.at(-1)!];
  return Math.min(upper[1]! - upper.at(-1)!, lower.at(-1)! - lower[1]!) > emPx / 3;
}

/** A tick is about the place where it turns, however far its tail runs. */
function cornerOf(tick: readonly Blob[], emPx: number): Rect {
  const { pixels, source, bottom } = cheapest(tick, (stroke) => -stroke.bottom)!;
  const x = pixels.reduce((last, at) => Math.max(last, at)) % source.width;
  return { left: x, right: x, top: Math.max(unite(tick).top, bottom - emPx), bottom };
}

/** The ticks, crosses and rings in a cluster. Long tails run into one another, so each is known by its own pixels. */
function drawnIn(cluster: readonly Blob[], maps: Maps, emPx: number): Mark[] {
  const isLevel = widthOf(unite(cluster)) > 5 * heightOf(unite(cluster));
  if (isOneSweep(cluster, emPx))
    return !isLevel && shareOf(cluster, maps.tick) > SHOWS / 2 ? [{ ...cornerOf(cluster, emPx), kind: 'tick' }] : [];
  if (isLargeCross(cluster, emPx)) return [{ ...unite(cluster), kind: 'cross' }];
  const inkOf = (map: Raster, shows = true): Blob[] =>
    cluster.flatMap((stroke) => piecesOf(stroke, (x, y) => chanceAt(map, stroke, x, y) > SHOWS === shows));
  const [barb, rest] = [unite(inkOf(maps.cross)), inkOf(maps.cross, false)];
  const isHalfTick = spanOf(barb) > 0.6 * emPx && isOneSweep(rest, emPx) && shareOf(rest, maps.tick) > SHOWS;
  if (isHalfTick) return [{ ...cornerOf(cluster, emPx), kind: 'cross' }];
  return MARK_KINDS.flatMap((kind) => {
    const own = inkOf(maps[kind]);
    // A stroke of a character may look like a mark, but it is the lesser part of the ink around it.
    const isLesser = 3 * massOf(own) < massOf(cluster);
    if (isLesser && kind !== 'tick') return [];
    const leastPx = (isLesser ? 2.5 : LEAST_SPAN[kind]) * emPx;
    return clustersOf(own, kind === 'loop' ? emPx : emPx / 5)
      .filter((strokes) => spanOf(unite(strokes)) > leastPx && (kind === 'tick' || !isOneSweep(strokes, emPx)))
      .map((strokes) => ({ ...(kind === 'tick' ? cornerOf(strokes, emPx) : unite(strokes)), kind }));
  });
}

/** Sorts the marker's ink into marks and notes. Whatever is no mark is a note, whether or not it can be read. */
export function findMarks(ink: readonly Blob[], maps: Maps, emPx: number): { marks: Mark[]; notes: Blob[][] } {
  const marks: Mark[] = [];
  // Ink that came through from the other side is all specks.
  const isFirm = (strokes: readonly Blob[]): boolean => strokes.some((stroke) => spanOf(stroke) > 0.6 * emPx);
  const writing = clustersOf(ink, emPx / 5).flatMap((cluster) => {
    const drawn = isFirm(cluster) ? drawnIn(cluster, maps, emPx) : [];
    marks.push(...drawn);
    return cluster.filter((stroke) => !drawn[0] || sum(MARK_KINDS, (kind) => shareOf([stroke], maps[kind])) < SHOWS);
  });
  const notes: Blob[][] = [];
  for (const strokes of clustersOf(writing, emPx / 2, emPx / 8).filter(isFirm)) {
    const isLone = strokes.filter((stroke) => isFirm([stroke])).length === 1;
    if (isLone && isOneSweep(strokes, emPx)) marks.push({ ...unite(strokes), kind: 'slash' });
    else notes.push(strokes);
  }
  return { marks, notes };
}
