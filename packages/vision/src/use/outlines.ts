import type { Blob } from '../image/blobs.ts';
import { pixelsOf } from '../image/raster.ts';
import { centredIn, grow, heightOf, widthOf } from '../image/rects.ts';
import { percentile, without } from '../lists.ts';
import { isSure } from '../read/print/maths-reader.ts';
import type { TextLine, Token } from '../read/types.ts';
import type { Layers, Regions } from '../segment/types.ts';

/** In characters: the size of a box or ring that is set as type, how much two may differ, and their thickness. */
const OUTLINE = { least: 0.6, most: 1.4, spread: 0.25, wall: 0.1 };
const FEWEST_OUTLINES = 3;
/** A box or a ring encloses more of its rectangle than this, and a star or an open character less. */
const LEAST_ENCLOSED = 0.6;
/** An answer inks less of the inside than this, and an icon more. */
const MOST_INKED = 0.6;
/** The inner strokes of a printed character are darker than this beside its outer ones, and pencil is paler. */
const ONE_INK = 0.9;

const sidesOf = (blob: Blob): number[] => [widthOf(blob), heightOf(blob)];
const isOutline = ({ shape }: Token): boolean => shape === 'box' || shape === 'ring';
const isChinese = ({ text }: Token): boolean => /\p{Script=Han}/u.test(text);

/** The pixels that have some of the blob beyond them on all four sides, if it is a closed outline. */
function insideOf(blob: Blob, wallPx: number): number[] {
  const [own, { width }] = [new Set(blob.pixels), blob.source];
  const steps = Array.from({ length: Math.max(...sidesOf(blob)) }, (_, px) => px + wallPx);
  const area = pixelsOf(grow(blob, -wallPx), blob.source);
  const inside = area.filter((at) => [1, -1, width, -width].every((way) => steps.some((px) => own.has(at + way * px))));
  const inked = inside.filter((at) => own.has(at));
  return inside.length > LEAST_ENCLOSED * area.length && inked.length < MOST_INKED * inside.length ? inside : [];
}

/** It goes by the top and the bottom, because a character's level strokes are its thinnest. */
function isPalerInside(blob: Blob, wallPx: number): boolean {
  const own = new Set(blob.pixels);
  const darknessOf = (pixels: number[]): number =>
    255 -
    percentile(
      pixels.filter((at) => own.has(at)).map((at) => blob.source.data[at]!),
      0.1,
    );
  const middle = pixelsOf(grow(blob, -2 * wallPx), blob.source);
  const walls = without(pixelsOf(grow(blob, -2 * wallPx, 0), blob.source), middle);
  return darknessOf(middle) < ONE_INK * darknessOf(walls);
}

/** A box with its answer in it passes for any doubtful sign, or quite surely for Chinese. Then only its ink tells. */
function mayBeOutline(blob: Blob, { tokens }: TextLine, wallPx: number): boolean {
  const read = tokens.find((token) => centredIn(token, [blob]).length > 0);
  if (read && isOutline(read)) return true;
  if (tokens.filter(isSure).filter(isChinese).length > tokens.length / 4) return false;
  return !read || (isChinese(read) ? isPalerInside(blob, wallPx) : !isSure(read) && !/\p{No}/u.test(read.text));
}

/** Whitens the inside of small boxes and rings, where the network takes an answer for part of a printed character. */
export function emptyOutlines(layers: Layers, lines: readonly TextLine[], { printLines }: Regions): void {
  const { blank, textHeightPx: emPx } = layers;
  const wallPx = Math.round(OUTLINE.wall * emPx);
  const isSmall = (px: number): boolean => px > OUTLINE.least * emPx && px < OUTLINE.most * emPx;
  const small = printLines.flatMap(({ blobs }) => blobs).filter((blob) => sidesOf(blob).every(isSmall));
  const known = lines.flatMap(({ tokens }) => tokens.filter(isOutline)).flatMap((token) => centredIn(token, small));
  const usualPx = percentile(known.map(heightOf), 0.5);
  const isUsual = (px: number): boolean => Math.abs(px - usualPx) < OUTLINE.spread * emPx;
  for (const line of known.length < FEWEST_OUTLINES ? [] : lines) {
    const alike = centredIn(line, small).filter((blob) => sidesOf(blob).every(isUsual));
    const outlines = alike.filter((blob) => mayBeOutline(blob, line, wallPx));
    for (const at of outlines.flatMap((blob) => insideOf(blob, wallPx))) blank.data.fill(255, 3 * at, 3 * at + 3);
  }
}
