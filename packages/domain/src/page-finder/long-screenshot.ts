import type { Box, Size } from '../geometry.ts';
import type { GreyGrid } from './grid.ts';

/** Lengths are in widths of the image. The tallest phone screens are 2.33 long, and A4 is 1.41. */
const LONGEST_PAGE = 2.5;
const PAGE = Math.SQRT2;
/** So a page's short side is its screenshot's, and it is never refused as too small. */
const SHORTEST_PAGE = 1;
/** How far from an even division a cut may move to reach a gap. */
const REACH = 0.25;
/** A smaller step in brightness between neighbouring cells is paper, shading or noise. */
const INK_STEP = 12;

export function isLongScreenshot({ width, height }: Size): boolean {
  return height > LONGEST_PAGE * width;
}

function edgesPerRow({ data, width, height }: GreyGrid): number[] {
  return Array.from({ length: height }, (_, y) => {
    let edges = 0;
    for (let at = y * width + 1; at < (y + 1) * width; at++) {
      if (Math.abs(data[at]! - data[at - 1]!) > INK_STEP) edges += 1;
    }
    return edges;
  });
}

/** The middle of the tallest run of the emptiest rows. They need not be white, nor free of a frame's sides. */
function widestGap(grid: GreyGrid): number {
  const rows = edgesPerRow(grid);
  const emptiest = Math.min(...rows);
  let widest = { end: 0, rows: 0 };
  let run = 0;
  for (const [y, edges] of rows.entries()) {
    run = edges === emptiest ? run + 1 : 0;
    if (run > widest.rows) widest = { end: y + 1, rows: run };
  }
  return (widest.end - widest.rows / 2) / rows.length;
}

/** Divides a long screenshot into pages of about A4's shape, between its lines. `gridOf` shows a part of it. */
export async function pagesOfScreenshot(size: Size, gridOf: (band: Box) => Promise<GreyGrid>): Promise<Box[]> {
  const length = size.height / size.width;
  const between = (top: number, bottom: number): Box => ({
    x: 0,
    y: top / length,
    width: 1,
    height: (bottom - top) / length,
  });
  const pages: Box[] = [];
  let top = 0;
  while (length - top > 2 * SHORTEST_PAGE + REACH) {
    const even = top + (length - top) / Math.round((length - top) / PAGE);
    const from = Math.max(even - REACH, top + SHORTEST_PAGE);
    const to = Math.min(even + REACH, length - SHORTEST_PAGE);
    const cut = from + (to - from) * widestGap(await gridOf(between(from, to)));
    pages.push(between(top, cut));
    top = cut;
  }
  return [...pages, between(top, length)];
}
