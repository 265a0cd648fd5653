import { boxAround, type Quad } from '../geometry.ts';
import { type GreyGrid, quantileOf } from './grid.ts';

export type FrameAdvice = 'too-dark' | 'shaking' | 'too-far';

/** The page is the brightest thing in view, so a dark desk does not make a frame dark. */
const LEAST_PAPER_BRIGHTNESS = 80;
/** How far the picture may move from one grid to the next. */
const MAX_SHIFT_CELLS = 2;
const NOISE_LEVELS = 6;
/** A page fills the frame once it spans this share of its width or of its height. */
const LEAST_SPAN = 0.65;

const brightnessQuantile = ({ data }: GreyGrid, share: number): number =>
  quantileOf(data.length, share, (at) => data[at]!);

/** The one thing that would most improve the shot, if any. */
export function adviseOnFrame(grid: GreyGrid, previousGrid: GreyGrid | null, quad: Quad | null): FrameAdvice | null {
  if (brightnessQuantile(grid, 0.95) < LEAST_PAPER_BRIGHTNESS) return 'too-dark';
  if (previousGrid && hasMoved(grid, previousGrid)) return 'shaking';
  const span = quad && boxAround(quad);
  return span && Math.max(span.width, span.height) < LEAST_SPAN ? 'too-far' : null;
}

/**
 * Holds the change between two grids against the change that a shift of one cell would make. Blocks of cells are
 * compared, since fine print flickers at the slightest tremor, and a change of exposure is divided out.
 */
function hasMoved(grid: GreyGrid, previous: GreyGrid): boolean {
  const { width, height } = grid;
  if (previous.width !== width || previous.height !== height) return false;
  const gain = (brightnessQuantile(grid, 0.75) + 1) / (brightnessQuantile(previous, 0.75) + 1);
  const blockAt = ({ data }: GreyGrid, at: number): number => {
    let sum = 0;
    for (let row = at; row < at + 4 * width; row += width) {
      sum += data[row]! + data[row + 1]! + data[row + 2]! + data[row + 3]!;
    }
    return sum / 16;
  };
  let [change, changePerCell, changedBlocks] = [0, 0, 0];
  for (let y = 0; y < height - 5; y += 5) {
    for (let at = y * width; at < (y + 1) * width - 5; at += 5) {
      const here = blockAt(grid, at);
      const difference = Math.abs(here - gain * blockAt(previous, at));
      change += difference;
      changePerCell += (Math.abs(here - blockAt(grid, at + 1)) + Math.abs(here - blockAt(grid, at + width))) / 2;
      if (difference > NOISE_LEVELS) changedBlocks++;
    }
  }
  return changedBlocks > 10 && change > MAX_SHIFT_CELLS * changePerCell;
}
