import type { FlatPage } from '../flatten/index.ts';
import type { Blob } from '../image/blobs.ts';
import { dilate, erode } from '../image/morphology.ts';
import { fill, forEachInkedRun, type Raster } from '../image/raster.ts';
import { grow, overlapX, toBox, toRect, widthOf } from '../image/rects.ts';
import { NEARLY_WHITE } from './network.ts';
import { addTo, areasOf, findSheet, MARGIN, maskOver, type Sheet, SMALLEST, shareIn } from './sheet.ts';
import type { Layers, Maps } from './types.ts';

/** In cells of the ground. A sheet's edge, a sliver of desk and a facing page's stubs keep this near the desk. */
const RIM = 3;
/** A cell is inked once this share of it is, and solid at this. */
const COVERED = { inked: 0.04, solid: 0.85 };
/** The least shares of a piece of ink that make it the page's own, an edge, and an object or its shadow. */
const SHARE = { own: 0.5, rim: 0.6, solid: 0.25 };

/** A mask of what is not the page's paper, and of where the photo and the page end, since a sliver may hide there. */
function deskRound({ body, paper }: Sheet, page: FlatPage): Raster {
  const desk = erode(paper, 1);
  const { data, width, height } = desk;
  for (let at = 0; at < data.length; at++) data[at]! ^= 1;
  for (let y = 0; y < height; y++) data[y * width] = data[(y + 1) * width - 1] = 1;
  data.fill(1, 0, width).fill(1, -width);
  for (let share = 0; share <= 1; share += 2 / Math.max(width, height)) {
    for (const point of [0, 1].flatMap((end) => [
      { x: share, y: end },
      { x: end, y: share },
    ])) {
      const { x, y } = page.fromPhoto(point);
      const [left, top] = [(x * width) / page.even.width - 0.5, (y * height) / page.even.height - 0.5];
      fill(desk, { left, top, right: left + 1, bottom: top + 1 }, 1);
    }
  }
  fill(desk, grow(body, -MARGIN), 0);
  return desk;
}

/** The pieces of ink on the ground's grid, and a mask of where they are solid. */
function inkOn(ground: Raster, print: Raster): { pieces: Blob[]; solid: Raster } {
  const [counts, inked, solid] = [new Uint32Array(ground.width * ground.height), maskOver(ground), maskOver(ground)];
  const [across, down] = [ground.width / print.width, ground.height / print.height];
  forEachInkedRun(print, (y, left, right) => {
    const [row, cells] = [y * print.width, Math.floor(y * down) * ground.width];
    for (let x = left; x < right; x++) if (print.data[row + x]! < NEARLY_WHITE) counts[cells + ((x * across) | 0)]!++;
  });
  for (let at = 0; at < counts.length; at++) {
    inked.data[at] = +(counts[at]! * across * down > COVERED.inked);
    solid.data[at] = +(counts[at]! * across * down > COVERED.solid);
  }
  return { pieces: areasOf(inked), solid };
}

/** A mask of the ink that comes from the desk: what reaches in from it, or lies by it beside the page. */
function clutterOn(print: Raster, desk: Raster, kept: Raster, { body }: Sheet): Raster {
  const { pieces, solid } = inkOn(desk, print);
  const [rim, own, clutter] = [dilate(desk, RIM), { ...kept, data: kept.data.slice() }, maskOver(desk)];
  fill(own, body, 1);
  for (const piece of pieces) {
    const isJoined = shareIn(desk, piece) > 0;
    // A sheet's edge is longer than its lines, and a printed rule is not.
    const isOuter = overlapX(piece, body) < (isJoined ? widthOf(piece) : -SMALLEST);
    const isEdge = isOuter && shareIn(rim, piece) > SHARE.rim;
    const isObject = isJoined && shareIn(solid, piece) > SHARE.solid;
    if ((isEdge || isObject) && shareIn(own, piece) < SHARE.own) addTo(clutter, piece);
  }
  fill(clutter, grow(body, -MARGIN), 0);
  return dilate(clutter, 1);
}

function fillUnder({ data, ...grid }: Raster, rasters: readonly Raster[], value: number): void {
  for (let first = data.indexOf(1), end = 0; first >= 0; first = data.indexOf(1, end)) {
    end = first + 1;
    while (end % grid.width && data[end]) end++;
    const [left, top] = [first % grid.width, Math.floor(first / grid.width)];
    const run = toBox({ left, top, right: left + end - first, bottom: top + 1 }, grid);
    for (const raster of rasters) fill(raster, toRect(run, raster), value);
  }
}

/** Whitens the desk and its clutter. The page's own things stay, as does all that lies between them. */
export function clearSurround(page: FlatPage, { blank, print, pupil, marker }: Layers, maps: Maps): void {
  const sheet = page.ground && findSheet(page, page.ground, maps);
  if (!sheet) return;
  const printed = maskOver(sheet.paper);
  for (const thing of sheet.own) if (thing.kind !== 'writtenLine') fill(printed, grow(thing, MARGIN), 1);
  const cleared = deskRound(sheet, page);
  const clutter = clutterOn(print, cleared, printed, sheet);
  const { data } = cleared;
  for (let at = 0; at < data.length; at++) data[at] = (data[at]! | clutter.data[at]!) & ~printed.data[at]!;
  fillUnder(cleared, [blank, print], 255);
  // Writing that runs up to the sheet's edge is still to be read, though the edge goes.
  for (const thing of sheet.own) if (thing.kind === 'writtenLine') fill(cleared, grow(thing, MARGIN), 0);
  fillUnder(cleared, [pupil, marker], 255);
  fillUnder(cleared, Object.values(maps), 0);
}
