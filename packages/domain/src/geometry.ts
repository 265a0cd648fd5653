import { z } from 'zod';

const share = z.number().min(0).max(1);

/** Positions are shares of an image's width and height, from its top left. */
export const pointSchema = z.object({ x: share, y: share });
export type Point = z.infer<typeof pointSchema>;

export const boxSchema = z.object({ x: share, y: share, width: share.positive(), height: share.positive() });
export type Box = z.infer<typeof boxSchema>;

/** A page's corners, clockwise from the top left. */
export const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Quad = z.infer<typeof quadSchema>;

/** Degrees, clockwise. */
export const rotationSchema = z.literal([0, 90, 180, 270]);
export type Rotation = z.infer<typeof rotationSchema>;

/** Pixels. */
export const sizeSchema = z.object({ width: z.int().positive(), height: z.int().positive() });
export type Size = z.infer<typeof sizeSchema>;

export const WHOLE_BOX: Box = { x: 0, y: 0, width: 1, height: 1 };
export const WHOLE_FRAME: Quad = cornersOf(WHOLE_BOX);

export function clamp(value: number, min = 0, max = 1): number {
  return Math.min(max, Math.max(min, value));
}

export function cornersOf({ x, y, width, height }: Box): Quad {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function boxAround(points: readonly Point[]): Box {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** What a picture cut at `frame` shows of a box, in shares of that picture. */
export function boxWithin(frame: Box, box: Box): Box | null {
  const shown = boxAround(
    cornersOf(box).map(({ x, y }) => ({
      x: clamp((x - frame.x) / frame.width),
      y: clamp((y - frame.y) / frame.height),
    })),
  );
  return shown.width > 0 && shown.height > 0 ? shown : null;
}

export function addRotation(rotation: Rotation, degrees: number): Rotation {
  return ((((rotation + degrees) % 360) + 360) % 360) as Rotation;
}

export function rotateSize(size: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** Where a point lies once its image has been turned. */
export function rotatePoint({ x, y }: Point, rotation: Rotation): Point {
  if (rotation === 90) return { x: 1 - y, y: x };
  if (rotation === 180) return { x: 1 - x, y: 1 - y };
  if (rotation === 270) return { x: y, y: 1 - x };
  return { x, y };
}

export function rotateBox(box: Box, rotation: Rotation): Box {
  return boxAround(cornersOf(box).map(({ x, y }) => rotatePoint({ x: clamp(x), y: clamp(y) }, rotation)));
}
