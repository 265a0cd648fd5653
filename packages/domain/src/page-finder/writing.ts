import { clamp, type Point } from '../geometry.ts';
import type { GreyGrid } from './grid.ts';
import type { Outline } from './outlines.ts';

/** A cell is written on when it is this much darker than the surface around it. */
const INK_CONTRAST = 0.1;
const LEAST_INK_STEP = 12;
/** The share of inked cells above which a strip holds writing and not just specks. */
const WRITTEN_SHARE = 0.06;
const STRIP_CELLS = 8;
const STRIP_DEPTHS = [2, 10, 18, 26];
/** With more of the page's light than this, what lies beyond a side may be the page too. */
const DEEPEST_SHADOW = { usual: 0.4, pastCorners: 0.8 };
const MAX_OVERRUN = 0.9;

interface Strip {
  brightness: number;
  inked: number;
}

/**
 * Whether writing goes on beyond one of the outline's sides. That side is then a shadow, a fold or a printed
 * panel, and cropping there would lose text.
 */
export function cutsOffWriting({ corners, sides }: Outline, grid: GreyGrid, surface: GreyGrid): boolean {
  const isPaleSheet = sides.every((side) => side.beyond === 'darker');
  const isInView = ({ x, y }: Point): boolean => Math.min(x, y, grid.width - x, grid.height - y) > 4;
  return sides.some((side, index) => {
    const [from, to] = [corners[index]!, corners[(index + 1) % 4]!];
    // Where a pale sheet is seen to end at both corners, marks on darker ground are the desk's or another sheet's.
    const ends = isInView(from) && isInView(to) && from.arrivingOverrun + to.leavingOverrun < MAX_OVERRUN;
    if (side.beyond === 'frame') return false;
    const strip = (depth: number): Strip => measureStrip(from, to, [depth, depth + STRIP_CELLS], grid, surface);
    const darkest = DEEPEST_SHADOW[isPaleSheet && ends ? 'pastCorners' : 'usual'] * strip(-2 - STRIP_CELLS).brightness;
    return STRIP_DEPTHS.map(strip).some(({ brightness, inked }) => brightness > darkest && inked > WRITTEN_SHARE);
  });
}

/** Whether a side runs through writing once a corner that lies outside the frame has been pulled into it. */
export function cutsWritingWhenFramed({ corners }: Outline, grid: GreyGrid, surface: GreyGrid): boolean {
  const framed = corners.map(({ x, y }) => ({ x: clamp(x, 0, grid.width), y: clamp(y, 0, grid.height) }));
  const isMoved = framed.map(({ x, y }, index) => Math.hypot(x - corners[index]!.x, y - corners[index]!.y) > 3);
  return framed.some((from, index) => {
    const next = (index + 1) % 4;
    return (
      (isMoved[index] || isMoved[next]) &&
      measureStrip(from, framed[next]!, [0, 2], grid, surface).inked > WRITTEN_SHARE / 4
    );
  });
}

/** The band that lies between two depths outside a clockwise side. */
function measureStrip(from: Point, to: Point, [near, far]: [number, number], grid: GreyGrid, surface: GreyGrid): Strip {
  const { data, width, height } = grid;
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  let [cells, brightness, inked] = [0, 0, 0];
  for (let out = near; out < far; out++) {
    for (let along = 3 + (out & 1); along < length - 3; along += 2) {
      const x = from.x + along * dx + out * dy;
      const y = from.y + along * dy - out * dx;
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const at = (y | 0) * width + (x | 0);
      const around = surface.data[at]!;
      cells++;
      brightness += around;
      if (around - data[at]! > LEAST_INK_STEP && around - data[at]! > INK_CONTRAST * around) inked++;
    }
  }
  return { brightness: brightness / Math.max(cells, 1), inked: inked / Math.max(cells, length) };
}
