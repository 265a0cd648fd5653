import { z } from 'zod';
import { type Box, cornersOf, type Point, type Quad, type Rotation } from './geometry.ts';

const reach = z.number().min(-2).max(3);
const corner = z.object({ x: reach, y: reach });

/** Where a picture's corners lie on the photo that it was made from, clockwise from its top left. It may overhang. */
export const placeSchema = z.tuple([corner, corner, corner, corner]);
export type Place = Quad;

type Projection = (point: Point) => Point;
type Row = [number, number, number];
type Matrix = [Row, Row, Row];

/** The homography that takes the unit square to a place. */
export function matrixOf([p, q, r, s]: Place): Matrix {
  const [skewX, skewY] = [p.x - q.x + r.x - s.x, p.y - q.y + r.y - s.y];
  const determinant = (q.x - r.x) * (s.y - r.y) - (s.x - r.x) * (q.y - r.y);
  const g = (skewX * (s.y - r.y) - (s.x - r.x) * skewY) / determinant;
  const h = ((q.x - r.x) * skewY - skewX * (q.y - r.y)) / determinant;
  return [
    [q.x - p.x + g * q.x, s.x - p.x + h * s.x, p.x],
    [q.y - p.y + g * q.y, s.y - p.y + h * s.y, p.y],
    [g, h, 1],
  ];
}

function projection([[a, b, c], [d, e, f], [g, h, i]]: Matrix): Projection {
  return ({ x, y }) => {
    const depth = g * x + h * y + i;
    return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
  };
}

/** From a picture to its photo. */
export function toPhoto(place: Place): Projection {
  return projection(matrixOf(place));
}

/** From a photo to a picture of a part of it. */
export function fromPhoto(place: Place): Projection {
  const [[a, b, c], [d, e, f], [g, h, i]] = matrixOf(place);
  return projection([
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ]);
}

/** The place of a picture once it has been turned. */
export function turnPlace(place: Place, rotation: Rotation): Place {
  return place.map((_, index) => place[(index + 4 - rotation / 90) % 4]) as Place;
}

/** The place of a box that is cut from a picture. */
export function placeOfBox(place: Place, box: Box): Place {
  return cornersOf(box).map(toPhoto(place)) as Place;
}

/** As a share of the photo. */
export function areaOf([p, q, r, s]: Place): number {
  return Math.abs((r.x - p.x) * (s.y - q.y) - (r.y - p.y) * (s.x - q.x)) / 2;
}
