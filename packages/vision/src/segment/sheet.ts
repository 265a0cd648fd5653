import { type FlatPage, runsOut } from '../flatten/index.ts';
import { type Blob, blobOf, groupsIn } from '../image/blobs.ts';
import { dilate, erode } from '../image/morphology.ts';
import { fill, type Raster } from '../image/raster.ts';
import {
  centredIn,
  centreY,
  grow,
  heightOf,
  overlapX,
  type Rect,
  toBox,
  toRect,
  unite,
  widthOf,
} from '../image/rects.ts';
import { sum, without } from '../lists.ts';
import type { Maps } from './types.ts';

const CONTENT = ['printLine', 'writtenLine', 'figure', 'table'] as const;
/** Lengths are in cells of the ground, of which two or three make a character. */
export const MARGIN = 2;
/** Smaller things are too often specks to show how far the page goes. */
export const SMALLEST = 5;
/** A facing page shows as stubs that run out of the photo: each this short beside the page, and this few in all. */
const STUBS = { longest: 0.12, most: 0.1 };
/** By what share the light changes across any edge or fold, and across one that is too sharp for a shadow's. */
const STEP = { faint: 0.09, plain: 0.3 };
/** Smooth ground with fewer seeds than this, beside the ground with most, is desk that a few strayed onto. */
const LEAST_SEEDED = 0.15;
/**
 * A pen, a desk's grain and a facing page pass for figures too. The page's own have this share on its smooth paper,
 * or else beyond no more than a fold or a shadow: all but wholly, if they stand aside from its lines.
 */
const ON_PAPER = { smooth: 0.7, folded: 0.75, aside: 0.95 };
/** A line with this share amid such clutter is part of it. */
const AMID_CLUTTER = 0.75;
/** With less of the page than this for their paper, the lines were no lines. */
const LEAST_PAPER = 0.1;

/** Something that the network saw, in cells of the ground. */
type Thing = Blob & { kind: (typeof CONTENT)[number] };

/** Where a page lies on its ground. */
export interface Sheet {
  /** Its own lines and figures, as against a facing page's or a desk's clutter. */
  own: Thing[];
  /** Round the larger of them. */
  body: Rect;
  /** A mask of the smooth paper round the body. */
  paper: Raster;
}

export function maskOver({ width, height }: Raster): Raster {
  return { data: new Uint8Array(width * height), width, height, channels: 1 };
}

export function shareIn({ data }: Raster, { pixels }: Blob): number {
  let count = 0;
  for (let i = 0; i < pixels.length; i++) count += data[pixels[i]!]!;
  return count / pixels.length;
}

export function addTo({ data }: Raster, { pixels }: Blob): void {
  for (let i = 0; i < pixels.length; i++) data[pixels[i]!] = 1;
}

/** It clears `mask`. */
export const areasOf = (mask: Raster): Blob[] => groupsIn(mask.data, mask.width).map((cells) => blobOf(cells, mask));

/** The areas of the ground that no faint step in its light divides, and those that no plain one does. */
function smoothIn(ground: Raster): Record<keyof typeof STEP, Blob[]> {
  const [lightest, darkest] = [dilate(ground, 1).data, erode(ground, 1).data];
  const [faint, plain] = [maskOver(ground), maskOver(ground)];
  for (let at = 0, red = 0; red < darkest.length; at++, red += 3) {
    const step = 1 - Math.min((darkest[red]! + 2) / lightest[red]!, (darkest[red + 2]! + 2) / lightest[red + 2]!);
    faint.data[at] = +(step < STEP.faint);
    plain.data[at] = +(step < STEP.plain);
  }
  return { faint: areasOf(faint), plain: areasOf(plain) };
}

/** A mask of `seeds` and of the areas that they lie on. */
function reach(ground: Raster, areas: readonly Blob[], seeds: readonly Rect[]): Raster {
  const reached = maskOver(ground);
  for (const seed of seeds) fill(reached, seed, 1);
  const seeded = areas.map((area) => shareIn(reached, area) * area.pixels.length);
  const least = LEAST_SEEDED * Math.max(...seeded);
  for (const area of areas.filter((_, i) => seeded[i]! > least)) addTo(reached, area);
  return reached;
}

function thingsOn(ground: Raster, maps: Maps): Thing[] {
  const { width, height } = ground;
  return CONTENT.flatMap((kind) => {
    const [map, mask] = [maps[kind], maskOver(ground)];
    for (let y = 0.5, at = 0; y < height; y++) {
      const row = Math.floor((y * map.height) / height) * map.width;
      for (let x = 0.5; x < width; x++) mask.data[at++] = map.data[row + (((x * map.width) / width) | 0)]! >> 7;
    }
    return areasOf(mask).map((area) => ({ ...area, kind }));
  });
}

const isLine = ({ kind }: Thing): boolean => kind.endsWith('Line');
const isLarge = (thing: Thing): boolean => widthOf(thing) > SMALLEST && (isLine(thing) || heightOf(thing) > SMALLEST);

/** Null if the page has no lines to show where it lies. */
export function findSheet(page: FlatPage, ground: Raster, maps: Maps): Sheet | null {
  const [things, { faint, plain }] = [thingsOn(ground, maps), smoothIn(ground)];
  const isCut = (thing: Rect): boolean =>
    runsOut(page, grow(toRect(toBox(thing, ground), page.even), page.textHeightPx));
  const stubs = things.filter((thing) => widthOf(thing) < STUBS.longest * ground.width && isCut(thing));
  const facing = sum(stubs, widthOf) < STUBS.most * sum(things, widthOf) ? stubs : [];
  const lines = without(things, facing).filter((thing) => isLine(thing) && isLarge(thing));
  if (lines.length === 0) return null;
  const printed = lines.filter(({ kind }) => kind === 'printLine');
  const seeds = printed.length > 0 ? printed : lines;
  const [smooth, folded, column] = [reach(ground, faint, seeds), reach(ground, plain, seeds), unite(seeds)];
  const isOnPaper = (thing: Thing): boolean => {
    if (shareIn(smooth, thing) > ON_PAPER.smooth) return true;
    const isAside = overlapX(thing, column) < 0 || centreY(thing) < column.top;
    return isAside
      ? !isCut(thing) && shareIn(folded, thing) > ON_PAPER.aside
      : shareIn(folded, thing) > ON_PAPER.folded;
  };
  const clutter = maskOver(ground);
  for (const thing of things) if (!isLine(thing) && isLarge(thing) && !isOnPaper(thing)) addTo(clutter, thing);
  const amid = clutter.data.includes(1) ? dilate(clutter, SMALLEST) : clutter;
  const isClear = (thing: Thing): boolean => shareIn(isLine(thing) ? amid : clutter, thing) < AMID_CLUTTER;
  const sure = things.filter((thing) => isOnPaper(thing) && isClear(thing));
  const body = unite(without(sure, facing).filter(isLarge));
  if (widthOf(body) < 0) return null;
  // A stub may be a hanging number or a table's last column. Only its row can tell, once the page has been read.
  const labels = sure.filter(({ kind }) => kind === 'printLine' || kind === 'table');
  const near = centredIn(grow(body, SMALLEST, MARGIN), things).filter(isClear);
  const paper = reach(ground, faint, [grow(body, -MARGIN)]);
  const paperCells = sum(faint, (area) => shareIn(paper, area) * area.pixels.length);
  return paperCells > LEAST_PAPER * paper.data.length ? { own: [...labels, ...near], body, paper } : null;
}
