import { clamp, type Size } from '@notebook/domain';
import { type Blob, blobOf, forEachPixel, piecesOf } from '../image/blobs.ts';
import { byLeft, centreY, distanceBetween, heightOf, type Rect, unite, widthOf } from '../image/rects.ts';
import { cheapest, splitWhere } from '../lists.ts';
import { type Band, spineAt } from './maps.ts';
import type { Layers, Line } from './types.ts';

/** Distances from a spine, in characters: ink on the line, any part of a character, and a stacked formula. */
const CORE = 0.42;
const BODY = 0.95;
const REACH = 2.6;
/** Ink off the line joins it through a chain of gaps no wider than this, as a numerator does through its bar. */
const GAP = 0.54;
/** In characters: ink that no band runs through is a speck if it is smaller, and a frame or a drawing if taller. */
const SMALLEST = 0.4;
const TALLEST = 1.6;

/** For each cell of a grid over the page, the nearest band and its distance. */
function territoriesOf(bands: readonly Band[], page: Size, cellPx: number) {
  const [columns, rows] = [Math.ceil(page.width / cellPx), Math.ceil(page.height / cellPx)];
  const owners = new Int32Array(columns * rows).fill(-1);
  const distances = new Float32Array(columns * rows).fill(Infinity);
  const cell = (px: number, count: number): number => clamp(Math.floor(px / cellPx), 0, count - 1);
  for (const [owner, { spine, heightPx }] of bands.entries()) {
    const [left, right] = [spine[0]!.x, spine.at(-1)!.x];
    for (let column = cell(left - 1.2 * heightPx, columns); column <= cell(right + 1.2 * heightPx, columns); column++) {
      const x = (column + 0.5) * cellPx;
      const [middle, beyond] = [spineAt(spine, x), Math.max(0, left - x, x - right)];
      for (let row = cell(middle - REACH * heightPx, rows); row <= cell(middle + REACH * heightPx, rows); row++) {
        const at = row * columns + column;
        const distance = Math.max(Math.abs((row + 0.5) * cellPx - middle), beyond) / heightPx;
        if (distance < distances[at]!) [owners[at], distances[at]] = [owner, distance];
      }
    }
  }
  const cellAt = (x: number, y: number): number => ((y / cellPx) | 0) * columns + ((x / cellPx) | 0);
  return { owners, distances, cellAt };
}

/** Gives each blob to the band that runs through it. One that joins two lines, or a line and a drawing, is cut. */
export function gatherLines(bands: Band[], blobs: Blob[], layers: Layers): { lines: Line[]; strays: Blob[] } {
  const { even, textHeightPx } = layers;
  const { cellAt, owners, distances } = territoriesOf(bands, even, Math.max(2, Math.round(textHeightPx / 6)));
  const claims = bands.map(() => ({ held: [] as Blob[], loose: new Set<Blob>() }));
  const strays: Blob[] = [];
  for (const blob of blobs) {
    const approaches = new Map<number, number>();
    forEachPixel(blob, (x, y) => {
      const at = cellAt(x, y);
      if (distances[at]! < (approaches.get(owners[at]!) ?? Infinity)) approaches.set(owners[at]!, distances[at]!);
    });
    const crossed = [...approaches].filter(([, distance]) => distance <= CORE).map(([owner]) => owner);
    const [nearest] = cheapest(approaches, ([, distance]) => distance) ?? [];
    if (nearest === undefined) {
      strays.push(blob);
      continue;
    }
    const { spine, heightPx } = bands[nearest]!;
    const overhangPx = Math.max(spine[0]!.x - blob.left, blob.right - spine.at(-1)!.x);
    const fits = heightOf(blob) <= 2 * REACH * heightPx && overhangPx <= REACH * heightPx;
    if (fits && crossed.length === 0 && heightOf(blob) < TALLEST * textHeightPx) claims[nearest]!.loose.add(blob);
    else if (fits && crossed.length === 1) claims[nearest]!.held.push(blob);
    else {
      const shares = new Map([...crossed, -1].map((owner) => [owner, [] as number[]]));
      forEachPixel(blob, (x, y, at) => {
        const cell = cellAt(x, y);
        ((distances[cell]! <= BODY && shares.get(owners[cell]!)) || shares.get(-1)!).push(at);
      });
      for (const [owner, pixels] of shares) {
        const pieces = pixels.length > 0 ? piecesOf(blobOf(new Int32Array(pixels), blob.source), () => true) : [];
        for (const piece of pieces) (claims[owner]?.held ?? strays).push(piece);
      }
    }
  }
  const lines = claims.flatMap(({ held, loose }, at): Line[] => {
    const { spine, heightPx } = bands[at]!;
    for (const own of held)
      for (const next of loose) if (distanceBetween(own, next) <= GAP * heightPx && loose.delete(next)) held.push(next);
    strays.push(...loose);
    if (held.length === 0) return [];
    const rect = unite(held);
    const inner = spine.filter(({ x }) => x > rect.left && x < rect.right);
    const [first, last] = [rect.left, rect.right].map((x) => ({ x, y: spineAt(spine, x) }));
    return [{ ...rect, blobs: held, spine: [first!, ...inner, last!] }];
  });
  return { lines, strays };
}

/** The network passes over a digit or a sign that stands alone. Ink of a character's size is a line, unless a rule. */
export function loneLines(strays: readonly Blob[], textHeightPx: number): Line[] {
  const emsOf = (blob: Blob): number => Math.max(widthOf(blob), heightOf(blob)) / textHeightPx;
  const small = strays.filter((blob) => emsOf(blob) > SMALLEST && emsOf(blob) < TALLEST);
  small.sort((a, b) => centreY(a) - centreY(b));
  return splitWhere(small, (row, next) => centreY(next) - centreY(row[0]!) > 2 * CORE * textHeightPx)
    .flatMap((row) => splitWhere(row.sort(byLeft), (run, next) => next.left - run.at(-1)!.right > textHeightPx))
    .map((blobs) => levelLine(blobs))
    .filter((line) => widthOf(line) <= textHeightPx || heightOf(line) >= SMALLEST * textHeightPx);
}

export function levelLine(blobs: Blob[], ...others: Rect[]): Line {
  const rect = unite([...blobs, ...others]);
  return { ...rect, blobs, spine: [rect.left, rect.right].map((x) => ({ x, y: centreY(rect) })) };
}
