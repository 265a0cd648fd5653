import {
  type Box,
  boxAround,
  type Crop,
  clamp,
  cornersOf,
  type Point,
  type Quad,
  type QuestionBox,
  type Rotation,
  type Size,
  WHOLE_FRAME,
} from '@notebook/domain';

/** A 3×3 matrix, row by row, that takes (x, y, 1) to a multiple of (x', y', 1). */
export type Perspective = readonly [number, number, number, number, number, number, number, number, number];

/** A phone's main camera, as a multiple of the photo's diagonal. */
const FOCAL_LENGTH = 0.65;

/** Takes a place on the flat page to its place on the photo, both as shares. */
export function perspectiveOf([a, b, c, d]: Quad): Perspective {
  const [bendX, bendY] = [a.x - b.x + c.x - d.x, a.y - b.y + c.y - d.y];
  const area = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (bendX * (d.y - c.y) - (d.x - c.x) * bendY) / area;
  const h = ((b.x - c.x) * bendY - bendX * (b.y - c.y)) / area;
  return [b.x - a.x + g * b.x, d.x - a.x + h * d.x, a.x, b.y - a.y + g * b.y, d.y - a.y + h * d.y, a.y, g, h, 1];
}

export function project([a, b, c, d, e, f, g, h, i]: Perspective, { x, y }: Point): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

export function inverseOf([a, b, c, d, e, f, g, h, i]: Perspective): Perspective {
  // biome-ignore format: a matrix
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

/** The page's true shape, at the scale of its nearer side. A tilted page is longer than its sides look. */
export function flatSize(quad: Quad, photo: Size): Size {
  const [a, b, , d, e, , g, h] = perspectiveOf(quad);
  const focalPx = FOCAL_LENGTH * Math.hypot(photo.width, photo.height);
  const width = Math.hypot((a - g / 2) * photo.width, (d - g / 2) * photo.height, g * focalPx);
  const height = Math.hypot((b - h / 2) * photo.width, (e - h / 2) * photo.height, h * focalPx);
  const nearest = Math.min(1 + g / 2, 1 + h / 2, 1 + g + h / 2, 1 + h + g / 2);
  const scale = Math.min(1 / nearest, Math.sqrt((1.25 * photo.width * photo.height) / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The same corners, named so that the flat page comes out turned clockwise. */
export function turnQuad(quad: Quad, rotation: Rotation): Quad {
  return quad.map((_, index) => quad[(index + 4 - rotation / 90) % 4]!) as Quad;
}

/** Corners that flatten to a page on which a line of this slope is level, with nothing of the old page cut off. */
export function levelQuad(quad: Quad, { width, height }: Size, slope: number): Quad {
  const [cos, sin] = [Math.cos(Math.atan(slope)), Math.sin(Math.atan(slope))];
  const [across, down] = [width * cos + height * Math.abs(sin), height * cos + width * Math.abs(sin)];
  const perspective = perspectiveOf(quad);
  return cornersOf({ x: -across / 2, y: -down / 2, width: across, height: down }).map(({ x, y }) =>
    project(perspective, { x: 0.5 + (x * cos - y * sin) / width, y: 0.5 + (x * sin + y * cos) / height }),
  ) as Quad;
}

/** Whether the corners run clockwise round a convex figure. */
function isClockwise(quad: Quad, leastArea: number): boolean {
  return quad.every((a, index) => {
    const [b, c] = [quad[(index + 1) % 4]!, quad[(index + 2) % 4]!];
    return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x) > leastArea;
  });
}

/** Where a box drawn on the photo lies on the flat page, as shares that may fall outside it. */
function boxOnPage(box: Box, quad: Quad): Quad {
  const toPage = inverseOf(perspectiveOf(quad));
  return cornersOf(box).map((corner) => project(toPage, corner)) as Quad;
}

/** The corners to flatten by. Corners that are crossed, or that leave out a boxed question, give way to the frame. */
export function quadOfCrop({ corners, rotation, boxes }: Crop): Quad {
  const holds = ({ box }: QuestionBox): boolean => {
    const outline = boxOnPage(box, corners);
    const whole = boxAround(outline);
    const inside = boxAround(outline.map(({ x, y }) => ({ x: clamp(x), y: clamp(y) })));
    return isClockwise(outline, 0) && inside.width * inside.height > 0.25 * whole.width * whole.height;
  };
  return turnQuad(isClockwise(corners, 1e-3) && boxes.every(holds) ? corners : WHOLE_FRAME, rotation);
}
