import type { Size } from '../geometry.ts';
import type { EdgePoint } from './edges.ts';

/** The points where `nx * x + ny * y` equals `offset`. */
export interface Line {
  nx: number;
  ny: number;
  offset: number;
}

/** A straight step in brightness, whose normal points to the brighter side. */
export interface Edge extends Line {
  points: EdgePoint[];
}

const DIRECTIONS = 120;
const DIRECTION_SPREAD = 2;
const OFFSET_STEP = 2;
const MAX_EDGES = 26;
const MAX_PEAKS = 150;
const LEAST_VOTES = 6;
const LEAST_ALIGNMENT = Math.cos(Math.PI / 7);
const COSINES = Array.from({ length: DIRECTIONS }, (_, bin) => Math.cos((2 * Math.PI * bin) / DIRECTIONS));
const SINES = Array.from({ length: DIRECTIONS }, (_, bin) => Math.sin((2 * Math.PI * bin) / DIRECTIONS));

/** A Hough transform in which each point votes only near its own direction. The strongest edges come first. */
export function findEdges(points: readonly EdgePoint[], { width, height }: Size): Edge[] {
  const zero = Math.ceil(Math.hypot(width, height) / OFFSET_STEP) + 4;
  const offsets = 2 * zero + 2;
  const votes = new Float32Array(DIRECTIONS * offsets);
  const facing: EdgePoint[][] = COSINES.map(() => []);
  const strong: number[] = [];
  for (const point of points) {
    const own = Math.round((Math.atan2(point.ny, point.nx) * DIRECTIONS) / (2 * Math.PI)) + DIRECTIONS;
    facing[own % DIRECTIONS]!.push(point);
    for (let turn = -DIRECTION_SPREAD; turn <= DIRECTION_SPREAD; turn++) {
      const bin = (own + turn) % DIRECTIONS;
      const at = bin * offsets + (((COSINES[bin]! * point.x + SINES[bin]! * point.y) / OFFSET_STEP + zero + 0.5) | 0);
      const before = votes[at]!;
      votes[at] = before + point.weight;
      if (before < LEAST_VOTES && votes[at]! >= LEAST_VOTES) strong.push(at);
    }
  }

  // Grain and texture vote for every line alike, so a peak counts by how far it stands above its neighbours.
  const peaks = strong
    .filter((at) => votes[at]! >= votes[at - 1]! && votes[at]! >= votes[at + 1]!)
    .map((at) => ({ at, height: votes[at]! - (votes[at - 3]! + votes[at - 2]! + votes[at + 2]! + votes[at + 3]!) / 3 }))
    .sort((a, b) => b.height - a.height)
    .slice(0, MAX_PEAKS);
  const edges: Edge[] = [];
  const taken = new Set<EdgePoint>();
  for (const { at } of peaks) {
    const bin = Math.floor(at / offsets);
    const rough = { nx: COSINES[bin]!, ny: SINES[bin]!, offset: ((at % offsets) - zero) * OFFSET_STEP };
    const voters = pointsNear(rough, facing, bin, DIRECTION_SPREAD, 1.5).filter((point) => !taken.has(point));
    if (voters.reduce((sum, point) => sum + point.weight, 0) < 0.7 * votes[at]!) continue;
    let edge = fitEdge(voters, rough);
    for (const reach of [1.5, 1.5]) edge = fitEdge(pointsNear(edge, facing, bin, 8, reach), edge);
    for (const point of edge.points) taken.add(point);
    edges.push(edge);
    if (edges.length === MAX_EDGES) break;
  }
  return edges;
}

function pointsNear(line: Line, facing: EdgePoint[][], bin: number, spread: number, reach: number): EdgePoint[] {
  const { nx, ny, offset } = line;
  const near: EdgePoint[] = [];
  for (let turn = -spread; turn <= spread; turn++) {
    const points = facing[(bin + turn + DIRECTIONS) % DIRECTIONS]!;
    for (let i = 0; i < points.length; i++) {
      const point = points[i]!;
      const distance = nx * point.x + ny * point.y - offset;
      if (distance < reach && distance > -reach && nx * point.nx + ny * point.ny > LEAST_ALIGNMENT) near.push(point);
    }
  }
  return near;
}

/** Total least squares, facing the way that `guess` does. */
function fitEdge(points: EdgePoint[], guess: Line): Edge {
  if (points.length < 3) return { ...guess, points };
  let [total, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const { x, y, weight } of points) {
    total += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
  }
  const [x, y] = [sumX / total, sumY / total];
  const angle = Math.atan2(2 * (sumXY - x * sumY), sumXX - x * sumX - (sumYY - y * sumY)) / 2;
  const sign = Math.cos(angle) * guess.ny - Math.sin(angle) * guess.nx < 0 ? -1 : 1;
  const [nx, ny] = [-sign * Math.sin(angle), sign * Math.cos(angle)];
  return { nx, ny, offset: nx * x + ny * y, points };
}
