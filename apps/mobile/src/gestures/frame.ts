import { type Box, clamp, type Point, type Size } from '@notebook/domain';

/** Where an image lies on its stage, in points. */
export type Frame = Box;

/** The image is enlarged by `scale`, with its share `anchor` held under the stage's point `at`. */
export interface Zoom {
  scale: number;
  anchor: Point;
  at: Point;
}

export const FITTED: Zoom = { scale: 1, anchor: { x: 0, y: 0 }, at: { x: 0, y: 0 } };

/** An image smaller than its stage is centred, and a larger one cannot be pulled away from the stage's edges. */
export function frameOf(stage: Size, image: Size, margin = 0, { scale, anchor, at }: Zoom = FITTED): Frame {
  const fit = Math.min((stage.width - 2 * margin) / image.width, (stage.height - 2 * margin) / image.height);
  const width = Math.max(1, image.width * fit * scale);
  const height = Math.max(1, image.height * fit * scale);
  const place = (wanted: number, length: number, room: number): number =>
    length <= room - 2 * margin ? (room - length) / 2 : clamp(wanted, room - margin - length, margin);
  return {
    x: place(at.x - anchor.x * width, width, stage.width),
    y: place(at.y - anchor.y * height, height, stage.height),
    width,
    height,
  };
}

/** Under 0 or over 1 beside the image. */
export function shareAt(frame: Frame, { x, y }: Point): Point {
  return { x: (x - frame.x) / frame.width, y: (y - frame.y) / frame.height };
}

export function clampPoint({ x, y }: Point): Point {
  return { x: clamp(x), y: clamp(y) };
}

export function pointOn(frame: Frame, { x, y }: Point): Point {
  return { x: frame.x + x * frame.width, y: frame.y + y * frame.height };
}

export function boxOn(frame: Frame, box: Box): Box {
  return { ...pointOn(frame, box), width: box.width * frame.width, height: box.height * frame.height };
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
