import {
  addRotation,
  type BrushStroke,
  MAX,
  type Point,
  type Rotation,
  rotatePoint,
  rotateSize,
  type Size,
} from '@notebook/domain';

export interface History {
  strokes: readonly BrushStroke[];
  redoable: readonly BrushStroke[];
}

/** A line drawn on the picture as shown, as a stroke on the image as stored. `width` and `shown` are in points. */
export function brushStroke(
  line: readonly Point[],
  { tool, width }: { tool: BrushStroke['tool']; width: number },
  shown: Size,
  rotation: Rotation,
): BrushStroke {
  return {
    tool,
    radius: Math.min(0.5, width / 2 / rotateSize(shown, rotation).width),
    points: line.map((point) => rotatePoint(point, addRotation(0, -rotation))),
  };
}

export function drawn(history: History, stroke: BrushStroke): History {
  return history.strokes.length < MAX.brushStrokes ? { strokes: [...history.strokes, stroke], redoable: [] } : history;
}

export function undone({ strokes, redoable }: History): History {
  return { strokes: strokes.slice(0, -1), redoable: [...redoable, ...strokes.slice(-1)] };
}

export function redone({ strokes, redoable }: History): History {
  return { strokes: [...strokes, ...redoable.slice(-1)], redoable: redoable.slice(0, -1) };
}
