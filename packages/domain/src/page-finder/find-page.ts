import { clamp, type Point, type Quad, type Size } from '../geometry.ts';
import { findEdgePoints } from './edges.ts';
import { type GreyGrid, withoutMarks } from './grid.ts';
import { findEdges } from './lines.ts';
import { findOutlines } from './outlines.ts';
import { cutsOffWriting, cutsWritingWhenFramed } from './writing.ts';

const MAX_OUTLINES_CHECKED = 8;
/** In cells. A photo's own dark border makes an edge this near the frame, and writing may run right up to it. */
const BORDER = 2.5;

/** The page's corners, or null when it is safer to keep the whole frame. */
export function findPage(grid: GreyGrid): Quad | null {
  const surface = withoutMarks(grid);
  const isInside = ({ x, y }: Point): boolean => Math.min(x, y, grid.width - x, grid.height - y) > BORDER;
  const edges = findEdges(findEdgePoints(surface), grid).filter(({ points }) => points.some(isInside));
  const outline = findOutlines(edges, grid)
    .slice(0, MAX_OUTLINES_CHECKED)
    .find((candidate) => !cutsOffWriting(candidate, grid, surface) && !cutsWritingWhenFramed(candidate, grid, surface));
  return outline?.sides.some((side) => side.beyond !== 'frame') ? toShares(outline.corners, grid) : null;
}

/** Starts at the left end of the side that runs most nearly left to right. */
function toShares(corners: Quad, { width, height }: Size): Quad {
  const rightward = corners.map((from, index) => {
    const to = corners[(index + 1) % 4]!;
    return (to.x - from.x) / Math.hypot(to.x - from.x, to.y - from.y);
  });
  const first = rightward.indexOf(Math.max(...rightward));
  return corners.map((_, index) => {
    const { x, y } = corners[(first + index) % 4]!;
    return { x: clamp(x / width), y: clamp(y / height) };
  }) as Quad;
}
