import type { InkLayers } from '../ink/layers.ts';
import { forEachBlob } from '../ink/plane.ts';
import type { Raster } from '../raster.ts';
import { type Blob, blobOf, piecesOf, whitePaper } from './blobs.ts';

/** A page's ink, sorted by who put it there. */
export interface PageInk {
  /** Grey: all but the teacher's ink. It does not depend on how well print was told from handwriting. */
  page: Raster;
  print: Blob[];
  pupil: Blob[];
  /** Handwriting in red. */
  teacher: Blob[];
}

const PRINT_BELOW = 185;
const PEN_BELOW = 212;
/** How much less of the red light than of the green a red pen absorbs, as a share of the green. */
const REDNESS = 0.33;
/** A blob goes whole to the side that has this share of it: the rest is the ink network's error. */
const MAJORITY = 0.86;
const SPECK_PIXELS = 3;

function isRed({ data, width }: Raster, at: number): boolean {
  // JPEG keeps colour at half size, so a thin stroke's colour is partly in its neighbours.
  let [red, green] = [0, 0];
  for (let step = 0; step < 5; step++) {
    const near = 3 * (at + (step < 3 ? step - 1 : step === 3 ? -width : width));
    red += 255 - (data[near] ?? 255);
    green += 255 - (data[near + 1] ?? 255);
  }
  return green - red > REDNESS * green + 25;
}

export function sortInk({ even, blank, handwriting }: InkLayers): PageInk {
  const { width, height } = even;
  const [page, printed, written] = [whitePaper(width, height), whitePaper(width, height), whitePaper(width, height)];
  const inked = new Uint8Array(width * height);
  for (let at = 0, rgb = 0; at < inked.length; at++, rgb += 3) {
    const grey = Math.min(even.data[rgb]!, even.data[rgb + 1]!);
    if (grey > 245) continue;
    page.data[at] = grey;
    printed.data[at] = Math.min(blank.data[rgb]!, blank.data[rgb + 1]!);
    written.data[at] = Math.min(handwriting.data[rgb]!, handwriting.data[rgb + 1]!);
    if (printed.data[at]! < PRINT_BELOW || written.data[at]! < PEN_BELOW) inked[at] = 1;
  }

  const ink: PageInk = { page, print: [], pupil: [], teacher: [] };
  const add = (side: Blob[], blobs: Blob[]): void => {
    for (const blob of blobs) if (blob.pixels.length >= SPECK_PIXELS) side.push(blob);
  };
  const addWritten = (blob: Blob): void => {
    const red = new Set(blob.pixels.filter((at) => isRed(even, at)));
    if (red.size > MAJORITY * blob.pixels.length) add(ink.teacher, [{ ...blob, source: written }]);
    else if (red.size < (1 - MAJORITY) * blob.pixels.length) add(ink.pupil, [blob]);
    else {
      add(
        ink.teacher,
        piecesOf(blob, (_x, _y, at) => red.has(at), written),
      );
      add(
        ink.pupil,
        piecesOf(blob, (_x, _y, at) => !red.has(at)),
      );
    }
  };
  forEachBlob(inked, width, (pixels) => {
    if (pixels.length < SPECK_PIXELS) return;
    const blob = blobOf(pixels.slice(), page);
    let [pen, press] = [0, 0];
    for (let i = 0; i < pixels.length; i++) {
      pen += 255 - written.data[pixels[i]!]!;
      press += 255 - printed.data[pixels[i]!]!;
    }
    if (pen > MAJORITY * (pen + press)) addWritten(blob);
    else if (press > MAJORITY * (pen + press) && pen < 255 * 40) ink.print.push(blob);
    else {
      add(
        ink.print,
        piecesOf(blob, (_x, _y, at) => printed.data[at]! < PRINT_BELOW, printed),
      );
      piecesOf(blob, (_x, _y, at) => written.data[at]! < PEN_BELOW, written).forEach(addWritten);
    }
  });

  for (const { pixels } of ink.teacher) for (const at of pixels) page.data[at] = printed.data[at]!;
  return ink;
}
