import { z } from 'zod';
import { MAX } from '../bounds.ts';
import { clamp, type Point, pointSchema, type Size } from '../geometry.ts';
import { areaOf, fromPhoto, type Place, toPhoto } from '../places.ts';

const MAX_RADIUS = 0.5;

/** A touch-up laid over a blank image: `erase` paints paper, `restore` shows the original. Later strokes cover earlier ones. */
export const brushStrokeSchema = z.object({
  tool: z.enum(['erase', 'restore']),
  /** A share of the image's width. */
  radius: z.number().positive().max(MAX_RADIUS),
  points: z.array(pointSchema).min(1).max(MAX.brushStrokePoints),
});
export type BrushStroke = z.infer<typeof brushStrokeSchema>;

export const brushStrokesSchema = z.array(brushStrokeSchema).max(MAX.brushStrokes);

/** A picture that strokes lie on. */
export interface Canvas {
  place: Place | null;
  size: Size;
}

/** The stretches of a stroke that show, each with the point before and after it. */
function visibleRuns(points: Point[]): Point[][] {
  const shows = (a: Point, b = a): boolean =>
    Math.max(a.x, b.x) >= 0 && Math.min(a.x, b.x) <= 1 && Math.max(a.y, b.y) >= 0 && Math.min(a.y, b.y) <= 1;
  const runs: Point[][] = [];
  points.forEach((point, index) => {
    const inside = { x: clamp(point.x), y: clamp(point.y) };
    if (index > 0 && shows(point, points[index - 1])) runs.at(-1)!.push(inside);
    else if (shows(point, points[index + 1])) runs.push([inside]);
  });
  return runs;
}

/** The same strokes on another picture of the same photo. Pictures whose place is not known are taken to be alike. */
export function moveStrokes(strokes: BrushStroke[], from: Canvas, to: Canvas): BrushStroke[] {
  if (!from.place || !to.place || JSON.stringify(from.place) === JSON.stringify(to.place)) return strokes;
  const [out, back] = [toPhoto(from.place), fromPhoto(to.place)];
  const widthOnPhoto = (place: Place, { width, height }: Size): number => Math.sqrt((areaOf(place) * width) / height);
  const scale = widthOnPhoto(from.place, from.size) / widthOnPhoto(to.place, to.size);
  const moved = strokes.flatMap(({ tool, radius, points }) =>
    visibleRuns(points.map(out).map(back)).map((run) => ({
      tool,
      radius: Math.min(radius * scale, MAX_RADIUS),
      points: run,
    })),
  );
  return moved.slice(-MAX.brushStrokes);
}
