import { clamp, type Point, type Size } from '@notebook/domain';
import type { Blob } from '../image/blobs.ts';
import { sampleOf } from '../lists.ts';
import { type Drop, fitDrop, sharpnessOf } from './drop.ts';
import { INK_BELOW } from './text-height.ts';

const MOST_DOTS = { curl: 6_000, tilt: 2_500 };
const STRIP_CHARACTERS = [3, 5, 12];
/** How steep a line can be at first, and after a first correction. */
const MOST_SLOPE = { first: 0.3, later: 0.1 };
const MOST_STRIPS = 16;
/** A correction must make the rows this much sharper, and move something this many characters, to be worth its blur. */
const LEAST_GAIN = 1.07;
const LEAST_SHIFT = 0.15;
/** Some bend always lines a few marks up by chance: this many need twice the gain. */
const FEW_MARKS = 20;
/** As a share of the page's longer side. */
const MOST_SHIFT = 0.22;
/** Uprights are few, and often line up by chance. */
const LEAST_UPRIGHT_GAIN = 1.6;

/** From a place on the straightened page to where it lay before. */
export type Bend = (point: Point) => Point;

/** The way back through a gentle bend. */
export function unbend(bend: Bend, point: Point): Point {
  const guess = { x: point.x, y: point.y };
  for (let round = 0; round < 12; round++) {
    const { x, y } = bend(guess);
    guess.x += point.x - x;
    guess.y += point.y - y;
  }
  return guess;
}

export const rimOf = ({ width, height }: Size): Point[] =>
  [0, 0.25, 0.5, 0.75, 1].flatMap((share) => [0, height].map((y) => ({ x: share * width, y })));

/** A few marks in one corner can suggest a bend that folds the rest of the page over, or stretches it far. */
function isGentle(bend: Bend, size: Size): boolean {
  const apart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
  return rimOf(size).every((point) => {
    const straight = unbend(bend, point);
    return apart(bend(straight), point) < 1 && apart(straight, point) < MOST_SHIFT * Math.max(size.width, size.height);
  });
}

/**
 * An even sample of the lower edges of the ink, or of its left edges with x and y swapped.
 * Each dot is moved within its pixel, so that the pixels' own rows count for nothing.
 */
function edgeDots(blobs: readonly Blob[], edge: 'lower' | 'left', most: number): Point[] {
  const found: number[] = [];
  const width = blobs[0]?.source.width ?? 1;
  const step = edge === 'lower' ? width : -1;
  for (const { pixels, source } of blobs) {
    for (let i = 0; i < pixels.length; i++) if (source.data[pixels[i]! + step]! >= INK_BELOW) found.push(pixels[i]!);
  }
  return sampleOf(found, most).map((at, i) => {
    const x = (at % width) + ((i * Math.SQRT2) % 1);
    const y = Math.floor(at / width) + (x % 1);
    return edge === 'lower' ? { x, y } : { x: y, y: x };
  });
}

/** The simplest bend that straightens a page's lines: none, a tilt, or the curl of an open book. */
export function findBend(blobs: readonly Blob[], size: Size, emPx: number): Bend {
  const { width, height } = size;
  const lifted = (dots: readonly Point[], drop: Drop): Point[] =>
    dots.map(({ x, y }) => ({ x, y: y - drop(x, y - drop(x, y)) }));

  /** Each drop has to beat those before it clearly. */
  function simplest(dots: readonly Point[], leastGain: number, drops: Drop[]): Drop {
    const tried = drops.map((drop) => {
      const level = lifted(dots, drop);
      return { drop, level, sharpness: sharpnessOf(level, emPx, [0])[0]! };
    });
    const beyondChance = (leastGain + FEW_MARKS / blobs.length) * tried[0]!.sharpness;
    return tried.reduce((best, next) => {
      const isNoticeable = next.level.some(({ y }, i) => Math.abs(y - best.level[i]!.y) > LEAST_SHIFT * emPx);
      return isNoticeable && next.sharpness > Math.max(leastGain * best.sharpness, beyondChance) ? next : best;
    }).drop;
  }

  if (blobs.length === 0) return (point) => point;
  const dots = edgeDots(blobs, 'lower', MOST_DOTS.curl);
  const level: Drop = () => 0;
  // Each width of strip fits what the narrower ones left: they follow a tight curl, but single strokes mislead them.
  const curl = STRIP_CHARACTERS.reduce<Drop>((soFar, strip) => {
    const count = clamp(Math.round(width / emPx / strip), 1, MOST_STRIPS);
    const rest = fitDrop(lifted(dots, soFar), size, emPx, count, soFar === level ? MOST_SLOPE.first : MOST_SLOPE.later);
    return (x, y) => soFar(x, y) + rest(x, y);
  }, level);
  const tilt = fitDrop(sampleOf(dots, MOST_DOTS.tilt), size, emPx, 1, MOST_SLOPE.first);
  const drop = simplest(dots, LEAST_GAIN, [level, tilt, curl]);
  if (drop === level) return (point) => point;

  const slope = (drop(width, height / 2) - drop(0, height / 2)) / width;
  const uprights = edgeDots(blobs, 'left', MOST_DOTS.tilt);
  const fitted = fitDrop(uprights, { width: height, height: width }, emPx, 1, MOST_SLOPE.first);
  const lean = simplest(uprights, LEAST_UPRIGHT_GAIN, [(y) => -slope * (y - height / 2), fitted]);
  // Where lines draw together with distance, what runs along them is foreshortened twice as much.
  const fanOf = (of: Drop, along: number, across: number): number =>
    (of(along, across) - of(0, across) - of(along, 0) + of(0, 0)) / (along * across);
  const [fanX, fanY] = [fanOf(drop, width, height), fanOf(lean, height, width)];
  const bend: Bend = (point) => {
    const y = point.y + fanY * (point.y - height / 2) ** 2;
    const x = point.x + fanX * (point.x - width / 2) ** 2 + lean(y, point.x);
    return { x, y: y + drop(x, y) };
  };
  if (isGentle(bend, size)) return bend;
  return ({ x, y }) => ({ x: x - slope * (y - height / 2), y: y + slope * (x - width / 2) });
}
