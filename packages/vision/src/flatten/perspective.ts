import type { Crop, Quad, QuestionBox, Size } from '@notebook/domain';
import { boxAround, clamp, cornersOf, fromPhoto, matrixOf, turnPlace, WHOLE_FRAME } from '@notebook/domain';

/** A phone's main camera, as a multiple of the photo's diagonal. */
const FOCAL_LENGTH = 0.65;

/** The page's true shape, at the scale of its nearer side. A tilted page is longer than its sides look. */
export function flatSize(quad: Quad, photo: Size): Size {
  const [[a, b], [d, e], [g, h]] = matrixOf(quad);
  const focalPx = FOCAL_LENGTH * Math.hypot(photo.width, photo.height);
  const width = Math.hypot((a - g / 2) * photo.width, (d - g / 2) * photo.height, g * focalPx);
  const height = Math.hypot((b - h / 2) * photo.width, (e - h / 2) * photo.height, h * focalPx);
  const nearest = Math.min(1 + g / 2, 1 + h / 2, 1 + g + h / 2, 1 + h + g / 2);
  const scale = Math.min(1 / nearest, Math.sqrt((1.25 * photo.width * photo.height) / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Whether the corners run clockwise round a convex figure. */
function isClockwise(quad: Quad, leastArea: number): boolean {
  return quad.every((a, index) => {
    const [b, c] = [quad[(index + 1) % 4]!, quad[(index + 2) % 4]!];
    return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x) > leastArea;
  });
}

/** The corners to flatten by. Corners that are crossed, or that leave out a boxed question, give way to the frame. */
export function quadOfCrop({ corners, rotation, boxes }: Crop): Quad {
  const holds = ({ box }: QuestionBox): boolean => {
    const outline = cornersOf(box).map(fromPhoto(corners)) as Quad;
    const whole = boxAround(outline);
    const inside = boxAround(outline.map(({ x, y }) => ({ x: clamp(x), y: clamp(y) })));
    return isClockwise(outline, 0) && inside.width * inside.height > 0.25 * whole.width * whole.height;
  };
  return turnPlace(isClockwise(corners, 1e-3) && boxes.every(holds) ? corners : WHOLE_FRAME, rotation);
}
