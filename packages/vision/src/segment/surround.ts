import type { FlatPage } from '../flatten/types.ts';
import { blobOf } from '../image/blobs.ts';
import { dilate, forEachBlob } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import { centreY, widthOf } from '../image/rects.ts';
import { percentile } from '../lists.ts';
import type { Layers, Maps } from './types.ts';

const CONTENT = ['printLine', 'writtenLine', 'figure', 'table'] as const;
/** A thing is sure somewhere, and reaches as far as it is possible. */
const [POSSIBLE, SURE] = [90, 200];
const [CUT, WHOLE] = [1, 2];
/** A facing page shows as stubs of lines that run out of the photo, none longer than this share of its width. */
const LONGEST_STUB = 0.2;
/** The page's own things lie on ground whose colours keep nearly the proportions of its paper, even in shadow. */
const MOST_COLOUR_SHIFT = 1.3;
const DEEPEST_SHADOW = 0.35;
/** Across the edge of a sheet, or the fold of a book, the light changes by more than this share. */
const LEAST_STEP = 0.07;
const SHORTEST_EDGE_CELLS = 30;

/** For each cell of the ground, whether it is near a `WHOLE` thing on the page, or one `CUT` by the photo's side. */
function contentOf({ even, toPhoto }: FlatPage, ground: Raster, maps: Maps): Uint8Array {
  const { width, height } = ground;
  const found = new Uint8Array(width * height);
  const printed: number[] = [];
  for (const name of CONTENT) {
    const map = maps[name];
    for (let at = 0; at < map.data.length; at++) {
      if (map.data[at]! < POSSIBLE) continue;
      const row = Math.floor((Math.floor(at / map.width) * height) / map.height);
      const cell = row * width + Math.floor(((at % map.width) * width) / map.width);
      if (!found[cell] && name.endsWith('Line')) printed.push(cell);
      found[cell] = Math.max(found[cell]!, map.data[at]!);
    }
  }
  const colourOf = (cells: readonly number[]): number[] =>
    [0, 1, 2].map(
      (c) =>
        1 +
        percentile(
          cells.map((cell) => ground.data[cell * 3 + c]!),
          0.5,
        ),
    );
  const paper = colourOf(printed);
  const content = new Uint8Array(found.length);
  forEachBlob(found.slice(), width, (cells) => {
    if (cells.every((cell) => found[cell]! < SURE)) return;
    const light = colourOf([...cells]).map((own, c) => own / paper[c]!);
    if (Math.max(...light) > MOST_COLOUR_SHIFT * Math.min(...light) || Math.max(...light) < DEEPEST_SHADOW) return;
    const thing = blobOf(cells, ground);
    const runsOut = [thing.left - 3, thing.right + 3].some((column) => {
      const { x, y } = toPhoto({ x: (column * even.width) / width, y: (centreY(thing) * even.height) / height });
      return Math.min(x, y) < 0 || Math.max(x, y) > 1 || column < 0 || column > width;
    });
    for (const cell of cells) content[cell] = runsOut && widthOf(thing) < LONGEST_STUB * width ? CUT : WHOLE;
  });
  return dilate({ data: content, width, height, channels: 1 }, 2).data;
}

/**
 * For each of `length` places along one side, how many cells deep the page begins: the path that follows the most
 * edge, crosses nothing on the page and leaves nothing whole outside. Where there is no edge it keeps to the side.
 */
function traceEdge(
  ground: Uint8Array,
  content: Uint8Array,
  length: number,
  deepest: number,
  cellAt: (place: number, depth: number) => number,
): number[] {
  const gains = Array.from({ length }, () => new Float32Array(deepest).fill(-Infinity));
  const bestNear = (row: Float32Array, depth: number): number => {
    let best = depth;
    for (let near = Math.max(0, depth - 2); near <= depth + 2 && near < deepest; near++) {
      if (row[near]! > row[best]!) best = near;
    }
    return best;
  };
  for (const [place, row] of gains.entries()) {
    const before = gains[place - 1];
    for (let depth = 0; depth < deepest; depth++) {
      let step = depth ? 0 : LEAST_STEP;
      if (depth) {
        if (content[cellAt(place, depth)] === WHOLE) break;
        if (content[cellAt(place, depth)]) continue;
        const outer = cellAt(place, depth - 1) * 3;
        const inner = cellAt(place, depth + 1) * 3;
        for (let c = 0; c < 3; c++) {
          step = Math.max(step, Math.abs(ground[inner + c]! - ground[outer + c]!) / (ground[inner + c]! + 20));
        }
      }
      // Of two plain edges, the inner one is the page's.
      const gain = Math.min(step / LEAST_STEP - 1, 1 + depth / deepest);
      row[depth] = gain + (before ? before[bestNear(before, depth)]! : 0);
    }
  }
  const most = Math.max(...gains.at(-1)!);
  if (most < SHORTEST_EDGE_CELLS) return [];
  let depth = gains.at(-1)!.indexOf(most);
  const depths = gains.toReversed().map((row) => {
    depth = bestNear(row, depth);
    return depth;
  });
  return depths.reverse();
}

/** A coarse mask of what lies beyond the page: the desk, and a strip of the facing page. */
function findSurround(page: FlatPage, ground: Raster, maps: Maps): Raster {
  const { data, width, height } = ground;
  const content = contentOf(page, ground, maps);
  const beyond = new Uint8Array(content.length);
  const sides: [length: number, across: number, cellAt: (place: number, depth: number) => number][] = [
    [width, height, (x, depth) => depth * width + x],
    [width, height, (x, depth) => (height - 1 - depth) * width + x],
    [height, width, (y, depth) => y * width + depth],
    [height, width, (y, depth) => (y + 1) * width - 1 - depth],
  ];
  for (const [length, across, cellAt] of sides) {
    for (const [place, edge] of traceEdge(data, content, length, across >> 1, cellAt).entries()) {
      for (let depth = 0; edge && depth <= edge + 1; depth++) {
        if (content[cellAt(place, depth)] !== WHOLE) beyond[cellAt(place, depth)] = 1;
      }
    }
  }
  return { data: beyond, width, height, channels: 1 };
}

/** Sets `target` to `value` wherever a coarser mask that covers it is set. */
function fillMasked({ data, width, height, channels }: Raster, mask: Raster, value: number): void {
  const scaled = (cell: number, cells: number, pixels: number): number => Math.round((cell * pixels) / cells);
  for (let row = 0; row < mask.height; row++) {
    const cells = mask.data.subarray(row * mask.width, (row + 1) * mask.width);
    for (let first = cells.indexOf(1), end = 0; first >= 0; first = cells.indexOf(1, end)) {
      end = first;
      while (cells[end]) end++;
      const [left, right] = [scaled(first, mask.width, width), scaled(end, mask.width, width)];
      for (let y = scaled(row, mask.height, height); y < scaled(row + 1, mask.height, height); y++) {
        data.fill(value, (y * width + left) * channels, (y * width + right) * channels);
      }
    }
  }
}

export function clearSurround(page: FlatPage, { blank, print, pupil, marker }: Layers, maps: Maps): void {
  if (!page.ground) return;
  const surround = findSurround(page, page.ground, maps);
  for (const layer of [blank, print, pupil, marker]) fillMasked(layer, surround, 255);
  for (const map of Object.values(maps)) fillMasked(map, surround, 0);
}
