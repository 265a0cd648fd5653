import type { Point, Size } from '@notebook/domain';
import type { Raster } from '../image/raster.ts';
import { range, sum } from '../lists.ts';
import { type Drop, fitDrop, type Slope, type Stiffness, type Surface } from './drop.ts';
import { type Slice, slicesOf, uprightsIn } from './slices.ts';
import { slopesOf } from './trails.ts';

/** Lengths are in characters. Paper bends round straight uprights, so its lines curl while its uprights only fan. */
const LINES: Stiffness = { cell: { width: 2.5, height: 10 }, tilt: 0.05, curl: 2, fan: 3, twist: 10, buckle: 10 };
const UPRIGHTS: Stiffness = { cell: { width: 1e3, height: 10 }, tilt: 0.7, curl: 1e4, fan: 6, twist: 1e5, buckle: 1e3 };
/** The better that the lines' course is known, the wider the gaps they are followed over, and the less may stray. */
const ROUNDS = [
  { reach: 2, slack: 0.35, tolerances: [0.4, 0.15, 0.06] },
  { reach: 3, slack: 0.25, tolerances: [0.05, 0.03] },
  { reach: 12, slack: 0.2, tolerances: [0.03, 0.03] },
];
/** A correction must move the usual place on a line, or on an upright, this far to be worth its blur. */
const LEAST_SHIFT = 0.09;
/** Some bend always lines up indents or columns by chance: this far for one slope, and less the more there are. */
const CHANCE_SHIFT = 0.8;
/** As a share of the page's longer side. */
const MOST_SHIFT = 0.28;
const RIM_STEPS = 16;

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
  range(0, RIM_STEPS + 1).flatMap((step) => [0, height].map((y) => ({ x: (step * width) / RIM_STEPS, y })));

/** A few marks in one corner can suggest a bend that folds the rest of the page over, or stretches it far. */
function isGentle(bend: Bend, size: Size): boolean {
  const apart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
  return rimOf(size).every((point) => {
    const straight = unbend(bend, point);
    return apart(bend(straight), point) < 1 && apart(straight, point) < MOST_SHIFT * Math.max(size.width, size.height);
  });
}

/** The drop of the lines that some slices lie on, and how far beyond chance it moves them from those expected. */
function follow(slices: readonly Slice[], surface: Surface): { drop: Drop; expected: Drop; shift: number } {
  const expected: Drop = (x) => surface.expected * (x - surface.width / 2);
  let [drop, slopes] = [expected, [] as Slope[]];
  for (const { tolerances, ...search } of ROUNDS) {
    slopes = slopesOf(slices, drop, search);
    for (const tolerance of tolerances) drop = fitDrop(slopes, surface, drop, tolerance);
  }
  const moved = sum(slopes, ({ x, y, weight }) => weight * (drop(x, y) - expected(x, y)) ** 2);
  return {
    drop,
    expected,
    shift: (Math.sqrt(moved) - CHANCE_SHIFT) / Math.sqrt(1 + sum(slopes, ({ weight }) => weight)),
  };
}

function bendOf(drop: Drop, lean: Drop, { width, height }: Size, emPx: number): Bend {
  // Where lines draw together with distance, what runs along them is foreshortened twice as much.
  const fanOf = (of: Drop, along: number, across: number): number =>
    (of(along, across) - of(0, across) - of(along, 0) + of(0, 0)) / (along * across);
  const [fanX, fanY] = [fanOf(drop, width, height), fanOf(lean, height, width)];
  return (point) => {
    const column = point.x / emPx + fanX * (point.x / emPx - width / 2) ** 2;
    const row = point.y / emPx + fanY * (point.y / emPx - height / 2) ** 2;
    const x = column + lean(row + drop(column + lean(row, column), row), column);
    return { x: x * emPx, y: (row + drop(x, row)) * emPx };
  };
}

/** The bend that makes a page's lines level and its uprights plumb. */
export function findBend(grey: Raster, characterPx: number): Bend {
  const emPx = Math.round(characterPx);
  const size = { width: grey.width / emPx, height: grey.height / emPx };
  const { drop, shift } = follow(slicesOf(grey, emPx, 'across'), { ...size, ...LINES, expected: 0 });
  const slope = (drop(size.width, size.height / 2) - drop(0, size.height / 2)) / size.width;
  const uprights = uprightsIn(slicesOf(grey, emPx, 'down'));
  const lean = follow(uprights, { width: size.height, height: size.width, ...UPRIGHTS, expected: -slope });
  const none: Bend = (point) => point;
  if (Math.max(shift, lean.shift) < LEAST_SHIFT) return none;
  const tilt: Drop = (x) => slope * (x - size.width / 2);
  const bends = [
    [drop, lean.drop],
    [drop, lean.expected],
    [tilt, lean.expected],
  ] as const;
  return bends.map((each) => bendOf(...each, size, emPx)).find((bend) => isGentle(bend, grey)) ?? none;
}
