import type { Blob } from '../image/blobs.ts';
import { centredIn, grow, heightOf, widthOf } from '../image/rects.ts';
import { percentile, without } from '../lists.ts';
import { isSure } from '../read/print/maths-reader.ts';
import type { TextLine, Token } from '../read/types.ts';
import type { Layers, Regions } from '../segment/types.ts';
import { pixelsOf } from './blank.ts';

/** In characters: the size of a box or ring that is set as type, how much two may differ, and their thickness. */
const OUTLINE = { least: 0.6, most: 1.4, spread: 0.25, wall: 0.1 };
const FEWEST_OUTLINES = 3;
/** A box or a ring encloses more of its rectangle than this, and a star or an open character less. */
const LEAST_ENCLOSED = 0.6;

const sidesOf = (blob: Blob): number[] => [widthOf(blob), heightOf(blob)];
const isOutline = ({ shape }: Token): boolean => shape === 'box' || shape === 'ring';

/** The pixels that have some of the blob beyond them on all four sides, if it is a closed outline. */
function insideOf(blob: Blob, wallPx: number): number[] {
  const [own, { width }] = [new Set(blob.pixels), blob.source];
  const steps = Array.from({ length: Math.max(...sidesOf(blob)) }, (_, px) => px + wallPx);
  const area = pixelsOf(grow(blob, -wallPx), blob.source);
  const inside = area.filter((at) => [1, -1, width, -width].every((way) => steps.some((px) => own.has(at + way * px))));
  return inside.length > LEAST_ENCLOSED * area.length ? inside : [];
}

/** What is surely no outline. Among sums, one with its answer in it passes for any doubtful sign, or for Chinese. */
function printIn({ tokens }: TextLine): Token[] {
  const words = tokens.filter((token) => isSure(token) && /\p{Script=Han}/u.test(token.text));
  const signs = without(tokens, words).filter((token) => isSure(token) || /\p{No}/u.test(token.text));
  return (words.length > tokens.length / 4 ? tokens : signs).filter((token) => !isOutline(token));
}

/** Whitens the inside of small boxes and rings, where the network takes an answer for part of a printed character. */
export function emptyOutlines(layers: Layers, lines: readonly TextLine[], { printLines }: Regions): void {
  const { blank, textHeightPx: emPx } = layers;
  const isSmall = (px: number): boolean => px > OUTLINE.least * emPx && px < OUTLINE.most * emPx;
  const small = printLines.flatMap(({ blobs }) => blobs).filter((blob) => sidesOf(blob).every(isSmall));
  const known = lines.flatMap(({ tokens }) => tokens.filter(isOutline)).flatMap((token) => centredIn(token, small));
  const usualPx = percentile(known.map(heightOf), 0.5);
  const isUsual = (px: number): boolean => Math.abs(px - usualPx) < OUTLINE.spread * emPx;
  for (const line of known.length < FEWEST_OUTLINES ? [] : lines) {
    const alike = centredIn(line, small).filter((blob) => sidesOf(blob).every(isUsual));
    const read = printIn(line).flatMap((token) => centredIn(token, alike));
    const inside = without(alike, read).flatMap((blob) => insideOf(blob, Math.round(OUTLINE.wall * emPx)));
    for (const at of inside) blank.data.fill(255, 3 * at, 3 * at + 3);
  }
}
