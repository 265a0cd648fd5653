import {
  addRotation,
  type Box,
  boxAround,
  type Crop,
  clamp,
  cornersOf,
  type Point,
  type Quad,
  type Rotation,
  rotateBox,
  rotatePoint,
  WHOLE_FRAME,
} from '@notebook/domain';
import { boxOn, clampPoint, distance, type Frame, pointOn } from '../../gestures/frame.ts';

/** Half of a 48-point target. */
const HANDLE_REACH = 24;
/** A drag that starts on a box's rim draws its neighbour, since questions follow each other closely. */
const RIM = 6;
/** Anything smaller, in points, was a slip of the finger. */
const LEAST_BOX = { width: 16, height: 8 };
const BOTTOM_RIGHT = 2;

export type CropTask = 'boxes' | 'corners';

/** What a finger has taken hold of. */
export type Grip =
  | { kind: 'page-corner'; corner: number }
  | { kind: 'box-corner'; id: string; corner: number }
  | { kind: 'box'; id: string }
  | { kind: 'new-box'; id: string };

export interface Handle {
  grip: Grip;
  point: Point;
}

function turned(crop: Crop, by: Rotation): Crop {
  return {
    ...crop,
    corners: crop.corners.map((corner) => rotatePoint(corner, by)) as Quad,
    boxes: crop.boxes.map(({ id, box }) => ({ id, box: rotateBox(box, by) })),
  };
}

/** A crop is stored on the photo as taken, and edited on the photo as turned. */
export function asShown(crop: Crop): Crop {
  return turned(crop, crop.rotation);
}

export function asStored(shown: Crop): Crop {
  return turned(shown, addRotation(0, -shown.rotation));
}

export function isUncropped({ corners }: Crop): boolean {
  return corners.every((corner, at) => distance(corner, WHOLE_FRAME[at]!) === 0);
}

export function pageHandles({ corners }: Crop): Handle[] {
  return corners.map((point, corner) => ({ grip: { kind: 'page-corner', corner }, point }));
}

/** Only the selected box has all four, so that the others' handles never lie where the next box begins. */
export function boxHandles({ boxes }: Crop, selectedId: string | null): Handle[] {
  return boxes.flatMap(({ id, box }) =>
    cornersOf(box)
      .map((point, corner): Handle => ({ grip: { kind: 'box-corner', id, corner }, point }))
      .filter((_, corner) => id === selectedId || corner === BOTTOM_RIGHT),
  );
}

/** The nearest handle in reach, or else the smallest box under the finger. */
export function gripAt(at: Point, frame: Frame, boxes: Crop['boxes'], handles: readonly Handle[]): Grip | null {
  const [nearest] = handles
    .map(({ grip, point }) => ({ grip, gap: distance(at, pointOn(frame, point)) }))
    .sort((a, b) => a.gap - b.gap);
  if (nearest && nearest.gap <= HANDLE_REACH) return nearest.grip;
  const [smallest] = boxes
    .filter(({ box }) => {
      const { x, y, width, height } = boxOn(frame, box);
      const rim = Math.min(RIM, height / 4);
      return at.x > x + rim && at.x < x + width - rim && at.y > y + rim && at.y < y + height - rim;
    })
    .sort((a, b) => a.box.width * a.box.height - b.box.width * b.box.height);
  return smallest ? { kind: 'box', id: smallest.id } : null;
}

/** Convex, clockwise, and with no corner pinched flat. */
export function isPageShaped(quad: Quad): boolean {
  return quad.every((a, index) => {
    const [b, c] = [quad[(index + 1) % 4]!, quad[(index + 2) % 4]!];
    return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x) > 0.005;
  });
}

/**
 * The crop once a grip has been dragged between two shares of the photo; null where that would leave no usable page
 * or box. A handle moves by as much as the finger does, so it does not jump under it.
 */
export function dragged(crop: Crop, grip: Grip, from: Point, to: Point, frame: Frame): Crop | null {
  const shifted = ({ x, y }: Point): Point => ({ x: x + to.x - from.x, y: y + to.y - from.y });
  if (grip.kind === 'page-corner') {
    const corners = crop.corners.map((point, at) => (at === grip.corner ? clampPoint(shifted(point)) : point)) as Quad;
    return isPageShaped(corners) ? { ...crop, corners } : null;
  }

  const spanning = (a: Point, b: Point): Box | null => {
    const box = boxAround([clampPoint(a), clampPoint(b)]);
    const { width, height } = boxOn(frame, box);
    return width >= LEAST_BOX.width && height >= LEAST_BOX.height ? box : null;
  };
  if (grip.kind === 'new-box') {
    const box = spanning(from, to);
    return box && { ...crop, boxes: [...crop.boxes, { id: grip.id, box }] };
  }

  const before = crop.boxes.find(({ id }) => id === grip.id)!.box;
  const corners = cornersOf(before);
  const { x, y } = shifted(before);
  const box =
    grip.kind === 'box'
      ? { ...before, x: clamp(x, 0, 1 - before.width), y: clamp(y, 0, 1 - before.height) }
      : spanning(corners[(grip.corner + 2) % 4]!, shifted(corners[grip.corner]!));
  return box && { ...crop, boxes: crop.boxes.map((each) => (each.id === grip.id ? { id: grip.id, box } : each)) };
}
