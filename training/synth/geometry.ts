import { times } from './random.ts';

export type Point = readonly [x: number, y: number];
export type Stroke = readonly Point[];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
}

export function mix(a: Point, b: Point, share: number): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

/** Reads `x0, y0, x1, y1, …` as a stroke. */
export function path(...coordinates: number[]): Stroke {
  return times(coordinates.length / 2, (i): Point => [coordinates[2 * i]!, coordinates[2 * i + 1]!]);
}

export function centre({ x, y, width, height }: Box): Point {
  return [x + width / 2, y + height / 2];
}

export function outline({ x, y, width, height }: Box): Stroke {
  return path(x, y, x + width, y, x + width, y + height, x, y + height, x, y);
}

/** Maps a stroke drawn in the unit square into `box`. */
export function within(box: Box, stroke: Stroke): Stroke {
  return stroke.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
}

export function arc([x, y]: Point, radiusX: number, radiusY = radiusX, fromTurn = 0, toTurn = 1): Stroke {
  return times(41, (i): Point => {
    const angle = 2 * Math.PI * (fromTurn + ((toTurn - fromTurn) * i) / 40);
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });
}

export function bounds(strokes: readonly Stroke[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const stroke of strokes) {
    for (const [x, y] of stroke) {
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The same line through points about `step` apart. */
export function resample(stroke: Stroke, step: number): Stroke {
  const points = [stroke[0]!];
  let next = step;
  for (let i = 1; i < stroke.length; i++) {
    const length = distance(stroke[i - 1]!, stroke[i]!);
    for (; next < length; next += step) points.push(mix(stroke[i - 1]!, stroke[i]!, next / length));
    next -= length;
  }
  points.push(stroke.at(-1)!);
  return points;
}

/** Keeps only the corners that stand more than `tolerance` off a straight line. */
export function straighten(stroke: Stroke, tolerance: number): Stroke {
  const [first, last] = [stroke[0]!, stroke.at(-1)!];
  const length = distance(first, last);
  const offsets = stroke.map(([x, y]) =>
    length > tolerance
      ? Math.abs((x - first[0]) * (last[1] - first[1]) - (y - first[1]) * (last[0] - first[0])) / length
      : Math.min(distance([x, y], first), distance([x, y], last)),
  );
  const corner = offsets.indexOf(Math.max(...offsets));
  if (!(offsets[corner]! > tolerance)) return [first, last];
  return [
    ...straighten(stroke.slice(0, corner + 1), tolerance),
    ...straighten(stroke.slice(corner), tolerance).slice(1),
  ];
}

/** Rounds corners and keeps both ends. */
export function smooth(stroke: Stroke, passes: number): Stroke {
  if (passes <= 0) return stroke;
  const rounded = stroke.map((point, i) =>
    i === 0 || i === stroke.length - 1 ? point : mix(point, mix(stroke[i - 1]!, stroke[i + 1]!, 0.5), 0.5),
  );
  return smooth(rounded, passes - 1);
}
