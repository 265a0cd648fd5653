import type { Point } from '../geometry.ts';
import type { GreyGrid } from './grid.ts';
import type { Outline, Side } from './outlines.ts';

/** A cell is written on when it is this much darker than the surface around it. */
const INK_CONTRAST = 0.1;
const LEAST_INK_STEP = 12;
/** The share of inked cells above which a strip holds writing and not just specks. */
const WRITTEN_SHARE = 0.06;
const STRIP_CELLS = 8;

interface Strip {
  brightness: number;
  inked: number;
}

/**
 * Whether writing goes on beyond one of the outline's sides. That side is then a shadow, a fold or a printed
 * panel, and cropping there would lose text.
 */
export function cutsOffWriting({ corners, sides, clarity }: Outline, grid: GreyGrid, surface: GreyGrid): boolean {
  // Round a sheet that stands out on all four sides, only a surface about as pale as the sheet can be more of it.
  const isSheet = sides.every((side) => side.beyond !== 'frame') && clarity > 0.5;
  const written = sides.filter((side, index) => {
    if (side.beyond === 'frame') return false;
    const strip = (depth: number): Strip =>
      measureStrip(side, corners[index]!, corners[(index + 1) % 4]!, depth, grid, surface);
    const palest = (isSheet ? 0.75 : 0.4) * strip(-2 - STRIP_CELLS).brightness;
    return (isSheet ? [2, 10] : [2, 10, 18, 26, 34])
      .map(strip)
      .some(({ brightness, inked }) => brightness > palest && inked > WRITTEN_SHARE);
  });
  const isPale = sides.filter((side) => side.beyond === 'darker').length >= 3;
  return written.length > (isSheet && isPale ? 2 : 0);
}

function measureStrip(side: Side, from: Point, to: Point, depth: number, grid: GreyGrid, surface: GreyGrid): Strip {
  const { data, width, height } = grid;
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  let [cells, brightness, inked] = [0, 0, 0];
  for (let out = depth; out < depth + STRIP_CELLS; out++) {
    for (let along = 3 + (out & 1); along < length - 3; along += 2) {
      const x = from.x + along * side.ny - out * side.nx;
      const y = from.y - along * side.nx - out * side.ny;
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
