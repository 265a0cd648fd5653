import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { bounds } from './geometry.ts';
import type { Glyph, Script } from './glyphs.ts';
import type { Random } from './random.ts';
import { traceScan } from './trace.ts';

const SIDE_PX = 28;
const HEADER_BYTES = 16;
const HEIGHT_EMS = 0.76;
/** One writer in this many is never trained on. */
const LEFT_OUT = 10;

function glyphOf(scan: Uint8Array): Glyph {
  // A higher level keeps a thick pen's loops open, and would break a thin pen's strokes.
  const inked = scan.filter((value) => value > 0);
  const level = Math.max(60, 1.5 * (inked.reduce((total, value) => total + value, 0) / inked.length) - 140);
  const strokes = traceScan((across, down) => {
    const [x, y] = [across * (SIDE_PX - 1), down * (SIDE_PX - 1)];
    const at = Math.floor(y) * SIDE_PX + Math.floor(x);
    const right = x - Math.floor(x);
    const above = scan[at]! + (scan[at + 1]! - scan[at]!) * right;
    const below = scan[at + SIDE_PX]! + (scan[at + SIDE_PX + 1]! - scan[at + SIDE_PX]!) * right;
    return above + (below - above) * (y - Math.floor(y)) > level;
  });
  const box = bounds(strokes);
  const scale = HEIGHT_EMS / box.height;
  return {
    strokes: strokes.map((stroke) => stroke.map(([x, y]) => [(x - box.x) * scale, (y - box.y - box.height) * scale])),
    width: box.width * scale,
    ordered: false,
  };
}

/** Loads QMNIST, and returns a maker of scripts that each hold one real person's digits, thinned to strokes. */
export function loadScannedDigits(dataFolder: string, side: 'training' | 'left-out'): (random: Random) => Script {
  const byWriter = new Map<number, Uint8Array[][]>();
  for (const half of ['train', 'test']) {
    const unpack = (name: string): Buffer =>
      gunzipSync(readFileSync(join(dataFolder, 'ink/qmnist', `${half}-${name}.gz`)));
    const scans = new Uint8Array(unpack('images-idx3-ubyte').subarray(HEADER_BYTES));
    for (const [index, row] of unpack('labels.tsv').toString().trim().split('\n').entries()) {
      const [digit = 0, , writer = 0] = row.split('\t').map(Number);
      if ((writer % LEFT_OUT === 0) !== (side === 'left-out')) continue;
      const digits = byWriter.get(writer) ?? Array.from({ length: 10 }, () => []);
      digits[digit]!.push(scans.subarray(index * SIDE_PX ** 2, (index + 1) * SIDE_PX ** 2));
      byWriter.set(writer, digits);
    }
  }
  const writers = [...byWriter.values()].filter((digits) => digits.every((scans) => scans.length > 0));
  const glyphs = new Map<Uint8Array, Glyph>();
  return (random) => {
    const digits = random.pick(writers);
    return (digit) => {
      if (!/\d/.test(digit)) return undefined;
      const scan = random.pick(digits[Number(digit)]!);
      if (!glyphs.has(scan)) glyphs.set(scan, glyphOf(scan));
      return glyphs.get(scan);
    };
  };
}
