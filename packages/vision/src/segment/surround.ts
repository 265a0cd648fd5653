import { type FlatPage, runsOut } from '../flatten/index.ts';
import { groupsIn } from '../image/blobs.ts';
import { dilate, erode } from '../image/morphology.ts';
import { cut, fill, type Raster } from '../image/raster.ts';
import { centredIn, grow, heightOf, type Rect, toBox, toRect, unite, wholeRect, widthOf } from '../image/rects.ts';
import { sum, without } from '../lists.ts';
import { findPatches } from './maps.ts';
import type { Layers, Maps } from './types.ts';

const CONTENT = ['printLine', 'writtenLine', 'figure', 'table'] as const;
/** Lengths are in cells of the ground, of which two or three make a character. */
const MARGIN = 2;
/** Smaller things are too often specks to show how far the page goes. */
const SMALLEST = 5;
/** A facing page shows as stubs that run out of the photo: each this short beside the page, and this few in all. */
const STUBS = { longest: 0.12, most: 0.1 };
/** By what share the light changes across any edge or fold, and across one that is too sharp for a shadow's. */
const STEP = { faint: 0.09, plain: 0.3 };
/** Smooth ground with fewer seeds than this, beside the ground with most, is desk that a few strayed onto. */
const LEAST_SEEDED = 0.15;

/** A mask of the ground that can be reached from `seeds` without crossing a step in its light. */
function reach(ground: Raster, seeds: readonly Rect[], mostStep: number): Raster {
  const [lightest, darkest] = [dilate(ground, 1).data, erode(ground, 1).data];
  const reached: Raster = { ...ground, data: new Uint8Array(lightest.length / 3), channels: 1 };
  for (const seed of seeds) fill(reached, seed, 1);
  const isSmooth = (i: number): boolean => darkest[i]! + 2 > (1 - mostStep) * lightest[i]!;
  const smooth = reached.data.map((_, at) => +(isSmooth(3 * at) && isSmooth(3 * at + 2)));
  const areas = groupsIn(smooth, ground.width);
  const seeded = areas.map((cells) => cells.reduce((count, cell) => count + reached.data[cell]!, 0));
  const least = LEAST_SEEDED * Math.max(...seeded);
  for (const cells of areas.filter((_, i) => seeded[i]! > least)) for (const cell of cells) reached.data[cell] = 1;
  return reached;
}

type Thing = Rect & { kind: keyof Maps };
const isLine = ({ kind }: Thing): boolean => kind.endsWith('Line');
const isLarge = (thing: Thing): boolean => widthOf(thing) > SMALLEST && (isLine(thing) || heightOf(thing) > SMALLEST);

/** The page's own lines and figures, as against a facing page's or a desk's clutter, and the body that they make. */
function ownThings(page: FlatPage, ground: Raster, maps: Maps): { body: Rect; own: Thing[] } {
  const things = CONTENT.flatMap((kind) => findPatches(maps, [kind], ground));
  const isCut = (thing: Rect): boolean =>
    runsOut(page, grow(toRect(toBox(thing, ground), page.even), page.textHeightPx));
  const stubs = things.filter((thing) => widthOf(thing) < STUBS.longest * ground.width && isCut(thing));
  const whole = sum(stubs, widthOf) < STUBS.most * sum(things, widthOf) ? without(things, stubs) : things;
  const printed = whole.filter((thing) => thing.kind === 'printLine' && widthOf(thing) > SMALLEST);
  const written = whole.filter(({ kind }) => kind === 'writtenLine');
  const sheet = reach(ground, printed.length > 0 ? printed : written, STEP.plain);
  const isOnSheet = (thing: Thing): boolean =>
    !cut(sheet, wholeRect(grow(thing, isLine(thing) ? -MARGIN : 0), sheet)).data.includes(0);
  const labels = whole.filter((thing) => thing.kind === 'printLine' && widthOf(thing) <= SMALLEST && isOnSheet(thing));
  // A sheet's corner and a pen pass for figures too, but they have no labels.
  const isReal = (thing: Thing): boolean => isLarge(thing) && (isOnSheet(thing) || centredIn(thing, labels).length > 1);
  const body = unite([...printed, ...whole.filter(isReal)]);
  const near = centredIn(grow(body, SMALLEST, MARGIN), things);
  return { body, own: [...labels, ...near.filter((thing) => isLine(thing) || isReal(thing))] };
}

/** Whitens the desk. The page is all that lies between its own things, and the smooth paper round them. */
export function clearSurround(page: FlatPage, { blank, print, pupil, marker }: Layers, maps: Maps): void {
  if (!page.ground) return;
  const { body, own } = ownThings(page, page.ground, maps);
  if (widthOf(body) < 0) return;
  const inner = grow(body, -MARGIN);
  const sheet = erode(reach(page.ground, [inner], STEP.faint), 1);
  // A sliver of desk along the border is too thin to show in the ground.
  const { data, width, height } = sheet;
  for (let y = 0; y < height; y++) data[y * width] = data[(y + 1) * width - 1] = 0;
  data.fill(0, 0, width).fill(0, -width);
  fill(sheet, inner, 1);
  for (const thing of own) fill(sheet, grow(thing, MARGIN), 1);

  for (let first = data.indexOf(0), end = 0; first >= 0; first = data.indexOf(0, end)) {
    end = first + 1;
    while (end % width && !data[end]) end++;
    const [left, top] = [first % width, Math.floor(first / width)];
    const run = toBox({ left, top, right: left + end - first, bottom: top + 1 }, sheet);
    for (const layer of [blank, print, pupil, marker]) fill(layer, toRect(run, layer), 255);
    for (const map of Object.values(maps)) fill(map, toRect(run, map), 0);
  }
}
