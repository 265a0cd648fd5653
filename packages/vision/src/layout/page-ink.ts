import type { InkLayers } from '../ink/layers.ts';
import { forEachBlob } from '../ink/plane.ts';
import { heightOf, widthOf } from '../ocr/index.ts';
import type { Raster } from '../raster.ts';
import { type Blob, blobOf, piecesOf } from './blobs.ts';
import { FAINT_PEN_BELOW, greyPlanesOf, INK_BELOW, PEN_BELOW, PRINT_BELOW } from './grey-planes.ts';
import { percentile } from './lists.ts';
import { indexByPlace } from './neighbours.ts';
import { reclaimPrint } from './reclaim.ts';
import { grow } from './rects.ts';
import { splitByPen } from './red-ink.ts';

/** A page's ink, sorted by who put it there. */
export interface PageInk {
  /** Grey: all but the teacher's ink. It does not depend on how well print was told from handwriting. */
  page: Raster;
  /** RGB: the page in its own colours. */
  colours: Raster;
  /** Every blob as it lies on the page, before those that are part print and part handwriting were split. */
  whole: Blob[];
  print: Blob[];
  /** The print that the ink network had taken for handwriting. */
  reclaimed: ReadonlySet<Blob>;
  pupil: Blob[];
  /** Handwriting in red. */
  teacher: Blob[];
  /** The measure of lengths on this page: about the height of a printed character. */
  textHeightPx: number;
}

const SPECK_PIXELS = 3;

const sideOf = (blob: Blob): number => Math.max(widthOf(blob), heightOf(blob));

/** Where large sums stand among small text, a height between the two, so that neither is taken for something else. */
function measurePrint(print: readonly Blob[], guessPx: number): number {
  const tall = print.filter(
    (blob) => heightOf(blob) > Math.max(7, 0.3 * guessPx, 0.5 * widthOf(blob)) && heightOf(blob) < 4 * widthOf(blob),
  );
  const near = indexByPlace(tall, 3 * guessPx);
  const isLevel = (a: Blob, b: Blob): boolean =>
    Math.abs(a.top - b.top) + Math.abs(a.bottom - b.bottom) < 0.25 * heightOf(a);
  const heights = tall
    .filter((blob) => near(grow(blob, heightOf(blob), 0)).some((other) => other !== blob && isLevel(blob, other)))
    .map(heightOf);
  return heights.length < 12
    ? guessPx
    : Math.max(percentile(heights, 0.75), percentile(heights, 1 - 8 / heights.length) / 1.7);
}

export function sortInk(layers: InkLayers): PageInk {
  const { page, printed, written, inked } = greyPlanesOf(layers);
  const penShares = new Map<Blob, number>();
  forEachBlob(inked, page.width, (pixels) => {
    if (pixels.length < SPECK_PIXELS) return;
    let [pen, press] = [0, 0];
    for (let i = 0; i < pixels.length; i++) {
      pen += 255 - written.data[pixels[i]!]!;
      press += 255 - printed.data[pixels[i]!]!;
    }
    // What the network left in neither layer shows through from the other side of the sheet.
    if (pen + press > 25 * pixels.length) penShares.set(blobOf(pixels.slice(), page), pen / (pen + press));
  });
  const whole = [...penShares.keys()];
  const mostlyPrint = whole.filter((blob) => penShares.get(blob)! < 0.25);
  const textHeightPx = measurePrint(mostlyPrint, layers.textHeightPx);
  const reclaimed = reclaimPrint(
    mostlyPrint,
    whole.filter((blob) => penShares.get(blob)! >= 0.25),
    textHeightPx,
  );

  const [print, pen]: [Blob[], Blob[]] = [[], []];
  for (const [blob, share] of penShares) {
    const isPrint = share < 0.5 || reclaimed.has(blob);
    const printedPieces = (): Blob[] => piecesOf(blob, (_x, _y, at) => printed.data[at]! < PRINT_BELOW, printed);
    const writtenPieces = (): Blob[] =>
      piecesOf(
        blob,
        (_x, _y, at) => written.data[at]! < (printed.data[at]! > INK_BELOW ? FAINT_PEN_BELOW : PEN_BELOW),
        written,
      );
    // Only a blob with room for two characters can be both, and slivers of the lesser kind are the network's error.
    const isBoth =
      !reclaimed.has(blob) &&
      Math.min(share, 1 - share) * blob.pixels.length > 0.4 * textHeightPx &&
      sideOf(blob) > 1.1 * textHeightPx &&
      (isPrint ? writtenPieces() : printedPieces()).some(
        (piece) => sideOf(piece) > 0.4 * textHeightPx && piece.pixels.length > textHeightPx,
      );
    if (!isBoth) (isPrint ? print : pen).push(blob);
    else {
      for (const at of blob.pixels) if (printed.data[at]! > INK_BELOW) written.data[at] = page.data[at]!;
      for (const piece of printedPieces()) if (piece.pixels.length > textHeightPx / 4) print.push(piece);
      for (const piece of writtenPieces()) if (piece.pixels.length > textHeightPx / 4) pen.push(piece);
    }
  }

  const { pupil, teacher } = splitByPen(pen, layers.even);
  for (const { pixels } of teacher) for (const at of pixels) page.data[at] = printed.data[at]!;
  return { page, colours: layers.even, whole, print, reclaimed, pupil, teacher, textHeightPx };
}
