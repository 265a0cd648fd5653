import type { Page } from '../assemble/types.ts';
import { type FlatPage, runsOut } from '../flatten/index.ts';
import { fill } from '../image/raster.ts';
import { centredIn, centreY, grow, type Rect, unite, widthOf } from '../image/rects.ts';
import { without } from '../lists.ts';
import type { Layers, PrintLine } from '../segment/types.ts';

/** A facing page that is wider, as a share of the photo, may be a column that the user meant to have. */
const WIDEST = 0.3;
/** A line that the photo cuts ends within this many characters of its edge. Hanging numbers keep further off. */
const CUT_WITHIN = 0.25;
/** In characters. Stubs are too short to be read as a column, and stand this clear of the page's own print. */
const STUBS = { longest: 5, clearance: 1, offRow: 0.25 };

/** The margins where all the print is stubs, on rows of their own. Numbers and brackets keep to the page's rows. */
function stubMargins(flat: FlatPage, lines: readonly PrintLine[], figures: readonly Rect[], emPx: number): Rect[] {
  const reachPx = STUBS.longest * emPx;
  const isStub = (rect: Rect): boolean => widthOf(rect) < reachPx && runsOut(flat, grow(rect, reachPx - widthOf(rect)));
  const rest = lines.filter((line) => line.spaces.length > 0 || !isStub(line));
  if (rest.length === 0) return [];
  const whole = figures.filter((figure) => !isStub(figure));
  const { left, right } = grow(unite([...rest, ...whole]), STUBS.clearance * emPx);
  const page = { left: 0, top: 0, right: flat.even.width, bottom: flat.even.height };
  const isOnRow = (stub: Rect): boolean =>
    rest.some((line) => Math.abs(centreY(line) - centreY(stub)) < STUBS.offRow * emPx);
  return [
    { ...page, right: left },
    { ...page, left: right },
  ].filter((margin) => {
    const stubs = centredIn(margin, lines);
    return stubs.filter(isOnRow).length <= (2 / 3) * stubs.length;
  });
}

/** Whitens what the photo shows of a facing page, stopping short of the page's own print. */
export function clearFacing(
  flat: FlatPage,
  { blank, textHeightPx }: Layers,
  lines: readonly PrintLine[],
  page: Page,
): void {
  // The page's own figures and tables may reach the photo's edge, so what is written in them shows no cut.
  const lettering = page.figures.flatMap((figure) => centredIn(grow(figure, textHeightPx), lines));
  const cutLines = without(lines, lettering).filter((line) => runsOut(flat, grow(line, CUT_WITHIN * textHeightPx)));
  const isFacing = (rect: Rect): boolean =>
    widthOf(rect) <= WIDEST * blank.width && centredIn(rect, cutLines).length > 1;
  for (const rect of page.facing.filter(isFacing)) {
    const own = grow(unite([...page.rows, ...without(page.figures, centredIn(rect, page.figures))]), textHeightPx);
    const edge = rect.left > 0 ? { left: Math.max(rect.left, own.right) } : { right: Math.min(rect.right, own.left) };
    const strip = { ...rect, ...edge };
    if (widthOf(strip) > 0) fill(blank, strip, 255);
  }
  for (const margin of stubMargins(flat, lines, page.figures, textHeightPx).filter(isFacing)) fill(blank, margin, 255);
}
