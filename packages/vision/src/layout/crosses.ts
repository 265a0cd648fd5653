import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import { type Blob, forEachPixel } from './blobs.ts';
import { cheapest } from './lists.ts';
import { distanceBetween, unite } from './rects.ts';

type Point = [x: number, y: number];

const PIECES = 10;

/** The points that lie on the straight line between two ends, and the share of that line that they cover. */
function along(points: readonly Point[], [fromX, fromY]: Point, [toX, toY]: Point): { near: Point[]; cover: number } {
  const [across, down] = [toX - fromX, toY - fromY];
  const squared = across ** 2 + down ** 2;
  const near = points.filter(
    ([x, y]) => Math.abs((x - fromX) * down - (y - fromY) * across) < 0.11 * squared + 1.5 * Math.sqrt(squared),
  );
  const pieces = new Set(
    near.map(([x, y]) => Math.floor((PIECES * ((x - fromX) * across + (y - fromY) * down)) / squared)),
  );
  return { near, cover: pieces.size / PIECES };
}

/** Two straight strokes that pass through each other, where a tick's only meet. */
function isCross(blobs: readonly Blob[]): boolean {
  const rect = unite(blobs);
  const points: Point[] = [];
  for (const blob of blobs) forEachPixel(blob, (x, y) => points.push([x, y]));
  if (points.length > 0.35 * widthOf(rect) * heightOf(rect)) return false;
  const corner = (right: number, down: number): Point =>
    cheapest(points, ([x, y]) => -(right * x) / widthOf(rect) - (down * y) / heightOf(rect))!;
  const [a, b, c, d] = [corner(-1, -1), corner(1, 1), corner(1, -1), corner(-1, 1)];
  const side = (from: Point, to: Point, [x, y]: Point): number =>
    (x - from[0]) * (to[1] - from[1]) - (y - from[1]) * (to[0] - from[0]);
  const meetings = [side(c, d, a) / (side(c, d, a) - side(c, d, b)), side(a, b, c) / (side(a, b, c) - side(a, b, d))];
  const strokes = [along(points, a, b), along(points, c, d)];
  const explained = new Set(strokes.flatMap((stroke) => stroke.near)).size / points.length;
  return (
    meetings.every((share) => share > 0.12 && share < 0.88) &&
    strokes.every(({ cover }) => cover >= 0.8) &&
    explained > 0.75
  );
}

/** Where the teacher put a cross. A stroke is in pieces where it ran over darker ink. */
export function findCrosses(teacher: readonly Blob[], textHeightPx: number): Rect[] {
  let marks: Blob[][] = [];
  for (const blob of teacher.filter(({ pixels }) => pixels.length > textHeightPx / 3)) {
    const touching = marks.filter((mark) => mark.some((other) => distanceBetween(other, blob) < 0.2 * textHeightPx));
    marks = [...marks.filter((mark) => !touching.includes(mark)), [blob, ...touching.flat()]];
  }
  const isLarge = (rect: Rect): boolean => Math.min(widthOf(rect), heightOf(rect)) > 0.75 * textHeightPx;
  return marks.flatMap((mark) => {
    const cross = [mark, ...mark.map((blob) => [blob])].find((blobs) => isLarge(unite(blobs)) && isCross(blobs));
    return cross ? [unite(cross)] : [];
  });
}
