import { z } from 'zod';
import { MAX } from '../bounds.ts';
import { pointSchema } from '../geometry.ts';

/** A touch-up laid over a blank image: `erase` paints paper, `restore` shows the original. Later strokes cover earlier ones. */
export const brushStrokeSchema = z.object({
  tool: z.enum(['erase', 'restore']),
  /** A share of the image's width. */
  radius: z.number().positive().max(0.5),
  points: z.array(pointSchema).min(1).max(MAX.brushStrokePoints),
});
export type BrushStroke = z.infer<typeof brushStrokeSchema>;

export const brushStrokesSchema = z.array(brushStrokeSchema).max(MAX.brushStrokes);
