import { clamp, type Point, type Quad, type Size } from '../geometry.ts';
import type { Edge, Line } from './lines.ts';

/** A line that may bound the page, which lies on the side that its normal points to. */
export interface Side extends Line {
  /** What lies beyond it. Where the page runs out of the picture, the frame is its side. */
  beyond: 'darker' | 'brighter' | 'frame';
  /** The running total of edge weight, a cell at a time, clockwise round the page. */
  seen: Float32Array;
}

export interface Outline {
  /** In cells. Side `n` runs from corner `n` to the next. */
  corners: [Corner, Corner, Corner, Corner];
  sides: Side[];
  score: number;
}

interface Corner extends Point {
  to: number;
  /** `seen` here, on the side that arrives and on the side that leaves. */
  arriving: number;
  leaving: number;
  /** How plainly the two edges run on past it, each up to 1. A page's own edges end at its corners. */
  arrivingOverrun: number;
  leavingOverrun: number;
}

const BRIGHTER_DESK_WEIGHT = 0.8;
const FRAME_CLARITY = 0.4;
const LEAST_SIDE_CLARITY = 0.2;
/** Faint edges make a page only if they close round it: one or two of them may be no more than shading. */
const LEAST_OPEN_CLARITY = 0.72;
const CLOSED_BONUS = 0.06;
const LEAST_AREA = 0.05;
const OVERRUN_CELLS = 10;
const MAX_CORNER_COSINE = Math.cos((50 * Math.PI) / 180);
/** How far outside the frame a cut-off corner may lie, as a share of the frame. */
const MAX_OVERHANG = 0.12;

/** Every four-sided figure that the edges and the frame make, likeliest page first. */
export function findOutlines(edges: readonly Edge[], size: Size): Outline[] {
  const sides = sidesOf(edges, size);
  const corners = sides.map((from) => sides.map((to, index) => cornerOf(from, to, index, size)));
  const onward = corners.map((row) => row.filter((corner) => corner !== null));
  const shortest = 0.15 * Math.min(size.width, size.height);
  const clarityOf = (from: Corner, to: Corner): number => {
    const side = sides[from.to]!;
    const length = (to.x - from.x) * side.ny - (to.y - from.y) * side.nx;
    if (length < shortest) return 0;
    return side.beyond === 'frame' ? FRAME_CLARITY : (to.arriving - from.leaving) / length;
  };

  const outlineOf = (quad: Outline['corners']): Outline | null => {
    let [clarity, overrun, framed] = [0, 0, 0];
    for (let index = 0; index < 4; index++) {
      const corner = quad[index]!;
      clarity += clarityOf(corner, quad[(index + 1) % 4]!) / 4;
      overrun += corner.arrivingOverrun + corner.leavingOverrun;
      if (sides[corner.to]!.beyond === 'frame') framed++;
    }
    const area = areaOf(quad) / (size.width * size.height);
    const isVague = framed > 0 && 4 * clarity + 1e-6 < framed * FRAME_CLARITY + (4 - framed) * LEAST_OPEN_CLARITY;
    if (area < LEAST_AREA || isVague) return null;
    const score = clarity - 0.1 * overrun + 0.03 * Math.log(area) + (framed ? 0 : CLOSED_BONUS);
    return { corners: quad, sides: quad.map((corner) => sides[corner.to]!), score };
  };

  const outlines: Outline[] = [];
  for (let first = 0; first < sides.length; first++) {
    for (const a of onward[first]!) {
      if (a.to < first) continue;
      for (const b of onward[a.to]!) {
        if (b.to <= first || clarityOf(a, b) < LEAST_SIDE_CLARITY) continue;
        for (const c of onward[b.to]!) {
          const d = corners[c.to]![first];
          if (!d || c.to < first || clarityOf(b, c) < LEAST_SIDE_CLARITY) continue;
          if (clarityOf(c, d) < LEAST_SIDE_CLARITY || clarityOf(d, a) < LEAST_SIDE_CLARITY) continue;
          const outline = outlineOf([a, b, c, d]);
          if (outline) outlines.push(outline);
        }
      }
    }
  }
  return outlines.sort((a, b) => b.score - a.score);
}

function areaOf([a, b, c, d]: Quad): number {
  return ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
}

function sidesOf(edges: readonly Edge[], { width, height }: Size): Side[] {
  const zero = Math.ceil(Math.hypot(width, height));
  const sides = edges.flatMap(({ nx, ny, offset, points }): Side[] => {
    const weights = new Float32Array(2 * zero);
    // A slanted edge has fewer points than it has cells of length.
    const spacing = 1 / Math.max(Math.abs(nx), Math.abs(ny));
    for (const point of points) weights[Math.floor(point.x * ny - point.y * nx + zero)] = point.weight * spacing;
    const [forward, backward] = [new Float32Array(2 * zero + 1), new Float32Array(2 * zero + 1)];
    for (let at = 0; at < 2 * zero; at++) {
      forward[at + 1] = forward[at]! + weights[at]!;
      backward[at + 1] = backward[at]! + BRIGHTER_DESK_WEIGHT * weights[2 * zero - 1 - at]!;
    }
    return [
      { nx, ny, offset, beyond: 'darker', seen: forward },
      { nx: -nx, ny: -ny, offset: -offset, beyond: 'brighter', seen: backward },
    ];
  });
  const frame = { beyond: 'frame', seen: new Float32Array(1) } as const;
  return sides.concat(
    { nx: 0, ny: 1, offset: 0, ...frame },
    { nx: -1, ny: 0, offset: -width, ...frame },
    { nx: 0, ny: -1, offset: -height, ...frame },
    { nx: 1, ny: 0, offset: 0, ...frame },
  );
}

function cornerOf(from: Side, to: Side, index: number, { width, height }: Size): Corner | null {
  const turn = from.nx * to.ny - from.ny * to.nx;
  if (turn <= 0 || Math.abs(from.nx * to.nx + from.ny * to.ny) > MAX_CORNER_COSINE) return null;
  const x = (from.offset * to.ny - to.offset * from.ny) / turn;
  const y = (to.offset * from.nx - from.offset * to.nx) / turn;
  if (Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) > 0.5 + MAX_OVERHANG) return null;
  const seenAt = ({ nx, ny, seen }: Side, past: number): number =>
    seen[clamp(Math.round(x * ny - y * nx + (seen.length - 1) / 2 + past), 0, seen.length - 1)]!;
  return {
    x,
    y,
    to: index,
    arriving: seenAt(from, 0),
    leaving: seenAt(to, 0),
    arrivingOverrun: (seenAt(from, 2 + OVERRUN_CELLS) - seenAt(from, 2)) / OVERRUN_CELLS,
    leavingOverrun: (seenAt(to, -2) - seenAt(to, -2 - OVERRUN_CELLS)) / OVERRUN_CELLS,
  };
}
