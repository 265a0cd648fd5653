import { clamp, type Point, type Size } from '@notebook/domain';

const MOST_CELLS = { across: 20, down: 6 };

/** How far the line through a place has dropped since the middle of the page. Lengths are in characters. */
export type Drop = (x: number, y: number) => number;

/** How steep a line was seen to be at a place. */
export interface Slope extends Point {
  slope: number;
  weight: number;
}

/** The size of the cells that slopes are fitted on, and what each kind of change in slope costs, in slopes' weights. */
export interface Stiffness {
  cell: Size;
  /** Any departure from the slope that is expected. */
  tilt: number;
  /** Along a line. */
  curl: number;
  /** From line to line, as in perspective. */
  fan: number;
  /** A curl that changes from line to line, as it does round a book's spine. */
  twist: number;
  /** A fan that is not steady, as where a corner lifts. */
  buckle: number;
}

/** Solves equations in which no unknown meets one more than `band` away. It uses up both arrays. */
function solve(matrix: Float64Array, values: Float64Array, band: number): Float64Array {
  const count = values.length;
  for (let i = 0; i < count; i++) {
    const end = Math.min(count, i + band + 1);
    for (let row = i + 1; row < end; row++) {
      const share = matrix[row * count + i]! / matrix[i * count + i]!;
      for (let k = i; k < end; k++) matrix[row * count + k]! -= share * matrix[i * count + k]!;
      values[row]! -= share * values[i]!;
    }
  }
  for (let i = count - 1; i >= 0; i--) {
    for (let k = i + 1; k < count; k++) values[i]! -= matrix[i * count + k]! * values[k]!;
    values[i]! /= matrix[i * count + i]!;
  }
  return values;
}

/** Sums a grid of slopes along its rows. Past the page, lines run straight on. */
function dropOf(grid: Float64Array, across: number, down: number, { width, height }: Size): Drop {
  const rows = down + 1;
  const totals = new Float64Array(grid.length);
  for (let at = rows; at < grid.length; at++) totals[at] = totals[at - rows]! + (grid[at - rows]! + grid[at]!) / 2;
  const fromLeft = (x: number, row: number): number => {
    const column = clamp(Math.floor((x * across) / width), 0, across - 1);
    const [at, past] = [column * rows + row, (x * across) / width - column];
    const curve = (grid[at + rows]! - grid[at]!) * clamp(past) * (past - clamp(past) / 2);
    return ((totals[at]! + grid[at]! * past + curve) * width) / across;
  };
  const middles = Array.from({ length: rows }, (_, row) => fromLeft(width / 2, row));
  return (x, y) => {
    const row = clamp(Math.floor((y * down) / height), 0, down - 1);
    const past = (y * down) / height - row;
    return (fromLeft(x, row) - middles[row]!) * (1 - past) + (fromLeft(x, row + 1) - middles[row + 1]!) * past;
  };
}

/** The sheet that a drop is fitted to, and its slope where nothing says otherwise. */
export type Sheet = Size & Stiffness & { expected: number };

/** Least squares, in which a slope that strays from the drop `soFar` by more than `tolerance` has little say. */
export function fitDrop(slopes: readonly Slope[], sheet: Sheet, soFar: Drop, tolerance: number): Drop {
  const across = clamp(Math.round(sheet.width / sheet.cell.width), 1, MOST_CELLS.across);
  const down = clamp(Math.round(sheet.height / sheet.cell.height), 1, MOST_CELLS.down);
  const [wide, high, rows] = [sheet.width / across, sheet.height / down, down + 1];
  const count = (across + 1) * rows;
  const [matrix, values, corners] = [new Float64Array(count * count), new Float64Array(count), [0, 1, rows, rows + 1]];
  /** Asks that some slopes of the grid, each times its share, add up to `total`. */
  const ask = (weight: number, first: number, steps: number[], shares: number[], total = 0): void => {
    for (let a = 0; a < steps.length; a++) {
      const at = first + steps[a]!;
      values[at]! += weight * shares[a]! * total;
      for (let b = 0; b < steps.length; b++)
        matrix[at * count + first + steps[b]!]! += weight * shares[a]! * shares[b]!;
    }
  };
  for (let at = 0; at < count; at++) {
    const [hasRight, below] = [at + rows < count, down - (at % rows)];
    ask(sheet.tilt / count, at, [0], [1], sheet.expected);
    if (hasRight) ask(sheet.curl / wide / rows, at, [0, rows], [1, -1]);
    if (below > 0) ask(sheet.fan / high / (across + 1), at, [0, 1], [1, -1]);
    if (below > 0 && hasRight) ask(sheet.twist / wide / high, at, corners, [1, -1, -1, 1]);
    if (below > 1) ask((sheet.buckle * wide) / high ** 3, at, [0, 1, 2], [1, -2, 1]);
  }
  for (const { x, y, slope, weight } of slopes) {
    const [column, row] = [clamp(Math.floor(x / wide), 0, across - 1), clamp(Math.floor(y / high), 0, down - 1)];
    const [a, b] = [x / wide - column, y / high - row];
    const stray = (slope - soFar(x + 0.5, y) + soFar(x - 0.5, y)) / tolerance;
    const shares = [(1 - a) * (1 - b), (1 - a) * b, a * (1 - b), a * b];
    ask(weight / (1 + stray * stray), column * rows + row, corners, shares, slope);
  }
  return dropOf(solve(matrix, values, rows + 1), across, down, sheet);
}
