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

/** Sums a grid of slopes along its rows, a character at a time. Past the page, lines run straight on. */
function dropOf(grid: Float64Array, across: number, down: number, { width, height }: Size): Drop {
  const [rows, steps] = [down + 1, 2 * Math.ceil(width / 2)];
  const totals = new Float64Array((steps + 1) * rows);
  for (let at = 0; at < steps * rows; at++) {
    const place = ((Math.floor(at / rows) + 0.5) * across) / steps;
    const [cell, past] = [Math.floor(place) * rows + (at % rows), place % 1];
    totals[at + rows] = totals[at]! + ((grid[cell]! * (1 - past) + grid[cell + rows]! * past) * width) / steps;
  }
  const middles = totals.slice((steps / 2) * rows);
  const drops = totals.map((total, at) => total - middles[at % rows]!);
  return (x, y) => {
    const step = Math.max(0, Math.min(steps - 1, ((x * steps) / width) | 0));
    const row = Math.max(0, Math.min(down - 1, ((y * down) / height) | 0));
    const at = step * rows + row;
    const past = (x * steps) / width - step;
    const above = drops[at]! + (drops[at + rows]! - drops[at]!) * past;
    const below = drops[at + 1]! + (drops[at + 1 + rows]! - drops[at + 1]!) * past;
    return above + (below - above) * ((y * down) / height - row);
  };
}

/** The surface that a drop is fitted to, and its slope where nothing says otherwise. */
export type Surface = Size & Stiffness & { expected: number };

/** Least squares, in which a slope that strays from the drop `soFar` by more than `tolerance` has little say. */
export function fitDrop(slopes: readonly Slope[], surface: Surface, soFar: Drop, tolerance: number): Drop {
  const across = clamp(Math.round(surface.width / surface.cell.width), 1, MOST_CELLS.across);
  const down = clamp(Math.round(surface.height / surface.cell.height), 1, MOST_CELLS.down);
  const [wide, high, rows] = [surface.width / across, surface.height / down, down + 1];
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
    ask(surface.tilt / count, at, [0], [1], surface.expected);
    if (hasRight) ask(surface.curl / wide / rows, at, [0, rows], [1, -1]);
    if (below > 0) ask(surface.fan / high / (across + 1), at, [0, 1], [1, -1]);
    if (below > 0 && hasRight) ask(surface.twist / wide / high, at, corners, [1, -1, -1, 1]);
    if (below > 1) ask((surface.buckle * wide) / high ** 3, at, [0, 1, 2], [1, -2, 1]);
  }
  for (const { x, y, slope, weight } of slopes) {
    const [column, row] = [clamp(Math.floor(x / wide), 0, across - 1), clamp(Math.floor(y / high), 0, down - 1)];
    const [a, b] = [x / wide - column, y / high - row];
    const stray = (slope - soFar(x + 0.5, y) + soFar(x - 0.5, y)) / tolerance;
    const shares = [(1 - a) * (1 - b), (1 - a) * b, a * (1 - b), a * b];
    ask(weight / (1 + stray * stray), column * rows + row, corners, shares, slope);
  }
  return dropOf(solve(matrix, values, rows + 1), across, down, surface);
}
