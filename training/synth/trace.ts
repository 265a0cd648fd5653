import { createCanvas } from '@napi-rs/canvas';
import { type Point, type Stroke, smooth } from './geometry.ts';

const EM_PX = 56;
const SIDE_PX = 88;
const BASELINE_PX = 62;
/** Clockwise from north. */
const RING = [-SIDE_PX, 1 - SIDE_PX, 1, SIDE_PX + 1, SIDE_PX, SIDE_PX - 1, -1, -1 - SIDE_PX];
const SIDES_FIRST = [0, 2, 4, 6, 1, 3, 5, 7].map((i) => RING[i]!);
const context = createCanvas(SIDE_PX, SIDE_PX).getContext('2d');

/** Zhang and Suen's test for a pixel that can go without breaking a line. */
function isRemovable(ink: Uint8Array, at: number, pass: number): boolean {
  let neighbours = 0;
  let crossings = 0;
  for (let i = 0; i < 8; i++) {
    neighbours += ink[at + RING[i]!]!;
    if (!ink[at + RING[i]!] && ink[at + RING[(i + 1) % 8]!]) crossings++;
  }
  if (neighbours < 3 || neighbours > 6 || crossings !== 1) return false;
  const side = pass % 2 ? -1 : 1;
  return !(ink[at + side] && ink[at + side * SIDE_PX] && (ink[at - side] || ink[at - side * SIDE_PX]));
}

function thin(ink: Uint8Array, inked: number[]): number[] {
  let left = inked;
  for (let pass = 0, idle = 0; idle < 2; pass++) {
    const removable = left.filter((at) => isRemovable(ink, at, pass));
    for (const at of removable) ink[at] = 0;
    left = left.filter((at) => ink[at]);
    idle = removable.length ? 0 : idle + 1;
  }
  return left;
}

function follow(ink: Uint8Array, skeleton: number[]): number[][] {
  const unvisited = new Set(skeleton);
  const around = (at: number): number[] => SIDES_FIRST.map((step) => at + step).filter((next) => ink[next]);
  const lines: number[][] = [];
  for (const start of [...skeleton.filter((at) => around(at).length === 1), ...skeleton]) {
    if (!unvisited.has(start)) continue;
    const line = around(start)
      .filter((at) => !unvisited.has(at))
      .slice(0, 1);
    for (let at: number | undefined = start; at !== undefined; at = around(at).find((next) => unvisited.has(next))) {
      unvisited.delete(at);
      line.push(at);
    }
    const junction = around(line.at(-1)!).find((at) => !line.slice(-3).includes(at));
    lines.push(junction === undefined ? line : [...line, junction]);
  }
  return lines;
}

/**
 * The centre lines of a font's character, in ems with the baseline at y = 0.
 * They let any pen write a hand-like font, whose own outline a network would learn by heart.
 */
export function traceCharacter(character: string, family: string): Stroke[] {
  context.clearRect(0, 0, SIDE_PX, SIDE_PX);
  context.font = `${EM_PX}px "${family}"`;
  context.fillText(character, 12, BASELINE_PX);
  const { data } = context.getImageData(0, 0, SIDE_PX, SIDE_PX);
  return trace((at) => data[at * 4 + 3]! >= 90);
}

/** The centre lines of a scanned character. `isInk` is asked about points of the unit square. */
export function traceScan(isInk: (x: number, y: number) => boolean): Stroke[] {
  return trace((at) => isInk((at % SIDE_PX) / SIDE_PX, Math.floor(at / SIDE_PX) / SIDE_PX));
}

function trace(isInk: (at: number) => boolean): Stroke[] {
  const ink = new Uint8Array(SIDE_PX * SIDE_PX);
  const inked: number[] = [];
  for (let at = SIDE_PX + 1; at < ink.length - SIDE_PX - 1; at++) {
    if (!isInk(at)) continue;
    ink[at] = 1;
    inked.push(at);
  }
  const toEms = (at: number): Point => [(at % SIDE_PX) / EM_PX, (Math.floor(at / SIDE_PX) - BASELINE_PX) / EM_PX];
  return follow(ink, thin(ink, inked)).map((line) =>
    smooth(line.map(toEms), 3).filter((_, i) => i % 2 === 0 || i === line.length - 1),
  );
}
